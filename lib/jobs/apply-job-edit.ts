import { areStoredValuesEqual } from '@/lib/storage/compare-stored-values';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

import type { JobEdit } from './job-editor';
import { getNextStatus } from './job-status';

/** The edited record with its status and times set, or `record` itself when the edit changes nothing. */
export function applyJobEdit(record: JobRecord, edit: JobEdit, timestamp: string): JobRecord {
  const edited = edit(record);
  if (areStoredValuesEqual(Object.values(edited), Object.values(record))) return record;
  return {
    ...edited,
    job: {
      ...edited.job,
      status: getNextStatus(record, edited),
      updatedAt: timestamp,
      deliveredAt: edited.deliverables.at(-1)?.createdAt,
    },
  };
}
