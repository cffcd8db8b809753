import { useIsLargeText } from '@/hooks/use-is-large-text';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardRowStyle } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { MenuRow } from '@/components/ui/menu-row';
import { RoundButton } from '@/components/ui/round-button';
import { SearchField } from '@/components/ui/search-field';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet } from '@/hooks/use-sheet';
import { setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import { filterByLabel } from '@/lib/work-items/work-item-names';
import { summarizeWorkItems } from '@/lib/work-items/work-item-summaries';

import { WorkItemMenu, type WorkItemMenuSubject } from './work-item-menu';
import { NewWorkItemSheet } from './work-item-name-sheet';
import { MAX_COUNT_WITHOUT_SEARCH, NoMatchMessage } from './work-item-option-list';
import { WorkItemRow } from './work-item-row';

export function WorkItemsTab(): ReactElement {
  const record = useJobRecord();
  const editJob = useEditJob();
  const menu = useSheet<WorkItemMenuSubject>();
  const nameSheet = useSheet();
  const lastRowStyle = useCardRowStyle(false, true);
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const allSummaries = summarizeWorkItems(record);
  // A long list also has "New work item" beside the search field, where it needs no scrolling.
  const hasSearch = allSummaries.length > MAX_COUNT_WITHOUT_SEARCH;
  const summaries = hasSearch ? filterByLabel(allSummaries, query) : allSummaries;

  function activateWorkItem(workItemId: string | undefined): void {
    playHaptic('selection');
    void editJob((latestRecord) => setActiveWorkItem(latestRecord, workItemId));
  }

  const footer = (
    <>
      <MenuRow
        label="New work item"
        icon="plus"
        variant="primary"
        onPress={nameSheet.open}
        style={[!isLargeText && styles.newRow, lastRowStyle]}
      />
      {record.workItems.length === 0 && (
        <Typography variant="secondary" color="onSurfaceVariant" style={styles.hint}>
          A work item is an area or a device, such as “Rack&nbsp;A”. Photos and notes are filed to the active
          one, and appear under its name in the PDF.
        </Typography>
      )}
    </>
  );

  return (
    <>
      {hasSearch && (
        <View style={styles.searchRow}>
          <SearchField
            label="Search work items"
            query={query}
            onChangeQuery={setQuery}
            style={styles.search}
          />
          <RoundButton
            icon="plus"
            accessibilityLabel="New work item"
            color="onPrimaryContainer"
            background="primaryContainer"
            onPress={nameSheet.open}
          />
        </View>
      )}
      <FlashList
        data={summaries}
        keyExtractor={({ workItem }) => workItem?.id ?? 'none'}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise clearing the search would keep the last match in view, far down the list.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<NoMatchMessage query={query} />}
        ListFooterComponent={hasSearch ? undefined : footer}
        renderItem={({ item: summary, index }) => {
          const { workItem } = summary;
          return (
            <WorkItemRow
              summary={summary}
              isActive={workItem?.id === record.job.activeWorkItemId}
              isFirst={index === 0}
              isLast={hasSearch && index === summaries.length - 1}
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
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  // Centers the plus under the rows' icon tiles, and aligns the label with their names.
  newRow: { paddingLeft: 25, gap: 23 },
  hint: { padding: SPACING.lg },
});
