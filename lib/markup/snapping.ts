import { getAngle, getDistance, getPolarPoint } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';

import type { Annotation } from './annotation';
import { roundPoint } from './coordinates';

export const SNAP_ANGLE = 45;
const MAX_ANGLE_DEVIATION = 6;
/** In screen points. It keeps the end of a long line from jumping far from the finger. */
const MAX_SNAP_DISTANCE = 18;

/** The nearest multiple of 45 degrees when `angle` is close to one. */
function findSnapAngle(angle: number): number | undefined {
  const nearestAngle = Math.round(angle / SNAP_ANGLE) * SNAP_ANGLE;
  return Math.abs(angle - nearestAngle) <= MAX_ANGLE_DEVIATION ? nearestAngle : undefined;
}

/** Whole degrees from 0 to 359. */
export function snapRotation(angle: number): number {
  return ((findSnapAngle(angle) ?? Math.round(angle)) + 360) % 360;
}

/** Straightens the line from each of `neighbors` to `point` where it is near 0, 45 or 90 degrees. */
export function snapToAngles(point: Point, neighbors: readonly Point[], scale: number): Point {
  return roundPoint(neighbors.reduce((result, neighbor) => snapToAngle(result, neighbor, scale), point));
}

function snapToAngle(point: Point, anchor: Point, scale: number): Point {
  const angle = findSnapAngle(getAngle(anchor, point));
  if (angle === undefined) return point;
  const snappedPoint = projectOntoRay(point, anchor, angle);
  return getDistance(point, snappedPoint) <= MAX_SNAP_DISTANCE * scale ? snappedPoint : point;
}

/** An axis keeps the other coordinate, so that a corner can be square to both of its neighbours. */
function projectOntoRay(point: Point, anchor: Point, angle: number): Point {
  if (angle % 180 === 0) return { x: point.x, y: anchor.y };
  if (angle % 90 === 0) return { x: anchor.x, y: point.y };
  return getPolarPoint(anchor, angle, getDistance(anchor, point));
}

/** The centre of the nearest device in reach, or else `point` straightened against `neighbors`. */
export function snapRunVertex(
  point: Point,
  neighbors: readonly Point[],
  annotations: readonly Annotation[],
  scale: number,
): Point {
  const [devicePosition] = annotations
    .filter((annotation) => annotation.type === 'device')
    .map(({ position }) => position)
    .filter((position) => getDistance(position, point) <= MAX_SNAP_DISTANCE * scale)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point));
  return devicePosition ?? snapToAngles(point, neighbors, scale);
}
