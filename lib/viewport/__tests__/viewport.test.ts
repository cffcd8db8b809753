import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getRectCenter } from '@/lib/geometry/rects';
import { getDetailRegion } from '@/lib/viewport/detail-region';
import { createViewportFrame, toPagePoint, toScreenPoint, toScreenRect } from '@/lib/viewport/viewport';
import {
  clampViewport,
  createViewportBounds,
  getDoubleTapViewport,
  getFocusViewport,
  getRevealViewport,
  resizeViewport,
  zoomAboutCenter,
} from '@/lib/viewport/viewport-bounds';

const A0_SIZE = { width: 3370, height: 2384 };
const VIEW_SIZE = { width: 390, height: 600 };
const A0_PAGE = { type: 'pdf', uri: 'file:///plan.pdf', pageIndex: 0, size: A0_SIZE } as const;
const bounds = createViewportBounds(A0_SIZE, VIEW_SIZE, 6);

const coordinate = fc.double({ min: -20_000, max: 20_000, noNaN: true });
const viewports = fc.record({
  zoomScale: fc.double({ min: bounds.fitted.zoomScale, max: 6, noNaN: true }),
  offsetX: coordinate,
  offsetY: coordinate,
});

function assertPointsNear(actual, expected) {
  assert.ok(
    Math.hypot(actual.x - expected.x, actual.y - expected.y) < 1e-6,
    `${JSON.stringify(actual)} is not ${JSON.stringify(expected)}`,
  );
}

test('screen and page coordinates round-trip', () => {
  fc.assert(
    fc.property(viewports, fc.record({ x: coordinate, y: coordinate }), (viewport, point) => {
      assertPointsNear(toPagePoint(viewport, toScreenPoint(viewport, point)), point);
      assertPointsNear(toScreenPoint(viewport, toPagePoint(viewport, point)), point);
    }),
    { seed: 1 },
  );
});

test('a clamped viewport keeps the page under the centre of the view', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const { x, y } = toPagePoint(clampViewport(viewport, bounds), { x: 195, y: 300 });
      return x >= 0 && x <= A0_SIZE.width && y >= 0 && y <= A0_SIZE.height;
    }),
    { seed: 1 },
  );
});

test('the edge of a zoomed page can be panned 30% into the view', () => {
  const viewport = clampViewport({ zoomScale: 1, offsetX: 5000, offsetY: 0 }, bounds);

  assert.equal(viewport.offsetX, 0.3 * VIEW_SIZE.width);
});

test('the fitted page is centred above the bottom inset', () => {
  const { fitted } = createViewportBounds(A0_SIZE, VIEW_SIZE, 6, 100);

  assertPointsNear(getRectCenter(toScreenRect(fitted, { x: 0, y: 0, ...A0_SIZE })), { x: 195, y: 250 });
});

test('double taps zoom in by steps, then fit the page', () => {
  const zoomRatios = [];
  let viewport = bounds.fitted;
  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    viewport = getDoubleTapViewport(viewport, { x: 195, y: 300 }, bounds);
    zoomRatios.push(Math.floor(viewport.zoomScale / bounds.fitted.zoomScale));
  }

  assert.deepEqual(zoomRatios, [2, 6, 15, 1]);
});

test('getFocusViewport centres the rect', () => {
  const viewport = getFocusViewport({ x: 2000, y: 900, width: 20, height: 20 }, bounds);

  assertPointsNear(toScreenPoint(viewport, { x: 2010, y: 910 }), { x: 195, y: 300 });
});

test('getFocusViewport zooms to a small rect by a quarter of maxZoomScale', () => {
  assert.equal(getFocusViewport({ x: 2000, y: 900, width: 20, height: 20 }, bounds).zoomScale, 1.5);
});

test('getRevealViewport pans a rect above the keyboard', () => {
  const rect = { x: 1600, y: 2300, width: 200, height: 80 };

  const { y, height } = toScreenRect(getRevealViewport(bounds.fitted, rect, 250, bounds), rect);

  assert.ok(y + height < 250);
});

test('getRevealViewport leaves a visible rect where it is', () => {
  const rect = { x: 1600, y: 100, width: 200, height: 80 };

  assert.deepEqual(getRevealViewport(bounds.fitted, rect, 400, bounds), bounds.fitted);
});

test('rotating keeps the page point at the centre of the view', () => {
  const viewport = getFocusViewport({ x: 2000, y: 900, width: 20, height: 20 }, bounds);

  const rotated = resizeViewport(
    viewport,
    bounds,
    createViewportBounds(A0_SIZE, { width: 800, height: 300 }, 6),
  );

  assertPointsNear(toPagePoint(rotated, { x: 400, y: 150 }), { x: 2010, y: 910 });
});

test('rotating fits a fitted page again', () => {
  const landscapeBounds = createViewportBounds(A0_SIZE, { width: 800, height: 300 }, 6);

  assert.equal(resizeViewport(landscapeBounds.fitted, landscapeBounds, bounds), bounds.fitted);
});

test('a change of only the view height keeps a zoomed viewport', () => {
  const viewport = { zoomScale: 1, offsetX: -1000, offsetY: -500 };
  const shorterBounds = createViewportBounds(A0_SIZE, { ...VIEW_SIZE, height: 500 }, 6);

  assert.deepEqual(resizeViewport(viewport, bounds, shorterBounds), viewport);
});

test('a fitted page needs no detail region', () => {
  assert.equal(getDetailRegion(A0_PAGE, createViewportFrame(bounds.fitted, VIEW_SIZE), 3), undefined);
});

test('at full zoom the detail region has one pixel for each screen pixel', () => {
  const frame = createViewportFrame(zoomAboutCenter(bounds.fitted, 1000, bounds), VIEW_SIZE);

  const { rect, pixelDensity } = getDetailRegion(A0_PAGE, frame, 3);

  assert.equal(Math.round(rect.width * pixelDensity), 390 * 3);
});

test('the detail region stops at the edge of the page', () => {
  const frame = createViewportFrame({ zoomScale: 2, offsetX: 100, offsetY: 50 }, VIEW_SIZE);

  assert.deepEqual(getDetailRegion(A0_PAGE, frame, 3).rect, { x: 0, y: 0, width: 145, height: 275 });
});

test('an image that its base image holds in full needs no detail region', () => {
  const page = { ...A0_PAGE, type: 'image', size: { width: 1600, height: 1200 } } as const;

  assert.equal(
    getDetailRegion(page, createViewportFrame({ zoomScale: 2, offsetX: 0, offsetY: 0 }, VIEW_SIZE), 3),
    undefined,
  );
});
