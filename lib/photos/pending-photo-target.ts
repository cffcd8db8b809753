import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { PENDING_PHOTO_TARGET_KEY } from '@/lib/storage/keys';
import { parseStoredValue } from '@/lib/storage/parse-stored-value';
import { idSchema, timestampSchema } from '@/lib/storage/schemas/primitives';

export const photoTargetSchema = z.object({
  jobId: idSchema,
  /** Absent for General. */
  workItemId: idSchema.optional(),
  source: z.enum(['camera', 'library']),
});

const pendingTargetSchema = photoTargetSchema.extend({ openedAt: timestampSchema });

/** Where photos come from, and where they are filed. */
export type PhotoTarget = z.infer<typeof photoTargetSchema>;
export type PhotoSource = PhotoTarget['source'];
type PendingTarget = z.infer<typeof pendingTargetSchema>;

export function writePendingTarget(storage: KeyValueStorage, target: PendingTarget): Promise<void> {
  return storage.setItem(PENDING_PHOTO_TARGET_KEY, JSON.stringify(target));
}

export async function readPendingTarget(storage: KeyValueStorage): Promise<PendingTarget | undefined> {
  const json = await storage.getItem(PENDING_PHOTO_TARGET_KEY);
  const result = json === undefined ? undefined : parseStoredValue(json, pendingTargetSchema);
  return result?.status === 'ready' ? result.value : undefined;
}

export function removePendingTarget(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(PENDING_PHOTO_TARGET_KEY);
}
