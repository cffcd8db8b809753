import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlansScreen } from '@/components/plans/plans-screen';

export default function PlansRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <PlansScreen isBeforeNewJob={next === 'new-job'} />;
}
