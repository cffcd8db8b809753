import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readMp4DurationMs } from '@/lib/notes/mp4-duration';

function encodeWords(...words) {
  const bytes = Buffer.alloc(words.length * 4);
  words.forEach((word, index) => bytes.writeUInt32BE(word, index * 4));
  return bytes;
}

function buildBox(type, ...parts) {
  const contents = Buffer.concat(parts);
  return Buffer.concat([encodeWords(8 + contents.length), Buffer.from(type), contents]);
}

const buildMovie = (...headerWords) =>
  buildBox('moov', buildBox('mvhd', encodeWords(...headerWords), Buffer.alloc(80)));

const FILE_TYPE = buildBox('ftyp', Buffer.from('M4A '), encodeWords(0));
const MEDIA = buildBox('mdat', Buffer.alloc(100));
const MOVIE = buildMovie(0, 0, 0, 16_000, 40_000);

for (const [description, boxes, expectedDurationMs] of [
  ['a header after the media', [MEDIA, MOVIE], 2500],
  ['a header before the media', [MOVIE, MEDIA], 2500],
  ['a header with 64-bit times', [MEDIA, buildMovie(0x01000000, 0, 0, 0, 0, 16_000, 0, 40_000)], 2500],
  ['media with a 64-bit size', [encodeWords(1), Buffer.from('mdat'), encodeWords(0, 20, 0), MOVIE], 2500],
  ['no header', [MEDIA], undefined],
  ['a truncated header', [MEDIA, MOVIE.subarray(0, -1)], undefined],
  ['media whose size was never written', [encodeWords(0), Buffer.from('mdat'), Buffer.alloc(100)], undefined],
  ['a header without a duration', [buildMovie(0, 0, 0, 16_000, 0), MEDIA], undefined],
]) {
  test(`readMp4DurationMs of a file with ${description} is ${expectedDurationMs}`, () => {
    assert.equal(readMp4DurationMs(Buffer.concat([FILE_TYPE, ...boxes])), expectedDurationMs);
  });
}
