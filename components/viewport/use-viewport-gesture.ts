import { useLayoutEffect, useMemo, useState } from 'react';
import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  INITIAL_GESTURE_STATE,
  type GestureContext,
  type GestureState,
  type TouchInput,
} from '@/lib/viewport/gesture-state';
import {
  createPointerDispatcher,
  type GestureListeners,
  type PointerDispatcher,
} from '@/lib/viewport/pointer-event';
import { reduceGesture } from '@/lib/viewport/reduce-gesture';
import type { ViewportBounds } from '@/lib/viewport/viewport-bounds';

import type { ViewportMotion } from './use-viewport';

const STYLUS_POINTER_TYPE = PointerType.STYLUS;

export interface ViewportGestureOptions extends GestureListeners {
  /** False for a tool that places a mark with each tap. */
  isDoubleTapZoomEnabled?: boolean;
  /** True lets a finger that moves off at once pan the page, although the tool has claimed it. */
  isQuickPanEnabled?: boolean;
}

export function useViewportGesture(
  bounds: ViewportBounds,
  motion: ViewportMotion,
  {
    pointerHandlers,
    onSwipe,
    isDoubleTapZoomEnabled = true,
    isQuickPanEnabled = false,
  }: ViewportGestureOptions,
): ManualGesture {
  const gestureState = useSharedValue(INITIAL_GESTURE_STATE);
  const unclaimedSequence = useSharedValue(0);
  const hasTool = pointerHandlers !== undefined;

  // The listeners can change at every pointer move, and the gesture must not be rebuilt that often.
  const [dispatcher] = useState(() => createPointerDispatcher((sequence) => unclaimedSequence.set(sequence)));
  useLayoutEffect(() => dispatcher.setListeners({ pointerHandlers, onSwipe }));

  return useMemo(
    () =>
      createPageGesture(
        { bounds, hasTool, isDoubleTapZoomEnabled, isQuickPanEnabled },
        { gestureState, unclaimedSequence },
        motion,
        dispatcher,
      ),
    [
      bounds,
      hasTool,
      isDoubleTapZoomEnabled,
      isQuickPanEnabled,
      gestureState,
      unclaimedSequence,
      motion,
      dispatcher,
    ],
  );
}

/** Feeds raw touches to `reduceGesture` on the UI thread, and carries out what it decides. */
function createPageGesture(
  settings: Pick<GestureContext, 'bounds' | 'hasTool' | 'isDoubleTapZoomEnabled' | 'isQuickPanEnabled'>,
  {
    gestureState,
    unclaimedSequence,
  }: { gestureState: SharedValue<GestureState>; unclaimedSequence: SharedValue<number> },
  { liveViewport, isUncommitted, showViewport, animateViewport }: ViewportMotion,
  { dispatchMessage, dispatchSwipe }: PointerDispatcher,
): ManualGesture {
  const handleTouches = (type: TouchInput['type'], event: GestureTouchEvent): void => {
    'worklet';
    const viewport = liveViewport.get();
    const input = {
      type,
      touches: event.changedTouches.map(({ id, x, y }) => ({ id, x, y })),
      isStylus: event.pointerType === STYLUS_POINTER_TYPE,
      timeMs: Date.now(),
    };
    const context = { ...settings, viewport, unclaimedSequence: unclaimedSequence.get() };
    const result = reduceGesture(gestureState.get(), input, context);
    gestureState.set(result.state);

    // A touch catches the page in the middle of an animation, and stops it there.
    if (type === 'down' && result.state.phase === 'pointer' && isUncommitted.get()) animateViewport(viewport);
    if (result.viewport) showViewport(result.viewport);
    if (result.restingViewport) animateViewport(result.restingViewport);
    if (result.message) scheduleOnRN(dispatchMessage, result.message);
    if (result.swipeDirection) scheduleOnRN(dispatchSwipe, result.swipeDirection);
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
}
