import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { playHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/touchable';
import { INK_COLORS, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { changeStyle } from '@/lib/markup/editor-actions';
import { getActiveStyle } from '@/lib/markup/editor-state';
import { INK_COLOR_NAMES } from '@/lib/markup/ink-colors';

/** Sets the colour of the selected annotation, or else of the tool. */
export function ColorSwatches(): ReactElement {
  const colors = useColors();
  const activeColor = useEditorState((state) => getActiveStyle(state).color);
  const applyAction = useEditorAction();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Color"
      bounces={false}
      showsHorizontalScrollIndicator={false}
    >
      {Object.values(INK_COLORS).map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={INK_COLOR_NAMES[color]}
          aria-checked={color === activeColor}
          onPress={() => {
            playHaptic('selection');
            applyAction((state) => changeStyle(state, { color }));
          }}
          style={styles.target}
        >
          <View style={[styles.ring, color === activeColor && { borderColor: colors.onSurface }]}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: color, borderColor: color === INK_COLORS.black ? colors.outline : color },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.round },
  swatch: { width: 26, height: 26, borderWidth: 1, borderRadius: RADIUS.round },
});
