import { JpegEmbedder, waitForTick } from '@cantoo/pdf-lib';

import { getMarkupTitle } from '@/lib/captures/capture-labels';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { joinFirstItems } from '@/lib/format/join-first-items';
import type { FileStorage } from '@/lib/services/file-storage';
import type { Capture } from '@/lib/storage/schemas/capture';
import type { StoredImage } from '@/lib/storage/schemas/primitives';
import { formatDateTime } from '@/lib/time/format-time';
import type { Timeline } from '@/lib/timeline/build-timeline';

/** A JPEG that the report prints. */
export interface ReportImage {
  type: 'photo' | 'markup';
  /** The name of its capture in a message, such as `Photo 12`. */
  name: string;
  capturedAt: string;
  storedImage: StoredImage;
}

/** A ReportImage with the file to embed for it: the stored one, or a reduced copy. */
export interface ImageFile extends ReportImage {
  uri: string;
}

const MAX_NAMED_CAPTURE_COUNT = 3;
/** On a phone each check is a synchronous native call, and 1,000 in a row would freeze the screen. */
const CHECKS_PER_TICK = 50;
const JPEG_END_MARKER = [0xff, 0xd9];

/** In report order, with each stored file once. */
export function listReportImages({ days, photoNumbers }: Timeline): ReportImage[] {
  const images = days
    .flatMap((day) => day.entries)
    .flatMap((entry) => (entry.type === 'captures' ? entry.captures : []))
    .flatMap((capture) => listCaptureImages(capture, photoNumbers));
  return [...new Map(images.map((image) => [image.storedImage.uri, image])).values()];
}

function listCaptureImages(capture: Capture, photoNumbers: Timeline['photoNumbers']): ReportImage[] {
  const { type, capturedAt } = capture;
  if (type === 'photo') {
    const name = `Photo ${photoNumbers.get(capture.id)}`;
    return [{ type, name, capturedAt, storedImage: capture.reportImage }];
  }
  if (type !== 'markup') return [];
  const name = `Markup “${getMarkupTitle(capture)}”`;
  return [capture.flattenedImage, ...capture.closeUpImages].map((storedImage) => ({
    type,
    name,
    capturedAt,
    storedImage,
  }));
}

/** Rejects, naming the captures, when a stored file is missing or empty. */
export async function findImageFiles(
  files: FileStorage,
  images: readonly ReportImage[],
): Promise<ImageFile[]> {
  const imageFiles = images.map((image) => ({ ...image, uri: files.getUri(image.storedImage.uri) }));
  const missingImages: ReportImage[] = [];
  for (const [index, image] of imageFiles.entries()) {
    if (index > 0 && index % CHECKS_PER_TICK === 0) await waitForTick();
    if (!(await files.getFileSize(image.uri))) missingImages.push(image);
  }
  if (missingImages.length > 0) throw createUnreadableImageError(missingImages);
  return imageFiles;
}

/** Rejects, naming the capture, when the file is not a whole JPEG. */
export async function readJpeg(
  files: FileStorage,
  image: ImageFile,
): Promise<{ bytes: Uint8Array; embedder: JpegEmbedder }> {
  const bytes = await files.readBytes(image.uri);
  const hasEndMarker = bytes.subarray(-JPEG_END_MARKER.length).join() === JPEG_END_MARKER.join();
  if (!hasEndMarker) throw createUnreadableImageError([image]);
  const embedder = await JpegEmbedder.for(bytes).catch((error: unknown) => {
    throw createUnreadableImageError([image], error);
  });
  return { bytes, embedder };
}

export function createUnreadableImageError(images: readonly ReportImage[], cause?: unknown): Error {
  const names = [...new Set(images.map(({ name, capturedAt }) => `${name} (${formatDateTime(capturedAt)})`))];
  const subject = joinFirstItems(names, MAX_NAMED_CAPTURE_COUNT);
  const remedies = [
    images.some(({ type }) => type === 'photo') && 'delete the photo and take it again',
    images.some(({ type }) => type === 'markup') && 'open the markup and save it again',
  ];
  return new UserFacingError(
    `missing or damaged image files: ${images.map(({ storedImage }) => storedImage.uri).join(', ')}`,
    `${subject} can’t be read from this phone. In the Timeline, ${remedies.filter(Boolean).join(', and ')}.`,
    { cause },
  );
}
