import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { getUserMessage, UserFacingError } from '@/lib/errors/user-facing-error';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '@/lib/services/pickers';
import { compareTimestamps } from '@/lib/time/timestamp';

import {
  readPendingTarget,
  removePendingTarget,
  writePendingTarget,
  type PhotoSource,
  type PhotoTarget,
} from './pending-photo-target';
import { savePhoto } from './save-photo';

/** An older target is left from a picker whose result Android dropped, and must not claim another picker's. */
const MAX_PENDING_TARGET_AGE_MS = 60 * 60 * 1000;

const WRITE_FAILURE_MESSAGE = 'Free up some space and try again.';

const PICKER_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera didn’t open. Try again, or choose a photo from the library.',
  library: 'Those photos couldn’t be read. A photo that is only in the cloud needs a connection.',
};

interface PhotoFailure {
  fileName: string;
  userMessage: string;
}

/** The outcome so far of one visit to the camera or the library. */
export interface PhotoBatch {
  totalCount: number;
  savedIds: string[];
  failures: PhotoFailure[];
}

type AddPhotosResult =
  { status: 'picked'; batch: PhotoBatch } | { status: 'cancelled' } | { status: 'denied' };

/** Opens the camera or the library, and saves what it returns. `onProgress` is called before each photo. */
export async function addPhotos(
  services: JobServices,
  target: PhotoTarget,
  onProgress?: (batch: PhotoBatch) => void,
): Promise<AddPhotosResult> {
  const { clock, keyValueStorage, photoPicker } = services;
  // The target matters only if Android ends the app, so a failure to store it does not block the picker.
  await ignoreFailure(writePendingTarget(keyValueStorage, { ...target, openedAt: clock.getTimestamp() }));
  const result = await openPicker(photoPicker, target.source).finally(() =>
    ignoreFailure(removePendingTarget(keyValueStorage)),
  );
  if (result.status !== 'picked') return result;
  return { status: 'picked', batch: await savePhotos(services, target, result.photos, onProgress) };
}

/** Saves the photos of a picker that was open when Android ended the app. Undefined when there are none. */
export async function recoverPendingPhotos(
  services: JobServices,
): Promise<{ target: PhotoTarget; batch: PhotoBatch } | undefined> {
  const { clock, keyValueStorage, photoPicker } = services;
  const target = await readPendingTarget(keyValueStorage);
  if (!target || compareTimestamps(clock.getTimestamp(), target.openedAt) > MAX_PENDING_TARGET_AGE_MS) {
    return undefined;
  }
  const pickedPhotos = await photoPicker.getPendingPhotos();
  // The target stays: its picker may still be open, or Android may deliver the result after launch.
  if (pickedPhotos.length === 0) return undefined;
  await ignoreFailure(removePendingTarget(keyValueStorage));
  return { target, batch: await savePhotos(services, target, pickedPhotos) };
}

async function openPicker(photoPicker: PhotoPicker, source: PhotoSource): Promise<PhotoPickerResult> {
  try {
    return await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos({ allowsMultiple: true }));
  } catch (cause) {
    throw new UserFacingError(`the picker for source ${source} failed`, PICKER_FAILURE_MESSAGES[source], {
      cause,
    });
  }
}

/** One photo at a time, because each decodes at full resolution. A failure affects only its own photo. */
async function savePhotos(
  services: JobServices,
  target: PhotoTarget,
  pickedPhotos: readonly PickedPhoto[],
  onProgress?: (batch: PhotoBatch) => void,
): Promise<PhotoBatch> {
  let batch: PhotoBatch = { totalCount: pickedPhotos.length, savedIds: [], failures: [] };
  // A phone that locks suspends the app, and may end it with photos still unsaved.
  const allowSleep = services.display.keepAwake();
  for (const pickedPhoto of pickedPhotos) {
    onProgress?.(batch);
    try {
      batch = { ...batch, savedIds: [...batch.savedIds, await savePhoto(services, target, pickedPhoto)] };
    } catch (error) {
      const failure = {
        fileName: pickedPhoto.name,
        userMessage: getUserMessage(error, WRITE_FAILURE_MESSAGE),
      };
      batch = { ...batch, failures: [...batch.failures, failure] };
    }
  }
  allowSleep();
  return batch;
}
