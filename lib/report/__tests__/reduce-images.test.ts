import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import { DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import { createExportTask } from '@/lib/report/export-task';
import { reduceImages } from '@/lib/report/reduce-images';

function buildImage(type, sidePx, bytes) {
  const storedImage = { uri: 'jobs/job-1/stored.jpg', width: sidePx, height: sidePx, bytes };
  return { type, name: 'Photo 1', capturedAt: DEFAULT_TIMESTAMP, storedImage, uri: 'stored' };
}

/** Resolves to the side and file size of each result, with an encoder that spends `bytesPerPixel`. */
async function reduce(images, maxTotalBytes, bytesPerPixel = 0.2) {
  const services = createFakeServices();
  services.imageProcessor.renderImage = async (_uri, { maxSize }) => ({ uri: String(maxSize.width) });
  services.files.getFileSize = async (uri) => Number(uri) ** 2 * bytesPerPixel;
  const reduction = { maxTotalBytes, task: createExportTask({}), temporaryUris: [] };
  const reducedImages = await reduceImages(services, images, reduction);
  return reducedImages.map(({ uri }) => ({ sidePx: Number(uri), bytes: Number(uri) ** 2 * bytesPerPixel }));
}

function sumBytes(results) {
  return results.reduce((total, { bytes }) => total + bytes, 0);
}

for (const bytesPerPixel of [0.1, 0.2, 0.3]) {
  test(`120 photos use most of their budget and no more, at ${bytesPerPixel} bytes a pixel`, async () => {
    const photos = Array.from({ length: 120 }, () => buildImage('photo', 1600, 500_000));

    const totalBytes = sumBytes(await reduce(photos, 17e6, bytesPerPixel));

    assert.ok(totalBytes > 14e6 && totalBytes <= 17e6, `totalBytes is ${totalBytes}`);
  });
}

test('photos make up for a markup that stops at its minimum size', async () => {
  const photos = Array.from({ length: 20 }, () => buildImage('photo', 1600, 500_000));

  const results = await reduce([...photos, buildImage('markup', 4096, 1e6)], 3e6);

  assert.equal(results.at(-1).sidePx, 2000);
  assert.ok(sumBytes(results) <= 3e6);
});

test('a photo stays legible when the budget cannot be met', async () => {
  assert.equal((await reduce([buildImage('photo', 1600, 500_000)], 1000))[0].sidePx, 640);
});

test('images that fit the budget are not encoded again', async () => {
  const images = [buildImage('photo', 1600, 500_000)];

  assert.equal(await reduceImages({}, images, { maxTotalBytes: 500_000 }), images);
});
