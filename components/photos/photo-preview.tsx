import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { RoundButton } from '@/components/ui/round-button';
import { StoredImage } from '@/components/ui/stored-image';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { getPhotoOriginLabel } from '@/lib/captures/capture-labels';
import { joinDetails } from '@/lib/format/join-details';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import { formatDateTime, formatTime } from '@/lib/time/format-time';

interface PhotoPreviewProps {
  photo: PhotoCapture;
  onDelete: () => void;
}

/** A photo that was just saved, large enough to check before moving on. */
export function PhotoPreview({ photo, onDelete }: PhotoPreviewProps): ReactElement {
  return (
    <View style={styles.preview}>
      <StoredImage
        path={photo.reportImage.uri}
        accessibilityLabel={photo.caption ?? 'Saved photo'}
        style={styles.image}
      />
      <RoundButton
        icon="trash-can-outline"
        accessibilityLabel="Delete this photo"
        onPress={onDelete}
        style={styles.deleteButton}
      />
      <View style={styles.status}>
        <Badge tone="success" label={getSavedLabel(photo)} />
      </View>
    </View>
  );
}

function getSavedLabel(photo: PhotoCapture): string {
  if (photo.origin === 'camera') return `Saved ${formatTime(photo.capturedAt)}`;
  if (photo.origin === 'library') return `Saved · Taken ${formatDateTime(photo.capturedAt)}`;
  return joinDetails(['Saved', getPhotoOriginLabel(photo)]);
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 136, maxHeight: SIZE.maxContentWidth },
  image: { flex: 1, borderRadius: RADIUS.card },
  deleteButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  status: { position: 'absolute', left: 10, right: 10, bottom: 10, alignItems: 'flex-start' },
});
