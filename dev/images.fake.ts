import { imageMeta } from 'image-meta';

import { scaleDownToFit } from '@/lib/device/pixel-sizes';
import type { Size } from '@/lib/geometry/types';
import type { FileStorage } from '@/lib/services/file-storage';
import type { ImageProcessor, RenderedImage, ViewCapture } from '@/lib/services/images';

import type { WriteTemporaryFile } from './temporary-files';

/** EXIF orientations from this one on swap the width and the height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;
const CAPTURED_VIEW_SIZE = { width: 4096, height: 3072 };

/** The markers of an RGB JPEG of this size, without pixel data: enough for whatever reads only headers. */
export function createJpegBytes({ width, height }: Size): Uint8Array {
  const startOfImage = [0xff, 0xd8];
  const jfifSegment = [0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0];
  const dimensions = [height >> 8, height & 0xff, width >> 8, width & 0xff];
  const frameHeader = [0xff, 0xc0, 0, 17, 8, ...dimensions, 3, 1, 0x11, 0, 2, 0x11, 0, 3, 0x11, 0];
  const scanHeader = [0xff, 0xda, 0, 12, 3, 1, 0, 2, 0, 3, 0, 0, 63, 0];
  const endOfImage = [0xff, 0xd9];
  return Uint8Array.from([...startOfImage, ...jfifSegment, ...frameHeader, ...scanHeader, ...endOfImage]);
}

export async function writeFakeImage(
  size: Size,
  writeTemporaryFile: WriteTemporaryFile,
): Promise<RenderedImage> {
  const roundedSize = {
    width: Math.max(1, Math.round(size.width)),
    height: Math.max(1, Math.round(size.height)),
  };
  return { ...roundedSize, uri: await writeTemporaryFile('jpg', createJpegBytes(roundedSize)) };
}

/** Works out sizes from the source's header, and decodes no pixels. */
export function createFakeImageProcessor(
  files: FileStorage,
  writeTemporaryFile: WriteTemporaryFile,
): ImageProcessor {
  return {
    async renderImage(uri, { crop, maxSize }) {
      const { width, height, orientation = 1 } = imageMeta(await files.readBytes(uri));
      if (!width || !height) throw new Error(`the image at uri ${uri} has no size`);
      const sourceSize =
        orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: width } : { width, height };
      const outputSize = scaleDownToFit(crop ?? sourceSize, maxSize);
      return { ...(await writeFakeImage(outputSize, writeTemporaryFile)), sourceSize };
    },
  };
}

export function createFakeViewCapture(writeTemporaryFile: WriteTemporaryFile): ViewCapture {
  return { captureView: async () => (await writeFakeImage(CAPTURED_VIEW_SIZE, writeTemporaryFile)).uri };
}
