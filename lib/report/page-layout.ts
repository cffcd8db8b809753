import type { Size } from '@/lib/geometry/types';
import type { PageMargins } from '@/lib/services/printer';

const LETTER_SIZE: Size = { width: 612, height: 792 };
const A4_SIZE: Size = { width: 595, height: 842 };
const LETTER_REGION_CODES = ['US', 'CA'];

/** In points. The footer is stamped in the bottom margin. */
export const PAGE_MARGINS: PageMargins = { top: 44, right: 54, bottom: 56, left: 54 };

/** In points. */
export function getPaperSize(regionCode: string | undefined): Size {
  return regionCode !== undefined && LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}

/** The area inside the margins, in points. */
export function getContentSize(paperSize: Size): Size {
  return {
    width: paperSize.width - PAGE_MARGINS.left - PAGE_MARGINS.right,
    height: paperSize.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
}
