import type { Checklist, ParsedRow, TableColumn, TableDetails, TaskColumn } from './checklist';
import { splitTable } from './split-table';
import { stripPrefixes } from './strip-prefixes';
import { findHeaderIndex, findTaskColumn, SAMPLE_ROW_COUNT, type Cells } from './table-header';
import { countTitleRows } from './title-rows';

/** The columns offered as the task column. A 2 MB line of commas would otherwise offer millions. */
const MAX_COLUMN_COUNT = 100;

/** Excel's `sep=;` line, a code fence around the table, or a rule. */
const NON_TASK_LINE = /^(?:sep=.?|```\w*|[-=_]{3,})$/;
const TOTAL_LABEL = /^(?:sub|grand )?totals?:?$/i;

/** Each non-empty table row gives exactly one row. `chosenColumn` overrides the detected task column. */
export function parseTable(text: string, delimiter: string, chosenColumn?: TaskColumn): Checklist {
  const table = splitTable(text, delimiter);
  const { rows, hasUnbalancedQuotes } = table;
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex];
  const guessedTitleCount = header ? 0 : countTitleRows(table);
  const titleCount = header ? headerIndex : guessedTitleCount;
  const bodyRows = rows.slice(header ? headerIndex + 1 : titleCount);
  const sampleRows = bodyRows.slice(0, SAMPLE_ROW_COUNT);
  const { taskColumn, columnGuess } =
    chosenColumn === undefined ? detectTaskColumn(header, sampleRows) : { taskColumn: chosenColumn };
  const headerText = header && joinCells(header);

  function isOverflowing(cells: Cells): boolean {
    return taskColumn !== 'all' && header !== undefined && cells.length > header.length;
  }

  function parseRow(cells: Cells, index: number): ParsedRow {
    const joinedText = joinCells(cells);
    if (index < titleCount) return { text: joinedText, kind: 'title' };
    // A long export repeats its header on each page.
    if (joinedText === headerText) return { text: joinedText, kind: 'header' };
    if (NON_TASK_LINE.test(joinedText)) return { text: joinedText, kind: 'rule' };
    if (TOTAL_LABEL.test(cells.find(Boolean) ?? '')) return { text: joinedText, kind: 'total' };
    const taskText = taskColumn === 'all' || isOverflowing(cells) ? joinedText : cells[taskColumn];
    return taskText ? stripPrefixes(taskText) : { text: joinedText, kind: 'no_task' };
  }

  return {
    rows: rows.map(parseRow),
    table: {
      columns: listColumns(header, sampleRows),
      taskColumn,
      columnGuess,
      guessedTitleCount,
      overflowRowCount: bodyRows.filter(isOverflowing).length,
      hasUnbalancedQuotes,
    },
  };
}

function detectTaskColumn(
  header: Cells | undefined,
  sampleRows: readonly Cells[],
): Pick<TableDetails, 'taskColumn' | 'columnGuess'> {
  if (!header) {
    const hasColumns = sampleRows.some((cells) => cells.length > 1);
    return { taskColumn: 'all', columnGuess: hasColumns ? 'no_header' : undefined };
  }
  // Under a header of one column, a delimiter in a row is part of the task.
  if (header.length === 1) return { taskColumn: 'all' };
  const { index, isNamed } = findTaskColumn(header, sampleRows);
  return { taskColumn: index, columnGuess: isNamed || sampleRows.length === 0 ? undefined : 'longest_text' };
}

function joinCells(cells: Cells): string {
  return cells.filter(Boolean).join(', ');
}

function listColumns(header: Cells | undefined, sampleRows: readonly Cells[]): TableColumn[] {
  const columnCount = header?.length ?? Math.max(0, ...sampleRows.map((cells) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    name: header?.[index] || undefined,
    sample: sampleRows.find((cells) => cells[index])?.[index] ?? '',
  }));
}
