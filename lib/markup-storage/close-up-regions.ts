import type { SourcePage } from '@/lib/documents/source-page';
import { clamp } from '@/lib/geometry/points';
import { doRectsIntersect, getRectCenter, inflateRect, uniteRects } from '@/lib/geometry/rects';
import type { Rect, Size } from '@/lib/geometry/types';
import { isLocation, type Annotation } from '@/lib/markup/annotation';
import { getAnnotationBounds } from '@/lib/markup/annotation-bounds';

/** About the space that a markup has on a page of the report, in points. */
const PRINT_AREA: Size = { width: 490, height: 580 };
export const MAX_CLOSE_UP_COUNT = 6;

// A print scale is paper points for each page unit.
/** Prints a drawing's 6 pt text at 4.5 pt. */
const PDF_PRINT_SCALE = 0.75;
/** Paper points for each screen point of an annotation, at which a device's label prints at about 6 pt. */
const ANNOTATION_PRINT_RATIO = 0.55;
const MAX_PRINT_SCALE = 2;
/** A page that prints within this factor of the required scale is not split up. */
const PRINT_SCALE_TOLERANCE = 1.5;

const MAX_COVERAGE = 1 / 3;
/** The annotations take at most this much of a close-up's width and height. The rest is their surroundings. */
const CONTENT_RATIO = 0.84;
/** A close-up of one small annotation still shows this much of the largest area that prints readably. */
const MIN_READABLE_RATIO = 0.5;
const MAX_ASPECT_RATIO = 1.5;
/** As a fraction of a cluster's greatest width. */
const NEIGHBOR_DISTANCE_RATIO = 0.25;
/** Prints 6 pt text at 3.2 pt. */
const NEIGHBOR_SIZE_TOLERANCE = 1.4;
/** Clusters grow by this factor until there are at most MAX_CLOSE_UP_COUNT. */
const CLUSTER_GROWTH = 1.2;

/**
 * The page regions to print enlarged, in reading order. A page that is readable whole gets one, when its
 * annotations cover less than a third of it. A larger sheet gets one for each cluster of annotations.
 */
export function getCloseUpRegions(
  page: Pick<SourcePage, 'type' | 'size'>,
  annotations: readonly Annotation[],
): Rect[] {
  if (annotations.length === 0) return [];
  const rects = annotations.map(getAnnotationBounds).sort(compareReadingOrder);
  const requiredScale = getRequiredPrintScale(page.type, annotations);
  const readableSize = scaleSize(PRINT_AREA, 1 / requiredScale);

  const clusters =
    getPrintScale(page.size) * PRINT_SCALE_TOLERANCE >= requiredScale
      ? uniteIfCompact(rects, page.size)
      : findClusters(rects, scaleSize(readableSize, CONTENT_RATIO), page.size);
  return clusters.map((cluster) => frameCluster(cluster, readableSize, page.size)).sort(compareReadingOrder);
}

/**
 * Enlarged with the page, a pin or a device that was placed on the fitted sheet would hide the text around it.
 * In a close-up of `region` it stays on its position, and prints no larger than it looked on the screen.
 */
export function shrinkLocations(annotations: readonly Annotation[], region: Rect): Annotation[] {
  const maxScale = 1 / getPrintScale(region);
  return annotations.map((annotation) =>
    isLocation(annotation) && annotation.scale > maxScale ? { ...annotation, scale: maxScale } : annotation,
  );
}

export function getPrintScale({ width, height }: Size): number {
  return Math.min(PRINT_AREA.width / width, PRINT_AREA.height / height);
}

function getRequiredPrintScale(pageType: SourcePage['type'], annotations: readonly Annotation[]): number {
  const scales = annotations.map(({ scale }) => scale).sort((first, second) => first - second);
  const medianScale = scales[Math.floor(scales.length / 2)] ?? 1;
  const annotationScale = Math.min(ANNOTATION_PRINT_RATIO / medianScale, MAX_PRINT_SCALE);
  return Math.max(pageType === 'pdf' ? PDF_PRINT_SCALE : 0, annotationScale);
}

/** The union of `rects`, unless it covers so much of the page that enlarging it would show nothing new. */
function uniteIfCompact(rects: readonly Rect[], pageSize: Size): Rect[] {
  if (rects.length === 0) return [];
  const union = uniteRects(rects);
  return getArea(union) < getArea(pageSize) * MAX_COVERAGE ? [union] : [];
}

/**
 * Rects that exceed `maxSize` alone, such as long cable runs, are kept apart so that they do not dilute the
 * others. Neighbouring clusters would print much the same picture twice, so they may share a larger one.
 */
function findClusters(rects: readonly Rect[], maxSize: Size, pageSize: Size): Rect[] {
  const smallRects = rects.filter((rect) => fitsWithin(rect, maxSize));
  const largeRects = rects.filter((rect) => !fitsWithin(rect, maxSize));
  const readableClusters = mergeRects(smallRects, (cluster, rect) =>
    fitsWithin(uniteRects([cluster, rect]), maxSize),
  );
  const clusters = mergeRects(
    [...readableClusters, ...uniteIfCompact(largeRects, pageSize)],
    (cluster, rect) =>
      doRectsIntersect(inflateRect(cluster, maxSize.width * NEIGHBOR_DISTANCE_RATIO), rect) &&
      fitsWithin(uniteRects([cluster, rect]), scaleSize(maxSize, NEIGHBOR_SIZE_TOLERANCE)),
  );
  if (clusters.length <= MAX_CLOSE_UP_COUNT) return clusters;
  return findClusters(rects, scaleSize(maxSize, CLUSTER_GROWTH), pageSize);
}

/** Each rect joins the first cluster that accepts it, or starts one. */
function mergeRects(rects: readonly Rect[], canMerge: (cluster: Rect, rect: Rect) => boolean): Rect[] {
  const clusters: Rect[] = [];
  for (const rect of rects) {
    const index = clusters.findIndex((cluster) => canMerge(cluster, rect));
    const cluster = clusters[index];
    if (cluster) clusters[index] = uniteRects([cluster, rect]);
    else clusters.push(rect);
  }
  return clusters;
}

/** Adds the cluster's surroundings, and keeps the result on the page. */
function frameCluster(cluster: Rect, readableSize: Size, pageSize: Size): Rect {
  const minSide = Math.min(readableSize.width, pageSize.width, pageSize.height) * MIN_READABLE_RATIO;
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

function fitsWithin({ width, height }: Size, maxSize: Size): boolean {
  return width <= maxSize.width && height <= maxSize.height;
}

function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

function getArea({ width, height }: Size): number {
  return width * height;
}
