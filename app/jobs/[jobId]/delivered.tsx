import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeliveredScreen } from '@/components/deliverables/delivered-screen';

export default function DeliveredRoute(): ReactElement {
  const { deliverableId, share } = useLocalSearchParams<{ deliverableId?: string; share?: string }>();
  return <DeliveredScreen deliverableId={deliverableId} opensShareSheet={share === 'true'} />;
}
