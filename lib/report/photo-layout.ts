import { fitSize } from '@/lib/geometry/sizes';
import type { Size } from '@/lib/geometry/types';

export const PHOTO_GAP_PT = 12;

/** A row holds three portrait photos, two landscape photos or one panorama. */
const ROW_COLUMN_COUNT = 6;
const MIN_PANORAMA_ASPECT_RATIO = 2.2;
const ROWS_PER_PAGE = 3;
/** A work item's heading, the photo's time and the gap under it. */
const ROW_TEXT_HEIGHT_PT = 52;
const POINTS_PER_PIXEL = 0.75;
/** A report with no more photos than this gives each a whole row, and more height. */
const MAX_LARGE_PHOTO_COUNT = 2;
const LARGE_PHOTO_HEIGHT_PT = 290;

export interface PhotoLayout {
  /** The width of the photo's cell as a count of columns. */
  columnCount: number;
  /** In points. Uncropped, and never larger than the photo's pixels. */
  size: Size;
}

export function layOutPhoto(pixelSize: Size, reportPhotoCount: number, contentSize: Size): PhotoLayout {
  const isLarge = reportPhotoCount <= MAX_LARGE_PHOTO_COUNT;
  const columnCount = getColumnCount(pixelSize.width / pixelSize.height, isLarge);
  const maxSize = {
    width: Math.min(getCellWidth(columnCount, contentSize), pixelSize.width * POINTS_PER_PIXEL),
    height: isLarge ? LARGE_PHOTO_HEIGHT_PT : contentSize.height / ROWS_PER_PAGE - ROW_TEXT_HEIGHT_PT,
  };
  return { columnCount, size: fitSize(pixelSize, maxSize) };
}

export function canShareRow(layouts: readonly PhotoLayout[]): boolean {
  return countColumns(layouts) <= ROW_COLUMN_COUNT;
}

export function countColumns(layouts: readonly PhotoLayout[]): number {
  return layouts.reduce((total, layout) => total + layout.columnCount, 0);
}

/** In points, rounded down so that a full row cannot overflow. */
export function getCellWidth(columnCount: number, contentSize: Size): number {
  return Math.floor(((contentSize.width + PHOTO_GAP_PT) * columnCount) / ROW_COLUMN_COUNT - PHOTO_GAP_PT);
}

function getColumnCount(aspectRatio: number, isLarge: boolean): number {
  if (isLarge) return aspectRatio < 1 ? ROW_COLUMN_COUNT / 2 : ROW_COLUMN_COUNT;
  if (aspectRatio < 1) return ROW_COLUMN_COUNT / 3;
  return aspectRatio < MIN_PANORAMA_ASPECT_RATIO ? ROW_COLUMN_COUNT / 2 : ROW_COLUMN_COUNT;
}
