import type { Services } from '@/lib/services/services';

import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeSettings, type FakeSettings } from './fake-settings';
import { createFakeFileStorage, FAKE_CACHE_DIRECTORY, type FakeFileStorage } from './file-storage.fake';
import { createFakeImageProcessor, createFakeViewCapture } from './images.fake';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './key-value-storage.fake';
import { createFakePdfRenderer } from './pdf.fake';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  type FakeDocumentPicker,
  type FakePhotoPicker,
} from './pickers.fake';
import { createFakePrinter, printImagesOnly } from './printer.fake';
import { addFileFailures, addKeyValueFailures } from './storage-failures';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeDisplay,
  createFakeIdGenerator,
  createFakePermissions,
  createFakeShareSheet,
  createFakeStoreReview,
  type FakeAppLifecycle,
  type FakeClock,
  type FakeDisplay,
  type FakePermissions,
  type FakeShareSheet,
  type FakeStoreReview,
} from './system.fake';
import { createTemporaryFileWriter, type WriteTemporaryFile } from './temporary-files';
import { createFakeTranscriber } from './transcriber.fake';

export interface FakeServices extends Services {
  settings: FakeSettings;
  writeTemporaryFile: WriteTemporaryFile;
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  clock: FakeClock;
  display: FakeDisplay;
  documentPicker: FakeDocumentPicker;
  files: FakeFileStorage;
  keyValueStorage: FakeKeyValueStorage;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  shareSheet: FakeShareSheet;
  storeReview: FakeStoreReview;
}

/** A whole phone in memory. It needs neither Node nor a browser, and waits only on timers. */
export function createFakeServices(settings: FakeSettings = createFakeSettings()): FakeServices {
  const memoryFiles = createFakeFileStorage();
  const keyValueStorage = createFakeKeyValueStorage();
  const writeTemporaryFile = createTemporaryFileWriter(memoryFiles, FAKE_CACHE_DIRECTORY);
  return {
    settings,
    writeTemporaryFile,
    appInfo: { version: '1.0.0', regionCode: 'US' },
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: createFakeAudioPlayer(memoryFiles),
    audioRecorder: createFakeAudioRecorder(settings, memoryFiles),
    billing: createFakeBilling(settings, keyValueStorage),
    clock: createFakeClock(),
    display: createFakeDisplay(),
    documentPicker: createFakeDocumentPicker(writeTemporaryFile),
    files: addFileFailures(memoryFiles, settings),
    ids: createFakeIdGenerator(),
    imageProcessor: createFakeImageProcessor(memoryFiles, writeTemporaryFile),
    keyValueStorage: addKeyValueFailures(keyValueStorage, settings),
    network: { isConnected: async () => settings.network === 'online' },
    pdfRenderer: createFakePdfRenderer(memoryFiles, writeTemporaryFile),
    permissions: createFakePermissions(settings),
    photoPicker: createFakePhotoPicker(settings, writeTemporaryFile),
    printer: createFakePrinter(settings, writeTemporaryFile, printImagesOnly),
    shareSheet: createFakeShareSheet(),
    storeReview: createFakeStoreReview(),
    transcriber: createFakeTranscriber(settings),
    viewCapture: createFakeViewCapture(writeTemporaryFile),
  };
}
