import type { Rect, Size } from '@/lib/geometry/types';

/** A temporary image file that the caller moves or deletes. Its size is in pixels. */
export interface RenderedImage extends Size {
  uri: string;
}

export interface ImageRenderOptions {
  /** In the upright source's pixels. Applied before scaling. */
  crop?: Rect;
  /** The output is scaled down to fit, and never enlarged. */
  maxSize: Size;
  /** Transparent pixels become white in a JPEG. */
  format: 'jpeg' | 'png';
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Decodes the source and encodes it upright, without EXIF data. `sourceSize` is the upright size of the
   * source. Rejects when the source cannot be decoded.
   */
  renderImage(uri: string, options: ImageRenderOptions): Promise<RenderedImage & { sourceSize: Size }>;
}

export interface ViewCapture {
  /**
   * Captures a mounted, untransformed `View` (the value of its ref) as a JPEG whose size is the layout size
   * times the pixel ratio. Resolves to the URI of a temporary file. It does not wait for images to load.
   */
  captureView(view: object, options: { quality: number }): Promise<string>;
}
