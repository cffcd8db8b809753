import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { createFakeFileStorage } from '@/dev/file-storage.fake';
import { createJpegBytes } from '@/dev/images.fake';
import { createPdfBytes } from '@/dev/pdf.fake';
import { inspectFile } from '@/lib/images/inspect-file';

const URI = 'file:///cache/picked.tmp';
const LETTER_SIZE = { width: 612, height: 792 };

function inspectBytes(bytes, options = { acceptsPdf: true }) {
  return inspectFile(createFakeFileStorage(new Map([[URI, Uint8Array.from(bytes)]])), URI, options);
}

for (const [format, extension] of [
  ['jpeg', 'jpg'],
  ['png', 'png'],
  ['webp', 'webp'],
]) {
  test(`inspectFile recognises ${format} from the bytes`, async () => {
    assert.equal((await inspectBytes(await createCanvas(64, 64).encode(format))).extension, extension);
  });
}

for (const format of ['jpeg', 'png']) {
  test(`inspectFile refuses a truncated ${format}`, async () => {
    const bytes = await createCanvas(640, 640).encode(format);

    await assert.rejects(inspectBytes(bytes.subarray(0, -20)), { userMessage: /partly downloaded/ });
  });
}

test('inspectFile refuses a truncated JPEG whose thumbnail has an end marker', async () => {
  const jpeg = createJpegBytes({ width: 64, height: 64 });
  const thumbnailSegment = [0xff, 0xe2, 0, jpeg.length + 2, ...jpeg];

  await assert.rejects(inspectBytes([0xff, 0xd8, ...thumbnailSegment, ...jpeg.subarray(2, -2)]), {
    userMessage: /partly downloaded/,
  });
});

test('inspectFile accepts a motion photo, which has data after its end marker', async () => {
  const bytes = [...createJpegBytes({ width: 64, height: 64 }), ...new Uint8Array(100_000).fill(7)];

  assert.equal((await inspectBytes(bytes)).extension, 'jpg');
});

test('inspectFile finds the end marker of a JPEG that is longer than its header read', async () => {
  const jpeg = createJpegBytes({ width: 64, height: 64 });
  const bytes = Buffer.concat([jpeg.subarray(0, -2), Buffer.alloc(3_000_000, 7), jpeg.subarray(-2)]);

  assert.equal((await inspectBytes(bytes)).extension, 'jpg');
});

test('inspectFile refuses a PDF that is truncated in a revision after its first end marker', async () => {
  const bytes = Buffer.concat([await createPdfBytes([LETTER_SIZE]), Buffer.alloc(100_000, 7)]);

  await assert.rejects(inspectBytes(bytes), { userMessage: /partly downloaded/ });
});

test('inspectFile refuses a truncated PDF', async () => {
  const bytes = await createPdfBytes([LETTER_SIZE]);

  await assert.rejects(inspectBytes(bytes.subarray(0, -40)), { userMessage: /partly downloaded/ });
});

test('inspectFile refuses a PDF where only images are accepted', async () => {
  await assert.rejects(inspectBytes(await createPdfBytes([LETTER_SIZE]), {}), {
    userMessage: /isn’t an image/,
  });
});

test('inspectFile refuses an empty file', async () => {
  await assert.rejects(inspectBytes([]), { userMessage: /empty/ });
});

test('inspectFile refuses an image format that the phones do not decode', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"></svg>';

  await assert.rejects(inspectBytes(Buffer.from(svg)), { userMessage: /isn’t a PDF or an image/ });
});

test('inspectFile refuses a web page', async () => {
  await assert.rejects(inspectBytes(Buffer.from('<html>Sign in to download</html>')), {
    userMessage: /isn’t a PDF or an image/,
  });
});

test('inspectFile refuses an image of more than 110 megapixels', async () => {
  await assert.rejects(inspectBytes(createJpegBytes({ width: 11_000, height: 10_001 })), {
    userMessage: /110 megapixel/,
  });
});

test('inspectFile refuses a file over maxByteCount without reading it', async () => {
  const files = { getFileSize: async () => 200_000_001, readBytes: () => assert.fail('the file was read') };

  await assert.rejects(inspectFile(files, URI, { maxByteCount: 200_000_000 }), {
    userMessage: /200 MB limit/,
  });
});
