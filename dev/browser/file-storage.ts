import type { FileStorage } from '@/lib/services/file-storage';

import {
  DOCUMENT_DIRECTORY,
  getDirectoryHandle,
  openWritableStream,
  readFile,
  resolveEntry,
  writeBlob,
} from './private-file-system';

async function ignoreNotFound<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
    throw error;
  }
}

async function removeEntry(uri: string): Promise<void> {
  const { parent, name } = await resolveEntry(uri);
  await parent.removeEntry(name, { recursive: true });
}

async function measureEntry(entry: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<number> {
  if (entry.kind === 'file') return (await entry.getFile()).size;
  const children = await Array.fromAsync(entry.values());
  const sizes = await Promise.all(children.map(measureEntry));
  return sizes.reduce((total, size) => total + size, 0);
}

/** Files in the origin private file system, which outlives a reload. */
export function createBrowserFileStorage(): FileStorage {
  return {
    getUri: (relativePath) => `${DOCUMENT_DIRECTORY}/${relativePath}`,
    async readBytes(uri, maxByteCount) {
      const file = await readFile(uri);
      return new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer());
    },
    readText: async (uri) => (await readFile(uri)).text(),
    writeFile: (uri, contents) =>
      writeBlob(uri, new Blob([typeof contents === 'string' ? contents : new Uint8Array(contents)])),
    async openWriter(uri) {
      const stream = await openWritableStream(uri);
      return { write: (bytes) => stream.write(new Uint8Array(bytes)), close: () => stream.close() };
    },
    copyFile: async (sourceUri, destinationUri) => writeBlob(destinationUri, await readFile(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readFile(sourceUri));
      await removeEntry(sourceUri);
    },
    getFileSize: async (uri) => (await ignoreNotFound(readFile(uri)))?.size,
    deleteFile: (uri) => ignoreNotFound(removeEntry(uri)),
    async listDirectory(uri) {
      const directory = await ignoreNotFound(getDirectoryHandle(uri));
      return directory ? Array.fromAsync(directory.keys()) : [];
    },
    async getDirectorySize(uri) {
      const directory = await ignoreNotFound(getDirectoryHandle(uri));
      return directory ? measureEntry(directory) : 0;
    },
    deleteDirectory: (uri) => ignoreNotFound(removeEntry(uri)),
    getFreeBytes: async () => undefined,
  };
}
