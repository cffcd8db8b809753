import type { AnnotationType } from '@/lib/markup/annotation';

import { arrowTool } from './arrow-tool';
import { cableRunTool } from './cable-run-tool';
import { calibrationTool } from './calibration-tool';
import { createFreehandTool } from './freehand-tool';
import { createLocationTool } from './location-tool';
import { selectTool } from './select-tool';
import { createShapeTool } from './shape-tool';
import { textTool } from './text-tool';
import type { Tool } from './tool';

/** A tool that creates annotations has the name of their type. */
export type ToolName = AnnotationType | 'select' | 'calibration';

export const TOOLS: Record<ToolName, Tool> = {
  select: selectTool,
  pen: createFreehandTool('pen'),
  highlighter: createFreehandTool('highlighter'),
  arrow: arrowTool,
  rectangle: createShapeTool('rectangle'),
  ellipse: createShapeTool('ellipse'),
  cloud: createShapeTool('cloud'),
  text: textTool,
  pin: createLocationTool('pin'),
  device: createLocationTool('device'),
  cable_run: cableRunTool,
  calibration: calibrationTool,
};

/** In these tools each tap does something, so two quick taps must not zoom. */
export const TAP_TOOL_NAMES: readonly ToolName[] = ['text', 'pin', 'device', 'cable_run', 'calibration'];
