import type { Point, Rect, Size } from '@/lib/geometry/types';

// Functions marked 'worklet' run on the UI thread too. They are not hoisted, so each precedes its callers.

/**
 * `screen = page * zoomScale + offset`. Screen units are points from the view's top-left corner. Page units
 * are PDF points, or the pixels of an upright image.
 */
export type Viewport = { zoomScale: number; offsetX: number; offsetY: number };

/** A committed viewport, with the size of its view and the part of the page that it shows. */
export interface ViewportFrame {
  viewport: Viewport;
  size: Size;
  visibleRect: Rect;
}

export function toPagePoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - viewport.offsetX) / viewport.zoomScale,
    y: (screenPoint.y - viewport.offsetY) / viewport.zoomScale,
  };
}

export function toScreenPoint(viewport: Viewport, pagePoint: Point): Point {
  return {
    x: pagePoint.x * viewport.zoomScale + viewport.offsetX,
    y: pagePoint.y * viewport.zoomScale + viewport.offsetY,
  };
}

export function toScreenRect(viewport: Viewport, pageRect: Rect): Rect {
  return {
    ...toScreenPoint(viewport, pageRect),
    width: pageRect.width * viewport.zoomScale,
    height: pageRect.height * viewport.zoomScale,
  };
}

/** The viewport at `zoomScale` that shows `pagePoint` at `screenPoint`. */
export function alignViewport(pagePoint: Point, screenPoint: Point, zoomScale: number): Viewport {
  'worklet';
  return {
    zoomScale,
    offsetX: screenPoint.x - pagePoint.x * zoomScale,
    offsetY: screenPoint.y - pagePoint.y * zoomScale,
  };
}

export function translateViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  'worklet';
  return { ...viewport, offsetX: viewport.offsetX + deltaX, offsetY: viewport.offsetY + deltaY };
}

export function createViewportFrame(viewport: Viewport, size: Size): ViewportFrame {
  const visibleRect = {
    ...toPagePoint(viewport, { x: 0, y: 0 }),
    width: size.width / viewport.zoomScale,
    height: size.height / viewport.zoomScale,
  };
  return { viewport, size, visibleRect };
}

export function areViewportsEqual(first: Viewport, second: Viewport): boolean {
  'worklet';
  return (
    first.zoomScale === second.zoomScale &&
    first.offsetX === second.offsetX &&
    first.offsetY === second.offsetY
  );
}
