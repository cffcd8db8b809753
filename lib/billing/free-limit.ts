import { MAX_FREE_OPEN_JOB_COUNT } from '@/constants/limits';
import type { JobSummary } from '@/lib/storage/schemas/job-summary';

export function countOpenJobs(summaries: Record<string, Pick<JobSummary, 'status'>>): number {
  return Object.values(summaries).filter((summary) => summary.status !== 'delivered').length;
}

/** `planId` is the stored one and the store is never asked, so the answer is the same offline. */
export function canCreateJob(planId: string | undefined, openJobCount: number): boolean {
  return planId !== undefined || openJobCount < MAX_FREE_OPEN_JOB_COUNT;
}
