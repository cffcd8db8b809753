import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path } from 'react-native-svg';

import { INK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { fitSize } from '@/lib/geometry/sizes';
import type { Point, Size } from '@/lib/geometry/types';
import { getSignaturePath, PAD_SIZE, SIGNATURE_STROKE_WIDTH } from '@/lib/signature/signature-geometry';
import { createStrokeRecorder } from '@/lib/signature/stroke-recorder';

const BASELINE = { y: PAD_SIZE.height * 0.88, inset: 36 };

interface SignaturePadProps {
  strokes: Point[][];
  onStrokeEnd: (stroke: Point[]) => void;
}

/** As large as its parent allows at the aspect ratio of PAD_SIZE. */
export function SignaturePad({ strokes, onStrokeEnd }: SignaturePadProps): ReactElement {
  const [availableSize, setAvailableSize] = useState<Size>(PAD_SIZE);
  const [recorder] = useState(createStrokeRecorder);
  const [liveStroke, setLiveStroke] = useState<Point[]>([]);
  const size = fitSize(PAD_SIZE, availableSize);
  const addPoint = (point: Point): void => setLiveStroke(recorder.addPoint(point, size.width));

  // Without a minimum distance, the pan takes the touch before the scroll view around it can.
  const gesture = Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      const stroke = recorder.finishStroke();
      setLiveStroke([]);
      if (stroke.length > 0) onStrokeEnd(stroke);
      // Closing the keyboard at the start of the stroke would scroll the pad under the finger.
      Keyboard.dismiss();
    });

  return (
    <View onLayout={(event) => setAvailableSize(event.nativeEvent.layout)} style={styles.area}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label="Signature pad"
          accessibilityHint="Draw a signature with one finger. With a screen reader, double-tap and hold first."
          style={size}
        >
          <Svg {...size} viewBox={`0 0 ${PAD_SIZE.width} ${PAD_SIZE.height}`} style={styles.drawing}>
            <Line
              x1={BASELINE.inset}
              x2={PAD_SIZE.width - BASELINE.inset}
              y1={BASELINE.y}
              y2={BASELINE.y}
              stroke={LIGHT_COLORS.outline}
            />
            <G
              fill="none"
              stroke={INK_COLORS.black}
              strokeWidth={SIGNATURE_STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {strokes.length > 0 && <StrokesPath strokes={strokes} />}
              {liveStroke.length > 0 && <StrokesPath strokes={[liveStroke]} />}
            </G>
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

function StrokesPath({ strokes }: Pick<SignaturePadProps, 'strokes'>): ReactElement {
  return <Path d={getSignaturePath(strokes)} />;
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  drawing: { pointerEvents: 'none' },
});
