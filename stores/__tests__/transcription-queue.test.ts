import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildJobRecord, buildVoiceNote, buildWorkItem, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { deleteCaptures } from '@/lib/captures/capture-edits';
import { setNoteText } from '@/lib/notes/note-edits';
import { TranscriptionError } from '@/lib/services/transcriber';
import { MAX_TRANSCRIPTION_ATTEMPT_COUNT } from '@/lib/transcription/transcribe-note';
import { cancelTranscriptions, requestTranscription } from '@/lib/transcription/transcript-edits';
import { createTranscriptionQueue } from '@/stores/transcription-queue';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

function buildPendingJob(jobId = DEFAULT_JOB_ID, noteIds = ['note']) {
  const captures = noteIds.map((id) => buildVoiceNote({ id, jobId, transcriptStatus: 'pending' }));
  return buildJobRecord({ job: { id: jobId }, captures });
}

/** Resolves to the transcriber's calls. Each stays unsettled until the test resolves or rejects it. */
async function startQueue(services) {
  const calls = [];
  const transcribe = (uri, options) =>
    new Promise((resolve, reject) => calls.push({ ...options, resolve, reject }));
  createTranscriptionQueue({ ...services, transcriber: { transcribe } }, services.jobs.state).start();
  await flushPromises();
  return calls;
}

async function readNote(services, jobId = DEFAULT_JOB_ID) {
  await flushPromises();
  return (await services.jobs.loadJob(jobId)).captures[0];
}

test('a note that was pending at launch is transcribed', async () => {
  const services = await createJobServices(buildPendingJob());
  const calls = await startQueue(services);

  calls[0].resolve({ text: ' Panel B terminated. ' });

  const note = await readNote(services);
  assert.deepEqual([note.transcriptStatus, note.transcript], ['done', 'Panel B terminated.']);
});

test('launch reads no record that has no pending note', async () => {
  const services = await createJobServices(buildJobRecord({ captures: [buildVoiceNote()] }));

  await startQueue(services);

  assert.deepEqual(services.jobs.state.getState().records, {});
});

test('notes are transcribed one at a time, across jobs', async () => {
  const services = await createJobServices(buildPendingJob('first', ['a', 'b']), buildPendingJob('second'));
  const calls = await startQueue(services);

  for (const expectedCallCount of [1, 2, 3]) {
    assert.equal(calls.length, expectedCallCount);
    calls.at(-1).resolve({ text: 'Text' });
    await flushPromises();
  }
});

test('the vocabulary holds trade terms and work item names', async () => {
  const workItems = [buildWorkItem({ name: 'Suite 210 rack' })];

  const [{ vocabulary }] = await startQueue(await createJobServices({ ...buildPendingJob(), workItems }));

  assert.ok(vocabulary.includes('Cat6A') && vocabulary.includes('Suite 210 rack'));
});

test('a failure is stored with its reason', async () => {
  const services = await createJobServices(buildPendingJob());
  const calls = await startQueue(services);

  calls[0].reject(new TranscriptionError('language_missing'));

  const note = await readNote(services);
  assert.deepEqual([note.transcriptStatus, note.transcriptFailure], ['failed', 'language_missing']);
});

test('empty text fails as no_speech', async () => {
  const services = await createJobServices(buildPendingJob());
  const calls = await startQueue(services);

  calls[0].resolve({ text: ' ' });

  assert.equal((await readNote(services)).transcriptFailure, 'no_speech');
});

test('requesting a transcription queues the note', async () => {
  const services = await createJobServices(buildJobRecord({ captures: [buildVoiceNote({ id: 'note' })] }));
  const calls = await startQueue(services);

  await services.jobs.editJob(DEFAULT_JOB_ID, (record) => requestTranscription(record, 'note'));
  await flushPromises();

  assert.equal(calls.length, 1);
});

test('denied speech permission gives none without starting the recogniser', async () => {
  const services = await createJobServices(buildPendingJob());
  services.settings.speech = 'denied';

  const calls = await startQueue(services);

  assert.deepEqual([(await readNote(services)).transcriptStatus, calls.length], ['none', 0]);
});

test('a note that ends the process at each attempt fails instead of looping', async () => {
  const services = await createJobServices(buildPendingJob());
  for (let launchIndex = 0; launchIndex < MAX_TRANSCRIPTION_ATTEMPT_COUNT; launchIndex += 1) {
    await startQueue(await launchJobServices(services));
  }

  const relaunchedServices = await launchJobServices(services);
  const calls = await startQueue(relaunchedServices);

  assert.deepEqual([(await readNote(relaunchedServices)).transcriptStatus, calls.length], ['failed', 0]);
});

test('the recogniser does not start until the attempt count is stored', async () => {
  const services = await createJobServices(buildPendingJob());
  services.settings.storageWrites = 'fail';

  assert.equal((await startQueue(services)).length, 0);
});

test('after a failed write, foregrounding tries the note again', async () => {
  const services = await createJobServices(buildPendingJob());
  services.settings.storageWrites = 'fail';
  const calls = await startQueue(services);

  services.settings.storageWrites = 'succeed';
  services.appLifecycle.emitState('foreground');
  await flushPromises();

  assert.equal(calls.length, 1);
});

test('no attempt starts in the background', async () => {
  const services = await createJobServices(buildPendingJob(DEFAULT_JOB_ID, ['a', 'b']));
  const calls = await startQueue(services);

  services.appLifecycle.emitState('background');
  calls[0].resolve({ text: 'Text' });
  await flushPromises();

  assert.equal(calls.length, 1);
});

const ABORTING_OPERATIONS = {
  'typing its text': (jobs) => jobs.editJob(DEFAULT_JOB_ID, (record) => setNoteText(record, 'note', 'Typed')),
  'cancelling for a signature': (jobs) => jobs.editJob(DEFAULT_JOB_ID, cancelTranscriptions),
  'deleting the note': (jobs) => jobs.editJob(DEFAULT_JOB_ID, (record) => deleteCaptures(record, ['note'])),
  'deleting the job': (jobs) => jobs.deleteJob(DEFAULT_JOB_ID),
};

for (const [name, operation] of Object.entries(ABORTING_OPERATIONS)) {
  test(`${name} aborts the transcription`, async () => {
    const services = await createJobServices(buildPendingJob());
    const calls = await startQueue(services);

    await operation(services.jobs);

    assert.equal(calls[0].signal.aborted, true);
  });
}

test('the queue continues with the next job after a job is deleted', async () => {
  const services = await createJobServices(buildPendingJob('first'), buildPendingJob('second'));
  const calls = await startQueue(services);

  await services.jobs.deleteJob('first');
  calls[0].reject(new TranscriptionError('error'));
  await flushPromises();
  calls[1].resolve({ text: 'Text' });

  assert.equal((await readNote(services, 'second')).transcript, 'Text');
});
