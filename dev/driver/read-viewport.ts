import type { Page } from 'playwright-core';

import type { Size } from '@/lib/geometry/types';
import type { Viewport } from '@/lib/viewport/viewport';

/**
 * Waits for the page in the editor or the viewer to be drawn, and measures where it is. `toScreenPoint` with
 * the result gives the window point to touch for a page point.
 */
export async function readViewport(page: Page, pageSize: Size): Promise<Viewport> {
  const box = await page.getByTestId('page-viewport').locator('img').first().boundingBox();
  if (box === null) throw new Error('the page image has no bounding box');
  return { zoomScale: box.width / pageSize.width, offsetX: box.x, offsetY: box.y };
}
