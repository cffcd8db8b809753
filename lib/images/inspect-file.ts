import { imageMeta } from 'image-meta';

import { BYTES_PER_MEGABYTE, MAX_IMAGE_PIXEL_COUNT } from '@/constants/limits';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { formatBytes } from '@/lib/format/format-bytes';
import type { FileStorage } from '@/lib/services/file-storage';

import { hasEndMarker, hasPdfHeader } from './file-markers';

/** A camera's JPEG can hold this much metadata before its dimensions. */
const HEADER_BYTES = 2 * BYTES_PER_MEGABYTE;
/** A larger file is not read whole, so its decoder decides whether it is truncated. */
const MAX_WHOLE_READ_BYTES = 32 * BYTES_PER_MEGABYTE;

/** The formats that both phones decode, by extension. */
const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  avif: 'image/avif',
  webp: 'image/webp',
  gif: 'image/gif',
  bmp: 'image/bmp',
} as const;

type FileExtension = keyof typeof MIME_TYPES;

interface InspectedFile {
  extension: FileExtension;
  mimeType: string;
  byteCount: number;
}

interface InspectOptions {
  acceptsPdf?: boolean;
  maxByteCount?: number;
}

/**
 * Finds a picked file's format from its bytes, whatever its name says. Rejects with a UserFacingError, before
 * anything is decoded, when the file is empty, too large, truncated or in another format.
 */
export async function inspectFile(
  files: FileStorage,
  uri: string,
  { acceptsPdf = false, maxByteCount = Infinity }: InspectOptions = {},
): Promise<InspectedFile> {
  const byteCount = await files.getFileSize(uri);
  if (!byteCount) {
    throw new UserFacingError(
      `the file at uri ${uri} is empty or missing`,
      'That file is empty. Download it again, or choose another.',
    );
  }
  if (byteCount > maxByteCount) {
    throw new UserFacingError(
      `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`,
      `That file is over the ${formatBytes(maxByteCount)} limit. Choose a smaller one.`,
    );
  }

  const header = await files.readBytes(uri, HEADER_BYTES);
  const extension = readImageExtension(header) ?? (acceptsPdf && hasPdfHeader(header) ? 'pdf' : undefined);
  if (extension === undefined) {
    throw new UserFacingError(
      `the file at uri ${uri} is not in an accepted format`,
      `That file isn’t ${acceptsPdf ? 'a PDF or an image' : 'an image'} that Demarc can open.`,
    );
  }

  if (byteCount <= MAX_WHOLE_READ_BYTES) {
    const bytes = byteCount <= HEADER_BYTES ? header : await files.readBytes(uri);
    if (!hasEndMarker(bytes, extension)) throw createDamagedFileError(uri);
  }
  return { extension, mimeType: MIME_TYPES[extension], byteCount };
}

export function createDamagedFileError(uri: string, cause?: unknown): UserFacingError {
  return new UserFacingError(
    `the file at uri ${uri} is truncated or damaged`,
    'That file is damaged or only partly downloaded. Get a new copy and try again.',
    { cause },
  );
}

/** Throws when the image has more than MAX_IMAGE_PIXEL_COUNT pixels. */
function readImageExtension(header: Uint8Array): FileExtension | undefined {
  const metadata = readImageMetadata(header);
  if (metadata === undefined || !isFileExtension(metadata.type)) return undefined;
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new UserFacingError(
      `the image is ${metadata.width} by ${metadata.height} pixels, over MAX_IMAGE_PIXEL_COUNT`,
      `That image is over the ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixel limit. Choose a smaller copy.`,
    );
  }
  return metadata.type;
}

function readImageMetadata(header: Uint8Array): ReturnType<typeof imageMeta> | undefined {
  try {
    return imageMeta(header);
  } catch {
    return undefined;
  }
}

function isFileExtension(type: string | undefined): type is FileExtension {
  return type !== undefined && type in MIME_TYPES;
}
