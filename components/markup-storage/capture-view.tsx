import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AnnotationLayer } from '@/components/markup/annotation-layer';
import { PositionedPageImage } from '@/components/viewport/page-image-layer';
import { PAGE_COLOR } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import type { CaptureRequest } from '@/lib/markup-storage/flatten-markup';
import { alignViewport } from '@/lib/viewport/viewport';

const JPEG_QUALITY = 0.85;
/** A view that never loads must not leave Save spinning. */
const READY_TIMEOUT_MS = 30_000;

export interface PendingCapture {
  request: CaptureRequest;
  resolve: (uri: string) => void;
  reject: (error: unknown) => void;
}

/** An untransformed view of `request.pixelSize`, which captures itself once it has been drawn. */
export function CaptureView({ request, resolve, reject }: PendingCapture): ReactElement {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const isReady = isLaidOut && isLoaded;

  useEffect(() => {
    if (isReady) return;
    const timeout = setTimeout(
      () => reject(new Error(`the page image did not load within READY_TIMEOUT_MS ${READY_TIMEOUT_MS}`)),
      READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isReady, reject]);

  useEffect(() => {
    const view = viewRef.current;
    if (!isReady || view === null) return;
    // The image and the Svg are drawn in the frame after they report.
    waitForFrame()
      .then(waitForFrame)
      .then(() => viewCapture.captureView(view, { quality: JPEG_QUALITY }))
      .then(resolve, reject);
  }, [isReady, viewCapture, resolve, reject]);

  const { content, rect, pixelSize, pageImage } = request;
  const size = { width: pixelSize.width / PixelRatio.get(), height: pixelSize.height / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="capture-view"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.page, size]}
      >
        <PositionedPageImage
          image={pageImage}
          viewport={alignViewport(rect, { x: 0, y: 0 }, size.width / rect.width)}
          onLoad={() => setIsLoaded(true)}
          onError={() => reject(new Error(`the page image at uri ${pageImage.uri} did not load`))}
        />
        <AnnotationLayer
          annotations={content.annotations}
          calibration={content.calibration}
          pageRect={rect}
          size={size}
        />
      </View>
    </View>
  );
}

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

const styles = StyleSheet.create({
  // A capture draws the view itself, without its ancestors, so their clipping keeps it off the screen only.
  clip: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  page: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', backgroundColor: PAGE_COLOR },
});
