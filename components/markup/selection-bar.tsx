import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { clamp } from '@/lib/geometry/points';
import { doRectsIntersect, getBoundingRect, getRectCenter, getRectCorners } from '@/lib/geometry/rects';
import type { Rect, Size } from '@/lib/geometry/types';
import { deleteAnnotation, duplicateAnnotation } from '@/lib/markup/annotation-edits';
import { getSelectedAnnotation } from '@/lib/markup/editor-state';
import { getHandles, getSelectionRect } from '@/lib/markup/handles';
import { TOUCH_RADIUS } from '@/lib/markup/hit-test';
import { getEditRequest } from '@/lib/markup/tools/drag-annotation';
import type { ToolRequest } from '@/lib/markup/tools/tool';
import { getPreviews } from '@/lib/markup/tools/tool-state';
import { toScreenRect, type ViewportFrame } from '@/lib/viewport/viewport';

import { FloatingBar, FloatingButton } from './floating-bar';
import { useEditorAction, useEditorState, useOtherLocations } from './use-editor';

/** Clear of the fit button. */
const MIN_TOP = SIZE.touchTarget + SPACING.xl;

interface SelectionBarProps {
  frame: ViewportFrame;
  onRequest: (request: ToolRequest) => void;
}

/** The actions on the selected annotation, next to it. */
export function SelectionBar({ frame, onRequest }: SelectionBarProps): ReactElement | null {
  const annotation = useEditorState((state) =>
    getPreviews(state.toolState).length > 0 ? undefined : getSelectedAnnotation(state),
  );
  const applyAction = useEditorAction();
  const otherLocations = useOtherLocations();
  const { ids } = useServices();
  if (!annotation) return null;

  const scale = 1 / frame.viewport.zoomScale;
  const pageRect = getBoundingRect([
    ...getRectCorners(getSelectionRect(annotation, scale)),
    ...getHandles(annotation, scale).map(({ position }) => position),
  ]);
  if (!doRectsIntersect(pageRect, frame.visibleRect)) return null;
  const screenRect = toScreenRect(frame.viewport, pageRect);
  const leadingFraction = clamp(getRectCenter(screenRect).x / frame.size.width, 0, 1);
  const editRequest = getEditRequest(annotation);

  return (
    <View style={[styles.row, { top: getBarTop(screenRect, frame.size) }]}>
      <View style={[styles.spacer, { flexGrow: leadingFraction }]} />
      <FloatingBar>
        {editRequest && (
          <FloatingButton
            label={annotation.type === 'text' ? 'Edit' : 'Details'}
            icon={annotation.type === 'text' ? 'pencil-outline' : 'card-text-outline'}
            onPress={() => onRequest(editRequest)}
          />
        )}
        <FloatingButton
          label="Duplicate"
          icon="content-copy"
          onPress={() =>
            applyAction((state) => duplicateAnnotation(state, annotation, ids.createId(), otherLocations))
          }
        />
        <FloatingButton
          label="Delete"
          icon="trash-can-outline"
          color="error"
          onPress={() => {
            playHaptic('warning');
            applyAction((state) => deleteAnnotation(state, annotation.id));
          }}
        />
      </FloatingBar>
      <View style={[styles.spacer, { flexGrow: 1 - leadingFraction }]} />
    </View>
  );
}

/** Above the selection and out of its handles' reach, or else below it. */
function getBarTop(selection: Rect, viewSize: Size): number {
  const topAbove = selection.y - TOUCH_RADIUS - SIZE.touchTarget;
  if (topAbove >= MIN_TOP) return topAbove;
  const maxTop = viewSize.height - RADIUS.bottomBar - SIZE.touchTarget - SPACING.sm;
  return Math.min(selection.y + selection.height + TOUCH_RADIUS, maxTop);
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  spacer: { pointerEvents: 'none' },
});
