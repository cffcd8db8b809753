/** What a row was in its source. Only a `task` or a `checkbox` is selected at first. */
export type RowKind =
  | 'task'
  /** A task that began with `[ ]`, `[x]` or `☐`. */
  | 'checkbox'
  | 'heading'
  | 'rule'
  | 'code'
  /** A table's header row. */
  | 'header'
  /** A table row above the header, or above the columns of a table without one. */
  | 'title'
  | 'total'
  /** A table row whose task cell is empty. */
  | 'no_task';

export interface ParsedRow {
  /** Never empty, and of any length. */
  text: string;
  kind: RowKind;
}

export interface TableColumn {
  /** Absent when the table has no header, or the header's cell is empty. */
  name?: string;
  /** The column's first value. */
  sample: string;
}

/** The index of the column that holds the tasks, or `all` to join each row's cells. */
export type TaskColumn = number | 'all';

export interface TableDetails {
  columns: TableColumn[];
  taskColumn: TaskColumn;
  /** Why `taskColumn` is only a guess. Absent when the header names it, or the user chose it. */
  columnGuess?: 'no_header' | 'longest_text';
  /** The `title` rows of a table without a header. They are a guess, since each could be a task of one cell. */
  guessedTitleCount: number;
  /** Rows with more cells than the header. All their cells are joined, since any of them may be the task's. */
  overflowRowCount: number;
  /** A quotation mark was not closed, so quotation marks were read as ordinary text. */
  hasUnbalancedQuotes: boolean;
}

export interface Checklist {
  /** Every non-empty line or table row, in order. */
  rows: ParsedRow[];
  table?: TableDetails;
}

export interface ChecklistSource {
  text: string;
  /** Absent for pasted text. */
  fileName?: string;
}
