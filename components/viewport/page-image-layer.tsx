import { useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';

import { PAGE_COLOR } from '@/constants/theme';
import type { PageImage } from '@/lib/documents/source-page';
import { toScreenRect, type Viewport } from '@/lib/viewport/viewport';

interface PageImageLayerProps {
  images: readonly PageImage[];
  viewport: Viewport;
}

/** Fills its parent, and draws beyond it unless the parent clips. */
export function PageImageLayer({ images, viewport }: PageImageLayerProps): ReactElement {
  return (
    <View style={styles.layer}>
      {images.map((image) => (
        <PositionedPageImage key={image.uri} image={image} viewport={viewport} />
      ))}
    </View>
  );
}

interface PositionedPageImageProps {
  image: PageImage;
  viewport: Viewport;
  onLoad?: () => void;
  onError?: () => void;
}

/** Laid out at its full pixel size and then transformed, because Image decodes at its layout size. */
export function PositionedPageImage({
  image,
  viewport,
  onLoad,
  onError,
}: PositionedPageImageProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  const screenRect = toScreenRect(viewport, image.rect);
  const transform: ViewStyle['transform'] = [
    { translateX: screenRect.x },
    { translateY: screenRect.y },
    { scaleX: screenRect.width / width },
    { scaleY: screenRect.height / height },
  ];
  return (
    // The backing hides a softer image under a transparent one. Before the load it would flash white.
    <View style={[styles.frame, { width, height, transform }, isLoaded && styles.backing]}>
      <Image
        source={{ uri: image.uri }}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        onLoad={() => {
          setIsLoaded(true);
          onLoad?.();
        }}
        onError={onError}
        style={{ width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  backing: { backgroundColor: PAGE_COLOR },
});
