import type { Capture } from './schemas/capture';
import type { JobRecord } from './schemas/job-record';

export const JOBS_DIRECTORY = 'jobs';
export const PROFILE_DIRECTORY = 'profile';

export function getJobDirectory(jobId: string): string {
  return `${JOBS_DIRECTORY}/${jobId}`;
}

export function getRecoveryCopyPath(jobId: string): string {
  return `${getJobDirectory(jobId)}/record.json`;
}

/** Every file that the record refers to. A file that leaves this set is deleted. */
export function collectFilePaths(record: JobRecord): Set<string> {
  const paths = [
    ...record.documents.flatMap(({ localUri, thumbnailUri }) => [localUri, thumbnailUri]),
    ...record.captures.flatMap(listCapturePaths),
    ...record.markupDrafts.flatMap((draft) => [draft.source.uri, draft.annotationsUri]),
    ...record.signatures.map((signature) => signature.imageUri),
    ...record.deliverables.map((deliverable) => deliverable.pdfUri),
  ];
  return new Set(paths.filter((path) => path !== undefined));
}

function listCapturePaths(capture: Capture): string[] {
  switch (capture.type) {
    case 'photo':
      return [capture.localUri, capture.reportImage.uri, capture.thumbnailUri];
    case 'voice':
      return [capture.localUri];
    case 'text':
      return [];
    case 'markup':
      return [
        capture.source.uri,
        capture.annotationsUri,
        capture.flattenedImage.uri,
        capture.thumbnailUri,
        ...capture.closeUpImages.map((image) => image.uri),
      ];
  }
}
