import { MAX_IMPORTED_TASK_COUNT, MAX_TASK_TEXT_LENGTH } from '@/constants/limits';
import { normalizeTaskText } from '@/lib/tasks/task-text';

import type { ParsedRow } from './checklist';

export interface PreviewRow extends ParsedRow {
  id: string;
  isSelected: boolean;
}

const REPLACEMENT_CHARACTER = '\ufffd';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function isTaskRow(row: ParsedRow): boolean {
  return row.kind === 'task' || row.kind === 'checkbox';
}

export function isTooLong(row: ParsedRow): boolean {
  return row.text.length > MAX_TASK_TEXT_LENGTH;
}

/** The decoder replaced bytes that are not valid UTF-8. */
export function hasUnreadableCharacters(row: ParsedRow): boolean {
  return row.text.includes(REPLACEMENT_CHARACTER);
}

/** Selects the first MAX_IMPORTED_TASK_COUNT task rows. */
export function createPreviewRows(rows: readonly ParsedRow[]): PreviewRow[] {
  const previewRows = rows.map(({ text, kind }, index) => ({
    id: String(index),
    text,
    kind,
    isSelected: false,
  }));
  return selectRows(previewRows, isTaskRow);
}

/** Selects the first MAX_IMPORTED_TASK_COUNT rows that match, and no others. */
export function selectRows(rows: readonly PreviewRow[], isMatch: (row: PreviewRow) => boolean): PreviewRow[] {
  let selectedCount = 0;
  return rows.map((row) => {
    const isSelected = selectedCount < MAX_IMPORTED_TASK_COUNT && isMatch(row);
    if (isSelected) selectedCount += 1;
    return isSelected === row.isSelected ? row : { ...row, isSelected };
  });
}

export function toggleRow(rows: readonly PreviewRow[], rowId: string): PreviewRow[] {
  return rows.map((row) => (row.id === rowId ? { ...row, isSelected: !row.isSelected } : row));
}

export function renameRow(rows: readonly PreviewRow[], rowId: string, text: string): PreviewRow[] {
  return rows.map((row) => (row.id === rowId ? { ...row, text: normalizeTaskText(text) } : row));
}

/** Ends each selected row that is too long with an ellipsis at MAX_TASK_TEXT_LENGTH. */
export function shortenRows(rows: readonly PreviewRow[]): PreviewRow[] {
  return rows.map((row) =>
    row.isSelected && isTooLong(row) ? { ...row, text: shortenText(row.text, MAX_TASK_TEXT_LENGTH) } : row,
  );
}

export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trimEnd()}…`;
}
