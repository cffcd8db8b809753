import { createJpegBytes } from '@/dev/images.fake';

const EXIF_TYPE = { ascii: 2, short: 3, long: 4 };
const EXIF_TAG = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
};
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const DIRECTORY_LENGTH = 2 + 2 * 12 + 4;

/** A 12-megapixel photo for the fake picker's queue. */
export function buildPickedPhoto(overrides = {}) {
  return { name: 'IMG_0001.jpg', contents: createJpegBytes({ width: 4000, height: 3000 }), ...overrides };
}

/** Inserts the EXIF segment that a camera writes. `dateTime` and `offset` are in EXIF's own formats. */
export function addExifSegment(
  jpegBytes,
  { orientation = 1, dateTime = '2027:01:08 09:12:00', offset = '-08:00' },
) {
  const exifDirectoryOffset = TIFF_HEADER.length + DIRECTORY_LENGTH;
  const textOffset = exifDirectoryOffset + DIRECTORY_LENGTH;
  const segment = [
    ...Buffer.from('Exif\0\0'),
    ...TIFF_HEADER,
    ...encodeDirectory([
      [EXIF_TAG.orientation, EXIF_TYPE.short, 1, orientation << 16],
      [EXIF_TAG.exifDirectory, EXIF_TYPE.long, 1, exifDirectoryOffset],
    ]),
    ...encodeDirectory([
      [EXIF_TAG.dateTimeOriginal, EXIF_TYPE.ascii, dateTime.length + 1, textOffset],
      [EXIF_TAG.offsetTimeOriginal, EXIF_TYPE.ascii, offset.length + 1, textOffset + dateTime.length + 1],
    ]),
    ...Buffer.from(`${dateTime}\0${offset}\0`),
  ];
  const head = [0xff, 0xd8, 0xff, 0xe1, ...encodeInteger(segment.length + 2, 2), ...segment];
  return new Uint8Array(Buffer.concat([Uint8Array.from(head), jpegBytes.subarray(2)]));
}

function encodeDirectory(entries) {
  const encodedEntries = entries.flatMap(([tag, type, count, value]) => [
    ...encodeInteger(tag, 2),
    ...encodeInteger(type, 2),
    ...encodeInteger(count, 4),
    ...encodeInteger(value, 4),
  ]);
  return [...encodeInteger(entries.length, 2), ...encodedEntries, ...encodeInteger(0, 4)];
}

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}
