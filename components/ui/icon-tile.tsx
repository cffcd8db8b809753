import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = SIZE.touchTarget }: IconTileProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
