import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FreeLimitGate } from '@/components/plans/free-limit-gate';
import { useStores } from '@/context/stores-context';

import { JobForm } from './job-form';

export function NewJobScreen(): ReactElement {
  const router = useRouter();
  const { jobsStore } = useStores();
  return (
    <FreeLimitGate>
      <JobForm
        saveJob={async (values) => (await jobsStore.createJob(values)).job.id}
        onSaved={(jobId) => router.replace({ pathname: '/jobs/[jobId]', params: { jobId } })}
      />
    </FreeLimitGate>
  );
}
