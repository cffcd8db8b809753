import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services/services';
import { createTimestamp } from '@/lib/time/timestamp';

import { createDeviceAppLifecycle } from './app-lifecycle';
import { createDeviceAudioPlayer } from './audio-player';
import { createDeviceAudioRecorder } from './audio-recorder';
import { createDeviceBilling } from './billing';
import { createDeviceDisplay } from './display';
import { createDeviceFileStorage } from './file-storage';
import { createDeviceImageProcessor } from './image-processor';
import { createDeviceKeyValueStorage } from './key-value-storage';
import { createDevicePdfRenderer } from './pdf-renderer';
import { createDevicePermissions } from './permissions';
import { createDeviceDocumentPicker, createDevicePhotoPicker } from './pickers';
import { createDevicePrinter } from './printer';
import { createDeviceShareSheet } from './share-sheet';
import { createDeviceNetwork, createDeviceStoreReview, getDeviceAppInfo } from './system';
import { createDeviceTranscriber } from './transcriber';
import { createDeviceViewCapture } from './view-capture';

export function createDeviceServices(): Services {
  return {
    appInfo: getDeviceAppInfo(),
    appLifecycle: createDeviceAppLifecycle(),
    audioPlayer: createDeviceAudioPlayer(),
    audioRecorder: createDeviceAudioRecorder(),
    billing: createDeviceBilling(),
    clock: { getTimestamp: () => createTimestamp(new Date()) },
    display: createDeviceDisplay(),
    documentPicker: createDeviceDocumentPicker(),
    files: createDeviceFileStorage(),
    ids: { createId: randomUUID },
    imageProcessor: createDeviceImageProcessor(),
    keyValueStorage: createDeviceKeyValueStorage(),
    network: createDeviceNetwork(),
    pdfRenderer: createDevicePdfRenderer(),
    permissions: createDevicePermissions(),
    photoPicker: createDevicePhotoPicker(),
    printer: createDevicePrinter(),
    shareSheet: createDeviceShareSheet(),
    storeReview: createDeviceStoreReview(),
    transcriber: createDeviceTranscriber(),
    viewCapture: createDeviceViewCapture(),
  };
}
