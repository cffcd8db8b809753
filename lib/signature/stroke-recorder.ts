import { arePointsEqual } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';
import { clampToPage } from '@/lib/markup/coordinates';

import { PAD_SIZE } from './signature-geometry';

interface StrokeRecorder {
  /**
   * Returns the stroke so far, in the pad's space. `point` is relative to a pad that is laid out `layoutWidth`
   * wide, and moves to the pad's edge when it is outside.
   */
  addPoint(point: Point, layoutWidth: number): Point[];
  /** Returns the stroke, and starts an empty one. */
  finishStroke(): Point[];
}

export function createStrokeRecorder(): StrokeRecorder {
  let stroke: Point[] = [];
  return {
    addPoint({ x, y }, layoutWidth) {
      const scale = PAD_SIZE.width / layoutWidth;
      const point = clampToPage({ x: x * scale, y: y * scale }, PAD_SIZE);
      const lastPoint = stroke.at(-1);
      // A resting finger must not add up to MIN_SIGNATURE_POINT_COUNT.
      if (!lastPoint || !arePointsEqual(point, lastPoint)) stroke = [...stroke, point];
      return stroke;
    },
    finishStroke() {
      const finishedStroke = stroke;
      stroke = [];
      return finishedStroke;
    },
  };
}
