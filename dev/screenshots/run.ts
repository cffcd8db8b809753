// Usage: npm run screenshots -- [FILTER...] [--device small|phone|tablet|landscape]...
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';

import type { DeviceName } from '@/dev/devices';
import { launchChromium } from '@/dev/server/launch-chromium';
import { startDevelopmentServer } from '@/dev/server/preview-server';

import { captureScene, PIXEL_RATIO, type SceneCapture } from './capture-scene';
import { createContactSheet } from './contact-sheet';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const DEVICE_NAMES: DeviceName[] = ['phone', 'small', 'tablet', 'landscape'];
const SHEET_WIDTH_PX = 2460;
const SCENES_PER_OVERVIEW = 6;

const limitConcurrency = pLimit(availableParallelism());

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: { device: { type: 'string', multiple: true, default: DEVICE_NAMES } },
});

async function writeOutput(relativePath: string, png: Uint8Array): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${relativePath}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, png);
}

async function writeContactSheet(relativePath: string, shots: SceneCapture['shots']): Promise<void> {
  if (shots.length === 0) return;
  const pngs = shots.map((shot) => shot.png);
  await writeOutput(relativePath, await createContactSheet(pngs, 1 / PIXEL_RATIO, SHEET_WIDTH_PX));
}

/** The scenes of the file whose `<file>/<name>` contains one of the filters. */
async function loadScenes(groupName: string): Promise<Scene[]> {
  const { scenes }: { scenes: Scene[] } = await import(`./scenes/${groupName}.ts`);
  return scenes.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => `${groupName}/${name}`.includes(filter)),
  );
}

function getDevices(scene: Scene): DeviceName[] {
  return DEVICE_NAMES.filter(
    (name) => options.device.includes(name) && (name !== 'landscape' || scene.supportsLandscape),
  );
}

/** Resolves to the shots of the scene's first device. */
async function saveScene(
  scenePath: string,
  { shots, problems }: SceneCapture,
): Promise<SceneCapture['shots']> {
  for (const shot of shots) await writeOutput(`${scenePath}/${shot.device}-${shot.colorScheme}`, shot.png);
  await writeContactSheet(scenePath, shots);
  console.log([`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenePath}`, ...problems].join('\n     '));
  if (problems.length > 0) process.exitCode = 1;
  return shots.filter((shot) => shot.device === shots[0]?.device);
}

async function captureGroup(groupName: string, browser: Browser, serverUrl: string): Promise<void> {
  const overviewShots = await limitConcurrency.map(await loadScenes(groupName), async (scene) => {
    const capture = await captureScene(scene, getDevices(scene), browser, serverUrl).catch(
      (error: unknown) => ({ shots: [], problems: [String(error)] }),
    );
    return saveScene(`${groupName}/${scene.name}`, capture);
  });
  for (let sheetNumber = 1; overviewShots.length > 0; sheetNumber += 1) {
    await writeContactSheet(
      `${groupName}-${sheetNumber}`,
      overviewShots.splice(0, SCENES_PER_OVERVIEW).flat(),
    );
  }
}

async function captureAllGroups(): Promise<void> {
  const browser = await launchChromium();
  const server = await startDevelopmentServer();
  try {
    for (const fileName of await readdir(SCENES_DIRECTORY)) {
      await captureGroup(path.basename(fileName, '.ts'), browser, server.url);
    }
    console.log(`Pictures are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureAllGroups();
