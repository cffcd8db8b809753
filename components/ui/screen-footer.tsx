import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { DARK_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { DarkThemeScope } from './paper-theme';
import { useBottomPadding } from './screen';

/** A screen's main buttons. They stay above the home indicator and the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.sm }}>
      <View style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}>{children}</View>
    </KeyboardStickyView>
  );
}

/** The rounded bar of tools, dark in both themes. */
export function BottomBar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <DarkThemeScope>
      <View style={[styles.bar, { paddingBottom }, style]}>{children}</View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.bottomBar,
    borderTopRightRadius: RADIUS.bottomBar,
    backgroundColor: DARK_COLORS.surface,
    // In the dark theme, the cards that scroll under the bar have the same colour.
    boxShadow: `0 -1px 0 ${DARK_COLORS.outlineVariant}`,
  },
});
