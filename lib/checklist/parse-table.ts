import type { Checklist, ParsedRow, TableColumn, TaskColumn } from './checklist';
import { splitTable } from './split-table';
import { stripPrefixes } from './strip-prefixes';
import { findHeaderIndex, findTaskColumnIndex, SAMPLE_ROW_COUNT, type Cells } from './table-header';

/** The columns offered as the task column. A 2 MB line of commas would otherwise offer millions. */
const MAX_COLUMN_COUNT = 100;

/** Each non-empty table row gives exactly one row. `chosenColumn` overrides the detected task column. */
export function parseTable(text: string, delimiter: string, chosenColumn?: TaskColumn): Checklist {
  const { rows, hasUnbalancedQuotes } = splitTable(text, delimiter);
  const headerIndex = findHeaderIndex(rows) ?? -1;
  const header = rows[headerIndex];
  const bodyRows = rows.slice(headerIndex + 1);
  const taskColumn = chosenColumn ?? detectTaskColumn(header, bodyRows);
  const isOverflowing = (cells: Cells): boolean =>
    taskColumn !== 'all' && header !== undefined && cells.length > header.length;

  function parseRow(cells: Cells, index: number): ParsedRow {
    const joinedText = cells.filter(Boolean).join(', ');
    if (index < headerIndex) return { text: joinedText, kind: 'title' };
    // A long export repeats its header on each page.
    if (header?.every((name, cellIndex) => name === cells[cellIndex]) && cells.length === header.length) {
      return { text: joinedText, kind: 'header' };
    }
    const taskText = taskColumn === 'all' || isOverflowing(cells) ? joinedText : cells[taskColumn];
    return taskText ? stripPrefixes(taskText) : { text: joinedText, kind: 'no_task' };
  }

  return {
    rows: rows.map(parseRow),
    table: {
      columns: listColumns(header, bodyRows.slice(0, SAMPLE_ROW_COUNT)),
      taskColumn,
      overflowRowCount: bodyRows.filter(isOverflowing).length,
      hasUnbalancedQuotes,
    },
  };
}

/** Under a header of one column, a delimiter in a row is part of the task. */
function detectTaskColumn(header: Cells | undefined, bodyRows: readonly Cells[]): TaskColumn {
  return header && header.length > 1 ? findTaskColumnIndex(header, bodyRows) : 'all';
}

function listColumns(header: Cells | undefined, sampleRows: readonly Cells[]): TableColumn[] {
  const columnCount = header?.length ?? Math.max(0, ...sampleRows.map((cells) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    name: header?.[index] || undefined,
    sample: sampleRows.find((cells) => cells[index])?.[index] ?? '',
  }));
}
