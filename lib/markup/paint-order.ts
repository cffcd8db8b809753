import type { Annotation } from './annotation';

/** Bottom to top. Annotations with a position (text, pins, devices) stay readable above every line. */
export function sortByPaintOrder(annotations: readonly Annotation[]): Annotation[] {
  return [
    ...annotations.filter((annotation) => !('position' in annotation)),
    ...annotations.filter((annotation) => 'position' in annotation),
  ];
}
