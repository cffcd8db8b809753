import { z } from 'zod';

import { countSchema, idSchema, relativePathSchema, timestampSchema } from './primitives';

export const signatureSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  signerName: z.string().min(1),
  imageUri: relativePathSchema,
  signedAt: timestampSchema,
});

/** `JobRecord.deliverables` is in creation order, so the last one is the job's deliverable. */
export const deliverableSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  pdfUri: relativePathSchema,
  /** The name that the share sheet offers. */
  fileName: z.string().min(1),
  bytes: countSchema,
  pageCount: z.int().positive(),
  createdAt: timestampSchema,
  signatureId: idSchema,
});

export type Signature = z.infer<typeof signatureSchema>;
export type Deliverable = z.infer<typeof deliverableSchema>;
