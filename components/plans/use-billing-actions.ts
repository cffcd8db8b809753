import { useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useBillingStore } from '@/context/billing-context';
import { useStores } from '@/context/stores-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useProfile } from '@/hooks/use-profile';
import type { BillingResult } from '@/stores/billing-store';

import { BILLING_NOTICES } from './billing-notices';

type BillingOperation = 'buy' | 'restore';

interface OperationState {
  runningOperation?: BillingOperation;
  result?: BillingResult;
  planIdAtResult?: string;
}

interface BillingActions {
  runningOperation: BillingOperation | undefined;
  /** Of the latest operation, until the plan changes, as it does when a pending purchase is approved. */
  result: BillingResult | undefined;
  buyPlan: (planId: string) => void;
  restorePurchases: () => void;
}

/** Buying and restoring share one action, so that a tap on either is ignored while one runs. */
export function useBillingActions(): BillingActions {
  const billingStore = useBillingStore();
  const { profileStore } = useStores();
  const storedPlanId = useProfile().planId;
  const [state, setState] = useState<OperationState>({});
  const currentResult = state.planIdAtResult === storedPlanId ? state.result : undefined;
  useAnnouncement(currentResult && BILLING_NOTICES[currentResult].title);

  const action = useAsyncAction(
    async (operation: BillingOperation, request: () => Promise<BillingResult>) => {
      setState({ runningOperation: operation });
      const result = await request();
      setState({ result, planIdAtResult: profileStore.state.getState().planId });
      if (BILLING_NOTICES[result].tone === 'success') playHaptic('success');
    },
    BILLING_NOTICES.failed.title,
  );

  return {
    runningOperation: state.runningOperation,
    result: currentResult,
    buyPlan: (planId) => void action.run('buy', () => billingStore.buyPlan(planId)),
    restorePurchases: () => void action.run('restore', billingStore.restorePurchases),
  };
}
