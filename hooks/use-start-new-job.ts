import { useRouter } from 'expo-router';

import { useFreeLimit } from './use-free-limit';

export const PLANS_BEFORE_NEW_JOB_HREF = '/plans?next=new-job';

/** Returns a function that opens the Job form, by way of Plans when the free limit is reached. */
export function useStartNewJob(): () => void {
  const router = useRouter();
  const { isLimitReached } = useFreeLimit();
  return () => router.navigate(isLimitReached ? PLANS_BEFORE_NEW_JOB_HREF : '/jobs/new');
}
