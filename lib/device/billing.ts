import { PLAN_IDS } from '@/lib/billing/plan-catalog';
import type { Billing, BillingPlan, PurchaseOutcome } from '@/lib/services/billing';
import { storeBillingModule, type StoreOffer, type StorePurchase } from '@/modules/store-billing';

const PERIODS: Record<string, BillingPlan['period']> = { P1M: 'month', P1Y: 'year' };

export function createDeviceBilling(): Billing {
  return {
    getPlans,
    buy: (planId) => buyPlan(planId).catch(() => 'failed'),
    async restore() {
      await storeBillingModule.syncPurchases();
      return getCurrentPlanId();
    },
    currentPlanId: getCurrentPlanId,
    finishPurchases,
    subscribeToPurchases(listener) {
      const subscription = storeBillingModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => storeBillingModule.openSubscriptionManagement(),
  };
}

async function getPlans(): Promise<BillingPlan[]> {
  const offers = await storeBillingModule.getOffers(PLAN_IDS);
  return PLAN_IDS.flatMap((id) => {
    const offer = findBaseOffer(offers, id);
    const period = offer && PERIODS[offer.billingPeriod];
    return offer && period ? [{ id, price: offer.price, period }] : [];
  });
}

async function buyPlan(productId: string): Promise<PurchaseOutcome> {
  const purchases = await storeBillingModule.getPurchases();
  const existingOutcome = getExistingOutcome(purchases, productId);
  if (existingOutcome) return existingOutcome;

  // An offer token goes stale, so the one that came with the prices is not reused.
  const offer = findBaseOffer(await storeBillingModule.getOffers([productId]), productId);
  if (!offer) return 'failed';
  const replacedPurchase = findActivePurchase(purchases);
  const result = await storeBillingModule.purchase({
    productId,
    offerToken: offer.offerToken,
    ...(replacedPurchase && {
      replacedProductId: replacedPurchase.productId,
      replacedToken: replacedPurchase.token,
    }),
  });
  if (result !== 'already_owned') return result;
  return getExistingOutcome(await storeBillingModule.getPurchases(), productId) ?? 'failed';
}

/** The outcome when one of `purchases` makes a new purchase needless, or would be billed beside it. */
function getExistingOutcome(purchases: StorePurchase[], productId: string): PurchaseOutcome | undefined {
  if (findActivePurchase(purchases)?.productId === productId) return 'purchased';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  if (purchases.some(({ state }) => state === 'suspended')) return 'suspended';
  return undefined;
}

async function getCurrentPlanId(): Promise<string | undefined> {
  const purchases = await storeBillingModule.getPurchases();
  const activePurchase = findActivePurchase(purchases);
  // A failed verification grants nothing, but does not prove that a stored plan has ended.
  if (!activePurchase && purchases.some(({ state }) => state === 'unverified')) {
    throw new Error('the current entitlement failed verification');
  }
  return activePurchase?.productId;
}

async function finishPurchases(): Promise<void> {
  for (const { state, token } of await storeBillingModule.getUnfinishedPurchases()) {
    if (state !== 'pending' && state !== 'unverified') await storeBillingModule.finishPurchase(token);
  }
}

function findBaseOffer(offers: StoreOffer[], productId: string): StoreOffer | undefined {
  return offers.find((offer) => offer.productId === productId && offer.isBasePlan);
}

/** The newest, because the store can list both plans during a change. */
function findActivePurchase(purchases: StorePurchase[]): StorePurchase | undefined {
  return purchases
    .filter(({ state }) => state === 'purchased')
    .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs)[0];
}
