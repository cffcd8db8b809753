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
 * Chromium repeats `heading` on each page that the section reaches; see `.section` in the styles. `title`
 * precedes it once. WebKit ignores `break-after`, so both share an unbreakable block with the first of `parts`.
 */
export function renderSection(
  heading: HtmlContent,
  [firstPart = false, ...otherParts]: readonly HtmlContent[],
  title: HtmlContent = false,
): Html {
  return html`<div class="section">
    <div class="section-start unbreakable">
      ${title && html`<div class="section-title">${title}</div>`}
      <div class="section-heading">${heading}</div>
      ${firstPart}
    </div>
    ${otherParts}
  </div>`;
}

/** Rows are blocks, because WebKit splits a table row across pages. */
export function renderTable(
  heading: HtmlContent,
  columns: readonly Column[],
  rows: readonly HtmlContent[][],
  marker: HtmlContent = false,
): HtmlContent {
  if (rows.length === 0) return false;
  const titles = columns.map((column) => column.title);
  return renderSection(
    html`<h2>${heading}</h2>
      ${renderRow('row label', columns, titles)}`,
    rows.map((cells) => renderRow('row', columns, cells)),
    marker,
  );
}

function renderRow(className: string, columns: readonly Column[], cells: readonly HtmlContent[]): Html {
  const cellElements = columns.map(({ width, isRightAligned }, index) => {
    const style = `flex:${width ? `0 0 ${width}pt` : 1}${isRightAligned ? ';text-align:right' : ''}`;
    return html`<div style="${style}">${cells[index]}</div>`;
  });
  return html`<div class="${className}">${cellElements}</div>`;
}
