import {
  AudioModule,
  AudioQuality,
  type AudioRecorder as NativeRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  type RecordingStatus,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { clamp } from '@/lib/geometry/points';
import type { AudioRecorder, Recording, RecordingListener } from '@/lib/services/audio';

import { CHANNEL_COUNT, PROGRESS_INTERVAL_MS, RECORDING_AUDIO_MODE, SAMPLE_RATE_HZ } from './audio-settings';

const SILENCE_DBFS = -60;

/** The native constructor takes the platform's options at the top level, as `useAudioRecorder` passes them. */
const RECORDING_OPTIONS: Partial<RecordingOptions> = {
  extension: '.m4a',
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: CHANNEL_COUNT,
  bitRate: 32_000,
  isMeteringEnabled: true,
  // The system can empty the cache directory during a recording.
  directory: 'document',
  ...(Platform.OS === 'android'
    ? { outputFormat: 'mpeg4', audioEncoder: 'aac' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
};

export function createDeviceAudioRecorder(): AudioRecorder {
  return {
    async startRecording(listener) {
      await setAudioModeAsync(RECORDING_AUDIO_MODE);
      // One recorder for each recording: on iOS, a recorder that is prepared again reuses its file.
      const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      try {
        await recorder.prepareToRecordAsync();
        recorder.record();
        // iOS does not throw when a call holds the microphone.
        if (!recorder.isRecording) throw new Error('the recorder did not start');
      } catch (error) {
        recorder.release();
        throw error;
      }
      return monitorRecording(recorder, listener);
    },
  };
}

function monitorRecording(recorder: NativeRecorder, listener: RecordingListener): Recording {
  // Read now: after a media services reset, iOS points the recorder at a new, empty file.
  const uri = recorder.uri ?? '';
  let durationMs = 0;

  // expo-audio sends no event when a call pauses the recorder, and none with the level.
  const timer = setInterval(() => {
    const status = recorder.getStatus();
    durationMs = Math.max(durationMs, status.durationMillis);
    if (status.isRecording) listener.onProgress({ durationMs, level: toLevel(status.metering) });
    else reportInterruption();
  }, PROGRESS_INTERVAL_MS);
  const subscription = recorder.addListener('recordingStatusUpdate', reportInterruption);

  function stopMonitoring(): void {
    clearInterval(timer);
    subscription.remove();
  }

  function reportInterruption(): void {
    stopMonitoring();
    listener.onInterruption();
  }

  return {
    // expo-audio records into a subdirectory of the document directory: `Audio` or `ExpoAudio`.
    path: uri.split('/').slice(-2).join('/'),
    async stop() {
      stopMonitoring();
      try {
        // Stopping resets the duration to 0.
        durationMs = Math.max(durationMs, recorder.getStatus().durationMillis);
        await stopRecorder(recorder);
      } finally {
        recorder.release();
      }
      if (!new File(uri).size) throw new Error(`the recording at uri ${uri} is missing or empty`);
      return { durationMs };
    },
  };
}

async function stopRecorder(recorder: NativeRecorder): Promise<void> {
  if (Platform.OS !== 'android') return recorder.stop();
  // Android resolves `stop` even when it could not finalise the file, and then always sends one event.
  const finalStatus = new Promise<RecordingStatus>((resolve) =>
    recorder.addListener('recordingStatusUpdate', resolve),
  );
  await recorder.stop();
  const { hasError, error } = await finalStatus;
  if (hasError) throw new Error(`the recorder failed to stop: ${error}`);
}

function toLevel(meteringDbfs = SILENCE_DBFS): number {
  return clamp(1 - meteringDbfs / SILENCE_DBFS, 0, 1);
}
