import type { MarkupCapture, PhotoCapture } from '@/lib/storage/schemas/capture';

const ORIGIN_LABELS = {
  camera: undefined,
  library: 'From library',
  library_undated: 'From library, time taken unknown',
} satisfies Record<PhotoCapture['origin'], string | undefined>;

/** Undefined for a photo from the camera. */
export function getPhotoOriginLabel(photo: PhotoCapture): string | undefined {
  return ORIGIN_LABELS[photo.origin];
}

/** `Level 2 plan`, or `Level 2 plan, page 3` for a document of several pages. */
export function getMarkupTitle({ source }: Pick<MarkupCapture, 'source'>): string {
  return source.pageCount > 1 ? `${source.name}, page ${source.pageIndex + 1}` : source.name;
}
