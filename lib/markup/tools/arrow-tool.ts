import { getDistance } from '@/lib/geometry/points';
import type { PolylineAnnotation } from '@/lib/markup/annotation';
import { clampToPage } from '@/lib/markup/coordinates';
import { snapToAngles } from '@/lib/markup/snapping';

import { createAnnotationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, MIN_DRAG_DISTANCE, type Tool } from './tool';

/** The drag runs from the tail to the head. */
export const arrowTool: Tool = (state, event, context) => {
  if (event.type === 'cancel') return IDLE_RESULT;
  const { content, scale } = context;
  if (event.type === 'down') {
    const origin = clampToPage(event.point, content.pageSize);
    const annotation: PolylineAnnotation = {
      ...createAnnotationBase(context),
      type: 'arrow',
      points: [origin, origin],
    };
    return { state: { status: 'sizing', origin, annotation } };
  }
  if (state.status !== 'sizing' || state.annotation.type !== 'arrow') return IDLE_RESULT;

  const head = clampToPage(snapToAngles(event.point, [state.origin], scale), content.pageSize);
  const annotation = { ...state.annotation, points: [state.origin, head] };
  if (event.type === 'move') return { state: { ...state, annotation } };
  const isTap = getDistance(state.origin, head) < MIN_DRAG_DISTANCE * scale;
  return isTap ? IDLE_RESULT : { state: IDLE_STATE, changes: [annotation] };
};
