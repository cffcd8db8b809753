import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  DARK_COLORS,
  DURATION_MS,
  FLOATING_SHADOW,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
} from '@/constants/theme';
import { useSnackbar, useSnackbarMessage, type SnackbarMessage } from '@/context/snackbar-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { ActionButton } from './action-button';
import { DarkThemeScope } from './paper-theme';
import { Typography } from './typography';

interface ScreenSnackbarProps {
  edge: 'top' | 'bottom';
  bottomOffset: number;
}

/** Shows the app's current message on the focused screen, clear of its footer, sheets and the keyboard. */
export function ScreenSnackbar({ edge, bottomOffset }: ScreenSnackbarProps): ReactElement | null {
  const message = useSnackbarMessage();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!message || !isFocused) return null;
  const position = edge === 'top' || isKeyboardVisible ? { top: insets.top } : { bottom: bottomOffset };
  return (
    <View style={[styles.area, position]}>
      <DarkThemeScope>
        <Snackbar key={message.id} message={message} />
      </DarkThemeScope>
    </View>
  );
}

function Snackbar({ message: { text, action } }: { message: SnackbarMessage }): ReactElement {
  const { hideSnackbar } = useSnackbar();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useAnnouncement(text);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATION_MS.short }));
  }, [opacity]);

  return (
    <Animated.View style={[styles.snackbar, !action && styles.untouchable, fadeStyle]}>
      <Typography
        role="alert"
        variant="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
        style={styles.text}
      >
        {text}
      </Typography>
      {action && (
        <ActionButton
          label={action.label}
          variant="text"
          size="compact"
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: DARK_COLORS.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
  },
  // A message with nothing to press lets taps through to what it covers.
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 14 },
});
