import { containsPoint } from '@/lib/geometry/rects';
import type { Point } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { findHandleAt, getSelectionRect, hasVertexHandles } from '@/lib/markup/handles';
import { findAnnotationAt, isAnnotationWithin, TOUCH_RADIUS } from '@/lib/markup/hit-test';

import { dragAnnotation, getEditRequest, isHoldingAnnotation } from './drag-annotation';
import { IDLE_RESULT, IDLE_STATE, type Tool, type ToolContext, type ToolResult } from './tool';

/** Only the selected annotation can be dragged, so that a finger can pan a page that is full of marks. */
export const selectTool: Tool = (state, event, context) => {
  if (isHoldingAnnotation(state))
    return dragAnnotation(state, event, context, (point) => selectAt(point, context));
  if (event.type === 'tap') return selectAt(event.point, context);

  const { selectedAnnotation: annotation, scale } = context;
  if (event.type !== 'down' || !annotation) return IDLE_RESULT;
  const handle = findHandleAt(annotation, event.point, scale);
  if (!handle && !isOnSelection(annotation, event.point, scale)) return IDLE_RESULT;
  return { state: { status: 'pressing', origin: event.point, annotation, handle } };
};

function isOnSelection(annotation: Annotation, point: Point, scale: number): boolean {
  if (isAnnotationWithin(annotation, point, TOUCH_RADIUS * scale)) return true;
  return !hasVertexHandles(annotation) && containsPoint(getSelectionRect(annotation, scale), point);
}

/** A second tap on the selected annotation opens it. */
function selectAt(point: Point, { content, selectedAnnotation, scale }: ToolContext): ToolResult {
  const annotation = findAnnotationAt(content.annotations, point, scale);
  if (annotation && annotation === selectedAnnotation)
    return { state: IDLE_STATE, request: getEditRequest(annotation) };
  return { state: IDLE_STATE, selection: { id: annotation?.id } };
}
