import { createFakeAudioPlayer, createFakeAudioRecorder } from '@/dev/audio.fake';
import { createFakeBilling } from '@/dev/billing.fake';
import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import type { FakeSettings } from '@/dev/fake-settings';
import { createFakePrinter } from '@/dev/printer.fake';
import { addFileFailures, addKeyValueFailures } from '@/dev/storage-failures';
import { createTemporaryFileWriter } from '@/dev/temporary-files';
import type { Services } from '@/lib/services/services';

import { createBrowserFileStorage } from './file-storage';
import { createBrowserImageProcessor } from './image-processor';
import { createBrowserKeyValueStorage } from './key-value-storage';
import { createBrowserPdfRenderer } from './pdf-renderer';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './pickers';
import { printOnServer } from './printer';
import { CACHE_DIRECTORY } from './private-file-system';
import { createBrowserShareSheet } from './share-sheet';
import { createBrowserViewCapture } from './view-capture';

type BrowserServiceName = 'documentPicker' | 'files' | 'keyValueStorage' | 'photoPicker';

export type BrowserServices = Omit<FakeServices, BrowserServiceName> & Pick<Services, BrowserServiceName>;

/** The in-memory fakes, with everything that a browser can really do replaced. */
export function createBrowserServices(settings: FakeSettings): BrowserServices {
  const fakeServices = createFakeServices(settings);
  const files = createBrowserFileStorage();
  const keyValueStorage = createBrowserKeyValueStorage();
  const writeTemporaryFile = createTemporaryFileWriter(files, CACHE_DIRECTORY);
  const pdfRenderer = createBrowserPdfRenderer();

  // Another browser tab stands in for another app.
  document.addEventListener('visibilitychange', () => {
    fakeServices.appLifecycle.emitState(document.hidden ? 'background' : 'foreground');
  });

  return {
    ...fakeServices,
    writeTemporaryFile,
    audioPlayer: createFakeAudioPlayer(files),
    audioRecorder: createFakeAudioRecorder(settings, files),
    billing: createFakeBilling(settings, keyValueStorage),
    documentPicker: createBrowserDocumentPicker(),
    files: addFileFailures(files, settings),
    imageProcessor: createBrowserImageProcessor(),
    keyValueStorage: addKeyValueFailures(keyValueStorage, settings),
    pdfRenderer,
    photoPicker: createBrowserPhotoPicker(settings),
    printer: createFakePrinter(settings, writeTemporaryFile, printOnServer),
    shareSheet: createBrowserShareSheet({ files, pdfRenderer }),
    viewCapture: createBrowserViewCapture(),
  };
}
