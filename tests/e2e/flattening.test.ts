import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INK_COLORS } from '@/constants/theme';
import { signAndGenerate } from '@/dev/driver/draw-signature';
import { tapPagePoint } from '@/dev/driver/page-points';
import { isColorNear, readImagePixels } from '@/dev/driver/read-image';
import { readPdf } from '@/dev/driver/read-pdf';
import { readViewport } from '@/dev/driver/read-viewport';
import { buildDocument, buildJobRecord } from '@/dev/record-builders';
import { getCenteredRect } from '@/lib/geometry/rects';
import { getCloseUpRegions } from '@/lib/markup-storage/close-up-regions';
import { listMarkups } from '@/lib/markup-storage/markup-target';
import { getAnnotationFrame } from '@/lib/markup/annotation-bounds';
import { markupContentSchema } from '@/lib/markup/markup-content';
import { toScreenPoint } from '@/lib/viewport/viewport';
import { openTestPreview } from '@/tests/support/open-test-preview';
import {
  A0_SIZE,
  createFilledFormPdf,
  createLandmarkPdf,
  createLargeSheetPdf,
  getLandmark,
  SMALL_TEXT_SIZE,
} from '@/tests/support/test-pages';

const VIEW_CENTER = { x: 195, y: 400 };
const LANDMARK_COLOR = '#00FF00';
const ROTATIONS = [0, 90, 180, 270];

function openOnPdf(context, bytes, path = '/jobs/job-1/markup/markup-1?documentId=plan&pageIndex=0') {
  const plan = buildDocument({ id: 'plan', kind: 'plan' });
  return openTestPreview(context, {
    path,
    records: [buildJobRecord({ documents: [plan] })],
    files: { [plan.localUri]: bytes },
    profile: { techName: 'Sam Ortiz' },
  });
}

/** Waits until the fit button shows `zoom`, which it does when the gesture's viewport is committed. */
function waitForZoom(preview, zoom) {
  return preview.getControl(`Fit to screen, zoom ${zoom}`).waitFor();
}

function waitForPageImages(preview) {
  return preview.page
    .getByTestId('page-viewport')
    .locator('img')
    .evaluateAll((images) => Promise.all(images.map((image) => image.decode())));
}

async function dragOnPage(preview, pageSize, start, end) {
  const viewport = await readViewport(preview.page, pageSize);
  await preview.touch.drag(toScreenPoint(viewport, start), toScreenPoint(viewport, end), 4);
}

async function saveMarkup(preview, markupId = 'markup-1') {
  await preview.tapControl('Save');
  await preview.page.getByTestId('page-viewport').waitFor({ state: 'hidden' });
  const markup = listMarkups(await preview.readRecord('job-1')).find(({ id }) => id === markupId);
  const json = new TextDecoder().decode(await preview.readFile(markup.annotationsUri));
  const image = await readImagePixels(await preview.readFile(markup.flattenedImage.uri));
  return { markup, image, annotations: markupContentSchema.parse(JSON.parse(json)).annotations };
}

async function exportImages(preview) {
  await preview.relaunch('/jobs/job-1/sign');
  await signAndGenerate(preview);
  const { pages } = await readPdf((await preview.downloadSharedPdf()).bytes);
  return pages.flatMap((page) => page.images);
}

/** The bounds, in page units, of the pixels inside `searchRect` that have the colour. */
function findColorBounds(image, pageSize, color, searchRect = { x: 0, y: 0, ...pageSize }) {
  const density = image.width / pageSize.width;
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let y = Math.floor(searchRect.y * density); y < (searchRect.y + searchRect.height) * density; y += 1) {
    for (
      let x = Math.floor(searchRect.x * density);
      x < (searchRect.x + searchRect.width) * density;
      x += 1
    ) {
      if (!isColorNear(image.getColor({ x, y }), color, 70)) continue;
      bounds.left = Math.min(bounds.left, x / density);
      bounds.top = Math.min(bounds.top, y / density);
      bounds.right = Math.max(bounds.right, (x + 1) / density);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / density);
    }
  }
  return bounds;
}

/** Counts the dark strokes along a row of pixels. */
function countStrokes(image, start, width) {
  const isDark = (offset) => Math.max(...image.getColor({ x: start.x + offset, y: start.y })) < 170;
  return Array.from({ length: Math.ceil(width) }).filter((_, offset) => isDark(offset) && !isDark(offset - 1))
    .length;
}

function assertNear(actual, expected, tolerance, description) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${description}: ${actual} is not within ${tolerance} of ${expected}`,
  );
}

test('marks drawn by touch while zoomed are at the same pixels of the flattened image', async (context) => {
  const { pageSize } = getLandmark(0);
  const preview = await openOnPdf(context, await createLandmarkPdf([0]));
  await readViewport(preview.page, pageSize);
  await preview.touch.pinch(VIEW_CENTER, 60, 180);
  await waitForZoom(preview, '300%');
  const [start, end] = [
    { x: 290, y: 200 },
    { x: 440, y: 350 },
  ];

  await dragOnPage(preview, pageSize, start, end);

  const bounds = findColorBounds((await saveMarkup(preview)).image, pageSize, INK_COLORS.red);
  const expected = { left: start.x, top: start.y, right: end.x, bottom: end.y };
  for (const side of Object.keys(expected)) assertNear(bounds[side], expected[side], 2, side);
});

test('field fault: saving while zoomed keeps the pins in all four corners', async (context) => {
  const { pageSize } = getLandmark(0);
  const preview = await openOnPdf(context, await createLandmarkPdf([0]));
  await preview.tapControl('Pin');
  for (const y of [90, 520]) for (const x of [40, 680]) await tapPagePoint(preview, { x, y }, pageSize);
  await preview.touch.pinch(VIEW_CENTER, 40, 200);
  await waitForZoom(preview, '500%');

  const { image, annotations } = await saveMarkup(preview);

  const isDrawn = (pin) =>
    findColorBounds(image, pageSize, pin.color, getAnnotationFrame(pin)).left < Infinity;
  assert.deepEqual(annotations.map(isDrawn), [true, true, true, true]);
});

/** Saves one markup for each of ROTATIONS, with a pin on the landmark of its page. Resolves to the pins. */
async function pinLandmarks(preview) {
  const pins = [];
  for (const [pageIndex, rotation] of ROTATIONS.entries()) {
    const { pageSize, point } = getLandmark(rotation);
    await preview.relaunch(`/jobs/job-1/markup/markup-${pageIndex}?documentId=plan&pageIndex=${pageIndex}`);
    await preview.tapControl('Pin');
    await tapPagePoint(preview, point, pageSize);
    pins.push(...(await saveMarkup(preview, `markup-${pageIndex}`)).annotations);
  }
  return pins;
}

/** Asserts that the tip of `pin` is at the centre of the landmark, within 0.1% of the page's long side. */
function assertPinOnLandmark(findBounds, pin, rotation) {
  const { pageSize } = getLandmark(rotation);
  const tolerance = Math.max(pageSize.width, pageSize.height) / 1000;
  const disc = findBounds(LANDMARK_COLOR);
  const head = findBounds(pin.color);
  // The pin hides the top of the disc, and its white outline hides its own tip and half a point of its top.
  const discRadius = (disc.right - disc.left) / 2;
  const tipY = head.top + getAnnotationFrame(pin).height - pin.scale / 2;
  assertNear((head.left + head.right) / 2, disc.left + discRadius, tolerance, `x at ${rotation}°`);
  assertNear(tipY, disc.bottom - discRadius, tolerance, `y at ${rotation}°`);
}

test('field fault: a pin on a rotated and cropped page is on its landmark after reopening', async (context) => {
  const preview = await openOnPdf(context, await createLandmarkPdf(ROTATIONS), '/');
  const pins = await pinLandmarks(preview);

  for (const [index, rotation] of ROTATIONS.entries()) {
    const { pageSize, point } = getLandmark(rotation);
    await preview.relaunch(`/jobs/job-1/markup/markup-${index}`);
    const center = toScreenPoint(await readViewport(preview.page, pageSize), point);
    await preview.touch.pinch(center, 40, 120);
    await waitForZoom(preview, '300%');
    await waitForPageImages(preview);

    const viewport = await readViewport(preview.page, pageSize);
    const screenshot = await readImagePixels(await preview.page.screenshot());
    // The window measured in page units, so that the bounds are too.
    const windowSize = { width: preview.page.viewportSize().width / viewport.zoomScale };
    const { x, y } = toScreenPoint(viewport, point);
    const searchRect = getCenteredRect({ x: x / viewport.zoomScale, y: y / viewport.zoomScale }, 150);
    assertPinOnLandmark(
      (color) => findColorBounds(screenshot, windowSize, color, searchRect),
      pins[index],
      rotation,
    );
  }
});

test('field fault: a pin on a rotated and cropped page is on its landmark in the PDF', async (context) => {
  const preview = await openOnPdf(context, await createLandmarkPdf(ROTATIONS), '/');
  const pins = await pinLandmarks(preview);

  const images = await exportImages(preview);

  const sizes = listMarkups(await preview.readRecord('job-1')).map(({ flattenedImage }) => flattenedImage);
  const sheets = images.filter((image) =>
    sizes.some(({ width, height }) => width === image.width && height === image.height),
  );
  assert.equal(sheets.length, ROTATIONS.length);
  for (const [index, rotation] of ROTATIONS.entries()) {
    const { pageSize, point } = getLandmark(rotation);
    const searchRect = getCenteredRect(point, 150);
    assertPinOnLandmark(
      (color) => findColorBounds(sheets[index], pageSize, color, searchRect),
      pins[index],
      rotation,
    );
  }
});

test('field fault: 6 pt text on an A0 sheet is sharp at full zoom', async (context) => {
  const textPoint = { x: 1677, y: 1192 };
  const preview = await openOnPdf(context, await createLargeSheetPdf([textPoint]));
  const center = toScreenPoint(await readViewport(preview.page, A0_SIZE), { x: 1685, y: 1192 });
  await preview.touch.pinch(center, 30, 300);
  await waitForZoom(preview, '1,000%');
  await preview.touch.pinch(center, 30, 300);
  await waitForZoom(preview, '5,406%');

  // The region for the final viewport is exactly as wide as the window.
  await preview.page.waitForFunction(() => {
    const image = [...document.querySelectorAll('[data-testid="page-viewport"] img')].at(-1);
    return image.complete && Math.abs(image.getBoundingClientRect().width - innerWidth) < 1;
  });

  const start = toScreenPoint(await readViewport(preview.page, A0_SIZE), textPoint);
  const screenshot = await readImagePixels(await preview.page.screenshot({ scale: 'css' }));
  assert.equal(countStrokes(screenshot, start, 120), 10);
});

test('field fault: 6 pt text beside distant marks on an A0 sheet is readable in the PDF', async (context) => {
  const textPoints = [
    { x: 400, y: 500 },
    { x: 2900, y: 2000 },
  ];
  const preview = await openOnPdf(context, await createLargeSheetPdf(textPoints));
  await preview.tapControl('Pin');
  for (const { x, y } of textPoints) await tapPagePoint(preview, { x, y: y - 30 }, A0_SIZE);
  const { markup, annotations } = await saveMarkup(preview);

  const images = await exportImages(preview);

  const closeUps = images.filter(({ width }) => markup.closeUpImages.some((image) => image.width === width));
  const regions = getCloseUpRegions({ type: 'pdf', size: A0_SIZE }, annotations);
  assert.equal(closeUps.length, 2);
  for (const [index, { x, y }] of textPoints.entries()) {
    const region = regions[index];
    const density = closeUps[index].width / region.width;
    assert.ok(
      (SMALL_TEXT_SIZE * closeUps[index].bounds.width) / region.width >= 4.5,
      'the text prints under 4.5 pt',
    );
    assert.equal(
      countStrokes(
        closeUps[index],
        { x: (x - region.x) * density, y: (y - region.y) * density },
        20 * density,
      ),
      10,
    );
  }
});

test('field fault: the viewer shows the values of a filled-in form', async (context) => {
  const pageSize = { width: 612, height: 792 };
  const preview = await openOnPdf(context, await createFilledFormPdf(), '/jobs/job-1/viewer?documentId=plan');
  const viewport = await readViewport(preview.page, pageSize);
  await waitForPageImages(preview);

  const screenshot = await readImagePixels(await preview.page.screenshot({ scale: 'css' }));

  assert.ok(
    countStrokes(screenshot, toScreenPoint(viewport, { x: 72, y: 164 }), 460 * viewport.zoomScale) > 15,
  );
});
