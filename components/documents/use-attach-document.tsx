import { useState, type ReactElement } from 'react';

import { useCaptureReadiness } from '@/components/permissions/use-capture-readiness';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJobServices } from '@/hooks/use-job-services';
import { useSheet } from '@/hooks/use-sheet';
import { attachDocument, DOCUMENT_MIME_TYPES } from '@/lib/documents/attach-document';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import type { PickedFile } from '@/lib/services/pickers';
import type { DocumentKind, JobDocument } from '@/lib/storage/schemas/document';

export const ATTACH_LABELS = {
  work_order: 'Attach work order',
  plan: 'Attach drawing',
  other: 'Attach other document',
} satisfies Record<DocumentKind, string>;

interface DocumentAttacher {
  /** Asks where the file is, then opens that picker. */
  attachDocument: (kind: DocumentKind) => void;
  /** True from the picker's return until the document is stored. */
  isAttaching: boolean;
  /** Render inside the Screen. */
  sheets: ReactElement;
}

/** `onAttached` takes the place of the confirmation. */
export function useAttachDocument(onAttached?: (jobDocument: JobDocument) => void): DocumentAttacher {
  const jobId = useJobRecord().job.id;
  const services = useJobServices();
  const { showSnackbar } = useSnackbar();
  const library = useCaptureReadiness('library');
  const sourceSheet = useSheet<DocumentKind>();
  const [hasPickedFile, setHasPickedFile] = useState(false);
  const kind = sourceSheet.subject ?? 'other';

  const pickFromFiles = (): Promise<PickedFile | undefined> =>
    services.documentPicker.pickFile(DOCUMENT_MIME_TYPES);

  async function pickFromLibrary(): Promise<PickedFile | undefined> {
    const result = await services.photoPicker.pickPhotos({ allowsMultiple: false });
    if (result.status === 'denied') library.explainDenial();
    return result.status === 'picked' ? result.photos[0] : undefined;
  }

  const attachment = useAsyncAction(async (pickFile: () => Promise<PickedFile | undefined>) => {
    setHasPickedFile(false);
    const pickedFile = await pickFile();
    if (pickedFile === undefined) return;
    setHasPickedFile(true);
    const jobDocument = await attachDocument(services, jobId, kind, pickedFile);
    if (onAttached) onAttached(jobDocument);
    else showSnackbar(`${DOCUMENT_KIND_LABELS[kind]} attached`);
  }, 'That file wasn’t attached. Check that it’s on this phone and that there’s free space.');

  return {
    attachDocument: sourceSheet.open,
    isAttaching: attachment.isRunning && hasPickedFile,
    sheets: (
      <>
        <MenuSheet
          isOpen={sourceSheet.isOpen}
          onClose={sourceSheet.close}
          title={ATTACH_LABELS[kind]}
          items={[
            {
              label: 'Files',
              description: 'A PDF or an image',
              icon: 'folder-outline',
              onPress: () => attachment.run(pickFromFiles),
            },
            {
              label: 'Photo library',
              description: 'A photo or a screenshot of it',
              icon: 'image-multiple-outline',
              onPress: () => attachment.run(pickFromLibrary),
            },
          ]}
        />
        {library.sheets}
      </>
    ),
  };
}
