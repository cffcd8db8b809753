import { parse as parseExif } from 'exifr';

import type { FakeSettings } from '@/dev/fake-settings';
import type {
  DocumentPicker,
  PhotoPicker,
  PhotoPickerResult,
  PickedFile,
  PickedPhoto,
} from '@/lib/services/pickers';

import { writeTemporaryFile } from './private-file-system';

const PENDING_PHOTOS_KEY = 'preview-pending-photos';
const PHOTO_TYPES = 'image/*,.heic,.heif';

interface ExifTimeTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
}

/** Resolves to no files when the user cancels. */
function chooseFiles(accept: string, allowsMultiple: boolean): Promise<File[]> {
  // Without a recent click, as after a reload on the Photos screen, the browser opens nothing and sends no event.
  if (!navigator.userActivation.isActive) return Promise.resolve([]);
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  input.multiple = allowsMultiple;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

async function copyToCache(file: File): Promise<PickedFile> {
  const extension = /\.(\w+)$/.exec(file.name)?.[1] ?? 'bin';
  return { uri: await writeTemporaryFile(file, extension), name: file.name };
}

async function readExifTimeTags(file: File): Promise<ExifTimeTags | undefined> {
  // exifr rejects a format that it does not know, and the phone reports no EXIF data for such a file.
  return parseExif(await file.arrayBuffer(), { reviveValues: false }).catch(() => undefined);
}

async function choosePhotos(allowsMultiple: boolean): Promise<PhotoPickerResult> {
  const photos: PickedPhoto[] = [];
  for (const file of await chooseFiles(PHOTO_TYPES, allowsMultiple)) {
    const tags = await readExifTimeTags(file);
    photos.push({
      ...(await copyToCache(file)),
      exifDateTime: tags?.DateTimeOriginal,
      exifOffset: tags?.OffsetTimeOriginal,
    });
  }
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
}

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickFile(mimeTypes) {
      const [file] = await chooseFiles(mimeTypes.join(','), false);
      return file && copyToCache(file);
    },
  };
}

/** Android can end the app while the camera is open. The photo is then pending at the next launch. */
function restartWithPendingPhotos(photos: PickedPhoto[]): Promise<never> {
  sessionStorage.setItem(PENDING_PHOTOS_KEY, JSON.stringify(photos));
  location.replace('/');
  return new Promise(() => undefined);
}

/** The browser's file chooser stands in for both the camera and the photo library. */
export function createBrowserPhotoPicker(settings: FakeSettings): PhotoPicker {
  return {
    async takePhoto() {
      if (settings.camera === 'denied') return { status: 'denied' };
      const result = await choosePhotos(false);
      const isAppEnded = result.status === 'picked' && settings.cameraReturn === 'app_ended';
      return isAppEnded ? restartWithPendingPhotos(result.photos) : result;
    },
    pickPhotos: async ({ allowsMultiple }) =>
      settings.photoLibrary === 'denied' ? { status: 'denied' } : choosePhotos(allowsMultiple),
    async getPendingPhotos() {
      const json = sessionStorage.getItem(PENDING_PHOTOS_KEY);
      sessionStorage.removeItem(PENDING_PHOTOS_KEY);
      return JSON.parse(json ?? '[]');
    },
  };
}
