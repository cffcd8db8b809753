import type { Checklist, ChecklistSource, TaskColumn } from './checklist';
import { parseLines } from './parse-lines';
import { parseTable } from './parse-table';
import { findCommonDelimiter, findHeaderDelimiter } from './split-table';

const TABLE_FILE_NAME = /\.[ct]sv$/i;

/** Never throws, and drops nothing but blank lines and the columns that are not the task's. */
export function parseChecklist({ text, fileName = '' }: ChecklistSource, taskColumn?: TaskColumn): Checklist {
  const normalizedText = text.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  if (TABLE_FILE_NAME.test(fileName)) {
    const delimiter = findHeaderDelimiter(normalizedText) ?? findCommonDelimiter(normalizedText);
    return parseTable(normalizedText, delimiter, taskColumn);
  }
  if (hasTabSeparatedHeader(normalizedText)) return parseTable(normalizedText, '\t', taskColumn);
  return { rows: parseLines(normalizedText) };
}

/** Cells copied from a spreadsheet, or saved by Excel as "Unicode Text", are a table without a .csv name. */
function hasTabSeparatedHeader(text: string): boolean {
  return findHeaderDelimiter(text) === '\t';
}
