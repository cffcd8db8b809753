import { getAngle, getDistance, getPolarPoint, interpolatePoints, listSegments } from '@/lib/geometry/points';
import { getRectCorners } from '@/lib/geometry/rects';
import type { Point, Rect } from '@/lib/geometry/types';

import type { PolylineAnnotation, ShapeAnnotation } from './annotation';
import { getArrowheadLength, getCloudArcWidth, PIN_HEAD_OFFSET, PIN_RADIUS } from './annotation-metrics';
import { memoizeByReference } from './memoize';

const ARROWHEAD_ANGLE = 28;
/** In screen points. Without a limit, the sharp corner of a simplified stroke would become a wide curve. */
const MAX_CORNER_RADIUS = 7;
const MAX_CLOUD_ARCS_PER_SIDE = 200;

/** A teardrop with its tip at the origin. */
export const PIN_PATH =
  `M0 0C-4 -6 ${-PIN_RADIUS} -12 ${-PIN_RADIUS} ${-PIN_HEAD_OFFSET}` +
  `A${PIN_RADIUS} ${PIN_RADIUS} 0 0 1 ${PIN_RADIUS} ${-PIN_HEAD_OFFSET}C${PIN_RADIUS} -12 4 -6 0 0Z`;

/** SVG path data in page units. */
export const getAnnotationPath = memoizeByReference(
  (annotation: PolylineAnnotation | ShapeAnnotation): string => {
    switch (annotation.type) {
      case 'pen':
      case 'highlighter':
        return getSmoothPath(annotation.points, annotation.scale);
      case 'arrow':
        return getArrowPath(annotation.points, getArrowheadLength(annotation));
      case 'cable_run':
        return getPolylinePath(annotation.points);
      case 'rectangle':
        return `${getPolylinePath(getRectCorners(annotation.rect))}Z`;
      case 'ellipse':
        return getEllipsePath(annotation.rect);
      case 'cloud':
        return getCloudPath(annotation.rect, getCloudArcWidth(annotation));
    }
  },
);

export function getPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** A polyline with rounded corners, to be stroked. `scale` is in path units for each screen point. */
export function getSmoothPath(points: readonly Point[], scale: number): string {
  const cornerRadius = MAX_CORNER_RADIUS * scale;
  const commands = points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    // A segment without length gives a single point its round cap.
    if (!previous) return `M${formatPoint(point)}${next ? '' : 'h0'}`;
    if (!next) return `L${formatPoint(point)}`;
    const curve = `Q${formatPoint(point)} ${formatPoint(getCurveEnd(point, next, cornerRadius))}`;
    // The curves at the two ends of a short segment meet in its middle.
    const isJoined = index > 1 && getDistance(previous, point) <= 2 * cornerRadius;
    return isJoined ? curve : `L${formatPoint(getCurveEnd(point, previous, cornerRadius))}${curve}`;
  });
  return commands.join('');
}

/** Extends `path` by a curve through the corner at `previous`, as far as halfway to `point`. */
export function extendSmoothPath(path: string, previous: Point, point: Point): string {
  return `${path}Q${formatPoint(previous)} ${formatPoint(interpolatePoints(previous, point, 0.5))}`;
}

function getCurveEnd(corner: Point, neighbor: Point, cornerRadius: number): Point {
  return interpolatePoints(corner, neighbor, Math.min(0.5, cornerRadius / getDistance(corner, neighbor)));
}

function getArrowPath([tail, head]: readonly Point[], arrowheadLength: number): string {
  if (!tail || !head) return '';
  const length = Math.min(arrowheadLength, getDistance(tail, head));
  const getBarb = (angle: number): Point => getPolarPoint(head, getAngle(head, tail) + angle, length);
  const arrowhead = [getBarb(-ARROWHEAD_ANGLE), head, getBarb(ARROWHEAD_ANGLE)];
  return getPolylinePath([tail, head]) + getPolylinePath(arrowhead);
}

function getEllipsePath({ x, y, width, height }: Rect): string {
  // For a vertical radius of 0, react-native-svg uses the horizontal one and draws a circle.
  if (width === 0 || height === 0)
    return getPolylinePath([
      { x, y },
      { x: x + width, y: y + height },
    ]);
  const left = formatPoint({ x, y: y + height / 2 });
  const right = formatPoint({ x: x + width, y: y + height / 2 });
  const arc = `A${formatPoint({ x: width / 2, y: height / 2 })} 0 1 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

function getCloudPath(rect: Rect, maxArcWidth: number): string {
  const corners = getRectCorners(rect);
  const arcs = listSegments([...corners, corners[0]]).flatMap(([start, end]) => {
    const sideLength = getDistance(start, end);
    const arcCount = Math.min(Math.ceil(sideLength / maxArcWidth), MAX_CLOUD_ARCS_PER_SIDE);
    const radius = formatNumber((0.56 * sideLength) / arcCount);
    return Array.from({ length: arcCount }, (_, index) => {
      const arcEnd = interpolatePoints(start, end, (index + 1) / arcCount);
      return `A${radius} ${radius} 0 0 1 ${formatPoint(arcEnd)}`;
    });
  });
  return `M${formatPoint(corners[0])}${arcs.join('')}Z`;
}

function formatNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}
