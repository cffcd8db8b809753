import { MAX_IMPORTED_TASK_COUNT, MAX_TASK_TEXT_LENGTH } from '@/constants/limits';
import { formatCount, formatInteger } from '@/lib/format/format-count';

import type { TableDetails } from './checklist';
import {
  hasUnreadableCharacters,
  isTaskRow,
  isTooLong,
  selectRows,
  shortenRows,
  type PreviewRow,
} from './preview-rows';

export interface PreviewNotice {
  /** An `error` blocks the import. */
  severity: 'error' | 'warning' | 'suggestion';
  title: string;
  message: string;
  /** What a tap on the notice does. */
  fix?: (rows: readonly PreviewRow[]) => PreviewRow[];
}

/** Everything about the rows that the user should know before adding them. */
export function listPreviewNotices(
  rows: readonly PreviewRow[],
  table: TableDetails | undefined,
): PreviewNotice[] {
  const selectedRows = rows.filter((row) => row.isSelected);
  return [
    getLengthNotice(selectedRows),
    getCountNotice(rows, selectedRows.length),
    getEncodingNotice(rows),
    table && getQuoteNotice(table),
    table && getOverflowNotice(table),
    table && getTitleNotice(table),
    table && getColumnNotice(table),
    getCheckboxNotice(rows, selectedRows),
    getNoTasksNotice(rows),
  ].filter((notice) => notice !== undefined);
}

function getLengthNotice(selectedRows: readonly PreviewRow[]): PreviewNotice | undefined {
  const rowCount = selectedRows.filter(isTooLong).length;
  if (rowCount === 0) return undefined;
  return {
    severity: 'error',
    title: `${formatCount(rowCount, 'task is', 'tasks are')} too long`,
    message: `A task holds ${MAX_TASK_TEXT_LENGTH} characters. Edit or uncheck what’s marked, or tap here to shorten it.`,
    fix: shortenRows,
  };
}

function getCountNotice(rows: readonly PreviewRow[], selectedCount: number): PreviewNotice | undefined {
  const limitMessage = `One import adds up to ${formatInteger(MAX_IMPORTED_TASK_COUNT)} tasks.`;
  if (selectedCount > MAX_IMPORTED_TASK_COUNT) {
    const excessCount = selectedCount - MAX_IMPORTED_TASK_COUNT;
    return { severity: 'error', title: `Uncheck ${formatCount(excessCount, 'task')}`, message: limitMessage };
  }
  const taskRows = rows.filter(isTaskRow);
  if (taskRows.length <= MAX_IMPORTED_TASK_COUNT) return undefined;
  const rowCount = taskRows.filter((row) => !row.isSelected).length;
  return {
    severity: 'warning',
    title: `${formatCount(rowCount, 'more task is', 'more tasks are')} not checked`,
    message: `${limitMessage} Import the rest from a second list.`,
  };
}

function getEncodingNotice(rows: readonly PreviewRow[]): PreviewNotice | undefined {
  const rowCount = rows.filter(hasUnreadableCharacters).length;
  if (rowCount === 0) return undefined;
  return {
    severity: 'warning',
    title: `Some characters couldn’t be read in ${formatCount(rowCount, 'row')}`,
    message: 'Saving the file as “CSV UTF-8” fixes it. Or tap a marked row to correct it.',
  };
}

function getQuoteNotice({ hasUnbalancedQuotes }: TableDetails): PreviewNotice | undefined {
  if (!hasUnbalancedQuotes) return undefined;
  return {
    severity: 'warning',
    title: 'A quotation mark in the file isn’t closed',
    message: 'Quotation marks were read as ordinary text. Check the rows that have them.',
  };
}

function getOverflowNotice({ overflowRowCount }: TableDetails): PreviewNotice | undefined {
  if (overflowRowCount === 0) return undefined;
  return {
    severity: 'warning',
    title: `${formatCount(overflowRowCount, 'row has', 'rows have')} more cells than the header`,
    message: 'A comma in the text can cause this. The whole row was kept, so check its wording.',
  };
}

function getTitleNotice({ guessedTitleCount }: TableDetails): PreviewNotice | undefined {
  if (guessedTitleCount === 0) return undefined;
  return {
    severity: 'warning',
    title: `${formatCount(guessedTitleCount, 'row at the top looks', 'rows at the top look')} like a title`,
    message: 'Titles aren’t checked. Check any that is a task.',
  };
}

function getColumnNotice({ columnGuess }: TableDetails): PreviewNotice | undefined {
  if (columnGuess === undefined) return undefined;
  if (columnGuess === 'no_header') {
    return {
      severity: 'suggestion',
      title: 'No header row found',
      message: 'The cells of each row are joined into one task. Tap Change to use one column.',
    };
  }
  return {
    severity: 'suggestion',
    title: 'No filled “Task” column found',
    message: 'The column with the most text is used. Tap Change to use another.',
  };
}

function getNoTasksNotice(rows: readonly PreviewRow[]): PreviewNotice | undefined {
  if (rows.some((row) => isTaskRow(row) || row.isSelected)) return undefined;
  return {
    severity: 'warning',
    title: 'No tasks found',
    message: 'The list has only headings or empty rows. Check any row that is a task.',
  };
}

function getCheckboxNotice(
  rows: readonly PreviewRow[],
  selectedRows: readonly PreviewRow[],
): PreviewNotice | undefined {
  const checkboxCount = rows.filter(isCheckboxRow).length;
  const otherCount = selectedRows.filter((row) => row.kind === 'task').length;
  if (checkboxCount === 0 || otherCount === 0) return undefined;
  return {
    severity: 'suggestion',
    title: 'Keep only the checkbox lines',
    message: `Tap here to uncheck the ${formatCount(otherCount, 'line')} without a checkbox.`,
    fix: (latestRows) => selectRows(latestRows, isCheckboxRow),
  };
}

function isCheckboxRow(row: PreviewRow): boolean {
  return row.kind === 'checkbox';
}
