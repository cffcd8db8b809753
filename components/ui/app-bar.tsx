import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';

import { RoundButton } from './round-button';
import { Typography } from './typography';

interface AppBarProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** `close` is for a task that the user finishes or abandons. */
  navigationType?: 'back' | 'close';
  /** Replaces going back. */
  onNavigate?: () => void;
}

/** `children` are the actions at the end. Without a subtitle, the title is centred. */
export function AppBar({
  title,
  subtitle,
  navigationType = 'back',
  onNavigate,
  children,
}: AppBarProps): ReactElement {
  const goBack = useGoBack();
  const isBack = navigationType === 'back';
  return (
    <View style={styles.bar}>
      <RoundButton
        icon={isBack ? 'chevron-left' : 'close'}
        accessibilityLabel={isBack ? 'Back' : 'Close'}
        onPress={onNavigate ?? goBack}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Typography
            role="heading"
            variant="cardTitle"
            numberOfLines={1}
            isCentered={subtitle === undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {title}
          </Typography>
        )}
        {subtitle !== undefined && (
          <Typography
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  actions: { minWidth: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
