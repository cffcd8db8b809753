import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { END_TIMEOUT_MS, INACTIVITY_TIMEOUT_MS } from '@/lib/device/recognition-session';
import { createDeviceTranscriber } from '@/lib/device/transcriber';
import type { TranscriptionOptions } from '@/lib/services/transcriber';
import { createNativeEvents } from '@/tests/support/native-events';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-CA' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const AUDIO_URI = 'file:///documents/note.m4a';
const isAndroid = Platform.OS === 'android';

function createRecognizer() {
  const events = createNativeEvents();
  return {
    ...events,
    start: jest.fn(),
    abort: jest.fn(() => events.emit('error', { error: 'aborted' })),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSpeechRecognizerPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getSupportedLocales: jest.fn(async () => ({ locales: ['en-US'], installedLocales: ['en-US'] })),
    androidTriggerOfflineModelDownload: jest.fn(),
  };
}

let recognizer: ReturnType<typeof createRecognizer>;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 34 : '18.0');
  recognizer = createRecognizer();
  Object.assign(ExpoSpeechRecognitionModule, recognizer);
});

/** `outcome` is the text, or the failure of the TranscriptionError. */
async function startTranscription(options?: TranscriptionOptions, transcriber = createDeviceTranscriber()) {
  const outcome = transcriber.transcribe(AUDIO_URI, options).then(
    ({ text }) => text,
    (error) => ({ failure: error.failure }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

function emitSpeech(...finalSegments: string[]): void {
  recognizer.emit('audiostart');
  for (const transcript of finalSegments)
    recognizer.emit('result', { isFinal: true, results: [{ transcript }] });
}

function emitErrorAndEnd(error: string): void {
  recognizer.emit('error', { error });
  recognizer.emit('end');
}

test('the session requires on-device recognition', async () => {
  await startTranscription();

  expect(recognizer.start.mock.calls[0][0].requiresOnDeviceRecognition).toBe(true);
});

test('the session reads the file as 16 kHz mono, in the closest installed locale, with the vocabulary', async () => {
  await startTranscription({ vocabulary: ['IDF'] });

  expect(recognizer.start.mock.calls[0][0]).toMatchObject({
    audioSource: { uri: AUDIO_URI, sampleRate: 16_000, audioChannels: 1 },
    lang: 'en-US',
    contextualStrings: ['IDF'],
  });
});

test('the segments of a long note are joined when the session ends', async () => {
  const { outcome } = await startTranscription();

  emitSpeech('Panel B terminated.', ' Ground bar added.');
  recognizer.emit('result', { isFinal: true, results: [] });
  recognizer.emit('end');

  expect(await outcome).toBe('Panel B terminated. Ground bar added.');
});

test('no listener remains after the session', async () => {
  await startTranscription();

  emitSpeech('Done.');
  recognizer.emit('end');

  expect(recognizer.countListeners()).toBe(0);
});

test('no session starts on a phone without on-device recognition', async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  const { outcome } = await startTranscription();

  expect(await outcome).toEqual({ failure: 'unavailable' });
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('a denied speech permission fails as permission_denied', async () => {
  recognizer.getSpeechRecognizerPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await (await startTranscription()).outcome).toEqual({ failure: 'permission_denied' });
});

test('a language that the recogniser does not support fails as unavailable', async () => {
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['de-DE'], installedLocales: ['de-DE'] });

  expect(await (await startTranscription()).outcome).toEqual({ failure: 'unavailable' });
});

test('the phone’s own locale is tried when the recogniser cannot list its locales', async () => {
  recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));

  await startTranscription();

  expect(recognizer.start.mock.calls[0][0].lang).toBe('en-CA');
});

test.each([
  ['not-allowed', 'permission_denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', isAndroid ? 'language_missing' : 'unavailable'],
  ['no-speech', 'no_speech'],
  ['speech-timeout', 'no_speech'],
  ['audio-capture', 'error'],
  ['busy', 'error'],
  ['network', 'error'],
])('the error %s fails as %s', async (error, failure) => {
  const { outcome } = await startTranscription();

  emitErrorAndEnd(error);

  expect(await outcome).toEqual({ failure });
});

test('a session that ends without text fails as no_speech', async () => {
  const { outcome } = await startTranscription();

  emitSpeech();
  recognizer.emit('end');

  expect(await outcome).toEqual({ failure: 'no_speech' });
});

test('text received before no-speech is kept', async () => {
  const { outcome } = await startTranscription();

  emitSpeech('Rack labelled.');
  emitErrorAndEnd('no-speech');

  expect(await outcome).toBe('Rack labelled.');
});

test('text that another error cut short is not returned as the transcript', async () => {
  const { outcome } = await startTranscription();

  emitSpeech('Rack labelled.');
  emitErrorAndEnd('network');

  expect(await outcome).toEqual({ failure: 'error' });
});

test('an error that no end event follows still fails the call', async () => {
  const { outcome } = await startTranscription();

  recognizer.emit('error', { error: 'not-allowed' });
  await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);

  expect(await outcome).toEqual({ failure: 'permission_denied' });
});

test('a late end event of the previous session is ignored', async () => {
  const { outcome } = await startTranscription();

  recognizer.emit('end');
  emitSpeech('Rack labelled.');
  recognizer.emit('end');

  expect(await outcome).toBe('Rack labelled.');
});

test('a recogniser that sends no event is aborted after the inactivity timeout', async () => {
  const { outcome } = await startTranscription();

  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS + END_TIMEOUT_MS);

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(await outcome).toEqual({ failure: 'error' });
});

test('each result restarts the inactivity timeout', async () => {
  await startTranscription();

  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS * 0.75);
  emitSpeech('Still talking.');
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS * 0.75);

  expect(recognizer.abort).not.toHaveBeenCalled();
});

test('aborting the signal stops the recogniser and rejects', async () => {
  const controller = new AbortController();
  const { outcome } = await startTranscription({ signal: controller.signal });
  emitSpeech('Rack labelled.');

  controller.abort();
  recognizer.emit('end');

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(await outcome).toEqual({ failure: 'error' });
});

test('an abort waits until the recogniser has started', async () => {
  const controller = new AbortController();
  await startTranscription({ signal: controller.signal });

  controller.abort();
  expect(recognizer.abort).not.toHaveBeenCalled();
  emitSpeech();

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test('no session starts for a signal that is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await startTranscription({ signal: controller.signal });

  expect(recognizer.start).not.toHaveBeenCalled();
});

test('a second call does not start while a session runs', async () => {
  const transcriber = createDeviceTranscriber();

  await startTranscription({}, transcriber);
  await startTranscription({}, transcriber);

  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('no session starts on Android 12, although it reports on-device support', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

    const { outcome } = await startTranscription();

    expect(await outcome).toEqual({ failure: 'unavailable' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('a supported language that is not installed fails as language_missing', async () => {
    recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: [] });

    expect(await (await startTranscription()).outcome).toEqual({ failure: 'language_missing' });
  });

  test('requestLanguageDownload asks for the closest supported locale', async () => {
    recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: [] });

    await createDeviceTranscriber().requestLanguageDownload?.();

    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
  });
} else {
  test('iOS offers no language download', () => {
    expect(createDeviceTranscriber().requestLanguageDownload).toBeUndefined();
  });
}
