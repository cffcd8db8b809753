import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { summarizeJob } from '@/lib/jobs/job-summary';

import { finishDeletion, readJobRecord, writeJobRecord, type StorageServices } from './job-storage';
import { getJobKey, listJobIds } from './keys';
import { parseStoredValue, type ParseResult, type UnreadableReason } from './parse-stored-value';
import { JOBS_DIRECTORY } from './paths';
import { jobSummarySchema, type JobSummary } from './schemas/job-summary';

export interface JobIndex {
  summaries: Record<string, JobSummary>;
  unreadableJobs: Record<string, UnreadableReason>;
}

/** Reads the summary of every job, and repairs what a crash or a lost database left behind. */
export async function readJobIndex(storage: StorageServices): Promise<JobIndex> {
  const jobIds = await listStoredJobIds(storage);
  const summaryJsons = await storage.keyValueStorage.getItems(jobIds.map((id) => getJobKey('summary', id)));

  const jobIndex: JobIndex = { summaries: {}, unreadableJobs: {} };
  for (const [index, jobId] of jobIds.entries()) {
    const json = summaryJsons[index];
    const cached = json === undefined ? undefined : parseStoredValue(json, jobSummarySchema);
    const result = cached?.status === 'ready' ? cached : await repairJob(storage, jobId);
    if (result.status === 'ready') jobIndex.summaries[jobId] = result.value;
    else if (result.status !== 'missing') jobIndex.unreadableJobs[jobId] = result.status;
  }
  return jobIndex;
}

/** The jobs that have a record or a directory, after finishing interrupted deletions. */
async function listStoredJobIds(storage: StorageServices): Promise<string[]> {
  const { files, keyValueStorage } = storage;
  const [keys, directoryNames] = await Promise.all([
    keyValueStorage.getAllKeys(),
    files.listDirectory(files.getUri(JOBS_DIRECTORY)),
  ]);
  const recordIds = new Set(listJobIds('record', keys));
  for (const jobId of listJobIds('tombstone', keys)) {
    if (!recordIds.has(jobId)) await ignoreFailure(finishDeletion(storage, jobId));
  }
  return [...new Set([...recordIds, ...directoryNames])];
}

/** Writes a readable record again, which restores its key, its recovery copy and its summary. */
async function repairJob(
  storage: StorageServices,
  jobId: string,
): Promise<ParseResult<JobSummary> | { status: 'missing' }> {
  // A row that the database cannot read must not keep the other jobs from loading.
  const result = await readJobRecord(storage, jobId).catch(() => ({ status: 'damaged' as const }));
  if (result.status !== 'ready') return result;
  await ignoreFailure(writeJobRecord(storage, result.value, JSON.stringify(result.value)));
  return { status: 'ready', value: summarizeJob(result.value) };
}
