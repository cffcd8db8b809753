import { createFakeServices } from '@/dev/fake-services';
import { createJpegBytes } from '@/dev/images.fake';
import { writeJobRecord } from '@/lib/storage/job-storage';
import { collectFilePaths } from '@/lib/storage/paths';
import { createJobsStore } from '@/stores/jobs-store';

/** Stores the record. Each file that it refers to and that does not exist yet becomes a header-only JPEG. */
export async function seedJob(services, record) {
  for (const path of collectFilePaths(record)) {
    const uri = services.files.getUri(path);
    if ((await services.files.getFileSize(uri)) === undefined) {
      await services.files.writeFile(uri, createJpegBytes({ width: 1600, height: 1200 }));
    }
  }
  await writeJobRecord(services, record, JSON.stringify(record));
}

/** Launches, or relaunches, the app's logic on what `services` has stored. */
export async function launchJobServices(services) {
  const jobs = createJobsStore(services);
  await jobs.loadIndex();
  return { ...services, jobs };
}

/** In-memory services with these records stored, and a jobs store as `jobs`. */
export async function createJobServices(...records) {
  const services = createFakeServices();
  for (const record of records) await seedJob(services, record);
  return launchJobServices(services);
}
