import { getTaskNameRank, isColumnName } from './column-names';

/** Normalised cells, without the empty ones at the end. */
export type Cells = string[];

/** The header and the delimiter are found in this many rows. */
export const SAMPLE_ROW_COUNT = 50;

const DIGIT = /\d/;
const CODE_OR_NUMBER = /^\S*\d\S*$/;
/** A column of shorter values, such as ticks and initials, holds no tasks. */
const MIN_MEAN_TEXT_LENGTH = 2;

/** The row with the most column names, so that a title such as "Checklist" above it does not count. */
export function findNamedHeaderIndex(rows: readonly Cells[]): number | undefined {
  const scores = rows.slice(0, SAMPLE_ROW_COUNT).map(getHeaderScore);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : undefined;
}

export function findHeaderIndex(rows: readonly Cells[]): number | undefined {
  return findNamedHeaderIndex(rows) ?? findUnnamedHeaderIndex(rows.slice(0, SAMPLE_ROW_COUNT));
}

/** The column that is named like a task and holds text, or else the one with the most text. */
export function findTaskColumnIndex(header: Cells, bodyRows: readonly Cells[]): number {
  const sampleRows = bodyRows.slice(0, SAMPLE_ROW_COUNT);
  const columns = header.map((name, index) => {
    const values = sampleRows.map((cells) => cells[index] ?? '').filter(Boolean);
    const textLength = values.filter((value) => !CODE_OR_NUMBER.test(value)).join('').length;
    const holdsText = textLength > values.length * MIN_MEAN_TEXT_LENGTH;
    return {
      index,
      textLength,
      rank: (holdsText ? getColumnRank(name) : undefined) ?? Number.MAX_SAFE_INTEGER,
    };
  });
  columns.sort((first, second) => first.rank - second.rank || second.textLength - first.textLength);
  return columns[0]?.index ?? 0;
}

/** `Task status` and `Item type` describe the task, and are not it. */
function getColumnRank(name: string): number | undefined {
  return /(status|type|owner|category|result|notes?|date)$/i.test(name) ? undefined : getTaskNameRank(name);
}

/** 0 for a row that is not a header. */
function getHeaderScore(cells: Cells): number {
  const filledCells = cells.filter(Boolean);
  const names = filledCells.filter(isColumnName);
  const hasTaskName = names.some((name) => getTaskNameRank(name) !== undefined);
  // One other name is as likely a value ("Done") or a label above the table ("Site,Harbor Dental").
  return hasTaskName || names.length > 1 ? names.length + filledCells.length : 0;
}

/** A header in unknown words: the first full row has no digit, and a column under it has one in every row. */
function findUnnamedHeaderIndex(rows: readonly Cells[]): number | undefined {
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  const index = rows.findIndex((cells) => cells.length === columnCount);
  const header = rows[index];
  const bodyRows = rows.slice(index + 1);
  if (!header || columnCount < 2 || bodyRows.length < 2 || DIGIT.test(header.join(''))) return undefined;
  const hasNumberColumn = header.some((_, columnIndex) =>
    bodyRows.every((cells) => CODE_OR_NUMBER.test(cells[columnIndex] ?? '')),
  );
  return hasNumberColumn ? index : undefined;
}
