import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { MAX_JOB_RECORD_BYTES, MAX_UTF8_BYTES_PER_CODE_UNIT } from '@/constants/limits';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatBytes } from '@/lib/format/format-bytes';

import { jobRecordSchema, type JobRecord } from './schemas/job-record';

/** Throws instead of producing JSON that could not be read back. */
export function serializeJobRecord(record: JobRecord, previous: JobRecord | undefined): string {
  jobRecordSchema.parse(previous ? omitUnchangedItems(record, previous) : record);
  const json = JSON.stringify(record);
  if (isOverLimit(json) && !(previous && isExemptFromLimit(record, previous))) {
    throw new UserFacingError(
      `the record of job ${record.job.id} exceeds MAX_JOB_RECORD_BYTES (${MAX_JOB_RECORD_BYTES})`,
      `This job has reached its limit of ${formatBytes(MAX_JOB_RECORD_BYTES)} of entries. ` +
        'Sign it, and put the rest of the work in a new job.',
    );
  }
  return json;
}

function isOverLimit(json: string): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_JOB_RECORD_BYTES) return false;
  return utf8fromStringLoose(json).length > MAX_JOB_RECORD_BYTES;
}

/** Signing, and any edit that does not grow the record. */
function isExemptFromLimit(record: JobRecord, previous: JobRecord): boolean {
  if (record.deliverables.length > previous.deliverables.length) return true;
  // A removal can also lengthen the status, from `delivered` to `in_progress`.
  const recordWithPreviousStatus = { ...record, job: { ...record.job, status: previous.job.status } };
  return JSON.stringify(recordWithPreviousStatus).length <= JSON.stringify(previous).length;
}

/** Items of `previous` are already valid, and validating 1,000 captures would delay every task toggle. */
function omitUnchangedItems(record: JobRecord, previous: JobRecord): JobRecord {
  return {
    ...record,
    workItems: record.workItems.filter((item, index) => item !== previous.workItems[index]),
    tasks: record.tasks.filter((item, index) => item !== previous.tasks[index]),
    captures: record.captures.filter((item, index) => item !== previous.captures[index]),
  };
}
