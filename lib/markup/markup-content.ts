import { z } from 'zod';

import type { Size } from '@/lib/geometry/types';
import { unitSystemSchema } from '@/lib/storage/schemas/markup';
import { SCHEMA_VERSION, sizeSchema } from '@/lib/storage/schemas/primitives';

import { annotationSchema, pointSchema, type Annotation } from './annotation';
import { encodePoints } from './coordinates';
import { memoizeByReference } from './memoize';

/** The real length between two points of the page. */
const calibrationSchema = z.object({
  start: pointSchema,
  end: pointSchema,
  lengthMeters: z.number().positive(),
  unitSystem: unitSystemSchema,
});

/** Parses an annotations file. Write one with `serializeMarkupContent`. */
export const markupContentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  pageSize: sizeSchema,
  annotations: z.array(annotationSchema),
  calibration: calibrationSchema.optional(),
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type MarkupContent = z.infer<typeof markupContentSchema>;

export function createMarkupContent({ width, height }: Size): MarkupContent {
  return { schemaVersion: SCHEMA_VERSION, pageSize: { width, height }, annotations: [] };
}

// A draft is written after each gesture, which changes few annotations.
const encodeAnnotation = memoizeByReference((annotation: Annotation) =>
  'points' in annotation ? { ...annotation, points: encodePoints(annotation.points) } : annotation,
);

export function serializeMarkupContent(content: MarkupContent): string {
  return JSON.stringify({ ...content, annotations: content.annotations.map(encodeAnnotation) });
}
