import type { Point } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { activateTool, applyToolEvent } from '@/lib/markup/editor-actions';
import { createEditorState, getContent, type EditorState } from '@/lib/markup/editor-state';
import { createMarkupContent } from '@/lib/markup/markup-content';
import type { JobLocations } from '@/lib/markup/numbering';
import type { ToolEvent, ToolRequest } from '@/lib/markup/tools/tool';
import { isPointerClaimed } from '@/lib/markup/tools/tool-state';
import type { ToolName } from '@/lib/markup/tools/tools';

export const PAGE_SIZE = { width: 1000, height: 800 };
export const NO_LOCATIONS: JobLocations = { pins: [], devices: [] };

export type Coordinates = [x: number, y: number];

export function toPoint([x, y]: Coordinates): Point {
  return { x, y };
}

/** Drives the editor's reducers as the viewport does. */
export function createEditor({
  annotations = [] as Annotation[],
  otherLocations = NO_LOCATIONS,
  scale = 1,
} = {}) {
  let idCount = 0;
  const editor = {
    state: createEditorState({ ...createMarkupContent(PAGE_SIZE), annotations }),
    request: undefined as ToolRequest | undefined,
    scale,
    createId: () => `new-${(idCount += 1)}`,
    get content() {
      return getContent(editor.state);
    },
    get annotations() {
      return editor.content.annotations;
    },
    apply(action: (state: EditorState) => EditorState) {
      editor.state = action(editor.state);
    },
    activateTool(toolName: ToolName) {
      editor.apply((state) => activateTool(state, toolName));
    },
    send(event: ToolEvent) {
      const context = { scale: editor.scale, otherLocations, createId: editor.createId };
      ({ state: editor.state, request: editor.request } = applyToolEvent(editor.state, event, context));
    },
    /** Returns whether the tool claimed the pointer. */
    press(coordinates: Coordinates) {
      editor.send({ type: 'down', point: toPoint(coordinates) });
      return isPointerClaimed(editor.state.toolState);
    },
    tap(...taps: Coordinates[]) {
      for (const tap of taps) editor.send({ type: editor.press(tap) ? 'up' : 'tap', point: toPoint(tap) });
    },
    drag(start: Coordinates, ...path: Coordinates[]) {
      if (!editor.press(start)) return;
      for (const coordinates of path) editor.send({ type: 'move', point: toPoint(coordinates) });
      editor.send({ type: 'up', point: toPoint(path.at(-1) ?? start) });
    },
  };
  return editor;
}
