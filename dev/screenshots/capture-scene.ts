import type { Browser, Page } from 'playwright-core';

import { DURATION_MS } from '@/constants/theme';
import { auditControls } from '@/dev/driver/audit-controls';
import { openPreview, type Preview } from '@/dev/driver/open-preview';

import type { Display } from './displays';
import type { Scene } from './scene';

export const PIXEL_RATIO = 2;
const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface Screenshot {
  display: Display;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  png: Uint8Array;
}

export interface SceneCapture {
  screenshots: Screenshot[];
  problems: string[];
}

async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  // Reanimated drives its transitions from JavaScript, so the page has no event for their end.
  await page.waitForTimeout(DURATION_MS.long + DURATION_MS.short);
}

async function emulateDisplay(preview: Preview, display: Display): Promise<void> {
  await preview.setDevice(display.device);
  await preview.page.evaluate((fontScale) => window.previewBridge.setFontScale(fontScale), display.fontScale);
}

/** Prepares the scene on the first display, then captures each display in each color scheme. */
export async function captureScene(
  scene: Scene,
  displays: readonly Display[],
  browser: Browser,
  serverUrl: string,
): Promise<SceneCapture> {
  const preview = await openPreview({
    ...scene,
    browser,
    serverUrl,
    device: displays[0]?.device,
    pixelRatio: PIXEL_RATIO,
  });
  const { page } = preview;
  const { expectedConsoleError } = scene;
  const capture: SceneCapture = { screenshots: [], problems: [] };
  try {
    if (displays[0]) await emulateDisplay(preview, displays[0]);
    // A scene that fails is still captured, because the screenshot shows where it stopped.
    await scene.prepare?.(preview).catch((error: unknown) => capture.problems.push(String(error)));
    for (const display of displays) {
      await emulateDisplay(preview, display);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForTransitions(page);
        capture.screenshots.push({ display, colorScheme, png: await page.screenshot() });
      }
      capture.problems.push(...(await auditControls(page)).map((problem) => `${display.name}: ${problem}`));
    }
    capture.problems.push(
      ...preview.consoleProblems.filter(
        (problem) => !expectedConsoleError || !problem.includes(expectedConsoleError),
      ),
    );
    capture.problems.push(...preview.externalRequests.map((url) => `external request: ${url}`));
    return capture;
  } finally {
    await preview.close();
  }
}
