import { joinFirstItems } from '@/lib/format/join-first-items';
import type { Size } from '@/lib/geometry/types';
import { getWorkItemLocations, type WorkItemLocation } from '@/lib/markup/work-item-locations';
import type { MarkupCapture, PhotoCapture, TextCapture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { CaptureGroup, DocumentEntry, TaskEntry, Timeline } from '@/lib/timeline/build-timeline';
import { areNamesEqual } from '@/lib/work-items/work-item-names';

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

/** A work item whose photos fit in one row. */
export interface PhotoSegment {
  heading: WorkItemHeading;
  cells: PhotoCell[];
}

export type GroupPart =
  | { type: 'photo_row'; cells: PhotoCell[] }
  | { type: 'note'; note: VoiceCapture | TextCapture }
  | { type: 'markup'; markup: MarkupCapture; legend: MarkupLegend };

/** Consecutive captures of one work item, which can run over several pages. */
export interface GroupBlock {
  type: 'group';
  heading: WorkItemHeading;
  parts: GroupPart[];
}

export type TimelineBlock =
  TaskEntry | DocumentEntry | GroupBlock | { type: 'photos'; segments: PhotoSegment[] };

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
      entries.map((entry) => (entry.type === 'captures' ? buildGroupBlock(entry, context) : entry)),
    ),
  }));
}

function buildGroupBlock(group: CaptureGroup, context: BlockContext): GroupBlock {
  const { timeline, contentSize, workItemIndex } = context;
  const parts: GroupPart[] = [];
  for (const capture of group.captures) {
    if (capture.type === 'markup') {
      parts.push({
        type: 'markup',
        markup: capture,
        legend: buildMarkupLegend(capture.summary, workItemIndex),
      });
    } else if (capture.type === 'photo') {
      const layout = layOutPhoto(capture.reportImage, timeline.photos.length, contentSize);
      const cell = { ...layout, photo: capture, number: timeline.photoNumbers.get(capture.id) ?? 0 };
      const lastPart = parts.at(-1);
      if (lastPart?.type === 'photo_row' && canShareRow([...lastPart.cells, cell])) lastPart.cells.push(cell);
      else parts.push({ type: 'photo_row', cells: [cell] });
    } else {
      parts.push({ type: 'note', note: capture });
    }
  }
  return { type: 'group', heading: buildHeading(group, context), parts };
}

/** Puts work items side by side when each is one short row, as 48 drops with a photo each are. */
function joinShortRows(blocks: readonly TimelineBlock[]): TimelineBlock[] {
  const joinedBlocks: TimelineBlock[] = [];
  for (const block of blocks) {
    const segment = toPhotoSegment(block);
    const lastBlock = joinedBlocks.at(-1);
    if (!segment) {
      joinedBlocks.push(block);
    } else if (
      lastBlock?.type === 'photos' &&
      canShareRow([...lastBlock.segments, segment].flatMap(({ cells }) => cells))
    ) {
      lastBlock.segments.push(segment);
    } else {
      joinedBlocks.push({ type: 'photos', segments: [segment] });
    }
  }
  return joinedBlocks;
}

function toPhotoSegment(block: TimelineBlock): PhotoSegment | undefined {
  if (block.type !== 'group' || block.parts.length > 1) return undefined;
  const [part] = block.parts;
  return part?.type === 'photo_row' ? { heading: block.heading, cells: part.cells } : undefined;
}

function buildHeading(group: CaptureGroup, context: BlockContext): WorkItemHeading {
  const locations = context.locationsByWorkItemId.get(group.workItemId) ?? [];
  return {
    bookmarkId: `work-item-${group.captures[0]?.id}`,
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
    return areNamesEqual(ranges, workItemName) ? `on ${sourceName}` : `${ranges} on ${sourceName}`;
  });
  return joinFirstItems(descriptions, MAX_HEADING_ITEM_COUNT);
}
