import type { Preview, PreviewOptions } from '@/dev/driver/open-preview';
import { DEFAULT_JOB_ID } from '@/dev/record-builders';

/** The route of the job that `buildJobRecord` builds by default. */
export const JOB_PATH = `/jobs/${DEFAULT_JOB_ID}`;

/** One state of one screen. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Omit<
  PreviewOptions,
  'browser' | 'colorScheme' | 'device' | 'pixelRatio' | 'serverUrl'
> {
  /** Kebab-case, and unique in its file. */
  name: string;
  /** Brings the app to the state, and resolves once it is visible. */
  prepare?(preview: Preview): Promise<void>;
  supportsLandscape?: boolean;
  /** A console message that contains this text does not fail the scene. */
  expectedConsoleError?: string;
}
