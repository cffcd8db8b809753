import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { getUserMessage, UserFacingError } from '@/lib/errors/user-facing-error';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { PhotoPicker, PhotoPickerResult } from '@/lib/services/pickers';
import { isJobDeleted } from '@/lib/storage/job-storage';
import { compareTimestamps } from '@/lib/time/timestamp';

import {
  readPendingTarget,
  removePendingTarget,
  writePendingTarget,
  type PhotoSource,
  type PhotoTarget,
} from './pending-photo-target';
import { createSelection, removeSelection, stageSelection, type PhotoSelection } from './photo-selection';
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

export interface SaveOptions {
  /** Called before each photo. */
  onProgress?: (batch: PhotoBatch) => void;
  /** Drops the library photos that have not begun to save. A camera photo has no other copy, so it is saved. */
  signal?: AbortSignal;
}

export type AddPhotosResult =
  { status: 'picked'; batch: PhotoBatch } | { status: 'cancelled' } | { status: 'denied' };

/** Opens the camera or the library, and saves what it returns. */
export async function addPhotos(
  services: JobServices,
  target: PhotoTarget,
  options: SaveOptions = {},
): Promise<AddPhotosResult> {
  const { clock, keyValueStorage, photoPicker } = services;
  // The target matters only if Android ends the app, so a failure to store it does not block the picker.
  await ignoreFailure(writePendingTarget(keyValueStorage, { ...target, openedAt: clock.getTimestamp() }));
  const result = await openPicker(photoPicker, target.source).finally(() =>
    ignoreFailure(removePendingTarget(keyValueStorage)),
  );
  if (result.status !== 'picked') return result;
  const selection = createSelection(services, target, result.photos, clock.getTimestamp());
  return { status: 'picked', batch: await saveSelection(services, selection, options) };
}

/** The photos of a picker that was open when Android ended the app. They are returned once. */
export async function takePendingSelection(services: JobServices): Promise<PhotoSelection | undefined> {
  const { clock, keyValueStorage, photoPicker } = services;
  const target = await readPendingTarget(keyValueStorage);
  if (!target || compareTimestamps(clock.getTimestamp(), target.openedAt) > MAX_PENDING_TARGET_AGE_MS) {
    return undefined;
  }
  const pickedPhotos = await photoPicker.getPendingPhotos();
  // The target stays: its picker may still be open, or Android may deliver the result after launch.
  if (pickedPhotos.length === 0) return undefined;
  await ignoreFailure(removePendingTarget(keyValueStorage));
  return createSelection(services, target, pickedPhotos, target.openedAt);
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
export async function saveSelection(
  services: JobServices,
  selection: PhotoSelection,
  { onProgress, signal }: SaveOptions = {},
): Promise<PhotoBatch> {
  const { target, pickedAt, isRetry } = selection;
  let batch: PhotoBatch = { totalCount: selection.photos.length, savedIds: [], failures: [] };
  // A phone that locks suspends the app.
  const allowSleep = services.display.keepAwake();
  for (const photo of await stageSelection(services, selection)) {
    if (signal?.aborted && target.source === 'library') break;
    onProgress?.(batch);
    try {
      await savePhoto(services, target, photo, { id: photo.captureId, pickedAt, isRetry });
      batch = { ...batch, savedIds: [...batch.savedIds, photo.captureId] };
    } catch (error) {
      if (await isJobDeleted(services, target.jobId)) break;
      const failure = { fileName: photo.name, userMessage: getUserMessage(error, WRITE_FAILURE_MESSAGE) };
      batch = { ...batch, failures: [...batch.failures, failure] };
    }
  }
  await ignoreFailure(removeSelection(services, selection));
  allowSleep();
  return batch;
}
