import { z } from 'zod';

import { SCHEMA_VERSION } from './schemas/primitives';

export type UnreadableReason = 'damaged' | 'newer_version';

export type ParseResult<Value> = { status: 'ready'; value: Value } | { status: UnreadableReason };

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** Parses JSON that carries a `schemaVersion`. */
export function parseStoredValue<Value>(json: string, schema: z.ZodType<Value>): ParseResult<Value> {
  let candidate: unknown;
  try {
    candidate = JSON.parse(json);
  } catch {
    return { status: 'damaged' };
  }
  const result = schema.safeParse(candidate);
  if (result.success) return { status: 'ready', value: result.data };
  return { status: newerVersionSchema.safeParse(candidate).success ? 'newer_version' : 'damaged' };
}
