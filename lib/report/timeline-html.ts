import { getMarkupTitle, getPhotoOriginLabel } from '@/lib/captures/capture-labels';
import { formatCount } from '@/lib/format/format-count';
import { fitSize } from '@/lib/geometry/sizes';
import type { Size } from '@/lib/geometry/types';
import { getNoteText } from '@/lib/notes/note-edits';
import type { MarkupCapture, TextCapture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { DocumentKind, JobDocument } from '@/lib/storage/schemas/document';
import type { StoredImage } from '@/lib/storage/schemas/primitives';
import { formatDuration } from '@/lib/time/format-time';

import { renderBookmarkAnchor, renderBookmarkMarker } from './bookmarks';
import { html, renderUserText, type Html, type HtmlContent } from './html';
import { renderDateTime, renderSection, renderTime } from './html-parts';
import { renderLegend } from './legend-html';
import { countColumns, getCellWidth } from './photo-layout';
import { getDayTitle, type Report } from './report-model';
import type {
  GroupBlock,
  GroupPart,
  PhotoCell,
  PhotoSegment,
  TimelineBlock,
  WorkItemHeading,
} from './timeline-blocks';

/** The `src` of each stored image, by its path. */
export type ImageSources = ReadonlyMap<string, string>;

interface TimelineContext {
  report: Report;
  imageSources: ImageSources;
}

/** Room above a markup for the day, the work item and the title, with a line to spare for each. */
const MARKUP_TEXT_HEIGHT_PT = 116;
/** The border and padding of `.drawing`, on both sides. */
const MARKUP_FRAME_PT = 3;
/** A longer note would leave too much of a page empty if it had to stay whole. */
const MAX_UNBREAKABLE_NOTE_LENGTH = 1200;

const DOCUMENT_LABELS = {
  work_order: 'Work order attached',
  plan: 'Drawing attached',
  other: 'Document attached',
} satisfies Record<DocumentKind, string>;

export function renderTimeline(report: Report, imageSources: ImageSources): HtmlContent {
  return report.days.map((day) => {
    const title = getDayTitle(day, report.signOff.signedAt);
    const dayHeading = html`<h2>${renderBookmarkAnchor(day.bookmarkId, title)}</h2>`;
    return day.blocks.map((block, index) =>
      renderBlock(block, index === 0 && dayHeading, { report, imageSources }),
    );
  });
}

/** A heading goes inside the block after it, because WebKit ignores `break-after`. */
function renderBlock(block: TimelineBlock, dayHeading: HtmlContent, context: TimelineContext): HtmlContent {
  switch (block.type) {
    case 'task': {
      const text = ['Task done: ', renderUserText(block.task.text)];
      return keepTogether([dayHeading, renderEntry(block.timestamp, text, context)]);
    }
    case 'document':
      return keepTogether([
        dayHeading,
        renderEntry(block.timestamp, renderDocument(block.document), context),
      ]);
    case 'photos':
      return keepTogether([dayHeading, renderSegments(block.segments, context)]);
    case 'group':
      return renderGroup(block, dayHeading, context);
  }
}

function renderGroup(
  { heading, parts }: GroupBlock,
  dayHeading: HtmlContent,
  context: TimelineContext,
): Html {
  const pieces = parts.flatMap((part, index) =>
    renderGroupPart(part, index > 0 ? heading.name : undefined, context),
  );
  return renderSection(renderHeading(heading), pieces, [
    dayHeading,
    renderBookmarkMarker(heading.bookmarkId),
  ]);
}

/** The first piece is the one that a heading stays with. `workItemName` is given for a part away from it. */
function renderGroupPart(
  part: GroupPart,
  workItemName: string | undefined,
  context: TimelineContext,
): HtmlContent[] {
  switch (part.type) {
    case 'photo_row':
      return [keepTogether(renderPhotoRow(part.cells, workItemName, context))];
    case 'note': {
      const note = renderNote(part.note, context);
      const { length } = getNoteText(part.note) ?? '';
      return length > MAX_UNBREAKABLE_NOTE_LENGTH ? [false, note] : [keepTogether(note)];
    }
    case 'markup':
      return [
        keepTogether(renderMarkup(part.markup, context)),
        renderCaption(part.markup.caption),
        renderLegend(part.legend),
        renderCloseUps(part.markup, context),
      ];
  }
}

function keepTogether(content: HtmlContent): Html {
  return html`<div class="unbreakable">${content}</div>`;
}

function renderHeading(heading: WorkItemHeading): Html {
  const location =
    heading.location !== undefined &&
    html` <span class="location">· ${renderUserText(heading.location)}</span>`;
  return html`<h3>${renderUserText(heading.name)}${location}</h3>`;
}

function renderEntry(timestamp: string, content: HtmlContent, context: TimelineContext): Html {
  return html`<div class="entry">
    <div class="entry-time"><b>${renderTime(timestamp, context.report)}</b></div>
    <div>${content}</div>
  </div>`;
}

function renderCaption(caption: string | undefined): HtmlContent {
  return caption ? html`<div class="muted">${renderUserText(caption)}</div>` : false;
}

function renderDocument({ kind, fileName, pageCount }: JobDocument): HtmlContent {
  const pages = pageCount !== undefined && ` (${formatCount(pageCount, 'page')})`;
  return [`${DOCUMENT_LABELS[kind]}: `, renderUserText(fileName), pages];
}

function renderNote(note: VoiceCapture | TextCapture, context: TimelineContext): Html {
  const label = note.type === 'text' ? 'Note' : `Voice note, ${formatDuration(note.durationMs)}`;
  const text = getNoteText(note);
  const content = html`<div class="note">
    <div class="muted">${label}${note.caption ? [' · ', renderUserText(note.caption)] : false}</div>
    ${text ? renderUserText(text) : html`<i>No transcript</i>`}
  </div>`;
  return renderEntry(note.capturedAt, content, context);
}

function renderSegments(segments: readonly PhotoSegment[], context: TimelineContext): Html {
  const { contentSize } = context.report;
  const headings = segments.map(
    ({ heading, cells }) =>
      html`<div style="width:${getCellWidth(countColumns(cells), contentSize)}pt">
        ${renderBookmarkMarker(heading.bookmarkId)}${renderHeading(heading)}
      </div>`,
  );
  const cells = segments.flatMap((segment) => segment.cells);
  return html`<div class="photo-headings">${headings}</div>
    ${renderPhotoRow(cells, undefined, context)}`;
}

/** `workItemName` stands in for the repeated heading on a printer that repeats none. */
function renderPhotoRow(
  cells: readonly PhotoCell[],
  workItemName: string | undefined,
  context: TimelineContext,
): Html {
  const photos = cells.map((cell, index) =>
    renderPhoto(cell, index === 0 ? workItemName : undefined, context),
  );
  return html`<div class="photos">${photos}</div>`;
}

function renderPhoto(
  { photo, number, size, columnCount }: PhotoCell,
  workItemName: string | undefined,
  context: TimelineContext,
): Html {
  const originLabel = getPhotoOriginLabel(photo);
  return html`<div style="width:${getCellWidth(columnCount, context.report.contentSize)}pt">
    ${renderImage(photo.reportImage, size, context)}
    <div>
      <b>${renderTime(photo.capturedAt, context.report)}</b> · Photo ${number}
      ${workItemName !== undefined && html`<span class="row-work-item muted">· ${renderUserText(workItemName)}</span>`}
      ${originLabel !== undefined && html`<span class="muted">· <span class="origin">${originLabel}</span></span>`}
    </div>
    ${renderCaption(photo.caption)}
  </div>`;
}

function renderMarkup(markup: MarkupCapture, context: TimelineContext): HtmlContent {
  const { id, capturedAt, editedAt, flattenedImage } = markup;
  const editedTime = editedAt && renderDateTime(editedAt, context.report);
  const title = [
    renderBookmarkAnchor(id, ['Markup: ', renderUserText(getMarkupTitle(markup))]),
    editedTime && html` <span class="muted">· Edited ${editedTime}</span>`,
  ];
  return [renderEntry(capturedAt, title, context), renderDrawing(flattenedImage, context)];
}

function renderCloseUps(markup: MarkupCapture, context: TimelineContext): HtmlContent {
  const { closeUpImages } = markup;
  return closeUpImages.map((image, index) => {
    const position = closeUpImages.length > 1 && ` ${index + 1} of ${closeUpImages.length}`;
    const heading = html`<h2>Close-up${position} · ${renderUserText(getMarkupTitle(markup))}</h2>`;
    return keepTogether([heading, renderDrawing(image, context)]);
  });
}

function renderDrawing(image: StoredImage, context: TimelineContext): Html {
  const { width, height } = context.report.contentSize;
  const size = fitSize(image, { width: width - MARKUP_FRAME_PT, height: height - MARKUP_TEXT_HEIGHT_PT });
  return html`<div class="drawing-block">
    <div class="drawing" style="width:${(size.width + MARKUP_FRAME_PT).toFixed(2)}pt">
      ${renderImage(image, size, context)}
    </div>
  </div>`;
}

/** The size is explicit because a placeholder has another aspect ratio. `object-fit` would crop it. */
function renderImage(image: StoredImage, { width, height }: Size, { imageSources }: TimelineContext): Html {
  const style = `width:${width.toFixed(2)}pt;height:${height.toFixed(2)}pt`;
  return html`<img src="${imageSources.get(image.uri)}" style="${style}" alt="" />`;
}
