import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { JobSummary } from '@/lib/storage/schemas/job-summary';

import { isDeliverableOutdated } from './job-status';

export function summarizeJob(record: JobRecord): JobSummary {
  const { id, title, customerName, siteAddress, workOrderNo, status, updatedAt } = record.job;
  return {
    schemaVersion: record.schemaVersion,
    id,
    title,
    customerName,
    siteAddress,
    workOrderNo,
    status,
    updatedAt,
    taskCount: record.tasks.length,
    openTaskCount: record.tasks.filter((task) => !task.done).length,
    isDeliverableOutdated: isDeliverableOutdated(record),
    hasPendingTranscription: record.captures.some(
      (capture) => capture.type === 'voice' && capture.transcriptStatus === 'pending',
    ),
  };
}
