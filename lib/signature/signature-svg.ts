import { INK_COLORS } from '@/constants/theme';
import { getBoundingRect, inflateRect } from '@/lib/geometry/rects';
import type { Point } from '@/lib/geometry/types';
import { roundRect } from '@/lib/markup/coordinates';
import { html, type Html } from '@/lib/report/html';

import { getSignaturePath, SIGNATURE_STROKE_WIDTH } from './signature-geometry';

const POINTS_PER_PAD_UNIT = 0.5;

/** An SVG of the signature without the empty space around it. It serves as a file and inside the report. */
export function renderSignatureSvg(strokes: readonly Point[][]): Html {
  const bounds = inflateRect(getBoundingRect(strokes.flat()), SIGNATURE_STROKE_WIDTH);
  const { x, y, width, height } = roundRect(bounds);
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="${x} ${y} ${width} ${height}"
    width="${width * POINTS_PER_PAD_UNIT}pt"
    height="${height * POINTS_PER_PAD_UNIT}pt"
  >
    <path
      d="${getSignaturePath(strokes)}"
      fill="none"
      stroke="${INK_COLORS.black}"
      stroke-width="${SIGNATURE_STROKE_WIDTH}"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}
