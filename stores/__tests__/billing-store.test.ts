import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '@/dev/fake-services';
import { createBillingStore } from '@/stores/billing-store';
import { createProfileStore } from '@/stores/profile-store';

async function createContext({ storedPlanId = undefined } = {}) {
  const services = createFakeServices();
  const profileStore = createProfileStore(services);
  await profileStore.editProfile((profile) => ({ ...profile, planId: storedPlanId }));
  return {
    ...services,
    billingStore: createBillingStore(services, profileStore),
    getPlanId: () => profileStore.state.getState().planId,
  };
}

/** Leaves the next call of `billing[methodName]` unsettled, and returns the function that resolves it. */
function deferNextCall(t, billing, methodName) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  t.mock.method(billing, methodName, () => response, { times: 1 });
  return resolveResponse;
}

test('launch stores a plan that was bought on another phone', async () => {
  const { billing, billingStore, getPlanId } = await createContext();
  billing.setEntitlement('pro_month');

  billingStore.watchEntitlement();
  await flushPromises();

  assert.equal(getPlanId(), 'pro_month');
});

test('launch finishes a purchase that was left unfinished', async () => {
  const { billing, billingStore } = await createContext({ storedPlanId: 'pro_month' });
  billing.setEntitlement('pro_month');

  billingStore.watchEntitlement();
  await flushPromises();

  assert.equal(billing.hasUnfinishedPurchase, false);
});

test('returning to the foreground clears a plan that has ended', async () => {
  const { appLifecycle, billing, billingStore, getPlanId } = await createContext({
    storedPlanId: 'pro_year',
  });
  billingStore.watchEntitlement();
  await flushPromises();
  billing.setEntitlement(undefined);

  appLifecycle.emitState('foreground');
  await flushPromises();

  assert.equal(getPlanId(), undefined);
});

test('an unreachable store never clears the plan', async () => {
  const { billing, billingStore, getPlanId, settings } = await createContext({ storedPlanId: 'pro_year' });
  billing.setEntitlement(undefined);
  settings.billing = 'offline';

  billingStore.watchEntitlement();
  await flushPromises();

  assert.equal(getPlanId(), 'pro_year');
});

test('nothing is read after the watch stops', async () => {
  const { appLifecycle, billing, billingStore, getPlanId } = await createContext();
  billingStore.watchEntitlement()();
  await flushPromises();
  billing.setEntitlement('pro_year');

  appLifecycle.emitState('foreground');
  billing.emitPurchasesChange();
  await flushPromises();

  assert.equal(getPlanId(), undefined);
});

test('a read that started before a purchase does not clear it', async (t) => {
  const { billing, billingStore, getPlanId } = await createContext();
  const resolveStaleRead = deferNextCall(t, billing, 'currentPlanId');
  billingStore.watchEntitlement();
  await billingStore.buyPlan('pro_year');

  resolveStaleRead(undefined);
  await flushPromises();

  assert.equal(getPlanId(), 'pro_year');
});

test('a purchase is stored even when the entitlement cannot be read after it', async (t) => {
  const { billing, billingStore, getPlanId } = await createContext();
  t.mock.method(billing, 'currentPlanId', () => Promise.reject(new Error('the store is unreachable')));

  await billingStore.buyPlan('pro_year');

  assert.equal(getPlanId(), 'pro_year');
});

test('a purchase is finished once it is stored', async () => {
  const { billing, billingStore } = await createContext();

  await billingStore.buyPlan('pro_year');
  await flushPromises();

  assert.equal(billing.hasUnfinishedPurchase, false);
});

test('a purchase that cannot be stored stays unfinished', async () => {
  const { billing, billingStore, settings } = await createContext();
  settings.storageWrites = 'fail';

  assert.equal(await billingStore.buyPlan('pro_year'), 'not_stored');
  await flushPromises();
  assert.equal(billing.hasUnfinishedPurchase, true);
});

test('a change that the store defers to the renewal keeps the current plan', async (t) => {
  const { billing, billingStore, getPlanId } = await createContext({ storedPlanId: 'pro_year' });
  t.mock.method(billing, 'buy', async () => 'purchased');

  assert.equal(await billingStore.buyPlan('pro_month'), 'scheduled');
  assert.equal(getPlanId(), 'pro_year');
});

test('restoring clears a plan that the account does not have', async () => {
  const { billing, billingStore, getPlanId } = await createContext({ storedPlanId: 'pro_year' });
  billing.setEntitlement(undefined);

  await billingStore.restorePurchases();

  assert.equal(getPlanId(), undefined);
});

test('a failed restore keeps the plan', async () => {
  const { billingStore, getPlanId, settings } = await createContext({ storedPlanId: 'pro_year' });
  settings.billing = 'offline';

  assert.equal(await billingStore.restorePurchases(), 'restore_failed');
  assert.equal(getPlanId(), 'pro_year');
});

test('prices are unavailable when the store knows no product', async (t) => {
  const { billing, billingStore } = await createContext();
  t.mock.method(billing, 'getPlans', async () => []);

  await billingStore.loadPrices();

  assert.equal(billingStore.prices.getState().status, 'unavailable');
});

test('prices load when the network state cannot be read', async (t) => {
  const { billingStore, network } = await createContext();
  t.mock.method(network, 'isConnected', () => Promise.reject(new Error('no network state')));

  await billingStore.loadPrices();

  assert.equal(billingStore.prices.getState().status, 'ready');
});

test('a late response to an earlier request does not replace the prices', async (t) => {
  const { billing, billingStore } = await createContext();
  const resolveStaleRequest = deferNextCall(t, billing, 'getPlans');
  const staleRequest = billingStore.loadPrices();
  await billingStore.loadPrices();

  resolveStaleRequest([]);
  await staleRequest;

  assert.equal(billingStore.prices.getState().status, 'ready');
});
