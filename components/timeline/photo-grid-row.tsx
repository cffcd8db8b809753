import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { getPhotoOriginLabel } from '@/lib/captures/capture-labels';
import type { PhotoRow } from '@/lib/timeline/timeline-rows';

import { CaptureImage } from './capture-image';
import type { TimelineInteraction } from './timeline-interaction';

const GAP = 5;

interface PhotoGridRowProps {
  photos: PhotoRow['photos'];
  columnCount: number;
  interaction: TimelineInteraction | undefined;
}

/** One line of a photo grid. Captions go under the photos, or beside a photo that is alone. */
export function PhotoGridRow({ photos, columnCount, interaction }: PhotoGridRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [firstPhoto] = photos;
  const originLabel = getPhotoOriginLabel(firstPhoto);
  const isAlone = photos.length === 1;
  const hasSideTexts = isAlone && !isLargeText;
  const texts = (
    <>
      {isAlone && firstPhoto.caption !== undefined && (
        <Typography variant="secondary">{firstPhoto.caption}</Typography>
      )}
      {originLabel !== undefined && (
        <Typography variant="caption" color="onSurfaceVariant">
          {originLabel}
        </Typography>
      )}
    </>
  );
  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          // The index as the key lets a recycled row reuse its image views.
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <CaptureImage capture={photo} interaction={interaction} style={styles.thumbnail} />
            {!isAlone && photo.caption !== undefined && (
              <Typography
                variant="caption"
                numberOfLines={interaction ? 2 : undefined}
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              >
                {photo.caption}
              </Typography>
            )}
          </View>
        ))}
        {hasSideTexts && <View style={styles.sideTexts}>{texts}</View>}
      </View>
      {!hasSideTexts && texts}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', marginRight: -GAP },
  cell: { gap: 3, paddingRight: GAP },
  thumbnail: { aspectRatio: 8 / 7 },
  sideTexts: { flex: 1, gap: 2, paddingHorizontal: GAP },
});
