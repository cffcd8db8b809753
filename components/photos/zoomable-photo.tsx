import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StoredImage } from '@/components/ui/stored-image';
import { FitButton } from '@/components/viewport/fit-button';
import { useViewport } from '@/components/viewport/use-viewport';
import { useViewportGesture } from '@/components/viewport/use-viewport-gesture';
import { getCaptureDescription } from '@/lib/captures/capture-labels';
import { MAX_ZOOM_SCALES } from '@/lib/documents/source-page';
import type { Size } from '@/lib/geometry/types';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import type { SwipeDirection } from '@/lib/viewport/pointer-event';
import { createViewportBounds, isFitted, zoomAboutCenter } from '@/lib/viewport/viewport-bounds';

interface ZoomablePhotoProps {
  photo: PhotoCapture;
  size: Size;
  onSwipe: (direction: SwipeDirection) => void;
}

/** The photo's report copy, with the gestures of a drawing. It needs no rendering, so it shows at once. */
export function ZoomablePhoto({ photo, size, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { uri, width, height } = photo.reportImage;
  // New bounds mean a resize, which interrupts a gesture.
  const bounds = useMemo(
    () => createViewportBounds({ width, height }, size, MAX_ZOOM_SCALES.image),
    [width, height, size],
  );
  const { frame, motion } = useViewport(bounds, size, undefined);
  const { liveViewport, animateViewport } = motion;
  const gesture = useViewportGesture(bounds, motion, { onSwipe });

  // Laid out at its full pixel size and then transformed, because an image decodes at its layout size.
  const pixelRatio = PixelRatio.get();
  const imageSize = { width: width / pixelRatio, height: height / pixelRatio };
  const transformStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, zoomScale } = liveViewport.get();
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoomScale * pixelRatio }],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={getCaptureDescription(photo)}
          collapsable={false}
          style={styles.view}
        >
          <Animated.View style={[styles.layer, transformStyle]}>
            <StoredImage path={uri} style={imageSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      {!isFitted(frame.viewport, bounds) && (
        <FitButton
          zoomRatio={frame.viewport.zoomScale / bounds.fitted.zoomScale}
          topInset={0}
          onFit={() => animateViewport(bounds.fitted)}
          onZoom={(factor) => animateViewport(zoomAboutCenter(frame.viewport, factor, bounds))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});
