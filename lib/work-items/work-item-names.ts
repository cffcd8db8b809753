import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { WorkItem } from '@/lib/storage/schemas/work-item';

/** The label of a capture that has no work item. */
export const GENERAL_LABEL = 'General';

export function findWorkItem(record: JobRecord, workItemId: string | undefined): WorkItem | undefined {
  return record.workItems.find((workItem) => workItem.id === workItemId);
}

export function getWorkItemLabel(record: JobRecord, workItemId: string | undefined): string {
  return findWorkItem(record, workItemId)?.name ?? GENERAL_LABEL;
}

/** Whether two work item names, or a name and the label of a pin or device, are equal but for letter case. */
export function areNamesEqual(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function findWorkItemByName(record: JobRecord, name: string): WorkItem | undefined {
  return record.workItems.find((workItem) => areNamesEqual(workItem.name, name));
}

/** The message for a `name` that the report could not tell from another heading. */
export function validateWorkItemName(
  record: JobRecord,
  name: string,
  renamedWorkItemId?: string,
): string | undefined {
  if (areNamesEqual(name, GENERAL_LABEL)) {
    return 'General already holds everything without a work item. Choose another name.';
  }
  const duplicate = findWorkItemByName(record, name);
  if (duplicate && duplicate.id !== renamedWorkItemId) return `This job already has “${duplicate.name}”.`;
  return undefined;
}

/** The items whose `label` contains `query`, ignoring letter case and the spaces around `query`. */
export function filterByLabel<Item extends { label: string }>(items: readonly Item[], query: string): Item[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  return items.filter(({ label }) => label.toLowerCase().includes(lowerCaseQuery));
}
