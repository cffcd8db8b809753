import { getDistance } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';
import type { PolylineAnnotation } from '@/lib/markup/annotation';
import { clampToPage } from '@/lib/markup/coordinates';

import { createAnnotationBase } from './new-annotation';
import {
  IDLE_STATE,
  MIN_DRAG_DISTANCE,
  type PickingState,
  type ToolContext,
  type ToolEvent,
  type ToolState,
} from './tool';

/** In screen points. A first touch that travels further has drawn a segment, not adjusted a point. */
const MIN_DRAGGED_SEGMENT_LENGTH = 56;

/** Each touch adds a point where it lifts. `snapPoint` receives the previous point, if there is one. */
export function pickPoints(
  state: ToolState,
  event: ToolEvent,
  context: ToolContext,
  snapPoint: (point: Point, neighbors: Point[]) => Point,
): ToolState {
  const annotation: PolylineAnnotation =
    state.status === 'picking'
      ? state.annotation
      : { ...createAnnotationBase(context), type: 'cable_run', points: [] };
  const previousPointer = state.status === 'picking' ? state.pointer : undefined;
  // A pinch between two points cancels only its own touch.
  if (event.type === 'cancel' || (event.type !== 'down' && !previousPointer))
    return withPoints(annotation, annotation.points);

  const { content, scale } = context;
  const snapToPage = (neighbors: Point[]): Point =>
    clampToPage(snapPoint(event.point, neighbors), content.pageSize);
  const origin = previousPointer?.origin ?? snapToPage([]);
  const isDraggingSegment =
    annotation.points.length === 0 && getDistance(origin, event.point) > MIN_DRAGGED_SEGMENT_LENGTH * scale;
  const points = isDraggingSegment ? [origin] : annotation.points;
  const position = snapToPage(points.slice(-1));
  if (event.type !== 'up') {
    return {
      status: 'picking',
      annotation,
      pointer: { origin, position, previewPoints: [...points, position] },
    };
  }
  const isRepeated = points
    .slice(-1)
    .some((point) => getDistance(point, position) < MIN_DRAG_DISTANCE * scale);
  return withPoints(annotation, isRepeated ? points : [...points, position]);
}

export function removeLastPoint({ annotation }: PickingState): ToolState {
  return withPoints(annotation, annotation.points.slice(0, -1));
}

function withPoints(annotation: PolylineAnnotation, points: Point[]): ToolState {
  return points.length === 0 ? IDLE_STATE : { status: 'picking', annotation: { ...annotation, points } };
}
