import { MAX_THUMBNAIL_SIDE_PX } from '@/constants/limits';
import type { Rect, Size } from '@/lib/geometry/types';
import type { RenderedImage } from '@/lib/services/images';
import type { Services } from '@/lib/services/services';

const JPEG_QUALITY = 0.92;

/** Screen points for each page unit. 6 pt text is 36 points high at the limit for a PDF. */
export const MAX_ZOOM_SCALES = { pdf: 6, image: 2 } as const;

/** A page of a PDF, or an image, that can be rendered. */
export interface SourcePage {
  type: 'pdf' | 'image';
  /** Absolute. */
  uri: string;
  password?: string;
  pageIndex: number;
  /** In page units: PDF points after rotation and crop box, or the pixels of the upright image. */
  size: Size;
}

/** A temporary rendering of `rect`, which is in page units. */
export interface PageImage extends RenderedImage {
  rect: Rect;
}

type PageRenderers = Pick<Services, 'pdfRenderer' | 'imageProcessor'>;

export function getPageRect({ size }: Pick<SourcePage, 'size'>): Rect {
  return { x: 0, y: 0, ...size };
}

/** The pixels for each page unit at which the longer side of `size` is `longSidePx`. */
export function getPixelDensity(size: Size, longSidePx: number): number {
  return longSidePx / Math.max(size.width, size.height);
}

/**
 * Renders `region`, which lies inside the page, at `pixelDensity` pixels for each page unit. An image is cut
 * at whole pixels and never enlarged, so the result's `rect` and size can differ from the request.
 */
export async function renderPageImage(
  { pdfRenderer, imageProcessor }: PageRenderers,
  page: SourcePage,
  region: Rect,
  pixelDensity: number,
): Promise<PageImage> {
  const toPixels = (length: number): number => Math.max(1, Math.round(length * pixelDensity));
  if (page.type === 'pdf') {
    const { uri, pageIndex, password } = page;
    const widthPx = toPixels(region.width);
    return {
      ...(await pdfRenderer.renderRegion({ uri, pageIndex, password, region, widthPx })),
      rect: region,
    };
  }
  const crop = expandToWholePixels(region, page.size);
  const { uri, width, height } = await imageProcessor.renderImage(page.uri, {
    crop,
    maxSize: { width: toPixels(crop.width), height: toPixels(crop.height) },
    format: getRenderFormat(page.uri),
    quality: JPEG_QUALITY,
  });
  return { uri, width, height, rect: crop };
}

export function renderPageThumbnail(renderers: PageRenderers, page: SourcePage): Promise<PageImage> {
  return renderPageImage(
    renderers,
    page,
    getPageRect(page),
    getPixelDensity(page.size, MAX_THUMBNAIL_SIDE_PX),
  );
}

/** These formats usually hold line art, which JPEG compression would blur. */
export function getRenderFormat(uriOrExtension: string): 'jpeg' | 'png' {
  return /(png|gif|webp)$/.test(uriOrExtension) ? 'png' : 'jpeg';
}

function expandToWholePixels(region: Rect, imageSize: Size): Rect {
  const x = Math.floor(region.x);
  const y = Math.floor(region.y);
  return {
    x,
    y,
    width: Math.min(imageSize.width, Math.ceil(region.x + region.width)) - x,
    height: Math.min(imageSize.height, Math.ceil(region.y + region.height)) - y,
  };
}
