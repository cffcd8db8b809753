import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { INK_COLORS, PAGE_COLOR } from '@/constants/theme';
import { containsPoint, getRectCorners, inflateRect } from '@/lib/geometry/rects';
import type { Point } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { getPolylinePath } from '@/lib/markup/annotation-paths';
import { getPreviewCalibration, getSelectedAnnotation } from '@/lib/markup/editor-state';
import { getHandles, getSelectionRect, hasVertexHandles } from '@/lib/markup/handles';
import { layOutRunLabels } from '@/lib/markup/run-labels';
import { IDLE_STATE } from '@/lib/markup/tools/tool';
import { getPickedPoints, getPreviews, getSlidingAnnotation } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { AnnotationGraphics } from './annotation-graphic';
import { LiveStroke } from './live-stroke';
import { PageSvg } from './page-svg';
import { SlidingLayer } from './sliding-layer';
import { useEditorState } from './use-editor';

const SELECTION_COLOR = INK_COLORS.blue;
const HANDLE_RADIUS = 7.5;
const PICKED_POINT_RADIUS = 4.5;

/** What a pointer move redraws. Each part subscribes by itself, so that a move renders neither Svg nor the others. */
export function LiveLayer({ frame }: { frame: ViewportFrame }): ReactElement {
  const scale = 1 / frame.viewport.zoomScale;
  const slidingAnnotation = useEditorState(({ toolState }) => getSlidingAnnotation(toolState));
  const isSelected = useEditorState(({ selectedId }) => selectedId === slidingAnnotation?.id);
  // An Svg holds only the visible part of the page, so an annotation that reaches past it is redrawn instead.
  if (slidingAnnotation && isWhollyVisible(slidingAnnotation, frame)) {
    return (
      <SlidingLayer frame={frame}>
        <Previews annotations={[slidingAnnotation]} />
        {isSelected && <SelectionOutline annotation={slidingAnnotation} scale={scale} />}
      </SlidingLayer>
    );
  }
  return (
    <PageSvg pageRect={frame.visibleRect} size={frame.size}>
      <LiveStroke />
      <ToolPreviews />
      <Selection scale={scale} />
      <PickedPoints scale={scale} />
    </PageSvg>
  );
}

function isWhollyVisible(annotation: Annotation, { viewport, visibleRect }: ViewportFrame): boolean {
  const scale = 1 / viewport.zoomScale;
  const outlineRect = inflateRect(getSelectionRect(annotation, scale), HANDLE_RADIUS * scale);
  return getRectCorners(outlineRect).every((corner) => containsPoint(visibleRect, corner));
}

export function ToolPreviews(): ReactElement {
  // A stroke has no preview, so its moves must not change the selected state.
  const toolState = useEditorState((state) =>
    state.toolState.status === 'drawing' ? IDLE_STATE : state.toolState,
  );
  return <Previews annotations={getPreviews(toolState)} />;
}

function Previews({ annotations }: { annotations: Annotation[] }): ReactElement {
  const calibration = useEditorState(getPreviewCalibration);
  return (
    <AnnotationGraphics annotations={annotations} runLabels={layOutRunLabels(annotations, calibration)} />
  );
}

function PickedPoints({ scale }: { scale: number }): ReactElement[] {
  const points = useEditorState(({ toolState }) => getPickedPoints(toolState));
  return points.map((point, index) => (
    <HandleDot key={index} position={point} radius={PICKED_POINT_RADIUS} scale={scale} />
  ));
}

function Selection({ scale }: { scale: number }): ReactElement | null {
  const annotation = useEditorState((state) => {
    const selectedAnnotation = getSelectedAnnotation(state);
    return selectedAnnotation && (getPreviews(state.toolState)[0] ?? selectedAnnotation);
  });
  return annotation ? <SelectionOutline annotation={annotation} scale={scale} /> : null;
}

function SelectionOutline({ annotation, scale }: { annotation: Annotation; scale: number }): ReactElement {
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
