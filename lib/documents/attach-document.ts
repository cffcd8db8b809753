import { MAX_DOCUMENT_BYTES } from '@/constants/limits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { createDamagedFileError, inspectFile } from '@/lib/images/inspect-file';
import { moveImageIntoJob, THUMBNAIL_OPTIONS } from '@/lib/images/store-image';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { RenderedImage } from '@/lib/services/images';
import { PdfError } from '@/lib/services/pdf-renderer';
import type { PickedFile } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { DocumentKind, JobDocument } from '@/lib/storage/schemas/document';

import { getRenderFormat, renderPageThumbnail } from './source-page';

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/*'];

const MAX_FILE_NAME_LENGTH = 255;
const UNNAMED_FILE_NAME = 'Untitled';
/** Control characters, and the bidirectional overrides that would reorder the text around a name. */
const HIDDEN_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

/** Both are absent for a password-protected PDF. */
interface DocumentPreview {
  pageCount?: number;
  thumbnail?: RenderedImage;
}

/**
 * Moves the picked file into the job, after opening it once to prove that it can be read. The picker's
 * temporary file is gone afterwards, whatever the outcome.
 */
export async function attachDocument(
  services: JobServices,
  jobId: string,
  kind: DocumentKind,
  pickedFile: PickedFile,
): Promise<JobDocument> {
  const { clock, files, ids, jobs } = services;
  const id = ids.createId();
  try {
    const { extension, mimeType, byteCount } = await inspectFile(files, pickedFile.uri, {
      acceptsPdf: true,
      maxByteCount: MAX_DOCUMENT_BYTES,
    });
    const { documents } = await jobs.editJobWithFiles(jobId, async (allocateFile) => {
      const file = allocateFile(extension);
      await files.moveFile(pickedFile.uri, file.uri);
      const { pageCount, thumbnail } = await (extension === 'pdf' ? previewPdf : previewImage)(
        services,
        file.uri,
      );
      const jobDocument: JobDocument = {
        id,
        jobId,
        kind,
        fileName: cleanFileName(pickedFile.name),
        localUri: file.path,
        mimeType,
        bytes: byteCount,
        addedAt: clock.getTimestamp(),
        pageCount,
        thumbnailUri: thumbnail && (await moveImageIntoJob(files, thumbnail.uri, allocateFile)).uri,
      };
      return (record) => ({ ...record, documents: [...record.documents, jobDocument] });
    });
    const attachedDocument = documents.find((jobDocument) => jobDocument.id === id);
    if (attachedDocument === undefined) throw new Error(`the record has no document with id ${id}`);
    return attachedDocument;
  } finally {
    await ignoreFailure(files.deleteFile(pickedFile.uri));
  }
}

/** The file stays in the job for as long as a markup or a draft is drawn on it. */
export function removeDocument(record: JobRecord, documentId: string): JobRecord {
  return { ...record, documents: record.documents.filter(({ id }) => id !== documentId) };
}

async function previewPdf(services: Services, uri: string): Promise<DocumentPreview> {
  try {
    const { size, pageCount } = await services.pdfRenderer.getPageInfo(uri, 0);
    const thumbnail = await renderPageThumbnail(services, { type: 'pdf', uri, pageIndex: 0, size });
    return { pageCount, thumbnail };
  } catch (error) {
    if (!(error instanceof PdfError)) throw error;
    if (error.failure === 'locked') return {};
    throw createDamagedFileError(uri, error);
  }
}

async function previewImage({ imageProcessor }: Services, uri: string): Promise<DocumentPreview> {
  try {
    return {
      thumbnail: await imageProcessor.renderImage(uri, {
        ...THUMBNAIL_OPTIONS,
        format: getRenderFormat(uri),
      }),
    };
  } catch (error) {
    throw createDamagedFileError(uri, error);
  }
}

/** The name is only ever shown. The stored file is named by `allocateFile`. */
function cleanFileName(name: string): string {
  const characters = Array.from(name.replace(HIDDEN_CHARACTERS, ' ').trim());
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('') || UNNAMED_FILE_NAME;
}
