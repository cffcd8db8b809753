import { useState } from 'react';

import type { ChecklistSource, TableDetails, TaskColumn } from '@/lib/checklist/checklist';
import { parseChecklist } from '@/lib/checklist/parse-checklist';
import { createPreviewRows, type PreviewRow } from '@/lib/checklist/preview-rows';

export interface ChecklistPreview {
  source: ChecklistSource;
  table: TableDetails | undefined;
  rows: PreviewRow[];
  isEdited: boolean;
}

export interface ChecklistPreviewState {
  preview: ChecklistPreview | undefined;
  /** Replaces the preview, and with it any edits to its rows. */
  showSource: (source: ChecklistSource, taskColumn?: TaskColumn) => void;
  editRows: (edit: (rows: PreviewRow[]) => PreviewRow[]) => void;
  clear: () => void;
}

export function useChecklistPreview(): ChecklistPreviewState {
  const [preview, setPreview] = useState<ChecklistPreview>();
  return {
    preview,
    showSource: (source, taskColumn) => {
      const { rows, table } = parseChecklist(source, taskColumn);
      setPreview({ source, table, rows: createPreviewRows(rows), isEdited: false });
    },
    editRows: (edit) =>
      setPreview((previous) => previous && { ...previous, rows: edit(previous.rows), isEdited: true }),
    clear: () => setPreview(undefined),
  };
}
