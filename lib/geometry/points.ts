import type { Point } from './types';

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The vector from `start` to `end`. */
export function getOffset(start: Point, end: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function translatePoint(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

export function arePointsEqual(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** `start` at a `fraction` of 0, and `end` at 1. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Degrees clockwise from the positive x axis, with y pointing down. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

export function getPolarPoint(origin: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: origin.x + Math.cos(radians) * distance, y: origin.y + Math.sin(radians) * distance };
}

export function listSegments(points: readonly Point[]): [Point, Point][] {
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

export function getPolylineLength(points: readonly Point[]): number {
  return listSegments(points).reduce((length, [start, end]) => length + getDistance(start, end), 0);
}

export function getDistanceToPolyline(point: Point, points: readonly Point[]): number {
  return listSegments(points).reduce(
    (distance, [start, end]) => Math.min(distance, getDistanceToSegment(point, start, end)),
    Infinity,
  );
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const segment = getOffset(start, end);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = ((point.x - start.x) * segment.x + (point.y - start.y) * segment.y) / squaredLength;
  return getDistance(point, interpolatePoints(start, end, clamp(fraction, 0, 1)));
}
