import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
          : { borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} size={18} />}
      <Typography
        weight={isSelected ? 'semibold' : 'medium'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} size={18} />}
    </Touchable>
  );
}

/** Chips that scroll sideways to the screen's edges. It includes the screen gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1, fontSize: 15 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 6, paddingHorizontal: SPACING.lg },
});
