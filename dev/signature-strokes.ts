import type { Point } from '@/lib/geometry/types';

/** Each stroke's points as `x,y` pairs in the signature pad's space. */
const STROKE_OUTLINES = [
  '62,226 84,160 112,104 130,84 132,112 116,176 106,226 124,196 152,150 160,170 156,214 176,200 200,164 208,190 222,208 244,176 256,198 272,200 290,182',
  '326,232 340,160 362,100 386,82 400,96 384,130 352,158 368,190 396,214 420,190 436,164 444,196 462,214 486,186 502,170 514,188 536,186 562,168',
];

/** A believable signature for sample jobs, tests and benchmarks. */
export const SAMPLE_SIGNATURE_STROKES: Point[][] = STROKE_OUTLINES.map((outline) =>
  outline.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  }),
);
