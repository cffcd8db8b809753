import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILY, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useSnackbar, useSnackbarMessage } from '@/context/snackbar-context';

const SNACKBAR_DURATION_MS = 6000;

interface ScreenSnackbarProps {
  edge: 'top' | 'bottom';
  bottomOffset: number;
}

/** Shows the app's current message on the focused screen, clear of its footer, sheets and the keyboard. */
export function ScreenSnackbar({ edge, bottomOffset }: ScreenSnackbarProps): ReactElement | null {
  const currentMessage = useSnackbarMessage();
  const message = useIsFocused() ? currentMessage : null;
  const { hideSnackbar } = useSnackbar();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (!message) return null;
  const isAtTop = edge === 'top' || isKeyboardVisible;
  return (
    <Snackbar
      key={message.id}
      visible
      duration={SNACKBAR_DURATION_MS}
      onDismiss={hideSnackbar}
      action={
        message.action && { ...message.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
      }
      wrapperStyle={[
        styles.wrapper,
        isAtTop ? { top: insets.top, bottom: 'auto' } : { bottom: bottomOffset },
      ]}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: SIZE.maxContentWidth, alignSelf: 'center', paddingBottom: 0 },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.field },
  action: { minHeight: SIZE.touchTarget },
  actionLabel: { fontFamily: FONT_FAMILY.semibold, fontSize: 15 },
});
