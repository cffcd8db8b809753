/** Readers accept this many bytes before a PDF's header. */
const PDF_HEADER_WINDOW_BYTES = 1024;
/** Some writers pad a file after its end marker. */
const TRAILER_WINDOW_BYTES = 65_536;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return includesAscii(bytes.subarray(0, PDF_HEADER_WINDOW_BYTES), '%PDF-');
}

/**
 * False for a truncated file of a format whose decoders repair it without saying so, leaving grey rows or
 * blank pages. True for other formats.
 */
export function hasEndMarker(bytes: Uint8Array, extension: string): boolean {
  const trailer = bytes.subarray(Math.max(0, bytes.length - TRAILER_WINDOW_BYTES));
  if (extension === 'pdf') return includesAscii(trailer, '%%EOF');
  if (extension === 'png') return includesAscii(trailer, 'IEND');
  if (extension === 'jpg') return hasJpegEndMarker(bytes);
  return true;
}

/** A thumbnail before the scan has its own end marker, and a motion photo has a video after the real one. */
function hasJpegEndMarker(bytes: Uint8Array): boolean {
  const scanOffset = findJpegScanOffset(bytes);
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER_PREFIX) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

/** Skips the segments after the start marker. Each is a prefix, a marker and a 16-bit length that counts itself. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (offset < bytes.length) {
    const [prefix, marker, lengthHigh = 0, lengthLow = 0] = bytes.subarray(offset, offset + 4);
    if (prefix !== JPEG_MARKER_PREFIX || marker === JPEG_MARKER_PREFIX) offset += 1;
    else if (marker === JPEG_START_OF_SCAN) break;
    else offset += 2 + lengthHigh * 256 + lengthLow;
  }
  return offset;
}

function includesAscii(bytes: Uint8Array, text: string): boolean {
  const codes = Array.from(text, (character) => character.charCodeAt(0));
  return bytes.some(
    (byte, offset) => byte === codes[0] && codes.every((code, index) => bytes[offset + index] === code),
  );
}
