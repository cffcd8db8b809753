import { z } from 'zod';

import { INK_COLORS } from '@/constants/theme';

import { countSchema, idSchema, relativePathSchema, timestampSchema } from './primitives';

const inkColorSchema = z.enum(INK_COLORS);

export const deviceTypeSchema = z.enum([
  'data_drop',
  'voice_drop',
  'access_point',
  'fixed_camera',
  'dome_camera',
  'card_reader',
  'door_contact',
  'motion_sensor',
  'speaker',
  'display',
  'rack',
  'junction_box',
]);

const lineWidthSchema = z.enum(['thin', 'medium', 'thick']);

export const annotationStyleSchema = z.object({ color: inkColorSchema, lineWidth: lineWidthSchema });

/** The style last chosen for each annotation type and device type. */
export const markupToolStylesSchema = z.record(z.string(), annotationStyleSchema);

export const unitSystemSchema = z.enum(['imperial', 'metric']);

/** The page or image under a markup. Its file outlives the document or photo that it came from. */
export const markupSourceSchema = z.object({
  type: z.enum(['pdf', 'image']),
  uri: relativePathSchema,
  /** The document's name without its extension, or the photo's caption. */
  name: z.string(),
  /** 0 for an image. */
  pageIndex: countSchema,
  /** 1 for an image. */
  pageCount: countSchema,
});

const locationShape = {
  annotationId: idSchema,
  color: inkColorSchema,
  note: z.string().optional(),
  /** An id that matches no work item means unlinked. */
  workItemId: idSchema.optional(),
};

/** What numbering, work item links and the report's legend need, without reading the annotations file. */
export const markupSummarySchema = z.object({
  annotationCount: countSchema,
  pins: z.array(z.object({ ...locationShape, number: z.int().positive() })),
  devices: z.array(z.object({ ...locationShape, deviceType: deviceTypeSchema, label: z.string() })),
  cableRuns: z.array(
    z.object({
      annotationId: idSchema,
      color: inkColorSchema,
      /** Absent without a calibration. */
      lengthMeters: z.number().nonnegative().optional(),
      /** The labels of the devices at the run's ends. */
      startLabel: z.string().optional(),
      endLabel: z.string().optional(),
    }),
  ),
  /** The units that the calibration was typed in. Absent without a calibration. */
  unitSystem: unitSystemSchema.optional(),
});

/** Unsaved editor work. `id` is the id of the markup capture that Save creates or replaces. */
export const markupDraftSchema = z.object({
  id: idSchema,
  source: markupSourceSchema,
  sourceDocumentId: idSchema.optional(),
  annotationsUri: relativePathSchema,
  summary: markupSummarySchema,
  updatedAt: timestampSchema,
});

export type InkColor = z.infer<typeof inkColorSchema>;
export type LineWidth = z.infer<typeof lineWidthSchema>;
export type AnnotationStyle = z.infer<typeof annotationStyleSchema>;
export type MarkupToolStyles = z.infer<typeof markupToolStylesSchema>;
export type DeviceType = z.infer<typeof deviceTypeSchema>;
export type UnitSystem = z.infer<typeof unitSystemSchema>;
export type MarkupSource = z.infer<typeof markupSourceSchema>;
export type MarkupSummary = z.infer<typeof markupSummarySchema>;
export type MarkupDraft = z.infer<typeof markupDraftSchema>;
