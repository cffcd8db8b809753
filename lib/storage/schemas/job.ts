import { z } from 'zod';

import { MAX_JOB_TITLE_LENGTH } from '@/constants/limits';

import { idSchema, timestampSchema } from './primitives';

const jobStatusSchema = z.enum(['draft', 'in_progress', 'delivered']);

export const jobSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_JOB_TITLE_LENGTH),
  customerName: z.string().optional(),
  siteAddress: z.string().optional(),
  workOrderNo: z.string().optional(),
  /** The technician's own notes. Never printed. */
  notes: z.string().optional(),
  status: jobStatusSchema,
  activeWorkItemId: idSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deliveredAt: timestampSchema.optional(),
});

export type JobStatus = z.infer<typeof jobStatusSchema>;
export type Job = z.infer<typeof jobSchema>;
