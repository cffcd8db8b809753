import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createBillingStore, type BillingStore } from '@/stores/billing-store';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-context';
import { useStores } from './stores-context';

const [BillingContext, useBillingStore] = createRequiredContext<BillingStore>('BillingContext');

export { useBillingStore };

/** Mount it after the profile has loaded, because it writes `Profile.planId` at once. */
export function BillingProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { profileStore } = useStores();
  const [billingStore] = useState(() => createBillingStore(services, profileStore));

  useEffect(() => billingStore.watchEntitlement(), [billingStore]);

  return <BillingContext value={billingStore}>{children}</BillingContext>;
}
