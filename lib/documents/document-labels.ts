import { formatBytes } from '@/lib/format/format-bytes';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import type { DocumentKind, JobDocument } from '@/lib/storage/schemas/document';

import type { SourceFile } from './open-source-file';

export const DOCUMENT_KIND_LABELS = {
  work_order: 'Work order',
  plan: 'Drawing',
  other: 'Document',
} satisfies Record<DocumentKind, string>;

export function getDocumentFile({ mimeType, localUri }: JobDocument): SourceFile {
  return { type: mimeType === 'application/pdf' ? 'pdf' : 'image', path: localUri };
}

function isPasswordProtected(jobDocument: JobDocument): boolean {
  return getDocumentFile(jobDocument).type === 'pdf' && jobDocument.pageCount === undefined;
}

/** The file name without its extension. `Rev 2.1` has none. */
export function getDocumentTitle({ fileName }: JobDocument): string {
  return fileName.replace(/(.)\.[a-z][a-z\d]{1,3}$/i, '$1');
}

/** `25 pages · 3.9 MB`, `Image · 64 KB` or `Locked · 13 KB` */
export function getDocumentDetails(jobDocument: JobDocument): string {
  const { pageCount, bytes } = jobDocument;
  const fileType = isPasswordProtected(jobDocument) ? 'Locked' : 'Image';
  return joinDetails([
    pageCount === undefined ? fileType : formatCount(pageCount, 'page'),
    formatBytes(bytes),
  ]);
}
