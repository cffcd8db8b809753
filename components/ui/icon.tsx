import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { SIZE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = 'onSurface', size = SIZE.icon }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
