import { formatCaptureCounts } from '@/lib/captures/count-captures';
import { CONFIRMATION_STATEMENT } from '@/lib/deliverables/sign-off';
import { formatCount, formatInteger } from '@/lib/format/format-count';
import { renderSignatureSvg } from '@/lib/signature/signature-svg';
import { formatUtcOffset } from '@/lib/time/format-time';
import { getSiteTime } from '@/lib/time/timestamp';

import { renderBookmarkAnchor } from './bookmarks';
import { html, renderUserText, type Html, type HtmlContent } from './html';
import { renderField } from './html-parts';
import { SECTION_BOOKMARKS, type Report } from './report-model';

const MAX_LISTED_TASK_COUNT = 10;

/** Always one page: the styles shorten what the first pages print in full. */
export function renderSignOffPage(report: Report): Html {
  const { job, profile, signOff } = report;
  const { id, title } = SECTION_BOOKMARKS.signOff;
  const signedTime = getSiteTime(signOff.signedAt).format('MMM D, YYYY, h:mm A');
  return html`<div class="sign-off">
    <h1>${renderBookmarkAnchor(id, title)}</h1>
    <div class="fields clamped">
      ${renderField('Job', job.title)}${renderField('Customer', job.customerName)}
      ${renderField('Work order', job.workOrderNo)}
    </div>
    <h2>This report contains</h2>
    <div>${describeContents(report)}</div>
    ${renderOpenTasks(report)}
    <div class="signature-box">
      <div>${CONFIRMATION_STATEMENT}</div>
      <div class="signature">${renderSignatureSvg(signOff.strokes)}</div>
      <div class="fields">
        ${renderField('Signed by', signOff.signerName)}
        ${renderField('Signed at', `${signedTime} ${formatUtcOffset(signOff.signedAt)}`)}
        ${renderField('Technician', profile.techName)}
      </div>
    </div>
  </div>`;
}

/** `10 of 12 tasks done, 25 photos, 3 notes and 1 markup.` */
function describeContents({ tasks, openTasks, captureCounts }: Report): string {
  const taskTotal = `${formatInteger(tasks.length - openTasks.length)} of ${formatCount(tasks.length, 'task')} done`;
  const totals = [...(tasks.length > 0 ? [taskTotal] : []), ...formatCaptureCounts(captureCounts)];
  const lastTotal = totals.pop();
  if (lastTotal === undefined) return 'The job’s details, with no tasks, photos, notes or markups.';
  return totals.length > 0 ? `${totals.join(', ')} and ${lastTotal}.` : `${lastTotal}.`;
}

function renderOpenTasks({ openTasks }: Report): HtmlContent {
  if (openTasks.length === 0) return false;
  const unlistedCount = openTasks.length - MAX_LISTED_TASK_COUNT;
  const listedTasks = openTasks
    .slice(0, MAX_LISTED_TASK_COUNT)
    .map((task) => html`<div class="open-task">${renderUserText(task.text)}</div>`);
  return html`<h2>Not done</h2>
    ${listedTasks}
    ${unlistedCount > 0 && html`<div class="muted">and ${formatInteger(unlistedCount)} more, listed under Tasks</div>`}`;
}
