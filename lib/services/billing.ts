export interface BillingPlan {
  id: string;
  /** Formatted by the store, such as `$9.99`. */
  price: string;
  period: 'month' | 'year';
}

/**
 * `pending` waits for a payment or an approval outside the app. `suspended` means that the account has a
 * subscription on hold, which a second one would bill beside once the payment method is fixed.
 */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'suspended' | 'failed';

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** Replaces the current plan, when there is one. Never rejects. */
  buy(planId: string): Promise<PurchaseOutcome>;
  /** Synchronises with the store, which may ask for a sign-in, then resolves like `currentPlanId`. */
  restore(): Promise<string | undefined>;
  /** Undefined when the store reports no entitlement. Rejects when the store cannot be read. */
  currentPlanId(): Promise<string | undefined>;
  /** Tells the store that its purchases were delivered. Google Play refunds one after three days without this. */
  finishPurchases(): Promise<void>;
  /** Reports changes made outside `buy`, such as an approval or a refund. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openSubscriptionManagement(): Promise<void>;
}
