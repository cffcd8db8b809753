import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INITIAL_GESTURE_STATE } from '@/lib/viewport/gesture-state';
import { createPointerDispatcher } from '@/lib/viewport/pointer-event';
import { reduceGesture } from '@/lib/viewport/reduce-gesture';
import { toPagePoint } from '@/lib/viewport/viewport';
import { createViewportBounds } from '@/lib/viewport/viewport-bounds';

const bounds = createViewportBounds({ width: 3000, height: 2000 }, { width: 400, height: 600 }, 6);
const ZOOMED_VIEWPORT = { zoomScale: 1, offsetX: -1000, offsetY: -500 };

/** Both threads of the gesture, with a tool that records its calls. */
function createHarness({
  claimsPointer = true,
  isDoubleTapZoomEnabled = true,
  isQuickPanEnabled = false,
  viewport = ZOOMED_VIEWPORT,
} = {}) {
  let state = INITIAL_GESTURE_STATE;
  let timeMs = 0;
  const context = {
    viewport,
    bounds,
    hasTool: true,
    isDoubleTapZoomEnabled,
    isQuickPanEnabled,
    unclaimedSequence: 0,
  };
  const calls = [];
  const dispatcher = createPointerDispatcher((sequence) => (context.unclaimedSequence = sequence));
  dispatcher.setListeners({
    onSwipe: (direction) => calls.push(direction),
    pointerHandlers: {
      onDown: () => {
        calls.push('down');
        return claimsPointer;
      },
      onMove: () => calls.push('move'),
      onUp: () => calls.push('up'),
      onTap: () => calls.push('tap'),
      onCancel: () => calls.push('cancel'),
    },
  });

  function sendTouch(type, x, y, { id = 0, isStylus = false, delayMs = 100 } = {}) {
    timeMs += delayMs;
    const result = reduceGesture(state, { type, touches: [{ id, x, y }], isStylus, timeMs }, context);
    state = result.state;
    context.viewport = result.restingViewport ?? result.viewport ?? context.viewport;
    if (result.message) dispatcher.dispatchMessage(result.message);
    if (result.swipeDirection) dispatcher.dispatchSwipe(result.swipeDirection);
  }

  return {
    calls,
    context,
    sendTouch,
    tap(x, y, options = {}) {
      sendTouch('down', x, y, options);
      sendTouch('up', x, y, options);
    },
    drag(startX, endX, options = {}) {
      sendTouch('down', startX, 300, options);
      sendTouch('move', endX, 300, options);
      sendTouch('up', endX, 300, options);
    },
  };
}

test('a claimed pointer goes to the tool and does not pan', () => {
  const { calls, context, drag } = createHarness();

  drag(100, 200);

  assert.deepEqual(calls, ['down', 'move', 'up']);
  assert.equal(context.viewport, ZOOMED_VIEWPORT);
});

test('with quick pan, a finger that moves within the timeout cancels the tool and pans', () => {
  const { calls, context, drag } = createHarness({ isQuickPanEnabled: true });

  drag(100, 200);

  assert.deepEqual(calls, ['down', 'cancel']);
  assert.equal(context.viewport.offsetX, -900);
});

test('with quick pan, a finger that moves after the timeout stays with the tool', () => {
  const { calls, drag } = createHarness({ isQuickPanEnabled: true });

  drag(100, 200, { delayMs: 400 });

  assert.deepEqual(calls, ['down', 'move', 'up']);
});

test('with quick pan, a finger that moves less than the minimum distance stays with the tool', () => {
  const { calls, drag } = createHarness({ isQuickPanEnabled: true });

  drag(100, 115);

  assert.deepEqual(calls, ['down', 'move', 'up']);
});

test('with quick pan, a stylus stays with the tool', () => {
  const { calls, drag } = createHarness({ isQuickPanEnabled: true });

  drag(100, 200, { isStylus: true });

  assert.deepEqual(calls, ['down', 'move', 'up']);
});

test('an unclaimed pointer pans the page', () => {
  const { context, drag } = createHarness({ claimsPointer: false });

  drag(100, 200);

  assert.equal(context.viewport.offsetX, -900);
});

test('an unclaimed pointer that lifts without moving is a tap', () => {
  const { calls, tap } = createHarness({ claimsPointer: false });

  tap(100, 100);

  assert.deepEqual(calls, ['down', 'tap']);
});

test('a fling pans further than the finger moved', () => {
  const { context, drag } = createHarness({ claimsPointer: false });

  drag(100, 140, { delayMs: 16 });

  assert.ok(context.viewport.offsetX > -900);
});

test('a second finger cancels the stroke, and neither finger reaches the tool again', () => {
  const { calls, sendTouch } = createHarness();

  sendTouch('down', 100, 100);
  sendTouch('down', 200, 100, { id: 1, delayMs: 80 });
  sendTouch('up', 200, 100, { id: 1 });
  sendTouch('move', 150, 150);
  sendTouch('up', 150, 150);

  assert.deepEqual(calls, ['down', 'cancel']);
});

test('a pinch keeps the page point that is between the fingers', () => {
  const { context, sendTouch } = createHarness();

  sendTouch('down', 100, 300);
  sendTouch('down', 200, 300, { id: 1 });
  sendTouch('move', 80, 340);
  sendTouch('move', 280, 340, { id: 1 });

  assert.equal(context.viewport.zoomScale, 2);
  assert.deepEqual(
    toPagePoint(context.viewport, { x: 180, y: 340 }),
    toPagePoint(ZOOMED_VIEWPORT, { x: 150, y: 300 }),
  );
});

test('lifting one finger of a pinch does not move the page', () => {
  const { context, sendTouch } = createHarness();
  sendTouch('down', 100, 300);
  sendTouch('down', 200, 300, { id: 1 });
  sendTouch('move', 300, 300, { id: 1 });
  const pinchedViewport = context.viewport;

  sendTouch('up', 100, 300);
  sendTouch('move', 300, 300, { id: 1 });

  assert.deepEqual(context.viewport, pinchedViewport);
});

test('a page pinched smaller than the view is fitted again on release', () => {
  const { context, sendTouch } = createHarness({ viewport: bounds.fitted });

  sendTouch('down', 50, 300);
  sendTouch('down', 350, 300, { id: 1 });
  sendTouch('move', 100, 300, { id: 1 });
  sendTouch('up', 100, 300, { id: 1 });
  sendTouch('up', 50, 300);

  assert.deepEqual(context.viewport, bounds.fitted);
});

test('a double tap zooms', () => {
  const { context, tap } = createHarness();

  tap(100, 100);
  tap(104, 102);

  assert.equal(context.viewport.zoomScale, 2.5);
});

test('the second tap of a double tap is cancelled for the tool', () => {
  const { calls, tap } = createHarness();

  tap(100, 100);
  tap(104, 102);

  assert.deepEqual(calls, ['down', 'up', 'down', 'cancel']);
});

test('quick taps all reach a tool that turns double-tap zoom off', () => {
  const { calls, tap } = createHarness({ isDoubleTapZoomEnabled: false });

  tap(100, 100);
  tap(104, 102);

  assert.deepEqual(calls, ['down', 'up', 'down', 'up']);
});

test('two slow taps do not zoom', () => {
  const { context, tap } = createHarness();

  tap(100, 100);
  tap(100, 100, { delayMs: 300 });

  assert.equal(context.viewport, ZOOMED_VIEWPORT);
});

test('once a stylus has been used, a finger only pans', () => {
  const { calls, context, drag } = createHarness();
  drag(100, 200, { isStylus: true });
  calls.length = 0;

  drag(100, 200);

  assert.deepEqual(calls, []);
  assert.equal(context.viewport.offsetX, -900);
});

test('a palm that lands during a stylus stroke is ignored', () => {
  const { calls, sendTouch } = createHarness();

  sendTouch('down', 100, 100, { isStylus: true });
  sendTouch('down', 300, 400, { id: 1 });
  sendTouch('move', 320, 420, { id: 1 });
  sendTouch('move', 120, 100);
  sendTouch('up', 120, 100);

  assert.deepEqual(calls, ['down', 'move', 'up']);
});

test('a stylus takes over from the palm that landed before it', () => {
  const { calls, sendTouch } = createHarness();

  sendTouch('down', 300, 400);
  sendTouch('down', 100, 100, { id: 1, isStylus: true });
  sendTouch('up', 300, 400);
  sendTouch('up', 100, 100, { id: 1 });

  assert.deepEqual(calls, ['down', 'cancel', 'down', 'up']);
});

test('a touch that the system cancels also cancels the stroke', () => {
  const { calls, sendTouch } = createHarness();

  sendTouch('down', 100, 100);
  sendTouch('cancel', 100, 100);

  assert.deepEqual(calls, ['down', 'cancel']);
});

test('a left swipe on a fitted page requests the next page', () => {
  const { calls, drag } = createHarness({ claimsPointer: false, viewport: bounds.fitted });

  drag(300, 100);

  assert.deepEqual(calls, ['down', 'next']);
});
