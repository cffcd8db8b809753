// Usage: npm run screenshots -- [FILTER...] [--display NAME]...
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/server/launch-chromium';
import { startDevelopmentServer } from '@/dev/server/preview-server';

import { captureScene, PIXEL_RATIO, type SceneCapture, type Screenshot } from './capture-scene';
import { createContactSheet } from './contact-sheet';
import { DISPLAYS, type Display } from './displays';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const DISPLAY_NAMES = DISPLAYS.map((display) => display.name);
const CONTACT_SHEET_WIDTH_PX = 2460;
const SCENES_PER_OVERVIEW = 6;

const limitConcurrency = pLimit(availableParallelism());

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: { display: { type: 'string', multiple: true, default: DISPLAY_NAMES } },
});
const unknownDisplayName = options.display.find((name) => !DISPLAY_NAMES.includes(name));
if (unknownDisplayName !== undefined) {
  throw new RangeError(`--display ${unknownDisplayName} is not one of ${DISPLAY_NAMES.join(', ')}`);
}

async function writePng(relativePath: string, png: Uint8Array): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${relativePath}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, png);
}

async function writeContactSheet(relativePath: string, screenshots: Screenshot[]): Promise<void> {
  if (screenshots.length === 0) return;
  const pngs = screenshots.map((screenshot) => screenshot.png);
  await writePng(relativePath, await createContactSheet(pngs, 1 / PIXEL_RATIO, CONTACT_SHEET_WIDTH_PX));
}

function getDisplays(scene: Scene): Display[] {
  return DISPLAYS.filter(
    ({ name, device }) =>
      options.display.includes(name) && (device !== 'landscape' || scene.supportsLandscape),
  );
}

/** The group's scenes that have a selected display, and whose `<group>/<name>` contains one of the filters. */
async function loadScenes(groupName: string): Promise<Scene[]> {
  const { scenes }: { scenes: Scene[] } = await import(`./scenes/${groupName}.ts`);
  return scenes
    .filter((scene) => getDisplays(scene).length > 0)
    .filter(
      ({ name }) => filters.length === 0 || filters.some((filter) => `${groupName}/${name}`.includes(filter)),
    );
}

async function writeScreenshots(scenePath: string, screenshots: Screenshot[]): Promise<void> {
  for (const { display, colorScheme, png } of screenshots) {
    await writePng(`${scenePath}/${display.name}-${colorScheme}`, png);
  }
  await writeContactSheet(scenePath, screenshots);
}

function reportProblems(scenePath: string, problems: string[]): void {
  console.log([`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenePath}`, ...problems].join('\n     '));
  if (problems.length > 0) process.exitCode = 1;
}

/** Each overview holds SCENES_PER_OVERVIEW scenes on their first display. */
async function writeOverviews(groupName: string, captures: SceneCapture[]): Promise<void> {
  for (let index = 0; index < captures.length; index += SCENES_PER_OVERVIEW) {
    const overviewScreenshots = captures
      .slice(index, index + SCENES_PER_OVERVIEW)
      .flatMap(({ screenshots }) => screenshots.filter(({ display }) => display === screenshots[0]?.display));
    await writeContactSheet(`${groupName}-${index / SCENES_PER_OVERVIEW + 1}`, overviewScreenshots);
  }
}

async function captureGroup(groupName: string, browser: Browser, serverUrl: string): Promise<void> {
  const captures = await limitConcurrency.map(await loadScenes(groupName), async (scene) => {
    const capture: SceneCapture = await captureScene(scene, getDisplays(scene), browser, serverUrl).catch(
      (error: unknown) => ({ screenshots: [], problems: [String(error)] }),
    );
    const scenePath = `${groupName}/${scene.name}`;
    await writeScreenshots(scenePath, capture.screenshots);
    reportProblems(scenePath, capture.problems);
    return capture;
  });
  await writeOverviews(groupName, captures);
}

async function captureAllGroups(): Promise<void> {
  const browser = await launchChromium();
  const server = await startDevelopmentServer();
  try {
    for (const fileName of await readdir(SCENES_DIRECTORY)) {
      await captureGroup(path.basename(fileName, '.ts'), browser, server.url);
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureAllGroups();
