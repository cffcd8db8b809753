import { useStore } from 'zustand';

import { useStores } from '@/context/stores-context';
import type { JobsState } from '@/stores/jobs-store';

export function useJobsState<Selection>(selector: (state: JobsState) => Selection): Selection {
  return useStore(useStores().jobsStore.state, selector);
}
