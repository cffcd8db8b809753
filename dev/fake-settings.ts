/** Every mode of every fake. The first of each list is the default. */
export const FAKE_SETTING_OPTIONS = {
  network: ['online', 'offline'],
  billing: ['succeed', 'cancel', 'pending', 'fail', 'slow', 'never', 'offline', 'suspended'],
  transcriber: ['succeed', 'slow', 'unavailable', 'language_missing', 'no_speech', 'error'],
  recorder: ['succeed', 'interrupted', 'fail'],
  camera: ['granted', 'denied'],
  microphone: ['granted', 'denied'],
  speech: ['granted', 'denied'],
  photoLibrary: ['granted', 'denied'],
  /** Only the browser's camera applies `app_ended`, by reloading the page. */
  cameraReturn: ['succeed', 'app_ended'],
  freeSpace: ['plenty', 'low', 'none'],
  storageWrites: ['succeed', 'fail'],
  printer: ['succeed', 'slow', 'fail'],
} as const;

/** One mutable object that the fakes read at each call, so a change takes effect at once. */
export type FakeSettings = {
  -readonly [Name in keyof typeof FAKE_SETTING_OPTIONS]: (typeof FAKE_SETTING_OPTIONS)[Name][number];
};

export function createFakeSettings(overrides: Partial<FakeSettings> = {}): FakeSettings {
  return {
    network: 'online',
    billing: 'succeed',
    transcriber: 'succeed',
    recorder: 'succeed',
    camera: 'granted',
    microphone: 'granted',
    speech: 'granted',
    photoLibrary: 'granted',
    cameraReturn: 'succeed',
    freeSpace: 'plenty',
    storageWrites: 'succeed',
    printer: 'succeed',
    ...overrides,
  };
}
