import { getDistance } from '@/lib/geometry/points';
import { getBoundingRect } from '@/lib/geometry/rects';
import type { ShapeAnnotation } from '@/lib/markup/annotation';
import { clampToPage, roundRect } from '@/lib/markup/coordinates';

import { createAnnotationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, MIN_DRAG_DISTANCE, type Tool } from './tool';

/** The drag runs between opposite corners. */
export function createShapeTool(type: ShapeAnnotation['type']): Tool {
  return (state, event, context) => {
    if (event.type === 'cancel') return IDLE_RESULT;
    const point = clampToPage(event.point, context.content.pageSize);
    if (event.type === 'down') {
      const annotation = { ...createAnnotationBase(context), type, rect: getBoundingRect([point]) };
      return { state: { status: 'sizing', origin: point, annotation } };
    }
    if (state.status !== 'sizing' || !('rect' in state.annotation)) return IDLE_RESULT;

    const annotation = { ...state.annotation, rect: roundRect(getBoundingRect([state.origin, point])) };
    if (event.type === 'move') return { state: { ...state, annotation } };
    const isTap = getDistance(state.origin, point) < MIN_DRAG_DISTANCE * context.scale;
    return isTap ? IDLE_RESULT : { state: IDLE_STATE, changes: [annotation] };
  };
}
