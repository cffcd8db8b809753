import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDevice, buildPolyline } from '@/dev/annotation-builders';
import { setCalibration } from '@/lib/markup/annotation-edits';
import { cancelTool, finishTool, selectAnnotation, undo } from '@/lib/markup/editor-actions';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';

import { createEditor, toPoint, type Coordinates } from './editor-driver';

function startRun(taps: Coordinates[], annotations = []) {
  const editor = createEditor({ annotations });
  editor.activateTool('cable_run');
  editor.tap(...taps);
  return editor;
}

function calibratePage(editor: ReturnType<typeof createEditor>, lengthMeters: number) {
  editor.activateTool('calibration');
  editor.tap([100, 700], [200, 700]);
  const { start, end } = editor.request;
  editor.apply((state) => setCalibration(state, { start, end, lengthMeters, unitSystem: 'metric' }));
}

test('a run snaps to right angles', () => {
  const editor = startRun([
    [100, 100],
    [300, 106],
    [295, 400],
  ]);

  editor.apply(finishTool);

  assert.deepEqual(
    editor.annotations[0].points,
    [
      [100, 100],
      [300, 100],
      [300, 400],
    ].map(toPoint),
  );
});

test('a run that snaps to devices names them in the summary', () => {
  const rack = buildDevice({ deviceType: 'rack', label: 'RK-01', position: { x: 100, y: 100 } });
  const drop = buildDevice({ label: 'D-01', position: { x: 400, y: 300 } });
  const editor = startRun(
    [
      [108, 95],
      [392, 310],
    ],
    [rack, drop],
  );

  editor.apply(finishTool);

  const { startLabel, endLabel } = summarizeMarkup(editor.content).cableRuns[0];
  assert.deepEqual([startLabel, endLabel], ['RK-01', 'D-01']);
});

test('a long first drag picks both ends of a segment', () => {
  const editor = startRun([]);

  editor.drag([100, 100], [300, 100]);

  assert.deepEqual(
    editor.state.toolState.annotation.points,
    [
      [100, 100],
      [300, 100],
    ].map(toPoint),
  );
});

test('a pinch between two points keeps the points', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
  ]);

  editor.press([500, 500]);
  editor.send({ type: 'cancel' });

  assert.equal(editor.state.toolState.annotation.points.length, 2);
});

test('undo takes back the last point of an unfinished run', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
    [300, 300],
  ]);

  editor.apply(undo);

  assert.deepEqual(
    editor.state.toolState.annotation.points,
    [
      [100, 100],
      [300, 100],
    ].map(toPoint),
  );
});

test('a cancelled run adds no undo step', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
  ]);

  editor.apply(cancelTool);

  assert.deepEqual(editor.state.history.undoStack, []);
});

test('changing tools finishes the run', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
  ]);

  editor.activateTool('pen');

  assert.equal(editor.annotations[0].type, 'cable_run');
});

test('a single point is not a run', () => {
  const editor = startRun([
    [100, 100],
    [101, 100],
  ]);

  editor.apply(finishTool);

  assert.deepEqual(editor.annotations, []);
});

test('a moved vertex squares up with both of its neighbours', () => {
  const run = buildPolyline({
    type: 'cable_run',
    points: [
      [100, 100],
      [250, 200],
      [400, 300],
    ].map(toPoint),
  });
  const editor = createEditor({ annotations: [run] });
  editor.apply((state) => selectAnnotation(state, run.id));

  editor.drag([250, 200], [394, 107]);

  assert.deepEqual(editor.annotations[0].points[1], { x: 400, y: 100 });
});

test('a run follows the device that it ends on', () => {
  const run = buildPolyline({
    type: 'cable_run',
    points: [
      [100, 100],
      [300, 100],
    ].map(toPoint),
  });
  const editor = createEditor({ annotations: [run, buildDevice({ position: { x: 300, y: 100 } })] });
  editor.activateTool('device');

  editor.drag([300, 100], [340, 160]);

  assert.deepEqual(editor.annotations[0].points[1], { x: 340, y: 160 });
});

test('a run has no length without a calibration', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
  ]);

  editor.apply(finishTool);

  assert.equal(summarizeMarkup(editor.content).cableRuns[0].lengthMeters, undefined);
});

test('the length of a run follows the latest calibration', () => {
  const editor = startRun([
    [100, 100],
    [300, 100],
    [300, 200],
  ]);

  calibratePage(editor, 5);
  calibratePage(editor, 2);

  assert.equal(summarizeMarkup(editor.content).cableRuns[0].lengthMeters, 6);
});
