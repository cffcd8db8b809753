import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StoredImage } from '@/components/ui/stored-image';
import { FitButton } from '@/components/viewport/fit-button';
import { useViewport } from '@/components/viewport/use-viewport';
import { useViewportGesture } from '@/components/viewport/use-viewport-gesture';
import { MAX_BITMAP_SIDE_PX } from '@/constants/limits';
import { useServices } from '@/context/services-context';
import { getCaptureDescription } from '@/lib/captures/capture-labels';
import { getPixelDensity, MAX_ZOOM_SCALES } from '@/lib/documents/source-page';
import type { Size } from '@/lib/geometry/types';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import type { SwipeDirection } from '@/lib/viewport/pointer-event';
import { createViewportBounds, isFitted, zoomAboutCenter } from '@/lib/viewport/viewport-bounds';

interface ZoomablePhotoProps {
  photo: PhotoCapture;
  size: Size;
  onSwipe: (direction: SwipeDirection) => void;
}

/** A photo with the gestures of a drawing. The report copy shows at once, and the original covers it when zoomed. */
export function ZoomablePhoto({ photo, size, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { files } = useServices();
  const { uri, width, height } = photo.reportImage;
  // New bounds mean a resize, which interrupts a gesture.
  const bounds = useMemo(
    () => createViewportBounds({ width, height }, size, MAX_ZOOM_SCALES.image),
    [width, height, size],
  );
  const { frame, motion } = useViewport(bounds, size, undefined);
  const { liveViewport, animateViewport } = motion;
  const gesture = useViewportGesture(bounds, motion, { onSwipe });
  const isZoomed = !isFitted(frame.viewport, bounds);

  // Laid out at MAX_BITMAP_SIDE_PX and then transformed, because an image decodes at up to its layout size.
  const layoutScale = getPixelDensity({ width, height }, MAX_BITMAP_SIDE_PX) / PixelRatio.get();
  const imageSize = { width: width * layoutScale, height: height * layoutScale };
  const transformStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, zoomScale } = liveViewport.get();
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoomScale / layoutScale }],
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
            {isZoomed && (
              <Image
                source={{ uri: files.getUri(photo.localUri) }}
                cachePolicy="none"
                // Otherwise iOS decodes all of a 48-megapixel original before it scales it down.
                enforceEarlyResizing
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <FitButton
          zoomRatio={frame.viewport.zoomScale / bounds.fitted.zoomScale}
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
