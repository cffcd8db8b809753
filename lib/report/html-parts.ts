import { formatDateTime, formatTime, formatUtcOffset } from '@/lib/time/format-time';

import { html, renderUserText, type Html, type HtmlContent } from './html';
import type { Report } from './report-model';

export interface Column {
  title: string;
  /** In points. Columns without a width share the rest. */
  width?: number;
  isRightAligned?: boolean;
}

/** A labelled value, or nothing when the value is absent. */
export function renderField(label: string, value: HtmlContent): HtmlContent {
  if (!value) return false;
  return html`<div class="field">
    <div class="label">${label}</div>
    <div class="value">${renderUserText(value)}</div>
  </div>`;
}

export function renderTime(timestamp: string, report: Report): HtmlContent {
  return [formatTime(timestamp), renderUtcOffset(timestamp, report)];
}

export function renderDateTime(timestamp: string, report: Report): HtmlContent {
  return [formatDateTime(timestamp, report.signOff.signedAt), renderUtcOffset(timestamp, report)];
}

/** Nothing for the offset that the report's header names. */
function renderUtcOffset(timestamp: string, report: Report): HtmlContent {
  const offset = formatUtcOffset(timestamp);
  return offset !== report.siteUtcOffset && html` <span class="offset">${offset}</span>`;
}

/**
 * Rows are blocks, because WebKit splits a table row across pages. It also ignores `break-after`, so the
 * heading shares an unbreakable block with the first row.
 */
export function renderTable(
  heading: HtmlContent,
  columns: readonly Column[],
  rows: readonly HtmlContent[][],
): HtmlContent {
  const [firstRow, ...otherRows] = rows.map((cells) => renderRow('row', columns, cells));
  if (!firstRow) return false;
  const titles = columns.map((column) => column.title);
  return html`<div class="unbreakable">
      <h2>${heading}</h2>
      ${renderRow('row label', columns, titles)}${firstRow}
    </div>
    ${otherRows}`;
}

function renderRow(className: string, columns: readonly Column[], cells: readonly HtmlContent[]): Html {
  const cellElements = columns.map(({ width, isRightAligned }, index) => {
    const style = `flex:${width ? `0 0 ${width}pt` : 1}${isRightAligned ? ';text-align:right' : ''}`;
    return html`<div style="${style}">${cells[index]}</div>`;
  });
  return html`<div class="${className}">${cellElements}</div>`;
}
