import type { Point, Rect } from './types';

/** `points` must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Clockwise from the top left. */
export function getRectCorners({ x, y, width, height }: Rect): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function getCenteredRect(center: Point, width: number, height = width): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** `rects` must not be empty. */
export function uniteRects(rects: readonly Rect[]): Rect {
  return getBoundingRect(rects.flatMap(getRectCorners));
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** 0 for a point inside `rect`. */
export function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

export function containsPoint(rect: Rect, point: Point): boolean {
  return getDistanceToRect(point, rect) === 0;
}
