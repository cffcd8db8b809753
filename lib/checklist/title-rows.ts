import { HEADING_MARKER } from './parse-lines';
import type { SplitTable } from './split-table';
import type { Cells } from './table-header';

/** In a table without a header: the leading rows of one cell that the layout sets apart from the tasks. */
export function countTitleRows({ rows, isDelimiterPunctuation, isFirstRowSeparated }: SplitTable): number {
  const hasSeparatedTitle = isFirstRowSeparated && rows.length > 2 && rows[0]?.length === 1;
  return Math.max(
    hasSeparatedTitle ? 1 : 0,
    countCommentRows(rows),
    isDelimiterPunctuation ? 0 : countRowsAboveColumns(rows),
  );
}

/** Lines such as `# Exported: 2027-01-08`. */
function countCommentRows(rows: readonly Cells[]): number {
  return Math.max(
    0,
    rows.findIndex((cells) => cells.length > 1 || !HEADING_MARKER.test(cells[0] ?? '')),
  );
}

/** When they are the only rows of one cell, and a minority. */
function countRowsAboveColumns(rows: readonly Cells[]): number {
  const bodyIndex = rows.findIndex((cells) => cells.length > 1);
  if (bodyIndex === -1) return 0;
  const bodyRows = rows.slice(bodyIndex);
  return bodyRows.length > bodyIndex && bodyRows.every((cells) => cells.length > 1) ? bodyIndex : 0;
}
