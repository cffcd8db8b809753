import type { Annotation } from './annotation';

/** Text, pins and devices stay readable above every line. */
export function isPaintedOnTop(annotation: Annotation): boolean {
  return 'position' in annotation;
}

/** Bottom to top. */
export function sortByPaintOrder(annotations: readonly Annotation[]): Annotation[] {
  return [
    ...annotations.filter((annotation) => !isPaintedOnTop(annotation)),
    ...annotations.filter(isPaintedOnTop),
  ];
}
