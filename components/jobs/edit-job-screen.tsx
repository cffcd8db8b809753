import type { ReactElement } from 'react';

import { useJobRecord } from '@/context/job-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useJobServices } from '@/hooks/use-job-services';
import { updateJobDetails, type JobFormValues } from '@/lib/jobs/job-details';

import { JobForm } from './job-form';

export function EditJobScreen(): ReactElement {
  const { job } = useJobRecord();
  const { jobs } = useJobServices();
  const goBack = useGoBack();

  async function saveJob(values: JobFormValues): Promise<string> {
    await jobs.editJob(job.id, (record) => updateJobDetails(record, values));
    return job.id;
  }

  return <JobForm job={job} saveJob={saveJob} onSaved={goBack} />;
}
