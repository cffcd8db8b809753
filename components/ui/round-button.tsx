import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface RoundButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName | 'none';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'onSurface',
  background = 'surface',
  isDisabled = false,
  style,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background !== 'none' && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
