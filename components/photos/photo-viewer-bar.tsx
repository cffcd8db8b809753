import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/ui/bar-button';
import { RoundButton } from '@/components/ui/round-button';
import { BottomBar } from '@/components/ui/screen-footer';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { getPhotoOriginLabel } from '@/lib/captures/capture-labels';
import { joinDetails } from '@/lib/format/join-details';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import { formatDateTime } from '@/lib/time/format-time';

interface PhotoViewerBarProps {
  photo: PhotoCapture;
  /** Undefined at the first photo. */
  onPrevious: (() => void) | undefined;
  /** Undefined at the last photo. */
  onNext: (() => void) | undefined;
  onCaption: () => void;
  onMarkUp: () => void;
  onMove: () => void;
  onDelete: () => void;
}

export function PhotoViewerBar({
  photo,
  onPrevious,
  onNext,
  onCaption,
  onMarkUp,
  onMove,
  onDelete,
}: PhotoViewerBarProps): ReactElement {
  return (
    <BottomBar>
      <View style={styles.details}>
        <View style={styles.texts}>
          <Typography
            weight="medium"
            color={photo.caption === undefined ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {photo.caption ?? 'No caption'}
          </Typography>
          <Typography variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {joinDetails([formatDateTime(photo.capturedAt), getPhotoOriginLabel(photo)])}
          </Typography>
        </View>
        <RoundButton
          icon="arrow-left"
          accessibilityLabel="Previous photo"
          background="surfaceVariant"
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <RoundButton
          icon="arrow-right"
          accessibilityLabel="Next photo"
          background="surfaceVariant"
          isDisabled={!onNext}
          onPress={() => onNext?.()}
        />
      </View>
      <View style={styles.buttons}>
        <BarButton label="Caption" icon="text-short" onPress={onCaption} />
        <BarButton label="Mark up" icon="draw" onPress={onMarkUp} />
        <BarButton label="Move" icon="map-marker-right-outline" onPress={onMove} />
        <BarButton label="Delete" icon="trash-can-outline" color="error" onPress={onDelete} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  texts: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
