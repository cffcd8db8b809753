import type { AudioPlayer, AudioRecorder } from '@/lib/services/audio';
import type { FileStorage } from '@/lib/services/file-storage';

import type { FakeSettings } from './fake-settings';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTION_DELAY_MS = 3000;
/** A fake recording is silence at the real recorder's 32 kbit/s, so its size gives its duration. */
const BYTES_PER_MS = 4;
const MOVIE_BOX_BYTES = 116;

export const FAKE_RECORDING_DIRECTORY = 'Audio';

/** An MP4 movie header that states `durationMs`, then zeros. */
export function createAudioBytes(durationMs: number): Uint8Array {
  const bytes = new Uint8Array(Math.max(MOVIE_BOX_BYTES, durationMs * BYTES_PER_MS));
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MOVIE_BOX_BYTES);
  bytes.set(new TextEncoder().encode('moov'), 4);
  view.setUint32(8, MOVIE_BOX_BYTES - 8);
  bytes.set(new TextEncoder().encode('mvhd'), 12);
  view.setUint32(28, 1000);
  view.setUint32(32, durationMs);
  return bytes;
}

/** Rises and falls like speech. */
function getSpeechLevel(durationMs: number): number {
  return 0.1 + 0.85 * Math.abs(Math.sin(durationMs / 170) * Math.cos(durationMs / 610));
}

/** As on iOS, the file is unplayable until `stop`. */
export function createFakeAudioRecorder(settings: FakeSettings, files: FileStorage): AudioRecorder {
  let recordingCount = 0;
  return {
    async startRecording(listener) {
      if (settings.recorder === 'fail') throw new Error('recorder is set to fail');
      recordingCount += 1;
      const path = `${FAKE_RECORDING_DIRECTORY}/${Date.now()}-${recordingCount}.m4a`;
      await files.writeFile(files.getUri(path), createAudioBytes(0));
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
        path,
        async stop() {
          clearInterval(interval);
          await files.writeFile(files.getUri(path), createAudioBytes(durationMs));
          return { durationMs };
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
