import type { AudioPlayer, AudioRecorder } from './audio';
import type { Billing } from './billing';
import type { FileStorage } from './file-storage';
import type { ImageProcessor, ViewCapture } from './images';
import type { KeyValueStorage } from './key-value-storage';
import type { PdfRenderer } from './pdf-renderer';
import type { Permissions } from './permissions';
import type { DocumentPicker, PhotoPicker } from './pickers';
import type { Printer } from './printer';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  Display,
  IdGenerator,
  Network,
  ShareSheet,
  StoreReview,
} from './system';
import type { Transcriber } from './transcriber';

/** Everything that the app asks of the phone. An entry point passes device adapters or fakes. */
export interface Services {
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  billing: Billing;
  clock: Clock;
  display: Display;
  documentPicker: DocumentPicker;
  files: FileStorage;
  ids: IdGenerator;
  imageProcessor: ImageProcessor;
  keyValueStorage: KeyValueStorage;
  network: Network;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  storeReview: StoreReview;
  transcriber: Transcriber;
  viewCapture: ViewCapture;
}
