import { getStrokePoints } from 'perfect-freehand';
import simplify from 'simplify-js';

import type { Point } from '@/lib/geometry/types';

import { roundPoint } from './coordinates';

const STREAMLINE = 0.35;
/** In screen points. */
const SIMPLIFICATION_TOLERANCE = 0.35;

/** Removes the jitter of a finger. `scale` is in page units for each screen point. */
export function smoothStroke(points: Point[], scale: number): Point[] {
  // getStrokePoints pads a stroke of fewer than three points with points of its own.
  if (points.length < 3) return points;
  return getStrokePoints(points, { streamline: STREAMLINE, size: scale, last: true }).map(
    ({ point: [x = 0, y = 0] }) => ({ x, y }),
  );
}

/** The points to store: only those that change the stroke visibly at `scale`, rounded. */
export function simplifyStroke(points: Point[], scale: number): Point[] {
  return simplify(points, SIMPLIFICATION_TOLERANCE * scale, true).map(roundPoint);
}
