import type { JobServices } from '@/lib/jobs/job-editor';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { addWorkItem, renameWorkItem, setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import {
  areNamesEqual,
  findWorkItem,
  findWorkItemByName,
  GENERAL_LABEL,
  validateWorkItemName,
} from '@/lib/work-items/work-item-names';

import type { DeviceAnnotation, LocationAnnotation } from './annotation';
import { formatPinName } from './pin-names';

/** `Pin 3` or `D-07` */
export function getLocationName(location: LocationAnnotation): string {
  return location.type === 'pin' ? formatPinName(location.number) : location.label;
}

/**
 * Makes the work item of `location` active, and resolves to its id. An unlinked location takes the work item
 * with its name, which is created if the job has none.
 */
export async function activateLocationWorkItem(
  { jobs, ids, clock }: JobServices,
  jobId: string,
  location: LocationAnnotation,
): Promise<string | undefined> {
  const locationName = getLocationName(location);
  // GENERAL_LABEL is reserved for the captures without a work item.
  const name = areNamesEqual(locationName, GENERAL_LABEL) ? `${locationName} device` : locationName;
  const newWorkItem = { id: ids.createId(), name, createdAt: clock.getTimestamp() };
  const { job } = await jobs.editJob(jobId, (record) => {
    const workItem = findWorkItem(record, location.workItemId) ?? findWorkItemByName(record, name);
    if (workItem) return setActiveWorkItem(record, workItem.id);
    return setActiveWorkItem(addWorkItem(record, newWorkItem), newWorkItem.id);
  });
  return job.activeWorkItemId;
}

/** Renames the work item of `device` when it was named after `previousLabel`, so that nothing is typed twice. */
export function renameDeviceWorkItem(
  record: JobRecord,
  device: DeviceAnnotation,
  previousLabel: string,
): JobRecord {
  const workItem = findWorkItem(record, device.workItemId);
  if (!workItem || !areNamesEqual(workItem.name, previousLabel)) return record;
  if (validateWorkItemName(record, device.label, workItem.id) !== undefined) return record;
  return renameWorkItem(record, workItem.id, device.label);
}
