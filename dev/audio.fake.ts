import type { AudioPlayer, AudioRecorder } from '@/lib/services/audio';
import type { FileStorage } from '@/lib/services/file-storage';

import type { FakeSettings } from './fake-settings';
import type { WriteTemporaryFile } from './temporary-files';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTION_DELAY_MS = 3000;
/** A fake recording is silence at the real recorder's 32 kbit/s, so its size gives its duration. */
const BYTES_PER_MS = 4;

export function createAudioBytes(durationMs: number): Uint8Array {
  return new Uint8Array(durationMs * BYTES_PER_MS);
}

/** Rises and falls like speech. */
function getSpeechLevel(durationMs: number): number {
  return 0.1 + 0.85 * Math.abs(Math.sin(durationMs / 170) * Math.cos(durationMs / 610));
}

export function createFakeAudioRecorder(
  settings: FakeSettings,
  writeTemporaryFile: WriteTemporaryFile,
): AudioRecorder {
  return {
    async startRecording(listener) {
      if (settings.recorder === 'fail') throw new Error('recorder is set to fail');
      let durationMs = 0;
      const interval = setInterval(() => {
        durationMs += PROGRESS_INTERVAL_MS;
        listener.onProgress({ durationMs, level: getSpeechLevel(durationMs) });
        if (settings.recorder === 'interrupted' && durationMs >= INTERRUPTION_DELAY_MS) {
          clearInterval(interval);
          listener.onInterruption();
        }
      }, PROGRESS_INTERVAL_MS);
      return {
        async stop() {
          clearInterval(interval);
          return { uri: await writeTemporaryFile('m4a', createAudioBytes(durationMs)), durationMs };
        },
      };
    },
  };
}

export function createFakeAudioPlayer(files: FileStorage): AudioPlayer {
  return {
    async startPlayback(uri, startPositionMs, listener) {
      const durationMs = (await files.readBytes(uri)).length / BYTES_PER_MS;
      let positionMs = startPositionMs;
      const interval = setInterval(() => {
        positionMs += PROGRESS_INTERVAL_MS;
        if (positionMs < durationMs) return listener.onProgress(positionMs);
        clearInterval(interval);
        listener.onEnd();
      }, PROGRESS_INTERVAL_MS);
      return { stop: () => clearInterval(interval) };
    },
  };
}
