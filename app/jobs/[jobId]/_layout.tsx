import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobLayout } from '@/components/jobs/job-layout';

export default function JobLayoutRoute(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <JobLayout key={jobId} jobId={jobId} />;
}
