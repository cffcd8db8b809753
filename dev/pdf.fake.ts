import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/types';
import type { FileStorage } from '@/lib/services/file-storage';
import { PdfError, type PdfPageInfo, type PdfRenderer } from '@/lib/services/pdf-renderer';

import { writeFakeImage } from './images.fake';
import type { WriteTemporaryFile } from './temporary-files';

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
