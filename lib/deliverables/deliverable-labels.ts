import { formatBytes } from '@/lib/format/format-bytes';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { isDeliverableOutdated } from '@/lib/jobs/job-status';
import type { Deliverable, Signature } from '@/lib/storage/schemas/deliverable';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { formatDateTime, formatTime } from '@/lib/time/format-time';
import { getSiteDate } from '@/lib/time/timestamp';

/** `outdated`: the newest PDF, of a job that has changed since. `replaced`: a newer PDF exists. */
export type DeliverableState = 'current' | 'outdated' | 'replaced';

export function getDeliverableState(record: JobRecord, deliverable: Deliverable): DeliverableState {
  if (deliverable.id !== record.deliverables.at(-1)?.id) return 'replaced';
  return isDeliverableOutdated(record) ? 'outdated' : 'current';
}

export function getSignature(
  record: JobRecord,
  deliverable: Deliverable,
): Pick<Signature, 'signerName' | 'signedAt'> {
  const signature = record.signatures.find(({ id }) => id === deliverable.signatureId);
  return signature ?? { signerName: 'the customer', signedAt: deliverable.createdAt };
}

/** `Signed by Dana Reyes at 2:41 PM`, or `… on Jan 8, 2:41 PM` on a later day. */
export function describeSigning(
  record: JobRecord,
  deliverable: Deliverable,
  currentTimestamp: string,
): string {
  const { signerName, signedAt } = getSignature(record, deliverable);
  const isToday = getSiteDate(signedAt) === getSiteDate(currentTimestamp);
  return `Signed by ${signerName} ${isToday ? `at ${formatTime(signedAt)}` : `on ${formatDateTime(signedAt)}`}`;
}

/** `11 pages · 6.2 MB` */
export function describeFile({ pageCount, bytes }: Deliverable): string {
  return joinDetails([formatCount(pageCount, 'page'), formatBytes(bytes)]);
}
