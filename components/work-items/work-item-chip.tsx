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

/** Shows and changes the work item that new captures are filed to. */
export function ActiveWorkItemChip(): ReactElement {
  const record = useJobRecord();
  const editJob = useEditJob();
  const picker = useSheet();
  const { activeWorkItemId } = record.job;
  const label = getWorkItemLabel(record, activeWorkItemId);
  return (
    <>
      <Chip
        isSelected
        label={label}
        accessibilityLabel={`Filing to ${label}`}
        icon={getWorkItemIcon(activeWorkItemId)}
        trailingIcon="chevron-down"
        onPress={picker.open}
        style={styles.chip}
      />
      <WorkItemPickerSheet
        isOpen={picker.isOpen}
        title="File photos and notes to"
        selectedId={activeWorkItemId}
        onClose={picker.close}
        onSelect={(workItemId) => editJob((latestRecord) => setActiveWorkItem(latestRecord, workItemId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
