import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import { isRatingDue, requestRatingIfDue } from '@/lib/rating/rating-prompt';
import { createProfileStore } from '@/stores/profile-store';

const JANUARY_FIRST = '2027-01-01T09:00:00.000Z';

async function createContext(exportCount) {
  const services = createFakeServices();
  const { editProfile } = createProfileStore(services);
  await editProfile((profile) => ({ ...profile, exportCount }));
  return { services, editProfile };
}

test('no rating is due after the first export', () => {
  assert.equal(isRatingDue({ exportCount: 1 }, JANUARY_FIRST), false);
});

test('a rating is due after the second export', () => {
  assert.equal(isRatingDue({ exportCount: 2 }, JANUARY_FIRST), true);
});

test('no rating is due a minute short of 90 days after a prompt', () => {
  const profile = { exportCount: 9, ratingPromptedAt: JANUARY_FIRST };

  assert.equal(isRatingDue(profile, '2027-04-01T08:59:00.000Z'), false);
});

test('a rating is due again 90 days after a prompt, in any time zone', () => {
  const profile = { exportCount: 9, ratingPromptedAt: JANUARY_FIRST };

  assert.equal(isRatingDue(profile, '2027-04-01T02:00:00.000-07:00'), true);
});

test('no rating is due after the clock is set back', () => {
  const profile = { exportCount: 9, ratingPromptedAt: JANUARY_FIRST };

  assert.equal(isRatingDue(profile, '2026-01-01T09:00:00.000Z'), false);
});

test('a rating that is not due is not requested', async () => {
  const { services, editProfile } = await createContext(1);

  await requestRatingIfDue(services, editProfile);

  assert.equal(services.storeReview.requestCount, 0);
});

test('two overlapping requests prompt once', async () => {
  const { services, editProfile } = await createContext(2);

  await Promise.all([requestRatingIfDue(services, editProfile), requestRatingIfDue(services, editProfile)]);

  assert.equal(services.storeReview.requestCount, 1);
});

test('a restart does not prompt again', async () => {
  const { services, editProfile } = await createContext(2);
  await requestRatingIfDue(services, editProfile);
  const restartedStore = createProfileStore(services);
  await restartedStore.loadProfile();

  await requestRatingIfDue(services, restartedStore.editProfile);

  assert.equal(services.storeReview.requestCount, 1);
});

test('there is no prompt when its time cannot be stored', async () => {
  const { services, editProfile } = await createContext(2);
  services.settings.storageWrites = 'fail';

  await assert.rejects(requestRatingIfDue(services, editProfile));

  assert.equal(services.storeReview.requestCount, 0);
});
