import { clamp } from '@/lib/geometry/points';
import type { Rect, Size } from '@/lib/geometry/types';

/** Keeps the aspect ratio and never enlarges. Each side is a whole number of pixels, at least 1. */
export function scaleDownToFit(size: Size, maxSize: Size): Size {
  const scale = Math.min(1, maxSize.width / size.width, maxSize.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The whole pixels of `rect` that lie inside an image of `imageSize`, at least one. */
export function clampToPixels(rect: Rect, imageSize: Size): Rect {
  const x = clamp(Math.round(rect.x), 0, imageSize.width - 1);
  const y = clamp(Math.round(rect.y), 0, imageSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(rect.x + rect.width), x + 1, imageSize.width) - x,
    height: clamp(Math.round(rect.y + rect.height), y + 1, imageSize.height) - y,
  };
}

/** The successive halves of `size` that are still wider than `outputSize`. */
export function getHalvedSizes(size: Size, outputSize: Size): Size[] {
  if (size.width <= 2 * outputSize.width) return [];
  const halvedSize = { width: Math.ceil(size.width / 2), height: Math.ceil(size.height / 2) };
  return [halvedSize, ...getHalvedSizes(halvedSize, outputSize)];
}
