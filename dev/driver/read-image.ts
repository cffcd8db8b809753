import { createCanvas, loadImage } from '@napi-rs/canvas';

import type { Point, Size } from '@/lib/geometry/types';

type Rgb = [red: number, green: number, blue: number];

export interface ImagePixels extends Size {
  getColor(point: Point): Rgb;
}

/** `data` holds rows of 3 (RGB) or 4 (RGBA) bytes a pixel. */
export function createImagePixels({ width, height }: Size, data: ArrayLike<number>): ImagePixels {
  const channelCount = data.length / (width * height);
  return {
    width,
    height,
    getColor({ x, y }) {
      const offset = (Math.floor(y) * width + Math.floor(x)) * channelCount;
      return [data[offset] ?? NaN, data[offset + 1] ?? NaN, data[offset + 2] ?? NaN];
    },
  };
}

/** Decodes a JPEG or PNG. */
export async function readImagePixels(bytes: Uint8Array): Promise<ImagePixels> {
  const image = await loadImage(bytes);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return createImagePixels(image, context.getImageData(0, 0, image.width, image.height).data);
}

/** Whether each channel is within `tolerance` of `hexColor`, such as `#E11D2E`. JPEG shifts colours a little. */
export function isColorNear(color: Rgb, hexColor: string, tolerance = 24): boolean {
  const expectedColor = Buffer.from(hexColor.slice(1), 'hex');
  return color.every((channel, index) => Math.abs(channel - expectedColor.readUInt8(index)) <= tolerance);
}
