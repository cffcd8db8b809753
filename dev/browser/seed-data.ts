import pLimit from 'p-limit';

import type { Services } from '@/lib/services/services';
import { writeJobRecord } from '@/lib/storage/job-storage';
import { PROFILE_KEY } from '@/lib/storage/keys';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { EMPTY_PROFILE, type Profile } from '@/lib/storage/schemas/profile';

const MAX_CONCURRENT_WRITE_COUNT = 8;

export interface SeedData {
  records?: JobRecord[];
  /** By path relative to the document directory. */
  files?: Record<string, string | Uint8Array>;
  profile?: Partial<Profile>;
  /** Raw key-value entries, such as a damaged record. They are written last. */
  storedValues?: Record<string, string>;
}

export async function writeSeedData(services: Services, seed: SeedData): Promise<void> {
  const { files, keyValueStorage } = services;
  const limit = pLimit(MAX_CONCURRENT_WRITE_COUNT);
  await limit.map(Object.entries(seed.files ?? {}), ([path, contents]) =>
    files.writeFile(files.getUri(path), contents),
  );
  await limit.map(seed.records ?? [], (record) => writeJobRecord(services, record, JSON.stringify(record)));
  if (seed.profile) {
    await keyValueStorage.setItem(PROFILE_KEY, JSON.stringify({ ...EMPTY_PROFILE, ...seed.profile }));
  }
  for (const [key, value] of Object.entries(seed.storedValues ?? {}))
    await keyValueStorage.setItem(key, value);
}
