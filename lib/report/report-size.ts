import { MAX_EMAIL_PDF_BYTES } from '@/constants/limits';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

import { getMinImageBytes } from './reduce-images';
import type { ReportImage } from './report-images';

export type ImageQuality = 'full' | 'email';

/** Embedded fonts, the logo and the signature. */
const BASE_BYTES = 300_000;
const BYTES_PER_ENTRY = 1000;

/** An upper estimate of everything in the PDF but its photos and markups. */
export function estimateTextBytes({ captures, tasks }: JobRecord): number {
  return BASE_BYTES + (captures.length + tasks.length) * BYTES_PER_ENTRY;
}

/** The size at `email` exceeds MAX_EMAIL_PDF_BYTES when even the smallest legible images do. */
export function estimateReportBytes(
  record: JobRecord,
  images: readonly ReportImage[],
): Record<ImageQuality, number> {
  const textBytes = estimateTextBytes(record);
  const full = images.reduce((total, image) => total + image.storedImage.bytes, textBytes);
  const smallest = images.reduce((total, image) => total + getMinImageBytes(image), textBytes);
  return { full, email: Math.min(full, Math.max(smallest, MAX_EMAIL_PDF_BYTES)) };
}
