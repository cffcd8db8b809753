export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export const MAX_JOB_TITLE_LENGTH = 120;
export const MAX_WORK_ITEM_NAME_LENGTH = 60;
export const MAX_TASK_TEXT_LENGTH = 200;
export const MAX_IMPORTED_TASK_COUNT = 500;

export const MAX_CHECKLIST_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_DOCUMENT_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXEL_COUNT = 110_000_000;
export const MAX_ANNOTATION_COUNT = 5_000;
export const MAX_RECORDING_DURATION_MS = 10 * 60 * 1000;

/** Android writes an AsyncStorage row of more than about 2 MB, but cannot read it back. */
export const MAX_JOB_RECORD_BYTES = 1.5 * BYTES_PER_MEGABYTE;

/** A longer side exceeds the bitmap and texture limits of older phones. */
export const MAX_BITMAP_SIDE_PX = 4096;
export const MAX_REPORT_PHOTO_WIDTH_PX = 1600;
export const MAX_THUMBNAIL_SIDE_PX = 480;

export const MAX_EMAIL_PDF_BYTES = 18 * BYTES_PER_MEGABYTE;
export const LOW_STORAGE_BYTES = 100 * BYTES_PER_MEGABYTE;

export const MIN_SIGNATURE_POINT_COUNT = 20;
export const MAX_FREE_OPEN_JOB_COUNT = 3;
