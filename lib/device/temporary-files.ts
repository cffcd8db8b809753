import { Directory, Paths } from 'expo-file-system';

export const STAGING_DIRECTORY_NAME = 'Staging';
export const SHARING_DIRECTORY_NAME = 'Sharing';

/** Where the libraries, modules/pdf-renderer and these adapters write, under the cache directory. */
const CACHE_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'PdfRenderer',
  'Print',
  SHARING_DIRECTORY_NAME,
  STAGING_DIRECTORY_NAME,
];

/**
 * A newer file may still be needed after a launch: Android can end the app while the camera writes a photo,
 * or while another app reads a shared PDF.
 */
const MIN_STALE_AGE_MS = 60 * 60 * 1000;

/** Deletes the temporary files that a crash or a forced stop left behind. */
export async function deleteStaleTemporaryFiles(): Promise<void> {
  const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  const entries = directories.flatMap((directory) => (directory.exists ? directory.list() : []));
  for (const entry of entries) {
    const modificationTime = entry.info().modificationTime ?? 0;
    if (Date.now() - modificationTime >= MIN_STALE_AGE_MS) entry.delete();
  }
}
