import { createCanvas } from '@napi-rs/canvas';

import { PHOTO_SIZE } from './photos/shapes';
import { drawSitePhoto, type SitePhotoOptions } from './photos/draw-site-photo';

/** A JPEG without EXIF data, for Node. The browser's counterpart is `createBrowserSitePhoto`. */
export function createSitePhoto(options: SitePhotoOptions = {}): Uint8Array {
  const { width, height } = options.size ?? PHOTO_SIZE;
  const canvas = createCanvas(width, height);
  drawSitePhoto(canvas.getContext('2d'), options);
  return new Uint8Array(canvas.encodeSync('jpeg', 85));
}
