import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILY;
  /** Gives every digit one width, for times and counts. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'onSurface',
  weight,
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  const isHeading = variant === 'heading' || variant === 'screenTitle';
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.content}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILY[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function SectionLabel({ children, style }: Pick<TextProps, 'children' | 'style'>): ReactElement {
  return (
    <Typography
      role="heading"
      variant="sectionLabel"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
      style={style}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
