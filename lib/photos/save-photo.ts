import { MAX_BITMAP_SIDE_PX, MAX_REPORT_PHOTO_WIDTH_PX, MAX_THUMBNAIL_SIDE_PX } from '@/constants/limits';
import { addCapture } from '@/lib/captures/capture-edits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { inspectFile } from '@/lib/images/inspect-file';
import type { AllocateFile, JobServices } from '@/lib/jobs/job-editor';
import type { ImageRenderOptions } from '@/lib/services/images';
import type { PickedPhoto } from '@/lib/services/pickers';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import type { StoredImage } from '@/lib/storage/schemas/primitives';

import { parseExifTimestamp } from './exif-time';
import type { PhotoSource, PhotoTarget } from './pending-photo-target';

const REPORT_IMAGE_OPTIONS: ImageRenderOptions = {
  maxSize: { width: MAX_REPORT_PHOTO_WIDTH_PX, height: MAX_BITMAP_SIDE_PX },
  format: 'jpeg',
  quality: 0.75,
};

const THUMBNAIL_OPTIONS: ImageRenderOptions = {
  maxSize: { width: MAX_THUMBNAIL_SIDE_PX, height: MAX_THUMBNAIL_SIDE_PX },
  format: 'jpeg',
  quality: 0.7,
};

/**
 * Stores the original, an upright report copy and a thumbnail, and resolves to the new capture's id. The
 * picker's temporary file is gone afterwards, whatever the outcome.
 */
export async function savePhoto(
  services: JobServices,
  { jobId, workItemId, source }: PhotoTarget,
  pickedPhoto: PickedPhoto,
): Promise<string> {
  const { clock, files, ids, jobs } = services;
  const id = ids.createId();
  const provenance = getProvenance(source, parseExifTimestamp(pickedPhoto), clock.getTimestamp());
  try {
    await jobs.editJobWithFiles(jobId, async (allocateFile) => {
      const { extension } = await inspectFile(files, pickedPhoto.uri);
      const original = allocateFile(extension);
      await files.moveFile(pickedPhoto.uri, original.uri);
      const reportImage = await storeJpegCopy(services, original.uri, REPORT_IMAGE_OPTIONS, allocateFile);
      // The report copy decodes several times faster than the original.
      const thumbnail = await storeJpegCopy(
        services,
        files.getUri(reportImage.uri),
        THUMBNAIL_OPTIONS,
        allocateFile,
      );
      const images = { localUri: original.path, reportImage, thumbnailUri: thumbnail.uri };
      return (record) =>
        addCapture(record, { id, jobId, workItemId, type: 'photo', ...provenance, ...images });
    });
  } finally {
    await ignoreFailure(files.deleteFile(pickedPhoto.uri));
  }
  return id;
}

async function storeJpegCopy(
  { files, imageProcessor }: JobServices,
  sourceUri: string,
  options: ImageRenderOptions,
  allocateFile: AllocateFile,
): Promise<StoredImage> {
  const { uri, width, height } = await imageProcessor
    .renderImage(sourceUri, options)
    .catch((cause: unknown) => {
      // The processor reports a source that it cannot decode and an output that it cannot write alike.
      throw new UserFacingError(
        `the image at sourceUri ${sourceUri} could not be rendered`,
        'The file is damaged or in a format that this phone can’t open, or the phone is out of space.',
        { cause },
      );
    });
  try {
    const bytes = (await files.getFileSize(uri)) ?? 0;
    const destination = allocateFile('jpg');
    await files.moveFile(uri, destination.uri);
    return { uri: destination.path, width, height, bytes };
  } catch (error) {
    await ignoreFailure(files.deleteFile(uri));
    throw error;
  }
}

function getProvenance(
  source: PhotoSource,
  exifTimestamp: string | undefined,
  currentTimestamp: string,
): Pick<PhotoCapture, 'origin' | 'capturedAt'> {
  if (source === 'camera') return { origin: 'camera', capturedAt: currentTimestamp };
  if (exifTimestamp === undefined) return { origin: 'library_undated', capturedAt: currentTimestamp };
  return { origin: 'library', capturedAt: exifTimestamp };
}
