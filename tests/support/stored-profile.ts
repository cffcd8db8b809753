import { createProfileStore } from '@/stores/profile-store';

/** The profile as it is stored, not as the screen shows it. */
export async function readStoredProfile(services) {
  const profileStore = createProfileStore(services);
  await profileStore.loadProfile();
  return profileStore.state.getState();
}
