import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDevice, buildPin } from '@/dev/annotation-builders';
import { buildJobRecord, buildMarkup, buildWorkItem } from '@/dev/record-builders';
import type { Annotation } from '@/lib/markup/annotation';
import { deleteAnnotation, setDeviceLabel } from '@/lib/markup/annotation-edits';
import { selectDeviceType } from '@/lib/markup/editor-actions';
import { createMarkupContent } from '@/lib/markup/markup-content';
import {
  getNextDeviceLabel,
  getNextPinNumber,
  getOtherLocations,
  isLabelDuplicated,
} from '@/lib/markup/numbering';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';

import { createEditor, NO_LOCATIONS, PAGE_SIZE } from './editor-driver';

function summarizeAnnotations(...annotations: Annotation[]) {
  return summarizeMarkup({ ...createMarkupContent(PAGE_SIZE), annotations });
}

test('pin numbers continue from the other markups of the job', () => {
  assert.equal(getNextPinNumber([buildPin({ number: 1 })], summarizeAnnotations(buildPin({ number: 4 }))), 5);
});

test('pins keep their numbers when another is deleted', () => {
  const editor = createEditor();
  editor.activateTool('pin');
  editor.tap([100, 100], [200, 100], [300, 100]);

  editor.apply((state) => deleteAnnotation(state, editor.annotations[1].id));
  editor.tap([400, 100]);

  assert.deepEqual(
    editor.annotations.map(({ number }) => number),
    [1, 3, 4],
  );
});

test('getOtherLocations counts both a draft and its saved markup, and leaves out the open markup', () => {
  const record = buildJobRecord({
    captures: [
      buildMarkup({ id: 'open', summary: summarizeAnnotations(buildPin({ number: 1 })) }),
      buildMarkup({ id: 'other', summary: summarizeAnnotations(buildPin({ number: 2 })) }),
    ],
    markupDrafts: [{ id: 'other', summary: summarizeAnnotations(buildPin({ number: 3 })) }],
  });

  assert.deepEqual(
    getOtherLocations(record, 'open').pins.map(({ number }) => number),
    [2, 3],
  );
});

test('each device type has a sequence of its own', () => {
  const editor = createEditor();
  editor.activateTool('device');
  editor.tap([100, 100], [200, 100]);

  editor.apply((state) => selectDeviceType(state, 'fixed_camera'));
  editor.tap([300, 100]);

  assert.deepEqual(
    editor.annotations.map(({ label }) => label),
    ['D-01', 'D-02', 'CAM-01'],
  );
});

test('device labels skip those on the other markups of the job', () => {
  const otherLocations = summarizeAnnotations(buildDevice({ label: 'D-02' }), buildDevice({ label: 'D-03' }));
  assert.equal(getNextDeviceLabel('data_drop', [buildDevice({ label: 'D-01' })], otherLocations), 'D-04');
});

test('the sequence follows the label that was edited last', () => {
  const editor = createEditor();
  editor.activateTool('device');
  editor.tap([100, 100], [200, 100]);

  editor.apply((state) => setDeviceLabel(state, editor.annotations[0].id, '2A-07'));
  editor.tap([300, 100]);

  assert.equal(editor.annotations.at(-1).label, '2A-08');
});

for (const [label, expectedLabel] of [
  ['D-99', 'D-100'],
  ['204-007B', '204-008B'],
  ['9007199254740993', '9007199254740994'],
  ['Lobby', 'D-01'],
]) {
  test(`after ${label} comes ${expectedLabel}`, () => {
    assert.equal(getNextDeviceLabel('data_drop', [buildDevice({ label })], NO_LOCATIONS), expectedLabel);
  });
}

test('a label on another markup is a duplicate, whatever its letter case', () => {
  const device = buildDevice({ label: 'd-01' });
  assert.equal(
    isLabelDuplicated(device, [device], summarizeAnnotations(buildDevice({ label: 'D-01' }))),
    true,
  );
});

test('a device is not a duplicate of itself', () => {
  const device = buildDevice();
  assert.equal(isLabelDuplicated(device, [device], NO_LOCATIONS), false);
});

test('a work item whose name only starts like a pin’s reserves no number', () => {
  const record = buildJobRecord({ workItems: [buildWorkItem({ name: 'Pin 7 pad' })] });

  assert.equal(getNextPinNumber([], getOtherLocations(record, 'open')), 1);
});

test('a new pin does not take the number of a deleted pin whose work item remains', () => {
  const record = buildJobRecord({ workItems: [buildWorkItem({ name: 'Pin 2' })] });

  assert.equal(getNextPinNumber([buildPin({ number: 1 })], getOtherLocations(record, 'open')), 3);
});
