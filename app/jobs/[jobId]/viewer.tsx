import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ViewerScreen } from '@/components/documents/viewer-screen';

export default function ViewerRoute(): ReactElement {
  const { documentId, deliverableId } = useLocalSearchParams<{
    documentId?: string;
    deliverableId?: string;
  }>();
  return <ViewerScreen documentId={documentId} deliverableId={deliverableId} />;
}
