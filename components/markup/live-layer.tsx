import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { INK_COLORS, PAGE_COLOR } from '@/constants/theme';
import type { Point } from '@/lib/geometry/types';
import { getPolylinePath } from '@/lib/markup/annotation-paths';
import { getPreviewCalibration, getSelectedAnnotation } from '@/lib/markup/editor-state';
import { getHandles, getSelectionRect, hasVertexHandles } from '@/lib/markup/handles';
import { layOutRunLabels } from '@/lib/markup/run-labels';
import { IDLE_STATE } from '@/lib/markup/tools/tool';
import { getPickedPoints, getPreviews } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { AnnotationGraphics } from './annotation-graphic';
import { LiveStroke } from './live-stroke';
import { PageSvg } from './page-svg';
import { useEditorState } from './use-editor';

const SELECTION_COLOR = INK_COLORS.blue;
const HANDLE_RADIUS = 7.5;
const PICKED_POINT_RADIUS = 4.5;

/** What a pointer move redraws. Each part subscribes by itself, so that a move renders neither Svg nor the others. */
export function LiveLayer({ frame }: { frame: ViewportFrame }): ReactElement {
  const scale = 1 / frame.viewport.zoomScale;
  return (
    <PageSvg pageRect={frame.visibleRect} size={frame.size}>
      <LiveStroke />
      <ToolPreviews />
      <SelectionOutline scale={scale} />
      <PickedPoints scale={scale} />
    </PageSvg>
  );
}

export function ToolPreviews(): ReactElement {
  // A stroke has no preview, so its moves must not change the selected state.
  const toolState = useEditorState((state) =>
    state.toolState.status === 'drawing' ? IDLE_STATE : state.toolState,
  );
  const calibration = useEditorState(getPreviewCalibration);
  const previews = getPreviews(toolState);
  return <AnnotationGraphics annotations={previews} runLabels={layOutRunLabels(previews, calibration)} />;
}

function PickedPoints({ scale }: { scale: number }): ReactElement[] {
  const points = useEditorState(({ toolState }) => getPickedPoints(toolState));
  return points.map((point, index) => (
    <HandleDot key={index} position={point} radius={PICKED_POINT_RADIUS} scale={scale} />
  ));
}

function SelectionOutline({ scale }: { scale: number }): ReactElement | null {
  const annotation = useEditorState((state) => {
    const selectedAnnotation = getSelectedAnnotation(state);
    return selectedAnnotation && (getPreviews(state.toolState)[0] ?? selectedAnnotation);
  });
  if (!annotation) return null;
  const handles = getHandles(annotation, scale);
  const [rotationHandle] = handles.filter(({ type }) => type === 'rotation');
  return (
    <>
      {!hasVertexHandles(annotation) && (
        <Rect
          {...getSelectionRect(annotation, scale)}
          rx={3 * scale}
          fill={SELECTION_COLOR}
          fillOpacity={0.07}
          stroke={SELECTION_COLOR}
          strokeWidth={1.25 * scale}
        />
      )}
      {rotationHandle && annotation.type === 'device' && (
        <Path
          d={getPolylinePath([annotation.position, rotationHandle.position])}
          stroke={SELECTION_COLOR}
          strokeWidth={1.25 * scale}
          strokeDasharray={[3 * scale, 3 * scale]}
        />
      )}
      {handles.map(({ index, position }) => (
        <HandleDot key={index} position={position} radius={HANDLE_RADIUS} scale={scale} />
      ))}
    </>
  );
}

function HandleDot({
  position,
  radius,
  scale,
}: {
  position: Point;
  radius: number;
  scale: number;
}): ReactElement {
  return (
    <Circle
      cx={position.x}
      cy={position.y}
      r={radius * scale}
      fill={PAGE_COLOR}
      stroke={SELECTION_COLOR}
      strokeWidth={2.25 * scale}
    />
  );
}
