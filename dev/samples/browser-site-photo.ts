import { createCanvasContext, encodeCanvas } from '@/dev/browser/canvas';

import { PHOTO_SIZE } from './photos/shapes';
import { drawSitePhoto, type SitePhotoOptions } from './photos/draw-site-photo';

const JPEG_QUALITY = 0.85;

/** A JPEG, for the browser. Node's counterpart is `createSitePhoto`. */
export async function createBrowserSitePhoto(options: SitePhotoOptions): Promise<Uint8Array> {
  const context = createCanvasContext(options.size ?? PHOTO_SIZE);
  drawSitePhoto(context, options);
  return new Uint8Array(await (await encodeCanvas(context.canvas, 'jpeg', JPEG_QUALITY)).arrayBuffer());
}
