import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import { buildVoiceNote } from '@/dev/record-builders';
import { createPlaybackStore } from '@/stores/playback-store';

const firstNote = buildVoiceNote();
const secondNote = buildVoiceNote();

function createPlayer() {
  const playbacks = [];
  const services = createFakeServices();
  services.audioPlayer = {
    async startPlayback(uri, startPositionMs, listener) {
      const playback = { startPositionMs, listener, isStopped: false };
      playbacks.push(playback);
      return { stop: () => (playback.isStopped = true) };
    },
  };
  const onFailure = mock.fn();
  return { services, playbacks, onFailure, store: createPlaybackStore(services, onFailure) };
}

test('playing a note stops the previous one', async () => {
  const { store, playbacks } = createPlayer();
  await store.play(firstNote);

  await store.play(secondNote);

  assert.deepEqual(
    playbacks.map(({ isStopped }) => isStopped),
    [true, false],
  );
});

test('a note that is replaced while it loads is stopped', async () => {
  const { store, playbacks } = createPlayer();

  await Promise.all([store.play(firstNote), store.play(secondNote)]);

  assert.deepEqual(
    playbacks.map(({ isStopped }) => isStopped),
    [true, false],
  );
});

test('a paused note resumes at its position', async () => {
  const { store, playbacks } = createPlayer();
  await store.play(firstNote);
  playbacks[0].listener.onProgress(4000);
  store.pause();

  await store.play(firstNote);

  assert.equal(playbacks[1].startPositionMs, 4000);
});

test('a note that ended plays again from the start', async () => {
  const { store, playbacks } = createPlayer();
  await store.play(firstNote);
  playbacks[0].listener.onProgress(4000);
  playbacks[0].listener.onEnd();

  await store.play(firstNote);

  assert.equal(playbacks[1].startPositionMs, 0);
});

test('leaving the foreground pauses', async () => {
  const { store, services } = createPlayer();
  await store.play(firstNote);

  services.appLifecycle.emitState('background');

  assert.equal(store.state.getState().isPlaying, false);
});

test('a file that cannot be played is reported', async () => {
  const { store, playbacks, onFailure } = createPlayer();
  await store.play(firstNote);

  playbacks[0].listener.onError(new Error('unreadable file'));

  assert.deepEqual([onFailure.mock.callCount(), store.state.getState().isPlaying], [1, false]);
});
