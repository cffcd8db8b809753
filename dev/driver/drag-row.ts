import type { Point } from '@/lib/geometry/types';

import type { Preview } from './open-preview';
import { createLinePoints } from './touch-input';

/** A handle starts its drag at a long press, which takes 60 ms in a browser. */
const HOLD_DURATION_MS = 100;

/** Drags a task or an import row by its handle, and resolves once the list has the row at `toIndex`. */
export async function dragRow({ page, touch }: Preview, fromIndex: number, toIndex: number): Promise<void> {
  async function getHandleCenter(index: number): Promise<Point> {
    const box = await page.getByLabel('Drag to reorder').nth(index).boundingBox();
    if (!box) throw new Error(`the row at index ${index} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  const checkboxes = page.getByRole('checkbox');
  const name = (await checkboxes.nth(fromIndex).getAttribute('aria-label')) ?? '';
  const [start, end] = [await getHandleCenter(fromIndex), await getHandleCenter(toIndex)];
  await touch.press(start);
  // A timer of the page, so that it fires after the long press's own, however busy the page is.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), HOLD_DURATION_MS);
  for (const point of createLinePoints(start, end, 24)) await touch.move(point);
  await touch.release();
  await checkboxes
    .nth(toIndex)
    .and(page.getByLabel(name, { exact: true }))
    .waitFor();
}
