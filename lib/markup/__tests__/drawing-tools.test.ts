import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_ANNOTATION_COUNT } from '@/constants/limits';
import { INK_COLORS } from '@/constants/theme';
import { buildPin, buildText } from '@/dev/annotation-builders';
import { getAnnotationFrame } from '@/lib/markup/annotation-bounds';
import { setText } from '@/lib/markup/annotation-edits';
import { getAnnotationPath } from '@/lib/markup/annotation-paths';
import { changeStyle } from '@/lib/markup/editor-actions';
import { getFocusPoint } from '@/lib/markup/tools/tool-state';

import { createEditor, PAGE_SIZE } from './editor-driver';

for (const toolName of ['pen', 'highlighter', 'arrow', 'rectangle', 'ellipse', 'cloud'] as const) {
  test(`a drag with the ${toolName} tool adds one annotation as one undo step`, () => {
    const editor = createEditor();
    editor.activateTool(toolName);

    editor.drag([100, 100], [150, 130], [200, 180]);

    assert.deepEqual(
      editor.annotations.map(({ type }) => type),
      [toolName],
    );
    assert.equal(editor.state.history.undoStack.length, 1);
  });

  test(`a tap with the ${toolName} tool adds no undo step`, () => {
    const editor = createEditor();
    editor.activateTool(toolName);

    editor.drag([100, 100], [102, 101]);

    assert.deepEqual(editor.state.history.undoStack, []);
  });
}

for (const toolName of ['pen', 'arrow', 'cloud', 'pin', 'device', 'cable_run', 'calibration'] as const) {
  test(`cancelling the ${toolName} tool leaves the state as it was`, () => {
    const editor = createEditor();
    editor.activateTool(toolName);
    const initialState = editor.state;

    editor.press([100, 100]);
    editor.send({ type: 'move', point: { x: 200, y: 200 } });
    editor.send({ type: 'cancel' });

    assert.deepEqual(editor.state, initialState);
  });
}

test('each pen move appends one curve to the path of the stroke', () => {
  const editor = createEditor();
  editor.press([100, 100]);

  editor.send({ type: 'move', point: { x: 120, y: 100 } });
  editor.send({ type: 'move', point: { x: 120, y: 140 } });

  assert.equal(editor.state.toolState.path, 'M100 100h0Q100 100 110 100Q120 100 120 120');
});

test('a straight pen stroke is stored as its two ends', () => {
  const editor = createEditor();

  editor.drag([100, 100], [120, 100], [140, 100], [160, 100], [180, 100]);

  assert.deepEqual(editor.annotations[0].points, [
    { x: 100, y: 100 },
    { x: 180, y: 100 },
  ]);
});

test('an ellipse without height is drawn as a line', () => {
  const editor = createEditor();
  editor.activateTool('ellipse');

  editor.drag([100, 100], [200, 100]);

  assert.equal(getAnnotationPath(editor.annotations[0]), 'M100 100L200 100');
});

test('a closed pen loop is not taken for a tap', () => {
  const editor = createEditor();

  editor.drag([100, 100], [150, 100], [150, 150], [100, 100]);

  assert.equal(editor.annotations.length, 1);
});

test('a stroke that leaves the page stops at its edge', () => {
  const editor = createEditor();

  editor.drag([900, 100], [1200, 100]);

  assert.equal(editor.annotations[0].points.at(-1).x, PAGE_SIZE.width);
});

test('a pointer that lands beside the page is left to pan', () => {
  assert.equal(createEditor().press([-40, 100]), false);
});

for (const [name, end, expectedHead] of [
  ['0', [300, 108], { x: 300, y: 100 }],
  ['45', [204, 196], { x: 200.1, y: 200.1 }],
  ['90', [93, 300], { x: 100, y: 300 }],
] as const) {
  test(`an arrow near ${name} degrees snaps to it`, () => {
    const editor = createEditor();
    editor.activateTool('arrow');

    editor.drag([100, 100], [...end]);

    assert.deepEqual(editor.annotations[0].points[1], expectedHead);
  });
}

test('an arrow at 20 degrees does not snap', () => {
  const editor = createEditor();
  editor.activateTool('arrow');

  editor.drag([100, 100], [300, 173]);

  assert.deepEqual(editor.annotations[0].points[1], { x: 300, y: 173 });
});

test('a new annotation takes its size from the current zoom', () => {
  const editor = createEditor({ scale: 0.25 });

  editor.drag([100, 100], [200, 200]);

  assert.equal(editor.annotations[0].scale, 0.25);
});

test('a device placed at a similar zoom matches the size of the previous one', () => {
  const editor = createEditor();
  editor.activateTool('device');
  editor.tap([100, 100]);

  editor.scale = 1.3;
  editor.tap([200, 100]);

  assert.deepEqual(
    editor.annotations.map(({ scale }) => scale),
    [1, 1],
  );
});

test('each tool remembers its own colour and line width', () => {
  const editor = createEditor();
  editor.apply((state) => changeStyle(state, { color: INK_COLORS.green, lineWidth: 'thick' }));
  editor.activateTool('arrow');
  editor.drag([100, 100], [200, 200]);

  editor.activateTool('pen');
  editor.drag([100, 300], [200, 400]);

  assert.deepEqual(
    editor.annotations.map(({ color, lineWidth }) => [color, lineWidth]),
    [
      [INK_COLORS.red, 'medium'],
      [INK_COLORS.green, 'thick'],
    ],
  );
});

test('a pin lands where the finger lifts', () => {
  const editor = createEditor();
  editor.activateTool('pin');

  editor.drag([100, 100], [112, 96]);

  assert.deepEqual(editor.annotations[0].position, { x: 112, y: 96 });
});

test('the magnifier follows a pin that is being placed', () => {
  const editor = createEditor();
  editor.activateTool('pin');

  editor.press([100, 100]);

  assert.deepEqual(getFocusPoint(editor.state.toolState), { x: 100, y: 100 });
});

test('a pin at the top edge stays on the page', () => {
  assert.equal(getAnnotationFrame(buildPin({ position: { x: 100, y: 0 } })).y, 0);
});

test('a tap on a pin with the pin tool opens it instead of adding another', () => {
  const pin = buildPin({ position: { x: 100, y: 100 } });
  const editor = createEditor({ annotations: [pin] });
  editor.activateTool('pin');

  editor.tap([100, 80]);

  assert.deepEqual(editor.request, { type: 'edit_location', annotation: pin });
  assert.deepEqual(editor.annotations, [pin]);
});

test('a tap with the text tool asks for text and adds nothing yet', () => {
  const editor = createEditor();
  editor.activateTool('text');

  editor.tap([100, 100]);

  assert.equal(editor.request.type, 'edit_text');
  assert.deepEqual(editor.annotations, []);
});

test('a tap on existing text edits it', () => {
  const text = buildText();
  const editor = createEditor({ annotations: [text] });
  editor.activateTool('text');

  editor.tap([120, 110]);

  assert.deepEqual(editor.request, { type: 'edit_text', annotation: text });
});

test('text entered at the edge moves onto the page', () => {
  const editor = createEditor();

  editor.apply((state) => setText(state, buildText({ position: { x: 990, y: 100 } }), 'Sleeve'));

  const { x, width } = getAnnotationFrame(editor.annotations[0]);
  assert.equal(Math.round(x + width), PAGE_SIZE.width);
});

test('clearing the text deletes its annotation', () => {
  const text = buildText();
  const editor = createEditor({ annotations: [text] });

  editor.apply((state) => setText(state, text, ''));

  assert.deepEqual(editor.annotations, []);
});

test('a full markup refuses a new annotation as soon as the pointer lands', () => {
  const editor = createEditor({
    annotations: Array.from({ length: MAX_ANNOTATION_COUNT }, () => buildPin()),
  });
  editor.activateTool('pen');

  assert.throws(() => editor.press([500, 500]), { userMessage: /up to 5,000 marks/ });
});
