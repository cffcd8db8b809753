import { PREVIEW_MODE_KEY } from '@/dev/browser/preview-mode';
import type { Preview } from '@/dev/driver/open-preview';

export async function tapControls(preview: Preview, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await preview.tapControl(name);
}

/** A scene's `prepare` that taps each control in turn. */
export function createTapSequence(...names: (string | RegExp)[]): (preview: Preview) => Promise<void> {
  return (preview) => tapControls(preview, ...names);
}

/** Reloads the app, after running `stubServices` in its page, where it changes `window.previewBridge.services`. */
async function relaunchWithStubs({ page }: Preview, stubServices: () => void): Promise<void> {
  await page.evaluate((modeKey) => sessionStorage.setItem(modeKey, 'paused'), PREVIEW_MODE_KEY);
  await page.reload();
  await page.waitForFunction(() => window.previewBridge);
  await page.evaluate(stubServices);
  await page.evaluate(() => window.previewBridge.launchApp());
}

/** A scene's `prepare` for a state that no fake setting leads to. */
export function createStubbedLaunch(
  stubServices: () => void,
  expectedText: string,
): (preview: Preview) => Promise<void> {
  return async (preview) => {
    await relaunchWithStubs(preview, stubServices);
    await preview.waitForText(expectedText);
  };
}

export function waitForPageImage({ page }: Preview): Promise<void> {
  return page.getByTestId('page-viewport').locator('img').first().waitFor({ state: 'attached' });
}
