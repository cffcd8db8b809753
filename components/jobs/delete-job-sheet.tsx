import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useSnackbar } from '@/context/snackbar-context';
import { useStores } from '@/context/stores-context';
import { useAsyncAction } from '@/hooks/use-async-action';

interface DeleteJobSheetProps {
  jobId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the deletion, before returning to Jobs. */
  onDeleted?: () => void;
}

export function DeleteJobSheet({ jobId, isOpen, onClose, onDeleted }: DeleteJobSheetProps): ReactElement {
  const router = useRouter();
  const { jobsStore } = useStores();
  const { showSnackbar } = useSnackbar();
  const deletion = useAsyncAction(async () => {
    await jobsStore.deleteJob(jobId);
    onDeleted?.();
    router.dismissTo('/');
    showSnackbar('Job deleted');
  }, 'That job wasn’t deleted. Try again.');

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Delete this job?"
      message="Its tasks, photos, notes, markups, documents and signed PDFs will be removed from this phone. This can’t be undone."
      confirmLabel="Delete job"
      onConfirm={deletion.run}
    />
  );
}
