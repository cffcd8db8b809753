import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { buildTimeline } from '@/lib/timeline/build-timeline';

import { listMarkupEntries, type MarkupEntry } from './markup-entries';

export const PHOTOS_PER_ROW = 4;

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface NumberedPhoto {
  photo: PhotoCapture;
  number: number;
}

export type SourceRow = { key: string } & (
  | { type: 'heading'; title: string }
  | ({ type: 'markup'; entry: MarkupEntry } & CardPosition)
  | ({ type: 'document'; jobDocument: JobDocument } & CardPosition)
  | { type: 'photos'; photos: NumberedPhoto[] }
);

/** Everything in the job that can be marked up: its markups, its documents with drawings first, its photos. */
export function buildSourceRows(record: JobRecord): SourceRow[] {
  const markupRows = listMarkupEntries(record).map((entry, index, entries): SourceRow => ({
    type: 'markup',
    key: entry.id,
    entry,
    ...getCardPosition(index, entries.length),
  }));
  const documentRows = [...record.documents]
    .sort((first, second) => Number(second.kind === 'plan') - Number(first.kind === 'plan'))
    .map((jobDocument, index, documents): SourceRow => ({
      type: 'document',
      key: jobDocument.id,
      jobDocument,
      ...getCardPosition(index, documents.length),
    }));
  return [
    ...addHeading('Continue a markup', markupRows),
    ...addHeading('Drawings and documents', documentRows),
    ...addHeading('Photos', buildPhotoRows(record)),
  ];
}

/** The newest first, because the photo to mark up is usually the one just taken. */
function buildPhotoRows(record: JobRecord): SourceRow[] {
  const photos = buildTimeline(record)
    .photos.map((photo, index) => ({ photo, number: index + 1 }))
    .reverse();
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) => ({
    type: 'photos',
    key: `photos-${rowIndex}`,
    photos: photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
  }));
}

function addHeading(title: string, rows: SourceRow[]): SourceRow[] {
  return rows.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...rows];
}

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}
