import { getDistance } from '@/lib/geometry/points';
import { containsPoint } from '@/lib/geometry/rects';
import type { Point } from '@/lib/geometry/types';
import type { Annotation, LocationAnnotation } from '@/lib/markup/annotation';
import { getAnnotationFrame } from '@/lib/markup/annotation-bounds';
import { getSymbolScale } from '@/lib/markup/annotation-metrics';
import { clampToPage } from '@/lib/markup/coordinates';
import { SYMBOL_SIZE } from '@/lib/markup/device-symbols';
import { getNextDeviceLabel, getNextPinNumber } from '@/lib/markup/numbering';

import { dragOrOpenAnnotation, isHoldingAnnotation } from './drag-annotation';
import { createLocationBase } from './new-annotation';
import { IDLE_RESULT, IDLE_STATE, type Tool, type ToolContext } from './tool';

/** The annotation follows the pointer until it lifts. A touch on one of the same type moves or opens that. */
export function createLocationTool(type: LocationAnnotation['type']): Tool {
  return (state, event, context) => {
    if (isHoldingAnnotation(state)) return dragOrOpenAnnotation(state, event, context);
    if (event.type === 'cancel') return IDLE_RESULT;
    const position = clampToPage(event.point, context.content.pageSize);
    if (event.type === 'down') {
      const existing = context.content.annotations
        .filter((annotation) => annotation.type === type && isOnSymbol(annotation, position))
        .at(-1);
      if (existing) return { state: { status: 'pressing', origin: event.point, annotation: existing } };
      return { state: { status: 'placing', annotation: createLocation(type, position, context) } };
    }
    if (state.status !== 'placing') return IDLE_RESULT;

    const annotation = { ...state.annotation, position };
    return event.type === 'move'
      ? { state: { ...state, annotation } }
      : { state: IDLE_STATE, changes: [annotation] };
  };
}

/** Without a tolerance or the label, so that a neighbour can be placed right beside it. */
function isOnSymbol(annotation: Annotation, point: Point): boolean {
  if (annotation.type !== 'device') return containsPoint(getAnnotationFrame(annotation), point);
  return getDistance(annotation.position, point) <= (SYMBOL_SIZE / 2) * getSymbolScale(annotation);
}

function createLocation(
  type: LocationAnnotation['type'],
  position: Point,
  context: ToolContext,
): LocationAnnotation {
  const { content, otherLocations, deviceType } = context;
  const base = { ...createLocationBase(type, context), position };
  if (type === 'pin') return { ...base, type, number: getNextPinNumber(content.annotations, otherLocations) };
  const label = getNextDeviceLabel(deviceType, content.annotations, otherLocations);
  return { ...base, type, deviceType, label, rotation: 0 };
}
