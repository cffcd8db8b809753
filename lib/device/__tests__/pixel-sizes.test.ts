import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clampToPixels, getHalvedSizes, scaleDownToFit } from '@/lib/device/pixel-sizes';

const MAX_SIZE = { width: 1600, height: 1600 };

test('scaleDownToFit fits the longer side', () => {
  assert.deepEqual(scaleDownToFit({ width: 3000, height: 4000 }, MAX_SIZE), { width: 1200, height: 1600 });
});

test('scaleDownToFit does not enlarge', () => {
  assert.deepEqual(scaleDownToFit({ width: 640, height: 480 }, MAX_SIZE), { width: 640, height: 480 });
});

test('scaleDownToFit keeps one pixel of a very thin image', () => {
  assert.deepEqual(scaleDownToFit({ width: 16_000, height: 1 }, MAX_SIZE), { width: 1600, height: 1 });
});

test('clampToPixels cuts a fractional rect at the edges of the image', () => {
  const rect = { x: -4.2, y: 90.6, width: 50, height: 50 };

  assert.deepEqual(clampToPixels(rect, { width: 100, height: 100 }), { x: 0, y: 91, width: 46, height: 9 });
});

test('getHalvedSizes stops when one more step reaches the output size', () => {
  assert.deepEqual(getHalvedSizes({ width: 4000, height: 3000 }, { width: 600, height: 450 }), [
    { width: 2000, height: 1500 },
    { width: 1000, height: 750 },
  ]);
});
