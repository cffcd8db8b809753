import type { CDPSession, Page } from 'playwright-core';

import { interpolatePoints } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';

const DEFAULT_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 700;
/** Chromium takes a finger that lifts within 80 ms of moving as a fling, and drops the next tap to stop it. */
const LIFT_DELAY_MS = 100;

/** Real touch events, at points in the window. Each event is followed by one animation frame. */
export interface TouchInput {
  /** `points` holds every finger that is down afterwards, so a second call can add a finger. */
  press(...points: Point[]): Promise<void>;
  move(...points: Point[]): Promise<void>;
  /** Lifts every finger. */
  release(): Promise<void>;
  tap(point: Point): Promise<void>;
  longPress(point: Point): Promise<void>;
  /** One finger through every point. */
  stroke(points: readonly Point[]): Promise<void>;
  drag(start: Point, end: Point, stepCount?: number): Promise<void>;
  /** Two fingers, level with `center`, whose distance goes from `startDistance` to `endDistance`. */
  pinch(center: Point, startDistance: number, endDistance: number, stepCount?: number): Promise<void>;
}

export function createLinePoints(start: Point, end: Point, stepCount = DEFAULT_STEP_COUNT): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoints(start, end, index / stepCount),
  );
}

export function createTouchInput(page: Page, session: CDPSession): TouchInput {
  let isMoving = false;

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    if (type === 'touchEnd' && isMoving) await page.waitForTimeout(LIFT_DELAY_MS);
    isMoving = type === 'touchMove';
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** Each frame holds the position of every finger. */
  async function playFrames([firstFrame = [], ...frames]: Point[][]): Promise<void> {
    await dispatchTouch('touchStart', firstFrame);
    for (const frame of frames) await dispatchTouch('touchMove', frame);
    await dispatchTouch('touchEnd', []);
  }

  const touch: TouchInput = {
    press: (...points) => dispatchTouch('touchStart', points),
    move: (...points) => dispatchTouch('touchMove', points),
    release: () => dispatchTouch('touchEnd', []),
    // Sent back to back, so that a slow frame cannot turn the tap into a long press.
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    async longPress(point) {
      await touch.press(point);
      await page.waitForTimeout(LONG_PRESS_DURATION_MS);
      await touch.release();
    },
    stroke: (points) => playFrames(points.map((point) => [point])),
    drag: (start, end, stepCount) => touch.stroke(createLinePoints(start, end, stepCount)),
    pinch(center, startDistance, endDistance, stepCount) {
      const rightFingerPoints = createLinePoints(
        { x: center.x + startDistance / 2, y: center.y },
        { x: center.x + endDistance / 2, y: center.y },
        stepCount,
      );
      return playFrames(
        rightFingerPoints.map(({ x, y }) => [
          { x: 2 * center.x - x, y },
          { x, y },
        ]),
      );
    },
  };
  return touch;
}
