import type { Capture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { findWorkItem } from '@/lib/work-items/work-item-names';

/** Files the capture to General when its work item was deleted while the capture was being made. */
export function addCapture(record: JobRecord, capture: Capture): JobRecord {
  const workItemId = findWorkItem(record, capture.workItemId)?.id;
  return { ...record, captures: [...record.captures, { ...capture, workItemId }] };
}

/** Changes nothing when the capture has been deleted. */
export function updateCapture(
  record: JobRecord,
  captureId: string,
  update: (capture: Capture) => Capture,
): JobRecord {
  return {
    ...record,
    captures: record.captures.map((capture) => (capture.id === captureId ? update(capture) : capture)),
  };
}

/** A blank `caption` removes the caption. */
export function setCaption(record: JobRecord, captureId: string, caption: string): JobRecord {
  return updateCapture(record, captureId, (capture) => ({
    ...capture,
    caption: caption.trim() || undefined,
  }));
}

/** A `workItemId` that is undefined or unknown moves the captures to General. */
export function moveCaptures(
  record: JobRecord,
  captureIds: readonly string[],
  workItemId: string | undefined,
): JobRecord {
  const movedIds = new Set(captureIds);
  const destinationId = findWorkItem(record, workItemId)?.id;
  return {
    ...record,
    captures: record.captures.map((capture) =>
      movedIds.has(capture.id) ? { ...capture, workItemId: destinationId } : capture,
    ),
  };
}

/** A markup's draft goes with it, because saving the draft would bring the markup back. */
export function deleteCaptures(record: JobRecord, captureIds: readonly string[]): JobRecord {
  const deletedIds = new Set(captureIds);
  return {
    ...record,
    captures: record.captures.filter((capture) => !deletedIds.has(capture.id)),
    markupDrafts: record.markupDrafts.filter((draft) => !deletedIds.has(draft.id)),
  };
}
