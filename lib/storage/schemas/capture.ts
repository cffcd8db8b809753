import { z } from 'zod';

import { TRANSCRIPTION_FAILURES } from '@/lib/services/transcriber';

import { markupSourceSchema, markupSummarySchema } from './markup';
import { countSchema, idSchema, relativePathSchema, storedImageSchema, timestampSchema } from './primitives';

const captureShape = {
  id: idSchema,
  jobId: idSchema,
  /** Absent for General. */
  workItemId: idSchema.optional(),
  capturedAt: timestampSchema,
  caption: z.string().optional(),
};

const photoCaptureSchema = z.object({
  ...captureShape,
  type: z.literal('photo'),
  /** `library_undated` has no EXIF time, so its `capturedAt` is the import time. */
  origin: z.enum(['camera', 'library', 'library_undated']),
  /** The original, as picked. */
  localUri: relativePathSchema,
  /** A JPEG at most MAX_REPORT_PHOTO_WIDTH_PX wide. */
  reportImage: storedImageSchema,
  thumbnailUri: relativePathSchema,
});

const voiceCaptureSchema = z.object({
  ...captureShape,
  type: z.literal('voice'),
  localUri: relativePathSchema,
  durationMs: countSchema,
  transcript: z.string().optional(),
  transcriptStatus: z.enum(['pending', 'done', 'failed', 'none']),
  transcriptFailure: z.enum(TRANSCRIPTION_FAILURES).optional(),
  /** Stored before each attempt, so that a recogniser crash cannot repeat at every launch. */
  transcriptionAttemptCount: countSchema,
});

const textCaptureSchema = z.object({ ...captureShape, type: z.literal('text'), text: z.string().min(1) });

const markupCaptureSchema = z.object({
  ...captureShape,
  type: z.literal('markup'),
  /** The time of the latest save after the first. */
  editedAt: timestampSchema.optional(),
  source: markupSourceSchema,
  sourceDocumentId: idSchema.optional(),
  annotationsUri: relativePathSchema,
  summary: markupSummarySchema,
  /** The whole page with its annotations, as a JPEG. */
  flattenedImage: storedImageSchema,
  /** JPEGs of the annotated area, for a page that is too large to read on paper. */
  closeUpImages: z.array(storedImageSchema),
  thumbnailUri: relativePathSchema,
});

export const captureSchema = z.discriminatedUnion('type', [
  photoCaptureSchema,
  voiceCaptureSchema,
  textCaptureSchema,
  markupCaptureSchema,
]);

export type PhotoCapture = z.infer<typeof photoCaptureSchema>;
export type VoiceCapture = z.infer<typeof voiceCaptureSchema>;
export type TextCapture = z.infer<typeof textCaptureSchema>;
export type MarkupCapture = z.infer<typeof markupCaptureSchema>;
export type Capture = z.infer<typeof captureSchema>;
