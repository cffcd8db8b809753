import type { Page } from 'playwright-core';

import { SIZE } from '@/constants/theme';

const CONTROL_SELECTOR = [
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role=${role}]`,
  ),
  'button, a[href], input, textarea',
].join();

/** Describes each visible control that has no label, or a side shorter than the minimum touch target. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        // Icon fonts use the private use areas, which a screen reader cannot speak.
        label: (element.ariaLabel ?? element.innerText).replace(/\p{Co}/gu, '').trim(),
        markup: element.outerHTML.slice(0, 120),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls.flatMap(({ label, markup, width, height }) => {
    if (label === '') return `a control has no label: ${markup}`;
    const isTooSmall = Math.min(width, height) < SIZE.touchTarget;
    return isTooSmall ? `control "${label}" is ${width} x ${height}, under ${SIZE.touchTarget} points` : [];
  });
}
