import { useState, type ReactElement } from 'react';

import type { PermissionAlternative } from '@/components/permissions/permission-sheet';
import { useCaptureReadiness } from '@/components/permissions/use-capture-readiness';
import { useJobRecord } from '@/context/job-context';
import { useStores } from '@/context/stores-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { PhotoBatch } from '@/lib/photos/add-photos';
import type { PhotoSource } from '@/lib/photos/pending-photo-target';

export interface PhotoAdder {
  /** Never rejects. Resolves to undefined when no photo was picked. */
  addPhotosTo: (workItemId: string | undefined) => Promise<PhotoBatch | undefined>;
  /** True from the tap until the last photo is saved. */
  isRunning: boolean;
  /** Defined while photos are being saved. */
  progress: PhotoBatch | undefined;
  /** Render inside the Screen. */
  sheets: ReactElement;
}

/** Checks permission and space, opens the camera or the library, and saves to the job in the route. */
export function useAddPhotos(source: PhotoSource, alternative?: PermissionAlternative): PhotoAdder {
  const jobId = useJobRecord().job.id;
  const { photoImportStore } = useStores();
  const { checkReadiness, explainDenial, sheets } = useCaptureReadiness(source, alternative);
  const [progress, setProgress] = useState<PhotoBatch>();

  const action = useAsyncAction(
    async (workItemId: string | undefined, onSaved: (batch: PhotoBatch) => void) => {
      if (!(await checkReadiness())) return;
      const result = await photoImportStore.addPhotos({ jobId, workItemId, source }, setProgress);
      setProgress(undefined);
      if (result.status === 'denied') explainDenial();
      if (result.status === 'picked') onSaved(result.batch);
    },
    'Photos can’t be added right now. Try again.',
  );

  return {
    addPhotosTo: async (workItemId) => {
      let savedBatch: PhotoBatch | undefined;
      await action.run(workItemId, (batch) => (savedBatch = batch));
      return savedBatch;
    },
    isRunning: action.isRunning,
    progress,
    sheets,
  };
}
