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

test('two distant clusters on an A0 sheet get a close-up each, where 6 pt text prints at 4.5 pt or more', () => {
  const regions = getCloseUpRegions(A0_PAGE, buildPins([200, 200], [600, 500], [3000, 2000], [3200, 2200]));

  assert.deepEqual(
    regions.map((region) => 6 * getPrintScale(region) >= 4.5),
    [true, true],
  );
});

test('a row of pins that is a little too long for one close-up is not split', () => {
  const pins = buildPins(...Array.from({ length: 12 }, (_, index) => [500 + index * 60, 800]));

  assert.equal(getCloseUpRegions(A0_PAGE, pins).length, 1);
});

test('a cable run across the sheet does not dilute the close-up of a pin', () => {
  const run = buildPolyline({
    type: 'cable_run',
    points: [
      { x: 100, y: 100 },
      { x: 3200, y: 2200 },
    ],
  });

  const regions = getCloseUpRegions(A0_PAGE, [run, ...buildPins([3200, 2200])]);

  assert.deepEqual(
    regions.map((region) => 6 * getPrintScale(region) >= 4.5),
    [true],
  );
});

test('pins that were placed on the fitted sheet still get readable surroundings', () => {
  const regions = getCloseUpRegions(A0_PAGE, [buildPin({ position: { x: 1500, y: 1200 }, scale: 9 })]);

  assert.ok(6 * getPrintScale(regions[0]) >= 4.5);
});

test('close-ups stay on the page, are few, and hold every pin', () => {
  const positions = fc.array(fc.tuple(fc.nat(3370), fc.nat(2384)), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(positions, (pinPositions) => {
      const pins = buildPins(...pinPositions);

      const regions = getCloseUpRegions(A0_PAGE, pins);

      assert.ok(regions.length <= MAX_CLOSE_UP_COUNT);
      assert.ok(
        regions.every(
          ({ x, y, width, height }) => x >= 0 && y >= 0 && x + width <= 3370.001 && y + height <= 2384.001,
        ),
      );
      assert.ok(
        pins.every(({ position }) =>
          regions.some((region) => containsPoint(inflateRect(region, 0.001), position)),
        ),
      );
    }),
    { seed: 1 },
  );
});

test('a close-up shrinks a pin that was placed on the fitted sheet, and leaves a shape as drawn', () => {
  const annotations = [buildPin({ scale: 9 }), buildShape({ scale: 9 })];

  const shrunk = shrinkLocations(annotations, { x: 0, y: 0, width: 490, height: 300 });

  assert.deepEqual(
    shrunk.map(({ scale }) => scale),
    [1, 9],
  );
});
