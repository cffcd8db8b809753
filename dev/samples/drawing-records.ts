import { buildDocument, buildMarkup, buildMarkupSummary } from '@/dev/record-builders';
import type { MarkupCapture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';

/** A drawing set with the id `plan`. The preview generates its pages. */
export function buildDrawingSet(pageCount: number): JobDocument {
  return buildDocument({
    id: 'plan',
    kind: 'plan',
    fileName: 'Harbor Dental drawings.pdf',
    localUri: 'jobs/job-1/plan.pdf',
    thumbnailUri: 'jobs/job-1/plan-thumbnail.jpg',
    bytes: pageCount * 155_000,
    pageCount,
  });
}

export function buildPageMarkup(drawingSet: JobDocument, pageIndex: number): MarkupCapture {
  const { id, localUri, pageCount = 1 } = drawingSet;
  return buildMarkup({
    source: { type: 'pdf', uri: localUri, name: 'Harbor Dental drawings', pageIndex, pageCount },
    sourceDocumentId: id,
    summary: buildMarkupSummary({ annotationCount: 15 }),
  });
}
