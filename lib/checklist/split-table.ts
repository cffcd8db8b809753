import Papa from 'papaparse';

import { normalizeTaskText } from '@/lib/tasks/task-text';

import { findCertainHeaderIndex, SAMPLE_ROW_COUNT, type Cells } from './table-header';

/** A comma is last, because task text often holds one. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
/** No checklist holds this character, so Papa finds no quoted cell. */
const DISABLED_QUOTE_CHARACTER = '\0';

export interface SplitTable {
  /** The non-empty rows. */
  rows: Cells[];
  hasUnbalancedQuotes: boolean;
  /** A space follows every delimiter, as in `Mount camera, north door`, so the cells may not be columns. */
  isDelimiterPunctuation: boolean;
  /** An empty row follows the first of `rows`, and none separates the others. */
  isFirstRowSeparated: boolean;
}

export function splitTable(text: string, delimiter: string): SplitTable {
  const quotedResult = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unclosed quotation mark would take every later row into its cell.
  const hasUnbalancedQuotes = quotedResult.errors.some((error) => error.type === 'Quotes');
  const { data } = hasUnbalancedQuotes
    ? Papa.parse<string[]>(text, { delimiter, newline: '\n', quoteChar: DISABLED_QUOTE_CHARACTER })
    : quotedResult;
  const allRows = data.map(normalizeCells);
  return {
    rows: allRows.filter((cells) => cells.length > 0),
    isFirstRowSeparated: isOnlyGapAfterFirstRow(allRows),
    hasUnbalancedQuotes,
    isDelimiterPunctuation: data.every((cells) => cells.slice(1).every((cell) => cell.startsWith(' '))),
  };
}

/**
 * The delimiter that splits a header into named columns, if any does. Papa's own guess is not used, because
 * title rows and commas in task text mislead it.
 */
export function findHeaderDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const rows = splitSample(text, delimiter);
    const headerIndex = findCertainHeaderIndex(rows);
    return headerIndex !== undefined && (rows[headerIndex]?.length ?? 0) > 1;
  });
}

/** The delimiter that splits most rows. */
export function findCommonDelimiter(text: string): string {
  const commonDelimiter = DELIMITERS.find((delimiter) => {
    const { data } = parseSample(text, delimiter);
    return data.filter((cells) => cells.length > 1).length > data.length / 2;
  });
  return commonDelimiter ?? ',';
}

function parseSample(text: string, delimiter: string): Papa.ParseResult<string[]> {
  const options = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
  return Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options);
}

function splitSample(text: string, delimiter: string): Cells[] {
  return parseSample(text, delimiter).data.map(normalizeCells);
}

function isOnlyGapAfterFirstRow(allRows: readonly Cells[]): boolean {
  const filledIndexes = allRows.flatMap((cells, index) => (cells.length > 0 ? [index] : []));
  const followsGap = filledIndexes.map(
    (rowIndex, index) => index > 0 && filledIndexes[index - 1] !== rowIndex - 1,
  );
  return followsGap.lastIndexOf(true) === 1;
}

function normalizeCells(rawCells: string[]): Cells {
  const cells = rawCells.map(normalizeTaskText);
  while (cells.at(-1) === '') cells.pop();
  return cells;
}
