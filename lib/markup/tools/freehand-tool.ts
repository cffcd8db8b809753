import { getDistance } from '@/lib/geometry/points';
import { extendSmoothPath, getSmoothPath } from '@/lib/markup/annotation-paths';
import { clampToPage } from '@/lib/markup/coordinates';
import { simplifyStroke, smoothStroke } from '@/lib/markup/strokes';

import { createAnnotationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, MIN_DRAG_DISTANCE, type Tool } from './tool';

/** A move only appends to the stroke. It is smoothed and simplified once, when the pointer lifts. */
export function createFreehandTool(type: 'pen' | 'highlighter'): Tool {
  return (state, event, context) => {
    if (event.type === 'cancel') return IDLE_RESULT;
    const { content, scale } = context;
    const point = clampToPage(event.point, content.pageSize);
    if (event.type === 'down') {
      const stroke = { ...createAnnotationBase(context), type };
      return {
        state: { status: 'drawing', stroke, rawPoints: [point], path: getSmoothPath([point], scale) },
      };
    }
    if (state.status !== 'drawing') return IDLE_RESULT;

    const rawPoints = [...state.rawPoints, point];
    if (event.type === 'move') {
      const path = extendSmoothPath(state.path, state.rawPoints.at(-1) ?? point, point);
      return { state: { ...state, rawPoints, path } };
    }

    const isTap = rawPoints.every((rawPoint) => getDistance(rawPoint, point) < MIN_DRAG_DISTANCE * scale);
    if (isTap) return IDLE_RESULT;
    const points = simplifyStroke(smoothStroke(rawPoints, scale), scale);
    return { state: IDLE_STATE, changes: [{ ...state.stroke, points }] };
  };
}
