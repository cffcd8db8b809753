import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE, SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

const LABEL_COLORS = {
  default: 'onSurface',
  primary: 'onPrimaryContainer',
  danger: 'error',
} satisfies Record<string, ColorName>;

export interface MenuRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, as with an IconTile or a thumbnail. Neither shows at large text. */
  leading?: ReactNode;
  /** The current setting, at the end of the row. */
  value?: string;
  /** `chevron-right` for a row that opens something. */
  trailingIcon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  /** The chosen option, which defaults to the primary variant and a trailing check. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MenuRow({
  label,
  onPress,
  description,
  icon,
  leading,
  value,
  isSelected,
  trailingIcon = isSelected ? 'check' : undefined,
  variant = isSelected ? 'primary' : 'default',
  style,
}: MenuRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = variant === 'default' ? 'onSurfaceVariant' : labelColor;
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {!isLargeText && (leading ?? (icon && <Icon name={icon} color={iconColor} />))}
      <View style={[styles.content, isLargeText && styles.wrappingContent]}>
        <View style={isLargeText ? styles.wrappingTexts : styles.texts}>
          <Typography
            weight={variant === 'primary' ? 'semibold' : 'medium'}
            color={labelColor}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {label}
          </Typography>
          {description !== undefined && (
            <Typography variant="secondary" color="onSurfaceVariant">
              {description}
            </Typography>
          )}
        </View>
        {value !== undefined && (
          <Typography color="onSurfaceVariant" numberOfLines={1} style={!isLargeText && styles.value}>
            {value}
          </Typography>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color={iconColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  texts: { flex: 1 },
  // The value moves under the label where both do not fit on one line.
  wrappingContent: { flexWrap: 'wrap' },
  wrappingTexts: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%' },
});
