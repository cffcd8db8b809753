import { countCaptures, formatCaptureCounts, groupCapturesByWorkItem } from '@/lib/captures/count-captures';
import { joinDetails } from '@/lib/format/join-details';
import { joinFirstItems } from '@/lib/format/join-first-items';
import { getWorkItemLocations, type WorkItemLocation } from '@/lib/markup/work-item-locations';
import type { Capture } from '@/lib/storage/schemas/capture';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { WorkItem } from '@/lib/storage/schemas/work-item';

import { areNamesEqual, GENERAL_LABEL } from './work-item-names';

const MAX_NAMED_LOCATION_COUNT = 2;

export interface WorkItemSummary {
  /** Undefined for General. */
  workItem: WorkItem | undefined;
  label: string;
  captures: readonly Capture[];
  locations: readonly WorkItemLocation[];
}

/** Each work item with what is filed to it, then General. */
export function summarizeWorkItems(record: JobRecord): WorkItemSummary[] {
  const captureGroups = groupCapturesByWorkItem(record.captures);
  const locations = getWorkItemLocations(record);
  return [...record.workItems, undefined].map((workItem) => ({
    workItem,
    label: workItem?.name ?? GENERAL_LABEL,
    captures: captureGroups.get(workItem?.id) ?? [],
    locations: (workItem && locations.get(workItem.id)) ?? [],
  }));
}

/** `9 photos · 2 notes · pin 1` */
export function formatWorkItemDetails({ label, captures, locations }: WorkItemSummary): string {
  const counts = captures.length === 0 ? ['Nothing filed yet'] : formatCaptureCounts(countCaptures(captures));
  return joinDetails([...counts, formatLocationLabel(label, locations)]);
}

/** `pin 1`, or `D-01, D-02 and 3 more`. For a work item named after its pin or device, the drawing's name. */
export function formatLocationLabel(
  workItemName: string,
  locations: readonly WorkItemLocation[] = [],
): string | undefined {
  const labels = locations.map(({ label }) => label).filter((label) => !areNamesEqual(label, workItemName));
  if (labels.length === 0) return locations[0]?.sourceName;
  return joinFirstItems(labels, MAX_NAMED_LOCATION_COUNT);
}
