import type { Browser } from 'playwright-core';

import type { PrintRequest } from '@/lib/services/printer';

import { launchChromium } from './launch-chromium';

const POINTS_PER_INCH = 72;
const LOAD_TIMEOUT_MS = 120_000;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints as Android's WebView does: through Chromium, with no script and no network. */
export async function printHtmlInBrowser(browser: Browser, request: PrintRequest): Promise<Uint8Array> {
  const { html, paperSize, margins } = request;
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: LOAD_TIMEOUT_MS });
    return await page.pdf({
      width: formatInches(paperSize.width),
      height: formatInches(paperSize.height),
      margin: {
        top: formatInches(margins.top),
        right: formatInches(margins.right),
        bottom: formatInches(margins.bottom),
        left: formatInches(margins.left),
      },
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

/** Launches Chromium for one document. */
export async function printHtml(request: PrintRequest): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    return await printHtmlInBrowser(browser, request);
  } finally {
    await browser.close();
  }
}
