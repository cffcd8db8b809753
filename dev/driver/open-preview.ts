import type { Browser, CDPSession, Locator, Page } from 'playwright-core';

import { PREVIEW_MODE_KEY } from '@/dev/browser/preview-mode';
import type { SeedData } from '@/dev/browser/seed-data';
import { DEVICES, type DeviceName } from '@/dev/devices';
import type { FakeSettings } from '@/dev/fake-settings';
import { launchChromium } from '@/dev/server/launch-chromium';
import { getJobKey } from '@/lib/storage/keys';
import { jobRecordSchema, type JobRecord } from '@/lib/storage/schemas/job-record';

import { answerFileChooser, downloadSharedPdf, type ChosenFile } from './file-transfer';
import { collectConsoleProblems, collectExternalRequests } from './page-monitors';
import { createTouchInput, type TouchInput } from './touch-input';

/** The first request to a dev server waits for the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 45_000;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'switch',
  'tab',
  'textbox',
] as const;

export interface PreviewOptions extends SeedData {
  /** Defaults to the PREVIEW_URL environment variable. */
  serverUrl?: string;
  /** The route to open, such as `/jobs/job-1?tab=tasks`. */
  path?: string;
  device?: DeviceName;
  colorScheme?: 'light' | 'dark';
  pixelRatio?: number;
  settings?: Partial<FakeSettings>;
  /** Without it, the preview launches and closes a Chromium of its own. */
  browser?: Browser;
}

export interface Preview {
  page: Page;
  session: CDPSession;
  touch: TouchInput;
  /** Console warnings and errors, and uncaught exceptions. */
  consoleProblems: string[];
  /** The URL of each request to anything but the preview's server. */
  externalRequests: string[];
  /** The visible control whose accessible name is `name`, whatever its role. A sheet's control comes first. */
  getControl(name: string | RegExp): Locator;
  tapControl(name: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Answers the file chooser that `openChooser` opens. No files cancels it. */
  chooseFiles(openChooser: () => Promise<unknown>, files: ChosenFile[]): Promise<void>;
  /** Waits for the share sheet, downloads its PDF, and closes the sheet. */
  downloadSharedPdf(): Promise<{ fileName: string; bytes: Uint8Array }>;
  updateSettings(changes: Partial<FakeSettings>): Promise<void>;
  setDevice(device: DeviceName): Promise<void>;
  /** Ends the app and launches it again at `path`, with its stored data. */
  relaunch(path?: string): Promise<void>;
  readRecord(jobId: string): Promise<JobRecord>;
  /** `path` is relative to the document directory. */
  readFile(path: string): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Opens the bare app, with storage of its own, on an emulated touch screen. */
export async function openPreview(options: PreviewOptions = {}): Promise<Preview> {
  const { serverUrl = process.env.PREVIEW_URL, path = '/', device = 'phone', settings = {} } = options;
  if (!serverUrl) throw new Error('neither serverUrl nor the PREVIEW_URL environment variable is set');
  const browser = options.browser ?? (await launchChromium());
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: DEVICES[device].size,
    deviceScaleFactor: options.pixelRatio ?? 2,
    colorScheme: options.colorScheme,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // tsx wraps each named function in `__name`, also inside the callbacks that `page.evaluate` sends.
  await context.addInitScript(
    `globalThis.__name = (value) => value; sessionStorage['${PREVIEW_MODE_KEY}'] ??= 'paused';`,
  );

  const page = await context.newPage();
  const preview = createPreview(page, await context.newCDPSession(page), new URL(serverUrl), () =>
    options.browser ? context.close() : browser.close(),
  );
  try {
    await preview.setDevice(device);
    await page.goto(path);
    await page.waitForFunction(() => window.previewBridge);
    await page.evaluate((seed) => window.previewBridge.writeSeedData(seed), getSeedData(options));
    await preview.updateSettings(settings);
    await page.evaluate((modeKey) => {
      sessionStorage.setItem(modeKey, 'bare');
      window.previewBridge.launchApp();
    }, PREVIEW_MODE_KEY);
    await waitForScreen(page);
    return preview;
  } catch (error) {
    await preview.close();
    throw new Error(`path ${path} did not open; console: ${preview.consoleProblems.join('\n')}`, {
      cause: error,
    });
  }
}

/** Playwright can send neither the other options, such as `browser`, nor a Buffer to the page. */
function getSeedData({
  hasSampleJobs,
  records,
  files = {},
  missingPaths,
  profile,
  storedValues,
}: SeedData): SeedData {
  const fileEntries = Object.entries(files).map(([path, contents]) => [
    path,
    Buffer.isBuffer(contents) ? new Uint8Array(contents) : contents,
  ]);
  return {
    hasSampleJobs,
    records,
    files: Object.fromEntries(fileEntries),
    missingPaths,
    profile,
    storedValues,
  };
}

async function waitForScreen(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
}

function createPreview(page: Page, session: CDPSession, serverUrl: URL, close: () => Promise<void>): Preview {
  const preview: Preview = {
    page,
    session,
    close,
    touch: createTouchInput(page, session),
    consoleProblems: collectConsoleProblems(page),
    externalRequests: collectExternalRequests(page, serverUrl),
    getControl: (name) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((controls, roleControls) => controls.or(roleControls))
        .last(),
    tapControl: (name) => preview.getControl(name).tap(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    chooseFiles: (openChooser, files) => answerFileChooser(page, openChooser, files),
    downloadSharedPdf: () => downloadSharedPdf(page),
    updateSettings: (changes) =>
      page.evaluate((value) => window.previewBridge.updateSettings(value), changes),
    async setDevice(device) {
      await page.setViewportSize(DEVICES[device].size);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[device].insets });
    },
    async relaunch(path = '/') {
      await page.goto(path);
      await waitForScreen(page);
    },
    async readRecord(jobId) {
      const json = await page.evaluate(
        (key) => window.previewBridge.services.keyValueStorage.getItem(key),
        getJobKey('record', jobId),
      );
      if (json === undefined) throw new Error(`no record is stored for jobId ${jobId}`);
      return jobRecordSchema.parse(JSON.parse(json));
    },
    readFile: (path) =>
      page.evaluate((relativePath) => {
        const { files } = window.previewBridge.services;
        return files.readBytes(files.getUri(relativePath));
      }, path),
  };
  return preview;
}
