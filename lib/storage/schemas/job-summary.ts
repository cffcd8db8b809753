import { z } from 'zod';

import { jobSchema } from './job';
import { countSchema, SCHEMA_VERSION } from './primitives';

/** What the Jobs list shows. A cache of the record, rebuilt when it is missing or unreadable. */
export const jobSummarySchema = jobSchema
  .pick({
    id: true,
    title: true,
    customerName: true,
    siteAddress: true,
    workOrderNo: true,
    status: true,
    updatedAt: true,
  })
  .extend({
    schemaVersion: z.literal(SCHEMA_VERSION),
    taskCount: countSchema,
    openTaskCount: countSchema,
    isDeliverableOutdated: z.boolean(),
    hasPendingTranscription: z.boolean(),
  });

export type JobSummary = z.infer<typeof jobSummarySchema>;
