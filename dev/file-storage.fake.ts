import { mergeIntoTypedArray } from '@cantoo/pdf-lib';

import type { FileStorage } from '@/lib/services/file-storage';

export interface FakeFileStorage extends FileStorage {
  /** File contents by absolute URI. */
  contents: Map<string, Uint8Array>;
}

const FAKE_DOCUMENT_DIRECTORY = 'file:///documents';
export const FAKE_CACHE_DIRECTORY = 'file:///cache';

/** Files in memory. */
export function createFakeFileStorage(
  contents = new Map<string, Uint8Array>(),
  documentDirectory = FAKE_DOCUMENT_DIRECTORY,
): FakeFileStorage {
  function getContents(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`no file at uri ${uri}`);
    return bytes;
  }

  function listUris(directoryUri: string): string[] {
    return [...contents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  return {
    contents,
    getUri: (relativePath) => `${documentDirectory}/${relativePath}`,
    readBytes: async (uri, maxByteCount) => getContents(uri).slice(0, maxByteCount),
    readText: async (uri) => new TextDecoder().decode(getContents(uri)),
    async writeFile(uri, data) {
      contents.set(uri, typeof data === 'string' ? new TextEncoder().encode(data) : data);
    },
    async openWriter(uri) {
      const chunks: Uint8Array[] = [];
      contents.set(uri, new Uint8Array());
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => void contents.set(uri, mergeIntoTypedArray(...chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) => void contents.set(destinationUri, getContents(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      contents.set(destinationUri, getContents(sourceUri));
      contents.delete(sourceUri);
    },
    getFileSize: async (uri) => contents.get(uri)?.length,
    deleteFile: async (uri) => void contents.delete(uri),
    async listDirectory(uri) {
      const childPaths = listUris(uri).map((fileUri) => fileUri.slice(uri.length + 1));
      return [...new Set(childPaths.map((path) => path.replace(/\/.*/, '')))];
    },
    getDirectorySize: async (uri) =>
      listUris(uri).reduce((total, fileUri) => total + getContents(fileUri).length, 0),
    deleteDirectory: async (uri) => listUris(uri).forEach((fileUri) => contents.delete(fileUri)),
    getFreeBytes: async () => undefined,
  };
}
