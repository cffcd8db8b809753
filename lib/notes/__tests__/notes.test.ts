import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAudioBytes } from '@/dev/audio.fake';
import {
  buildJobRecord,
  buildTextNote,
  buildVoiceNote,
  buildWorkItem,
  DEFAULT_JOB_ID,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { addTextNote, setNoteText } from '@/lib/notes/note-edits';
import { saveVoiceNote } from '@/lib/notes/save-voice-note';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices } from '@/tests/support/job-services';

const TYPED_NOTE = { id: 'note', capturedAt: DEFAULT_TIMESTAMP, text: 'Ground bar added.' };
const recordWithActiveWorkItem = buildJobRecord({
  job: { activeWorkItemId: 'rack' },
  workItems: [buildWorkItem({ id: 'rack' })],
});

async function createRecordedAudio({ files }) {
  const path = 'Audio/recording.m4a';
  await files.writeFile(files.getUri(path), createAudioBytes(1000));
  return { noteId: 'note', jobId: DEFAULT_JOB_ID, path, durationMs: 1000, startedAt: DEFAULT_TIMESTAMP };
}

test('addTextNote files the note to the active work item', () => {
  assert.equal(addTextNote(recordWithActiveWorkItem, TYPED_NOTE).captures[0].workItemId, 'rack');
});

test('setNoteText clears the failure of a voice note', () => {
  const note = buildVoiceNote({ transcriptStatus: 'failed', transcriptFailure: 'unavailable' });

  const [editedNote] = setNoteText(buildJobRecord({ captures: [note] }), note.id, 'Typed').captures;

  assert.deepEqual(editedNote, {
    ...note,
    transcript: 'Typed',
    transcriptStatus: 'done',
    transcriptFailure: undefined,
  });
});

test('setNoteText with empty text removes a transcript', () => {
  const note = buildVoiceNote({ transcriptStatus: 'done', transcript: 'Background noise' });

  const [editedNote] = setNoteText(buildJobRecord({ captures: [note] }), note.id, '').captures;

  assert.deepEqual(editedNote, { ...note, transcript: undefined, transcriptStatus: 'none' });
});

test('saveVoiceNote files a pending note to the active work item', async () => {
  const services = await createJobServices(recordWithActiveWorkItem);

  await saveVoiceNote(services, await createRecordedAudio(services));

  const [note] = (await services.jobs.loadJob(DEFAULT_JOB_ID)).captures;
  assert.deepEqual([note.workItemId, note.transcriptStatus], ['rack', 'pending']);
});

test('saveVoiceNote saves the audio when the speech permission cannot be read', async (t) => {
  const services = await createJobServices(buildJobRecord());
  t.mock.method(services.permissions, 'isGranted', () => Promise.reject(new Error('injected failure')));

  await saveVoiceNote(services, await createRecordedAudio(services));

  assert.equal((await services.jobs.loadJob(DEFAULT_JOB_ID)).captures[0].transcriptStatus, 'none');
});

test('saveVoiceNote deletes the temporary file', async () => {
  const services = await createJobServices(buildJobRecord());
  const audio = await createRecordedAudio(services);

  await saveVoiceNote(services, audio);

  assert.equal(await services.files.getFileSize(services.files.getUri(audio.path)), undefined);
});

test('saveVoiceNote keeps the temporary file when the record cannot be written', async (t) => {
  const services = await createJobServices(buildJobRecord());
  const audio = await createRecordedAudio(services);
  t.mock.method(services.keyValueStorage, 'setItem', () => Promise.reject(new Error('disk full')));

  await assert.rejects(saveVoiceNote(services, audio));

  assert.deepEqual(await services.files.readBytes(services.files.getUri(audio.path)), createAudioBytes(1000));
});

test('saveVoiceNote tolerates a fault at each storage call', () =>
  assertFaultTolerance({
    records: [buildJobRecord()],
    prepare: createRecordedAudio,
    operation: saveVoiceNote,
  }));

test('addTextNote tolerates a fault at each storage call', () =>
  assertFaultTolerance({
    records: [buildJobRecord()],
    operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, (record) => addTextNote(record, TYPED_NOTE)),
  }));

test('setNoteText tolerates a fault at each storage call', () =>
  assertFaultTolerance({
    records: [buildJobRecord({ captures: [buildTextNote({ id: 'note' })] })],
    operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, (record) => setNoteText(record, 'note', 'Edited')),
  }));
