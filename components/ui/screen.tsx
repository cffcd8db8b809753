import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/constants/theme';
import { createRequiredContext } from '@/context/create-required-context';
import { useColors } from '@/hooks/use-colors';
import { useDisabledSwipeBack } from '@/hooks/use-disabled-swipe-back';

import { ScreenSnackbar } from './screen-snackbar';

/** A sheet counts itself in while it is open, so that the screen can hide its content from screen readers. */
const [SheetCountContext, useSetOpenSheetCount] =
  createRequiredContext<(update: (count: number) => number) => void>('SheetCountContext');

const [FooterHeightContext, useFooterHeight] = createRequiredContext<number>('FooterHeightContext');

export { useFooterHeight, useSetOpenSheetCount };

interface ScreenProps extends PropsWithChildren {
  /** A ScreenFooter or a BottomBar. The snackbar shows above it. */
  footer?: ReactNode;
  /** Uses a tablet's whole width, as a drawing does. Other content stays at a readable width. */
  isFullWidth?: boolean;
  /** The height at the bottom that the snackbar leaves to a floating button. */
  snackbarOffset?: number;
}

/**
 * The root of every screen: background, top and side safe areas, sheets and the snackbar. A sheet renders at
 * this level, so it sees only the contexts that are provided above the Screen.
 */
export function Screen({
  footer,
  isFullWidth = false,
  snackbarOffset = 0,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  // A sheet is not a native modal, so the swipe would pop the screen with the sheet's text or recording.
  useDisabledSwipeBack(hasOpenSheet);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <SheetCountContext value={setOpenSheetCount}>
        <Portal.Host>
          <View aria-hidden={hasOpenSheet} collapsable={false} style={[styles.fill, safeAreaStyle]}>
            <View style={[styles.fill, !isFullWidth && styles.readableWidth]}>
              <View style={styles.fill}>
                <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
              </View>
              <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
            </View>
          </View>
        </Portal.Host>
      </SheetCountContext>
      <ScreenSnackbar
        edge={hasOpenSheet ? 'top' : 'bottom'}
        bottomOffset={Math.max(footerHeight, insets.bottom, snackbarOffset)}
      />
    </View>
  );
}

/** The space that content at the bottom of the screen leaves for the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readableWidth: { width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
});
