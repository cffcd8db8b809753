import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobScreen } from '@/components/jobs/job-screen';
import { parseJobTab } from '@/components/jobs/job-tabs';

export default function JobRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <JobScreen tab={parseJobTab(tab)} />;
}
