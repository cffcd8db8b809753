import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { getWorkItemIcon } from '@/components/work-items/work-item-icon';
import { WorkItemOptionList } from '@/components/work-items/work-item-option-list';
import { useJobRecord } from '@/context/job-context';
import { formatInteger } from '@/lib/format/format-count';
import type { TimelineFilter } from '@/lib/timeline/filter-timeline';
import { summarizeWorkItems } from '@/lib/work-items/work-item-summaries';

interface TimelineFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (filter: TimelineFilter) => void;
}

/** Lists the work items that have captures, so that no choice leads to an empty timeline. */
export function TimelineFilterSheet({ isOpen, onClose, onSelect }: TimelineFilterSheetProps): ReactElement {
  const record = useJobRecord();
  const options = summarizeWorkItems(record)
    .filter(({ captures }) => captures.length > 0)
    .map(({ workItem, label, captures }) => ({
      key: workItem?.id ?? 'none',
      label,
      icon: getWorkItemIcon(workItem?.id),
      value: formatInteger(captures.length),
      isSelected: false,
      onPress: () => {
        onClose();
        onSelect({ workItemId: workItem?.id });
      },
    }));
  return (
    <BottomSheet isOpen={isOpen} title="Show only" isScrollable={false} onClose={onClose}>
      <WorkItemOptionList options={options} />
    </BottomSheet>
  );
}
