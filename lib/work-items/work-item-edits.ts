import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { WorkItem } from '@/lib/storage/schemas/work-item';

import { findWorkItem } from './work-item-names';

type NewWorkItem = Pick<WorkItem, 'id' | 'name' | 'createdAt'>;

/** Appends the work item without making it active. */
export function addWorkItem(record: JobRecord, { id, name, createdAt }: NewWorkItem): JobRecord {
  const sortIndex = (record.workItems.at(-1)?.sortIndex ?? -1) + 1;
  return {
    ...record,
    workItems: [...record.workItems, { id, jobId: record.job.id, name, sortIndex, createdAt }],
  };
}

export function renameWorkItem(record: JobRecord, workItemId: string, name: string): JobRecord {
  return {
    ...record,
    workItems: record.workItems.map((workItem) =>
      workItem.id === workItemId ? { ...workItem, name } : workItem,
    ),
  };
}

/** Moves its captures to General. A pin or device keeps the id, which then means unlinked. */
export function deleteWorkItem(record: JobRecord, workItemId: string): JobRecord {
  const updatedRecord = {
    ...record,
    workItems: record.workItems.filter((workItem) => workItem.id !== workItemId),
    captures: record.captures.map((capture) =>
      capture.workItemId === workItemId ? { ...capture, workItemId: undefined } : capture,
    ),
  };
  return setActiveWorkItem(updatedRecord, record.job.activeWorkItemId);
}

/** A `workItemId` that is undefined or unknown makes General active. */
export function setActiveWorkItem(record: JobRecord, workItemId: string | undefined): JobRecord {
  return { ...record, job: { ...record.job, activeWorkItemId: findWorkItem(record, workItemId)?.id } };
}
