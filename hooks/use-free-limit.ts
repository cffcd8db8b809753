import { canCreateJob, countOpenJobs } from '@/lib/billing/free-limit';

import { useJobsState } from './use-jobs-state';
import { useProfile } from './use-profile';

interface FreeLimit {
  openJobCount: number;
  /** Never true with a paid plan. */
  isLimitReached: boolean;
}

export function useFreeLimit(): FreeLimit {
  const { planId } = useProfile();
  const openJobCount = useJobsState((state) => countOpenJobs(state.summaries));
  return { openJobCount, isLimitReached: !canCreateJob(planId, openJobCount) };
}
