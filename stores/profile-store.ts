import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services/services';
import type { EditProfile } from '@/lib/settings/profile-editor';
import { PROFILE_KEY, UNREADABLE_PROFILE_KEY } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { EMPTY_PROFILE, profileSchema, type Profile } from '@/lib/storage/schemas/profile';

export interface ProfileStore {
  state: StoreApi<Profile>;
  loadProfile(): Promise<void>;
  editProfile: EditProfile;
}

export function createProfileStore({ keyValueStorage }: Pick<Services, 'keyValueStorage'>): ProfileStore {
  const state = createStore<Profile>(() => EMPTY_PROFILE);
  const enqueue = pLimit(1);
  let unreadableJson: string | undefined;

  return {
    state,
    loadProfile: () =>
      enqueue(async () => {
        const json = await keyValueStorage.getItem(PROFILE_KEY);
        if (json === undefined) return;
        const result = parseStoredValue(json, profileSchema);
        if (result.status === 'ready') state.setState(result.value, true);
        else unreadableJson = json;
      }),
    editProfile: (edit) =>
      enqueue(async () => {
        const profile = profileSchema.parse(edit(state.getState()));
        const json = JSON.stringify(profile);
        if (json === JSON.stringify(state.getState())) return;
        if (unreadableJson !== undefined)
          await keyValueStorage.setItem(UNREADABLE_PROFILE_KEY, unreadableJson);
        await keyValueStorage.setItem(PROFILE_KEY, json);
        state.setState(profile, true);
      }),
  };
}
