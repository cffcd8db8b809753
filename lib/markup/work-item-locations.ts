import { getMarkupTitle } from '@/lib/captures/capture-labels';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

import { formatPinName } from './pin-names';

export interface WorkItemLocation {
  type: 'pin' | 'device';
  markupId: string;
  annotationId: string;
  /** `pin 1` or `D-07` */
  label: string;
  /** `Level 2 plan, page 3` */
  sourceName: string;
}

/** The pins and devices of the job's saved markups, by the id of their work item. */
export function getWorkItemLocations(record: Pick<JobRecord, 'captures'>): Map<string, WorkItemLocation[]> {
  const locationsByWorkItemId = new Map<string, WorkItemLocation[]>();
  for (const capture of record.captures) {
    if (capture.type !== 'markup') continue;
    const { pins, devices } = capture.summary;
    const entries = [
      ...pins.map((pin) => ({
        ...pin,
        type: 'pin' as const,
        label: formatPinName(pin.number).toLowerCase(),
      })),
      ...devices.map((device) => ({ ...device, type: 'device' as const })),
    ];
    for (const { type, annotationId, label, workItemId } of entries) {
      if (workItemId === undefined) continue;
      const locations = locationsByWorkItemId.get(workItemId) ?? [];
      locations.push({
        type,
        markupId: capture.id,
        annotationId,
        label,
        sourceName: getMarkupTitle(capture),
      });
      locationsByWorkItemId.set(workItemId, locations);
    }
  }
  return locationsByWorkItemId;
}
