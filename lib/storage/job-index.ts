import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { summarizeJob } from '@/lib/jobs/job-summary';

import { finishDeletion, readJobRecord, writeDerivedData, type StorageServices } from './job-storage';
import { getJobKey, listJobIds } from './keys';
import { parseStoredValue, type ParseResult, type UnreadableReason } from './parse-stored-value';
import { getRecoveryCopyPath, JOBS_DIRECTORY } from './paths';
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
    const result = cached?.status === 'ready' ? cached : await rebuildSummary(storage, jobId);
    if (result.status === 'ready') jobIndex.summaries[jobId] = result.value;
    else jobIndex.unreadableJobs[jobId] = result.status;
  }
  return jobIndex;
}

async function listStoredJobIds(storage: StorageServices): Promise<string[]> {
  const { files, keyValueStorage } = storage;
  const [keys, directoryNames] = await Promise.all([
    keyValueStorage.getAllKeys(),
    files.listDirectory(files.getUri(JOBS_DIRECTORY)),
  ]);
  const jobIds = new Set(listJobIds('record', keys));
  for (const jobId of directoryNames) {
    if (!jobIds.has(jobId) && (await restoreRecoveryCopy(storage, jobId))) jobIds.add(jobId);
  }
  for (const jobId of listJobIds('tombstone', keys)) {
    jobIds.delete(jobId);
    await ignoreFailure(finishDeletion(storage, jobId));
  }
  return [...jobIds];
}

/** Android deletes the AsyncStorage database after one failed open. False when there is no copy. */
async function restoreRecoveryCopy(
  { files, keyValueStorage }: StorageServices,
  jobId: string,
): Promise<boolean> {
  const uri = files.getUri(getRecoveryCopyPath(jobId));
  if ((await files.getFileSize(uri)) === undefined) return false;
  await keyValueStorage.setItem(getJobKey('record', jobId), await files.readText(uri));
  return true;
}

async function rebuildSummary(storage: StorageServices, jobId: string): Promise<ParseResult<JobSummary>> {
  // A row that the database cannot read must not keep the other jobs from loading.
  const result = await readJobRecord(storage, jobId).catch(() => undefined);
  if (result?.status === 'newer_version') return result;
  if (result?.status !== 'ready') return { status: 'damaged' };
  await ignoreFailure(writeDerivedData(storage, result.value, JSON.stringify(result.value)));
  return { status: 'ready', value: summarizeJob(result.value) };
}
