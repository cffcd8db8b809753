import type { Size } from './types';

/** The largest size with the aspect ratio of `size` that fits `maxSize`. */
export function fitSize(size: Size, maxSize: Size): Size {
  const scale = Math.min(maxSize.width / size.width, maxSize.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
