import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildPin, buildPolyline, buildShape } from '@/dev/annotation-builders';
import { containsPoint, inflateRect } from '@/lib/geometry/rects';
import {
  getCloseUpRegions,
  getPrintScale,
  MAX_CLOSE_UP_COUNT,
  shrinkLocations,
} from '@/lib/markup-storage/close-up-regions';

const A0_PAGE = { type: 'pdf', size: { width: 3370, height: 2384 } } as const;
const LETTER_PAGE = { type: 'pdf', size: { width: 612, height: 792 } } as const;

const buildPins = (...positions) => positions.map(([x, y]) => buildPin({ position: { x, y } }));

/** Whether a drawing's 6 pt text prints at 4.5 pt or more in a close-up of `region`. */
const isReadable = (region) => 6 * getPrintScale(region) >= 4.5;

test('a markup without annotations has no close-up', () => {
  assert.deepEqual(getCloseUpRegions(A0_PAGE, []), []);
});

test('annotations that cover less than a third of a page get one close-up', () => {
  assert.equal(getCloseUpRegions(LETTER_PAGE, buildPins([100, 100], [300, 300])).length, 1);
});

test('annotations that cover more than a third of a readable page get none', () => {
  const shape = buildShape({ rect: { x: 50, y: 50, width: 450, height: 450 } });

  assert.deepEqual(getCloseUpRegions(LETTER_PAGE, [shape]), []);
});

test('two distant clusters on an A0 sheet get a readable close-up each', () => {
  const regions = getCloseUpRegions(A0_PAGE, buildPins([200, 200], [600, 500], [3000, 2000], [3200, 2200]));

  assert.deepEqual(regions.map(isReadable), [true, true]);
});

test('two pins at opposite ends of one row get a readable close-up each', () => {
  const regions = getCloseUpRegions(A0_PAGE, buildPins([200, 800], [3000, 800]));

  assert.deepEqual(regions.map(isReadable), [true, true]);
});

test('close-ups are ordered from top to bottom', () => {
  const [first, second] = getCloseUpRegions(A0_PAGE, buildPins([200, 2000], [3000, 200]));

  assert.ok(first.y < second.y);
});

test('a row of pins that is a little too long for one close-up is not split', () => {
  const pins = buildPins(...Array.from({ length: 12 }, (_, index) => [500 + index * 60, 800]));

  assert.equal(getCloseUpRegions(A0_PAGE, pins).length, 1);
});

test('a cable run across the sheet does not enlarge the close-up region of a pin', () => {
  const run = buildPolyline({
    type: 'cable_run',
    points: [
      { x: 100, y: 100 },
      { x: 3200, y: 2200 },
    ],
  });

  const regions = getCloseUpRegions(A0_PAGE, [run, ...buildPins([3200, 2200])]);

  assert.deepEqual(regions.map(isReadable), [true]);
});

test('pins that were placed on the fitted sheet still get readable surroundings', () => {
  const regions = getCloseUpRegions(A0_PAGE, [buildPin({ position: { x: 1500, y: 1200 }, scale: 9 })]);

  assert.deepEqual(regions.map(isReadable), [true]);
});

/** Asserts `isSatisfied(regions, pins)` for seeded sets of up to 60 pins on an A0 sheet. */
function assertForAnyPins(isSatisfied) {
  const positions = fc.array(fc.tuple(fc.nat(3370), fc.nat(2384)), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(positions, (pinPositions) => {
    const pins = buildPins(...pinPositions);
    return isSatisfied(getCloseUpRegions(A0_PAGE, pins), pins);
  });
  fc.assert(property, { seed: 1 });
}

test('there are at most MAX_CLOSE_UP_COUNT close-ups', () => {
  assertForAnyPins((regions) => regions.length <= MAX_CLOSE_UP_COUNT);
});

test('every close-up lies inside the page', () => {
  assertForAnyPins((regions) =>
    regions.every(
      ({ x, y, width, height }) => x >= 0 && y >= 0 && x + width <= 3370.001 && y + height <= 2384.001,
    ),
  );
});

test('every pin lies inside a close-up', () => {
  assertForAnyPins((regions, pins) =>
    pins.every(({ position }) =>
      regions.some((region) => containsPoint(inflateRect(region, 0.001), position)),
    ),
  );
});

test('shrinkLocations limits a pin to the size that it had on the screen', () => {
  const [pin] = shrinkLocations([buildPin({ scale: 9 })], { x: 0, y: 0, width: 490, height: 300 });

  assert.equal(pin.scale, 1);
});

test('shrinkLocations leaves a shape as it was drawn', () => {
  const shapes = [buildShape({ scale: 9 })];

  assert.deepEqual(shrinkLocations(shapes, { x: 0, y: 0, width: 490, height: 300 }), shapes);
});
