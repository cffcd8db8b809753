import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { getPageRect, getPixelDensity, renderPageImage, type PageImage } from '@/lib/documents/source-page';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { clamp } from '@/lib/geometry/points';
import type { Rect, Size } from '@/lib/geometry/types';
import { inspectFile } from '@/lib/images/inspect-file';
import { moveImageIntoJob, storeImage, THUMBNAIL_OPTIONS } from '@/lib/images/store-image';
import type { AllocateFile } from '@/lib/jobs/job-editor';
import type { Annotation } from '@/lib/markup/annotation';
import type { MarkupContent } from '@/lib/markup/markup-content';
import type { FileStorage } from '@/lib/services/file-storage';
import type { Services } from '@/lib/services/services';
import type { MarkupCapture } from '@/lib/storage/schemas/capture';
import type { StoredImage } from '@/lib/storage/schemas/primitives';

import { getCloseUpRegions, shrinkLocations } from './close-up-regions';
import type { LoadedMarkup } from './load-markup';

/** About 250 dpi across a page of the report. Annotations on a smaller image are still drawn this sharp. */
const PRINT_SIDE_PX = 2000;
/** 216 dpi. */
const PDF_PIXELS_PER_POINT = 3;

export interface CaptureRequest {
  content: MarkupContent;
  /** In page units. */
  rect: Rect;
  pixelSize: Size;
  /** Covers `rect`. */
  pageImage: PageImage;
}

/** Draws the annotations over the page image. Resolves to the URI of a temporary JPEG. */
export type CapturePage = (request: CaptureRequest) => Promise<string>;

type MarkupImages = Pick<MarkupCapture, 'flattenedImage' | 'closeUpImages' | 'thumbnailUri'>;

/** Stores the whole page and each close-up, all rendered from the source. One image is in memory at a time. */
export async function flattenMarkup(
  services: Services,
  allocateFile: AllocateFile,
  markup: LoadedMarkup,
  content: MarkupContent,
  capturePage: CapturePage,
): Promise<MarkupImages> {
  const { files } = services;
  const { page } = markup;

  async function storeRegion(
    rect: Rect,
    longSidePx: number,
    annotations: Annotation[],
  ): Promise<StoredImage> {
    const pixelDensity = getPixelDensity(rect, longSidePx);
    const pixelSize = {
      width: Math.max(1, Math.round(rect.width * pixelDensity)),
      height: Math.max(1, Math.round(rect.height * pixelDensity)),
    };
    const pageImage = await renderPageImage(services, page, rect, pixelDensity);
    const capturedUri = await capturePage({
      content: { ...content, annotations },
      rect,
      pixelSize,
      pageImage,
    }).finally(() => ignoreFailure(files.deleteFile(pageImage.uri)));
    return moveImageIntoJob(files, capturedUri, allocateFile);
  }

  const flattenedImage = await storeRegion(
    getPageRect(page),
    getFlattenedSidePx(markup),
    content.annotations,
  );
  const closeUpImages: StoredImage[] = [];
  for (const region of getCloseUpRegions(page, content.annotations)) {
    closeUpImages.push(
      await storeRegion(region, PRINT_SIDE_PX, shrinkLocations(content.annotations, region)),
    );
  }
  const thumbnail = await storeImage(
    services,
    files.getUri(flattenedImage.uri),
    THUMBNAIL_OPTIONS,
    allocateFile,
  );
  return { flattenedImage, closeUpImages, thumbnailUri: thumbnail.uri };
}

/** False when the flattened image or a close-up is missing or truncated. */
export async function areMarkupImagesReadable(
  files: FileStorage,
  { flattenedImage, closeUpImages }: MarkupImages,
): Promise<boolean> {
  const results = await Promise.allSettled(
    [flattenedImage, ...closeUpImages].map(({ uri }) => inspectFile(files, files.getUri(uri))),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

/** A drawing keeps detail for zooming in the report. A photo would only add megabytes. */
function getFlattenedSidePx({ page, sourceDocumentId }: LoadedMarkup): number {
  if (sourceDocumentId === undefined) return PRINT_SIDE_PX;
  const longSide = Math.max(page.size.width, page.size.height);
  return clamp(
    page.type === 'pdf' ? longSide * PDF_PIXELS_PER_POINT : longSide,
    PRINT_SIDE_PX,
    MAX_BITMAP_SIDE_PX,
  );
}
