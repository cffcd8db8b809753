import { z } from 'zod';

import { countSchema, idSchema, relativePathSchema, timestampSchema } from './primitives';

export const documentSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: z.enum(['work_order', 'plan', 'other']),
  /** The picked file's name, for display only. */
  fileName: z.string(),
  localUri: relativePathSchema,
  mimeType: z.string(),
  bytes: countSchema,
  addedAt: timestampSchema,
  /** Absent for an image and for a password-protected PDF. */
  pageCount: countSchema.optional(),
  /** Absent for a password-protected PDF. */
  thumbnailUri: relativePathSchema.optional(),
});

export type JobDocument = z.infer<typeof documentSchema>;
export type DocumentKind = JobDocument['kind'];
