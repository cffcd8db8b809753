import type { Billing, BillingPlan } from '@/lib/services/billing';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { PROFILE_KEY } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { profileSchema } from '@/lib/storage/schemas/profile';

import type { FakeSettings } from './fake-settings';
import { waitForDelay } from './wait';

const SLOW_RESPONSE_MS = 3000;

const PLANS: BillingPlan[] = [
  { id: 'pro_year', price: '$79.99', period: 'year' },
  { id: 'pro_month', price: '$9.99', period: 'month' },
];

export interface FakeBilling extends Billing {
  /** Changes the store account from outside the app, as an approval, an expiry or another phone does. */
  setEntitlement(planId: string | undefined): void;
  /** Sends the event that the store sends when a transaction arrives while the app runs. */
  emitPurchasesChange(): void;
  purchaseRequestCount: number;
  hasUnfinishedPurchase: boolean;
  managementOpenCount: number;
}

/**
 * Until something changes it, the store account agrees with the profile in `keyValueStorage`, so a purchase
 * survives a reload of the preview and a seeded `planId` stays.
 */
export function createFakeBilling(settings: FakeSettings, keyValueStorage: KeyValueStorage): FakeBilling {
  const listeners = new Set<() => void>();
  let account: { planId: string | undefined } | undefined;

  function isOffline(): boolean {
    return settings.billing === 'offline' || settings.network === 'offline';
  }

  async function waitForResponse(): Promise<void> {
    if (settings.billing === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
    if (settings.billing === 'never') await new Promise(() => {});
  }

  async function requestStore(): Promise<void> {
    await waitForResponse();
    if (isOffline()) throw new Error('the store is unreachable');
  }

  async function getEntitlement(): Promise<string | undefined> {
    await requestStore();
    if (account) return account.planId;
    const profile = parseStoredValue((await keyValueStorage.getItem(PROFILE_KEY)) ?? '', profileSchema);
    return profile.status === 'ready' ? profile.value.planId : undefined;
  }

  const billing: FakeBilling = {
    purchaseRequestCount: 0,
    hasUnfinishedPurchase: false,
    managementOpenCount: 0,
    setEntitlement(planId) {
      account = { planId };
      billing.hasUnfinishedPurchase = planId !== undefined;
    },
    emitPurchasesChange: () => listeners.forEach((listener) => listener()),
    async getPlans() {
      await requestStore();
      return PLANS;
    },
    async buy(planId) {
      billing.purchaseRequestCount += 1;
      await waitForResponse();
      if (isOffline() || settings.billing === 'fail') return 'failed';
      if (settings.billing === 'cancel') return 'cancelled';
      if (settings.billing === 'pending' || settings.billing === 'suspended') return settings.billing;
      billing.setEntitlement(planId);
      return 'purchased';
    },
    restore: getEntitlement,
    currentPlanId: getEntitlement,
    async finishPurchases() {
      await requestStore();
      billing.hasUnfinishedPurchase = false;
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await requestStore();
      billing.managementOpenCount += 1;
    },
  };
  return billing;
}
