import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildJobRecord, buildVoiceNote, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { setNoteText } from '@/lib/notes/note-edits';
import {
  cancelTranscriptions,
  finishTranscription,
  requestTranscription,
  setAttemptCount,
} from '@/lib/transcription/transcript-edits';
import { assertFaultTolerance } from '@/tests/support/fault-injection';

const RESULT = { transcriptStatus: 'done', transcript: 'Recognised' };
const record = buildJobRecord({
  captures: [
    buildVoiceNote({ id: 'pending', transcriptStatus: 'pending' }),
    buildVoiceNote({
      id: 'failed',
      transcriptStatus: 'failed',
      transcriptFailure: 'error',
      transcriptionAttemptCount: 2,
    }),
  ],
});

test('finishTranscription does not replace typed text', () => {
  const typedRecord = setNoteText(record, 'pending', 'Typed');

  assert.deepEqual(finishTranscription(typedRecord, 'pending', RESULT), typedRecord);
});

test('finishTranscription does not change a cancelled note', () => {
  const cancelledRecord = cancelTranscriptions(record);

  assert.deepEqual(finishTranscription(cancelledRecord, 'pending', RESULT), cancelledRecord);
});

test('cancelTranscriptions changes only the pending notes', () => {
  const statuses = cancelTranscriptions(record).captures.map((note) => note.transcriptStatus);

  assert.deepEqual(statuses, ['none', 'failed']);
});

test('requestTranscription resets the attempt count', () => {
  const note = requestTranscription(record, 'failed').captures[1];

  assert.deepEqual([note.transcriptStatus, note.transcriptionAttemptCount], ['pending', 0]);
});

test('requestTranscription leaves a note that has text', () => {
  const typedRecord = setNoteText(record, 'failed', 'Typed');

  assert.deepEqual(requestTranscription(typedRecord, 'failed'), typedRecord);
});

const EDITS = {
  requestTranscription: (latestRecord) => requestTranscription(latestRecord, 'failed'),
  setAttemptCount: (latestRecord) => setAttemptCount(latestRecord, 'pending', 1),
  finishTranscription: (latestRecord) => finishTranscription(latestRecord, 'pending', RESULT),
  cancelTranscriptions,
};

for (const [name, edit] of Object.entries(EDITS)) {
  test(`${name} tolerates a fault at each storage call`, () =>
    assertFaultTolerance({ records: [record], operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, edit) }));
}
