import type { JobStatus } from '@/lib/storage/schemas/job';
import type { JobSummary } from '@/lib/storage/schemas/job-summary';
import { compareTimestamps } from '@/lib/time/timestamp';

export type StatusFilter = JobStatus | 'all';

/** Most recently updated first. */
export function sortJobs(summaries: readonly JobSummary[]): JobSummary[] {
  return [...summaries].sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt));
}

/** The jobs whose title, customer, site or work order number holds every word of `query`. */
export function searchJobs(summaries: readonly JobSummary[], query: string): readonly JobSummary[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return summaries;
  return summaries.filter(({ title, customerName, siteAddress, workOrderNo }) => {
    const text = normalizeText([title, customerName, siteAddress, workOrderNo].join(' '));
    return words.every((word) => text.includes(word));
  });
}

export function filterJobs(
  summaries: readonly JobSummary[],
  statusFilter: StatusFilter,
): readonly JobSummary[] {
  return statusFilter === 'all' ? summaries : summaries.filter((summary) => summary.status === statusFilter);
}

/** Ignores letter case, accents, and the difference between straight and typographic apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
