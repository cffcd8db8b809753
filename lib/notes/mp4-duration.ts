const BOX_HEADER_BYTES = 8;
/** A box's 32-bit size has this value when a 64-bit size follows its type. */
const LARGE_SIZE_MARKER = 1;

/**
 * The duration in an MP4's movie header (ISO/IEC 14496-12). A recorder writes that header when it finalises
 * the file, so the result is undefined for a file that cannot be played.
 */
export function readMp4DurationMs(bytes: Uint8Array): number | undefined {
  const movie = findBox(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (!header || header.byteLength < 32) return undefined;
  const has64BitTimes = header.getUint8(0) === 1;
  const unitsPerSecond = header.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(header, 24) : header.getUint32(16);
  return unitsPerSecond > 0 && duration > 0 ? (1000 * duration) / unitsPerSecond : undefined;
}

/** The contents of the first box of `type` in `parent`. Undefined when it is absent or truncated. */
function findBox(parent: DataView, type: string): DataView | undefined {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= parent.byteLength) {
    const isLarge = parent.getUint32(offset) === LARGE_SIZE_MARKER;
    const size = isLarge ? readUint64(parent, offset + BOX_HEADER_BYTES) : parent.getUint32(offset);
    const headerSize = isLarge ? 2 * BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    if (size < headerSize || offset + size > parent.byteLength) return undefined;
    const start = parent.byteOffset + offset;
    if (String.fromCharCode(...new Uint8Array(parent.buffer, start + 4, 4)) === type) {
      return new DataView(parent.buffer, start + headerSize, size - headerSize);
    }
    offset += size;
  }
  return undefined;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
