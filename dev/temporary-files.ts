import type { FileStorage } from '@/lib/services/file-storage';

/** Writes a file in the cache directory, as a picker, recorder or printer does, and resolves to its URI. */
export type WriteTemporaryFile = (extension: string, contents: string | Uint8Array) => Promise<string>;

let fileCount = 0;

export function createTemporaryFileWriter(files: FileStorage, cacheDirectory: string): WriteTemporaryFile {
  return async (extension, contents) => {
    fileCount += 1;
    const uri = `${cacheDirectory}/${Date.now()}-${fileCount}.${extension}`;
    await files.writeFile(uri, contents);
    return uri;
  };
}
