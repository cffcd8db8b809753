import { getOffset } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { getAnnotationBounds } from '@/lib/markup/annotation-bounds';

import type { ToolState } from './tool';

// One identity, so that a selector's result does not change at every pointer move.
const NO_POINTS: Point[] = [];

export function isPointerClaimed(state: ToolState): boolean {
  return state.status === 'picking' ? state.pointer !== undefined : state.status !== 'idle';
}

/** The annotations that the live layer draws. A stroke in progress has only path data. */
export function getPreviews(state: ToolState): Annotation[] {
  switch (state.status) {
    case 'idle':
    case 'pressing':
    case 'drawing':
      return [];
    case 'dragging':
      return state.previews;
    case 'picking':
      return [{ ...state.annotation, points: getPickedPoints(state) }];
    default:
      return [state.annotation];
  }
}

/** The annotation that a drag only translates: no handle reshapes it, and no magnifier or cable run follows it. */
export function getSlidingAnnotation(state: ToolState): Annotation | undefined {
  return state.status === 'dragging' && !state.handle && !state.focusPoint ? state.annotation : undefined;
}

/** How far the sliding annotation has moved, in page units. */
export function getSlideOffset(state: ToolState): Point | undefined {
  const annotation = getSlidingAnnotation(state);
  const [preview] = getPreviews(state);
  return annotation && preview && getOffset(getAnnotationBounds(annotation), getAnnotationBounds(preview));
}

/** The ids of the committed annotations that a preview stands in for. */
export function getReplacedIds(state: ToolState): string[] {
  return state.status === 'dragging' || state.status === 'typing'
    ? getPreviews(state).map(({ id }) => id)
    : [];
}

/** Includes the point under a pointer that is still down. */
export function getPickedPoints(state: ToolState): Point[] {
  return state.status === 'picking' ? (state.pointer?.previewPoints ?? state.annotation.points) : NO_POINTS;
}

/** The page point that the finger hides and the magnifier shows. */
export function getFocusPoint(state: ToolState): Point | undefined {
  if (state.status === 'placing') return state.annotation.position;
  if (state.status === 'picking') return state.pointer?.position;
  return state.status === 'dragging' ? state.focusPoint : undefined;
}
