import type { Browser, Page } from 'playwright-core';

import { DURATION_MS } from '@/constants/theme';
import type { DeviceName } from '@/dev/devices';
import { auditControls } from '@/dev/driver/audit-controls';
import { openPreview } from '@/dev/driver/open-preview';

import type { Scene } from './scene';

export const PIXEL_RATIO = 2;
const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface SceneCapture {
  shots: { device: DeviceName; colorScheme: (typeof COLOR_SCHEMES)[number]; png: Uint8Array }[];
  problems: string[];
}

async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  // Reanimated drives its transitions from JavaScript, so the page has no event for their end.
  await page.waitForTimeout(DURATION_MS.long + DURATION_MS.short);
}

/** Prepares the scene on the first device, then resizes to each one and takes a picture in each colour scheme. */
export async function captureScene(
  scene: Scene,
  devices: DeviceName[],
  browser: Browser,
  serverUrl: string,
): Promise<SceneCapture> {
  const preview = await openPreview({
    ...scene,
    browser,
    serverUrl,
    device: devices[0],
    pixelRatio: PIXEL_RATIO,
  });
  const { page } = preview;
  const capture: SceneCapture = { shots: [], problems: [] };
  try {
    // A scene that fails is still captured, because the picture shows where it stopped.
    await scene.prepare?.(preview).catch((error: unknown) => capture.problems.push(String(error)));
    for (const device of devices) {
      await preview.setDevice(device);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForTransitions(page);
        capture.shots.push({ device, colorScheme, png: await page.screenshot() });
      }
      capture.problems.push(...(await auditControls(page)).map((problem) => `${device}: ${problem}`));
    }
    capture.problems.push(...preview.consoleProblems);
    capture.problems.push(...preview.externalRequests.map((url) => `external request: ${url}`));
    return capture;
  } finally {
    await preview.close();
  }
}
