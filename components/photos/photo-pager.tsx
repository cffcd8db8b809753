import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SLIDE_TIMING } from '@/components/ui/slide-timing';
import type { Size } from '@/lib/geometry/types';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

import { ZoomablePhoto } from './zoomable-photo';

interface PhotoPagerProps {
  photos: readonly PhotoCapture[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Mounts only the photo at `index` and its neighbours, which are then decoded before they slide in. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const firstIndex = Math.max(index - 1, 0);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another one can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="photo-pager" onLayout={updateSize} style={styles.pager}>
      {size &&
        photos.slice(firstIndex, index + 2).map((photo, sliceIndex) => (
          <Slide key={photo.id} offsetX={(firstIndex + sliceIndex - index) * size.width}>
            <ZoomablePhoto
              photo={photo}
              size={size}
              onSwipe={(direction) => onIndexChange(direction === 'next' ? index + 1 : index - 1)}
            />
          </Slide>
        ))}
    </View>
  );
}

function Slide({ offsetX, children }: PropsWithChildren<{ offsetX: number }>): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetX, SLIDE_TIMING) }],
  }));
  return (
    <Animated.View aria-hidden={offsetX !== 0} style={[StyleSheet.absoluteFill, slideStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
