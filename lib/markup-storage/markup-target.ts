import { getDocumentFile, getDocumentTitle } from '@/lib/documents/document-labels';
import type { MarkupCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { MarkupDraft, MarkupSource } from '@/lib/storage/schemas/markup';

const UNCAPTIONED_PHOTO_NAME = 'Photo';

export type NewMarkupTarget = { documentId: string; pageIndex: number } | { photoId: string };

/** What the editor's route names: a saved markup or a draft by its id, or else the page for a new one. */
export interface MarkupRequest {
  markupId: string;
  documentId?: string;
  pageIndex?: number;
  photoId?: string;
}

/** What a markup is drawn on, and where its latest annotations are. */
export interface MarkupOrigin {
  id: string;
  source: MarkupSource;
  sourceDocumentId?: string;
  /** The work item of the photo under the markup, or else `getDrawingWorkItemId`. */
  workItemId?: string;
  /** Absent for a new markup. */
  annotationsUri?: string;
  isDraft: boolean;
}

export function listMarkups(record: JobRecord): MarkupCapture[] {
  return record.captures.filter((capture) => capture.type === 'markup');
}

export function findMarkup(record: JobRecord, markupId: string): MarkupCapture | undefined {
  return listMarkups(record).find(({ id }) => id === markupId);
}

/** A draft wins over the saved markup that it edits. Undefined when the request names nothing in the job. */
export function findMarkupOrigin(record: JobRecord, request: MarkupRequest): MarkupOrigin | undefined {
  const draft = record.markupDrafts.find(({ id }) => id === request.markupId);
  const stored = draft ?? findMarkup(record, request.markupId);
  const source = stored?.source ?? createMarkupSource(record, request);
  if (source === undefined) return undefined;
  const photo = record.captures.find(
    (capture) => capture.type === 'photo' && capture.localUri === source.uri,
  );
  return {
    id: request.markupId,
    source,
    sourceDocumentId: stored ? stored.sourceDocumentId : request.documentId,
    workItemId: photo ? photo.workItemId : getDrawingWorkItemId(record, draft),
    annotationsUri: stored?.annotationsUri,
    isDraft: draft !== undefined,
  };
}

/**
 * The active work item, unless a device or a pin of `draft` links to it. Photographing a location
 * leaves its work item active, and a whole drawing does not belong under it.
 */
function getDrawingWorkItemId(record: JobRecord, draft: MarkupDraft | undefined): string | undefined {
  const { activeWorkItemId } = record.job;
  const devices = [...listMarkups(record), ...record.markupDrafts].flatMap(({ summary }) => summary.devices);
  const locations = [...devices, ...(draft?.summary.pins ?? [])];
  return locations.some(({ workItemId }) => workItemId === activeWorkItemId) ? undefined : activeWorkItemId;
}

/** The draft of a markup on this page that has never been saved. */
export function findNewMarkupDraft(record: JobRecord, target: NewMarkupTarget): MarkupDraft | undefined {
  const source = createMarkupSource(record, target);
  return record.markupDrafts.find(
    (draft) =>
      draft.source.uri === source?.uri &&
      draft.source.pageIndex === source.pageIndex &&
      findMarkup(record, draft.id) === undefined,
  );
}

function createMarkupSource(
  record: JobRecord,
  { documentId, pageIndex = 0, photoId }: Omit<MarkupRequest, 'markupId'>,
): MarkupSource | undefined {
  const jobDocument = record.documents.find(({ id }) => id === documentId);
  if (jobDocument) {
    const { type, path } = getDocumentFile(jobDocument);
    // A locked PDF has no stored page count. Loading the markup sets the real one.
    const pageCount = jobDocument.pageCount ?? 1;
    return { type, uri: path, name: getDocumentTitle(jobDocument), pageIndex, pageCount };
  }
  const photo = record.captures.find(({ id }) => id === photoId);
  if (photo?.type !== 'photo') return undefined;
  const name = photo.caption ?? UNCAPTIONED_PHOTO_NAME;
  return { type: 'image', uri: photo.localUri, name, pageIndex: 0, pageCount: 1 };
}
