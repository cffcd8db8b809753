import { useStore } from 'zustand';

import { useJobRecord } from '@/context/job-context';
import { useStores } from '@/context/stores-context';

interface PendingPhotos {
  hasPendingPhotos: boolean;
  /** 0 while the picker has not said how many there are. */
  pendingPhotoCount: number;
  cancelPendingPhotos: () => Promise<void>;
}

/** The photos that were picked for the job in the route, and are not in it yet. */
export function usePendingPhotos(): PendingPhotos {
  const jobId = useJobRecord().job.id;
  const { photoImportStore } = useStores();
  const imports = useStore(photoImportStore.state).imports.filter(
    (photoImport) => photoImport.jobId === jobId,
  );
  return {
    hasPendingPhotos: imports.length > 0,
    pendingPhotoCount: imports.reduce((count, { unsavedCount }) => count + unsavedCount, 0),
    cancelPendingPhotos: () => photoImportStore.cancelImports(jobId),
  };
}
