import { z } from 'zod';

import { annotationStyleSchema, deviceTypeSchema } from '@/lib/storage/schemas/markup';
import { idSchema } from '@/lib/storage/schemas/primitives';

import { decodePoints } from './coordinates';

export const SHAPE_TYPES = ['rectangle', 'ellipse', 'cloud'] as const;

export const pointSchema = z.object({ x: z.number(), y: z.number() });

const rectSchema = pointSchema.extend({ width: z.number().nonnegative(), height: z.number().nonnegative() });

const encodedPointsSchema = z
  .array(z.number())
  .min(4)
  .refine((deltas) => deltas.length % 2 === 0, 'points must hold an x and a y for each point')
  .transform(decodePoints);

const baseSchema = annotationStyleSchema.extend({
  id: idSchema,
  /** Page units for each screen point at creation. It fixes the line width and text size on the page. */
  scale: z.number().positive(),
});

const locationSchema = baseSchema.extend({
  position: pointSchema,
  note: z.string().optional(),
  /** An id that matches no work item means unlinked. */
  workItemId: idSchema.optional(),
});

/** An arrow has two points: its tail, then its head. */
const polylineSchema = baseSchema.extend({
  type: z.enum(['pen', 'highlighter', 'arrow', 'cable_run']),
  points: encodedPointsSchema,
});

const shapeSchema = baseSchema.extend({ type: z.enum(SHAPE_TYPES), rect: rectSchema });

/** `position` is the top-left corner. */
const textSchema = baseSchema.extend({ type: z.literal('text'), position: pointSchema, text: z.string() });

/** `position` is the tip. */
const pinSchema = locationSchema.extend({ type: z.literal('pin'), number: z.int().positive() });

/** `position` is the centre of the symbol. */
const deviceSchema = locationSchema.extend({
  type: z.literal('device'),
  deviceType: deviceTypeSchema,
  label: z.string(),
  /** Degrees clockwise. At 0, a directional symbol points right. */
  rotation: z.number(),
});

/** Coordinates are in page units, after the page's rotation and crop. */
export const annotationSchema = z.discriminatedUnion('type', [
  polylineSchema,
  shapeSchema,
  textSchema,
  pinSchema,
  deviceSchema,
]);

export type PolylineAnnotation = z.infer<typeof polylineSchema>;
export type ShapeAnnotation = z.infer<typeof shapeSchema>;
export type TextAnnotation = z.infer<typeof textSchema>;
export type PinAnnotation = z.infer<typeof pinSchema>;
export type DeviceAnnotation = z.infer<typeof deviceSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationType = Annotation['type'];

/** A pin or a device: a place on the plan that can have a note and a work item. */
export type LocationAnnotation = PinAnnotation | DeviceAnnotation;

export function isLocation(annotation: Annotation): annotation is LocationAnnotation {
  return annotation.type === 'pin' || annotation.type === 'device';
}
