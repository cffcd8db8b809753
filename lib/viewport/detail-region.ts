import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { getPixelDensity, type SourcePage } from '@/lib/documents/source-page';
import type { Rect } from '@/lib/geometry/types';

import type { ViewportFrame } from './viewport';

/** Sharp on a phone when fitted, and a quarter of the memory of MAX_BITMAP_SIDE_PX. */
const BASE_IMAGE_SIDE_PX = 2048;
/** The base image can be enlarged by this much before it looks soft. */
const MAX_BASE_ENLARGEMENT = 1.1;

interface DetailRegion {
  rect: Rect;
  pixelDensity: number;
}

export function getBasePixelDensity(page: SourcePage): number {
  return getPixelDensity(page.size, BASE_IMAGE_SIDE_PX);
}

/** The visible part of the page at the screen's resolution. Undefined when the base image is as sharp. */
export function getDetailRegion(
  page: SourcePage,
  { viewport, visibleRect }: ViewportFrame,
  pixelRatio: number,
): DetailRegion | undefined {
  const sourceDensity = page.type === 'image' ? 1 : Infinity;
  const requiredDensity = Math.min(viewport.zoomScale * pixelRatio, sourceDensity);
  if (requiredDensity <= getBasePixelDensity(page) * MAX_BASE_ENLARGEMENT) return undefined;

  const x = Math.max(0, visibleRect.x);
  const y = Math.max(0, visibleRect.y);
  const width = Math.min(page.size.width, visibleRect.x + visibleRect.width) - x;
  const height = Math.min(page.size.height, visibleRect.y + visibleRect.height) - y;
  if (width <= 0 || height <= 0) return undefined;
  const rect = { x, y, width, height };
  return { rect, pixelDensity: Math.min(requiredDensity, getPixelDensity(rect, MAX_BITMAP_SIDE_PX)) };
}
