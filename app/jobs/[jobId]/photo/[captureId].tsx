import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/components/photos/photo-viewer-screen';

export default function PhotoViewerRoute(): ReactElement {
  const { captureId } = useLocalSearchParams<{ captureId: string }>();
  return <PhotoViewerScreen key={captureId} initialPhotoId={captureId} />;
}
