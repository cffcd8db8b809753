import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useMarkupEditor } from '@/context/markup-editor-context';
import { getSlideOffset } from '@/lib/markup/tools/tool-state';
import type { ViewportFrame } from '@/lib/viewport/viewport';

import { PageSvg } from './page-svg';

/** Draws `children` once and translates the result with the drag, so that a pointer move redraws nothing. */
export function SlidingLayer({ frame, children }: PropsWithChildren<{ frame: ViewportFrame }>): ReactElement {
  const { store } = useMarkupEditor();
  const { zoomScale } = frame.viewport;
  const offset = useSharedValue({ x: 0, y: 0 });
  const slideStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x * zoomScale }, { translateY: y * zoomScale }] };
  });

  useEffect(() => {
    function updateOffset(): void {
      // After the release, the last offset stays until the committed layer replaces this one.
      const slideOffset = getSlideOffset(store.state.getState().toolState);
      if (slideOffset) offset.set(slideOffset);
    }
    updateOffset();
    return store.state.subscribe(updateOffset);
  }, [store, offset]);

  return (
    <Animated.View aria-hidden testID="sliding-layer" style={[StyleSheet.absoluteFill, slideStyle]}>
      <PageSvg pageRect={frame.visibleRect} size={frame.size}>
        {children}
      </PageSvg>
    </Animated.View>
  );
}
