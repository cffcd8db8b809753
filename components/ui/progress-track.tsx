import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, INK_COLORS, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ProgressTrackProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  isComplete?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressTrack({
  progress,
  accessibilityLabel,
  isComplete = false,
  style,
}: ProgressTrackProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(Math.min(progress, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: DURATION_MS.long }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: isComplete ? INK_COLORS.green : colors.primary }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
