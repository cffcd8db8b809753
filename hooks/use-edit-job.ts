import { useJobRecord } from '@/context/job-context';
import type { JobEdit } from '@/lib/jobs/job-editor';

import { useFailureSnackbar } from './use-failure-snackbar';
import { useJobServices } from './use-job-services';

export const SAVE_FAILURE_MESSAGE = 'That change wasn’t saved. Free up some space and try again.';

/** Returns a function that edits the job in the route, shows a failure, and resolves to whether it saved. */
export function useEditJob(): (edit: JobEdit) => Promise<boolean> {
  const jobId = useJobRecord().job.id;
  const { jobs } = useJobServices();
  const reportFailure = useFailureSnackbar();
  return (edit) => reportFailure(jobs.editJob(jobId, edit), SAVE_FAILURE_MESSAGE);
}
