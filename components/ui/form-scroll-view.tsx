import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE, SPACING } from '@/constants/theme';

import { useBottomPadding, useFooterHeight } from './screen';

/** Room under the focused field for its error message or a row of chips. */
const FOCUSED_FIELD_CLEARANCE = SIZE.touchTarget + SPACING.xxl;

/** A screen's scrolling content, with the gutter. It keeps the focused field above the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const paddingBottom = useBottomPadding();
  // A ScreenFooter sits on the keyboard, with its bottom padding behind it.
  const footerHeight = Math.max(useFooterHeight() - paddingBottom, 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
