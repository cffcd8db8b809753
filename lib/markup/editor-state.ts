import { INK_COLORS } from '@/constants/theme';
import type { AnnotationStyle, DeviceType, InkColor, MarkupToolStyles } from '@/lib/storage/schemas/markup';

import type { Annotation, PolylineAnnotation } from './annotation';
import { DEVICE_SYMBOLS } from './device-symbols';
import { createHistory, type History } from './history';
import type { Calibration, MarkupContent } from './markup-content';
import { memoizeByReference } from './memoize';
import { IDLE_STATE, type ToolState } from './tools/tool';
import type { ToolName } from './tools/tools';

export interface EditorState {
  history: History<MarkupContent>;
  toolName: ToolName;
  toolState: ToolState;
  toolStyles: MarkupToolStyles;
  /** What the device tool places. */
  deviceType: DeviceType;
  selectedId: string | undefined;
}

const DEFAULT_TOOL_COLORS: Partial<Record<ToolName, InkColor>> = {
  highlighter: INK_COLORS.amber,
  cable_run: INK_COLORS.blue,
  calibration: INK_COLORS.purple,
};

/** An existing markup opens in Select, so that the first touch pans instead of drawing on it. */
export function createEditorState(content: MarkupContent, toolStyles: MarkupToolStyles = {}): EditorState {
  const devices = content.annotations.filter((annotation) => annotation.type === 'device');
  return {
    history: createHistory(content),
    toolName: content.annotations.length === 0 ? 'pen' : 'select',
    toolState: IDLE_STATE,
    toolStyles,
    deviceType: devices.at(-1)?.deviceType ?? 'data_drop',
    selectedId: undefined,
  };
}

export function getContent(state: EditorState): MarkupContent {
  return state.history.current;
}

// Several selectors need the selection at every pointer move, and each would search the whole list.
const getAnnotationsById = memoizeByReference(
  (annotations: readonly Annotation[]) =>
    new Map(annotations.map((annotation) => [annotation.id, annotation])),
);

export function findAnnotation(state: EditorState, id: string | undefined): Annotation | undefined {
  return id === undefined ? undefined : getAnnotationsById(getContent(state).annotations).get(id);
}

export function getSelectedAnnotation(state: EditorState): Annotation | undefined {
  return findAnnotation(state, state.selectedId);
}

/** The type of the selected annotation, or else the name of the tool. */
export function getActiveType(state: EditorState): ToolName {
  return getSelectedAnnotation(state)?.type ?? state.toolName;
}

/** A calibration line has no length until the user types one. */
export function getPreviewCalibration(state: EditorState): Calibration | undefined {
  return state.toolName === 'calibration' ? undefined : getContent(state).calibration;
}

/** Each device type has a style of its own, so that cameras and data drops can differ in colour. */
export function getToolStyleKey({ toolName, deviceType }: EditorState): string {
  return toolName === 'device' ? deviceType : toolName;
}

/** The style of the selected annotation, or else the one that the tool draws with. */
export function getActiveStyle(state: EditorState): AnnotationStyle {
  const { toolName, deviceType, toolStyles } = state;
  const style = getSelectedAnnotation(state) ?? toolStyles[getToolStyleKey(state)];
  if (style) return { color: style.color, lineWidth: style.lineWidth };
  const color =
    toolName === 'device' ? DEVICE_SYMBOLS[deviceType].defaultColor : DEFAULT_TOOL_COLORS[toolName];
  return { color: color ?? INK_COLORS.red, lineWidth: 'medium' };
}

/** The cable run being picked, once it has two points. A pointer move does not change its identity. */
export function getPendingRun({ toolName, toolState }: EditorState): PolylineAnnotation | undefined {
  if (toolName !== 'cable_run' || toolState.status !== 'picking') return undefined;
  return toolState.annotation.points.length >= 2 ? toolState.annotation : undefined;
}

export function canFinishRun(state: EditorState): boolean {
  return getPendingRun(state) !== undefined;
}

export function canUndo({ history, toolState }: EditorState): boolean {
  return (
    history.undoStack.length > 0 || (toolState.status === 'picking' && toolState.annotation.points.length > 0)
  );
}

export function canRedo({ history, toolState }: EditorState): boolean {
  return history.redoStack.length > 0 && toolState.status !== 'picking';
}
