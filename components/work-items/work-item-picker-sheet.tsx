import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { useJobRecord } from '@/context/job-context';
import { useSheet } from '@/hooks/use-sheet';
import { GENERAL_LABEL } from '@/lib/work-items/work-item-names';

import { getWorkItemIcon } from './work-item-icon';
import { NewWorkItemSheet } from './work-item-name-sheet';
import { WorkItemOptionList, type WorkItemOption } from './work-item-option-list';

interface WorkItemPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The option to mark: undefined marks the first row, and null marks no row. */
  selectedId: string | undefined | null;
  /** The first row, which selects undefined. */
  noneLabel?: string;
  /** Fills the name field of a work item created here. */
  suggestedName?: string;
  /** Called after `onClose`. A work item created here is already saved. */
  onSelect: (workItemId: string | undefined) => void;
}

/** Chooses one of the job's work items or none, or creates one on the spot. */
export function WorkItemPickerSheet({
  selectedId,
  noneLabel = GENERAL_LABEL,
  suggestedName,
  onSelect,
  ...sheetProps
}: WorkItemPickerSheetProps): ReactElement {
  const { workItems } = useJobRecord();
  const nameSheet = useSheet<string | undefined>();

  function createOption(workItemId: string | undefined, label: string): WorkItemOption {
    return {
      key: workItemId ?? 'none',
      label,
      icon: getWorkItemIcon(workItemId),
      isSelected: workItemId === selectedId,
      onPress: () => {
        sheetProps.onClose();
        onSelect(workItemId);
      },
    };
  }

  return (
    <>
      <BottomSheet {...sheetProps} isScrollable={false}>
        <WorkItemOptionList
          options={[
            createOption(undefined, noneLabel),
            ...workItems.map(({ id, name }) => createOption(id, name)),
          ]}
          onCreate={(searchText) => {
            sheetProps.onClose();
            nameSheet.open(searchText ?? suggestedName);
          }}
        />
      </BottomSheet>
      <NewWorkItemSheet
        isOpen={nameSheet.isOpen}
        initialName={nameSheet.subject}
        onClose={nameSheet.close}
        onCreate={onSelect}
      />
    </>
  );
}
