import { getDistance, getOffset } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';
import { isLocation, type Annotation } from '@/lib/markup/annotation';
import { dragHandle } from '@/lib/markup/handles';
import { moveAnnotation, moveAttachedRuns } from '@/lib/markup/transforms';

import {
  IDLE_RESULT,
  IDLE_STATE,
  MIN_DRAG_DISTANCE,
  type DraggingState,
  type PressingState,
  type ToolContext,
  type ToolEvent,
  type ToolRequest,
  type ToolResult,
  type ToolState,
} from './tool';

export function isHoldingAnnotation(state: ToolState): state is PressingState | DraggingState {
  return state.status === 'pressing' || state.status === 'dragging';
}

/** Continues a press on an existing annotation or its handle. A press that ends as a tap goes to `handleTap`. */
export function dragAnnotation(
  state: PressingState | DraggingState,
  event: ToolEvent,
  context: ToolContext,
  handleTap: (point: Point) => ToolResult,
): ToolResult {
  if (event.type === 'cancel') return IDLE_RESULT;
  const isTap =
    state.status === 'pressing' && getDistance(state.origin, event.point) < MIN_DRAG_DISTANCE * context.scale;
  if (isTap) return event.type === 'up' ? handleTap(state.origin) : { state };

  const drag = getDrag(state, getOffset(state.origin, event.point), context);
  if (event.type === 'up') return { state: IDLE_STATE, changes: drag.previews };
  return { state: { ...state, ...drag, status: 'dragging' } };
}

function getDrag(
  { annotation, handle }: PressingState | DraggingState,
  offset: Point,
  { content, scale }: ToolContext,
): Pick<DraggingState, 'previews' | 'focusPoint'> {
  if (handle) {
    const drag = dragHandle(annotation, handle, offset, content, scale);
    return { previews: [drag.annotation], focusPoint: drag.focusPoint };
  }
  const moved = moveAnnotation(annotation, offset, content.pageSize);
  if (!isLocation(annotation) || !isLocation(moved)) return { previews: [moved] };
  const runs =
    moved.type === 'device' ? moveAttachedRuns(content.annotations, annotation.position, moved.position) : [];
  return { previews: [moved, ...runs], focusPoint: moved.position };
}

/** Text opens its field, and a pin or a device its sheet. Other annotations have nothing to open. */
export function getEditRequest(annotation: Annotation): ToolRequest | undefined {
  if (annotation.type === 'text') return { type: 'edit_text', annotation };
  return isLocation(annotation) ? { type: 'edit_location', annotation } : undefined;
}

/** `dragAnnotation`, where a tap opens the annotation. */
export function dragOrOpenAnnotation(
  state: PressingState | DraggingState,
  event: ToolEvent,
  context: ToolContext,
): ToolResult {
  return dragAnnotation(state, event, context, () => ({
    state: IDLE_STATE,
    request: getEditRequest(state.annotation),
  }));
}
