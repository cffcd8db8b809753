import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Rect, Size } from '@/lib/geometry/types';

export interface PageSvgProps extends PropsWithChildren {
  /** The part of the page that fills `size`. */
  pageRect: Rect;
  size: Size;
}

/** An Svg whose children are in page units. Each one is a bitmap of `size` on the phone. */
export function PageSvg({ pageRect, size, children }: PageSvgProps): ReactElement {
  return (
    // Svg truncates a numeric width and height to integers, so a View holds the exact size.
    <View aria-hidden style={[styles.layer, { width: size.width, height: size.height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${pageRect.x} ${pageRect.y} ${pageRect.width} ${pageRect.height}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
