import type { Preview, PreviewOptions } from '@/dev/driver/open-preview';

/** One state of one screen. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Omit<PreviewOptions, 'browser' | 'colorScheme' | 'device' | 'serverUrl'> {
  /** Kebab-case, and unique in its file. */
  name: string;
  /** Brings the app to the state, and resolves once it is visible. */
  prepare?(preview: Preview): Promise<void>;
  supportsLandscape?: boolean;
}
