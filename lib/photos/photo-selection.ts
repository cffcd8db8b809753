import { z } from 'zod';

import type { JobServices } from '@/lib/jobs/job-editor';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { PickedPhoto } from '@/lib/services/pickers';
import type { Services } from '@/lib/services/services';
import { PHOTO_SELECTION_KEY_PREFIX } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { idSchema } from '@/lib/storage/schemas/primitives';

import { photoTargetSchema, type PhotoTarget } from './pending-photo-target';

const photoSelectionSchema = z.object({
  id: idSchema,
  target: photoTargetSchema,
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
): PhotoSelection {
  const photos = pickedPhotos.map((photo) => ({ ...photo, captureId: ids.createId() }));
  return { id: ids.createId(), target, photos };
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
  const keys = (await keyValueStorage.getAllKeys()).filter((key) =>
    key.startsWith(PHOTO_SELECTION_KEY_PREFIX),
  );
  const selections: PhotoSelection[] = [];
  for (const key of keys) {
    const result = parseStoredValue((await keyValueStorage.getItem(key)) ?? '', photoSelectionSchema);
    if (result.status !== 'ready') continue;
    const selection = result.value;
    // The job can have been deleted since.
    const record = await jobs.loadJob(selection.target.jobId).catch(() => undefined);
    const savedIds = new Set(record?.captures.map(({ id }) => id));
    const photos = selection.photos.filter(({ captureId }) => !savedIds.has(captureId));
    if (record && photos.length > 0) selections.push({ ...selection, photos });
    else await removeSelection(keyValueStorage, selection);
  }
  return selections;
}
