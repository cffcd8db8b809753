import pLimit from 'p-limit';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { Rect } from '@/lib/geometry/types';
import type { Services } from '@/lib/services/services';

import { readSourcePage, type OpenedSource } from './open-source-file';
import { renderPageImage, renderPageThumbnail, type PageImage, type SourcePage } from './source-page';

interface RenderCallbacks {
  /** The receiver owns the image's file from then on. */
  onRender: (image: PageImage) => void;
  onError: () => void;
}

interface PageImageRequest extends RenderCallbacks {
  page: SourcePage;
  rect: Rect;
  pixelDensity: number;
}

interface ThumbnailRequest extends RenderCallbacks {
  source: OpenedSource;
  pageIndex: number;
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
  { page, rect, pixelDensity, ...callbacks }: PageImageRequest,
): () => void {
  return enqueueRender(services, queue, callbacks, () => renderPageImage(services, page, rect, pixelDensity));
}

/** Like `requestPageImage`, for the whole of a page whose size has not been read. */
export function requestPageThumbnail(
  services: Services,
  queue: PageImageQueue,
  { source, pageIndex, ...callbacks }: ThumbnailRequest,
): () => void {
  return enqueueRender(services, queue, callbacks, async () =>
    renderPageThumbnail(services, await readSourcePage(services, source, pageIndex)),
  );
}

function enqueueRender(
  { files }: Services,
  queue: PageImageQueue,
  { onRender, onError }: RenderCallbacks,
  renderImage: () => Promise<PageImage>,
): () => void {
  let isCancelled = false;
  queue(async () => {
    if (isCancelled) return;
    const image = await renderImage();
    if (isCancelled) await ignoreFailure(files.deleteFile(image.uri));
    else onRender(image);
  }).catch(() => {
    if (!isCancelled) onError();
  });
  return () => {
    isCancelled = true;
  };
}
