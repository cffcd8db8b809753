import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Size } from '@/lib/geometry/types';
import type { ImageProcessor, ImageRenderOptions, RenderedImage } from '@/lib/services/images';

import { clampToPixels, getHalvedSizes, scaleDownToFit } from './pixel-sizes';

export function createDeviceImageProcessor(): ImageProcessor {
  // A source is decoded at full resolution, so two at once can exhaust the memory.
  const enqueue = pLimit(1);
  return {
    renderImage: (uri, options) =>
      enqueue(async () => {
        const context = ImageManipulator.manipulate(uri);
        try {
          const sourceSize = await readSize(context);
          addTransforms(context, sourceSize, options);
          return { ...(await saveImage(context, options)), sourceSize };
        } finally {
          context.release();
        }
      }),
  };
}

/** The context keeps the decoded, upright image, so a later render does not decode it again. */
async function readSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

function addTransforms(
  context: ImageManipulatorContext,
  sourceSize: Size,
  options: ImageRenderOptions,
): void {
  const crop = options.crop && clampToPixels(options.crop, sourceSize);
  if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });

  const inputSize = crop ?? sourceSize;
  const outputSize = scaleDownToFit(inputSize, options.maxSize);
  if (outputSize.width === inputSize.width && outputSize.height === inputSize.height) return;
  // Android scales bilinearly, which drops the thin lines of a drawing when one step more than halves it.
  const intermediateSizes = Platform.OS === 'android' ? getHalvedSizes(inputSize, outputSize) : [];
  for (const size of [...intermediateSizes, outputSize]) context.resize(size);
}

async function saveImage(
  context: ImageManipulatorContext,
  options: ImageRenderOptions,
): Promise<RenderedImage> {
  const image = await context.renderAsync();
  try {
    const format = options.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await image.saveAsync({ format, compress: options.quality });
    return { uri, width, height };
  } finally {
    image.release();
  }
}
