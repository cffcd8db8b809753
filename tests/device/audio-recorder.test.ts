import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceAudioRecorder } from '@/lib/device/audio-recorder';
import { PROGRESS_INTERVAL_MS } from '@/lib/device/audio-settings';
import { createNativeEvents } from '@/tests/support/native-events';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(),
}));

const recordingFile = new File(Paths.document, 'Audio/recording.m4a');

function createNativeRecorder() {
  const events = createNativeEvents();
  const status = { isRecording: true, durationMillis: 0, metering: -160 };
  const finalStatus = { isFinished: true, hasError: false };
  return {
    ...events,
    status,
    finalStatus,
    uri: recordingFile.uri,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => status,
    stop: jest.fn(async () => {
      Object.assign(status, { isRecording: false, durationMillis: 0 });
      events.emit('recordingStatusUpdate', finalStatus);
    }),
    release: jest.fn(),
  };
}

const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
const startRecording = () => createDeviceAudioRecorder().startRecording(listener);
let recorder: ReturnType<typeof createNativeRecorder>;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  recordingFile.create({ intermediates: true, overwrite: true });
  recordingFile.write('audio');
  recorder = createNativeRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder as never);
});

test('the recorder writes metered 16 kHz mono AAC, with the platform’s options at the top level', async () => {
  await startRecording();

  const codecOptions = Platform.select({
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      sampleRate: 16_000,
      numberOfChannels: 1,
      isMeteringEnabled: true,
      ...codecOptions,
    }),
  );
});

test('the audio mode allows recording together with silent mode, as iOS requires', async () => {
  await startRecording();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('metering of %s dBFS is the level %s', async (metering, level) => {
  await startRecording();

  Object.assign(recorder.status, { durationMillis: 1200, metering });
  jest.advanceTimersByTime(PROGRESS_INTERVAL_MS);

  expect(listener.onProgress).toHaveBeenCalledWith({ durationMs: 1200, level });
});

test('the path is relative to the document directory', async () => {
  expect((await startRecording()).path).toBe('Audio/recording.m4a');
});

test('stop gives the duration from before the recorder reset it', async () => {
  const recording = await startRecording();
  recorder.status.durationMillis = 9500;

  expect(await recording.stop()).toEqual({ durationMs: 9500 });
});

test('stop releases the recorder, so that iOS cannot restart it in the foreground', async () => {
  await (await startRecording()).stop();

  expect(recorder.release).toHaveBeenCalledTimes(1);
});

test('stop is not reported as an interruption', async () => {
  await (await startRecording()).stop();
  jest.advanceTimersByTime(10 * PROGRESS_INTERVAL_MS);

  expect(listener.onInterruption).not.toHaveBeenCalled();
});

test('a recorder that a call paused reports one interruption', async () => {
  await startRecording();

  recorder.status.isRecording = false;
  jest.advanceTimersByTime(10 * PROGRESS_INTERVAL_MS);

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('an error event reports an interruption', async () => {
  await startRecording();

  recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: true });

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('a recorder that does not start is released, and the call rejects', async () => {
  recorder.isRecording = false;

  await expect(startRecording()).rejects.toThrow('did not start');
  expect(recorder.release).toHaveBeenCalledTimes(1);
});

test('stop rejects when the file is empty', async () => {
  const recording = await startRecording();
  recordingFile.write('');

  await expect(recording.stop()).rejects.toThrow('missing or empty');
});

if (Platform.OS === 'android') {
  test('stop rejects when Android reports hasError after resolving', async () => {
    const recording = await startRecording();
    recorder.finalStatus.hasError = true;

    await expect(recording.stop()).rejects.toThrow('failed to stop');
  });
}
