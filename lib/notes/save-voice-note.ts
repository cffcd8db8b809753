import { addCapture } from '@/lib/captures/capture-edits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { JobServices } from '@/lib/jobs/job-editor';

export interface RecordedAudio {
  jobId: string;
  /** A temporary file. */
  uri: string;
  durationMs: number;
  startedAt: string;
}

/** Files the note to the active work item. After a failure `audio.uri` still exists, for another attempt. */
export async function saveVoiceNote(
  { files, ids, jobs, permissions }: JobServices,
  audio: RecordedAudio,
): Promise<void> {
  // The recording must not depend on the recogniser's module.
  const isSpeechGranted = await permissions.isGranted('speech').catch(() => false);
  const id = ids.createId();
  await jobs.editJobWithFiles(audio.jobId, async (allocateFile) => {
    const audioFile = allocateFile('m4a');
    // Copied, not moved, because a failed edit deletes the allocated file. Ten minutes are about 2.4 MB.
    await files.writeFile(audioFile.uri, await files.readBytes(audio.uri));
    return (record) =>
      addCapture(record, {
        id,
        jobId: audio.jobId,
        workItemId: record.job.activeWorkItemId,
        type: 'voice',
        capturedAt: audio.startedAt,
        localUri: audioFile.path,
        durationMs: Math.round(audio.durationMs),
        transcriptStatus: isSpeechGranted ? 'pending' : 'none',
        transcriptionAttemptCount: 0,
      });
  });
  await ignoreFailure(files.deleteFile(audio.uri));
}
