import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { applyJobEdit } from '@/lib/jobs/apply-job-edit';
import { createJobRecord, type JobFormValues } from '@/lib/jobs/job-details';
import type { AllocateFile, JobEdit, JobEditor } from '@/lib/jobs/job-editor';
import { summarizeJob } from '@/lib/jobs/job-summary';
import type { Services } from '@/lib/services/services';
import { readJobIndex, type JobIndex } from '@/lib/storage/job-index';
import { deleteStoredJob, readJobRecord, writeJobRecord } from '@/lib/storage/job-storage';
import { collectFilePaths, getJobDirectory } from '@/lib/storage/paths';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { serializeJobRecord } from '@/lib/storage/serialize-job-record';

export interface JobsState extends JobIndex {
  /** The records read since launch. Launch reads only the summaries. */
  records: Record<string, JobRecord>;
}

export interface JobsStore extends JobEditor {
  state: StoreApi<JobsState>;
  loadIndex(): Promise<void>;
  createJob(values: JobFormValues): Promise<JobRecord>;
  deleteJob(jobId: string): Promise<void>;
}

export function createJobsStore(
  services: Pick<Services, 'clock' | 'files' | 'ids' | 'keyValueStorage'>,
): JobsStore {
  const { clock, files, ids } = services;
  const state = createStore<JobsState>(() => ({ summaries: {}, unreadableJobs: {}, records: {} }));
  const enqueue = pLimit(1);

  function commitRecord(record: JobRecord): void {
    const jobId = record.job.id;
    state.setState(({ records, summaries, unreadableJobs }) => ({
      records: { ...records, [jobId]: record },
      summaries: { ...summaries, [jobId]: summarizeJob(record) },
      unreadableJobs: omitKey(unreadableJobs, jobId),
    }));
  }

  async function getLatestRecord(jobId: string): Promise<JobRecord> {
    const { records, summaries, unreadableJobs } = state.getState();
    if (records[jobId]) return records[jobId];
    // `jobId` can come from a link, so only an indexed id reaches a key or a path.
    const isIndexed = jobId in summaries || jobId in unreadableJobs;
    const result = isIndexed ? await readJobRecord(services, jobId) : undefined;
    if (result?.status === 'ready') {
      commitRecord(result.value);
      return result.value;
    }
    if (result) {
      const reason = result.status === 'missing' ? 'damaged' : result.status;
      state.setState({
        summaries: omitKey(summaries, jobId),
        unreadableJobs: { ...unreadableJobs, [jobId]: reason },
      });
    }
    throw new Error(`the record of job ${jobId} is ${result?.status ?? 'missing'}`);
  }

  async function saveRecord(record: JobRecord, previous: JobRecord | undefined): Promise<JobRecord> {
    await writeJobRecord(services, record, serializeJobRecord(record, previous));
    commitRecord(record);
    return record;
  }

  async function deleteUnusedFiles(paths: Iterable<string>, record: JobRecord | undefined): Promise<void> {
    const usedPaths = record && collectFilePaths(record);
    for (const path of paths) {
      if (!usedPaths?.has(path)) await ignoreFailure(files.deleteFile(files.getUri(path)));
    }
  }

  function editJob(jobId: string, edit: JobEdit): Promise<JobRecord> {
    return enqueue(async () => {
      const previous = await getLatestRecord(jobId);
      const record = applyJobEdit(previous, edit, clock.getTimestamp());
      if (record === previous) return record;
      await saveRecord(record, previous);
      await deleteUnusedFiles(collectFilePaths(previous), record);
      return record;
    });
  }

  async function editJobWithFiles(
    jobId: string,
    writeFiles: (allocateFile: AllocateFile) => Promise<JobEdit>,
  ): Promise<JobRecord> {
    const allocatedPaths: string[] = [];
    try {
      const edit = await writeFiles((extension) => {
        const path = `${getJobDirectory(jobId)}/${ids.createId()}.${extension}`;
        allocatedPaths.push(path);
        return { path, uri: files.getUri(path) };
      });
      return await editJob(jobId, edit);
    } finally {
      await deleteUnusedFiles(allocatedPaths, state.getState().records[jobId]);
    }
  }

  return {
    state,
    editJob,
    editJobWithFiles,
    loadIndex: () => enqueue(async () => state.setState(await readJobIndex(services))),
    loadJob: (jobId) => enqueue(() => getLatestRecord(jobId)),
    createJob: (values) =>
      enqueue(() => saveRecord(createJobRecord(ids.createId(), values, clock.getTimestamp()), undefined)),
    deleteJob: (jobId) =>
      enqueue(async () => {
        await deleteStoredJob(services, jobId);
        state.setState(({ records, summaries, unreadableJobs }) => ({
          records: omitKey(records, jobId),
          summaries: omitKey(summaries, jobId),
          unreadableJobs: omitKey(unreadableJobs, jobId),
        }));
      }),
  };
}

function omitKey<Value>(values: Record<string, Value>, key: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([otherKey]) => otherKey !== key));
}
