import pLimit from 'p-limit';

import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { PAGE_COLOR } from '@/constants/theme';
import type { Size } from '@/lib/geometry/types';
import type { RenderedImage } from '@/lib/services/images';
import type { PdfRegionRequest, PdfRenderer } from '@/lib/services/pdf-renderer';

import { createCanvasContext, writeCanvasToFile } from './canvas';
import { openPdfDocument } from './pdf-documents';

const JPEG_QUALITY = 0.92;

async function getPageSizes(uri: string, password?: string): Promise<Size[]> {
  const pdfDocument = await openPdfDocument(uri, password);
  const pages = await Promise.all(
    Array.from({ length: pdfDocument.numPages }, (_, pageIndex) => pdfDocument.getPage(pageIndex + 1)),
  );
  return pages.map((page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    return { width, height };
  });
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
    getPageSizes: (uri, password) => enqueue(getPageSizes, uri, password),
    renderRegion: (request) => enqueue(renderRegion, request),
  };
}
