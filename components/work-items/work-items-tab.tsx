import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCardRowStyle } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { MenuRow } from '@/components/ui/menu-row';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet } from '@/hooks/use-sheet';
import { setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import { summarizeWorkItems } from '@/lib/work-items/work-item-summaries';

import { WorkItemMenu, type WorkItemMenuSubject } from './work-item-menu';
import { NewWorkItemSheet } from './work-item-name-sheet';
import { WorkItemRow } from './work-item-row';

/** In a longer list, "New work item" comes first, where it needs no scrolling. */
const MAX_SHORT_LIST_LENGTH = 6;

export function WorkItemsTab(): ReactElement {
  const record = useJobRecord();
  const editJob = useEditJob();
  const menu = useSheet<WorkItemMenuSubject>();
  const nameSheet = useSheet();
  const summaries = summarizeWorkItems(record);
  const isLongList = summaries.length > MAX_SHORT_LIST_LENGTH;
  const newRowStyle = useCardRowStyle(isLongList, !isLongList);

  function activateWorkItem(workItemId: string | undefined): void {
    playHaptic('selection');
    void editJob((latestRecord) => setActiveWorkItem(latestRecord, workItemId));
  }

  const newRow = (
    <MenuRow
      label="New work item"
      icon="plus"
      variant="primary"
      onPress={nameSheet.open}
      style={[styles.newRow, newRowStyle]}
    />
  );

  return (
    <>
      <FlashList
        data={summaries}
        keyExtractor={({ workItem }) => workItem?.id ?? 'none'}
        contentContainerStyle={styles.content}
        ListHeaderComponent={isLongList ? newRow : undefined}
        ListFooterComponent={
          <>
            {!isLongList && newRow}
            {record.workItems.length === 0 && (
              <Typography variant="secondary" color="onSurfaceVariant" style={styles.hint}>
                A work item is an area or a device, such as “Rack A”. Photos and notes are filed to the active
                one, and appear under its name in the PDF.
              </Typography>
            )}
          </>
        }
        renderItem={({ item: summary, index }) => {
          const { workItem } = summary;
          return (
            <WorkItemRow
              summary={summary}
              isActive={workItem?.id === record.job.activeWorkItemId}
              isFirst={!isLongList && index === 0}
              isLast={isLongList && index === summaries.length - 1}
              onActivate={() => activateWorkItem(workItem?.id)}
              onOpenMenu={workItem && (() => menu.open({ ...summary, workItem }))}
            />
          );
        }}
      />
      {menu.subject && <WorkItemMenu isOpen={menu.isOpen} subject={menu.subject} onClose={menu.close} />}
      <NewWorkItemSheet isOpen={nameSheet.isOpen} onClose={nameSheet.close} onCreate={activateWorkItem} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  // Centres the plus under the rows' icon tiles, and aligns the label with their names.
  newRow: { paddingLeft: 25, gap: 23 },
  hint: { padding: SPACING.lg },
});
