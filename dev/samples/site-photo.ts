import { createCanvas } from '@napi-rs/canvas';

import { PICTURE_SIZE } from './pictures/shapes';
import { drawSitePicture, type SitePicture } from './pictures/site-pictures';

/** A JPEG without EXIF data, for Node. The browser's counterpart is `encodeSitePicture`. */
export function createSitePhoto(picture: SitePicture = {}): Uint8Array {
  const { width, height } = picture.size ?? PICTURE_SIZE;
  const canvas = createCanvas(width, height);
  drawSitePicture(canvas.getContext('2d'), picture);
  return new Uint8Array(canvas.encodeSync('jpeg', 85));
}
