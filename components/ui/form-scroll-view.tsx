import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE, SPACING } from '@/constants/theme';

import { useBottomPadding } from './screen';

/** Clears a one-button ScreenFooter and the field's error message. */
const FOCUSED_FIELD_CLEARANCE = SIZE.row + SPACING.lg + SPACING.xxxl;

/** A screen's scrolling content, with the gutter. It keeps the focused field above the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
