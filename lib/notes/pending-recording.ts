import { z } from 'zod';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { StorageServices } from '@/lib/storage/job-storage';
import { PENDING_RECORDING_KEY } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { idSchema, relativePathSchema, timestampSchema } from '@/lib/storage/schemas/primitives';

import { readMp4DurationMs } from './mp4-duration';

const pendingRecordingSchema = z.object({
  /** Chosen when recording starts, so that saving again after a restart adds no second note. */
  noteId: idSchema,
  jobId: idSchema,
  /** The recorder's file. */
  path: relativePathSchema,
  startedAt: timestampSchema,
});

export type PendingRecording = z.infer<typeof pendingRecordingSchema>;

export interface RecordedAudio extends PendingRecording {
  durationMs: number;
}

type RecoveryResult = { status: 'ready'; audio: RecordedAudio } | { status: 'none' | 'unplayable' };

/** Never rejects: the value matters only if the process ends, so it must not block the recording. */
export function writePendingRecording(
  { keyValueStorage }: StorageServices,
  recording: PendingRecording,
): Promise<void> {
  return ignoreFailure(keyValueStorage.setItem(PENDING_RECORDING_KEY, JSON.stringify(recording)));
}

/** Never rejects. Either deletion alone keeps the next launch from recovering the recording. */
export async function deletePendingRecording(
  { files, keyValueStorage }: StorageServices,
  { path }: PendingRecording,
): Promise<void> {
  await ignoreFailure(files.deleteFile(files.getUri(path)));
  await ignoreFailure(keyValueStorage.removeItem(PENDING_RECORDING_KEY));
}

/**
 * Finds the recording that was unsaved when the process ended, and deletes it if it is unplayable. A file is
 * finalised by `stop`, and on Android also by the media server when the app's process ends.
 */
export async function recoverPendingRecording(storage: StorageServices): Promise<RecoveryResult> {
  const { files, keyValueStorage } = storage;
  const json = await keyValueStorage.getItem(PENDING_RECORDING_KEY);
  const result = json === undefined ? undefined : parseStoredValue(json, pendingRecordingSchema);
  if (result?.status !== 'ready') return { status: 'none' };

  const uri = files.getUri(result.value.path);
  const hasFile = (await files.getFileSize(uri)) !== undefined;
  const durationMs = hasFile ? readMp4DurationMs(await files.readBytes(uri)) : undefined;
  if (durationMs !== undefined) return { status: 'ready', audio: { ...result.value, durationMs } };
  await deletePendingRecording(storage, result.value);
  return { status: hasFile ? 'unplayable' : 'none' };
}
