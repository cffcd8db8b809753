import { createCanvasContext, encodeCanvas } from '@/dev/browser/canvas';

import { PICTURE_SIZE } from './pictures/shapes';
import { drawSitePicture, type SitePicture } from './pictures/site-pictures';

const JPEG_QUALITY = 0.85;

/** A JPEG, for the browser. Node's counterpart is `createSitePhoto`. */
export async function encodeSitePicture(picture: SitePicture): Promise<Uint8Array> {
  const context = createCanvasContext(picture.size ?? PICTURE_SIZE);
  drawSitePicture(context, picture);
  return new Uint8Array(await (await encodeCanvas(context.canvas, 'jpeg', JPEG_QUALITY)).arrayBuffer());
}
