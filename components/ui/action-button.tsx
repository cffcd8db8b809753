import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { TONES } from './tones';
import { Touchable } from './touchable';
import { Typography } from './typography';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  tonal: TONES.primary,
  danger: TONES.error,
  outlined: { foreground: 'onSurface' },
  text: { foreground: 'onPrimaryContainer' },
} satisfies Record<string, ButtonColors>;

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's or sheet's main button. `compact` is a pill for bars and cards. */
  size?: 'large' | 'compact';
  /** A large button leaves it out at large text, so that the label has the whole width. */
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The full name of the action, where `label` shortens it. */
  accessibilityLabel?: string;
  /** Defaults to the limit for headings in a large button, and for bars in a compact one. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  maxFontScale = size === 'large' ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.bar,
  style,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground }: ButtonColors = VARIANTS[variant];
  const isLarge = size === 'large';
  const isLargeText = useIsLargeText();
  const showsIcon = !isBusy && !(isLarge && isLargeText);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outlineVariant },
        variant === 'text' && styles.text,
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && showsIcon && <Icon name={icon} color={foreground} size={isLarge ? SIZE.icon : 20} />}
      <Typography
        variant="cardTitle"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, !isLarge && styles.compactLabel]}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  large: {
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.round, gap: 6 },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
