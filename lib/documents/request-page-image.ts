import pLimit from 'p-limit';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { Rect } from '@/lib/geometry/types';
import type { Services } from '@/lib/services/services';

import { renderPageImage, type PageImage, type SourcePage } from './source-page';

interface PageImageRequest {
  page: SourcePage;
  rect: Rect;
  pixelDensity: number;
  /** The receiver owns the image's file from then on. */
  onRender: (image: PageImage) => void;
  onError: () => void;
}

export type PageImageQueue = ReturnType<typeof pLimit>;

/** A renderer cannot abandon a call, so requests wait here, where a cancelled one costs nothing. */
export function createPageImageQueue(): PageImageQueue {
  return pLimit(1);
}

/** Returns the function that cancels the request. An image that finishes after that is deleted. */
export function requestPageImage(
  services: Services,
  queue: PageImageQueue,
  { page, rect, pixelDensity, onRender, onError }: PageImageRequest,
): () => void {
  let isCancelled = false;
  queue(async () => {
    if (isCancelled) return;
    const image = await renderPageImage(services, page, rect, pixelDensity);
    if (isCancelled) await ignoreFailure(services.files.deleteFile(image.uri));
    else onRender(image);
  }).catch(() => {
    if (!isCancelled) onError();
  });
  return () => {
    isCancelled = true;
  };
}
