import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import { PROFILE_KEY, UNREADABLE_PROFILE_KEY } from '@/lib/storage/keys';
import { createProfileStore } from '@/stores/profile-store';

const setTechName = (profile) => ({ ...profile, techName: 'Sam Ortiz' });

async function launchProfileStore(services) {
  const store = createProfileStore(services);
  await store.loadProfile();
  return store;
}

test('an edit is there after a restart', async () => {
  const services = createFakeServices();
  await (await launchProfileStore(services)).editProfile(setTechName);

  const store = await launchProfileStore(services);

  assert.equal(store.state.getState().techName, 'Sam Ortiz');
});

test('a failed write leaves the profile as it was', async () => {
  const services = createFakeServices();
  const store = await launchProfileStore(services);
  services.settings.storageWrites = 'fail';

  await assert.rejects(store.editProfile(setTechName));

  assert.equal(store.state.getState().techName, undefined);
});

test('an unreadable profile is kept under another key before it is replaced', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set(PROFILE_KEY, '{"schemaVersion":2}');

  await (await launchProfileStore(services)).editProfile(setTechName);

  assert.equal(services.keyValueStorage.values.get(UNREADABLE_PROFILE_KEY), '{"schemaVersion":2}');
});
