import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_TIMING } from '@/components/ui/slide-timing';
import type { Rect, Size } from '@/lib/geometry/types';
import {
  areViewportsEqual,
  createViewportFrame,
  type Viewport,
  type ViewportFrame,
} from '@/lib/viewport/viewport';
import { getFocusViewport, resizeViewport, type ViewportBounds } from '@/lib/viewport/viewport-bounds';

/** The functions are worklets, which can be called from either thread. */
export interface ViewportMotion {
  /** What the screen shows. It changes on the UI thread, at every frame of a gesture. */
  liveViewport: SharedValue<Viewport>;
  /** True while `liveViewport` has left the committed viewport. */
  isUncommitted: SharedValue<boolean>;
  /** Shows the viewport at once, without committing it. */
  showViewport: (viewport: Viewport) => void;
  /** Replaces any animation, and commits the viewport once the screen shows it. */
  animateViewport: (viewport: Viewport) => void;
}

/** The live viewport, and the committed frame that React renders for. `bounds` must keep its identity. */
export function useViewport(
  bounds: ViewportBounds,
  size: Size,
  initialFocusRect: Rect | undefined,
): { frame: ViewportFrame; isMoving: boolean; motion: ViewportMotion } {
  const [viewport, setViewport] = useState(() =>
    initialFocusRect ? getFocusViewport(initialFocusRect, bounds) : bounds.fitted,
  );
  const [isMoving, setIsMoving] = useState(false);
  const [previousBounds, setPreviousBounds] = useState(bounds);
  if (bounds !== previousBounds) {
    setPreviousBounds(bounds);
    setViewport(resizeViewport(viewport, previousBounds, bounds));
    setIsMoving(false);
  }

  const liveViewport = useSharedValue(viewport);
  const isUncommitted = useSharedValue(false);

  const showCommittedViewport = useEffectEvent(() => {
    liveViewport.set(viewport);
    isUncommitted.set(false);
  });
  useLayoutEffect(() => showCommittedViewport(), [bounds]);

  // A new `motion` would rebuild the gesture, and a new `frame` would redraw every annotation.
  const motion = useMemo(
    () => createMotion(liveViewport, isUncommitted, setViewport, setIsMoving),
    [liveViewport, isUncommitted],
  );
  const frame = useMemo(() => createViewportFrame(viewport, size), [viewport, size]);

  return { frame, isMoving, motion };
}

function createMotion(
  liveViewport: SharedValue<Viewport>,
  isUncommitted: SharedValue<boolean>,
  setViewport: Dispatch<SetStateAction<Viewport>>,
  setIsMoving: (isMoving: boolean) => void,
): ViewportMotion {
  const reportMovement = (): void => setIsMoving(true);
  const storeViewport = (viewport: Viewport): void => {
    setViewport((previous) => (areViewportsEqual(previous, viewport) ? previous : viewport));
    setIsMoving(false);
  };

  const beginMovement = (): void => {
    'worklet';
    if (!isUncommitted.get()) scheduleOnRN(reportMovement);
    isUncommitted.set(true);
  };
  const commitViewport = (viewport: Viewport): void => {
    'worklet';
    isUncommitted.set(false);
    scheduleOnRN(storeViewport, viewport);
  };

  return {
    liveViewport,
    isUncommitted,
    showViewport: (viewport) => {
      'worklet';
      beginMovement();
      liveViewport.set(viewport);
    },
    animateViewport: (viewport) => {
      'worklet';
      if (areViewportsEqual(liveViewport.get(), viewport)) {
        // Assigning a value stops the running animation.
        liveViewport.set(viewport);
        commitViewport(viewport);
        return;
      }
      beginMovement();
      liveViewport.set(
        withTiming(viewport, SLIDE_TIMING, (isFinished) => {
          if (isFinished) commitViewport(viewport);
        }),
      );
    },
  };
}
