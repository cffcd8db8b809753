import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotosScreen } from '@/components/photos/photos-screen';

export default function PhotosRoute(): ReactElement {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return <PhotosScreen initialSource={source === 'library' ? 'library' : 'camera'} />;
}
