import { z } from 'zod';

import type { JobServices } from '@/lib/jobs/job-editor';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { PickedPhoto } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import { getJobKey, PHOTO_SELECTION_KEY_PREFIX } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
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
export type PhotoSelection = z.infer<typeof photoSelectionSchema>;

export function createSelection(
  { ids }: Pick<Services, 'ids'>,
  target: PhotoTarget,
  pickedPhotos: readonly PickedPhoto[],
  pickedAt: string,
): PhotoSelection {
  const photos = pickedPhotos.map((photo) => ({ ...photo, captureId: ids.createId() }));
  return { id: ids.createId(), target, pickedAt, photos };
}

export function writeSelection(storage: KeyValueStorage, selection: PhotoSelection): Promise<void> {
  return storage.setItem(PHOTO_SELECTION_KEY_PREFIX + selection.id, JSON.stringify(selection));
}

export function removeSelection(storage: KeyValueStorage, { id }: PhotoSelection): Promise<void> {
  return storage.removeItem(PHOTO_SELECTION_KEY_PREFIX + id);
}

/** Call at launch. The selections that were being saved when the process ended, without their saved photos. */
export async function readInterruptedSelections({
  jobs,
  keyValueStorage,
}: JobServices): Promise<PhotoSelection[]> {
  const keys = await keyValueStorage.getAllKeys();
  const selections: PhotoSelection[] = [];
  for (const key of keys.filter((otherKey) => otherKey.startsWith(PHOTO_SELECTION_KEY_PREFIX))) {
    const result = parseStoredValue((await keyValueStorage.getItem(key)) ?? '', photoSelectionSchema);
    if (result.status !== 'ready') continue;
    const selection = result.value;
    const { jobId } = selection.target;
    const isJobDeleted = !keys.includes(getJobKey('record', jobId));
    const record = isJobDeleted ? undefined : await jobs.loadJob(jobId).catch(() => undefined);
    // An unreadable job keeps its selection for the next launch.
    if (!record && !isJobDeleted) continue;
    const savedIds = new Set(record?.captures.map(({ id }) => id));
    const photos = selection.photos.filter(({ captureId }) => !savedIds.has(captureId));
    if (record && photos.length > 0) selections.push({ ...selection, photos });
    else await removeSelection(keyValueStorage, selection);
  }
  return selections;
}
