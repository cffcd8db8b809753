import pLimit from 'p-limit';

import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { PAGE_COLOR } from '@/constants/theme';
import type { RenderedImage } from '@/lib/services/images';
import {
  PdfError,
  type PdfPageInfo,
  type PdfRegionRequest,
  type PdfRenderer,
} from '@/lib/services/pdf-renderer';

import { createCanvasContext, writeCanvasToFile } from './canvas';
import { openPdfDocument } from './pdf-documents';

const JPEG_QUALITY = 0.92;

async function getPageInfo(uri: string, pageIndex: number, password?: string): Promise<PdfPageInfo> {
  const pdfDocument = await openPdfDocument(uri, password);
  const page = await pdfDocument.getPage(pageIndex + 1).catch((error: unknown) => {
    throw new PdfError('damaged', { cause: error });
  });
  const { width, height } = page.getViewport({ scale: 1 });
  return { size: { width, height }, pageCount: pdfDocument.numPages };
}

async function renderRegion(request: PdfRegionRequest): Promise<RenderedImage> {
  const { uri, password, pageIndex, region, widthPx } = request;
  const page = await (await openPdfDocument(uri, password)).getPage(pageIndex + 1);
  const maxScale = MAX_BITMAP_SIDE_PX / Math.max(region.width, region.height);
  const scale = Math.min(widthPx / region.width, maxScale);
  const { canvas } = createCanvasContext({ width: region.width * scale, height: region.height * scale });
  const viewport = page.getViewport({ scale, offsetX: -region.x * scale, offsetY: -region.y * scale });
  await page.render({ canvas, viewport, background: PAGE_COLOR }).promise;
  return writeCanvasToFile(canvas, 'jpeg', JPEG_QUALITY);
}

export function createBrowserPdfRenderer(): PdfRenderer {
  const enqueue = pLimit(1);
  return {
    getPageInfo: (uri, pageIndex, password) => enqueue(getPageInfo, uri, pageIndex, password),
    renderRegion: (request) => enqueue(renderRegion, request),
  };
}
