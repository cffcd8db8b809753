import { arePointsEqual } from '@/lib/geometry/points';
import type { Point, Size } from '@/lib/geometry/types';

import type { Preview } from './open-preview';

/** Where `pagePoint` is in the window now. It waits for the viewport's first image, which covers the page. */
export async function getWindowPoint({ page }: Preview, pagePoint: Point, pageSize: Size): Promise<Point> {
  const bounds = await page.getByTestId('page-viewport').locator('img').first().boundingBox();
  if (!bounds) throw new Error('the page image is not visible');
  return {
    x: bounds.x + (pagePoint.x * bounds.width) / pageSize.width,
    y: bounds.y + (pagePoint.y * bounds.height) / pageSize.height,
  };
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
