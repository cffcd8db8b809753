import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { DarkThemeScope } from '@/components/ui/paper-theme';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import {
  DARK_COLORS,
  FLOATING_SHADOW,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  type ColorName,
} from '@/constants/theme';

/** Under this window width, enlarged labels fit only without their icons. */
const MIN_WIDTH_FOR_LARGE_TEXT = 360;

/** A dark pill of buttons over the page. */
export function FloatingBar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <DarkThemeScope>
      <View style={[styles.bar, style]}>{children}</View>
    </DarkThemeScope>
  );
}

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
}

export function FloatingButton({
  label,
  icon,
  onPress,
  color = 'onSurface',
}: FloatingButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = fontScale <= 1 || width >= MIN_WIDTH_FOR_LARGE_TEXT;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {hasIcon && <Icon name={icon} color={color} size={18} />}
      <Typography
        variant="secondary"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: DARK_COLORS.surface,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
