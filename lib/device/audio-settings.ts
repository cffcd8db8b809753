import type { AudioMode } from 'expo-audio';

/** Android's recogniser does not resample, so the recorder and the transcriber must agree on these. */
export const SAMPLE_RATE_HZ = 16_000;
export const CHANNEL_COUNT = 1;

export const PROGRESS_INTERVAL_MS = 100;

/** Complete, because `setAudioModeAsync` resets every field that it is not given. */
export const PLAYBACK_AUDIO_MODE: AudioMode = {
  allowsRecording: false,
  allowsBackgroundRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

export const RECORDING_AUDIO_MODE: AudioMode = { ...PLAYBACK_AUDIO_MODE, allowsRecording: true };
