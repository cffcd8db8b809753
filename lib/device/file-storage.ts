import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage, FileWriter } from '@/lib/services/file-storage';

import { STAGING_DIRECTORY_NAME } from './temporary-files';

export function createDeviceFileStorage(): FileStorage {
  const documentDirectoryUri = Paths.document.uri;
  return {
    // Lists call this for every row, and Paths.join parses a URL. Stored paths need no percent-encoding.
    getUri: (relativePath) => documentDirectoryUri + relativePath,
    readBytes,
    readText: async (uri) => new File(uri).text(),
    writeFile,
    openWriter,
    async copyFile(sourceUri, destinationUri) {
      await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
    },
    async moveFile(sourceUri, destinationUri) {
      await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
    },
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : undefined;
    },
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
    async listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getDirectorySize(uri) {
      const directory = new Directory(uri);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
    // iOS can report null, although the declared type is number.
    getFreeBytes: async () => Paths.availableDiskSpace ?? undefined,
  };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Creates the directories that lead to `uri`. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function readBytes(uri: string, maxByteCount?: number): Promise<Uint8Array> {
  const file = new File(uri);
  if (maxByteCount === undefined) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

/** `File.write` is not atomic, so the contents are staged in the cache directory and then renamed. */
async function writeFile(uri: string, contents: string | Uint8Array): Promise<void> {
  const stagingUri = Paths.join(Paths.cache, STAGING_DIRECTORY_NAME, randomUUID());
  try {
    const stagedFile = prepareDestination(stagingUri);
    stagedFile.write(contents);
    // Android writes bytes with one FileChannel.write, which can stop short on a full disk without an error.
    if (typeof contents !== 'string' && stagedFile.size !== contents.length) {
      throw new Error(`wrote ${stagedFile.size} of ${contents.length} bytes for uri ${uri}`);
    }
    // Synchronous, so that two writes to one `uri` take effect in the order of their calls.
    stagedFile.moveSync(prepareDestination(uri), { overwrite: true });
  } finally {
    deleteIfExists(new File(stagingUri));
  }
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = prepareDestination(uri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}
