export interface RecordingProgress {
  durationMs: number;
  /** From 0 (silence) to 1. */
  level: number;
}

export interface RecordingListener {
  onProgress(progress: RecordingProgress): void;
  /** The system paused or ended the recording, as for a call. The caller then calls `stop`. */
  onInterruption(): void;
}

export interface Recording {
  /** The .m4a being written, relative to the document directory. The caller deletes it. */
  path: string;
  /** Finalises the file. Call it once. */
  stop(): Promise<{ durationMs: number }>;
}

export interface AudioRecorder {
  /** The caller obtains the microphone permission first. */
  startRecording(listener: RecordingListener): Promise<Recording>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** Playback reached the end, or the system interrupted it. The playback is already released. */
  onEnd(): void;
  /** The file could not be played. The playback is already released. */
  onError(error: Error): void;
}

export interface Playback {
  /** Stops and releases the playback. No listener is called afterwards. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(uri: string, startPositionMs: number, listener: PlaybackListener): Promise<Playback>;
}
