import { MAX_BITMAP_SIDE_PX, MAX_REPORT_PHOTO_WIDTH_PX } from '@/constants/limits';
import { addCapture } from '@/lib/captures/capture-edits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { inspectFile } from '@/lib/images/inspect-file';
import { moveImageIntoJob, storeImage, THUMBNAIL_OPTIONS } from '@/lib/images/store-image';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { ImageProcessor, ImageRenderOptions, RenderedImage } from '@/lib/services/images';
import type { PickedPhoto } from '@/lib/services/pickers';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

import { parseExifTimestamp } from './exif-time';
import type { PhotoSource, PhotoTarget } from './pending-photo-target';

const REPORT_IMAGE_OPTIONS: ImageRenderOptions = {
  maxSize: { width: MAX_REPORT_PHOTO_WIDTH_PX, height: MAX_BITMAP_SIDE_PX },
  format: 'jpeg',
  quality: 0.75,
};

interface SavePhotoOptions {
  id: string;
  pickedAt: string;
  /** The process ended during an earlier attempt. */
  isRetry?: boolean;
}

/**
 * Stores the original, an upright report copy and a thumbnail, and resolves to the new capture's id. The
 * file at `pickedPhoto.uri` is gone afterwards, whatever the outcome.
 */
export async function savePhoto(
  services: JobServices,
  { jobId, workItemId, source }: PhotoTarget,
  pickedPhoto: PickedPhoto,
  { id, pickedAt, isRetry }: SavePhotoOptions = {
    id: services.ids.createId(),
    pickedAt: services.clock.getTimestamp(),
  },
): Promise<string> {
  const { files, imageProcessor, jobs } = services;
  const provenance = getProvenance(source, parseExifTimestamp(pickedPhoto), pickedAt);
  try {
    await jobs.editJobWithFiles(jobId, async (allocateFile) => {
      if ((await files.getFileSize(pickedPhoto.uri)) === undefined) {
        throw new UserFacingError(
          `the picked file at uri ${pickedPhoto.uri} is gone`,
          'Demarc closed while saving. Add it again.',
        );
      }
      const { extension } = await inspectFile(files, pickedPhoto.uri);
      const original = allocateFile(extension);
      // A copy leaves the source for a retry. The retry consumes it, so that a photo that crashes the decoder
      // cannot end every launch.
      if (isRetry) await files.moveFile(pickedPhoto.uri, original.uri);
      else await files.copyFile(pickedPhoto.uri, original.uri);
      const rendered = await renderReportImage(imageProcessor, original.uri);
      const reportImage = await moveImageIntoJob(files, rendered.uri, allocateFile);
      // The report copy decodes several times faster than the original.
      const thumbnail = await storeImage(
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

async function renderReportImage(imageProcessor: ImageProcessor, uri: string): Promise<RenderedImage> {
  try {
    return await imageProcessor.renderImage(uri, REPORT_IMAGE_OPTIONS);
  } catch (cause) {
    // The processor rejects alike for a source that it cannot decode and an output that it cannot write.
    throw new UserFacingError(
      `the image at uri ${uri} could not be rendered`,
      'The file is damaged or in a format that this phone can’t open, or the phone is out of space.',
      { cause },
    );
  }
}

function getProvenance(
  source: PhotoSource,
  exifTimestamp: string | undefined,
  pickedAt: string,
): Pick<PhotoCapture, 'origin' | 'capturedAt'> {
  if (source === 'camera') return { origin: 'camera', capturedAt: pickedAt };
  if (exifTimestamp === undefined) return { origin: 'library_undated', capturedAt: pickedAt };
  return { origin: 'library', capturedAt: exifTimestamp };
}
