import pLimit from 'p-limit';

import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { PdfError, type PdfRenderer } from '@/lib/services/pdf-renderer';
import { PdfRendererModule } from '@/modules/pdf-renderer';

import { getErrorCode } from './error-code';
import { scaleDownToFit } from './pixel-sizes';

const MAX_BITMAP_SIZE = { width: MAX_BITMAP_SIDE_PX, height: MAX_BITMAP_SIDE_PX };

export function createDevicePdfRenderer(): PdfRenderer {
  // Each render allocates a bitmap of up to 64 MB.
  const enqueue = pLimit(1);
  return {
    async getPageInfo(uri, pageIndex, password = '') {
      const { width, height, pageCount } = await enqueue(() =>
        PdfRendererModule.getPageInfo(uri, password, pageIndex).catch(throwPdfError),
      );
      return { size: { width, height }, pageCount };
    },
    async renderRegion({ uri, password = '', pageIndex, region, widthPx }) {
      if (!(region.width > 0 && region.height > 0 && widthPx > 0)) {
        throw new RangeError(`region ${region.width} x ${region.height} at widthPx ${widthPx} is empty`);
      }
      const size = scaleDownToFit(
        { width: widthPx, height: (widthPx * region.height) / region.width },
        MAX_BITMAP_SIZE,
      );
      const request = { pageIndex, ...region, widthPx: size.width, heightPx: size.height };
      const imageUri = await enqueue(() =>
        PdfRendererModule.renderRegion(uri, password, request).catch(throwPdfError),
      );
      return { uri: imageUri, ...size };
    },
  };
}

function throwPdfError(error: unknown): never {
  const code = getErrorCode(error);
  if (code === 'ERR_PDF_LOCKED') throw new PdfError('locked', { cause: error });
  if (code === 'ERR_PDF_DAMAGED') throw new PdfError('damaged', { cause: error });
  throw error;
}
