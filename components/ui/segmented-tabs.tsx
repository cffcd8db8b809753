import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { playHaptic } from './haptics';
import { TabScrollView } from './tab-scroll-view';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface SegmentedTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Fills the width, and scrolls sideways when large text does not fit. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <TabScrollView
      tabCount={options.length}
      selectedIndex={options.findIndex((option) => option.value === value)}
      style={[styles.track, { backgroundColor: colors.surface }]}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.tab, isLargeText && styles.largeTextTab]}
          >
            {isSelected && <View style={[styles.highlight, { backgroundColor: colors.primaryContainer }]} />}
            <Typography
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              style={styles.label}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </TabScrollView>
  );
}

const HIGHLIGHT_INSET = 3;

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.field },
  tabs: { paddingHorizontal: HIGHLIGHT_INSET },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xs },
  largeTextTab: { paddingHorizontal: SPACING.md },
  highlight: {
    position: 'absolute',
    top: HIGHLIGHT_INSET,
    bottom: HIGHLIGHT_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.field - HIGHLIGHT_INSET,
  },
  label: { letterSpacing: -0.2 },
});
