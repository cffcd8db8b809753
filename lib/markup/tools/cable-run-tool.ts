import { snapRunVertex } from '@/lib/markup/snapping';

import { pickPoints } from './pick-points';
import type { Tool } from './tool';

/** A button, not a pointer event, finishes the run. */
export const cableRunTool: Tool = (state, event, context) => ({
  state: pickPoints(state, event, context, (point, neighbors) =>
    snapRunVertex(point, neighbors, context.content.annotations, context.scale),
  ),
});
