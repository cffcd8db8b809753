import { clamp } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';

import { createElement } from './create-element';

/** The view that holds the gesture handler of a drawing, a document or a photo. */
const VIEWPORT_SELECTOR =
  ':is([data-testid="page-viewport"], [data-testid="photo-pager"]) [style*="touch-action: none"]';
const INITIAL_RADIUS_PX = 40;
const WHEEL_PIXELS_PER_DOUBLING = 300;
/** A trackpad reports its pinch as small wheel steps with `ctrlKey`. */
const TRACKPAD_GAIN = 4;
const LIFT_DELAY_MS = 150;
const FINGERS = [
  { pointerId: 101, direction: -1 },
  { pointerId: 102, direction: 1 },
];

interface Pinch {
  target: HTMLElement;
  center: Point;
  radius: number;
}

function dispatchFingers(
  type: 'pointerdown' | 'pointermove' | 'pointerup',
  { target, center, radius }: Pinch,
): void {
  for (const { pointerId, direction } of FINGERS) {
    const position = { clientX: center.x + direction * radius, clientY: center.y };
    target.dispatchEvent(
      new PointerEvent(type, { ...position, pointerId, pointerType: 'touch', bubbles: true }),
    );
  }
}

function startPinch(viewport: Element, { clientX, clientY }: WheelEvent): Pinch {
  // The browser refuses to capture a pointer that it did not create, so this target accepts the calls itself.
  const ignoreCall = (): void => undefined;
  const target = createElement('div', { setPointerCapture: ignoreCall, releasePointerCapture: ignoreCall });
  viewport.append(target);
  const { left, right } = viewport.getBoundingClientRect();
  const x = clamp(clientX, left + INITIAL_RADIUS_PX, right - INITIAL_RADIUS_PX);
  const pinch = { target, center: { x, y: clientY }, radius: INITIAL_RADIUS_PX };
  dispatchFingers('pointerdown', pinch);
  return pinch;
}

/** A mouse has one pointer, so the wheel over a page stands in for two fingers that pinch about the cursor. */
export function emulatePinchWithWheel(): void {
  let pinch: Pinch | undefined;
  let liftTimeout: number | undefined;

  function liftFingers(): void {
    if (!pinch) return;
    dispatchFingers('pointerup', pinch);
    pinch.target.remove();
    pinch = undefined;
  }

  function handleWheel(event: WheelEvent): void {
    const viewport = event.target instanceof Element && event.target.closest(VIEWPORT_SELECTOR);
    if (!viewport) return;
    event.preventDefault();
    pinch ??= startPinch(viewport, event);
    pinch.radius *= 2 ** ((-event.deltaY * (event.ctrlKey ? TRACKPAD_GAIN : 1)) / WHEEL_PIXELS_PER_DOUBLING);
    dispatchFingers('pointermove', pinch);
    window.clearTimeout(liftTimeout);
    liftTimeout = window.setTimeout(liftFingers, LIFT_DELAY_MS);
  }

  document.addEventListener('wheel', handleWheel, { passive: false });
}
