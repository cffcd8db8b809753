import { getDistance, interpolatePoints, listSegments } from '@/lib/geometry/points';
import { doRectsIntersect, getCenteredRect } from '@/lib/geometry/rects';
import type { Point, Rect } from '@/lib/geometry/types';
import type { InkColor } from '@/lib/storage/schemas/markup';

import type { Annotation, PolylineAnnotation } from './annotation';
import { getSymbolScale, RUN_LABEL_FONT_SIZE, RUN_LABEL_HEIGHT } from './annotation-metrics';
import { formatRunLength } from './lengths';
import type { Calibration } from './markup-content';
import { measureText } from './text-layout';

/** Positions along a segment, in order of preference. */
const SEGMENT_FRACTIONS = [1 / 2, 1 / 4, 3 / 4];
/** In label widths. On a shorter segment, the label would hide the device at its end. */
const MIN_SEGMENT_LENGTH = 1.5;

/** The length shown on a cable run. `x` and `y` are its centre. */
export interface RunLabel extends Point {
  runId: string;
  text: string;
  color: InkColor;
  /** Before `scale`. */
  width: number;
  scale: number;
}

/**
 * A label is in the middle of its run's longest segment, unless an earlier label is there and the run has a
 * free position. Without `calibration` there are no labels.
 */
export function layOutRunLabels(
  annotations: readonly Annotation[],
  calibration: Calibration | undefined,
): RunLabel[] {
  if (!calibration) return [];
  const labels: RunLabel[] = [];
  const occupiedRects: Rect[] = [];
  const isFree = (rect: Rect): boolean => !occupiedRects.some((occupied) => doRectsIntersect(occupied, rect));
  for (const run of annotations) {
    if (run.type !== 'cable_run') continue;
    const candidates = listCandidateLabels(run, calibration);
    const label = candidates.find((candidate) => isFree(getRunLabelRect(candidate))) ?? candidates[0];
    if (!label) continue;
    labels.push(label);
    occupiedRects.push(getRunLabelRect(label));
  }
  return labels;
}

export function getRunLabelRect(label: RunLabel): Rect {
  return getCenteredRect(label, label.width * label.scale, RUN_LABEL_HEIGHT * label.scale);
}

/** In order of preference. The longest segment counts whatever its length. */
function listCandidateLabels(run: PolylineAnnotation, calibration: Calibration): RunLabel[] {
  const text = formatRunLength(run.points, calibration);
  const width = measureText(text, RUN_LABEL_FONT_SIZE) + RUN_LABEL_HEIGHT;
  const scale = getSymbolScale(run);
  const segments = listSegments(run.points)
    .sort((first, second) => getDistance(...second) - getDistance(...first))
    .filter((segment, index) => index === 0 || getDistance(...segment) >= MIN_SEGMENT_LENGTH * width * scale);
  return SEGMENT_FRACTIONS.flatMap((fraction) =>
    segments.map((segment) => interpolatePoints(...segment, fraction)),
  ).map((center) => ({ ...center, runId: run.id, text, color: run.color, width, scale }));
}
