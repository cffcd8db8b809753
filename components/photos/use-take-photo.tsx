import type { ReactElement } from 'react';

import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useJobServices } from '@/hooks/use-job-services';
import { summarizeFailures } from '@/lib/photos/describe-failures';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

import { useAddPhotos } from './use-add-photos';

interface PhotoTaker {
  /** Never rejects, and shows its own failures. Resolves to undefined when no photo was saved. */
  takePhoto: (workItemId: string | undefined) => Promise<PhotoCapture | undefined>;
  isSaving: boolean;
  /** Render inside the Screen. */
  sheets: ReactElement;
}

/** Takes one photo without leaving the screen, and files it to the given work item. */
export function useTakePhoto(): PhotoTaker {
  const jobId = useJobRecord().job.id;
  const { jobs } = useJobServices();
  const { showSnackbar } = useSnackbar();
  const camera = useAddPhotos('camera');

  async function takePhoto(workItemId: string | undefined): Promise<PhotoCapture | undefined> {
    const batch = await camera.addPhotosTo(workItemId);
    if (!batch) return undefined;
    const failureSummary = summarizeFailures(batch);
    if (failureSummary !== undefined) showSnackbar(failureSummary);
    const { captures } = await jobs.loadJob(jobId);
    return captures.filter((capture) => capture.type === 'photo').find(({ id }) => id === batch.savedIds[0]);
  }

  return { takePhoto, isSaving: camera.progress !== undefined, sheets: camera.sheets };
}
