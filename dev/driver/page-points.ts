import { arePointsEqual } from '@/lib/geometry/points';
import type { Point, Size } from '@/lib/geometry/types';
import { toScreenPoint } from '@/lib/viewport/viewport';

import type { Preview } from './open-preview';
import { readViewport } from './read-viewport';

export async function getWindowPoint({ page }: Preview, pagePoint: Point, pageSize: Size): Promise<Point> {
  return toScreenPoint(await readViewport(page, pageSize), pagePoint);
}

/** Waits until no sheet covers the page and the page is at rest, then taps `pagePoint`. */
export async function tapPagePoint(preview: Preview, pagePoint: Point, pageSize: Size): Promise<void> {
  const { page, touch } = preview;
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  let previousPoint: Point | undefined;
  let point = await getWindowPoint(preview, pagePoint, pageSize);
  while (!previousPoint || !arePointsEqual(point, previousPoint)) {
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    [previousPoint, point] = [point, await getWindowPoint(preview, pagePoint, pageSize)];
  }
  await touch.tap(point);
}
