import type { TranscriptionFailure } from '@/lib/services/transcriber';
import type { Capture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

export type TranscriptionResult =
  | { transcriptStatus: 'done'; transcript: string }
  | { transcriptStatus: 'failed'; transcriptFailure: TranscriptionFailure }
  | { transcriptStatus: 'none' };

export function listPendingNotes(record: JobRecord): VoiceCapture[] {
  return record.captures.filter((capture) => capture.type === 'voice').filter(isPending);
}

/** Makes a note without text pending again, which queues it. */
export function requestTranscription(record: JobRecord, noteId: string): JobRecord {
  return updateVoiceNotes(record, (note) => note.id === noteId && note.transcript === undefined, {
    transcriptStatus: 'pending',
    transcriptFailure: undefined,
    transcriptionAttemptCount: 0,
  });
}

export function setAttemptCount(record: JobRecord, noteId: string, attemptCount: number): JobRecord {
  return updateVoiceNotes(record, (note) => note.id === noteId && isPending(note), {
    transcriptionAttemptCount: attemptCount,
  });
}

/** Changes only a pending note, so a late result never replaces typed text or outdates a signed PDF. */
export function finishTranscription(
  record: JobRecord,
  noteId: string,
  result: TranscriptionResult,
): JobRecord {
  return updateVoiceNotes(record, (note) => note.id === noteId && isPending(note), result);
}

/** The queue aborts the transcription of a note that is no longer pending. */
export function cancelTranscriptions(record: JobRecord): JobRecord {
  return updateVoiceNotes(record, isPending, { transcriptStatus: 'none' });
}

function isPending(note: VoiceCapture): boolean {
  return note.transcriptStatus === 'pending';
}

function updateVoiceNotes(
  record: JobRecord,
  isTarget: (note: VoiceCapture) => boolean,
  changes: Partial<VoiceCapture>,
): JobRecord {
  const updateCapture = (capture: Capture): Capture =>
    capture.type === 'voice' && isTarget(capture) ? { ...capture, ...changes } : capture;
  return { ...record, captures: record.captures.map(updateCapture) };
}
