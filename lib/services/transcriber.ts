export const TRANSCRIPTION_FAILURES = [
  /** The phone cannot recognise a file on the device: no recogniser, Dictation off, or Android 12 and older. */
  'unavailable',
  /** The on-device model for the phone's language is not installed. */
  'language_missing',
  'no_speech',
  'permission_denied',
  'error',
] as const;

export type TranscriptionFailure = (typeof TRANSCRIPTION_FAILURES)[number];

export class TranscriptionError extends Error {
  constructor(
    readonly failure: TranscriptionFailure,
    options?: ErrorOptions,
  ) {
    super(`transcription failed: ${failure}`, options);
    this.name = 'TranscriptionError';
  }
}

export interface TranscriptionOptions {
  /** Trade terms and work item names that the recogniser should prefer. At most 100. */
  vocabulary?: readonly string[];
  /** Aborting stops the recogniser and rejects the call. */
  signal?: AbortSignal;
}

/** On-device recognition only. The caller runs one transcription at a time. */
export interface Transcriber {
  /** Rejects with a TranscriptionError. */
  transcribe(audioUri: string, options?: TranscriptionOptions): Promise<{ text: string }>;
  /** Asks the system to download the language model. Only Android has it. */
  requestLanguageDownload?(): Promise<void>;
}
