import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { useBillingStore } from '@/context/billing-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { BillingResult } from '@/stores/billing-store';

import { BILLING_NOTICES } from './billing-notices';

type BillingOperation = 'buy' | 'restore';

export interface BillingActions {
  runningOperation: BillingOperation | undefined;
  /** Of the latest operation. Undefined while one runs. */
  result: BillingResult | undefined;
  buyPlan: (planId: string) => void;
  restorePurchases: () => void;
}

/** Buying and restoring share one action, so that a second tap on either waits for the first. */
export function useBillingActions(): BillingActions {
  const billingStore = useBillingStore();
  const [state, setState] = useState<{ runningOperation?: BillingOperation; result?: BillingResult }>({});

  const action = useAsyncAction(
    async (operation: BillingOperation, request: () => Promise<BillingResult>) => {
      setState({ runningOperation: operation });
      const result = await request();
      setState({ result });
      const { title, tone } = BILLING_NOTICES[result];
      AccessibilityInfo.announceForAccessibility(title);
      if (tone === 'success') playHaptic('success');
    },
    BILLING_NOTICES.failed.title,
  );

  return {
    runningOperation: state.runningOperation,
    result: state.result,
    buyPlan: (planId) => void action.run('buy', () => billingStore.buyPlan(planId)),
    restorePurchases: () => void action.run('restore', billingStore.restorePurchases),
  };
}
