import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildMarkup, buildPhoto, buildTextNote, buildVoiceNote } from '@/dev/record-builders';
import { toggleCaptionShortcut } from '@/lib/captures/captions';
import { getMarkupTitle } from '@/lib/captures/capture-labels';
import { countCaptures, describeCaptures } from '@/lib/captures/count-captures';

test('voice notes and typed notes both count as notes', () => {
  const counts = countCaptures([buildPhoto(), buildVoiceNote(), buildTextNote(), buildMarkup()]);

  assert.deepEqual(counts, { photoCount: 1, noteCount: 2, markupCount: 1 });
});

test('describeCaptures names the kind that all the captures share', () => {
  assert.equal(describeCaptures([buildVoiceNote(), buildTextNote()]), '2 notes');
});

test('describeCaptures calls a mixture items', () => {
  assert.equal(describeCaptures([buildPhoto(), buildTextNote()]), '2 items');
});

test('a markup of a document with several pages names its page', () => {
  const source = { ...buildMarkup().source, name: 'Riser', pageIndex: 2, pageCount: 25 };

  assert.equal(getMarkupTitle({ source }), 'Riser, page 3');
});

for (const [caption, expected] of [
  ['', 'After'],
  ['Panel B ', 'Panel B, After'],
  ['After, Panel B', 'Panel B'],
  ['After hours', 'After hours, After'],
]) {
  test(`the After shortcut changes "${caption}" to "${expected}"`, () => {
    assert.equal(toggleCaptionShortcut(caption, 'After'), expected);
  });
}
