import { clamp } from '@/lib/geometry/points';
import { getRectCenter } from '@/lib/geometry/rects';
import type { Point, Rect, Size } from '@/lib/geometry/types';

import { alignViewport, toPagePoint, toScreenRect, translateViewport, type Viewport } from './viewport';

const FIT_PADDING = 8;
/** A page's edge can be pulled this far into the view, which brings its corners within a thumb's reach. */
const EDGE_MARGIN_RATIO = 0.3;
/** A pinch can go this far under the fitted size, and springs back on release. */
const MIN_ZOOM_RATIO = 0.6;
/** Even a small page zooms to this multiple of its fitted size. */
const MIN_ZOOM_RANGE = 8;
const FITTED_TOLERANCE = 1.02;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** Text is comfortable to read from this fraction of `maxZoomScale`. */
const READING_ZOOM_RATIO = 0.25;
/** A focused rect takes this fraction of the view, so that its surroundings show too. */
const FOCUS_RATIO = 0.4;
const REVEAL_MARGIN = 24;

export interface ViewportBounds {
  pageSize: Size;
  /** The uncovered part of the view, in screen units. */
  area: Rect;
  fitted: Viewport;
  maxZoomScale: number;
}

function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  'worklet';
  return clamp(value, Math.min(firstLimit, secondLimit), Math.max(firstLimit, secondLimit));
}

export function createViewportBounds(
  pageSize: Size,
  viewSize: Size,
  maxZoomScale: number,
  bottomInset = 0,
): ViewportBounds {
  const area = { x: 0, y: 0, width: viewSize.width, height: viewSize.height - bottomInset };
  const zoomScale = Math.min(
    Math.max(1, area.width - 2 * FIT_PADDING) / pageSize.width,
    Math.max(1, area.height - 2 * FIT_PADDING) / pageSize.height,
  );
  return {
    pageSize,
    area,
    fitted: alignViewport(getRectCenter({ x: 0, y: 0, ...pageSize }), getRectCenter(area), zoomScale),
    maxZoomScale: Math.max(maxZoomScale, zoomScale * MIN_ZOOM_RANGE),
  };
}

export function clampZoomScale(zoomScale: number, bounds: ViewportBounds): number {
  'worklet';
  return clamp(zoomScale, bounds.fitted.zoomScale * MIN_ZOOM_RATIO, bounds.maxZoomScale);
}

/** Limits the offsets so that the page cannot leave the view. */
export function clampViewport(viewport: Viewport, { area, fitted, pageSize }: ViewportBounds): Viewport {
  'worklet';
  const { zoomScale } = viewport;
  const marginX = Math.max(area.width * EDGE_MARGIN_RATIO, fitted.offsetX - area.x);
  const marginY = Math.max(area.height * EDGE_MARGIN_RATIO, fitted.offsetY - area.y);
  const minOffsetX = area.x + area.width - marginX - pageSize.width * zoomScale;
  const minOffsetY = area.y + area.height - marginY - pageSize.height * zoomScale;
  return {
    zoomScale,
    offsetX: clampBetween(viewport.offsetX, minOffsetX, area.x + marginX),
    offsetY: clampBetween(viewport.offsetY, minOffsetY, area.y + marginY),
  };
}

export function isFitted(viewport: Viewport, bounds: ViewportBounds): boolean {
  'worklet';
  return viewport.zoomScale <= bounds.fitted.zoomScale * FITTED_TOLERANCE;
}

/** Where `viewport` comes to rest: within the bounds, and centred when the whole page fits. */
export function settleViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  'worklet';
  return isFitted(viewport, bounds) ? bounds.fitted : clampViewport(viewport, bounds);
}

/** Keeps the page point under `screenPoint` where it is. */
function zoomViewport(
  viewport: Viewport,
  factor: number,
  screenPoint: Point,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const zoomScale = clampZoomScale(viewport.zoomScale * factor, bounds);
  return settleViewport(alignViewport(toPagePoint(viewport, screenPoint), screenPoint, zoomScale), bounds);
}

/** Each double tap zooms in a step, until text is comfortable to read. The next one fits the page. */
export function getDoubleTapViewport(
  viewport: Viewport,
  screenPoint: Point,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  if (viewport.zoomScale >= bounds.maxZoomScale * READING_ZOOM_RATIO) return bounds.fitted;
  return zoomViewport(viewport, DOUBLE_TAP_ZOOM_FACTOR, screenPoint, bounds);
}

export function zoomAboutCenter(viewport: Viewport, factor: number, bounds: ViewportBounds): Viewport {
  return zoomViewport(viewport, factor, getRectCenter(bounds.area), bounds);
}

/** Centres `pageRect`, zoomed in no further than reading takes. */
export function getFocusViewport(pageRect: Rect, bounds: ViewportBounds): Viewport {
  const { area, maxZoomScale } = bounds;
  const zoomScale = Math.min(
    (area.width * FOCUS_RATIO) / pageRect.width,
    (area.height * FOCUS_RATIO) / pageRect.height,
    maxZoomScale * READING_ZOOM_RATIO,
  );
  return settleViewport(alignViewport(getRectCenter(pageRect), getRectCenter(area), zoomScale), bounds);
}

/** The least distance that moves the span from `start` to `end` inside the limits. Its start has priority. */
function getRevealDistance(start: number, end: number, minStart: number, maxEnd: number): number {
  return Math.max(minStart + REVEAL_MARGIN - start, Math.min(0, maxEnd - REVEAL_MARGIN - end));
}

/** The least pan that shows `pageRect` above `maxScreenY`. It may leave the bounds, to clear a keyboard. */
export function getRevealViewport(
  viewport: Viewport,
  pageRect: Rect,
  maxScreenY: number,
  { area }: ViewportBounds,
): Viewport {
  const { x, y, width, height } = toScreenRect(viewport, pageRect);
  return translateViewport(
    viewport,
    getRevealDistance(x, x + width, area.x, area.x + area.width),
    getRevealDistance(y, y + height, area.y, Math.min(maxScreenY, area.y + area.height)),
  );
}

/** A rotation keeps the centre of the view. A change of height, as when a toolbar grows, moves nothing. */
export function resizeViewport(
  viewport: Viewport,
  previousBounds: ViewportBounds,
  bounds: ViewportBounds,
): Viewport {
  if (isFitted(viewport, previousBounds)) return bounds.fitted;
  if (previousBounds.area.width === bounds.area.width) return settleViewport(viewport, bounds);
  const pageCenter = toPagePoint(viewport, getRectCenter(previousBounds.area));
  const zoomScale = clampZoomScale(viewport.zoomScale, bounds);
  return settleViewport(alignViewport(pageCenter, getRectCenter(bounds.area), zoomScale), bounds);
}
