import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, MAX_FONT_SCALE, RADIUS, SIZE, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface BarButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** An icon over a short label, for a row of buttons in a BottomBar. */
export function BarButton({
  label,
  accessibilityLabel = label,
  icon,
  color,
  onPress,
}: BarButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color} />
      <Typography
        variant="caption"
        color={color}
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.surfaceVariant,
  },
});
