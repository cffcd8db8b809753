import { z } from 'zod';

import { captureSchema } from './capture';
import { deliverableSchema, signatureSchema } from './deliverable';
import { documentSchema } from './document';
import { jobSchema } from './job';
import { markupDraftSchema } from './markup';
import { SCHEMA_VERSION } from './primitives';
import { taskSchema } from './task';
import { workItemSchema } from './work-item';

/** Everything stored about one job, under one key. */
export const jobRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  job: jobSchema,
  workItems: z.array(workItemSchema),
  tasks: z.array(taskSchema),
  documents: z.array(documentSchema),
  captures: z.array(captureSchema),
  markupDrafts: z.array(markupDraftSchema),
  signatures: z.array(signatureSchema),
  deliverables: z.array(deliverableSchema),
});

export type JobRecord = z.infer<typeof jobRecordSchema>;
