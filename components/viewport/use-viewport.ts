import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/theme';
import type { Rect, Size } from '@/lib/geometry/types';
import {
  areViewportsEqual,
  createViewportFrame,
  type Viewport,
  type ViewportFrame,
} from '@/lib/viewport/viewport';
import { getFocusViewport, resizeViewport, type ViewportBounds } from '@/lib/viewport/viewport-bounds';

const ANIMATION = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };

export interface ViewportMotion {
  /** What the screen shows. It changes on the UI thread, at every frame of a gesture. */
  liveViewport: SharedValue<Viewport>;
  /** True from the first movement until the viewport is committed. */
  isMoving: SharedValue<boolean>;
  /** A worklet. Replaces any animation, and commits the viewport once the screen shows it. */
  animateViewport: (viewport: Viewport) => void;
}

/** The live viewport, and the committed frame that React renders for. */
export function useViewport(
  bounds: ViewportBounds,
  size: Size,
  initialFocusRect: Rect | undefined,
): { frame: ViewportFrame; motion: ViewportMotion } {
  const [viewport, setViewport] = useState(() =>
    initialFocusRect ? getFocusViewport(initialFocusRect, bounds) : bounds.fitted,
  );
  const [previousBounds, setPreviousBounds] = useState(bounds);
  if (bounds !== previousBounds) {
    setPreviousBounds(bounds);
    setViewport(resizeViewport(viewport, previousBounds, bounds));
  }

  const liveViewport = useSharedValue(viewport);
  const isMoving = useSharedValue(false);
  const [commitCount, setCommitCount] = useState(0);

  const showCommittedViewport = useEffectEvent(() => {
    liveViewport.set(viewport);
    isMoving.set(false);
  });
  useEffect(() => showCommittedViewport(), [bounds]);

  // The overlay shows again only once it has rendered for the new frame.
  useEffect(() => isMoving.set(false), [isMoving, commitCount]);

  // A new `motion` would rebuild the gesture, and a new `frame` would redraw every annotation.
  const motion = useMemo(() => {
    const storeViewport = (next: Viewport): void => {
      setViewport((previous) => (areViewportsEqual(previous, next) ? previous : next));
      setCommitCount((count) => count + 1);
    };
    const animateViewport = (next: Viewport): void => {
      'worklet';
      if (areViewportsEqual(liveViewport.get(), next)) {
        liveViewport.set(next);
        scheduleOnRN(storeViewport, next);
        return;
      }
      isMoving.set(true);
      liveViewport.set(
        withTiming(next, ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(storeViewport, next);
        }),
      );
    };
    return { liveViewport, isMoving, animateViewport };
  }, [liveViewport, isMoving]);
  const frame = useMemo(() => createViewportFrame(viewport, size), [viewport, size]);

  return { frame, motion };
}
