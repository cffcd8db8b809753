import { z } from 'zod';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { readJobRecord, type StorageServices } from '@/lib/storage/job-storage';
import { DATA_USAGE_KEY } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { getJobDirectory, PROFILE_DIRECTORY } from '@/lib/storage/paths';
import { countSchema, SCHEMA_VERSION } from '@/lib/storage/schemas/primitives';

/** `photos` includes markups. `other` is the logo, unreadable jobs, and the records of jobs without images. */
export const DATA_KINDS = ['photos', 'reports', 'documents', 'audio', 'other'] as const;

export type DataKind = (typeof DATA_KINDS)[number];

/** Bytes by kind. */
export type DataUsage = Record<DataKind, number>;

const EMPTY_USAGE: DataUsage = { photos: 0, reports: 0, documents: 0, audio: 0, other: 0 };

const cacheSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  jobs: z.record(
    z.string(),
    z.object({ updatedAt: z.string().optional(), usage: z.record(z.enum(DATA_KINDS), countSchema) }),
  ),
});

type CachedJobs = z.infer<typeof cacheSchema>['jobs'];

/** A job without `updatedAt` is unreadable, and is measured every time. */
interface MeasuredJob {
  id: string;
  updatedAt?: string;
}

/**
 * Measures only the jobs whose `updatedAt` differs from the cache. Once `signal` is aborted it stops, caches
 * the jobs measured so far, and resolves to undefined.
 */
export async function measureDataUsage(
  storage: StorageServices,
  jobs: readonly MeasuredJob[],
  signal?: AbortSignal,
): Promise<DataUsage | undefined> {
  const { files, keyValueStorage } = storage;
  const cachedJobs = await readCache(storage);
  const measuredJobs: CachedJobs = {};
  for (const { id, updatedAt } of jobs) {
    const cachedJob = cachedJobs[id];
    if (updatedAt !== undefined && cachedJob?.updatedAt === updatedAt) measuredJobs[id] = cachedJob;
    else if (!signal?.aborted) measuredJobs[id] = { updatedAt, usage: await measureJob(storage, id) };
  }
  const cacheJson = JSON.stringify({ schemaVersion: SCHEMA_VERSION, jobs: measuredJobs });
  await ignoreFailure(keyValueStorage.setItem(DATA_USAGE_KEY, cacheJson));
  if (signal?.aborted) return undefined;

  const total = { ...EMPTY_USAGE, other: await files.getDirectorySize(files.getUri(PROFILE_DIRECTORY)) };
  for (const { usage } of Object.values(measuredJobs)) {
    for (const kind of DATA_KINDS) total[kind] += usage[kind];
  }
  return total;
}

export function getTotalBytes(usage: DataUsage): number {
  return sumNumbers(Object.values(usage));
}

async function readCache({ keyValueStorage }: StorageServices): Promise<CachedJobs> {
  const cache = parseStoredValue((await keyValueStorage.getItem(DATA_USAGE_KEY)) ?? '', cacheSchema);
  return cache.status === 'ready' ? cache.value.jobs : {};
}

/**
 * A job's images are most of its files, so they are the rest of the directory and are not sized one by one.
 * Reading the record is asynchronous on a phone, which lets the screen respond between jobs.
 */
async function measureJob(storage: StorageServices, jobId: string): Promise<DataUsage> {
  const { files } = storage;
  const result = await readJobRecord(storage, jobId);
  const directoryBytes = await files.getDirectorySize(files.getUri(getJobDirectory(jobId)));
  if (result.status !== 'ready') return { ...EMPTY_USAGE, other: directoryBytes };

  const { captures, deliverables, documents } = result.value;
  const measureFiles = async (paths: string[]): Promise<number> =>
    sumNumbers(
      await Promise.all(paths.map(async (path) => (await files.getFileSize(files.getUri(path))) ?? 0)),
    );
  const usage = {
    ...EMPTY_USAGE,
    reports: await measureFiles(deliverables.map(({ pdfUri }) => pdfUri)),
    documents: await measureFiles(documents.map(({ localUri }) => localUri)),
    audio: await measureFiles(
      captures.flatMap((capture) => (capture.type === 'voice' ? capture.localUri : [])),
    ),
  };
  const hasImages = captures.some(({ type }) => type === 'photo' || type === 'markup');
  return { ...usage, [hasImages ? 'photos' : 'other']: Math.max(0, directoryBytes - getTotalBytes(usage)) };
}

function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
