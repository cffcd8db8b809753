import { getDistance } from '@/lib/geometry/points';
import { clampToPage } from '@/lib/markup/coordinates';
import { simplifyStroke, smoothStroke } from '@/lib/markup/strokes';

import { createAnnotationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, TAP_SLOP, type Tool } from './tool';

export function createFreehandTool(type: 'pen' | 'highlighter'): Tool {
  return (state, event, context) => {
    if (event.type === 'cancel') return IDLE_RESULT;
    const { content, scale } = context;
    const point = clampToPage(event.point, content.pageSize);
    if (event.type === 'down') {
      const annotation = { ...createAnnotationBase(context), type, points: [point] };
      return { state: { status: 'drawing', rawPoints: [point], annotation } };
    }
    if (state.status !== 'drawing') return IDLE_RESULT;

    const rawPoints = [...state.rawPoints, point];
    const points = smoothStroke(rawPoints, scale);
    if (event.type === 'move')
      return { state: { ...state, rawPoints, annotation: { ...state.annotation, points } } };

    const isTap = rawPoints.every((rawPoint) => getDistance(rawPoint, point) < TAP_SLOP * scale);
    if (isTap) return IDLE_RESULT;
    return { state: IDLE_STATE, changes: [{ ...state.annotation, points: simplifyStroke(points, scale) }] };
  };
}
