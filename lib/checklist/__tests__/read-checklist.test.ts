import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { MAX_CHECKLIST_BYTES } from '@/constants/limits';
import { createFakeServices } from '@/dev/fake-services';
import { decodeChecklistFile, getPastedTextError, pickChecklistFile } from '@/lib/checklist/read-checklist';

const TEXT = 'Câbler la baie 机柜';
const ENCODED_FILES = {
  'UTF-8': Buffer.from(TEXT),
  'UTF-8 with a byte order mark': Buffer.from(`\ufeff${TEXT}`),
  'UTF-16 LE': Buffer.from(`\ufeff${TEXT}`, 'utf16le'),
  'UTF-16 BE': Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16(),
};

for (const [encoding, bytes] of Object.entries(ENCODED_FILES)) {
  test(`${encoding} is decoded`, () => {
    assert.equal(decodeChecklistFile('list.txt', bytes).text, TEXT);
  });
}

const ZIP_HEADER = 'PK\x03\x04\x14\x00\x00\x00';
const REFUSED_FILES = [
  { fileName: 'list.xlsx', contents: ZIP_HEADER, expectedMessage: /Excel spreadsheet.*CSV UTF-8/ },
  { fileName: 'LIST.DOCX', contents: ZIP_HEADER, expectedMessage: /Word.*Paste text/ },
  { fileName: 'list.rtf', contents: '{\\rtf1\\ansi Mount the rack}', expectedMessage: /rich text/ },
  { fileName: 'pdf-named.csv', contents: '%PDF-1.7\n', expectedMessage: /PDF.*Paste text/ },
  { fileName: 'zip-named.csv', contents: ZIP_HEADER, expectedMessage: /isn’t plain text/ },
  { fileName: 'empty.txt', contents: '', expectedMessage: /empty/ },
  { fileName: 'blank.txt', contents: ' \r\n\r\n', expectedMessage: /empty/ },
];

for (const { fileName, contents, expectedMessage } of REFUSED_FILES) {
  test(`${fileName} is refused with its cause`, () => {
    assert.throws(() => decodeChecklistFile(fileName, Buffer.from(contents)), {
      userMessage: expectedMessage,
    });
  });
}

test('text that begins like a short binary signature is accepted', () => {
  assert.equal(decodeChecklistFile('list.txt', Buffer.from('BMS panel tested')).text, 'BMS panel tested');
});

test('a file over MAX_CHECKLIST_BYTES is refused before it is read', async () => {
  const services = createFakeServices();
  services.documentPicker.queuedFiles.push({
    name: 'big.txt',
    contents: 'a'.repeat(MAX_CHECKLIST_BYTES + 1),
  });
  const readBytes = mock.method(services.files, 'readBytes');

  await assert.rejects(pickChecklistFile(services), { userMessage: /2 MB/ });

  assert.equal(readBytes.mock.callCount(), 0);
});

test('the picker’s copy of a refused file is deleted', async () => {
  const services = createFakeServices();
  services.documentPicker.queuedFiles.push({ name: 'list.pdf', contents: '%PDF-1.7' });

  await assert.rejects(pickChecklistFile(services));

  assert.equal(services.files.contents.size, 0);
});

test('pasted text over MAX_CHECKLIST_BYTES is refused', () => {
  assert.match(getPastedTextError('a'.repeat(MAX_CHECKLIST_BYTES + 1)), /2 MB/);
});
