import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { INK_COLORS, PAGE_COLOR } from '@/constants/theme';
import type { Point } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { getPolylinePath } from '@/lib/markup/annotation-paths';
import { getPreviewCalibration, getSelectedAnnotation } from '@/lib/markup/editor-state';
import { getHandles, getSelectionRect, hasVertexHandles } from '@/lib/markup/handles';
import { getPickedPoints, getPreviews } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { AnnotationLayer } from './annotation-layer';
import { useEditorState } from './use-editor';

const SELECTION_COLOR = INK_COLORS.blue;
const HANDLE_RADIUS = 7.5;
const PICKED_POINT_RADIUS = 4.5;

/** What a pointer move redraws: the annotation being drawn or dragged, and the selection's handles. */
export function LiveLayer({ frame }: { frame: ViewportFrame }): ReactElement {
  const toolState = useEditorState((state) => state.toolState);
  const selectedAnnotation = useEditorState(getSelectedAnnotation);
  const calibration = useEditorState(getPreviewCalibration);
  const previews = getPreviews(toolState);
  const scale = 1 / frame.viewport.zoomScale;
  return (
    <AnnotationLayer
      annotations={previews}
      calibration={calibration}
      pageRect={frame.visibleRect}
      size={frame.size}
    >
      {selectedAnnotation && (
        <SelectionOutline annotation={previews[0] ?? selectedAnnotation} scale={scale} />
      )}
      {getPickedPoints(toolState).map((point, index) => (
        <HandleDot key={index} position={point} radius={PICKED_POINT_RADIUS} scale={scale} />
      ))}
    </AnnotationLayer>
  );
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
