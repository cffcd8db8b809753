import type { SourcePage } from '@/lib/documents/source-page';
import { clamp } from '@/lib/geometry/points';
import { getRectCenter, uniteRects } from '@/lib/geometry/rects';
import type { Rect, Size } from '@/lib/geometry/types';
import type { Annotation } from '@/lib/markup/annotation';
import { getAnnotationBounds } from '@/lib/markup/annotation-bounds';

/** About the space that a markup has on a page of the report, in points. */
export const PRINT_AREA: Size = { width: 490, height: 580 };
export const MAX_CLOSE_UP_COUNT = 6;

// A print scale is paper points for each page unit.
/** Prints a drawing's 6 pt text at 4.5 pt. */
const PDF_PRINT_SCALE = 0.75;
/** Paper points for each screen point of an annotation, at which a device's label prints at about 6 pt. */
const ANNOTATION_PRINT_RATIO = 0.55;
/** A page that prints within this factor of the required scale is not split up. */
const PRINT_SCALE_TOLERANCE = 1.5;

const MAX_COVERAGE = 1 / 3;
/** The annotations take at most this much of a close-up's width and height. The rest is their surroundings. */
const CONTENT_RATIO = 0.84;
/** A close-up of one small annotation still shows this much of a full window. */
const MIN_WINDOW_RATIO = 0.5;
const MAX_ASPECT_RATIO = 1.5;
const WINDOW_GROWTH = 1.2;

/**
 * The page regions to print enlarged, in reading order. Each holds a cluster of annotations that covers less
 * than a third of the page. On a large sheet, a cluster is no larger than prints with its text readable.
 */
export function getCloseUpRegions(
  page: Pick<SourcePage, 'type' | 'size'>,
  annotations: readonly Annotation[],
): Rect[] {
  if (annotations.length === 0) return [];
  const rects = annotations.map(getAnnotationBounds).sort(compareReadingOrder);
  let windowSize = getWindowSize(page, annotations);
  let clusters = clusterRects(rects, windowSize);
  while (clusters.length > MAX_CLOSE_UP_COUNT) {
    windowSize = scaleSize(windowSize, WINDOW_GROWTH);
    clusters = clusterRects(rects, windowSize);
  }
  return clusters
    .filter((cluster) => getArea(cluster) < getArea(page.size) * MAX_COVERAGE)
    .map((cluster) => frameCluster(cluster, windowSize, page.size))
    .sort(compareReadingOrder);
}

/** The largest part of the page that prints readably. Infinite when the whole page does. */
function getWindowSize(page: Pick<SourcePage, 'type' | 'size'>, annotations: readonly Annotation[]): Size {
  const scales = annotations.map(({ scale }) => scale).sort((first, second) => first - second);
  const medianScale = scales[Math.floor(scales.length / 2)] ?? 1;
  const requiredScale = Math.max(
    page.type === 'pdf' ? PDF_PRINT_SCALE : 0,
    ANNOTATION_PRINT_RATIO / medianScale,
  );
  const pageScale = Math.min(PRINT_AREA.width / page.size.width, PRINT_AREA.height / page.size.height);
  return scaleSize(
    PRINT_AREA,
    pageScale * PRINT_SCALE_TOLERANCE >= requiredScale ? Infinity : 1 / requiredScale,
  );
}

/**
 * Each rect joins the first cluster that still fits the window with it. Rects that exceed the window by
 * themselves, such as long cable runs, form one more cluster, so that they do not dilute the others.
 */
function clusterRects(rects: readonly Rect[], windowSize: Size): Rect[] {
  const maxSize = scaleSize(windowSize, CONTENT_RATIO);
  const fitsWindow = ({ width, height }: Size): boolean => width <= maxSize.width && height <= maxSize.height;
  const clusters: Rect[] = [];
  for (const rect of rects.filter(fitsWindow)) {
    const index = clusters.findIndex((cluster) => fitsWindow(uniteRects([cluster, rect])));
    const cluster = clusters[index];
    if (cluster) clusters[index] = uniteRects([cluster, rect]);
    else clusters.push(rect);
    if (clusters.length > MAX_CLOSE_UP_COUNT) return clusters;
  }
  const oversizedRects = rects.filter((rect) => !fitsWindow(rect));
  return oversizedRects.length === 0 ? clusters : [...clusters, uniteRects(oversizedRects)];
}

/** Adds the cluster's surroundings, and keeps the result on the page. */
function frameCluster(cluster: Rect, windowSize: Size, pageSize: Size): Rect {
  const minSide = Math.min(windowSize.width, pageSize.width, pageSize.height) * MIN_WINDOW_RATIO;
  const padded = scaleSize(cluster, 1 / CONTENT_RATIO);
  const width = Math.min(
    pageSize.width,
    Math.max(padded.width, padded.height / MAX_ASPECT_RATIO, minSide * MAX_ASPECT_RATIO),
  );
  const height = Math.min(pageSize.height, Math.max(padded.height, padded.width / MAX_ASPECT_RATIO, minSide));
  const center = getRectCenter(cluster);
  return {
    x: clamp(center.x - width / 2, 0, pageSize.width - width),
    y: clamp(center.y - height / 2, 0, pageSize.height - height),
    width,
    height,
  };
}

function compareReadingOrder(first: Rect, second: Rect): number {
  return first.y - second.y || first.x - second.x;
}

function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

function getArea({ width, height }: Size): number {
  return width * height;
}
