import { getTaskNameRank, isColumnName } from './column-names';

/** Normalised cells, without the empty ones at the end. */
export type Cells = string[];

/** The header, the delimiter and the task column are found in this many rows. */
export const SAMPLE_ROW_COUNT = 50;

/** "Task" and "Description" are never tasks themselves. The words of higher ranks, such as "Test", can be. */
const MAX_CERTAIN_RANK = 1;
const DIGIT = /\d/;
const CODE_OR_NUMBER = /^[^\s\d]*\d\S*$/;
/** `Task status` and `Item type` describe the task, and are not it. */
const ATTRIBUTE_NAME = /(status|type|owner|category|result|notes?|date)$/i;
/** A column of shorter values, such as ticks and initials, holds no tasks. */
const MIN_MEAN_TEXT_LENGTH = 2;

interface HeaderCandidate {
  index: number;
  filledCellCount: number;
  nameCount: number;
  /** The best rank among the row's column names. Infinity when none names a task column. */
  taskRank: number;
}

/** -1 for a table without a header. */
export function findHeaderIndex(rows: readonly Cells[]): number {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return findCertainHeaderIndex(sampleRows) ?? findLikelyHeaderIndex(sampleRows) ?? -1;
}

/** A row of column names. The widest wins, so that a title such as "Task list" above it does not. */
export function findCertainHeaderIndex(sampleRows: readonly Cells[]): number | undefined {
  const candidates = sampleRows
    .map(describeCandidate)
    .filter(({ nameCount, taskRank }) => nameCount > 1 || taskRank <= MAX_CERTAIN_RANK);
  const candidatesWithTask = candidates.filter(({ taskRank }) => taskRank < Infinity);
  const [bestCandidate] = (candidatesWithTask.length > 0 ? candidatesWithTask : candidates).sort(
    (first, second) => second.filledCellCount - first.filledCellCount,
  );
  return bestCandidate?.index;
}

/** The column that is named like a task and holds text, or else the one with the most text. */
export function findTaskColumn(
  header: Cells,
  sampleRows: readonly Cells[],
): { index: number; isNamed: boolean } {
  const columns = header.map((name, index) => {
    const values = sampleRows.map((cells) => cells[index] ?? '').filter(Boolean);
    const textLength = values.filter((value) => !CODE_OR_NUMBER.test(value)).join('').length;
    const holdsText = textLength > values.length * MIN_MEAN_TEXT_LENGTH;
    const rank = holdsText && !ATTRIBUTE_NAME.test(name) ? getTaskNameRank(name) : Infinity;
    return { index, textLength, rank };
  });
  const [bestColumn] = columns.sort((first, second) =>
    first.rank === second.rank ? second.textLength - first.textLength : first.rank - second.rank,
  );
  return { index: bestColumn?.index ?? 0, isNamed: bestColumn?.rank !== Infinity };
}

/**
 * The first full row, when it names a task column in a word that could also be a task, or when it has no digit
 * and a column under it has one in every row.
 */
function findLikelyHeaderIndex(sampleRows: readonly Cells[]): number | undefined {
  const columnCount = Math.max(...sampleRows.map((cells) => cells.length));
  const index = sampleRows.findIndex((cells) => cells.length === columnCount);
  const cells = sampleRows[index];
  if (!cells || DIGIT.test(cells.join(''))) return undefined;
  if (describeCandidate(cells, index).taskRank < Infinity) return index;
  const bodyRows = sampleRows.slice(index + 1);
  const hasNumberColumn = cells.some((_, columnIndex) =>
    bodyRows.every((bodyCells) => CODE_OR_NUMBER.test(bodyCells[columnIndex] ?? '')),
  );
  return columnCount > 1 && bodyRows.length > 1 && hasNumberColumn ? index : undefined;
}

function describeCandidate(cells: Cells, index: number): HeaderCandidate {
  const filledCells = cells.filter(Boolean);
  const names = filledCells.filter(isColumnName);
  return {
    index,
    filledCellCount: filledCells.length,
    nameCount: names.length,
    taskRank: names.reduce((bestRank, name) => Math.min(bestRank, getTaskNameRank(name)), Infinity),
  };
}
