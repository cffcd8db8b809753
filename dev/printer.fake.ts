import { PDFDocument } from '@cantoo/pdf-lib';

import type { Printer, PrintRequest } from '@/lib/services/printer';

import type { FakeSettings } from './fake-settings';
import type { WriteTemporaryFile } from './temporary-files';
import { waitForDelay } from './wait';

/** Android's web view base64-encodes the HTML and drops a result over 20 MiB. */
const ANDROID_MAX_HTML_BYTES = 15 * 1024 * 1024;
const SLOW_PRINT_DELAY_MS = 5000;
const IMAGE_SOURCE_PATTERN = /data:image\/(?:png|jpeg);base64,[^"]+/g;
/** A web view goes by an image's bytes, not by its declared type. */
const JPEG_PREFIX = 'base64,/9j/';

/** One page without text that holds each distinct image of the HTML, as a real printer's PDF does. */
export async function printImagesOnly({ html, paperSize }: PrintRequest): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([paperSize.width, paperSize.height]);
  for (const source of new Set(html.match(IMAGE_SOURCE_PATTERN))) {
    page.drawImage(await (source.includes(JPEG_PREFIX) ? pdf.embedJpg(source) : pdf.embedPng(source)));
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** Applies the `printer` setting and Android's size cap to any function that turns a request into PDF bytes. */
export function createFakePrinter(
  settings: FakeSettings,
  writeTemporaryFile: WriteTemporaryFile,
  printToBytes: (request: PrintRequest) => Promise<Uint8Array>,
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
