import { z } from 'zod';

import { MAX_TASK_TEXT_LENGTH } from '@/constants/limits';

import { countSchema, idSchema, timestampSchema } from './primitives';

/** `JobRecord.tasks` is kept in `sortIndex` order. */
export const taskSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  text: z.string().min(1).max(MAX_TASK_TEXT_LENGTH),
  sortIndex: countSchema,
  done: z.boolean(),
  doneAt: timestampSchema.optional(),
  source: z.enum(['import', 'manual']),
});

export type Task = z.infer<typeof taskSchema>;
