import type { Capture, MarkupCapture, PhotoCapture } from '@/lib/storage/schemas/capture';
import { formatTime } from '@/lib/time/format-time';

const TYPE_LABELS = { photo: 'Photo', voice: 'Voice note', text: 'Note', markup: 'Markup' } as const;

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

/** `Voice note, 9:20 AM` */
export function getCaptureTitle(capture: Capture): string {
  return `${TYPE_LABELS[capture.type]}, ${formatTime(capture.capturedAt)}`;
}

/** `Photo, 9:12 AM, Panel B`, for a screen reader. */
export function getCaptureDescription(capture: Capture): string {
  const markupTitle = capture.type === 'markup' && getMarkupTitle(capture);
  return [getCaptureTitle(capture), markupTitle, capture.caption].filter(Boolean).join(', ');
}
