import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/types';
import type { FileStorage } from '@/lib/services/file-storage';
import { PdfError, type PdfPageInfo, type PdfRenderer } from '@/lib/services/pdf-renderer';
import type { Printer } from '@/lib/services/printer';

import type { FakeSettings } from './fake-settings';
import { writeFakeImage } from './images.fake';
import type { WriteTemporaryFile } from './temporary-files';
import { waitForDelay } from './wait';

/** Android's web view base64-encodes the HTML and drops a result over 20 MiB. */
const ANDROID_MAX_HTML_BYTES = 15 * 1024 * 1024;
const SLOW_PRINT_DELAY_MS = 5000;

/** Blank pages. With `password`, the file asks for it. */
export async function createPdfBytes(pageSizes: readonly Size[], password?: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const { width, height } of pageSizes) pdf.addPage([width, height]);
  if (password !== undefined) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** Reads real page sizes, and draws nothing. */
export function createFakePdfRenderer(
  files: FileStorage,
  writeTemporaryFile: WriteTemporaryFile,
): PdfRenderer {
  async function getPageInfo(uri: string, pageIndex: number, password?: string): Promise<PdfPageInfo> {
    try {
      const pdf = await PDFDocument.load(await files.readBytes(uri), {
        password,
        parseSpeed: ParseSpeeds.Fastest,
      });
      const page = pdf.getPage(pageIndex);
      const { width, height } = page.getCropBox();
      const size =
        page.getRotation().angle % 180 === 0 ? { width, height } : { width: height, height: width };
      return { size, pageCount: pdf.getPageCount() };
    } catch (error) {
      const isLocked = password !== undefined || /encrypted/.test(String(error));
      throw new PdfError(isLocked ? 'locked' : 'damaged', { cause: error });
    }
  }

  return {
    getPageInfo,
    async renderRegion({ uri, pageIndex, password, region, widthPx }) {
      await getPageInfo(uri, pageIndex, password);
      return writeFakeImage(
        { width: widthPx, height: (widthPx * region.height) / region.width },
        writeTemporaryFile,
      );
    },
  };
}

/** Applies the `printer` setting and Android's size cap to any function that turns a request into PDF bytes. */
export function createFakePrinter(
  settings: FakeSettings,
  writeTemporaryFile: WriteTemporaryFile,
  printToBytes: (...request: Parameters<Printer['printToFile']>) => Promise<Uint8Array>,
): Printer {
  return {
    maxHtmlBytes: ANDROID_MAX_HTML_BYTES,
    async printToFile(request) {
      if (settings.printer === 'fail') throw new Error('printer is set to fail');
      if (settings.printer === 'slow') await waitForDelay(SLOW_PRINT_DELAY_MS);
      const byteCount = new TextEncoder().encode(request.html).length;
      if (byteCount > ANDROID_MAX_HTML_BYTES) {
        throw new RangeError(`html has ${byteCount} bytes, over maxHtmlBytes ${ANDROID_MAX_HTML_BYTES}`);
      }
      return writeTemporaryFile('pdf', await printToBytes(request));
    },
  };
}
