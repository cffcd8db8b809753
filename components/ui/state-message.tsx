import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { useBottomPadding } from './screen';
import { Spinner } from './spinner';
import type { Tone } from './tones';
import { Typography } from './typography';

interface StateMessageProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
}

/** An empty, error or denied state that fills its parent. `children` are the buttons for the next step. */
export function StateMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StateMessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[styles.container, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {illustration ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} size={64} />)}
      <View style={[styles.texts, !isLargeText && styles.narrowTexts]}>
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        <Typography color="onSurfaceVariant" isCentered>
          {message}
        </Typography>
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <Typography variant="secondary" color="onSurfaceVariant" isCentered>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  texts: { gap: SPACING.sm },
  narrowTexts: { maxWidth: 320 },
  actions: { minWidth: 240, gap: SPACING.sm, paddingTop: SPACING.xs },
});
