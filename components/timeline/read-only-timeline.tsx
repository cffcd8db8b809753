import type { ReactElement } from 'react';

import { useJobRecord } from '@/context/job-context';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { buildTimelineRows } from '@/lib/timeline/timeline-rows';

import { TimelineList, usePhotoColumnCount } from './timeline-list';

/** The whole timeline from its start, for the customer to read. `header` scrolls with it. */
export function ReadOnlyTimeline({ header }: { header: ReactElement }): ReactElement {
  const record = useJobRecord();
  const columnCount = usePhotoColumnCount();
  const rows = buildTimelineRows(buildTimeline(record).days, columnCount);
  return <TimelineList rows={rows} ListHeaderComponent={header} />;
}
