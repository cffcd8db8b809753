import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { INK_COLORS, PAGE_COLOR } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { containsPoint } from '@/lib/geometry/rects';
import type { Rect } from '@/lib/geometry/types';
import type { Annotation, DeviceAnnotation } from '@/lib/markup/annotation';
import { getSymbolScale } from '@/lib/markup/annotation-metrics';
import { getContent } from '@/lib/markup/editor-state';
import { getReplacedIds } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { getLocalTransform } from './annotation-graphic';
import { AnnotationLayer } from './annotation-layer';
import { useEditorState } from './use-editor';

/** The committed annotations, without those that are being dragged or typed. A pointer move does not change them. */
export function useStaticAnnotations(): readonly Annotation[] {
  const annotations = useEditorState((state) => getContent(state).annotations);
  const replacedIds = useEditorState(useShallow(({ toolState }) => getReplacedIds(toolState)));
  return replacedIds.length === 0 ? annotations : annotations.filter(({ id }) => !replacedIds.includes(id));
}

export const CommittedLayer = memo(function CommittedLayer({
  frame,
}: {
  frame: ViewportFrame;
}): ReactElement {
  const annotations = useStaticAnnotations();
  const calibration = useEditorState((state) => getContent(state).calibration);
  return (
    <AnnotationLayer
      annotations={annotations}
      calibration={calibration}
      pageRect={frame.visibleRect}
      size={frame.size}
    >
      <PhotoTicks annotations={annotations} pageRect={frame.visibleRect} />
    </AnnotationLayer>
  );
});

/** A tick on each device whose work item has a photo. Only the editor draws them. */
function PhotoTicks({
  annotations,
  pageRect,
}: {
  annotations: readonly Annotation[];
  pageRect: Rect;
}): ReactElement[] {
  const { captures } = useJobRecord();
  const photographedIds = new Set(
    captures.filter(({ type }) => type === 'photo').map(({ workItemId }) => workItemId),
  );
  return annotations
    .filter((annotation) => annotation.type === 'device')
    .filter(({ workItemId }) => workItemId !== undefined && photographedIds.has(workItemId))
    .filter(({ position }) => containsPoint(pageRect, position))
    .map((device) => <PhotoTick key={device.id} device={device} />);
}

const PhotoTick = memo(function PhotoTick({ device }: { device: DeviceAnnotation }): ReactElement {
  return (
    <G
      testID="photo-tick"
      transform={getLocalTransform(device.position, getSymbolScale(device))}
      stroke={PAGE_COLOR}
    >
      <Circle cx={12} cy={-11} r={7} fill={INK_COLORS.green} strokeWidth={1.5} />
      <Path
        d="M8.8 -11l2.3 2.3l4.1 -4.5"
        fill="none"
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
});
