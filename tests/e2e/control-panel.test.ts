import assert from 'node:assert/strict';
import { test } from 'node:test';

import { collectConsoleProblems } from '@/dev/driver/page-monitors';
import { launchChromium } from '@/dev/server/launch-chromium';

/** Loading the samples draws 14 photos, flattens a markup and prints a report. */
const TIMEOUT_MS = 180_000;

async function openWideWindow(context, path = '/') {
  const browser = await launchChromium();
  // A null colorScheme turns off Playwright's emulation, which would override the frame's scheme.
  const page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 1440, height: 950 },
    colorScheme: null,
  });
  const consoleProblems = collectConsoleProblems(page);
  context.after(async () => {
    await browser.close();
    assert.deepEqual(consoleProblems, []);
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.goto(path);
  return { page, app: page.frameLocator('iframe') };
}

test('the sample jobs stay after a reload, until Reset', async (context) => {
  const { page, app } = await openWideWindow(context);
  await app.getByText('No jobs yet').waitFor();

  await page.getByText('Load sample jobs').click();
  await app.getByText('Delivered 1').waitFor();
  await page.reload();
  await app.getByText('Level 2 Cat6A build-out').waitFor();
  await page.getByText('Reset').click();

  await app.getByText('No jobs yet').waitFor();
});

test('a failure mode chosen in the panel reaches the running app', async (context) => {
  const { page, app } = await openWideWindow(context);
  await app.getByText('No jobs yet').waitFor();

  await page.getByLabel('Network').selectOption('offline');

  const isConnected = await app
    .locator('body')
    .evaluate(() => window.previewBridge.services.network.isConnected());
  assert.equal(isConnected, false);
});

test('the frame gives the app the chosen size and appearance', async (context) => {
  const { page, app } = await openWideWindow(context);

  await page.getByRole('radio', { name: 'Rotated' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.getByText('No jobs yet').waitFor();
  await page
    .frames()[1]
    .waitForFunction(() => innerWidth === 844 && matchMedia('(prefers-color-scheme: dark)').matches);
});

test('?bare shows only the app in a wide window', async (context) => {
  const { page } = await openWideWindow(context, '/?bare');

  await page.getByText('No jobs yet').waitFor();

  assert.equal(await page.locator('iframe').count(), 0);
});
