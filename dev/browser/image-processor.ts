import type * as HeicDecoder from 'heic-to';

import { PAGE_COLOR } from '@/constants/theme';
import { HEIC_DECODER_PATH } from '@/dev/server/route-paths';
import { scaleDownToFit } from '@/lib/device/pixel-sizes';
import type { ImageProcessor } from '@/lib/services/images';

import { createCanvasContext, writeCanvasToFile } from './canvas';
import { readFile } from './private-file-system';

/** Phones decode HEIC and Chromium does not. The decoder is 3 MB, so it loads only when it is needed. */
async function decodeHeic(file: File): Promise<ImageBitmap> {
  const moduleUrl = `${location.origin}${HEIC_DECODER_PATH}/heic-to.js`;
  const { heicTo, isHeic }: typeof HeicDecoder = await import(/* @metro-ignore */ moduleUrl);
  if (!(await isHeic(file))) throw new Error(`file ${file.name} cannot be decoded`);
  return heicTo({ blob: file, type: 'bitmap' });
}

function decodeUprightImage(file: File): Promise<ImageBitmap> {
  return createImageBitmap(file, { imageOrientation: 'from-image' }).catch(() => decodeHeic(file));
}

export function createBrowserImageProcessor(): ImageProcessor {
  return {
    async renderImage(uri, { crop, maxSize, format, quality }) {
      const bitmap = await decodeUprightImage(await readFile(uri));
      const sourceSize = { width: bitmap.width, height: bitmap.height };
      const { x, y, width, height } = crop ?? { x: 0, y: 0, ...sourceSize };
      const context = createCanvasContext(scaleDownToFit({ width, height }, maxSize));
      if (format === 'jpeg') {
        context.fillStyle = PAGE_COLOR;
        context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      }
      context.drawImage(bitmap, x, y, width, height, 0, 0, context.canvas.width, context.canvas.height);
      bitmap.close();
      return { ...(await writeCanvasToFile(context.canvas, format, quality)), sourceSize };
    },
  };
}
