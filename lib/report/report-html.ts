import { INK_COLORS, LIGHT_COLORS, PAGE_COLOR } from '@/constants/theme';
import type { Task } from '@/lib/storage/schemas/task';
import { getSiteTime } from '@/lib/time/timestamp';

import { renderBookmarkAnchor, renderBookmarkMarker } from './bookmarks';
import { html, renderUserText, type Html, type HtmlContent } from './html';
import { renderDateTime, renderField, renderTable, type Column } from './html-parts';
import { getLetterhead } from './letterhead';
import { SECTION_BOOKMARKS, type Report } from './report-model';
import { renderStyles } from './report-styles';
import { renderSignOffPage } from './sign-off-html';
import { renderTimeline, type ImageSources } from './timeline-html';

const TASK_COLUMNS: Column[] = [
  { title: '', width: 12 },
  { title: 'Task' },
  { title: 'Done', width: 120, isRightAligned: true },
];

const DONE_ICON = html`<svg class="icon" viewBox="0 0 24 24">
  <circle cx="12" cy="12" r="10" fill="${INK_COLORS.green}" />
  <path d="M7 12.5l3.5 3.5L17 9" fill="none" stroke="${PAGE_COLOR}" stroke-width="2.5" />
</svg>`;

const OPEN_ICON = html`<svg class="icon" viewBox="0 0 24 24">
  <circle cx="12" cy="12" r="9" fill="none" stroke="${LIGHT_COLORS.outline}" stroke-width="2" />
</svg>`;

/** The whole report. It can load nothing but data URIs, and runs no script. */
export function buildReportHtml(report: Report, imageSources: ImageSources): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="format-detection" content="telephone=no" />
        ${renderStyles(report.contentSize)}
      </head>
      <body>
        ${renderLetterhead(report)}${renderSummary(report)}${renderTasks(report)}
        ${renderTimeline(report, imageSources)}${renderSignOffPage(report)}
      </body>
    </html>`.source;
}

function renderLetterhead({ profile, logoSource, signOff }: Report): Html {
  const letterhead = getLetterhead(profile);
  const reportTitle = 'Closeout report';
  return html`<div class="letterhead">
    ${logoSource !== undefined && html`<img class="logo" src="${logoSource}" alt="" />`}
    <div class="company">
      <div class="company-name">${renderUserText(letterhead?.title ?? reportTitle)}</div>
      <div class="muted">${renderUserText(letterhead?.subtitle ?? '')}</div>
    </div>
    <div class="report-date">
      <div class="label">${letterhead ? reportTitle : 'Date'}</div>
      <div class="value">${getSiteTime(signOff.signedAt).format('MMMM D, YYYY')}</div>
    </div>
  </div>`;
}

function renderSummary(report: Report): Html {
  const { job, days, signOff, siteUtcOffset } = report;
  const firstTimestamp = days[0]?.timestamp;
  const signedTime = renderDateTime(signOff.signedAt, report);
  return html`<h1>${renderBookmarkAnchor(SECTION_BOOKMARKS.summary.id, renderUserText(job.title))}</h1>
    <div class="fields">
      ${renderField('Customer', job.customerName)}${renderField('Site', job.siteAddress)}
      ${renderField('Work order', job.workOrderNo)}
    </div>
    <div class="fields">
      ${renderField('First entry', firstTimestamp && renderDateTime(firstTimestamp, report))}
      ${renderField('Signed', signedTime)}${renderField('Times shown in', `Site time (${siteUtcOffset})`)}
    </div>
    ${renderTotals(report)}`;
}

function renderTotals({ totals }: Report): HtmlContent {
  const figures = totals
    .filter(({ count }) => count > 0)
    .map(({ value, label }) => html`<div><b>${value}</b> ${label.toLowerCase()}</div>`);
  return figures.length > 0 && html`<div class="totals">${figures}</div>`;
}

function renderTasks(report: Report): HtmlContent {
  const { id, title } = SECTION_BOOKMARKS.tasks;
  const rows = report.tasks.map((task) => [
    task.done ? DONE_ICON : OPEN_ICON,
    renderUserText(task.text),
    renderTaskStatus(task, report),
  ]);
  return renderTable(title, TASK_COLUMNS, rows, renderBookmarkMarker(id));
}

function renderTaskStatus({ done, doneAt }: Task, report: Report): HtmlContent {
  if (!done) return html`<b class="warning">Not done</b>`;
  return doneAt ? renderDateTime(doneAt, report) : 'Done';
}
