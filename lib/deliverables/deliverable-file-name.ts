import { formatWorkOrderNo } from '@/lib/jobs/job-details';
import type { Job } from '@/lib/storage/schemas/job';

/** At 4 UTF-8 bytes each, this stays under the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;
const DEFAULT_NAME = 'Closeout report';

/** `WO-48213 Harbor Dental Group.pdf`, or `Harbor Dental Group Lobby camera.pdf` without a work order. */
export function getDeliverableFileName({ title, customerName, workOrderNo }: Job): string {
  const workOrder = workOrderNo && formatWorkOrderNo(workOrderNo).replace(/^WO /, 'WO-');
  const parts = (workOrder ? [workOrder, customerName] : [customerName, title])
    .map((part = '') => sanitizeFileName(part))
    .filter((part) => part !== '');
  const name = [...parts.join(workOrder ? ' ' : ' - ')].slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${name || DEFAULT_NAME}.pdf`;
}

/** Keeps only what is safe in a path, a file URI and a mail attachment: letters, digits and `_&()-`. */
function sanitizeFileName(text: string): string {
  const words = text.replace(/['’.\uFE0F]/g, '').match(/[\p{L}\p{M}\p{N}_&()-]+/gu) ?? [];
  return words.join(' ');
}
