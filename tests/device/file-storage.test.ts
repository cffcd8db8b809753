// expo-file-system's own mock provides the native side, in memory.
import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStorage } from '@/lib/device/file-storage';
import { STAGING_DIRECTORY_NAME } from '@/lib/device/temporary-files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const files = createDeviceFileStorage();
const directoryUri = files.getUri('jobs/job-1');
const fileUri = files.getUri('jobs/job-1/record.json');

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory(files.getUri('jobs'));
});

test('getUri resolves a path against the document directory', () => {
  expect(fileUri).toBe(new File(Paths.document, 'jobs', 'job-1', 'record.json').uri);
});

test('writeFile creates the directories of a new file', async () => {
  await files.writeFile(fileUri, 'Büro');

  expect(await files.readText(fileUri)).toBe('Büro');
});

test('overlapping writes leave the contents of the last call', async () => {
  await Promise.all([files.writeFile(fileUri, 'first'), files.writeFile(fileUri, 'second')]);

  expect(await files.readText(fileUri)).toBe('second');
});

/** As Android does on a full disk. */
function truncateNextWrite(): void {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, contents) {
    write.call(this, contents.slice(0, 1));
  });
}

test('a write that stops short rejects and keeps the previous contents', async () => {
  await files.writeFile(fileUri, 'previous');
  truncateNextWrite();

  await expect(files.writeFile(fileUri, new Uint8Array(3))).rejects.toThrow('wrote 1 of 3 bytes');

  expect(await files.readText(fileUri)).toBe('previous');
});

test('a failed write leaves no staged file', async () => {
  truncateNextWrite();

  await expect(files.writeFile(fileUri, new Uint8Array(3))).rejects.toThrow();

  expect(new Directory(Paths.cache, STAGING_DIRECTORY_NAME).list()).toEqual([]);
});

test('readBytes reads only the first maxByteCount bytes', async () => {
  await files.writeFile(fileUri, Uint8Array.of(1, 2, 3));

  expect([...(await files.readBytes(fileUri, 2))]).toEqual([1, 2]);
});

test('openWriter replaces the file with its chunks in order', async () => {
  await files.writeFile(fileUri, 'longer contents');

  const writer = await files.openWriter(fileUri);
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  expect([...(await files.readBytes(fileUri))]).toEqual([1, 2, 3]);
});

test('copyFile creates the destination’s directories and keeps the source', async () => {
  const destinationUri = files.getUri('jobs/job-3/record.json');
  await files.writeFile(fileUri, 'abc');

  await files.copyFile(fileUri, destinationUri);

  expect([await files.getFileSize(fileUri), await files.getFileSize(destinationUri)]).toEqual([3, 3]);
});

test('moveFile creates the destination’s directories and removes the source', async () => {
  const destinationUri = files.getUri('jobs/job-2/record.json');
  await files.writeFile(fileUri, 'abc');

  await files.moveFile(fileUri, destinationUri);

  expect([await files.getFileSize(fileUri), await files.getFileSize(destinationUri)]).toEqual([undefined, 3]);
});

test('listDirectory gives the names of files and directories', async () => {
  await files.writeFile(fileUri, '');
  await files.writeFile(files.getUri('jobs/job-1/photos/1.jpg'), '');

  expect((await files.listDirectory(directoryUri)).sort()).toEqual(['photos', 'record.json']);
});

test('a missing directory is empty', async () => {
  expect([await files.listDirectory(directoryUri), await files.getDirectorySize(directoryUri)]).toEqual([
    [],
    0,
  ]);
});

test('deleting a missing file does nothing, although the library throws', async () => {
  await expect(files.deleteFile(fileUri)).resolves.toBeUndefined();
});

test('free space that iOS does not report is undefined', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(null as never);

  expect(await files.getFreeBytes()).toBeUndefined();
});
