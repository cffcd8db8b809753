import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildDocument,
  buildJobRecord,
  buildPhoto,
  buildTask,
  buildTextNote,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { filterRecord } from '@/lib/timeline/filter-timeline';
import { buildTimelineRows, findCaptureRowIndex } from '@/lib/timeline/timeline-rows';

const buildRows = (captures) => buildTimelineRows(buildTimeline(buildJobRecord({ captures })).days, 3);
const countRowPhotos = (captures) => buildRows(captures).flatMap((row) => row.photos?.length ?? []);

test('300 photos of one work item become 100 rows of three', () => {
  assert.deepEqual(countRowPhotos(Array.from({ length: 300 }, () => buildPhoto())), Array(100).fill(3));
});

test('a note ends a row of photos', () => {
  const rows = buildRows([buildPhoto(), buildTextNote(), buildPhoto()]);

  assert.deepEqual(
    rows.map((row) => row.type),
    ['day', 'heading', 'photos', 'note', 'photos'],
  );
});

test('a library photo does not share a row with a camera photo', () => {
  assert.deepEqual(countRowPhotos([buildPhoto(), buildPhoto({ origin: 'library' })]), [1, 1]);
});

test('a photo more than ten minutes after the start of a row starts a new row', () => {
  const captures = ['09:00', '09:10', '09:11'].map((time) =>
    buildPhoto({ capturedAt: `2027-01-08T${time}:00.000-08:00` }),
  );

  assert.deepEqual(countRowPhotos(captures), [2, 1]);
});

test('only the last row of a card is marked as last', () => {
  const rows = buildRows([buildPhoto(), buildTextNote(), buildPhoto({ workItemId: 'rack' })]);

  assert.deepEqual(
    rows.flatMap((row) => row.isLast ?? []),
    [false, true, true],
  );
});

test('keys are unique when crossing time zones repeats a date', () => {
  const times = [
    '2027-01-08T23:00:00.000-06:00',
    '2027-01-09T00:10:00.000-06:00',
    '2027-01-08T23:30:00.000-07:00',
  ];

  const keys = buildRows(times.map((capturedAt) => buildPhoto({ capturedAt }))).map((row) => row.key);

  assert.equal(new Set(keys).size, 9);
});

test('findCaptureRowIndex finds a photo in the middle of a row', () => {
  const rows = buildRows([buildTextNote(), buildPhoto(), buildPhoto({ id: 'target' })]);

  assert.equal(findCaptureRowIndex(rows, 'target'), 3);
});

test('a filter for General leaves out work items, tasks and documents', () => {
  const photo = buildPhoto();
  const record = buildJobRecord({
    captures: [photo, buildPhoto({ workItemId: 'rack' })],
    tasks: [buildTask({ done: true, doneAt: DEFAULT_TIMESTAMP })],
    documents: [buildDocument()],
  });

  const { days } = buildTimeline(filterRecord(record, { workItemId: undefined }));

  assert.deepEqual(
    days[0].entries.map((entry) => entry.captures),
    [[photo]],
  );
});
