import { snapToAngles } from '@/lib/markup/snapping';

import { pickPoints } from './pick-points';
import type { Tool } from './tool';

/** Picks the two ends of a known distance, then asks for its length. They stay visible while it is typed. */
export const calibrationTool: Tool = (previousState, event, context) => {
  const state = pickPoints(previousState, event, context, (point, neighbors) =>
    snapToAngles(point, neighbors, context.scale),
  );
  const [start, end] = state.status === 'picking' ? state.annotation.points : [];
  return event.type === 'up' && start && end
    ? { state, request: { type: 'enter_length', start, end } }
    : { state };
};
