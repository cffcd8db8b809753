import { useEffect, useState, type ReactElement } from 'react';

import { AppStack } from '@/components/app/app-stack';
import { NotFoundScreen } from '@/components/app/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { JobContext } from '@/context/job-context';
import { useStores } from '@/context/stores-context';
import { useJobsState } from '@/hooks/use-jobs-state';

import { JobReadFailureScreen } from './job-read-failure-screen';
import { UnreadableJobScreen } from './unreadable-job-screen';

/** Reads the job's record, then provides it to every screen of the job. */
export function JobLayout({ jobId }: { jobId: string }): ReactElement {
  const { jobsStore } = useStores();
  const storedRecord = useJobsState((state) => state.records[jobId]);
  const unreadableReason = useJobsState((state) => state.unreadableJobs[jobId]);
  const isListed = useJobsState((state) => jobId in state.summaries);
  const [hasFailed, setHasFailed] = useState(false);

  // The screens of a deleted job keep its last record while they slide away.
  const [record, setRecord] = useState(storedRecord);
  if (storedRecord && storedRecord !== record) setRecord(storedRecord);

  useEffect(() => {
    if (!hasFailed) jobsStore.loadJob(jobId).catch(() => setHasFailed(true));
  }, [jobsStore, jobId, hasFailed]);

  if (record) {
    return (
      <JobContext value={record}>
        <AppStack />
      </JobContext>
    );
  }
  if (!hasFailed) return <Screen />;
  if (unreadableReason) return <UnreadableJobScreen jobId={jobId} reason={unreadableReason} />;
  if (isListed) return <JobReadFailureScreen onRetry={() => setHasFailed(false)} />;
  return <NotFoundScreen title="Job not found" message="It may have been deleted from this phone." />;
}
