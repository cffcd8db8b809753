import { TranscriptionError, type Transcriber } from '@/lib/services/transcriber';

import type { FakeSettings } from './fake-settings';

export const FAKE_TRANSCRIPT = 'Panel B terminated, ports 1 to 24. Ground bar was missing, added one.';
export const FAKE_TRANSCRIPTION_DELAY_MS = 1500;
const SLOW_TRANSCRIPTION_DELAY_MS = 120_000;

export function createFakeTranscriber(settings: FakeSettings): Transcriber {
  return {
    transcribe: (_audioUri, options) =>
      new Promise((resolve, reject) => {
        const mode = settings.transcriber;
        const timeout = setTimeout(
          () =>
            mode === 'succeed' || mode === 'slow'
              ? resolve({ text: FAKE_TRANSCRIPT })
              : reject(new TranscriptionError(mode)),
          mode === 'slow' ? SLOW_TRANSCRIPTION_DELAY_MS : FAKE_TRANSCRIPTION_DELAY_MS,
        );
        options?.signal?.addEventListener('abort', () => {
          clearTimeout(timeout);
          reject(new TranscriptionError('error'));
        });
      }),
    async requestLanguageDownload() {
      settings.transcriber = 'succeed';
    },
  };
}
