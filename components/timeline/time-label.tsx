import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { clamp } from '@/lib/geometry/points';
import { formatTime } from '@/lib/time/format-time';

/** At a font scale of 1. */
const TIME_COLUMN_WIDTH = 50;

const TEXT_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: MAX_FONT_SCALE.bar,
} as const;

export function useTimeLabelScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE.bar);
}

/** The time column of a row: `9:12` over a smaller `AM`. */
export function TimeLabel({ timestamp }: { timestamp: string }): ReactElement {
  const [time, period] = formatTime(timestamp).split(' ');
  const width = TIME_COLUMN_WIDTH * useTimeLabelScale();
  return (
    <Typography {...TEXT_PROPS} isTabular style={[styles.time, { width }]}>
      {`${time}\n`}
      <Typography {...TEXT_PROPS} style={styles.period}>
        {period}
      </Typography>
    </Typography>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 13 },
  period: { fontSize: 11 },
});
