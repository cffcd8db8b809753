import type { Point } from '@/lib/geometry/types';

import type { Preview } from './open-preview';

/** Drags a task or an import row by its handle, and resolves once the list has the row at `toIndex`. */
export async function dragRow({ page, touch }: Preview, fromIndex: number, toIndex: number): Promise<void> {
  async function getHandleCenter(index: number): Promise<Point> {
    const box = await page.getByLabel('Drag to reorder').nth(index).boundingBox();
    if (!box) throw new Error(`the row at index ${index} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  const checkboxes = page.getByRole('checkbox');
  const name = (await checkboxes.nth(fromIndex).getAttribute('aria-label')) ?? '';
  await touch.drag(await getHandleCenter(fromIndex), await getHandleCenter(toIndex), 24);
  await checkboxes
    .nth(toIndex)
    .and(page.getByLabel(name, { exact: true }))
    .waitFor();
}
