import type { Capture, PhotoCapture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { Task } from '@/lib/storage/schemas/task';
import { getSiteDate } from '@/lib/time/timestamp';
import { GENERAL_LABEL } from '@/lib/work-items/work-item-names';

/** Consecutive captures of one work item on one day. */
export interface CaptureGroup {
  type: 'captures';
  /** The time of the first capture. */
  timestamp: string;
  /** Undefined for General. */
  workItemId: string | undefined;
  /** The work item's name, or GENERAL_LABEL. */
  label: string;
  captures: Capture[];
}

export interface TaskEntry {
  type: 'task';
  timestamp: string;
  task: Task;
}

export interface DocumentEntry {
  type: 'document';
  timestamp: string;
  document: JobDocument;
}

export type TimelineEntry = CaptureGroup | TaskEntry | DocumentEntry;

export interface TimelineDay {
  /** The time of the day's first entry. */
  timestamp: string;
  entries: TimelineEntry[];
}

export interface Timeline {
  days: TimelineDay[];
  /** In time order. */
  photos: PhotoCapture[];
  /** From a photo's id to its number in the report, which counts from 1 in time order. */
  photoNumbers: ReadonlyMap<string, number>;
}

/** Everything that happened on the job, oldest first. The screen and the report both show this. */
export function buildTimeline(record: JobRecord): Timeline {
  const entries = sortByInstant(listEntries(record));
  const photos = entries
    .flatMap((entry) => (entry.type === 'captures' ? entry.captures : []))
    .filter((capture) => capture.type === 'photo');
  return {
    days: groupByDay(entries),
    photos,
    photoNumbers: new Map(photos.map((photo, index) => [photo.id, index + 1])),
  };
}

/** One entry for each document, capture and done task. */
function listEntries({ workItems, documents, captures, tasks }: JobRecord): TimelineEntry[] {
  const names = new Map<string | undefined, string>(workItems.map(({ id, name }) => [id, name]));
  return [
    ...documents.map((document): DocumentEntry => ({
      type: 'document',
      timestamp: document.addedAt,
      document,
    })),
    ...captures.map((capture): CaptureGroup => ({
      type: 'captures',
      timestamp: capture.capturedAt,
      workItemId: capture.workItemId,
      label: names.get(capture.workItemId) ?? GENERAL_LABEL,
      captures: [capture],
    })),
    ...tasks.flatMap((task): TaskEntry[] =>
      task.done && task.doneAt ? [{ type: 'task', timestamp: task.doneAt, task }] : [],
    ),
  ];
}

/** Entries of one instant stay in insertion order. Each timestamp is parsed once, not once a comparison. */
function sortByInstant(entries: readonly TimelineEntry[]): TimelineEntry[] {
  return entries
    .map((entry, index) => ({ entry, index, instant: Date.parse(entry.timestamp) }))
    .sort((first, second) => first.instant - second.instant || first.index - second.index)
    .map(({ entry }) => entry);
}

function groupByDay(entries: readonly TimelineEntry[]): TimelineDay[] {
  const days: TimelineDay[] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    if (day && getSiteDate(day.timestamp) === getSiteDate(entry.timestamp)) appendEntry(day, entry);
    else days.push({ timestamp: entry.timestamp, entries: [entry] });
  }
  return days;
}

function appendEntry(day: TimelineDay, entry: TimelineEntry): void {
  const previous = day.entries.at(-1);
  if (
    entry.type === 'captures' &&
    previous?.type === 'captures' &&
    previous.workItemId === entry.workItemId
  ) {
    previous.captures.push(...entry.captures);
  } else {
    day.entries.push(entry);
  }
}
