import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { PageImageLayer } from '@/components/viewport/page-image-layer';
import { FLOATING_SHADOW, INK_COLORS, LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { PageImage } from '@/lib/documents/source-page';
import { clamp } from '@/lib/geometry/points';
import type { Point, Size } from '@/lib/geometry/types';
import { isLocation } from '@/lib/markup/annotation';
import { getContent } from '@/lib/markup/editor-state';
import { getFocusPoint, getPreviews } from '@/lib/markup/tools/tool-state';
import {
  alignViewport,
  createViewportFrame,
  toScreenPoint,
  type ViewportFrame,
} from '@/lib/viewport/viewport';

import { getLocalTransform } from './annotation-graphic';
import { AnnotationLayer } from './annotation-layer';
import { useStaticAnnotations } from './committed-layer';
import { ToolPreviews } from './live-layer';
import { useEditorState } from './use-editor';

const DIAMETER = 128;
const RADIUS_POINTS = DIAMETER / 2;
const MAGNIFICATION = 1.5;
/** From the finger to the centre of the magnifier. */
const FINGER_DISTANCE = 112;
/** A quick tap ends sooner, so placing a row of devices does not flash the magnifier. */
const SHOW_DELAY_MS = 120;
const CROSSHAIR_PATH = 'M-14 0H-4M4 0H14M0 -14V-4M0 4V14';

interface MagnifierProps {
  frame: ViewportFrame;
  pageImages: PageImage[];
}

/** Shows what the finger hides while it places or drags a point. */
export function Magnifier(props: MagnifierProps): ReactElement | null {
  const focusPoint = useEditorState(({ toolState }) => getFocusPoint(toolState));
  const hasFocus = focusPoint !== undefined;
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (!hasFocus) return;
    const timeout = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setIsShown(false);
    };
  }, [hasFocus]);

  return focusPoint && isShown ? <MagnifiedPage {...props} focusPoint={focusPoint} /> : null;
}

function MagnifiedPage({
  frame,
  pageImages,
  focusPoint,
}: MagnifierProps & { focusPoint: Point }): ReactElement {
  const isMovingLocation = useEditorState(({ toolState }) => getPreviews(toolState).some(isLocation));
  const staticAnnotations = useStaticAnnotations();
  const calibration = useEditorState((state) => getContent(state).calibration);
  const zoomScale = frame.viewport.zoomScale * MAGNIFICATION;
  const { viewport, visibleRect, size } = createViewportFrame(
    alignViewport(focusPoint, { x: RADIUS_POINTS, y: RADIUS_POINTS }, zoomScale),
    { width: DIAMETER, height: DIAMETER },
  );
  const center = getMagnifierCenter(toScreenPoint(frame.viewport, focusPoint), frame.size);
  const transform = [{ translateX: center.x - RADIUS_POINTS }, { translateY: center.y - RADIUS_POINTS }];
  return (
    <View testID="magnifier" aria-hidden style={[styles.magnifier, { transform }]}>
      <View style={styles.clip}>
        <PageImageLayer images={pageImages} viewport={viewport} />
        <AnnotationLayer
          annotations={staticAnnotations}
          calibration={calibration}
          pageRect={visibleRect}
          size={size}
        >
          <ToolPreviews />
          {!isMovingLocation && (
            <Path
              d={CROSSHAIR_PATH}
              transform={getLocalTransform(focusPoint, 1 / zoomScale)}
              stroke={INK_COLORS.black}
              strokeWidth={1.5}
            />
          )}
        </AnnotationLayer>
      </View>
      <View style={styles.ring} />
    </View>
  );
}

/** Above the finger, or beside it near the top of the view. */
function getMagnifierCenter(finger: Point, viewSize: Size): Point {
  const margin = RADIUS_POINTS + SPACING.sm;
  const y = finger.y - FINGER_DISTANCE;
  if (y >= margin) return { x: clamp(finger.x, margin, viewSize.width - margin), y };
  return { x: finger.x + (finger.x > viewSize.width / 2 ? -FINGER_DISTANCE : FINGER_DISTANCE), y: margin };
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS.round,
    backgroundColor: LIGHT_COLORS.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  clip: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.round, overflow: 'hidden' },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: INK_COLORS.black,
  },
});
