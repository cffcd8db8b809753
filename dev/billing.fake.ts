import type { Billing } from '@/lib/services/billing';

import type { FakeSettings } from './fake-settings';

export function createFakeBilling(settings: FakeSettings): Billing {
  let entitledPlanId: string | undefined;
  return {
    getPlans: async () => [
      { id: 'pro_year', price: '$79.99', period: 'year' },
      { id: 'pro_month', price: '$9.99', period: 'month' },
    ],
    async buy(planId) {
      if (settings.billing === 'cancel') return 'cancelled';
      entitledPlanId = planId;
      return 'purchased';
    },
    restore: async () => entitledPlanId,
    currentPlanId: async () => entitledPlanId,
  };
}
