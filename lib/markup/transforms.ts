import { arePointsEqual, clamp, translatePoint } from '@/lib/geometry/points';
import type { Point, Size } from '@/lib/geometry/types';

import { isLocation, type Annotation, type PolylineAnnotation } from './annotation';
import { getAnnotationFrame } from './annotation-bounds';
import { clampToPage, roundPoint, roundRect } from './coordinates';

/** Moves the annotation by as much of `offset` as keeps it on the page. */
export function moveAnnotation(annotation: Annotation, offset: Point, pageSize: Size): Annotation {
  // A pin or a device can mark the very edge of the page.
  if (isLocation(annotation)) {
    return { ...annotation, position: clampToPage(translatePoint(annotation.position, offset), pageSize) };
  }
  const { x, y, width, height } = getAnnotationFrame(annotation);
  const clampedOffset = {
    x: clamp(x + offset.x, 0, Math.max(pageSize.width - width, 0)) - x,
    y: clamp(y + offset.y, 0, Math.max(pageSize.height - height, 0)) - y,
  };
  const movePoint = (point: Point): Point => roundPoint(translatePoint(point, clampedOffset));
  if ('points' in annotation) return { ...annotation, points: annotation.points.map(movePoint) };
  if ('rect' in annotation)
    return { ...annotation, rect: roundRect({ ...movePoint(annotation.rect), width, height }) };
  return { ...annotation, position: movePoint(annotation.position) };
}

export function keepOnPage(annotation: Annotation, pageSize: Size): Annotation {
  return moveAnnotation(annotation, { x: 0, y: 0 }, pageSize);
}

/** Scales `stroke` about `anchor`, so that `source` lands on `target`. An axis without extent stays as it is. */
export function stretchStroke(
  stroke: PolylineAnnotation,
  anchor: Point,
  source: Point,
  target: Point,
): PolylineAnnotation {
  const stretchCoordinate = (point: Point, axis: keyof Point): number => {
    const extent = source[axis] - anchor[axis];
    if (extent === 0) return point[axis];
    return anchor[axis] + ((point[axis] - anchor[axis]) * (target[axis] - anchor[axis])) / extent;
  };
  return {
    ...stroke,
    points: stroke.points.map((point) =>
      roundPoint({ x: stretchCoordinate(point, 'x'), y: stretchCoordinate(point, 'y') }),
    ),
  };
}

/** The cable runs with a vertex at `source`, each with that vertex moved to `target`. */
export function moveAttachedRuns(
  annotations: readonly Annotation[],
  source: Point,
  target: Point,
): Annotation[] {
  const isAttached = (point: Point): boolean => arePointsEqual(point, source);
  return annotations.flatMap((run) =>
    run.type === 'cable_run' && run.points.some(isAttached)
      ? { ...run, points: run.points.map((point) => (isAttached(point) ? target : point)) }
      : [],
  );
}
