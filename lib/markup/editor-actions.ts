import { getDistanceToRect } from '@/lib/geometry/rects';
import type { AnnotationStyle, DeviceType } from '@/lib/storage/schemas/markup';

import type { ShapeAnnotation, TextAnnotation } from './annotation';
import { assertAnnotationCapacity, putAnnotations } from './annotation-edits';
import {
  getActiveStyle,
  getContent,
  getPendingRun,
  getSelectedAnnotation,
  getToolStyleKey,
  type EditorState,
} from './editor-state';
import { redoChange, undoChange } from './history';
import { TOUCH_RADIUS } from './hit-test';
import { SNAP_ANGLE, snapRotation } from './snapping';
import { removeLastPoint } from './tools/pick-points';
import { IDLE_STATE, type ToolContext, type ToolEvent, type ToolRequest } from './tools/tool';
import { TOOLS, type ToolName } from './tools/tools';
import { keepOnPage } from './transforms';

const EMPTY_TEXT_PREVIEW = '…';

export type PointerContext = Pick<ToolContext, 'scale' | 'createId' | 'otherLocations'>;

/** Throws a UserFacingError when the event would start an annotation that the markup has no room for. */
export function applyToolEvent(
  state: EditorState,
  event: ToolEvent,
  pointerContext: PointerContext,
): { state: EditorState; request?: ToolRequest } {
  const content = getContent(state);
  if (state.toolName !== 'select' && (event.type === 'down' || event.type === 'tap')) {
    const distanceToPage = getDistanceToRect(event.point, { x: 0, y: 0, ...content.pageSize });
    if (distanceToPage > (TOUCH_RADIUS / 2) * pointerContext.scale) return { state };
  }

  const result = TOOLS[state.toolName](state.toolState, event, {
    ...pointerContext,
    content,
    selectedAnnotation: getSelectedAnnotation(state),
    style: getActiveStyle(state),
    deviceType: state.deviceType,
    createId: () => {
      if (state.toolName !== 'calibration') assertAnnotationCapacity(state);
      return pointerContext.createId();
    },
  });
  const selectedId = result.selection ? result.selection.id : state.selectedId;
  const nextState = { ...state, toolState: result.state, selectedId };
  return { state: putAnnotations(nextState, result.changes ?? []), request: result.request };
}

/** Shows `text` on the page while it is typed. */
export function previewText(state: EditorState, annotation: TextAnnotation, text: string): EditorState {
  const preview = { ...annotation, text: text.trim() === '' ? EMPTY_TEXT_PREVIEW : text.trim() };
  return {
    ...state,
    toolState: { status: 'typing', annotation: keepOnPage(preview, getContent(state).pageSize) },
  };
}

export function cancelTool(state: EditorState): EditorState {
  return { ...state, toolState: IDLE_STATE };
}

/** Adds a cable run that has two points or more, and drops any other unfinished work. */
export function finishTool(state: EditorState): EditorState {
  const run = getPendingRun(state);
  return putAnnotations(cancelTool(state), run ? [run] : []);
}

export function activateTool(state: EditorState, toolName: ToolName): EditorState {
  return { ...finishTool(state), toolName, selectedId: undefined };
}

export function selectDeviceType(state: EditorState, deviceType: DeviceType): EditorState {
  return { ...activateTool(state, 'device'), deviceType };
}

export function selectAnnotation(state: EditorState, selectedId: string | undefined): EditorState {
  return { ...activateTool(state, 'select'), selectedId };
}

/** Restyles the selected annotation, or else sets the style that the tool remembers. */
export function changeStyle(state: EditorState, change: Partial<AnnotationStyle>): EditorState {
  const selectedAnnotation = getSelectedAnnotation(state);
  if (selectedAnnotation) return putAnnotations(state, [{ ...selectedAnnotation, ...change }]);
  const { toolState } = state;
  return {
    ...state,
    toolStyles: { ...state.toolStyles, [getToolStyleKey(state)]: { ...getActiveStyle(state), ...change } },
    toolState:
      toolState.status === 'picking'
        ? { ...toolState, annotation: { ...toolState.annotation, ...change } }
        : toolState,
  };
}

/** Changes the selected shape, or else the tool. */
export function changeShapeType(state: EditorState, type: ShapeAnnotation['type']): EditorState {
  const shape = getSelectedAnnotation(state);
  return shape && 'rect' in shape ? putAnnotations(state, [{ ...shape, type }]) : activateTool(state, type);
}

/** Turns clockwise to the next multiple of SNAP_ANGLE. */
export function rotateSelectedDevice(state: EditorState): EditorState {
  const device = getSelectedAnnotation(state);
  if (device?.type !== 'device') return state;
  const rotation = snapRotation((Math.floor(device.rotation / SNAP_ANGLE) + 1) * SNAP_ANGLE);
  return putAnnotations(state, [{ ...device, rotation }]);
}

/** While points are being picked, undo takes back the last one. */
export function undo(state: EditorState): EditorState {
  if (state.toolState.status === 'picking') return { ...state, toolState: removeLastPoint(state.toolState) };
  return { ...cancelTool(state), history: undoChange(state.history) };
}

export function redo(state: EditorState): EditorState {
  return { ...cancelTool(state), history: redoChange(state.history) };
}
