import pLimit from 'p-limit';

import { loadSampleJobs } from '@/dev/samples/load-sample-jobs';
import { createFileGenerators } from '@/dev/samples/record-files';
import { writeJobRecord } from '@/lib/storage/job-storage';
import { PROFILE_KEY } from '@/lib/storage/keys';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { EMPTY_PROFILE, type Profile } from '@/lib/storage/schemas/profile';

import type { BrowserServices } from './browser-services';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from './private-file-system';

const MAX_CONCURRENT_WRITE_COUNT = 8;

export interface SeedData {
  /** The jobs of the control panel's "Load sample jobs", with the ids in SAMPLE_JOB_IDS. Takes some seconds. */
  hasSampleJobs?: boolean;
  records?: JobRecord[];
  /** By path relative to the document directory. Every other file that a record refers to is generated. */
  files?: Record<string, string | Uint8Array>;
  /** Paths to leave without a file, or `all` when only the records matter. */
  missingPaths?: string[] | 'all';
  profile?: Partial<Profile>;
  /** Raw key-value entries, such as a damaged record. They are written last. */
  storedValues?: Record<string, string>;
}

export async function writeSeedData(services: BrowserServices, seed: SeedData): Promise<void> {
  const { files, keyValueStorage } = services;
  if (seed.hasSampleJobs) await loadSampleJobs(services);
  const limit = pLimit(MAX_CONCURRENT_WRITE_COUNT);
  const { records = [], missingPaths = [] } = seed;
  const generators = createFileGenerators(services, missingPaths === 'all' ? [] : records);
  if (missingPaths !== 'all') missingPaths.forEach((path) => generators.delete(path));
  for (const [path, contents] of Object.entries(seed.files ?? {})) generators.set(path, async () => contents);

  await limit.map(generators, async ([path, createContents]) =>
    files.writeFile(files.getUri(path), await createContents()),
  );
  await limit.map(records, (record) => writeJobRecord(services, record, JSON.stringify(record)));
  if (seed.profile) {
    await keyValueStorage.setItem(PROFILE_KEY, JSON.stringify({ ...EMPTY_PROFILE, ...seed.profile }));
  }
  for (const [key, value] of Object.entries(seed.storedValues ?? {}))
    await keyValueStorage.setItem(key, value);
}

export async function eraseStoredData({ files, keyValueStorage }: BrowserServices): Promise<void> {
  await Promise.all((await keyValueStorage.getAllKeys()).map((key) => keyValueStorage.removeItem(key)));
  await files.deleteDirectory(DOCUMENT_DIRECTORY);
  await files.deleteDirectory(CACHE_DIRECTORY);
}
