import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { INITIAL_GESTURE_STATE, type SwipeDirection, type TouchInput } from '@/lib/viewport/gesture-state';
import {
  dispatchPointerMessage,
  type PointerHandlers,
  type PointerMessage,
} from '@/lib/viewport/pointer-event';
import { reduceGesture } from '@/lib/viewport/reduce-gesture';
import { areViewportsEqual } from '@/lib/viewport/viewport';
import type { ViewportBounds } from '@/lib/viewport/viewport-bounds';

import type { ViewportMotion } from './use-viewport';

const STYLUS_POINTER_TYPE = PointerType.STYLUS;

export interface ViewportGestureOptions {
  /** Without them, one finger always pans. */
  pointerHandlers?: PointerHandlers;
  /** False for a tool that places a mark with each tap. */
  isDoubleTapZoomEnabled?: boolean;
  /** One finger pushed the fitted page sideways. */
  onSwipe?: (direction: SwipeDirection) => void;
}

/** Feeds raw touches to `reduceGesture` on the UI thread, and carries out what it decides. */
export function useViewportGesture(
  bounds: ViewportBounds,
  { liveViewport, isMoving, commitViewport, animateViewport }: ViewportMotion,
  { pointerHandlers, isDoubleTapZoomEnabled = true, onSwipe }: ViewportGestureOptions,
): ManualGesture {
  const gestureState = useSharedValue(INITIAL_GESTURE_STATE);
  const unclaimedSequence = useSharedValue(0);
  const isClaimedRef = useRef(false);
  const hasTool = pointerHandlers !== undefined;

  // The callbacks change at every pointer move, and the gesture must not be rebuilt that often.
  const callbacksRef = useRef({ pointerHandlers, onSwipe });
  useLayoutEffect(() => {
    callbacksRef.current = { pointerHandlers, onSwipe };
  });

  const deliverMessage = useCallback(
    (message: PointerMessage) => {
      const handlers = callbacksRef.current.pointerHandlers;
      if (handlers === undefined) return;
      isClaimedRef.current = dispatchPointerMessage(message, handlers, isClaimedRef.current);
      if (message.type === 'down' && !isClaimedRef.current) unclaimedSequence.set(message.pointerSequence);
    },
    [unclaimedSequence],
  );
  const deliverSwipe = useCallback(
    (direction: SwipeDirection) => callbacksRef.current.onSwipe?.(direction),
    [],
  );

  return useMemo(() => {
    const handleTouches = (type: TouchInput['type'], event: GestureTouchEvent): void => {
      'worklet';
      const viewport = liveViewport.get();
      const input = {
        type,
        touches: event.changedTouches.map(({ id, x, y }) => ({ id, x, y })),
        isStylus: event.pointerType === STYLUS_POINTER_TYPE,
        timeMs: Date.now(),
      };
      const context = {
        viewport,
        bounds,
        hasTool,
        isDoubleTapZoomEnabled,
        unclaimedSequence: unclaimedSequence.get(),
      };
      const result = reduceGesture(gestureState.get(), input, context);
      gestureState.set(result.state);

      // A touch catches the page in the middle of an animation.
      if (type === 'down' && result.state.phase === 'pointer' && isMoving.get()) commitViewport(viewport);
      if (result.viewport) {
        isMoving.set(true);
        liveViewport.set(result.viewport);
      }
      if (result.restingViewport) {
        if (areViewportsEqual(result.restingViewport, viewport)) commitViewport(result.restingViewport);
        else animateViewport(result.restingViewport);
      }
      if (result.message) scheduleOnRN(deliverMessage, result.message);
      if (result.swipeDirection) scheduleOnRN(deliverSwipe, result.swipeDirection);
    };

    return Gesture.Manual()
      .withTestId('page-gesture')
      .onTouchesDown((event, manager) => {
        // Activating at once keeps the navigator's swipe and any scroll view from taking a stroke.
        manager.activate();
        handleTouches('down', event);
      })
      .onTouchesMove((event) => handleTouches('move', event))
      .onTouchesUp((event, manager) => {
        handleTouches('up', event);
        if (event.numberOfTouches === 0) manager.end();
      })
      .onTouchesCancelled((event) => handleTouches('cancel', event));
  }, [
    animateViewport,
    bounds,
    commitViewport,
    deliverMessage,
    deliverSwipe,
    gestureState,
    hasTool,
    isDoubleTapZoomEnabled,
    isMoving,
    liveViewport,
    unclaimedSequence,
  ]);
}
