import { useStores } from '@/context/stores-context';
import type { JobServices } from '@/lib/jobs/job-editor';

export function useJobServices(): JobServices {
  return useStores().jobServices;
}
