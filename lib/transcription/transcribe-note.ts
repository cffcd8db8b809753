import type { JobServices } from '@/lib/jobs/job-editor';
import { TranscriptionError } from '@/lib/services/transcriber';
import type { VoiceCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

import { finishTranscription, setAttemptCount, type TranscriptionResult } from './transcript-edits';

/** An attempt that ends the process leaves its note pending. After this many, the note fails instead. */
export const MAX_TRANSCRIPTION_ATTEMPT_COUNT = 2;

const TRADE_TERMS = [
  'IDF',
  'MDF',
  'demarc',
  'Cat5e',
  'Cat6',
  'Cat6A',
  'PoE',
  'NVR',
  'VLAN',
  'RJ45',
  'keystone',
];

/** Apple documents a limit of 100 contextual strings. */
const MAX_VOCABULARY_SIZE = 100;

/** Stores the outcome on the pending `note`, unless `signal` aborts first. Rejects when a write fails. */
export async function transcribeNote(
  services: JobServices,
  note: VoiceCapture,
  signal: AbortSignal,
): Promise<void> {
  const result = await attemptTranscription(services, note, signal);
  if (signal.aborted) return;
  await services.jobs.editJob(note.jobId, (record) => finishTranscription(record, note.id, result));
}

async function attemptTranscription(
  { files, jobs, permissions, transcriber }: JobServices,
  note: VoiceCapture,
  signal: AbortSignal,
): Promise<TranscriptionResult> {
  if (!(await permissions.isGranted('speech'))) return { transcriptStatus: 'none' };
  if (note.transcriptionAttemptCount >= MAX_TRANSCRIPTION_ATTEMPT_COUNT) {
    return { transcriptStatus: 'failed', transcriptFailure: 'error' };
  }
  const record = await jobs.editJob(note.jobId, (latestRecord) =>
    setAttemptCount(latestRecord, note.id, note.transcriptionAttemptCount + 1),
  );
  if (signal.aborted) return { transcriptStatus: 'none' };

  try {
    const options = { vocabulary: buildVocabulary(record), signal };
    const transcript = (await transcriber.transcribe(files.getUri(note.localUri), options)).text.trim();
    if (transcript === '') return { transcriptStatus: 'failed', transcriptFailure: 'no_speech' };
    return { transcriptStatus: 'done', transcript };
  } catch (error) {
    const transcriptFailure = error instanceof TranscriptionError ? error.failure : 'error';
    return { transcriptStatus: 'failed', transcriptFailure };
  }
}

function buildVocabulary(record: JobRecord): string[] {
  const terms = new Set([...TRADE_TERMS, ...record.workItems.map((workItem) => workItem.name)]);
  return [...terms].slice(0, MAX_VOCABULARY_SIZE);
}
