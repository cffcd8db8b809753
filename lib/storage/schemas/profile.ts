import { z } from 'zod';

import { markupToolStylesSchema } from './markup';
import { countSchema, relativePathSchema, SCHEMA_VERSION, timestampSchema } from './primitives';

export const profileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  techName: z.string().optional(),
  company: z.string().optional(),
  /** An upright PNG. */
  logoUri: relativePathSchema.optional(),
  ratingPromptedAt: timestampSchema.optional(),
  planId: z.string().optional(),
  exportCount: countSchema,
  markupToolStyles: markupToolStylesSchema.optional(),
});

export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = { schemaVersion: SCHEMA_VERSION, exportCount: 0 };
