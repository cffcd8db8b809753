import { getDistanceToPolyline } from '@/lib/geometry/points';
import { getDistanceToRect, getRectCenter, getRectCorners } from '@/lib/geometry/rects';
import type { Point, Rect } from '@/lib/geometry/types';

import type { Annotation } from './annotation';
import { getAnnotationBounds, getAnnotationFrame } from './annotation-bounds';
import { getStrokeWidth } from './annotation-metrics';
import { sortByPaintOrder } from './paint-order';

/** Half of a 44-point touch target, in screen points. */
export const TOUCH_RADIUS = 22;
/** A mark this close to the finger wins over a smaller one that is merely within TOUCH_RADIUS. */
const DIRECT_HIT_RADIUS = 5;
const ELLIPSE_SEGMENT_COUNT = 64;

/** The smallest annotation at `point`, or the topmost of equals. `scale` is page units for each screen point. */
export function findAnnotationAt(
  annotations: readonly Annotation[],
  point: Point,
  scale: number,
): Annotation | undefined {
  return (
    findSmallestWithin(annotations, point, DIRECT_HIT_RADIUS * scale) ??
    findSmallestWithin(annotations, point, TOUCH_RADIUS * scale)
  );
}

export function findSmallestWithin(
  annotations: readonly Annotation[],
  point: Point,
  tolerance: number,
): Annotation | undefined {
  const hits = annotations.filter((annotation) => isAnnotationWithin(annotation, point, tolerance));
  return sortByPaintOrder(hits)
    .reverse()
    .sort((first, second) => getExtent(first) - getExtent(second))[0];
}

/** An unfilled shape is hit on its outline, so that what lies inside it stays reachable. */
export function isAnnotationWithin(annotation: Annotation, point: Point, tolerance: number): boolean {
  if (getDistanceToRect(point, getAnnotationBounds(annotation)) > tolerance) return false;
  if ('position' in annotation) return true;
  const outline = 'points' in annotation ? annotation.points : getOutline(annotation.type, annotation.rect);
  return getDistanceToPolyline(point, outline) <= tolerance + getStrokeWidth(annotation) / 2;
}

/** Width plus height, because a straight line has no area. */
function getExtent(annotation: Annotation): number {
  const { width, height } = getAnnotationFrame(annotation);
  return width + height;
}

function getOutline(type: Annotation['type'], rect: Rect): Point[] {
  const corners = getRectCorners(rect);
  if (type !== 'ellipse') return [...corners, corners[0]];
  const center = getRectCenter(rect);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const radians = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (Math.cos(radians) * rect.width) / 2,
      y: center.y + (Math.sin(radians) * rect.height) / 2,
    };
  });
}
