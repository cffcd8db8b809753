import type { JobRecord } from '@/lib/storage/schemas/job-record';

export interface TimelineFilter {
  /** Undefined for General. */
  workItemId: string | undefined;
}

/** The part of the record that `filter` shows. Tasks and documents belong to no work item. */
export function filterRecord(record: JobRecord, filter: TimelineFilter | undefined): JobRecord {
  if (!filter) return record;
  const captures = record.captures.filter((capture) => capture.workItemId === filter.workItemId);
  return { ...record, captures, tasks: [], documents: [] };
}
