import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import type { MenuRowProps } from '@/components/ui/menu-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useEditJob } from '@/hooks/use-edit-job';
import { useOpenMarkup } from '@/hooks/use-open-markup';
import { useSheet } from '@/hooks/use-sheet';
import { countCaptures, formatCaptureCounts } from '@/lib/captures/count-captures';
import { joinDetails } from '@/lib/format/join-details';
import type { WorkItem } from '@/lib/storage/schemas/work-item';
import { deleteWorkItem } from '@/lib/work-items/work-item-edits';
import type { WorkItemSummary } from '@/lib/work-items/work-item-summaries';

import { RenameWorkItemSheet } from './work-item-name-sheet';

export interface WorkItemMenuSubject extends WorkItemSummary {
  workItem: WorkItem;
}

interface WorkItemMenuProps {
  isOpen: boolean;
  onClose: () => void;
  subject: WorkItemMenuSubject;
}

/** Rename, delete and "Show on plan", with the sheets that they lead to. */
export function WorkItemMenu({ isOpen, onClose, subject }: WorkItemMenuProps): ReactElement {
  const { workItem, locations } = subject;
  const editJob = useEditJob();
  const openMarkup = useOpenMarkup();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();

  const locationItems = locations.map(({ markupId, annotationId, label, sourceName }): MenuRowProps => ({
    label: 'Show on plan',
    description: joinDetails([sourceName, label]),
    icon: 'floor-plan',
    onPress: () => openMarkup({ markupId, annotationId }),
  }));

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={workItem.name}
        onClose={onClose}
        items={[
          ...locationItems,
          { label: 'Rename', icon: 'pencil-outline', onPress: renameSheet.open },
          { label: 'Delete', icon: 'trash-can-outline', variant: 'danger', onPress: deleteSheet.open },
        ]}
      />
      <RenameWorkItemSheet isOpen={renameSheet.isOpen} workItem={workItem} onClose={renameSheet.close} />
      <ConfirmationSheet
        isOpen={deleteSheet.isOpen}
        title={`Delete “${workItem.name}”?`}
        message={getDeletionMessage(subject)}
        confirmLabel="Delete work item"
        onClose={deleteSheet.close}
        onConfirm={() => editJob((record) => deleteWorkItem(record, workItem.id))}
      />
    </>
  );
}

function getDeletionMessage({ captures, locations }: WorkItemSummary): string {
  const captureMessage =
    captures.length === 0
      ? 'Nothing is filed to it.'
      : `What is filed to it (${formatCaptureCounts(countCaptures(captures)).join(', ')}) moves to General.`;
  return locations.length === 0 ? captureMessage : `${captureMessage} Its marks stay on the plan, unlinked.`;
}
