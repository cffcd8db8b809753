import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { signAndGenerate } from '@/dev/driver/draw-signature';
import { isColorNear, readImagePixels } from '@/dev/driver/read-image';
import { readPdf } from '@/dev/driver/read-pdf';
import { buildJobRecord, buildPhoto, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { createSitePhoto } from '@/dev/samples/site-photo';
import { buildLargeTimelineRecord } from '@/dev/samples/timeline-records';
import { openTestPreview } from '@/tests/support/open-test-preview';
import { addExifSegment } from '@/tests/support/photo-fixtures';

const JOB_PATH = `/jobs/${DEFAULT_JOB_ID}`;
const UPRIGHT_SIZE = { width: 600, height: 800 };
const MARKER_COLOR = '#FF0000';
/** The clockwise rotation that each EXIF orientation asks of the viewer. */
const ROTATION_DEGREES = { 1: 0, 3: 180, 6: 90, 8: 270 };
const SCREEN_CENTER = { x: 195, y: 400 };

/** A portrait picture whose top-left quarter is MARKER_COLOR, stored rotated as a camera stores it. */
function createRotatedPhoto(orientation) {
  const { width, height } = UPRIGHT_SIZE;
  const degrees = ROTATION_DEGREES[orientation];
  const canvas = degrees % 180 === 0 ? createCanvas(width, height) : createCanvas(height, width);
  const context = canvas.getContext('2d');
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((-degrees * Math.PI) / 180);
  context.fillStyle = MARKER_COLOR;
  context.fillRect(-width / 2, -height / 2, width / 2, height / 2);
  const contents = addExifSegment(canvas.encodeSync('jpeg'), { orientation });
  return { name: `orientation_${orientation}.jpg`, contents };
}

function isUpright({ width, height, getColor }) {
  return height > width && isColorNear(getColor({ x: width / 4, y: height / 4 }), MARKER_COLOR);
}

async function importPhotos(context, files) {
  const preview = await openTestPreview(context, { path: JOB_PATH, records: [buildJobRecord()] });
  await preview.chooseFiles(() => preview.tapControl('Add from library'), files);
  await preview.waitForText(new RegExp(`^${files.length} photos?$`));
  await preview.tapControl('Done');
  return preview;
}

async function readDisplayedImage(imageLocator) {
  const bytes = await imageLocator.evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return readImagePixels(Uint8Array.from(bytes));
}

test('field fault: portrait photos are upright in the timeline, the editor and the PDF', async (context) => {
  const preview = await importPhotos(context, [1, 3, 6, 8].map(createRotatedPhoto));
  const thumbnails = preview.page.getByRole('button', { name: /^Photo, / });

  await context.test('timeline', async () => {
    for (const index of [0, 1, 2, 3]) {
      assert.ok(isUpright(await readDisplayedImage(thumbnails.nth(index).locator('img'))), `photo ${index}`);
    }
  });

  await context.test('editor', async () => {
    await thumbnails.nth(2).tap();
    await preview.tapControl('Mark up');

    assert.ok(
      isUpright(await readDisplayedImage(preview.page.getByTestId('page-viewport').locator('img').first())),
    );
  });

  await context.test('PDF', async () => {
    await preview.relaunch(`${JOB_PATH}/sign`);
    await signAndGenerate(preview);
    const { pages } = await readPdf((await preview.downloadSharedPdf()).bytes);

    assert.equal(pages.flatMap((page) => page.images).filter(isUpright).length, 4);
  });
});

test('the transparent pixels of a library PNG are white', async (context) => {
  const contents = new Uint8Array(createCanvas(400, 300).encodeSync('png'));
  const preview = await importPhotos(context, [{ name: 'diagram.png', contents }]);

  const thumbnail = preview.page.getByRole('button', { name: /^Photo, / }).locator('img');

  assert.ok(isColorNear((await readDisplayedImage(thumbnail)).getColor({ x: 10, y: 10 }), '#FFFFFF'));
});

test('the viewer shows the full-resolution original of a zoomed photo', async (context) => {
  const contents = createSitePhoto({ size: { width: 3200, height: 2400 } });
  const preview = await importPhotos(context, [{ name: 'label.jpg', contents }]);
  await preview.tapControl(/^Photo, /);
  await preview.page.getByRole('img', { name: /^Photo, / }).hover();

  await preview.touch.pinch(SCREEN_CENTER, 80, 240);

  const original = preview.page
    .getByRole('img', { name: /^Photo, / })
    .locator('img')
    .nth(1);
  assert.equal((await readDisplayedImage(original)).width, 3200);
});

test('the mouse wheel zooms a photo', async (context) => {
  const { page, getControl } = await openTestPreview(context, {
    path: `${JOB_PATH}/photo/first`,
    records: [buildJobRecord({ captures: [buildPhoto({ id: 'first' })] })],
  });

  await page.getByRole('img', { name: /^Photo, / }).hover();
  await page.mouse.wheel(0, -600);

  await getControl(/^Fit to screen/).waitFor();
});

test('the Timeline scrolls back to a library photo that was taken before everything else', async (context) => {
  const preview = await openTestPreview(context, {
    path: JOB_PATH,
    records: [buildLargeTimelineRecord(100, 1)],
  });
  const contents = addExifSegment(createSitePhoto(), { dateTime: '2020:01:08 09:00:00' });
  await preview.chooseFiles(() => preview.tapControl('Photo'), []);
  await preview.chooseFiles(() => preview.tapControl('Library'), [{ name: 'old.jpg', contents }]);
  await preview.waitForText('1 photo');

  await preview.tapControl('Done');

  await preview.waitForText('From library');
});

test('the viewer swipes to the next photo, and pans instead once it is zoomed', async (context) => {
  const captures = ['first', 'second', 'third'].map((id) => buildPhoto({ id, caption: id }));
  const preview = await openTestPreview(context, {
    path: `${JOB_PATH}/photo/first`,
    records: [buildJobRecord({ captures })],
  });
  const swipeLeft = () => preview.touch.drag({ ...SCREEN_CENTER, x: 330 }, { ...SCREEN_CENTER, x: 60 });

  await preview.page.getByRole('img', { name: /first/ }).hover();
  await swipeLeft();
  // A hover waits until the photo has finished sliding in.
  await preview.page.getByRole('img', { name: /second/ }).hover();
  await preview.touch.pinch(SCREEN_CENTER, 80, 240);
  await preview.getControl(/^Fit to screen/).waitFor();
  await swipeLeft();

  assert.ok(await preview.page.getByText('Photo 2 of 3').isVisible());
});
