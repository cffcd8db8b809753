import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { LEVEL_HISTORY_LENGTH } from '@/stores/recorder-store';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 64;

/** One bar for each recent level, with the newest on the right. */
export function LevelWaveform({ levels }: { levels: readonly number[] }): ReactElement {
  const colors = useColors();
  const emptyBarCount = LEVEL_HISTORY_LENGTH - levels.length;
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.waveform}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => {
        const level = levels[index - emptyBarCount];
        const barStyle =
          level === undefined
            ? { height: BAR_WIDTH, backgroundColor: colors.outline }
            : { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT), backgroundColor: colors.primary };
        return <View key={index} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    width: '100%',
    maxWidth: 330,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.round },
});
