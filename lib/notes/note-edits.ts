import { addCapture, updateCapture } from '@/lib/captures/capture-edits';
import type { TextCapture, VoiceCapture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

/** About twice the transcript of a recording of MAX_RECORDING_DURATION_MS. */
export const MAX_NOTE_TEXT_LENGTH = 20_000;

export type Note = VoiceCapture | TextCapture;

/** Files the note to the active work item. */
export function addTextNote(
  record: JobRecord,
  note: Pick<TextCapture, 'id' | 'capturedAt' | 'text'>,
): JobRecord {
  const { id: jobId, activeWorkItemId: workItemId } = record.job;
  return addCapture(record, { ...note, type: 'text', jobId, workItemId });
}

export function getNoteText(note: Note): string | undefined {
  return note.type === 'text' ? note.text : note.transcript;
}

/** Text typed into a voice note ends its transcription. Only a voice note accepts empty `text`. */
export function setNoteText(record: JobRecord, noteId: string, text: string): JobRecord {
  return updateCapture(record, noteId, (capture) => {
    if (capture.type === 'text') return { ...capture, text };
    if (capture.type !== 'voice') return capture;
    if (text === '') return { ...capture, transcript: undefined, transcriptStatus: 'none' };
    return { ...capture, transcript: text, transcriptStatus: 'done', transcriptFailure: undefined };
  });
}
