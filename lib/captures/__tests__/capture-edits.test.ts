import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildWorkItem,
  DEFAULT_JOB_ID,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { addCapture, deleteCaptures, moveCaptures, setCaption } from '@/lib/captures/capture-edits';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices } from '@/tests/support/job-services';

const workItem = buildWorkItem();
const photo = buildPhoto({ caption: 'Before' });
const record = buildJobRecord({ workItems: [workItem], captures: [photo, buildPhoto()] });

test('addCapture files to General when the work item is gone', () => {
  const updatedRecord = addCapture(buildJobRecord(), buildPhoto({ workItemId: 'deleted' }));

  assert.equal(updatedRecord.captures[0].workItemId, undefined);
});

test('setCaption trims the caption', () => {
  assert.equal(setCaption(record, photo.id, ' Panel B ').captures[0].caption, 'Panel B');
});

test('a blank caption removes the caption', () => {
  assert.equal(setCaption(record, photo.id, '  ').captures[0].caption, undefined);
});

test('moveCaptures moves only the given captures', () => {
  const { captures } = moveCaptures(record, [photo.id], workItem.id);

  assert.deepEqual(
    captures.map((capture) => capture.workItemId),
    [workItem.id, undefined],
  );
});

test('moveCaptures to a deleted work item moves to General', () => {
  assert.equal(moveCaptures(record, [photo.id], 'deleted').captures[0].workItemId, undefined);
});

test('deleting a markup deletes its draft', () => {
  const markup = buildMarkup();
  const draft = { ...markup, updatedAt: DEFAULT_TIMESTAMP };

  const updatedRecord = deleteCaptures(buildJobRecord({ captures: [markup], markupDrafts: [draft] }), [
    markup.id,
  ]);

  assert.deepEqual(updatedRecord.markupDrafts, []);
});

test('deleting a photo deletes its files, except the one under a markup', async () => {
  const markup = buildMarkup({ source: { ...buildMarkup().source, uri: photo.reportImage.uri } });
  const { jobs, files } = await createJobServices(buildJobRecord({ captures: [photo, markup] }));

  await jobs.editJob(DEFAULT_JOB_ID, (latestRecord) => deleteCaptures(latestRecord, [photo.id]));

  const paths = [photo.localUri, photo.thumbnailUri, photo.reportImage.uri];
  assert.deepEqual(
    paths.filter((path) => files.contents.has(files.getUri(path))),
    [photo.reportImage.uri],
  );
});

for (const [name, edit] of Object.entries({
  setCaption: (latestRecord) => setCaption(latestRecord, photo.id, 'After'),
  moveCaptures: (latestRecord) => moveCaptures(latestRecord, [photo.id], workItem.id),
  deleteCaptures: (latestRecord) => deleteCaptures(latestRecord, [photo.id]),
})) {
  test(`${name} tolerates a fault at each storage call`, () =>
    assertFaultTolerance({ records: [record], operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, edit) }));
}
