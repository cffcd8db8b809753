import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardColor } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { MAX_EMAIL_PDF_BYTES } from '@/constants/limits';
import { RADIUS, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useColors } from '@/hooks/use-colors';
import { formatBytes } from '@/lib/format/format-bytes';
import { listReportImages } from '@/lib/report/report-images';
import { estimateReportBytes, type ImageQuality } from '@/lib/report/report-size';
import { buildTimeline } from '@/lib/timeline/build-timeline';

/** At a font scale of 1. The options stack where a row would wrap their labels. */
const MIN_OPTION_WIDTH = 160;

const OPTIONS: { quality: ImageQuality; label: string }[] = [
  { quality: 'full', label: 'Full quality' },
  { quality: 'email', label: 'Email size' },
];

interface ImageQualityPickerProps {
  value: ImageQuality;
  onChange: (quality: ImageQuality) => void;
}

/** Shows nothing while the PDF at full quality is small enough to email. */
export function ImageQualityPicker({ value, onChange }: ImageQualityPickerProps): ReactElement | null {
  const colors = useColors();
  const backgroundColor = useCardColor();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  const record = useJobRecord();
  const estimatedBytes = estimateReportBytes(record, listReportImages(buildTimeline(record)));
  if (estimatedBytes.full <= MAX_EMAIL_PDF_BYTES) return null;

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="PDF size" style={styles.options}>
        {OPTIONS.map(({ quality, label }) => {
          const isSelected = quality === value;
          const size = `About ${formatBytes(estimatedBytes[quality])}`;
          return (
            <Touchable
              key={quality}
              role="radio"
              aria-label={`${label}, ${size}`}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('selection');
                onChange(quality);
              }}
              style={[
                styles.option,
                { flexBasis, backgroundColor, borderColor: isSelected ? colors.primary : backgroundColor },
              ]}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                size={20}
              />
              <View style={styles.texts}>
                <Typography weight="semibold">{label}</Typography>
                <Typography variant="secondary" color="onSurfaceVariant">
                  {size}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Typography variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {estimatedBytes.email > MAX_EMAIL_PDF_BYTES
          ? 'With this many photos, either size is too large for most email. Share it to a cloud drive.'
          : 'Full quality is too large for most email. Email size has smaller photos.'}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
  hint: { paddingHorizontal: 14 },
});
