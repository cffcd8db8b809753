import { addCapture } from '@/lib/captures/capture-edits';
import type { JobServices } from '@/lib/jobs/job-editor';

import { deletePendingRecording, type RecordedAudio } from './pending-recording';

/** Files the note to the active work item, once. After a failure the recording remains, for another attempt. */
export async function saveVoiceNote(services: JobServices, audio: RecordedAudio): Promise<void> {
  const { files, jobs, permissions } = services;
  // The recording must not depend on the recogniser's module.
  const isSpeechGranted = await permissions.isGranted('speech').catch(() => false);
  await jobs.editJobWithFiles(audio.jobId, async (allocateFile) => {
    const audioFile = allocateFile('m4a');
    // Copied, not moved, because a failed edit deletes the allocated file. Ten minutes are about 2.4 MB.
    await files.writeFile(audioFile.uri, await files.readBytes(files.getUri(audio.path)));
    return (record) => {
      if (record.captures.some(({ id }) => id === audio.noteId)) return record;
      return addCapture(record, {
        id: audio.noteId,
        jobId: audio.jobId,
        workItemId: record.job.activeWorkItemId,
        type: 'voice',
        capturedAt: audio.startedAt,
        localUri: audioFile.path,
        durationMs: Math.round(audio.durationMs),
        transcriptStatus: isSpeechGranted ? 'pending' : 'none',
        transcriptionAttemptCount: 0,
      });
    };
  });
  await deletePendingRecording(services, audio);
}
