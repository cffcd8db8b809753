import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { DocumentPicker, PhotoPicker, PhotoPickerResult, PickedPhoto } from '@/lib/services/pickers';

import { getErrorCode } from './error-code';

/** At this quality the picker copies the original file instead of decoding it. */
const ORIGINAL_QUALITY = 1;
/** The iOS camera returns pixels, not a file, so the picker always encodes them. */
const IOS_CAMERA_QUALITY = 0.85;

/** Thrown on Android and on iOS. Below Android 10 the camera also needs the storage permission. */
const DENIAL_CODES: unknown[] = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickFile(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset && { uri: asset.uri, name: asset.name };
    },
  };
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    takePhoto: () =>
      toPickerResult(
        launchCameraAsync({
          mediaTypes: 'images',
          exif: true,
          quality: Platform.OS === 'ios' ? IOS_CAMERA_QUALITY : ORIGINAL_QUALITY,
        }),
      ),
    pickPhotos: ({ allowsMultiple }) =>
      toPickerResult(
        launchImageLibraryAsync({
          mediaTypes: 'images',
          exif: true,
          quality: ORIGINAL_QUALITY,
          allowsMultipleSelection: allowsMultiple,
          orderedSelection: allowsMultiple,
        }),
      ),
    async getPendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhotos(result.assets ?? []) : [];
    },
  };
}

async function toPickerResult(launch: Promise<ImagePickerResult>): Promise<PhotoPickerResult> {
  try {
    const result = await launch;
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', photos: toPickedPhotos(result.assets) };
  } catch (error) {
    if (DENIAL_CODES.includes(getErrorCode(error))) return { status: 'denied' };
    throw error;
  }
}

function toPickedPhotos(assets: ImagePickerAsset[]): PickedPhoto[] {
  // For an asset of unknown type, Android returns the URI of the user's own file, which must not be moved.
  const copies = assets.filter((asset) => asset.uri.startsWith('file:'));
  return copies.map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    exifDateTime: getExifString(asset, 'DateTimeOriginal'),
    exifOffset: getExifString(asset, 'OffsetTimeOriginal'),
  }));
}

function getExifString(asset: ImagePickerAsset, tagName: string): string | undefined {
  const value: unknown = asset.exif?.[tagName];
  return typeof value === 'string' ? value : undefined;
}
