import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { createDeviceDocumentPicker, createDevicePhotoPicker } from '@/lib/device/pickers';
import { createCodedError } from '@/tests/support/native-events';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null } as const;
const photoPicker = createDevicePhotoPicker();

function buildResult(asset: Partial<ImagePickerAsset> = {}) {
  return {
    canceled: false as const,
    assets: [{ uri: 'file:///cache/1.jpg', width: 1, height: 1, ...asset }],
  };
}

test('pickFile gives the copy under the file’s own name', async () => {
  const asset = { uri: 'file:///cache/4f2a.pdf', name: 'Work order.pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await createDeviceDocumentPicker().pickFile(['*/*'])).toEqual({ uri: asset.uri, name: asset.name });
});

test('a cancelled pickFile gives undefined', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  expect(await createDeviceDocumentPicker().pickFile(['*/*'])).toBeUndefined();
});

test('pickPhotos asks for the originals, in the order of selection, with their EXIF data', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

  await photoPicker.pickPhotos({ allowsMultiple: true });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );
});

test('a picked photo carries its EXIF time and offset', async () => {
  const exif = { DateTimeOriginal: '2027:01:08 09:12:00', OffsetTimeOriginal: '-08:00' };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult({ fileName: 'IMG_1.HEIC', exif }));

  expect(await photoPicker.pickPhotos({ allowsMultiple: true })).toEqual({
    status: 'picked',
    photos: [
      {
        uri: 'file:///cache/1.jpg',
        name: 'IMG_1.HEIC',
        exifDateTime: '2027:01:08 09:12:00',
        exifOffset: '-08:00',
      },
    ],
  });
});

test('an asset that is not a copy is left out, so that the user’s file is never moved', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildResult({ uri: 'content://documents/1' }));

  expect(await photoPicker.pickPhotos({ allowsMultiple: true })).toEqual({ status: 'picked', photos: [] });
});

test('a camera photo without a name is named after its file', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(buildResult({ fileName: null }));

  expect(await photoPicker.takePhoto()).toMatchObject({ photos: [{ name: '1.jpg' }] });
});

test('a closed camera is cancelled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELLED);

  expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
});

test.each(['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'])(
  '%s is a denial',
  async (code) => {
    jest.mocked(launchCameraAsync).mockRejectedValue(createCodedError(code));

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  },
);

test('an unreadable asset rejects', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));

  await expect(photoPicker.pickPhotos({ allowsMultiple: true })).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
});

test.each([
  ['a photo', buildResult(), 1],
  ['nothing', null, 0],
  ['an error', { code: 'ERR_UNEXPECTED', message: '' }, 0],
])('getPendingPhotos handles a pending result of %s', async (_title, result, expectedCount) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotos()).toHaveLength(expectedCount);
});
