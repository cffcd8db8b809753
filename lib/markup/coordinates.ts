import { clamp } from '@/lib/geometry/points';
import type { Point, Rect, Size } from '@/lib/geometry/types';

/** Stored coordinates are multiples of 0.1 page units: 0.035 mm on a PDF page. */
const STEPS_PER_PAGE_UNIT = 10;

function convertToSteps(value: number): number {
  // Adding 0 turns -0 into 0, as JSON does.
  return Math.round(value * STEPS_PER_PAGE_UNIT) + 0;
}

function roundCoordinate(value: number): number {
  return convertToSteps(value) / STEPS_PER_PAGE_UNIT;
}

export function roundPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function roundRect(rect: Rect): Rect {
  return { ...roundPoint(rect), width: roundCoordinate(rect.width), height: roundCoordinate(rect.height) };
}

export function roundScale(scale: number): number {
  return Number(scale.toPrecision(3));
}

export function clampToPage({ x, y }: Point, pageSize: Size): Point {
  return roundPoint({ x: clamp(x, 0, pageSize.width), y: clamp(y, 0, pageSize.height) });
}

/** `[x0, y0, dx1, dy1, ...]` in whole steps. Neighbouring points of a stroke differ by few digits. */
export function encodePoints(points: readonly Point[]): number[] {
  return points.flatMap(({ x, y }, index) => {
    const previous = points[index - 1] ?? { x: 0, y: 0 };
    return [convertToSteps(x) - convertToSteps(previous.x), convertToSteps(y) - convertToSteps(previous.y)];
  });
}

export function decodePoints(deltas: readonly number[]): Point[] {
  const points: Point[] = [];
  let [x, y] = [0, 0];
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    points.push({ x: x / STEPS_PER_PAGE_UNIT, y: y / STEPS_PER_PAGE_UNIT });
  }
  return points;
}
