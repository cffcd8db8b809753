import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useJobRecord } from '@/context/job-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet } from '@/hooks/use-sheet';
import { setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

import { getWorkItemIcon } from './work-item-icon';
import { WorkItemPickerSheet } from './work-item-picker-sheet';

interface WorkItemChipProps {
  /** Undefined for General. */
  workItemId: string | undefined;
  /** Read before the work item's name, as in "Filing to Rack A". */
  accessibilityPrefix: string;
  sheetTitle: string;
  onSelect: (workItemId: string | undefined) => void;
}

/** Names a work item, and opens the picker to choose another. */
export function WorkItemChip({
  workItemId,
  accessibilityPrefix,
  sheetTitle,
  onSelect,
}: WorkItemChipProps): ReactElement {
  const label = getWorkItemLabel(useJobRecord(), workItemId);
  const picker = useSheet();
  return (
    <>
      <Chip
        isSelected
        label={label}
        accessibilityLabel={`${accessibilityPrefix} ${label}`}
        icon={getWorkItemIcon(workItemId)}
        trailingIcon="chevron-down"
        onPress={picker.open}
        style={styles.chip}
      />
      <WorkItemPickerSheet
        isOpen={picker.isOpen}
        title={sheetTitle}
        selectedId={workItemId}
        onClose={picker.close}
        onSelect={onSelect}
      />
    </>
  );
}

/** Shows and changes the work item that new captures are filed to. */
export function ActiveWorkItemChip(): ReactElement {
  const { activeWorkItemId } = useJobRecord().job;
  const editJob = useEditJob();
  return (
    <WorkItemChip
      workItemId={activeWorkItemId}
      accessibilityPrefix="Filing to"
      sheetTitle="File photos and notes to"
      onSelect={(workItemId) => editJob((record) => setActiveWorkItem(record, workItemId))}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
