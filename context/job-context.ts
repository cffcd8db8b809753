import type { JobRecord } from '@/lib/storage/schemas/job-record';

import { createRequiredContext } from './create-required-context';

/** The record of the job in the route, for every screen under /jobs/[jobId]. */
export const [JobContext, useJobRecord] = createRequiredContext<JobRecord>('JobContext');
