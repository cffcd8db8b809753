import { imageMeta } from 'image-meta';

import { MAX_THUMBNAIL_SIDE_PX } from '@/constants/limits';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { AllocateFile } from '@/lib/jobs/job-editor';
import type { FileStorage } from '@/lib/services/file-storage';
import type { ImageRenderOptions } from '@/lib/services/images';
import type { Services } from '@/lib/services/services';
import type { StoredImage } from '@/lib/storage/schemas/primitives';

/** An image that the app encoded has no metadata but a colour profile before its dimensions. */
const HEADER_BYTES = 65_536;

export const THUMBNAIL_OPTIONS: ImageRenderOptions = {
  maxSize: { width: MAX_THUMBNAIL_SIDE_PX, height: MAX_THUMBNAIL_SIDE_PX },
  format: 'jpeg',
  quality: 0.75,
};

/** Renders the image at `sourceUri` into a new file of the job. */
export async function storeImage(
  { files, imageProcessor }: Pick<Services, 'files' | 'imageProcessor'>,
  sourceUri: string,
  options: ImageRenderOptions,
  allocateFile: AllocateFile,
): Promise<StoredImage> {
  const { uri } = await imageProcessor.renderImage(sourceUri, options);
  return moveImageIntoJob(files, uri, allocateFile);
}

/** Takes over a temporary image that the app encoded. The temporary file is gone, whatever the outcome. */
export async function moveImageIntoJob(
  files: FileStorage,
  temporaryUri: string,
  allocateFile: AllocateFile,
): Promise<StoredImage> {
  try {
    const { type, width, height } = imageMeta(await files.readBytes(temporaryUri, HEADER_BYTES));
    const bytes = (await files.getFileSize(temporaryUri)) ?? 0;
    const file = allocateFile(type === 'png' ? 'png' : 'jpg');
    await files.moveFile(temporaryUri, file.uri);
    return { uri: file.path, width, height, bytes };
  } catch (error) {
    await ignoreFailure(files.deleteFile(temporaryUri));
    throw error;
  }
}
