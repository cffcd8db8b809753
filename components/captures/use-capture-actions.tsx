import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { WorkItemPickerSheet } from '@/components/work-items/work-item-picker-sheet';
import { useSnackbar } from '@/context/snackbar-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet } from '@/hooks/use-sheet';
import { MAX_CAPTION_LENGTH } from '@/lib/captures/captions';
import { deleteCaptures, moveCaptures, setCaption } from '@/lib/captures/capture-edits';
import { getCaptureTitle } from '@/lib/captures/capture-labels';
import { describeCaptures } from '@/lib/captures/count-captures';
import type { Capture } from '@/lib/storage/schemas/capture';
import { GENERAL_LABEL, getWorkItemLabel } from '@/lib/work-items/work-item-names';

interface CaptureActions {
  openMenu: (capture: Capture) => void;
  editCaption: (capture: Capture) => void;
  chooseDestination: (captures: readonly Capture[]) => void;
  confirmDeletion: (captures: readonly Capture[]) => void;
  /** Render inside the Screen. */
  sheets: ReactElement;
}

/** Each is called after its change is saved. */
interface CaptureCallbacks {
  onMove?: () => void;
  onDelete?: () => void;
}

/** Caption, move and delete, for any captures. */
export function useCaptureActions({ onMove, onDelete }: CaptureCallbacks = {}): CaptureActions {
  const editJob = useEditJob();
  const { showSnackbar } = useSnackbar();
  const menu = useSheet<Capture>();
  const captionSheet = useSheet<Capture>();
  const moveSheet = useSheet<readonly Capture[]>();
  const deleteSheet = useSheet<readonly Capture[]>();
  const menuCapture = menu.subject;
  const captionedCapture = captionSheet.subject;
  const movedCaptures = moveSheet.subject ?? [];
  const deletedCaptures = deleteSheet.subject ?? [];

  async function moveChosenCaptures(workItemId: string | undefined): Promise<void> {
    // A work item that the picker has just created is only in the latest record.
    let label = GENERAL_LABEL;
    const isSaved = await editJob((record) => {
      label = getWorkItemLabel(record, workItemId);
      return moveCaptures(record, getIds(movedCaptures), workItemId);
    });
    if (!isSaved) return;
    showSnackbar(`Moved ${describeCaptures(movedCaptures)} to ${label}`);
    onMove?.();
  }

  async function deleteChosenCaptures(): Promise<void> {
    if (await editJob((record) => deleteCaptures(record, getIds(deletedCaptures)))) onDelete?.();
  }

  const sheets = (
    <>
      {menuCapture && (
        <MenuSheet
          isOpen={menu.isOpen}
          title={getCaptureTitle(menuCapture)}
          onClose={menu.close}
          items={[
            {
              label: menuCapture.caption === undefined ? 'Add caption' : 'Edit caption',
              icon: 'text-short',
              onPress: () => captionSheet.open(menuCapture),
            },
            {
              label: 'Move to another work item',
              icon: 'map-marker-right-outline',
              onPress: () => moveSheet.open([menuCapture]),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              variant: 'danger',
              onPress: () => deleteSheet.open([menuCapture]),
            },
          ]}
        />
      )}
      {captionedCapture && (
        <TextPromptSheet
          isOpen={captionSheet.isOpen}
          title={captionedCapture.caption === undefined ? 'Add caption' : 'Edit caption'}
          label="Caption"
          hint="It is printed in the PDF."
          initialText={captionedCapture.caption}
          maxLength={MAX_CAPTION_LENGTH}
          onClose={captionSheet.close}
          onSubmit={(caption) => editJob((record) => setCaption(record, captionedCapture.id, caption))}
        />
      )}
      <WorkItemPickerSheet
        isOpen={moveSheet.isOpen}
        title={`Move ${describeCaptures(movedCaptures)} to`}
        selectedId={getSharedWorkItemId(movedCaptures)}
        onClose={moveSheet.close}
        onSelect={moveChosenCaptures}
      />
      <ConfirmationSheet
        isOpen={deleteSheet.isOpen}
        title={`Delete ${describeCaptures(deletedCaptures)}?`}
        message={`${deletedCaptures.length === 1 ? 'It' : 'They'} will be removed from this phone and left out of the next PDF. This can’t be undone.`}
        confirmLabel={`Delete ${describeCaptures(deletedCaptures)}`}
        onClose={deleteSheet.close}
        onConfirm={deleteChosenCaptures}
      />
    </>
  );

  return {
    openMenu: menu.open,
    editCaption: captionSheet.open,
    chooseDestination: moveSheet.open,
    confirmDeletion: deleteSheet.open,
    sheets,
  };
}

function getIds(captures: readonly Capture[]): string[] {
  return captures.map((capture) => capture.id);
}

/** Null when the captures are in different work items. */
function getSharedWorkItemId(captures: readonly Capture[]): string | undefined | null {
  const workItemId = captures[0]?.workItemId;
  return captures.every((capture) => capture.workItemId === workItemId) ? workItemId : null;
}
