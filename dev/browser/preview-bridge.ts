import type { FakeSettings } from '@/dev/fake-settings';

import type { BrowserServices } from './browser-services';
import { setFontScale } from './font-scale';
import { eraseStoredData, writeSeedData, type SeedData } from './seed-data';
import { updateStoredSettings } from './stored-settings';

/** What the control panel and the Playwright driver call in the app's window. */
export interface PreviewBridge {
  services: BrowserServices;
  launchApp(): void;
  /** The system's text size, where 2 is 200%. It lasts until the page reloads. */
  setFontScale(fontScale: number): void;
  updateSettings(changes: Partial<FakeSettings>): void;
  /** The app sees the data at its next launch. */
  writeSeedData(seed: SeedData): Promise<void>;
  eraseStoredData(): Promise<void>;
}

declare global {
  interface Window {
    previewBridge: PreviewBridge;
  }
}

export function createPreviewBridge(services: BrowserServices, launchApp: () => void): PreviewBridge {
  return {
    services,
    launchApp,
    setFontScale,
    updateSettings: (changes) => updateStoredSettings(services.settings, changes),
    writeSeedData: (seed) => writeSeedData(services, seed),
    eraseStoredData: () => eraseStoredData(services),
  };
}
