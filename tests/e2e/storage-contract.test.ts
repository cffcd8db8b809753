import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { openPreview } from '@/dev/driver/open-preview';
import { createFakeServices } from '@/dev/fake-services';

// `run` is sent to the browser as source text, so it uses nothing from this module's scope.
const CONTRACT = [
  {
    title: 'getItems resolves to the values in the order of the keys',
    async run({ keyValueStorage }) {
      await keyValueStorage.setItem('a', 'first');
      await keyValueStorage.setItem('b', 'second');
      return keyValueStorage.getItems(['b', 'absent', 'a']);
    },
    expected: ['second', undefined, 'first'],
  },
  {
    title: 'removeItem removes only its key',
    async run({ keyValueStorage }) {
      await keyValueStorage.setItem('a', 'first');
      await keyValueStorage.setItem('b', 'second');
      await keyValueStorage.removeItem('a');
      return keyValueStorage.getAllKeys();
    },
    expected: ['b'],
  },
  {
    title: 'setItem refuses a value over 2 MB',
    run: ({ keyValueStorage }) =>
      keyValueStorage.setItem('a', 'é'.repeat(1_100_000)).catch((error) => error.name),
    expected: 'RangeError',
  },
  {
    title: 'writeFile replaces a longer file',
    async run({ files }) {
      const uri = files.getUri('jobs/1/note.txt');
      await files.writeFile(uri, 'a much longer text');
      await files.writeFile(uri, 'café');
      return files.readText(uri);
    },
    expected: 'café',
  },
  {
    title: 'readBytes stops at maxByteCount',
    async run({ files }) {
      await files.writeFile(files.getUri('a.bin'), Uint8Array.of(1, 2, 3));
      return [...(await files.readBytes(files.getUri('a.bin'), 2))];
    },
    expected: [1, 2],
  },
  {
    title: 'readBytes rejects for a missing file',
    run: ({ files }) => files.readBytes(files.getUri('absent.bin')).catch(() => 'rejected'),
    expected: 'rejected',
  },
  {
    title: 'a writer appends its chunks',
    async run({ files }) {
      const writer = await files.openWriter(files.getUri('jobs/1/a.pdf'));
      await writer.write(Uint8Array.of(1, 2));
      await writer.write(Uint8Array.of(3));
      await writer.close();
      return [...(await files.readBytes(files.getUri('jobs/1/a.pdf')))];
    },
    expected: [1, 2, 3],
  },
  {
    title: 'copyFile leaves the file at its source and its destination',
    async run({ files, writeTemporaryFile }) {
      const sourceUri = await writeTemporaryFile('txt', 'abc');
      await files.copyFile(sourceUri, files.getUri('jobs/1/a.txt'));
      return [await files.getFileSize(sourceUri), await files.getFileSize(files.getUri('jobs/1/a.txt'))];
    },
    expected: [3, 3],
  },
  {
    title: 'moveFile leaves the file only at its destination',
    async run({ files, writeTemporaryFile }) {
      const sourceUri = await writeTemporaryFile('txt', 'abc');
      await files.moveFile(sourceUri, files.getUri('jobs/1/a.txt'));
      return [await files.getFileSize(sourceUri), await files.getFileSize(files.getUri('jobs/1/a.txt'))];
    },
    expected: [undefined, 3],
  },
  {
    title: 'listDirectory names only the direct children',
    async run({ files }) {
      for (const path of ['jobs/1/a', 'jobs/1/b', 'jobs/10/a'])
        await files.writeFile(files.getUri(path), 'x');
      return (await files.listDirectory(files.getUri('jobs'))).sort();
    },
    expected: ['1', '10'],
  },
  {
    title: 'getDirectorySize includes nested files',
    async run({ files }) {
      for (const path of ['jobs/a', 'jobs/1/b', 'profile/c']) await files.writeFile(files.getUri(path), 'xy');
      return files.getDirectorySize(files.getUri('jobs'));
    },
    expected: 4,
  },
  {
    title: 'deleteDirectory spares a sibling whose name has the same prefix',
    async run({ files }) {
      for (const path of ['jobs/1/a', 'jobs/10/a']) await files.writeFile(files.getUri(path), 'x');
      await files.deleteDirectory(files.getUri('jobs/1'));
      return files.listDirectory(files.getUri('jobs'));
    },
    expected: ['10'],
  },
  {
    title: 'a missing path is empty, and deleting it does nothing',
    async run({ files }) {
      const uri = files.getUri('jobs/absent');
      await files.deleteFile(uri);
      await files.deleteDirectory(uri);
      return [await files.listDirectory(uri), await files.getDirectorySize(uri)];
    },
    expected: [[], 0],
  },
];

describe('the in-memory storage', () => {
  for (const { title, run, expected } of CONTRACT) {
    test(title, async () => assert.deepEqual(await run(createFakeServices()), expected));
  }
});

describe('the browser storage', () => {
  let preview;
  before(async () => {
    preview = await openPreview();
  });
  after(() => preview?.close());

  for (const { title, run, expected } of CONTRACT) {
    test(title, async () => {
      await preview.page.evaluate(() => window.previewBridge.eraseStoredData());
      const services = await preview.page.evaluateHandle(() => window.previewBridge.services);

      assert.deepEqual(await services.evaluate(run), expected);
    });
  }
});
