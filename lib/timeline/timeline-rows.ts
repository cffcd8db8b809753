import type {
  Capture,
  MarkupCapture,
  PhotoCapture,
  TextCapture,
  VoiceCapture,
} from '@/lib/storage/schemas/capture';
import { compareTimestamps } from '@/lib/time/timestamp';

import type { CaptureGroup, DocumentEntry, TaskEntry, TimelineDay, TimelineEntry } from './build-timeline';

/** A row shows only the time of its first photo, so a later photo than this starts a new row. */
const MAX_PHOTO_ROW_SPAN_MS = 10 * 60 * 1000;

interface RowBase {
  key: string;
  timestamp: string;
}

export interface PhotoRow extends RowBase {
  type: 'photos';
  /** All of one origin. */
  photos: [PhotoCapture, ...PhotoCapture[]];
}

type CaptureRow =
  | PhotoRow
  | (RowBase & { type: 'note'; capture: VoiceCapture | TextCapture })
  | (RowBase & { type: 'markup'; capture: MarkupCapture });

/** A row inside a work item's card. The last one rounds the card's bottom corners. */
export type CardRow = CaptureRow & { groupLabel: string; isLast: boolean };

export type TimelineRow =
  | (RowBase & { type: 'day' })
  | (RowBase & { type: 'heading'; group: CaptureGroup })
  | CardRow
  | (RowBase & TaskEntry)
  | (RowBase & DocumentEntry);

/** Flattens the timeline into rows of bounded size, so that a list can recycle them however large a group is. */
export function buildTimelineRows(days: readonly TimelineDay[], columnCount: number): TimelineRow[] {
  return days.flatMap((day) => {
    const rows = day.entries.flatMap((entry) => buildEntryRows(entry, columnCount));
    // A date can occur twice when the phone crosses time zones, so it cannot be the key.
    return [{ type: 'day', key: `day:${rows[0]?.key}`, timestamp: day.timestamp }, ...rows];
  });
}

/** -1 when no row shows the capture. */
export function findCaptureRowIndex(rows: readonly TimelineRow[], captureId: string): number {
  return rows.findIndex((row) =>
    row.type === 'photos' ? row.photos.some((photo) => photo.id === captureId) : row.key === captureId,
  );
}

function buildEntryRows(entry: TimelineEntry, columnCount: number): TimelineRow[] {
  if (entry.type === 'task') return [{ ...entry, key: entry.task.id }];
  if (entry.type === 'document') return [{ ...entry, key: entry.document.id }];
  const rows = buildCaptureRows(entry.captures, columnCount);
  return [
    { type: 'heading', key: `heading:${rows[0]?.key}`, timestamp: entry.timestamp, group: entry },
    ...rows.map((row, index) => ({ ...row, groupLabel: entry.label, isLast: index === rows.length - 1 })),
  ];
}

function buildCaptureRows(captures: readonly Capture[], columnCount: number): CaptureRow[] {
  const rows: CaptureRow[] = [];
  for (const capture of captures) {
    const base = { key: capture.id, timestamp: capture.capturedAt };
    const previous = rows.at(-1);
    if (capture.type === 'markup') rows.push({ ...base, type: 'markup', capture });
    else if (capture.type !== 'photo') rows.push({ ...base, type: 'note', capture });
    else if (previous?.type === 'photos' && canJoinRow(previous, capture, columnCount))
      previous.photos.push(capture);
    else rows.push({ ...base, type: 'photos', photos: [capture] });
  }
  return rows;
}

function canJoinRow(row: PhotoRow, photo: PhotoCapture, columnCount: number): boolean {
  return (
    row.photos.length < columnCount &&
    row.photos[0].origin === photo.origin &&
    compareTimestamps(photo.capturedAt, row.timestamp) <= MAX_PHOTO_ROW_SPAN_MS
  );
}
