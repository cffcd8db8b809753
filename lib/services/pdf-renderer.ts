import type { Rect, Size } from '@/lib/geometry/types';

import type { RenderedImage } from './images';

/** `locked`: the password is missing or wrong. `damaged`: the file is missing or is not a readable PDF. */
export type PdfFailure = 'locked' | 'damaged';

export class PdfError extends Error {
  constructor(
    readonly failure: PdfFailure,
    options?: ErrorOptions,
  ) {
    super(`the PDF is ${failure}`, options);
    this.name = 'PdfError';
  }
}

export interface PdfRegionRequest {
  uri: string;
  pageIndex: number;
  /** In points from the top-left corner of the page, after its rotation and crop box. */
  region: Rect;
  /** Reduced, with the height, when a side would exceed MAX_BITMAP_SIDE_PX. */
  widthPx: number;
  password?: string;
}

export interface PdfPageInfo {
  /** In points, after the page's rotation and crop box. */
  size: Size;
  /** Of the whole file. At least 1. */
  pageCount: number;
}

/** Calls run one at a time, and reject with a PdfError when the file cannot be opened. */
export interface PdfRenderer {
  /** Reads no other page. A page that is unreadable or out of range is `damaged`. */
  getPageInfo(uri: string, pageIndex: number, password?: string): Promise<PdfPageInfo>;
  /** Renders a JPEG on white, with the PDF's own annotations and filled form fields. */
  renderRegion(request: PdfRegionRequest): Promise<RenderedImage>;
}
