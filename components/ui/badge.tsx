import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { TONES, type Tone } from './tones';
import { Typography } from './typography';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.round },
});
