import { useServices } from '@/context/services-context';
import { useStores } from '@/context/stores-context';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { requestRatingIfDue } from '@/lib/rating/rating-prompt';

/** Returns the function to call once an export is counted and its share sheet has closed. It never rejects. */
export function useRatingPrompt(): () => Promise<void> {
  const services = useServices();
  const { profileStore } = useStores();
  return () => ignoreFailure(requestRatingIfDue(services, profileStore.editProfile));
}
