import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MarkupLoader } from '@/components/markup-storage/markup-loader';
import { MarkupEditorScreen } from '@/components/markup/markup-editor-screen';

type MarkupParameters = {
  markupId: string;
  documentId?: string;
  pageIndex?: string;
  photoId?: string;
  annotationId?: string;
};

export default function MarkupRoute(): ReactElement {
  const { markupId, documentId, pageIndex, photoId, annotationId } = useLocalSearchParams<MarkupParameters>();
  return (
    <MarkupLoader
      markupId={markupId}
      documentId={documentId}
      pageIndex={Number(pageIndex ?? 0)}
      photoId={photoId}
      renderEditor={(markup) => <MarkupEditorScreen markup={markup} annotationId={annotationId} />}
    />
  );
}
