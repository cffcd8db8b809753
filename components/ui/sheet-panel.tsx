import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { CardColorContext } from './card';
import { useBottomPadding } from './screen';
import { SLIDE_TIMING } from './slide-timing';
import { Typography } from './typography';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps extends PropsWithChildren {
  isOpen: boolean;
  /** The user asked to close: by the backdrop, a drag or Android's back. The sheet stays until `isOpen` changes. */
  onClose: () => void;
  title: string;
  /** A control at the end of the title row. */
  headerAction?: ReactNode;
  /** False when `children` scroll by themselves, as a long list does. */
  isScrollable?: boolean;
}

/** The backdrop and the sliding panel of a BottomSheet. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  headerAction,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const colors = useColors();
  const isDark = useTheme().dark;
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const keyboard = useReanimatedKeyboardAnimation();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => openProgress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING)), [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, SLIDE_TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    // The keyboard's animated height is negative while it is open.
    paddingBottom: Math.max(bottomPadding, SPACING.md - keyboard.height.get()),
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <View
      aria-hidden={!isOpen}
      style={[
        styles.overlay,
        { paddingTop: insets.top + SPACING.sm, paddingLeft: insets.left, paddingRight: insets.right },
        { pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={`Close ${title}`}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, { backgroundColor: colors.surface }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={styles.titleRow}>
              <Typography
                role="heading"
                variant="heading"
                numberOfLines={isLargeText ? 3 : 2}
                maxFontSizeMultiplier={headerAction ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.heading}
                style={styles.title}
              >
                {title}
              </Typography>
              {headerAction}
            </View>
          </View>
        </GestureDetector>
        <CardColorContext value={isDark ? 'surfaceVariant' : 'background'}>
          {isScrollable ? (
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.shrinkable]}>{children}</View>
          )}
        </CardColorContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    opacity: 0.4,
  },
  titleRow: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  shrinkable: { flexShrink: 1 },
});
