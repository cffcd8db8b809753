export interface BillingPlan {
  id: string;
  /** Formatted by the store, such as `$9.99`. */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  buy(planId: string): Promise<PurchaseOutcome>;
  /** Synchronises with the store, which may ask for a sign-in, then resolves like `currentPlanId`. */
  restore(): Promise<string | undefined>;
  /** Undefined when the store reports no entitlement. Rejects when the store cannot be read. */
  currentPlanId(): Promise<string | undefined>;
}
