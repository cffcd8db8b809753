import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { MAX_WORK_ITEM_NAME_LENGTH } from '@/constants/limits';
import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { useEditJob } from '@/hooks/use-edit-job';
import type { WorkItem } from '@/lib/storage/schemas/work-item';
import { addWorkItem, renameWorkItem } from '@/lib/work-items/work-item-edits';
import { validateWorkItemName } from '@/lib/work-items/work-item-names';

const NAME_FIELD_PROPS = {
  label: 'Name',
  placeholder: 'e.g. IDF-2 rack',
  autoCorrect: false,
  maxLength: MAX_WORK_ITEM_NAME_LENGTH,
  requiredMessage: 'Name the area or device.',
};

interface NewWorkItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialName?: string;
  /** Called after the work item is saved. */
  onCreate: (workItemId: string) => void;
}

export function NewWorkItemSheet({
  initialName,
  onCreate,
  ...sheetProps
}: NewWorkItemSheetProps): ReactElement {
  const record = useJobRecord();
  const { clock, ids } = useServices();
  const editJob = useEditJob();

  async function createWorkItem(name: string): Promise<boolean> {
    const workItem = { id: ids.createId(), name, createdAt: clock.getTimestamp() };
    const isSaved = await editJob((latestRecord) => addWorkItem(latestRecord, workItem));
    if (isSaved) onCreate(workItem.id);
    return isSaved;
  }

  return (
    <TextPromptSheet
      {...sheetProps}
      {...NAME_FIELD_PROPS}
      title="New work item"
      hint="An area or a device. Its photos and notes are grouped in the PDF."
      submitLabel="Create"
      initialText={initialName}
      validateText={(name) => validateWorkItemName(record, name)}
      onSubmit={createWorkItem}
    />
  );
}

interface RenameWorkItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  workItem: WorkItem;
}

export function RenameWorkItemSheet({ workItem, ...sheetProps }: RenameWorkItemSheetProps): ReactElement {
  const record = useJobRecord();
  const editJob = useEditJob();
  return (
    <TextPromptSheet
      {...sheetProps}
      {...NAME_FIELD_PROPS}
      title="Rename work item"
      initialText={workItem.name}
      validateText={(name) => validateWorkItemName(record, name, workItem.id)}
      onSubmit={(name) => editJob((latestRecord) => renameWorkItem(latestRecord, workItem.id, name))}
    />
  );
}
