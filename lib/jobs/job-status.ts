import { areStoredValuesEqual } from '@/lib/storage/compare-stored-values';
import type { JobStatus } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

/** The only status rule. It compares the records, so that no edit can forget to declare what it changed. */
export function getNextStatus(previous: JobRecord, next: JobRecord): JobStatus {
  if (next.deliverables.length > previous.deliverables.length) return 'delivered';
  switch (previous.job.status) {
    case 'draft':
      return hasActivity(next) ? 'in_progress' : 'draft';
    case 'in_progress':
      return 'in_progress';
    case 'delivered':
      return hasSameContent(previous, next) ? 'delivered' : 'in_progress';
  }
}

export function isDeliverableOutdated(record: JobRecord): boolean {
  return record.deliverables.length > 0 && record.job.status !== 'delivered';
}

/** Compares what a signature covers: not the active work item, drafts, signatures or deliverables. */
export function hasSameContent(first: JobRecord, second: JobRecord): boolean {
  return areStoredValuesEqual(getContent(first), getContent(second));
}

function getContent({ job, workItems, tasks, documents, captures }: JobRecord): unknown[] {
  const details = [job.title, job.customerName, job.siteAddress, job.workOrderNo, job.notes];
  return [details, workItems, tasks, documents, captures];
}

function hasActivity(next: JobRecord): boolean {
  return next.captures.length > 0 || next.documents.length > 0 || next.tasks.some((task) => task.done);
}
