import { playHaptic } from '@/components/ui/haptics';
import { useMarkupEditor } from '@/context/markup-editor-context';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import type { EditorState } from '@/lib/markup/editor-state';
import type { ToolEvent, ToolRequest } from '@/lib/markup/tools/tool';
import { isPointerClaimed } from '@/lib/markup/tools/tool-state';
import type { PagePointerEvent, PointerHandlers } from '@/lib/viewport/pointer-event';

import { useOtherLocations, useRefusalSnackbar } from './use-editor';

/** Sends the viewport's pointer to the active tool. */
export function usePointerHandlers(onRequest: (request: ToolRequest) => void): PointerHandlers {
  const { store } = useMarkupEditor();
  const { ids } = useServices();
  const { hideSnackbar } = useSnackbar();
  const otherLocations = useOtherLocations();
  const reportRefusal = useRefusalSnackbar();

  function sendEvent(event: ToolEvent, scale: number): void {
    const previousState = store.state.getState();
    reportRefusal(() => {
      const request = store.sendToolEvent(event, { scale, otherLocations, createId: () => ids.createId() });
      if (request) onRequest(request);
    });
    playFeedback(event, previousState, store.state.getState());
  }

  function sendPointerEvent(type: 'down' | 'move' | 'up' | 'tap', event: PagePointerEvent): void {
    sendEvent({ type, point: event.pagePoint }, 1 / event.zoomScale);
  }

  return {
    onDown: (event) => {
      // The snackbar covers the bottom of the page.
      hideSnackbar();
      sendPointerEvent('down', event);
      return isPointerClaimed(store.state.getState().toolState);
    },
    onMove: (event) => sendPointerEvent('move', event),
    onUp: (event) => sendPointerEvent('up', event),
    onTap: (event) => sendPointerEvent('tap', event),
    onCancel: () => sendEvent({ type: 'cancel' }, 1),
  };
}

function playFeedback(event: ToolEvent, previousState: EditorState, state: EditorState): void {
  const { status } = previousState.toolState;
  if (event.type === 'up' && (status === 'placing' || status === 'picking')) playHaptic('light');
  if (state.selectedId !== undefined && state.selectedId !== previousState.selectedId)
    playHaptic('selection');
}
