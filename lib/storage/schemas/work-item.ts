import { z } from 'zod';

import { MAX_WORK_ITEM_NAME_LENGTH } from '@/constants/limits';

import { countSchema, idSchema, timestampSchema } from './primitives';

export const workItemSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  name: z.string().min(1).max(MAX_WORK_ITEM_NAME_LENGTH),
  sortIndex: countSchema,
  createdAt: timestampSchema,
});

export type WorkItem = z.infer<typeof workItemSchema>;
