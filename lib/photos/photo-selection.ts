import { z } from 'zod';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { PickedPhoto } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import { isJobDeleted, type StorageServices } from '@/lib/storage/job-storage';
import { PHOTO_SELECTION_KEY_PREFIX } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { getJobDirectory } from '@/lib/storage/paths';
import { idSchema, timestampSchema } from '@/lib/storage/schemas/primitives';

import { photoTargetSchema, type PhotoTarget } from './pending-photo-target';

const photoSelectionSchema = z.object({
  id: idSchema,
  target: photoTargetSchema,
  pickedAt: timestampSchema,
  photos: z.array(
    z.object({
      /** Chosen before saving, so that a restart can tell which photos the job already has. */
      captureId: idSchema,
      uri: z.string(),
      name: z.string(),
      exifDateTime: z.string().optional(),
      exifOffset: z.string().optional(),
    }),
  ),
});

/** What one visit to the camera or the library returned. It is stored until its last photo is saved. */
export interface PhotoSelection extends z.infer<typeof photoSelectionSchema> {
  /** True for a selection that was read back after a restart. */
  isRetry?: boolean;
}

type SelectedPhoto = PhotoSelection['photos'][number];

export function createSelection(
  { ids }: Pick<Services, 'ids'>,
  target: PhotoTarget,
  pickedPhotos: readonly PickedPhoto[],
  pickedAt: string,
): PhotoSelection {
  const photos = pickedPhotos.map((photo) => ({ ...photo, captureId: ids.createId() }));
  return { id: ids.createId(), target, pickedAt, photos };
}

/**
 * Stores the selection, and moves its files into the job's directory: the cache directory is emptied, and
 * its location changes when iOS updates the app. Never rejects. A photo that cannot be moved keeps its `uri`.
 */
export async function stageSelection(
  { files, keyValueStorage }: StorageServices,
  selection: PhotoSelection,
): Promise<SelectedPhoto[]> {
  await ignoreFailure(keyValueStorage.setItem(getSelectionKey(selection), JSON.stringify(selection)));
  const stagedPhotos: SelectedPhoto[] = [];
  for (const photo of selection.photos) {
    const uri = files.getUri(`${getStagingDirectory(selection)}/${photo.captureId}`);
    try {
      // After a restart, the file has usually been moved already.
      if ((await files.getFileSize(photo.uri)) !== undefined) await files.moveFile(photo.uri, uri);
      stagedPhotos.push({ ...photo, uri });
    } catch {
      stagedPhotos.push(photo);
    }
  }
  return stagedPhotos;
}

export async function removeSelection(
  { files, keyValueStorage }: StorageServices,
  selection: PhotoSelection,
): Promise<void> {
  await ignoreFailure(files.deleteDirectory(files.getUri(getStagingDirectory(selection))));
  await keyValueStorage.removeItem(getSelectionKey(selection));
}

/** Call at launch. The selections that were being saved when the process ended, without their saved photos. */
export async function readInterruptedSelections(services: JobServices): Promise<PhotoSelection[]> {
  const { jobs, keyValueStorage } = services;
  const keys = await keyValueStorage.getAllKeys();
  const selections: PhotoSelection[] = [];
  for (const key of keys.filter((otherKey) => otherKey.startsWith(PHOTO_SELECTION_KEY_PREFIX))) {
    const result = parseStoredValue((await keyValueStorage.getItem(key)) ?? '', photoSelectionSchema);
    if (result.status !== 'ready') continue;
    const selection = result.value;
    const { jobId } = selection.target;
    const record = await jobs.loadJob(jobId).catch(() => undefined);
    // An unreadable job keeps its selection for the next launch.
    if (!record && !(await isJobDeleted(services, jobId))) continue;
    const savedIds = new Set(record?.captures.map(({ id }) => id));
    const photos = selection.photos.filter(({ captureId }) => !savedIds.has(captureId));
    if (record && photos.length > 0) selections.push({ ...selection, photos, isRetry: true });
    else await removeSelection(services, selection);
  }
  return selections;
}

function getSelectionKey({ id }: PhotoSelection): string {
  return PHOTO_SELECTION_KEY_PREFIX + id;
}

function getStagingDirectory({ id, target }: PhotoSelection): string {
  return `${getJobDirectory(target.jobId)}/selections/${id}`;
}
