import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { SheetMessage } from '@/components/ui/sheet-message';

interface UnsavedMarkupSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  isSaving: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

export function UnsavedMarkupSheet({
  isSaving,
  onSave,
  onDiscard,
  ...sheetProps
}: UnsavedMarkupSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} title="Save your changes?">
      <SheetMessage>
        Only saved marks show in the timeline and the PDF. Photos you took are kept either way.
      </SheetMessage>
      <ActionButton label="Save" isBusy={isSaving} onPress={onSave} />
      <ActionButton label="Discard" variant="danger" isDisabled={isSaving} onPress={onDiscard} />
      <ActionButton
        label="Keep editing"
        variant="secondary"
        isDisabled={isSaving}
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
