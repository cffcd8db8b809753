import type { Services } from '@/lib/services/services';

import type { ExportTask } from './export-task';
import { createUnreadableImageError, type ImageFile, type ReportImage } from './report-images';

const JPEG_QUALITY = 0.55;

/** A smaller image no longer shows an equipment label or a room name. */
const MIN_LONG_SIDE_PX = { photo: 640, markup: 2000 };

/** Typical file sizes at JPEG_QUALITY and MIN_LONG_SIDE_PX. */
const MIN_IMAGE_BYTES = { photo: 45_000, markup: 300_000 };

/** An image may exceed its share by this factor, which the images after it make up for. */
const SHARE_TOLERANCE = 1.1;

/** Leaves room for the last image to exceed its share. */
const BUDGET_MARGIN = 0.98;

interface Reduction {
  /** The limit for all images together. MIN_LONG_SIDE_PX overrides it. */
  maxTotalBytes: number;
  task: ExportTask;
  /** Receives the URI of every file created, for the caller to delete. */
  temporaryUris: string[];
}

export function getMinImageBytes({ type, storedImage }: ReportImage): number {
  return Math.min(storedImage.bytes, MIN_IMAGE_BYTES[type]);
}

/** Replaces each image with the largest copy that fits its share of `maxTotalBytes`. Keeps the order. */
export async function reduceImages(
  services: Pick<Services, 'files' | 'imageProcessor'>,
  images: readonly ImageFile[],
  reduction: Reduction,
): Promise<readonly ImageFile[]> {
  let remainingStoredBytes = images.reduce((total, image) => total + image.storedImage.bytes, 0);
  if (remainingStoredBytes <= reduction.maxTotalBytes) return images;

  let remainingBudgetBytes = reduction.maxTotalBytes * BUDGET_MARGIN;
  const reducedUris = new Map<ImageFile, string>();
  // A markup stops at a larger minimum size, so markups go first and the photos make up for them.
  const markups = images.filter((image) => image.type === 'markup');
  for (const image of [...markups, ...images.filter((image) => image.type === 'photo')]) {
    await reduction.task.reportProgress('reducing', reducedUris.size, images.length);
    const shareBytes = Math.max(0, remainingBudgetBytes) * (image.storedImage.bytes / remainingStoredBytes);
    const { uri, bytes } = await reduceImage(services, image, shareBytes, reduction.temporaryUris);
    reducedUris.set(image, uri);
    remainingBudgetBytes -= bytes;
    remainingStoredBytes -= image.storedImage.bytes;
  }
  return images.map((image) => ({ ...image, uri: reducedUris.get(image) ?? image.uri }));
}

/** A JPEG's size is close to proportional to its pixel count, so each attempt predicts the next side. */
async function reduceImage(
  { files, imageProcessor }: Pick<Services, 'files' | 'imageProcessor'>,
  image: ImageFile,
  shareBytes: number,
  temporaryUris: string[],
): Promise<{ uri: string; bytes: number }> {
  const { width, height, bytes: storedBytes } = image.storedImage;
  if (storedBytes <= shareBytes) return { uri: image.uri, bytes: storedBytes };

  const minSidePx = MIN_LONG_SIDE_PX[image.type];
  let sidePx = Math.max(width, height);
  let bytes = storedBytes * JPEG_QUALITY;
  for (;;) {
    sidePx = Math.max(minSidePx, Math.floor(sidePx * Math.min(1, Math.sqrt(shareBytes / bytes))));
    const maxSize = { width: sidePx, height: sidePx };
    const { uri } = await imageProcessor
      .renderImage(image.uri, { maxSize, format: 'jpeg', quality: JPEG_QUALITY })
      .catch((error: unknown) => {
        throw createUnreadableImageError([image], error);
      });
    temporaryUris.push(uri);
    bytes = (await files.getFileSize(uri)) ?? 0;
    if (bytes <= shareBytes * SHARE_TOLERANCE || sidePx === minSidePx) return { uri, bytes };
  }
}
