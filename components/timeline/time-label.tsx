import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { formatTime } from '@/lib/time/format-time';

/** Fits `10:05` at the largest scale that the label allows. */
const TIME_COLUMN_WIDTH = 50;

const TEXT_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: MAX_FONT_SCALE.bar,
} as const;

/** The time column of a row: `9:12` over a smaller `AM`. */
export function TimeLabel({ timestamp }: { timestamp: string }): ReactElement {
  const [time, period] = formatTime(timestamp).split(' ');
  return (
    <Typography {...TEXT_PROPS} isTabular style={styles.time}>
      {`${time}\n`}
      <Typography {...TEXT_PROPS} style={styles.period}>
        {period}
      </Typography>
    </Typography>
  );
}

const styles = StyleSheet.create({
  time: { width: TIME_COLUMN_WIDTH, fontSize: 13 },
  period: { fontSize: 11 },
});
