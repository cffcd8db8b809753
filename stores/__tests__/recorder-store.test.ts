import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { MAX_RECORDING_DURATION_MS } from '@/constants/limits';
import { createAudioBytes, FAKE_RECORDING_DIRECTORY } from '@/dev/audio.fake';
import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { PENDING_RECORDING_KEY } from '@/lib/storage/keys';
import { createRecorderStore } from '@/stores/recorder-store';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

beforeEach(() => mock.timers.enable({ apis: ['setInterval'] }));
afterEach(() => mock.timers.reset());

async function createRecorder(settings = {}) {
  const services = await createJobServices(buildJobRecord());
  Object.assign(services.settings, settings);
  return attachRecorder(services);
}

function attachRecorder(services) {
  const events = [];
  const recorder = createRecorderStore(services, {
    onSaved: (stopReason) => events.push(`saved: ${stopReason}`),
    onSaveFailed: () => events.push('save failed'),
    onRecordingLost: () => events.push('lost'),
  });
  return { services, recorder, events };
}

/** Abandons the running recorder, as the end of the process does, and launches again. */
async function relaunchRecorder(services) {
  const relaunched = attachRecorder(await launchJobServices(services));
  await relaunched.recorder.recoverRecording();
  return relaunched;
}

/** Records and stops, and leaves the save waiting for ever in the first call of `service[methodName]`. */
async function suspendSave(recorder, service, methodName) {
  await recordAudio(recorder, 2000);
  mock.method(service, methodName, () => new Promise(() => {}), { times: 1 });
  void recorder.save();
  await flushPromises();
}

function listRecordingNames({ files }) {
  return files.listDirectory(files.getUri(FAKE_RECORDING_DIRECTORY));
}

async function recordAudio(recorder, durationMs) {
  await recorder.start(DEFAULT_JOB_ID);
  mock.timers.tick(durationMs);
  await flushPromises();
}

async function readDurations(services) {
  return (await services.jobs.loadJob(DEFAULT_JOB_ID)).captures.map((note) => note.durationMs);
}

test('saving twice at once stores one note', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);

  await Promise.all([recorder.save(), recorder.save()]);

  assert.deepEqual(await readDurations(services), [2000]);
});

test('starting twice at once opens one recording', async (t) => {
  const { services, recorder } = await createRecorder();
  const startRecording = t.mock.method(services.audioRecorder, 'startRecording');

  await Promise.all([recorder.start(DEFAULT_JOB_ID), recorder.start(DEFAULT_JOB_ID)]);

  assert.equal(startRecording.mock.callCount(), 1);
});

test('saving while the microphone opens stops it and stores the note', async () => {
  const { recorder, events } = await createRecorder();

  await Promise.all([recorder.start(DEFAULT_JOB_ID), recorder.save()]);

  assert.deepEqual([events, recorder.state.getState().status], [['saved: user'], 'idle']);
});

test('a recording is saved at MAX_RECORDING_DURATION_MS', async () => {
  const { services, recorder, events } = await createRecorder();

  await recordAudio(recorder, MAX_RECORDING_DURATION_MS);

  assert.deepEqual(
    [events, await readDurations(services)],
    [['saved: time_limit'], [MAX_RECORDING_DURATION_MS]],
  );
});

test('an interruption saves the recording', async () => {
  const { recorder, events } = await createRecorder({ recorder: 'interrupted' });

  await recordAudio(recorder, 3000);

  assert.deepEqual(events, ['saved: interruption']);
});

test('leaving the foreground saves the recording', async () => {
  const { services, recorder, events } = await createRecorder();
  await recordAudio(recorder, 2000);

  services.appLifecycle.emitState('background');
  await flushPromises();

  assert.deepEqual(events, ['saved: background']);
});

test('the screen stays awake only while recording', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);
  assert.equal(services.display.holdCounts.keepAwake, 1);

  await recorder.save();

  assert.equal(services.display.holdCounts.keepAwake, 0);
});

test('a microphone that does not open leaves the recorder idle and the screen free to sleep', async () => {
  const { services, recorder } = await createRecorder({ recorder: 'fail' });

  await assert.rejects(recorder.start(DEFAULT_JOB_ID));

  assert.deepEqual([recorder.state.getState().status, services.display.holdCounts.keepAwake], ['idle', 0]);
});

test('a recording whose save failed can be saved again', async () => {
  const { services, recorder, events } = await createRecorder({ storageWrites: 'fail' });
  await recordAudio(recorder, 2000);
  await recorder.save();

  services.settings.storageWrites = 'succeed';
  await recorder.save();

  assert.deepEqual([events, await readDurations(services)], [['save failed', 'saved: user'], [2000]]);
});

test('a recorder that cannot finalise its file is reported', async (t) => {
  const { services, recorder, events } = await createRecorder();
  t.mock.method(services.audioRecorder, 'startRecording', async () => ({
    path: 'Audio/recording.m4a',
    stop: () => Promise.reject(new Error('stop failed')),
  }));
  await recordAudio(recorder, 0);

  await recorder.save();

  assert.deepEqual(events, ['lost']);
});

test('discarding leaves no note and no temporary file', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);

  await recorder.discard();

  assert.deepEqual([await readDurations(services), await listRecordingNames(services)], [[], []]);
});

test('a stopped recording is saved at the launch after the process ended', async () => {
  const { services, recorder } = await createRecorder();
  await suspendSave(recorder, services.files, 'writeFile');

  const relaunched = await relaunchRecorder(services);

  assert.deepEqual(
    [relaunched.events, await readDurations(relaunched.services)],
    [['saved: process_exit'], [2000]],
  );
});

test('a recording that Android finalised after the process ended is saved with the file’s duration', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);
  const [fileName] = await listRecordingNames(services);
  const uri = services.files.getUri(`${FAKE_RECORDING_DIRECTORY}/${fileName}`);
  await services.files.writeFile(uri, createAudioBytes(2300));

  const relaunched = await relaunchRecorder(services);

  assert.deepEqual(await readDurations(relaunched.services), [2300]);
});

test('a recording that was never finalised is reported and deleted', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);

  const { events } = await relaunchRecorder(services);

  assert.deepEqual([events, await listRecordingNames(services)], [['lost'], []]);
});

test('a note that was stored just before the process ended is not added twice', async () => {
  const { services, recorder } = await createRecorder();
  await suspendSave(recorder, services.files, 'deleteFile');

  const relaunched = await relaunchRecorder(services);

  assert.deepEqual(await readDurations(relaunched.services), [2000]);
});

test('a saved recording whose key was not removed is not reported as lost', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);
  const json = await services.keyValueStorage.getItem(PENDING_RECORDING_KEY);
  await recorder.save();
  await services.keyValueStorage.setItem(PENDING_RECORDING_KEY, json);

  assert.deepEqual((await relaunchRecorder(services)).events, []);
});

test('a discarded recording does not come back', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);
  await recorder.discard();

  assert.deepEqual((await relaunchRecorder(services)).events, []);
});

test('a recording that cannot be saved at launch is kept for the next one', async () => {
  const { services, recorder } = await createRecorder();
  await suspendSave(recorder, services.files, 'writeFile');
  services.settings.storageWrites = 'fail';
  await relaunchRecorder(services);
  services.settings.storageWrites = 'succeed';

  const relaunched = await relaunchRecorder(services);

  assert.deepEqual(await readDurations(relaunched.services), [2000]);
});

test('the unsaved recording of a deleted job is deleted at launch, without a message', async () => {
  const { services, recorder } = await createRecorder();
  await suspendSave(recorder, services.files, 'writeFile');
  await services.jobs.deleteJob(DEFAULT_JOB_ID);

  const { events } = await relaunchRecorder(services);

  assert.deepEqual([events, await listRecordingNames(services)], [[], []]);
});

test('retrying the save of a recording whose job was deleted frees the recorder', async () => {
  const { services, recorder } = await createRecorder();
  await recordAudio(recorder, 2000);
  services.settings.storageWrites = 'fail';
  await recorder.save();
  services.settings.storageWrites = 'succeed';
  await services.jobs.deleteJob(DEFAULT_JOB_ID);

  await recorder.save();

  assert.equal(recorder.state.getState().status, 'idle');
});
