import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { ActiveWorkItemChip } from '@/components/work-items/work-item-chip';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { addTextNote, MAX_NOTE_TEXT_LENGTH } from '@/lib/notes/note-edits';

export function TypedNoteSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { clock, ids } = useServices();
  const { showSnackbar } = useSnackbar();
  const editJob = useEditJob();

  async function saveNote(text: string): Promise<boolean> {
    const note = { id: ids.createId(), capturedAt: clock.getTimestamp(), text };
    const isSaved = await editJob((record) => addTextNote(record, note));
    if (isSaved) showSnackbar('Note saved');
    return isSaved;
  }

  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={onClose}
      title="New note"
      headerAction={<ActiveWorkItemChip />}
      label="Note"
      placeholder="What you did, found or changed"
      multiline
      maxLength={MAX_NOTE_TEXT_LENGTH}
      requiredMessage="Type the note first."
      onSubmit={saveNote}
    />
  );
}
