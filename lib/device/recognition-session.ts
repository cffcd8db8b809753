import {
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { RecognitionResult } from './join-transcript';

const TICK_MS = 1000;
/** Silence produces no event, and Android takes 230 s to stream a 10-minute recording. */
export const INACTIVITY_TIMEOUT_MS = 240_000;
/** How long `end` may take after an error. One setup failure on iOS never sends it. */
export const END_TIMEOUT_MS = 3000;

interface RecognitionOutcome {
  results: RecognitionResult[];
  /** The first error. It is `aborted` after an abort or the inactivity timeout. */
  error?: ExpoSpeechRecognitionErrorEvent;
}

/**
 * Runs the recogniser once. Its events carry no session id, so this resolves only when the session has
 * ended, even after an abort, and the next session cannot receive its events.
 */
export function runRecognitionSession(
  options: ExpoSpeechRecognitionOptions,
  signal?: AbortSignal,
): Promise<RecognitionOutcome> {
  return new Promise((resolve) => {
    const outcome: RecognitionOutcome = { results: [] };
    let hasStarted = false;
    let inactiveMs = 0;

    // Events arrive in a later task, and a `start` that throws leaves nothing to clean up.
    ExpoSpeechRecognitionModule.start(options);

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('audiostart', () => {
        hasStarted = true;
        abortIfRequested();
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        if (!hasStarted) return;
        inactiveMs = 0;
        outcome.results.push({ text: results[0]?.transcript ?? '', isFinal });
      }),
      ExpoSpeechRecognitionModule.addListener('error', recordError),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        // Android can send a second `end` for the previous session.
        if (hasStarted || outcome.error) finish();
      }),
    ];
    signal?.addEventListener('abort', abortIfRequested);

    // Counts ticks, not clock time, so that time spent suspended in the background is not inactivity.
    const timer = setInterval(() => {
      inactiveMs += TICK_MS;
      if (outcome.error && inactiveMs >= END_TIMEOUT_MS) finish();
      else if (inactiveMs >= INACTIVITY_TIMEOUT_MS) abort(`no event for ${inactiveMs} ms`);
    }, TICK_MS);

    /** iOS starts asynchronously, and an abort that arrives before the start does not prevent it. */
    function abortIfRequested(): void {
      if (hasStarted && signal?.aborted) abort('the signal was aborted');
    }

    function abort(message: string): void {
      recordError({ error: 'aborted', message });
      ExpoSpeechRecognitionModule.abort();
    }

    function recordError(error: ExpoSpeechRecognitionErrorEvent): void {
      outcome.error ??= error;
      inactiveMs = 0;
    }

    function finish(): void {
      clearInterval(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      signal?.removeEventListener('abort', abortIfRequested);
      resolve(outcome);
    }
  });
}
