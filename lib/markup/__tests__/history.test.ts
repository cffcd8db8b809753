import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { INK_COLORS } from '@/constants/theme';
import { buildPin } from '@/dev/annotation-builders';
import { getRectCenter } from '@/lib/geometry/rects';
import { getAnnotationFrame } from '@/lib/markup/annotation-bounds';
import {
  deleteAnnotation,
  duplicateAnnotation,
  setCalibration,
  setNote,
  setText,
} from '@/lib/markup/annotation-edits';
import { getAnnotationPath } from '@/lib/markup/annotation-paths';
import { changeStyle, finishTool, redo, selectAnnotation, undo } from '@/lib/markup/editor-actions';
import { canRedo, canUndo } from '@/lib/markup/editor-state';
import { getHandles } from '@/lib/markup/handles';
import { markupContentSchema, serializeMarkupContent } from '@/lib/markup/markup-content';
import { TOOLS } from '@/lib/markup/tools/tools';

import { createEditor, NO_LOCATIONS } from './editor-driver';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

const coordinatesArbitrary = fc
  .tuple(fc.integer({ min: -3000, max: 103_000 }), fc.integer({ min: -3000, max: 83_000 }))
  .map(([x, y]) => [x / 100, y / 100]);
const pathArbitrary = fc.array(coordinatesArbitrary, { minLength: 1, maxLength: 6 });

const toolGestureArbitrary = fc.record({
  toolName: fc.constantFrom(...Object.keys(TOOLS)),
  scale: fc.constantFrom(0.125, 1, 3.3333),
  isTapped: fc.boolean(),
  path: pathArbitrary,
  text: fc.string({ unit: 'grapheme' }),
});
const selectionGestureArbitrary = fc.record({
  action: fc.constantFrom('drag', 'recolor', 'duplicate', 'delete'),
  index: fc.nat(),
  path: pathArbitrary,
});
const gesturesArbitrary = fc.array(fc.oneof(toolGestureArbitrary, selectionGestureArbitrary), {
  maxLength: 25,
  size: 'max',
});

function playToolGesture(editor, { toolName, scale, isTapped, path, text }) {
  editor.scale = scale;
  editor.activateTool(toolName);
  if (isTapped) editor.tap(...path.slice(0, toolName === 'calibration' ? 2 : undefined));
  else editor.drag(...path);

  const { request } = editor;
  if (request?.type === 'edit_text') editor.apply((state) => setText(state, request.annotation, text));
  if (request?.type === 'edit_location') editor.apply((state) => setNote(state, request.annotation.id, text));
  if (request?.type === 'enter_length') {
    const calibration = { start: request.start, end: request.end, lengthMeters: 3.8, unitSystem: 'metric' };
    editor.apply((state) => setCalibration(state, calibration));
  }
  editor.apply(finishTool);
}

function playSelectionGesture(editor, { action, index, path }) {
  const annotation = editor.annotations[index % editor.annotations.length];
  if (!annotation) return;
  editor.apply((state) => selectAnnotation(state, annotation.id));
  const handles = getHandles(annotation, editor.scale);
  const start =
    handles[index % (handles.length + 1)]?.position ?? getRectCenter(getAnnotationFrame(annotation));
  if (action === 'drag') editor.drag([start.x, start.y], ...path);
  if (action === 'recolor') editor.apply((state) => changeStyle(state, { color: INK_COLORS.green }));
  if (action === 'delete') editor.apply((state) => deleteAnnotation(state, annotation.id));
  if (action === 'duplicate') {
    editor.apply((state) => duplicateAnnotation(state, annotation, editor.createId(), NO_LOCATIONS));
  }
}

function playGestures(editor, gestures) {
  for (const gesture of gestures)
    ('toolName' in gesture ? playToolGesture : playSelectionGesture)(editor, gesture);
}

test('undoing any sequence of gestures restores the start, and redoing restores the end', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const editor = createEditor({ annotations: [buildPin()] });
      const startContent = structuredClone(editor.content);
      playGestures(editor, gestures);
      const endContent = structuredClone(editor.content);

      while (canUndo(editor.state)) editor.apply(undo);
      assert.deepEqual(editor.content, startContent);
      while (canRedo(editor.state)) editor.apply(redo);
      assert.deepEqual(editor.content, endContent);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the annotations from any sequence of gestures load equal after a save', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const editor = createEditor();
      playGestures(editor, gestures);

      const loadedContent = markupContentSchema.parse(JSON.parse(serializeMarkupContent(editor.content)));

      // The JSON round trip drops only the properties that are undefined.
      assert.deepEqual(loadedContent, JSON.parse(JSON.stringify(editor.content)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of gestures gives path data that the SVG renderer would reject', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const editor = createEditor();
      playGestures(editor, gestures);

      for (const annotation of editor.annotations.filter((candidate) => !('position' in candidate))) {
        assert.match(getAnnotationPath(annotation), /^M[\d\s.MLQAZ-]+$/);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a new gesture clears the redo stack', () => {
  const editor = createEditor();
  editor.drag([100, 100], [200, 200]);
  editor.apply(undo);

  editor.drag([300, 300], [400, 400]);

  assert.equal(canRedo(editor.state), false);
});

test('the keystrokes of a note are one undo step', () => {
  const pin = buildPin();
  const editor = createEditor({ annotations: [pin] });
  for (const note of ['R', 'Ra', 'Rack']) editor.apply((state) => setNote(state, pin.id, note));

  editor.apply(undo);

  assert.deepEqual(editor.annotations, [pin]);
});
