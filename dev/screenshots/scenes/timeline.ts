import { buildJobRecord } from '@/dev/record-builders';
import { buildLargeTimelineRecord, buildTimelineRecord } from '@/dev/samples/timeline-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence } from '@/dev/screenshots/scene-steps';

const timeline = { path: JOB_PATH, records: [buildTimelineRecord()] };
const workItems = { ...timeline, path: `${JOB_PATH}?tab=work-items` };
const largeRecords = [buildLargeTimelineRecord(1000, 500)];

export const scenes: Scene[] = [
  { name: 'empty', ...timeline, records: [buildJobRecord()] },
  { name: 'newest', ...timeline },
  { name: 'missing-files', ...timeline, missingPaths: 'all' },
  { name: 'filter-sheet', ...timeline, prepare: createTapSequence('Filter by work item') },
  { name: 'filtered', ...timeline, prepare: createTapSequence('Filter by work item', 'Reception, 2') },
  { name: 'selection', ...timeline, prepare: createTapSequence('Select', /Panel A/) },
  { name: 'note-menu', ...timeline, prepare: createTapSequence(/^Options for Voice note/) },
  { name: 'move', ...timeline, prepare: createTapSequence('Select', 'All in IDF-2 rack', 'Move selected') },
  { name: 'delete', ...timeline, prepare: createTapSequence('Select', /Panel A/, 'Delete selected') },
  { name: '1000-entries', ...timeline, records: [buildLargeTimelineRecord(1000, 3)] },
  { name: 'work-items', ...workItems },
  { name: 'work-items-empty', ...workItems, records: [buildJobRecord()] },
  { name: 'work-items-500', ...workItems, records: largeRecords },
  { name: 'work-item-new', ...workItems, prepare: createTapSequence('New work item') },
  { name: 'work-item-menu', ...workItems, prepare: createTapSequence('Options for IDF-2 rack') },
  { name: 'work-item-rename', ...workItems, prepare: createTapSequence('Options for IDF-2 rack', 'Rename') },
  { name: 'work-item-delete', ...workItems, prepare: createTapSequence('Options for IDF-2 rack', 'Delete') },
  {
    name: 'work-item-picker-500',
    ...workItems,
    records: largeRecords,
    prepare: createTapSequence(/^Filing to/),
  },
];
