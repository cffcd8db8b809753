import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyToolEvent, type PointerContext } from '@/lib/markup/editor-actions';
import type { EditorState } from '@/lib/markup/editor-state';
import type { ToolEvent, ToolRequest } from '@/lib/markup/tools/tool';

/** A pure function from lib/markup. It throws a UserFacingError to refuse. */
export type EditorAction = (state: EditorState) => EditorState;

export interface MarkupEditorStore {
  state: StoreApi<EditorState>;
  applyAction(action: EditorAction): void;
  /** Returns what the tool needs the screen to do next, if anything. */
  sendToolEvent(event: ToolEvent, context: PointerContext): ToolRequest | undefined;
}

/** One store for each open editor. Components subscribe to slices, so a pointer move renders few of them. */
export function createMarkupEditorStore(initialState: EditorState): MarkupEditorStore {
  const state = createStore<EditorState>(() => initialState);
  return {
    state,
    applyAction: (action) => state.setState(action, true),
    sendToolEvent(event, context) {
      const result = applyToolEvent(state.getState(), event, context);
      state.setState(result.state, true);
      return result.request;
    },
  };
}
