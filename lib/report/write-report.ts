import { ParseSpeeds, PDFDocument, PDFStream, type PDFRef } from '@cantoo/pdf-lib';

import { MAX_EMAIL_PDF_BYTES, MAX_UTF8_BYTES_PER_CODE_UNIT } from '@/constants/limits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import type { Services } from '@/lib/services/services';

import { addBookmarks } from './bookmarks';
import type { ExportTask } from './export-task';
import { stampPageFooters } from './page-footers';
import { PAGE_MARGINS } from './page-layout';
import { createDataUri, createPlaceholderUri, findPlaceholders, listImageObjects } from './placeholders';
import { reduceImages } from './reduce-images';
import { buildReportHtml } from './report-html';
import { findImageFiles, readJpeg, type ImageFile } from './report-images';
import type { Report } from './report-model';
import type { ImageQuality } from './report-size';
import { streamPdf } from './stream-pdf';

const JPEG_BYTES_PER_BASE64_BYTE = 3 / 4;

type ReportServices = Pick<Services, 'files' | 'imageProcessor' | 'printer'>;

interface WriteReportRequest {
  report: Report;
  imageQuality: ImageQuality;
  outputUri: string;
  task: ExportTask;
}

interface ReportContext extends WriteReportRequest {
  services: ReportServices;
  temporaryUris: string[];
}

interface PrintedReport {
  pdf: PDFDocument;
  /** The image that takes the place of each placeholder object. Empty when the images were inlined. */
  imagesByRef: ReadonlyMap<PDFRef, ImageFile>;
}

/** Writes the finished PDF and resolves to its page count. After a failure the caller deletes `outputUri`. */
export async function writeReport(services: ReportServices, request: WriteReportRequest): Promise<number> {
  const context: ReportContext = { ...request, services, temporaryUris: [] };
  try {
    const printedReport = await printReport(context);
    await finishPdf(printedReport.pdf, context);
    await writePdf(printedReport, context);
    return printedReport.pdf.getPageCount();
  } finally {
    await Promise.allSettled(context.temporaryUris.map((uri) => services.files.deleteFile(uri)));
  }
}

async function printReport(context: ReportContext): Promise<PrintedReport> {
  const { services, report, imageQuality } = context;
  const storedFiles = await findImageFiles(services.files, report.images);
  const maxEmailBytes = MAX_EMAIL_PDF_BYTES - report.estimatedTextBytes;
  const maxTotalBytes = imageQuality === 'email' ? maxEmailBytes : Infinity;
  const imageFiles = await reduceImages(services, storedFiles, { ...context, maxTotalBytes });

  const placeholderSources = new Map(
    imageFiles.map(({ storedImage }, index) => [storedImage.uri, createPlaceholderUri(index)]),
  );
  const placeholderHtml = buildReportHtml(report, placeholderSources);
  const pdf = await printHtml(placeholderHtml, context);
  const imagesByRef = findPlaceholders(pdf, imageFiles);
  if (imagesByRef) return { pdf, imagesByRef };

  const freeHtmlBytes = services.printer.maxHtmlBytes - placeholderHtml.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
  const maxInlinedBytes = Math.min(maxEmailBytes, freeHtmlBytes * JPEG_BYTES_PER_BASE64_BYTE);
  const inlinedFiles =
    maxInlinedBytes === maxTotalBytes
      ? imageFiles
      : await reduceImages(services, storedFiles, { ...context, maxTotalBytes: maxInlinedBytes });
  return { pdf: await printInlinedImages(inlinedFiles, freeHtmlBytes, context), imagesByRef: new Map() };
}

/** The path for a printer that resamples, merges or repeats the placeholders. */
async function printInlinedImages(
  imageFiles: readonly ImageFile[],
  freeHtmlBytes: number,
  context: ReportContext,
): Promise<PDFDocument> {
  const { services, report, task } = context;
  const sources = new Map<string, string>();
  let sourceBytes = 0;
  for (const image of imageFiles) {
    const source = createDataUri('image/jpeg', (await readJpeg(services.files, image)).bytes);
    sources.set(image.storedImage.uri, source);
    sourceBytes += source.length;
    if (sourceBytes > freeHtmlBytes) {
      throw new UserFacingError(
        `${imageFiles.length} inlined images exceed maxHtmlBytes ${services.printer.maxHtmlBytes}`,
        'This phone can’t fit this many photos in one PDF. Delete the ones you don’t need and try again.',
      );
    }
    await task.yieldToUi();
  }

  const pdf = await printHtml(buildReportHtml(report, sources), context);
  const printedCount = listImageObjects(pdf).length;
  const expectedCount = new Set(sources.values()).size + (report.logoSource === undefined ? 0 : 1);
  if (printedCount < expectedCount) {
    throw new Error(`the printed PDF has ${printedCount} images, expected ${expectedCount}`);
  }
  return pdf;
}

async function printHtml(html: string, context: ReportContext): Promise<PDFDocument> {
  const { services, report, task } = context;
  const { files, printer } = services;
  await task.reportProgress('printing');

  // The printer cannot be stopped, so its file is read and deleted even after a cancellation.
  async function printToBytes(): Promise<Uint8Array> {
    const uri = await printer.printToFile({ html, paperSize: report.paperSize, margins: PAGE_MARGINS });
    return files.readBytes(uri).finally(() => ignoreFailure(files.deleteFile(uri)));
  }

  const bytes = await task.raceCancellation(printToBytes());
  return PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Medium,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
}

async function finishPdf(pdf: PDFDocument, { report, task }: ReportContext): Promise<void> {
  const signedAt = new Date(report.signOff.signedAt);
  pdf.setTitle(report.job.title, { showInWindowTitleBar: true });
  pdf.setSubject(`Closeout report ${report.id}`);
  pdf.setAuthor(report.profile.company ?? report.profile.techName ?? '');
  pdf.setCreator('Demarc');
  pdf.setCreationDate(signedAt);
  pdf.setModificationDate(signedAt);
  addBookmarks(pdf, report.bookmarks);
  await stampPageFooters(pdf, report.id, task);
}

async function writePdf({ pdf, imagesByRef }: PrintedReport, context: ReportContext): Promise<void> {
  const { services, outputUri, task } = context;
  const writer = await services.files.openWriter(outputUri);
  let writtenCount = 0;
  try {
    await streamPdf(pdf, writer, async (ref, object) => {
      const image = imagesByRef.get(ref);
      if (!image) return task.yieldToUi().then(() => object);
      await task.reportProgress('writing', writtenCount++, imagesByRef.size);
      const { embedder } = await readJpeg(services.files, image);
      await embedder.embedIntoContext(pdf.context, ref);
      const jpegObject = pdf.context.lookup(ref, PDFStream);
      // The document would otherwise keep every JPEG in memory.
      pdf.context.assign(ref, object);
      return jpegObject;
    });
  } finally {
    await writer.close();
  }
}
