import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PAGE_COLOR } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getPageRect, MAX_ZOOM_SCALES, type PageImage, type SourcePage } from '@/lib/documents/source-page';
import type { Rect, Size } from '@/lib/geometry/types';
import { toScreenRect, type ViewportFrame } from '@/lib/viewport/viewport';
import {
  createViewportBounds,
  getFocusViewport,
  getRevealViewport,
  resizeViewport,
  zoomAboutCenter,
} from '@/lib/viewport/viewport-bounds';

import { FitButton } from './fit-button';
import { PageImageLayer } from './page-image-layer';
import { PageStatus } from './page-status';
import { usePageImages } from './use-page-images';
import { useViewport } from './use-viewport';
import { useViewportGesture, type ViewportGestureOptions } from './use-viewport-gesture';

export interface PageViewportHandle {
  /** Zooms to `pageRect`, and centres it. */
  focusRect(pageRect: Rect): void;
  /**
   * Pans as little as it takes to show `pageRect`, above the view's last `coveredHeight` points. Returns the
   * function that pans back.
   */
  revealRect(pageRect: Rect, coveredHeight?: number): () => void;
}

interface PageViewportProps extends ViewportGestureOptions {
  /** Keep its identity: a new object renders the page again. */
  page: SourcePage;
  label: string;
  /** The height of the view's bottom that other controls cover. */
  bottomInset?: number;
  initialFocusRect?: Rect;
  /** A view-sized layer that moves with the page and takes no touches. `frame` changes when a gesture ends. */
  renderContent?: (frame: ViewportFrame) => ReactNode;
  /** A fixed layer for controls. It is hidden while the page moves. */
  renderOverlay?: (frame: ViewportFrame, pageImages: PageImage[]) => ReactNode;
  ref?: Ref<PageViewportHandle>;
}

/** A page that pans and zooms, and is rendered sharp again when it comes to rest. It fills its parent. */
export function PageViewport(props: PageViewportProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState<Size>();

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen under another one can be laid out with no size.
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
  }

  return (
    <View
      testID="page-viewport"
      onLayout={updateSize}
      style={[styles.viewport, { backgroundColor: colors.surfaceVariant }]}
    >
      {size && <MeasuredViewport key={`${props.page.uri}#${props.page.pageIndex}`} {...props} size={size} />}
    </View>
  );
}

function MeasuredViewport({
  page,
  label,
  size,
  bottomInset,
  initialFocusRect,
  renderContent,
  renderOverlay,
  ref,
  ...gestureOptions
}: PageViewportProps & { size: Size }): ReactElement {
  // New bounds mean a resize, which interrupts a gesture.
  const bounds = useMemo(
    () => createViewportBounds(page.size, size, MAX_ZOOM_SCALES[page.type], bottomInset),
    [page, size, bottomInset],
  );
  const { frame, isMoving, motion } = useViewport(bounds, size, initialFocusRect);
  const { liveViewport, animateViewport } = motion;
  const gesture = useViewportGesture(bounds, motion, gestureOptions);
  const { images, status, retry } = usePageImages(page, frame);
  const { viewport } = frame;

  // The phone can rotate between a reveal and its reversal.
  const latestBoundsRef = useRef(bounds);
  useEffect(() => {
    latestBoundsRef.current = bounds;
  }, [bounds]);

  useImperativeHandle(ref, () => ({
    focusRect: (pageRect) => animateViewport(getFocusViewport(pageRect, bounds)),
    revealRect: (pageRect, coveredHeight = 0) => {
      const previousViewport = liveViewport.get();
      animateViewport(getRevealViewport(previousViewport, pageRect, size.height - coveredHeight, bounds));
      return () => animateViewport(resizeViewport(previousViewport, bounds, latestBoundsRef.current));
    },
  }));

  // The outer layer applies the live viewport, and the inner one undoes the committed viewport. The inner
  // transform changes in the same React commit as the content that it holds, so committing moves nothing.
  const liveStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, zoomScale } = liveViewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoomScale }] };
  });
  const inverseTransform = [
    { scale: 1 / viewport.zoomScale },
    { translateX: -viewport.offsetX },
    { translateY: -viewport.offsetY },
  ];
  const { x: left, y: top, width, height } = toScreenRect(viewport, getPageRect(page));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.layer, { transform: inverseTransform }]}>
              <View style={[styles.blankPage, { left, top, width, height }]} />
              <PageImageLayer images={images} viewport={viewport} />
              {renderContent?.(frame)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <FitButton
        zoomRatio={viewport.zoomScale / bounds.fitted.zoomScale}
        onFit={() => animateViewport(bounds.fitted)}
        onZoom={(factor) => animateViewport(zoomAboutCenter(viewport, factor, bounds))}
      />
      <View style={[styles.overlay, isMoving && styles.hidden]}>{renderOverlay?.(frame, images)}</View>
      <PageStatus status={status} retry={retry} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'top left', pointerEvents: 'none' },
  blankPage: { position: 'absolute', backgroundColor: PAGE_COLOR },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
