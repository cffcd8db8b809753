import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getSlideOffset } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { PageSvg } from './page-svg';
import { useEditorSharedValue } from './use-editor-shared-value';

/** Draws `children` once and translates the result with the drag, so that a pointer move redraws nothing. */
export function SlidingLayer({ frame, children }: PropsWithChildren<{ frame: ViewportFrame }>): ReactElement {
  const { zoomScale } = frame.viewport;
  const offset = useEditorSharedValue(({ toolState }) => getSlideOffset(toolState), { x: 0, y: 0 });
  const slideStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x * zoomScale }, { translateY: y * zoomScale }] };
  });

  return (
    <Animated.View aria-hidden testID="sliding-layer" style={[StyleSheet.absoluteFill, slideStyle]}>
      <PageSvg pageRect={frame.visibleRect} size={frame.size}>
        {children}
      </PageSvg>
    </Animated.View>
  );
}
