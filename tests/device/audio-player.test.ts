import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import { createDeviceAudioPlayer } from '@/lib/device/audio-player';
import { createNativeEvents } from '@/tests/support/native-events';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createNativePlayer() {
  return {
    ...createNativeEvents(),
    seekTo: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
}

const listener = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
let player: ReturnType<typeof createNativePlayer>;

beforeEach(() => {
  jest.clearAllMocks();
  player = createNativePlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
});

function startPlayback(startPositionMs = 0) {
  return createDeviceAudioPlayer().startPlayback('file:///note.m4a', startPositionMs, listener);
}

async function emitStatuses(...statuses: Partial<AudioStatus>[]): Promise<void> {
  for (const status of statuses) {
    player.emit('playbackStatusUpdate', { isLoaded: true, playing: false, error: null, ...status });
    await Promise.resolve();
  }
}

const LOADED = { isLoaded: true };
const PLAYING = { playing: true, currentTime: 1.5 };

test('the player does not seek before the file has loaded', async () => {
  await startPlayback(4000);

  await emitStatuses({ isLoaded: false });

  expect(player.seekTo).not.toHaveBeenCalled();
});

test('a loaded file plays once, from the exact start position', async () => {
  await startPlayback(4000);

  await emitStatuses(LOADED, LOADED);

  expect(player.seekTo.mock.calls).toEqual([[4, 0, 0]]);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('progress is in milliseconds', async () => {
  await startPlayback();

  await emitStatuses(LOADED, PLAYING);

  expect(listener.onProgress).toHaveBeenCalledWith(1500);
});

test.each([
  ['the end of the file', { didJustFinish: true }],
  ['a pause by the system', { playing: false }],
])('%s releases the player and ends the playback', async (_title, status) => {
  await startPlayback();

  await emitStatuses(LOADED, PLAYING, status);

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('buffering does not end the playback', async () => {
  await startPlayback();

  await emitStatuses(LOADED, PLAYING, { isBuffering: true });

  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a file that cannot be loaded releases the player and reports an error', async () => {
  await startPlayback();

  await emitStatuses({ isLoaded: false, error: 'Source error' });

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('stopping during the seek does not play the released player', async () => {
  const playback = await startPlayback();
  player.seekTo.mockImplementation(async () => playback.stop());

  await emitStatuses(LOADED);

  expect(player.play).not.toHaveBeenCalled();
});

test('stopping after the end does not release the player again', async () => {
  const playback = await startPlayback();
  await emitStatuses(LOADED, PLAYING, { didJustFinish: true });

  playback.stop();

  expect(player.release).toHaveBeenCalledTimes(1);
});
