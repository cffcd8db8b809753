import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { LeaveGuard } from '@/hooks/use-leave-guard';

import { ActionButton } from './action-button';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { playHaptic } from './haptics';
import { SheetMessage } from './sheet-message';

interface ConfirmationSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** False for a question whose answer destroys nothing. */
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { isOpen, onClose } = sheetProps;

  useEffect(() => {
    if (isOpen && isDestructive) playHaptic('warning');
  }, [isOpen, isDestructive]);

  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      {/* Only the message scrolls, so that both answers stay in view at large text. */}
      <ScrollView bounces={false} style={styles.message} contentContainerStyle={styles.messageContent}>
        <SheetMessage>{message}</SheetMessage>
      </ScrollView>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <ActionButton label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

/** The question that a LeaveGuard asks. */
export function DiscardChangesSheet({
  guard,
  message,
}: {
  guard: LeaveGuard;
  message: string;
}): ReactElement {
  return (
    <ConfirmationSheet
      isOpen={guard.isAsking}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}

const styles = StyleSheet.create({
  // Takes over the top padding of the sheet's content, which SheetMessage overlaps.
  message: { flexGrow: 0, marginTop: -SPACING.xs },
  messageContent: { paddingTop: SPACING.xs },
});
