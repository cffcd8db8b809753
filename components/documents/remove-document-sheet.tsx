import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useJobRecord } from '@/context/job-context';
import { useEditJob } from '@/hooks/use-edit-job';
import type { SheetState } from '@/hooks/use-sheet';
import { removeDocument } from '@/lib/documents/attach-document';
import { listMarkups } from '@/lib/markup-storage/markup-target';
import type { JobDocument } from '@/lib/storage/schemas/document';

export function RemoveDocumentSheet({ sheet }: { sheet: SheetState<JobDocument> }): ReactElement | null {
  const record = useJobRecord();
  const editJob = useEditJob();
  if (sheet.subject === undefined) return null;

  const { id, fileName } = sheet.subject;
  const hasMarkups = [...listMarkups(record), ...record.markupDrafts].some(
    ({ sourceDocumentId }) => sourceDocumentId === id,
  );
  const markupNote = hasMarkups ? ' Your markups on it stay, and can still be edited.' : '';
  return (
    <ConfirmationSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title="Remove this document?"
      message={`“${fileName}” will be removed from this job.${markupNote}`}
      confirmLabel="Remove document"
      onConfirm={() => editJob((latestRecord) => removeDocument(latestRecord, id))}
    />
  );
}
