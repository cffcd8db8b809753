import { Redirect } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { useFreeLimit } from '@/hooks/use-free-limit';
import { PLANS_BEFORE_NEW_JOB_HREF } from '@/hooks/use-start-new-job';

/** Sends a link to the new Job form to Plans when the free limit is reached. */
export function FreeLimitGate({ children }: PropsWithChildren): ReactNode {
  const { isLimitReached } = useFreeLimit();
  // Decided once: saving the last free job, or a plan that ends meanwhile, must not take the form away.
  const [isBlocked] = useState(isLimitReached);
  return isBlocked ? <Redirect href={PLANS_BEFORE_NEW_JOB_HREF} /> : children;
}
