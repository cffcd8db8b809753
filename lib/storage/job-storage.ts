import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { summarizeJob } from '@/lib/jobs/job-summary';
import type { Services } from '@/lib/services/services';

import { getJobKey } from './keys';
import { parseStoredValue, type ParseResult } from './parse-stored-value';
import { getJobDirectory, getRecoveryCopyPath } from './paths';
import { jobRecordSchema, type JobRecord } from './schemas/job-record';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'files'>;

type JobReadResult = ParseResult<JobRecord> | { status: 'missing' };

/** Android deletes the AsyncStorage database after one failed open, so an absent key is read from its copy. */
export async function readJobRecord(storage: StorageServices, jobId: string): Promise<JobReadResult> {
  const json =
    (await storage.keyValueStorage.getItem(getJobKey('record', jobId))) ??
    (await readRecoveryCopy(storage, jobId));
  return json === undefined ? { status: 'missing' } : parseStoredValue(json, jobRecordSchema);
}

async function readRecoveryCopy({ files }: StorageServices, jobId: string): Promise<string | undefined> {
  const uri = files.getUri(getRecoveryCopyPath(jobId));
  return (await files.getFileSize(uri)) === undefined ? undefined : files.readText(uri);
}

/**
 * The record's key is the commit point. The summary is removed before it and written last, so a job with a
 * summary has a current summary and recovery copy, and a job without one gets both at the next launch.
 */
export async function writeJobRecord(
  storage: StorageServices,
  record: JobRecord,
  json: string,
): Promise<void> {
  await storage.keyValueStorage.removeItem(getJobKey('summary', record.job.id));
  await storage.keyValueStorage.setItem(getJobKey('record', record.job.id), json);
  await ignoreFailure(writeDerivedData(storage, record, json));
}

async function writeDerivedData(
  { files, keyValueStorage }: StorageServices,
  record: JobRecord,
  json: string,
): Promise<void> {
  await files.writeFile(files.getUri(getRecoveryCopyPath(record.job.id)), json);
  await keyValueStorage.setItem(getJobKey('summary', record.job.id), JSON.stringify(summarizeJob(record)));
}

/**
 * Removing the record's key is the commit point. The recovery copy goes first, so that a crash cannot bring the
 * job back, and the tombstone lets the next launch delete the files that a crash leaves.
 */
export async function deleteStoredJob(storage: StorageServices, jobId: string): Promise<void> {
  const { files, keyValueStorage } = storage;
  await keyValueStorage.removeItem(getJobKey('summary', jobId));
  await files.deleteFile(files.getUri(getRecoveryCopyPath(jobId)));
  // A full phone refuses this write, and deleting a job is how its owner makes room.
  await ignoreFailure(keyValueStorage.setItem(getJobKey('tombstone', jobId), 'true'));
  await keyValueStorage.removeItem(getJobKey('record', jobId));
  await ignoreFailure(finishDeletion(storage, jobId));
}

export async function finishDeletion(
  { files, keyValueStorage }: StorageServices,
  jobId: string,
): Promise<void> {
  await files.deleteDirectory(files.getUri(getJobDirectory(jobId)));
  await keyValueStorage.removeItem(getJobKey('tombstone', jobId));
}

/** Never rejects: false when the record's key cannot be read. */
export function isJobDeleted({ keyValueStorage }: StorageServices, jobId: string): Promise<boolean> {
  return keyValueStorage.getItem(getJobKey('record', jobId)).then(
    (json) => json === undefined,
    () => false,
  );
}
