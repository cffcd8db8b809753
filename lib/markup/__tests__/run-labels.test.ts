import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPolyline } from '@/dev/annotation-builders';
import { layOutRunLabels } from '@/lib/markup/run-labels';

import { toPoint, type Coordinates } from './editor-driver';

const CALIBRATION = { start: { x: 0, y: 0 }, end: { x: 100, y: 0 }, lengthMeters: 1, unitSystem: 'metric' };

function buildRun(...vertices: Coordinates[]) {
  return buildPolyline({ type: 'cable_run', points: vertices.map(toPoint) });
}

function getLastLabelCenter(runs) {
  const { x, y } = layOutRunLabels(runs, CALIBRATION).at(-1);
  return { x, y };
}

test('the label of a run is in the middle of its longest segment', () => {
  const run = buildRun([0, 0], [0, 200], [600, 200]);

  assert.deepEqual(getLastLabelCenter([run]), { x: 300, y: 200 });
});

test('a run that shares its longest segment with another is labelled on a segment of its own', () => {
  const runs = [buildRun([0, 0], [600, 0]), buildRun([0, 0], [620, 0], [620, 200])];

  assert.deepEqual(getLastLabelCenter(runs), { x: 620, y: 100 });
});

test('the labels of two straight runs that cross do not overlap', () => {
  const runs = [buildRun([0, 300], [600, 300]), buildRun([300, 0], [300, 600])];

  assert.deepEqual(getLastLabelCenter(runs), { x: 300, y: 150 });
});

test('a run has no label without a calibration', () => {
  assert.deepEqual(layOutRunLabels([buildRun([0, 0], [600, 0])], undefined), []);
});
