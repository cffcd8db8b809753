import { getMarkupTitle } from '@/lib/captures/capture-labels';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { compareTimestamps } from '@/lib/time/timestamp';

import { listMarkups } from './markup-target';

/** A markup that can be reopened: saved, saved with a newer draft, or only a draft. */
export interface MarkupEntry {
  id: string;
  title: string;
  sourceDocumentId?: string;
  sourceUri: string;
  pageIndex: number;
  annotationCount: number;
  changedAt: string;
  hasDraft: boolean;
  /** Absent until the first save. */
  thumbnailUri?: string;
}

/** Unsaved work first, then the latest change first. */
export function listMarkupEntries(record: JobRecord): MarkupEntry[] {
  const markups = listMarkups(record);
  const draftIds = new Set(record.markupDrafts.map(({ id }) => id));
  const drafts = record.markupDrafts.map((draft) => ({
    ...draft,
    changedAt: draft.updatedAt,
    thumbnailUri: markups.find(({ id }) => id === draft.id)?.thumbnailUri,
  }));
  const savedMarkups = markups
    .filter(({ id }) => !draftIds.has(id))
    .map((markup) => ({ ...markup, changedAt: markup.editedAt ?? markup.capturedAt }));

  return [...drafts, ...savedMarkups]
    .map(({ id, source, sourceDocumentId, summary, changedAt, thumbnailUri }) => ({
      id,
      title: getMarkupTitle({ source }),
      sourceDocumentId,
      sourceUri: source.uri,
      pageIndex: source.pageIndex,
      annotationCount: summary.annotationCount,
      changedAt,
      hasDraft: draftIds.has(id),
      thumbnailUri,
    }))
    .sort(
      (first, second) =>
        Number(second.hasDraft) - Number(first.hasDraft) ||
        compareTimestamps(second.changedAt, first.changedAt),
    );
}
