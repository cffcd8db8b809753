import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { getMarkupTitle } from '@/lib/captures/capture-labels';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { clamp } from '@/lib/geometry/points';
import type { MarkupCapture } from '@/lib/storage/schemas/capture';
import { formatRecentTime } from '@/lib/time/format-time';

import { CaptureImage } from './capture-image';
import type { TimelineInteraction } from './timeline-interaction';

/** A page outside these proportions is letterboxed, so that one entry never fills the screen. */
const MIN_ASPECT_RATIO = 1.1;
const MAX_ASPECT_RATIO = 2.5;

interface MarkupPreviewProps {
  markup: MarkupCapture;
  interaction: TimelineInteraction | undefined;
}

export function MarkupPreview({ markup, interaction }: MarkupPreviewProps): ReactElement {
  const { flattenedImage, summary, capturedAt, editedAt } = markup;
  const aspectRatio = clamp(flattenedImage.width / flattenedImage.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View style={styles.preview}>
      <CaptureImage capture={markup} interaction={interaction} style={[styles.image, { aspectRatio }]} />
      <Typography variant="secondary" weight="medium" numberOfLines={2}>
        {getMarkupTitle(markup)}
      </Typography>
      <Typography variant="caption" color="onSurfaceVariant">
        {joinDetails([
          formatCount(summary.annotationCount, 'mark'),
          editedAt !== undefined && `Edited ${formatRecentTime(editedAt, capturedAt)}`,
        ])}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { maxWidth: 420 },
  image: { marginBottom: SPACING.xs },
});
