import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import {
  type Transcriber,
  TranscriptionError,
  type TranscriptionFailure,
  type TranscriptionOptions,
} from '@/lib/services/transcriber';

import { CHANNEL_COUNT, SAMPLE_RATE_HZ } from './audio-settings';
import { joinTranscript } from './join-transcript';
import { runRecognitionSession } from './recognition-session';
import { selectLocale } from './select-locale';

/** Android 13. Older versions cannot read a file, and would use a recogniser that may send audio away. */
const MIN_ANDROID_API_LEVEL = 33;
/** At the default of 15 ms, the recogniser can fall behind and drop audio. */
const CHUNK_DELAY_MS = 50;

export function createDeviceTranscriber(): Transcriber {
  // Starting a session cancels the one that is running.
  const enqueue = pLimit(1);
  return {
    transcribe: (audioUri, options = {}) =>
      enqueue(() => transcribeFile(audioUri, options)).catch((error: unknown) => {
        throw error instanceof TranscriptionError ? error : new TranscriptionError('error', { cause: error });
      }),
    requestLanguageDownload: Platform.OS === 'android' ? requestLanguageDownload : undefined,
  };
}

async function transcribeFile(
  audioUri: string,
  { vocabulary = [], signal }: TranscriptionOptions,
): Promise<{ text: string }> {
  if (!canRecognizeOnDevice()) throw new TranscriptionError('unavailable');
  // On iOS, an on-device session does not check this permission itself.
  const permission = await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync();
  if (!permission.granted) throw new TranscriptionError('permission_denied');
  const { locale, needsDownload } = await findLocale();
  if (needsDownload) throw new TranscriptionError('language_missing');
  if (signal?.aborted) throw new Error('the signal was aborted before the session started');

  const { results, error } = await runRecognitionSession(
    getSessionOptions(audioUri, locale, vocabulary),
    signal,
  );
  const failure = error && toFailure(error.error);
  // `no_speech` also ends a note that has speech followed by silence. After any other error, text is missing.
  if (failure && failure !== 'no_speech') throw new TranscriptionError(failure, { cause: error });
  const text = joinTranscript(results);
  if (text === '') throw new TranscriptionError('no_speech');
  return { text };
}

function canRecognizeOnDevice(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

async function findLocale(): Promise<{ locale: string; needsDownload: boolean }> {
  const { languageTag } = getLocales()[0];
  // Some Android recognisers cannot list their locales. The session then reports a missing one.
  const support = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => undefined);
  if (!support?.locales.length) return { locale: languageTag, needsDownload: false };

  // iOS lists every supported locale as installed.
  const installedLocale = selectLocale(languageTag, support.installedLocales);
  const locale = installedLocale ?? selectLocale(languageTag, support.locales);
  if (locale === undefined) throw new TranscriptionError('unavailable');
  return { locale, needsDownload: installedLocale === undefined };
}

async function requestLanguageDownload(): Promise<void> {
  const { locale } = await findLocale();
  await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
}

function getSessionOptions(
  audioUri: string,
  locale: string,
  vocabulary: readonly string[],
): ExpoSpeechRecognitionOptions {
  return {
    // The default sends the audio to a server. The patch in patches/ stops iOS from ignoring this option.
    requiresOnDeviceRecognition: true,
    lang: locale,
    audioSource: {
      uri: audioUri,
      sampleRate: SAMPLE_RATE_HZ,
      audioChannels: CHANNEL_COUNT,
      chunkDelayMillis: CHUNK_DELAY_MS,
    },
    contextualStrings: [...vocabulary],
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
  };
}

function toFailure(code: ExpoSpeechRecognitionErrorCode): TranscriptionFailure {
  switch (code) {
    case 'not-allowed':
      return 'permission_denied';
    case 'service-not-allowed':
      return 'unavailable';
    case 'language-not-supported':
      // Only Android can download a language.
      return Platform.OS === 'android' ? 'language_missing' : 'unavailable';
    case 'no-speech':
    case 'speech-timeout':
      return 'no_speech';
    default:
      return 'error';
  }
}
