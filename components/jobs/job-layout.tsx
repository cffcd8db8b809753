import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { JobContext } from '@/context/job-context';
import { useStores } from '@/context/stores-context';
import { useJobsState } from '@/hooks/use-jobs-state';

/** Reads the job's record, then provides it to every screen of the job. */
export function JobLayout({ jobId }: { jobId: string }): ReactElement {
  const { jobsStore } = useStores();
  const record = useJobsState((state) => state.records[jobId]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    jobsStore.loadJob(jobId).catch(() => setHasFailed(true));
  }, [jobsStore, jobId]);

  if (record) {
    return (
      <JobContext value={record}>
        <Stack screenOptions={{ headerShown: false }} />
      </JobContext>
    );
  }
  if (hasFailed)
    return <NotFoundScreen title="Job not found" message="It may have been deleted from this phone." />;
  return <Screen />;
}
