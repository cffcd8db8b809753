import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { BottomBar } from '@/components/ui/screen-footer';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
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
          icon="chevron-left"
          accessibilityLabel="Previous photo"
          background="surfaceVariant"
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <RoundButton
          icon="chevron-right"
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
        <BarButton label="Delete" icon="trash-can-outline" onPress={onDelete} />
      </View>
    </BottomBar>
  );
}

function BarButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <Typography variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  texts: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  button: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.surfaceVariant,
  },
});
