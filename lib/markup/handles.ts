import {
  clamp,
  getAngle,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  translatePoint,
} from '@/lib/geometry/points';
import { getBoundingRect, getRectCenter, getRectCorners, inflateRect } from '@/lib/geometry/rects';
import type { Point, Rect } from '@/lib/geometry/types';

import type { Annotation, DeviceAnnotation, PolylineAnnotation, TextAnnotation } from './annotation';
import { getAnnotationBounds, getAnnotationFrame } from './annotation-bounds';
import { getSymbolScale } from './annotation-metrics';
import { clampToPage, roundPoint, roundRect, roundScale } from './coordinates';
import { DEVICE_SYMBOLS, SYMBOL_SIZE } from './device-symbols';
import { TOUCH_RADIUS } from './hit-test';
import type { MarkupContent } from './markup-content';
import { snapRotation, snapRunVertex, snapToAngles } from './snapping';
import { keepOnPage, stretchStroke } from './transforms';

// In screen points. Throughout, `scale` is page units for each screen point at the current zoom.
const SELECTION_MARGIN = 4;
const ROTATION_HANDLE_DISTANCE = 38;
const TEXT_RESIZE_FACTORS = { minimum: 0.2, maximum: 10 };

export interface Handle {
  type: 'corner' | 'vertex' | 'rotation';
  /** Of the corner, clockwise from the top left, or of the vertex. */
  index: number;
  position: Point;
}

interface HandleDrag {
  annotation: Annotation;
  /** The page point that the drag positions, for the magnifier. */
  focusPoint?: Point;
}

/** An arrow or a cable run: it has a handle on each point, and no selection box. */
export function hasVertexHandles(
  annotation: Annotation,
): annotation is PolylineAnnotation & { type: 'arrow' | 'cable_run' } {
  return annotation.type === 'arrow' || annotation.type === 'cable_run';
}

export function getSelectionRect(annotation: Annotation, scale: number): Rect {
  return inflateRect(getAnnotationBounds(annotation), SELECTION_MARGIN * scale);
}

export function getHandles(annotation: Annotation, scale: number): Handle[] {
  if (hasVertexHandles(annotation)) {
    return annotation.points.map((position, index) => ({ type: 'vertex', index, position }));
  }
  if (annotation.type === 'pin') return [];
  if (annotation.type === 'device') return getRotationHandles(annotation, scale);
  const corners = getRectCorners(getSelectionRect(annotation, scale));
  return corners.map((position, index) => ({ type: 'corner', index, position }));
}

function getRotationHandles(device: DeviceAnnotation, scale: number): Handle[] {
  if (!DEVICE_SYMBOLS[device.deviceType].isDirectional) return [];
  const distance = (SYMBOL_SIZE / 2) * getSymbolScale(device) + ROTATION_HANDLE_DISTANCE * scale;
  return [
    { type: 'rotation', index: 0, position: getPolarPoint(device.position, device.rotation, distance) },
  ];
}

export function findHandleAt(annotation: Annotation, point: Point, scale: number): Handle | undefined {
  // The handles of a small annotation must leave its middle free for moving it.
  const centerDistance = getDistance(point, getRectCenter(getAnnotationFrame(annotation)));
  const maxDistance = Math.min(TOUCH_RADIUS * scale, centerDistance);
  return getHandles(annotation, scale)
    .filter(({ position }) => getDistance(position, point) <= maxDistance)
    .sort((first, second) => getDistance(first.position, point) - getDistance(second.position, point))[0];
}

/** The annotation after its `handle` has moved by `offset`. */
export function dragHandle(
  annotation: Annotation,
  handle: Handle,
  offset: Point,
  content: MarkupContent,
  scale: number,
): HandleDrag {
  const target = translatePoint(handle.position, offset);
  if (annotation.type === 'device') {
    return { annotation: { ...annotation, rotation: snapRotation(getAngle(annotation.position, target)) } };
  }
  if (hasVertexHandles(annotation)) return dragVertex(annotation, handle.index, target, content, scale);
  return dragCorner(annotation, handle.index, offset, content);
}

function dragVertex(
  annotation: PolylineAnnotation,
  vertexIndex: number,
  target: Point,
  { annotations, pageSize }: MarkupContent,
  scale: number,
): HandleDrag {
  const neighbors = annotation.points.filter((_, index) => Math.abs(index - vertexIndex) === 1);
  const snappedTarget =
    annotation.type === 'cable_run'
      ? snapRunVertex(target, neighbors, annotations, scale)
      : snapToAngles(target, neighbors, scale);
  const focusPoint = clampToPage(snappedTarget, pageSize);
  const points = annotation.points.map((point, index) => (index === vertexIndex ? focusPoint : point));
  return { annotation: { ...annotation, points }, focusPoint };
}

function dragCorner(
  annotation: Annotation,
  cornerIndex: number,
  offset: Point,
  { pageSize }: MarkupContent,
): HandleDrag {
  const corners = getRectCorners(getAnnotationFrame(annotation));
  const [corner, anchor] = [corners[cornerIndex], corners[(cornerIndex + 2) % corners.length]];
  if (!corner || !anchor) throw new RangeError(`cornerIndex ${cornerIndex} is out of range`);
  const focusPoint = clampToPage(translatePoint(corner, offset), pageSize);
  if ('points' in annotation)
    return { annotation: stretchStroke(annotation, anchor, corner, focusPoint), focusPoint };
  if ('rect' in annotation) {
    return {
      annotation: { ...annotation, rect: roundRect(getBoundingRect([anchor, focusPoint])) },
      focusPoint,
    };
  }
  if (annotation.type !== 'text') return { annotation };
  const text = scaleText(annotation, anchor, getDistance(anchor, focusPoint) / getDistance(anchor, corner));
  return { annotation: keepOnPage(text, pageSize), focusPoint };
}

function scaleText(text: TextAnnotation, anchor: Point, requestedFactor: number): TextAnnotation {
  const factor = clamp(requestedFactor, TEXT_RESIZE_FACTORS.minimum, TEXT_RESIZE_FACTORS.maximum);
  const position = roundPoint(interpolatePoints(anchor, text.position, factor));
  return { ...text, position, scale: roundScale(text.scale * factor) };
}
