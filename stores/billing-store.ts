import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { BillingPlan, PurchaseOutcome } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

import type { ProfileStore } from './profile-store';

const PRICES_TIMEOUT_MS = 8000;

export type Prices =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; plans: BillingPlan[] };

/** `scheduled` is a change of plan that starts at the next renewal. `not_stored` is a failed profile write. */
export type BillingResult =
  PurchaseOutcome | 'scheduled' | 'restored' | 'nothing_to_restore' | 'restore_failed' | 'not_stored';

/** Keeps `Profile.planId` in step with the app store. No method rejects. */
export interface BillingStore {
  prices: StoreApi<Prices>;
  loadPrices(): Promise<void>;
  /** Returns to `loading`, and drops the response to a running request. */
  resetPrices(): void;
  buyPlan(planId: string): Promise<BillingResult>;
  restorePurchases(): Promise<BillingResult>;
  /** Reads the entitlement now, in the foreground and after each store event. Returns the function that stops. */
  watchEntitlement(): () => void;
}

export function createBillingStore(
  { appLifecycle, billing, network }: Pick<Services, 'appLifecycle' | 'billing' | 'network'>,
  profileStore: ProfileStore,
): BillingStore {
  const prices = createStore<Prices>(() => ({ status: 'loading' }));
  // The store can respond out of order. A response counts only while its request is the latest.
  let latestPricesRequestId = 0;
  let latestEntitlementRequestId = 0;

  async function requestPlans(): Promise<BillingPlan[]> {
    const isConnected = await network.isConnected().catch(() => true);
    return isConnected ? billing.getPlans() : [];
  }

  function resetPrices(): void {
    latestPricesRequestId += 1;
    prices.setState({ status: 'loading' }, true);
  }

  async function loadPrices(): Promise<void> {
    resetPrices();
    const requestId = latestPricesRequestId;
    const plans = await pTimeout(requestPlans(), { milliseconds: PRICES_TIMEOUT_MS }).catch(() => []);
    if (requestId !== latestPricesRequestId) return;
    prices.setState(plans.length > 0 ? { status: 'ready', plans } : { status: 'unavailable' }, true);
  }

  /** Resolves to whether `planId` was stored. Only then are the store's purchases finished. */
  async function storePlanId(planId: string | undefined): Promise<boolean> {
    latestEntitlementRequestId += 1;
    try {
      await profileStore.editProfile((profile) => ({ ...profile, planId }));
    } catch {
      return false;
    }
    // Every later refresh tries again.
    void ignoreFailure(billing.finishPurchases());
    return true;
  }

  async function refreshEntitlement(): Promise<void> {
    const requestId = ++latestEntitlementRequestId;
    const planId = await billing.currentPlanId();
    if (requestId === latestEntitlementRequestId) await storePlanId(planId);
  }

  async function buyPlan(planId: string): Promise<BillingResult> {
    const outcome = await billing.buy(planId);
    if (outcome !== 'purchased') return outcome;
    // After a change of plan, the App Store keeps the previous one until it renews.
    const entitledPlanId = (await billing.currentPlanId().catch(() => undefined)) ?? planId;
    if (!(await storePlanId(entitledPlanId))) return 'not_stored';
    return entitledPlanId === planId ? 'purchased' : 'scheduled';
  }

  async function restorePurchases(): Promise<BillingResult> {
    const planId = await billing.restore();
    const isStored = await storePlanId(planId);
    if (planId === undefined) return 'nothing_to_restore';
    return isStored ? 'restored' : 'not_stored';
  }

  function watchEntitlement(): () => void {
    const startRefresh = (): void => void ignoreFailure(refreshEntitlement());
    const unsubscribeFromPurchases = billing.subscribeToPurchases(startRefresh);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
      if (state === 'foreground') startRefresh();
    });
    startRefresh();
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromLifecycle();
    };
  }

  return {
    prices,
    loadPrices,
    resetPrices,
    buyPlan,
    restorePurchases: () => restorePurchases().catch(() => 'restore_failed'),
    watchEntitlement,
  };
}
