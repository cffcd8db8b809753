import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { DURATION_MS, INK_COLORS, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const CHECK_SIZE = 28;
const BORDER_WIDTH = 2;
const FILL_TIMING = { duration: DURATION_MS.short };
const SCALE_TIMING = { duration: DURATION_MS.long, easing: Easing.out(Easing.back(2.5)) };

/** A ring that fills when its task is done. It animates a change, not its first render. */
export function TaskCheck({ isDone }: { isDone: boolean }): ReactElement {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDone ? 1 : 0, FILL_TIMING),
    transform: [{ scale: withTiming(isDone ? 1 : 0.4, SCALE_TIMING) }],
  }));
  return (
    <View style={[styles.ring, { borderColor: isDone ? INK_COLORS.green : colors.outline }]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="check-bold" color="onPrimary" size={17} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: CHECK_SIZE, height: CHECK_SIZE, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.round },
  fill: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    margin: -BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: INK_COLORS.green,
  },
});
