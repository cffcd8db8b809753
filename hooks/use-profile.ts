import { useStore } from 'zustand';

import { useStores } from '@/context/stores-context';
import type { Profile } from '@/lib/storage/schemas/profile';

export function useProfile(): Profile {
  return useStore(useStores().profileStore.state);
}
