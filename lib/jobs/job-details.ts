import { z } from 'zod';

import { MAX_JOB_TITLE_LENGTH } from '@/constants/limits';
import { joinDetails } from '@/lib/format/join-details';
import { formatMaxLengthMessage } from '@/lib/format/text-length';
import type { Job } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { SCHEMA_VERSION } from '@/lib/storage/schemas/primitives';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, formatMaxLengthMessage(maxLength));
}

/** The Job form's fields and rules. An optional field is an empty string until it is stored. */
export const jobFormSchema = z.object({
  title: createTextSchema(MAX_JOB_TITLE_LENGTH).min(1, 'Give the job a title.'),
  customerName: createTextSchema(120),
  siteAddress: createTextSchema(200),
  workOrderNo: createTextSchema(60),
  notes: createTextSchema(5_000),
});

export type JobFormValues = z.infer<typeof jobFormSchema>;

export function getJobFormValues(job: Job | undefined): JobFormValues {
  return {
    title: job?.title ?? '',
    customerName: job?.customerName ?? '',
    siteAddress: job?.siteAddress ?? '',
    workOrderNo: job?.workOrderNo ?? '',
    notes: job?.notes ?? '',
  };
}

export function createJobRecord(id: string, values: JobFormValues, createdAt: string): JobRecord {
  const record: JobRecord = {
    schemaVersion: SCHEMA_VERSION,
    job: { id, title: values.title, status: 'draft', createdAt, updatedAt: createdAt },
    workItems: [],
    tasks: [],
    documents: [],
    captures: [],
    markupDrafts: [],
    signatures: [],
    deliverables: [],
  };
  return updateJobDetails(record, values);
}

export function updateJobDetails(record: JobRecord, values: JobFormValues): JobRecord {
  return {
    ...record,
    job: {
      ...record.job,
      title: values.title,
      customerName: values.customerName || undefined,
      siteAddress: values.siteAddress || undefined,
      workOrderNo: values.workOrderNo || undefined,
      notes: values.notes || undefined,
    },
  };
}

/** `WO 48213`. A number that was typed with its own prefix, such as `WO-48213`, stays as typed. */
export function formatWorkOrderNo(workOrderNo: string): string {
  return /^wo(?![a-z])/i.test(workOrderNo) ? workOrderNo : `WO ${workOrderNo}`;
}

/** `Harbor Dental Group · WO 48213`, or an empty string. */
export function formatJobSubtitle({ customerName, workOrderNo }: Job): string {
  return joinDetails([customerName, workOrderNo && formatWorkOrderNo(workOrderNo)]);
}
