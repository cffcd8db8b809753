import type { Point, Size } from '@/lib/geometry/types';
import { getSmoothPath } from '@/lib/markup/annotation-paths';
import { smoothStroke } from '@/lib/markup/strokes';

/** Strokes are kept in this space at any pad size, so rotating the phone cannot crop or stretch them. */
export const PAD_SIZE: Size = { width: 600, height: 300 };
export const SIGNATURE_STROKE_WIDTH = 4;
/** Pad units for each screen point, on a phone held upright. */
const PEN_SCALE = 2;

/** SVG path data in the pad's space, to be stroked with round caps. A stroke of one point is a dot. */
export function getSignaturePath(strokes: readonly Point[][]): string {
  return strokes.map((points) => getSmoothPath(smoothStroke(points, PEN_SCALE), PEN_SCALE)).join('');
}
