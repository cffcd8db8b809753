import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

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

/** The decoration at the start of a row. Large text takes its width. */
export function RowIconTile(props: IconTileProps): ReactElement | null {
  return useIsLargeText() ? null : <IconTile {...props} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
