import type { Annotation, LocationAnnotation } from '@/lib/markup/annotation';
import { roundScale } from '@/lib/markup/coordinates';

import type { ToolContext } from './tool';

const MAX_MATCHED_SCALE_RATIO = 1.6;

type AnnotationBase = Pick<Annotation, 'id' | 'color' | 'lineWidth' | 'scale'>;

export function createAnnotationBase({ createId, style, scale }: ToolContext): AnnotationBase {
  return { id: createId(), color: style.color, lineWidth: style.lineWidth, scale: roundScale(scale) };
}

/** Takes the size of the previous one of `type` if the zoom is similar, so that a row of drops matches. */
export function createLocationBase(type: LocationAnnotation['type'], context: ToolContext): AnnotationBase {
  const base = createAnnotationBase(context);
  const previous = context.content.annotations.filter((annotation) => annotation.type === type).at(-1);
  if (!previous) return base;
  const ratio = Math.max(previous.scale / base.scale, base.scale / previous.scale);
  return ratio <= MAX_MATCHED_SCALE_RATIO ? { ...base, scale: previous.scale } : base;
}
