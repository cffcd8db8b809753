import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MarkupPagesScreen } from '@/components/markup-sources/markup-pages-screen';

export default function MarkupPagesRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <MarkupPagesScreen documentId={documentId} />;
}
