import dayjs from 'dayjs';

import type { PickedPhoto } from '@/lib/services/pickers';
import { timestampSchema } from '@/lib/storage/schemas/primitives';
import { createTimestamp } from '@/lib/time/timestamp';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/**
 * The time at which the photo was taken, or undefined when its EXIF time is absent or invalid. Without a valid
 * `exifOffset`, the time is read in the phone's time zone.
 */
export function parseExifTimestamp({
  exifDateTime = '',
  exifOffset = '',
}: Pick<PickedPhoto, 'exifDateTime' | 'exifOffset'>): string | undefined {
  const match = EXIF_DATE_TIME_PATTERN.exec(exifDateTime);
  if (!match) return undefined;
  const [, year, month, day, time] = match;
  const localTime = `${year}-${month}-${day}T${time}.000`;
  if (isValidTimestamp(localTime + exifOffset)) return localTime + exifOffset;
  // A camera whose clock was never set writes 0000:00:00 00:00:00.
  return isValidTimestamp(`${localTime}Z`) ? createTimestamp(dayjs(localTime).toDate()) : undefined;
}

function isValidTimestamp(candidate: string): boolean {
  return timestampSchema.safeParse(candidate).success;
}
