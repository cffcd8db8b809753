import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageViewport, type PageViewportHandle } from '@/components/viewport/page-viewport';
import { RADIUS } from '@/constants/theme';
import type { SourcePage } from '@/lib/documents/source-page';
import type { Rect } from '@/lib/geometry/types';
import { getSelectedAnnotation, type EditorState } from '@/lib/markup/editor-state';
import type { ToolRequest } from '@/lib/markup/tools/tool';
import { TAP_TOOL_NAMES } from '@/lib/markup/tools/tools';

import { CommittedLayer } from './committed-layer';
import { LiveLayer } from './live-layer';
import { Magnifier } from './magnifier';
import { SelectionBar } from './selection-bar';
import { ToolShortcut } from './tool-shortcut';
import { useEditorState } from './use-editor';
import { usePointerHandlers } from './use-pointer-handlers';

/** The page continues behind the rounded corners of the toolbar. */
const TOOLBAR_OVERLAP = RADIUS.bottomBar;

interface EditorCanvasProps {
  page: SourcePage;
  initialFocusRect: Rect | undefined;
  onRequest: (request: ToolRequest) => void;
  viewportRef: Ref<PageViewportHandle>;
}

export function EditorCanvas({
  page,
  initialFocusRect,
  onRequest,
  viewportRef,
}: EditorCanvasProps): ReactElement {
  const pointerHandlers = usePointerHandlers(onRequest);
  const isDoubleTapZoomEnabled = useEditorState(canDoubleTapZoom);
  const isQuickPanEnabled = useEditorState(canQuickPan);
  return (
    <View style={styles.canvas}>
      <PageViewport
        ref={viewportRef}
        page={page}
        label="Drawing"
        bottomInset={TOOLBAR_OVERLAP}
        initialFocusRect={initialFocusRect}
        pointerHandlers={pointerHandlers}
        isDoubleTapZoomEnabled={isDoubleTapZoomEnabled}
        isQuickPanEnabled={isQuickPanEnabled}
        renderContent={(frame) => (
          <>
            <CommittedLayer frame={frame} />
            <LiveLayer frame={frame} />
          </>
        )}
        renderOverlay={(frame, pageImages) => (
          <>
            <ToolShortcut onRequest={onRequest} />
            <SelectionBar frame={frame} onRequest={onRequest} />
            <Magnifier frame={frame} pageImages={pageImages} />
          </>
        )}
      />
    </View>
  );
}

/** A second tap on selected text, a pin or a device opens it. */
function canDoubleTapZoom(state: EditorState): boolean {
  const selectedAnnotation = getSelectedAnnotation(state);
  return (
    !TAP_TOOL_NAMES.includes(state.toolName) && !(selectedAnnotation && 'position' in selectedAnnotation)
  );
}

/** The first touch of a run is excluded, because dragging it draws a segment. */
function canQuickPan({ toolName, toolState }: EditorState): boolean {
  if (toolState.status === 'picking') return toolState.annotation.points.length > 0;
  return toolName === 'pin' || toolName === 'device';
}

const styles = StyleSheet.create({
  canvas: { flex: 1, marginBottom: -TOOLBAR_OVERLAP },
});
