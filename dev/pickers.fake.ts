import type { DocumentPicker, PhotoPicker, PhotoPickerResult, PickedPhoto } from '@/lib/services/pickers';

import type { FakeSettings } from './fake-settings';
import type { WriteTemporaryFile } from './temporary-files';

/** A file for the user to "pick". */
interface FakeSelection extends Omit<PickedPhoto, 'uri'> {
  contents: string | Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Each call takes the first file. The user cancels when there is none. */
  queuedFiles: FakeSelection[];
}

export interface FakePhotoPicker extends PhotoPicker {
  /** The camera and a single pick take the first photo, a multiple pick all. The user cancels when there is none. */
  queuedPhotos: FakeSelection[];
  /** What Android kept after ending the app. */
  pendingPhotos: FakeSelection[];
}

function copySelections(
  selections: FakeSelection[],
  writeTemporaryFile: WriteTemporaryFile,
): Promise<PickedPhoto[]> {
  return Promise.all(
    selections.map(async ({ contents, ...details }) => ({
      ...details,
      uri: await writeTemporaryFile('tmp', contents),
    })),
  );
}

export function createFakeDocumentPicker(writeTemporaryFile: WriteTemporaryFile): FakeDocumentPicker {
  const queuedFiles: FakeSelection[] = [];
  return {
    queuedFiles,
    pickFile: async () => (await copySelections(queuedFiles.splice(0, 1), writeTemporaryFile))[0],
  };
}

export function createFakePhotoPicker(
  settings: FakeSettings,
  writeTemporaryFile: WriteTemporaryFile,
): FakePhotoPicker {
  const queuedPhotos: FakeSelection[] = [];
  const pendingPhotos: FakeSelection[] = [];

  async function pickQueuedPhotos(maxCount: number): Promise<PhotoPickerResult> {
    const photos = await copySelections(queuedPhotos.splice(0, maxCount), writeTemporaryFile);
    return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
  }

  return {
    queuedPhotos,
    pendingPhotos,
    takePhoto: async () => (settings.camera === 'denied' ? { status: 'denied' } : pickQueuedPhotos(1)),
    pickPhotos: async ({ allowsMultiple }) =>
      settings.photoLibrary === 'denied'
        ? { status: 'denied' }
        : pickQueuedPhotos(allowsMultiple ? Infinity : 1),
    getPendingPhotos: () => copySelections(pendingPhotos.splice(0), writeTemporaryFile),
  };
}
