import { joinFirstItems } from '@/lib/format/join-first-items';
import type { Size } from '@/lib/geometry/types';
import { getWorkItemLocations, type WorkItemLocation } from '@/lib/markup/work-item-locations';
import type { MarkupCapture, PhotoCapture, TextCapture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { CaptureGroup, DocumentEntry, TaskEntry, Timeline } from '@/lib/timeline/build-timeline';

import { listLabelRanges } from './format-ranges';
import {
  buildMarkupLegend,
  buildWorkItemIndex,
  type MarkupLegend,
  type WorkItemIndex,
} from './markup-legend';
import { canShareRow, layOutPhoto, type PhotoLayout } from './photo-layout';

/** Of drawings in a heading, and of label ranges on each. */
const MAX_HEADING_ITEM_COUNT = 3;

export interface WorkItemHeading {
  bookmarkId: string;
  name: string;
  /** `pin 1 on Level 2 plan` */
  location: string | undefined;
}

export interface PhotoCell extends PhotoLayout {
  photo: PhotoCapture;
  number: number;
}

/** The photos of one work item in a row. Only the first block of a work item has its heading. */
export interface PhotoSegment {
  heading?: WorkItemHeading;
  cells: PhotoCell[];
}

/** What prints as one piece of the timeline. */
export type TimelineBlock =
  | TaskEntry
  | DocumentEntry
  | { type: 'photos'; segments: PhotoSegment[] }
  | { type: 'note'; heading?: WorkItemHeading; note: VoiceCapture | TextCapture }
  | { type: 'markup'; heading?: WorkItemHeading; markup: MarkupCapture; legend: MarkupLegend };

export interface ReportDay {
  bookmarkId: string;
  timestamp: string;
  blocks: TimelineBlock[];
}

interface BlockContext {
  timeline: Timeline;
  contentSize: Size;
  workItemIndex: WorkItemIndex;
  locationsByWorkItemId: ReadonlyMap<string | undefined, WorkItemLocation[]>;
}

export function buildReportDays(record: JobRecord, timeline: Timeline, contentSize: Size): ReportDay[] {
  const context: BlockContext = {
    timeline,
    contentSize,
    workItemIndex: buildWorkItemIndex(record, timeline),
    locationsByWorkItemId: getWorkItemLocations(record),
  };
  return timeline.days.map(({ timestamp, entries }, dayIndex) => ({
    bookmarkId: `day-${dayIndex}`,
    timestamp,
    blocks: joinShortRows(
      entries.map((entry) => (entry.type === 'captures' ? buildGroupBlocks(entry, context) : [entry])),
    ),
  }));
}

function buildGroupBlocks(group: CaptureGroup, context: BlockContext): TimelineBlock[] {
  const { timeline, contentSize, workItemIndex } = context;
  const blocks: TimelineBlock[] = [];
  for (const capture of group.captures) {
    const heading = blocks.length === 0 ? buildHeading(group, capture.id, context) : undefined;
    if (capture.type === 'markup') {
      const legend = buildMarkupLegend(capture.summary, workItemIndex);
      blocks.push({ type: 'markup', heading, markup: capture, legend });
    } else if (capture.type === 'photo') {
      const layout = layOutPhoto(capture.reportImage, timeline.photos.length, contentSize);
      const cell = { ...layout, photo: capture, number: timeline.photoNumbers.get(capture.id) ?? 0 };
      const rowCells = getPhotoSegments(blocks.at(-1))[0]?.cells;
      if (rowCells && canShareRow([...rowCells, cell])) rowCells.push(cell);
      else blocks.push({ type: 'photos', segments: [{ heading, cells: [cell] }] });
    } else {
      blocks.push({ type: 'note', heading, note: capture });
    }
  }
  return blocks;
}

/** Puts work items side by side when each is one short row, as 48 drops with a photo each are. */
function joinShortRows(blocksByEntry: readonly TimelineBlock[][]): TimelineBlock[] {
  const blocks: TimelineBlock[] = [];
  let openRow: PhotoSegment[] = [];
  for (const entryBlocks of blocksByEntry) {
    const segments = entryBlocks.length === 1 ? getPhotoSegments(entryBlocks[0]) : [];
    const canJoin = openRow.length > 0 && segments.length > 0;
    if (canJoin && canShareRow([...openRow, ...segments].flatMap((segment) => segment.cells))) {
      openRow.push(...segments);
    } else {
      blocks.push(...entryBlocks);
      openRow = segments;
    }
  }
  return blocks;
}

function getPhotoSegments(block: TimelineBlock | undefined): PhotoSegment[] {
  return block?.type === 'photos' ? block.segments : [];
}

function buildHeading(group: CaptureGroup, firstCaptureId: string, context: BlockContext): WorkItemHeading {
  const locations = context.locationsByWorkItemId.get(group.workItemId) ?? [];
  return {
    bookmarkId: `work-item-${firstCaptureId}`,
    name: group.label,
    location: formatLocations(locations, group.label) || undefined,
  };
}

/** A device that gave its label to the work item is not named twice: `D-07 · on Level 2 plan`. */
function formatLocations(locations: readonly WorkItemLocation[], workItemName: string): string {
  const sourceNames = new Set(locations.map(({ sourceName }) => sourceName));
  const descriptions = [...sourceNames].map((sourceName) => {
    const labels = locations
      .filter((location) => location.sourceName === sourceName)
      .map(({ label }) => label);
    const ranges = joinFirstItems(listLabelRanges(labels), MAX_HEADING_ITEM_COUNT);
    const isWorkItemName = ranges.toLowerCase() === workItemName.toLowerCase();
    return isWorkItemName ? `on ${sourceName}` : `${ranges} on ${sourceName}`;
  });
  return joinFirstItems(descriptions, MAX_HEADING_ITEM_COUNT);
}
