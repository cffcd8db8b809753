import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCaptureActions } from '@/components/captures/use-capture-actions';
import { useJobRecord } from '@/context/job-context';
import { useOpenMarkup } from '@/hooks/use-open-markup';
import { useSheet } from '@/hooks/use-sheet';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

import { EmptyTimeline } from './empty-timeline';
import { TimelineFilterSheet } from './timeline-filter-sheet';
import type { TimelineInteraction } from './timeline-interaction';
import { TimelineList } from './timeline-list';
import { DayToolbar, SelectionToolbar } from './timeline-toolbars';
import { useCaptureSelection } from './use-capture-selection';
import { useFilteredTimeline } from './use-filtered-timeline';
import { useRevealAddedCapture } from './use-reveal-added-capture';

const VIEWABILITY_CONFIG = {
  // The default of 250 ms would leave the toolbar's heading behind the rows.
  minimumViewTime: 0,
  // A row of which only the margin shows must not name the heading.
  viewAreaCoveragePercentThreshold: 8,
};

export function TimelineTab(): ReactElement {
  const record = useJobRecord();
  const router = useRouter();
  const openMarkup = useOpenMarkup();
  const { rows, filter, setFilter } = useFilteredTimeline();
  const { selectedIds, startSelection, toggleSelection, endSelection } = useCaptureSelection();
  const { openMenu, chooseDestination, confirmDeletion, sheets } = useCaptureActions({
    onMove: endSelection,
    onDelete: endSelection,
  });
  const filterSheet = useSheet();
  const listRef = useRevealAddedCapture(record.captures, rows);
  const [topRowIndex, setTopRowIndex] = useState(0);

  const jobId = record.job.id;
  const selectedCaptures = record.captures.filter(({ id }) => selectedIds?.has(id));
  const interaction: TimelineInteraction = {
    selectedIds,
    toggleSelection,
    openCaptureMenu: openMenu,
    openCapture: ({ type, id }) =>
      type === 'markup' ? openMarkup({ markupId: id }) : router.navigate(`/jobs/${jobId}/photo/${id}`),
    openDocument: ({ id }) => router.navigate(`/jobs/${jobId}/viewer?documentId=${id}`),
  };

  const topRow = rows[topRowIndex] ?? rows[0];
  if (!topRow) return <EmptyTimeline jobId={jobId} />;
  return (
    <>
      {selectedIds ? (
        <SelectionToolbar
          selectedCount={selectedCaptures.length}
          onMove={() => chooseDestination(selectedCaptures)}
          onDelete={() => confirmDeletion(selectedCaptures)}
          onCancel={endSelection}
        />
      ) : (
        <DayToolbar
          timestamp={topRow.timestamp}
          groupLabel={'groupLabel' in topRow && !filter ? topRow.groupLabel : undefined}
          hasCaptures={record.captures.length > 0}
          filterLabel={filter && getWorkItemLabel(record, filter.workItemId)}
          onFilter={filterSheet.open}
          onClearFilter={() => setFilter(undefined)}
          onSelect={startSelection}
        />
      )}
      <TimelineList
        // A new filter starts a new list, at its newest entry.
        key={filter ? `filter:${filter.workItemId}` : 'all'}
        ref={listRef}
        rows={rows}
        interaction={interaction}
        initialScrollIndex={rows.length - 1}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => setTopRowIndex(viewableItems[0]?.index ?? 0)}
      />
      <TimelineFilterSheet isOpen={filterSheet.isOpen} onClose={filterSheet.close} onSelect={setFilter} />
      {sheets}
    </>
  );
}
