import { DEFAULT_JOB_ID } from '@/dev/record-builders';

import { readStoredJob } from './render-app';

/** The stored value of `fieldName` for each capture of the default job, in insertion order. */
export async function readCaptureField(services, fieldName) {
  return (await readStoredJob(services, DEFAULT_JOB_ID)).captures.map((capture) => capture[fieldName]);
}
