import type { Point } from '@/lib/geometry/types';

import type { GestureContext, GestureResult, GestureState, TouchInput, TouchPoint } from './gesture-state';
import type { PagePointerEvent } from './pointer-event';
import { alignViewport, toPagePoint, translateViewport, type Viewport } from './viewport';
import {
  clampViewport,
  clampZoomScale,
  getDoubleTapViewport,
  isFitted,
  settleViewport,
} from './viewport-bounds';

// Every function here runs on the UI thread. Worklets are not hoisted, so each precedes its callers.

const TAP_SLOP = 8;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_TIMEOUT_MS = 320;
const MIN_SWIPE_DISTANCE = 64;
/** A finger that travels this far, this soon after landing, is neither tapping nor aiming. */
const MIN_QUICK_PAN_DISTANCE = 24;
const QUICK_PAN_TIMEOUT_MS = 300;
/** In screen units a millisecond. A slower finger is placing the page, not throwing it. */
const MIN_FLING_SPEED = 0.3;
/** A finger that rested this long before lifting has no velocity. */
const FLING_TIMEOUT_MS = 60;
/** A fling travels as far as the finger would in this time. */
const FLING_PROJECTION_MS = 120;
/** Touch events can arrive in a batch, with less time between them than between their samples. */
const MIN_SAMPLE_INTERVAL_MS = 8;

/** The midpoint of the first two touches, and the distance between them: 1 for a single touch. */
function measureTouches(touches: TouchPoint[]): { focalPoint: Point; span: number } {
  'worklet';
  const first = touches[0] ?? { x: 0, y: 0 };
  const second = touches[1] ?? first;
  return {
    focalPoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

function getTranslation(fromTouches: TouchPoint[], toTouches: TouchPoint[]): Point {
  'worklet';
  const from = measureTouches(fromTouches).focalPoint;
  const to = measureTouches(toTouches).focalPoint;
  return { x: to.x - from.x, y: to.y - from.y };
}

function createPointerEvent(touches: TouchPoint[], viewport: Viewport): PagePointerEvent {
  'worklet';
  const screenPoint = measureTouches(touches).focalPoint;
  return { screenPoint, pagePoint: toPagePoint(viewport, screenPoint), zoomScale: viewport.zoomScale };
}

function updateTouches(touches: TouchPoint[], changedTouches: TouchPoint[]): TouchPoint[] {
  'worklet';
  return touches.map((touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch);
}

function getPinchedViewport({ anchor, touches }: GestureState, { bounds }: GestureContext): Viewport {
  'worklet';
  const start = measureTouches(anchor.touches);
  const current = measureTouches(touches);
  const zoomScale = clampZoomScale((anchor.viewport.zoomScale * current.span) / start.span, bounds);
  const pagePoint = toPagePoint(anchor.viewport, start.focalPoint);
  return clampViewport(alignViewport(pagePoint, current.focalPoint, zoomScale), bounds);
}

function beginPointer(state: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  const { touches, isStylus } = input;
  const pointerSequence = state.pointerSequence + 1;
  const isOfferedToTool = context.hasTool && (isStylus || !state.hasSeenStylus);
  const event = createPointerEvent(touches, context.viewport);
  return {
    state: {
      ...state,
      phase: 'pointer',
      touches,
      anchor: { touches, viewport: context.viewport },
      pointerSequence,
      isOfferedToTool,
      isStylusPointer: isStylus,
      hasSeenStylus: state.hasSeenStylus || isStylus,
      hasMoved: false,
      hasPinched: false,
      velocity: { x: 0, y: 0 },
      pointerDownTimeMs: input.timeMs,
      lastInputTimeMs: input.timeMs,
    },
    message: isOfferedToTool ? { type: 'down', pointerSequence, event } : undefined,
  };
}

function reduceDown(state: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  // The hand that holds a stylus rests on the glass, before or after the tip lands.
  if (state.phase !== 'idle' && state.isStylusPointer) return { state };
  const isFirstTouch = state.phase === 'idle' || input.isStylus;
  if (isFirstTouch && input.touches.length === 1) return beginPointer(state, input, context);

  const touches = [...state.touches, ...input.touches];
  const anchor = { touches, viewport: context.viewport };
  return {
    state: {
      ...state,
      phase: 'transform',
      touches,
      anchor,
      isStylusPointer: false,
      hasPinched: true,
      lastTap: undefined,
    },
    message: state.phase === 'pointer' ? { type: 'cancel' } : undefined,
  };
}

function isQuickPan(state: GestureState, distance: number, context: GestureContext): boolean {
  'worklet';
  return (
    context.isQuickPanEnabled &&
    !state.isStylusPointer &&
    distance > MIN_QUICK_PAN_DISTANCE &&
    state.lastInputTimeMs - state.pointerDownTimeMs <= QUICK_PAN_TIMEOUT_MS
  );
}

function reduceMove(previous: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  const touches = updateTouches(previous.touches, input.touches);
  const translation = getTranslation(previous.anchor.touches, touches);
  const distance = Math.hypot(translation.x, translation.y);
  const step = getTranslation(previous.touches, touches);
  const intervalMs = Math.max(MIN_SAMPLE_INTERVAL_MS, input.timeMs - previous.lastInputTimeMs);
  const state: GestureState = {
    ...previous,
    touches,
    hasMoved: previous.hasMoved || distance > TAP_SLOP,
    velocity: {
      x: (previous.velocity.x + step.x / intervalMs) / 2,
      y: (previous.velocity.y + step.y / intervalMs) / 2,
    },
    lastInputTimeMs: input.timeMs,
  };

  const isPointer = state.phase === 'pointer';
  const isClaimed = isPointer && state.isOfferedToTool && context.unclaimedSequence !== state.pointerSequence;
  if (isClaimed && !isQuickPan(state, distance, context)) {
    return { state, message: { type: 'move', event: createPointerEvent(touches, context.viewport) } };
  }
  if (isPointer && !state.hasMoved) return { state };
  return {
    state: { ...state, phase: 'transform', lastTap: undefined },
    viewport: getPinchedViewport(state, context),
    message: isClaimed ? { type: 'cancel' } : undefined,
  };
}

function endPointer(previous: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  const state: GestureState = { ...previous, phase: 'idle', touches: [], lastTap: undefined };
  const event = createPointerEvent(updateTouches(previous.touches, input.touches), context.viewport);
  if (state.hasMoved) return { state, message: state.isOfferedToTool ? { type: 'up', event } : undefined };

  const message = state.isOfferedToTool ? ({ type: 'tap', event } as const) : undefined;
  // Two dots of a stylus are writing, and two taps of a placing tool are two marks.
  const canZoom = !state.isOfferedToTool || (context.isDoubleTapZoomEnabled && !state.isStylusPointer);
  if (!canZoom) return { state, message };

  const { lastTap } = previous;
  const { x, y } = event.screenPoint;
  const isDoubleTap =
    lastTap !== undefined &&
    input.timeMs - lastTap.timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_SLOP;
  if (!isDoubleTap) return { state: { ...state, lastTap: { x, y, timeMs: input.timeMs } }, message };
  return {
    state,
    message: { type: 'cancel' },
    restingViewport: getDoubleTapViewport(context.viewport, event.screenPoint, context.bounds),
  };
}

function endTransform(previous: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  const { viewport, bounds } = context;
  const state: GestureState = { ...previous, phase: 'idle', touches: [] };
  if (state.hasPinched) return { state, restingViewport: settleViewport(viewport, bounds) };

  const { x, y } = state.velocity;
  const isFling =
    input.timeMs - state.lastInputTimeMs <= FLING_TIMEOUT_MS && Math.hypot(x, y) >= MIN_FLING_SPEED;
  const flingMs = isFling ? FLING_PROJECTION_MS : 0;
  const restingViewport = settleViewport(translateViewport(viewport, x * flingMs, y * flingMs), bounds);

  const translation = getTranslation(previous.anchor.touches, previous.touches);
  const isSwipe =
    isFitted(viewport, bounds) &&
    Math.abs(translation.x) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translation.y));
  if (!isSwipe) return { state, restingViewport };
  return { state, restingViewport, swipeDirection: translation.x < 0 ? 'next' : 'previous' };
}

function reduceUp(state: GestureState, input: TouchInput, context: GestureContext): GestureResult {
  'worklet';
  if (state.phase === 'pointer') return endPointer(state, input, context);
  const touches = state.touches.filter((touch) => !input.touches.some(({ id }) => id === touch.id));
  if (touches.length === 0) return endTransform(state, input, context);
  return { state: { ...state, touches, anchor: { touches, viewport: context.viewport } } };
}

/** Decides whether touches draw, tap, pan or pinch. */
export function reduceGesture(
  state: GestureState,
  input: TouchInput,
  context: GestureContext,
): GestureResult {
  'worklet';
  if (input.type === 'down') return reduceDown(state, input, context);
  const isTracked = state.touches.some((touch) => input.touches.some(({ id }) => id === touch.id));
  if (!isTracked) return { state };
  if (input.type === 'move') return reduceMove(state, input, context);
  if (input.type === 'up') return reduceUp(state, input, context);
  return {
    state: { ...state, phase: 'idle', touches: [], lastTap: undefined },
    message: { type: 'cancel' },
    restingViewport: settleViewport(context.viewport, context.bounds),
  };
}
