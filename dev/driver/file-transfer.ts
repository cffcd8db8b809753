import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';

/** A path on this computer, or a file in memory. */
export type ChosenFile = string | { name: string; contents: string | Uint8Array };

/** Longer than an action's timeout, so that a failure names the action. It also covers an export. */
const SYSTEM_UI_TIMEOUT_MS = 180_000;

async function createFilePayload(
  file: ChosenFile,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const { name, contents } =
    typeof file === 'string' ? { name: path.basename(file), contents: await readFile(file) } : file;
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
}

export async function answerFileChooser(
  page: Page,
  openChooser: () => Promise<unknown>,
  files: ChosenFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser', { timeout: SYSTEM_UI_TIMEOUT_MS }),
    openChooser(),
  ]);
  // Playwright limits files in memory to 50 MB, and does not mix them with paths.
  const paths = files.filter((file) => typeof file === 'string');
  await chooser.setFiles(
    paths.length === files.length ? paths : await Promise.all(files.map(createFilePayload)),
  );
}

export async function downloadSharedPdf(page: Page): Promise<{ fileName: string; bytes: Uint8Array }> {
  const shareSheet = page.locator('dialog.share-sheet');
  await shareSheet.waitFor({ timeout: SYSTEM_UI_TIMEOUT_MS });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByText('Download', { exact: true }).tap(),
  ]);
  const bytes = new Uint8Array(await readFile(await download.path()));
  await shareSheet.getByText('Close', { exact: true }).tap();
  return { fileName: download.suggestedFilename(), bytes };
}
