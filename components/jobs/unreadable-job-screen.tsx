import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useGoBack } from '@/hooks/use-go-back';
import { useSheet } from '@/hooks/use-sheet';
import type { UnreadableReason } from '@/lib/storage/parse-stored-value';

import { DeleteJobSheet } from './delete-job-sheet';

export const UNREADABLE_JOB_TEXTS = {
  damaged: {
    listTitle: 'A job can’t be opened',
    title: 'This job can’t be opened',
    message: 'Its saved data is damaged. Demarc has left it and its files exactly as they are.',
  },
  newer_version: {
    listTitle: 'A job needs a newer Demarc',
    title: 'Update Demarc to open this job',
    message: 'A newer version of the app saved it. Nothing in it has been changed.',
  },
} satisfies Record<UnreadableReason, object>;

export function UnreadableJobScreen({
  jobId,
  reason,
}: {
  jobId: string;
  reason: UnreadableReason;
}): ReactElement {
  const goBack = useGoBack();
  const deleteSheet = useSheet();
  const { title, message } = UNREADABLE_JOB_TEXTS[reason];
  return (
    <Screen>
      <AppBar />
      <StateMessage icon="file-alert-outline" tone="warning" title={title} message={message}>
        <ActionButton label="Back to Jobs" onPress={goBack} />
        <ActionButton label="Delete job" variant="text" onPress={deleteSheet.open} />
      </StateMessage>
      <DeleteJobSheet jobId={jobId} isOpen={deleteSheet.isOpen} onClose={deleteSheet.close} />
    </Screen>
  );
}
