import { formatBytes } from '@/lib/format/format-bytes';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { isDeliverableOutdated } from '@/lib/jobs/job-status';
import type { Deliverable, Signature } from '@/lib/storage/schemas/deliverable';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { formatTimePhrase } from '@/lib/time/format-time';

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

/** `Signed by Dana Reyes at 2:41 PM`, or `… on Jan 8` on a later day. */
export function describeSigning(
  record: JobRecord,
  deliverable: Deliverable,
  currentTimestamp: string,
): string {
  const { signerName, signedAt } = getSignature(record, deliverable);
  // No-break spaces keep the time on one line after a long name.
  const timePhrase = formatTimePhrase(signedAt, currentTimestamp).replace(/ /g, '\u00A0');
  return `Signed by ${signerName} ${timePhrase}`;
}

/** `11 pages · 6.2 MB` */
export function describeFile({ pageCount, bytes }: Deliverable): string {
  return joinDetails([formatCount(pageCount, 'page'), formatBytes(bytes)]);
}
