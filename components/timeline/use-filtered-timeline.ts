import { useState } from 'react';

import { useJobRecord } from '@/context/job-context';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { filterRecord, type TimelineFilter } from '@/lib/timeline/filter-timeline';
import { buildTimelineRows, type TimelineRow } from '@/lib/timeline/timeline-rows';

import { usePhotoColumnCount } from './timeline-list';

interface FilteredTimeline {
  /** Without the first day's heading, which the toolbar shows. */
  rows: TimelineRow[];
  filter: TimelineFilter | undefined;
  setFilter: (filter: TimelineFilter | undefined) => void;
}

export function useFilteredTimeline(): FilteredTimeline {
  const record = useJobRecord();
  const columnCount = usePhotoColumnCount();
  const [filter, setFilter] = useState<TimelineFilter>();
  const rows = buildTimelineRows(buildTimeline(filterRecord(record, filter)).days, columnCount).slice(1);
  // The last capture of the filtered work item was moved or deleted.
  if (filter && rows.length === 0) setFilter(undefined);
  return { rows, filter, setFilter };
}
