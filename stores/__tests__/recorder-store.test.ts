import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { MAX_RECORDING_DURATION_MS } from '@/constants/limits';
import { FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { createRecorderStore } from '@/stores/recorder-store';
import { createJobServices } from '@/tests/support/job-services';

beforeEach(() => mock.timers.enable({ apis: ['setInterval'] }));
afterEach(() => mock.timers.reset());

async function createRecorder(settings = {}) {
  const services = await createJobServices(buildJobRecord());
  Object.assign(services.settings, settings);
  const events = [];
  const recorder = createRecorderStore(services, {
    onSaved: (stopReason) => events.push(`saved: ${stopReason}`),
    onSaveFailed: () => events.push('save failed'),
    onRecordingLost: () => events.push('lost'),
  });
  return { services, recorder, events };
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

  assert.deepEqual(
    [await readDurations(services), await services.files.listDirectory(FAKE_CACHE_DIRECTORY)],
    [[], []],
  );
});
