import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStrokeRecorder } from '@/lib/signature/stroke-recorder';

test('the centre of the pad is the same point at any pad size', () => {
  const portraitStroke = createStrokeRecorder().addPoint({ x: 150, y: 75 }, 300);
  const landscapeStroke = createStrokeRecorder().addPoint({ x: 240, y: 120 }, 480);

  assert.deepEqual([portraitStroke, landscapeStroke], [[{ x: 300, y: 150 }], [{ x: 300, y: 150 }]]);
});

test('a point outside the pad moves to its edge', () => {
  assert.deepEqual(createStrokeRecorder().addPoint({ x: 700, y: -20 }, 600), [{ x: 600, y: 0 }]);
});

test('a resting finger adds one point', () => {
  const recorder = createStrokeRecorder();

  for (let index = 0; index < 30; index += 1) recorder.addPoint({ x: 10, y: 10 }, 600);

  assert.equal(recorder.finishStroke().length, 1);
});

test('finishStroke starts an empty stroke', () => {
  const recorder = createStrokeRecorder();
  recorder.addPoint({ x: 10, y: 10 }, 600);

  recorder.finishStroke();

  assert.deepEqual(recorder.finishStroke(), []);
});
