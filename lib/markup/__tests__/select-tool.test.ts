import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INK_COLORS } from '@/constants/theme';
import { buildDevice, buildPin, buildPolyline, buildShape, buildText } from '@/dev/annotation-builders';
import type { Annotation } from '@/lib/markup/annotation';
import { duplicateAnnotation } from '@/lib/markup/annotation-edits';
import { changeStyle, rotateSelectedDevice, selectAnnotation } from '@/lib/markup/editor-actions';
import { getHandles } from '@/lib/markup/handles';
import { findAnnotationAt } from '@/lib/markup/hit-test';

import { createEditor, NO_LOCATIONS } from './editor-driver';

function createEditorWithSelection(selected: Annotation, ...others: Annotation[]) {
  const editor = createEditor({ annotations: [selected, ...others] });
  editor.apply((state) => selectAnnotation(state, selected.id));
  return editor;
}

function dragHandleBy(
  editor: ReturnType<typeof createEditor>,
  handleIndex: number,
  deltaX: number,
  deltaY: number,
) {
  const { x, y } = getHandles(editor.annotations[0], editor.scale)[handleIndex].position;
  editor.drag([x, y], [x + deltaX, y + deltaY]);
}

test('a tap 20 points from a line selects it', () => {
  const arrow = buildPolyline();
  assert.equal(findAnnotationAt([arrow], { x: 200, y: 120 }, 1), arrow);
});

test('the tolerance shrinks on the page as the zoom grows', () => {
  assert.equal(findAnnotationAt([buildPolyline()], { x: 200, y: 120 }, 0.25), undefined);
});

test('the inside of an unfilled shape does not select it', () => {
  assert.equal(findAnnotationAt([buildShape()], { x: 200, y: 200 }, 1), undefined);
});

test('the corner of its bounds does not select an ellipse', () => {
  assert.equal(findAnnotationAt([buildShape({ type: 'ellipse' })], { x: 100, y: 100 }, 1), undefined);
});

test('the smaller of two overlapping annotations is selected', () => {
  const shortArrow = buildPolyline({
    points: [
      { x: 150, y: 100 },
      { x: 200, y: 100 },
    ],
  });
  assert.equal(findAnnotationAt([shortArrow, buildShape()], { x: 170, y: 100 }, 1), shortArrow);
});

test('the topmost of two equal annotations is selected', () => {
  const topShape = buildShape();
  assert.equal(findAnnotationAt([buildShape(), topShape], { x: 170, y: 100 }, 1), topShape);
});

test('a line under the finger wins over a smaller mark nearby', () => {
  const arrow = buildPolyline();
  const device = buildDevice({ position: { x: 200, y: 130 } });
  assert.equal(findAnnotationAt([arrow, device], { x: 200, y: 100 }, 1), arrow);
});

test('a pointer on an unselected annotation is left to pan', () => {
  assert.equal(createEditor({ annotations: [buildShape()] }).press([200, 100]), false);
});

test('a tap on empty space clears the selection', () => {
  const editor = createEditorWithSelection(buildShape());

  editor.tap([700, 700]);

  assert.equal(editor.state.selectedId, undefined);
});

test('a tap on a pin inside the selected shape selects the pin', () => {
  const pin = buildPin({ position: { x: 200, y: 220 } });
  const editor = createEditorWithSelection(buildShape(), pin);

  editor.tap([200, 200]);

  assert.equal(editor.state.selectedId, pin.id);
});

test('a second tap on selected text edits it', () => {
  const editor = createEditor({ annotations: [buildText()] });

  editor.tap([150, 112], [150, 112]);

  assert.equal(editor.request.type, 'edit_text');
});

test('dragging the selection moves it as one undo step', () => {
  const editor = createEditorWithSelection(buildShape());

  editor.drag([200, 200], [220, 210], [250, 230]);

  assert.deepEqual(editor.annotations[0].rect, { x: 150, y: 130, width: 200, height: 200 });
  assert.equal(editor.state.history.undoStack.length, 1);
});

test('a drag that returns to its start adds no undo step', () => {
  const editor = createEditorWithSelection(buildShape());

  editor.drag([200, 200], [250, 230], [200, 200]);

  assert.deepEqual(editor.state.history.undoStack, []);
});

test('an annotation cannot be dragged off the page', () => {
  const editor = createEditorWithSelection(buildShape());

  editor.drag([200, 200], [-500, -500]);

  assert.deepEqual(editor.annotations[0].rect, { x: 0, y: 0, width: 200, height: 200 });
});

test('a corner handle resizes a shape about the opposite corner', () => {
  const editor = createEditorWithSelection(buildShape());

  dragHandleBy(editor, 2, 50, -100);

  assert.deepEqual(editor.annotations[0].rect, { x: 100, y: 100, width: 250, height: 100 });
});

test('a corner handle stretches a pen stroke', () => {
  const points = [
    { x: 100, y: 100 },
    { x: 150, y: 200 },
    { x: 200, y: 100 },
  ];
  const editor = createEditorWithSelection(buildPolyline({ type: 'pen', points }));

  dragHandleBy(editor, 2, 100, 0);

  assert.deepEqual(
    editor.annotations[0].points.map(({ x }) => x),
    [100, 200, 300],
  );
});

test('a corner handle enlarges text', () => {
  const editor = createEditorWithSelection(buildText());

  dragHandleBy(editor, 2, 120, 28);

  assert.ok(editor.annotations[0].scale > 1.8);
});

test('the end of an arrow moves by its handle', () => {
  const editor = createEditorWithSelection(buildPolyline());

  dragHandleBy(editor, 1, 0, 80);

  assert.deepEqual(editor.annotations[0].points, [
    { x: 100, y: 100 },
    { x: 300, y: 180 },
  ]);
});

test('a camera turns to face its rotation handle', () => {
  const editor = createEditorWithSelection(buildDevice({ deviceType: 'fixed_camera' }));

  dragHandleBy(editor, 0, -48, -60);

  assert.equal(editor.annotations[0].rotation, 270);
});

test('the Rotate button turns a device to the next multiple of 45 degrees', () => {
  const editor = createEditorWithSelection(buildDevice({ deviceType: 'speaker', rotation: 330 }));

  editor.apply(rotateSelectedDevice);

  assert.equal(editor.annotations[0].rotation, 0);
});

test('a data drop has no rotation handle', () => {
  assert.deepEqual(getHandles(buildDevice(), 1), []);
});

test('a colour change restyles the selection and not the tool', () => {
  const editor = createEditorWithSelection(buildShape());

  editor.apply((state) => changeStyle(state, { color: INK_COLORS.purple }));

  assert.equal(editor.annotations[0].color, INK_COLORS.purple);
  assert.deepEqual(editor.state.toolStyles, {});
});

test('the duplicate of a device takes the next label and no work item', () => {
  const device = buildDevice({ label: 'D-07', workItemId: 'work-item-1' });
  const editor = createEditorWithSelection(device);

  editor.apply((state) => duplicateAnnotation(state, device, 'copy', NO_LOCATIONS));

  const { label, workItemId } = editor.annotations[1];
  assert.deepEqual({ label, workItemId }, { label: 'D-08', workItemId: undefined });
});
