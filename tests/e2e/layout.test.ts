import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Locator } from 'playwright-core';

import type { Preview } from '@/dev/driver/open-preview';
import { buildJobRecord } from '@/dev/record-builders';
import { openTestPreview } from '@/tests/support/open-test-preview';

const VISIBILITY_TIMEOUT_MS = 10_000;

/** Rejects unless the element comes into view with no part clipped by a scroll view or the window. */
function waitUntilFullyVisible(locator: Locator): Promise<void> {
  return locator.evaluate(
    (element, timeoutMs) =>
      new Promise<void>((resolve, reject) => {
        setTimeout(() => reject(new Error(`the element is still clipped after ${timeoutMs} ms`)), timeoutMs);
        new IntersectionObserver(
          (entries) => entries.some((entry) => entry.intersectionRatio >= 0.99) && resolve(),
          { threshold: 0.99 },
        ).observe(element);
      }),
    VISIBILITY_TIMEOUT_MS,
  );
}

function setFontScale({ page }: Preview, fontScale: number): Promise<void> {
  return page.evaluate((value) => window.previewBridge.setFontScale(value), fontScale);
}

function readFontSize(locator: Locator): Promise<number> {
  return locator.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
}

test('Go to signature scrolls the whole pad into view on a small phone', async (context) => {
  const preview = await openTestPreview(context, {
    path: '/jobs/job-1/sign',
    device: 'small',
    records: [buildJobRecord()],
  });

  await preview.tapControl('Go to signature');

  await waitUntilFullyVisible(preview.page.getByLabel('Signature pad'));
  await preview.getControl('Generate PDF').waitFor();
});

test('a selected tab that large text pushes off the screen scrolls into view', async (context) => {
  const preview = await openTestPreview(context, {
    path: '/jobs/job-1?tab=documents',
    device: 'small',
    records: [buildJobRecord()],
  });

  await setFontScale(preview, 2);
  await preview.page.waitForFunction(
    () => (document.querySelector('[role=tablist]')?.scrollWidth ?? 0) > innerWidth,
  );

  await waitUntilFullyVisible(preview.getControl('Documents'));
});

test('the preview scales text by the font scale, up to its maxFontSizeMultiplier', async (context) => {
  const preview = await openTestPreview(context, {});
  const message = preview.page.getByText(/^Capture the work/);
  const title = preview.page.getByRole('heading', { name: 'Jobs', exact: true });
  await message.waitFor();

  await setFontScale(preview, 2);
  await preview.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  assert.deepEqual([await readFontSize(message), await readFontSize(title)], [16 * 2, 32 * 1.3]);
});
