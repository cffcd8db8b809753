import { PDFDocument } from '@cantoo/pdf-lib';

import type { PrintRequest } from '@/lib/services/printer';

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
