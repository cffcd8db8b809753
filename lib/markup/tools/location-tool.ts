import type { Point } from '@/lib/geometry/types';
import type { LocationAnnotation } from '@/lib/markup/annotation';
import { clampToPage } from '@/lib/markup/coordinates';
import { findSmallestWithin } from '@/lib/markup/hit-test';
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
      const locations = context.content.annotations.filter((annotation) => annotation.type === type);
      // Without a tolerance, so that a neighbour can be placed right beside it.
      const existing = findSmallestWithin(locations, position, 0);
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
