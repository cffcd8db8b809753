import { DEVICE_SYMBOLS } from '@/lib/markup/device-symbols';
import { formatLength } from '@/lib/markup/lengths';
import { formatPinName } from '@/lib/markup/pin-names';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import {
  deviceTypeSchema,
  type DeviceType,
  type InkColor,
  type MarkupSummary,
} from '@/lib/storage/schemas/markup';
import type { Timeline } from '@/lib/timeline/build-timeline';
import { areNamesEqual } from '@/lib/work-items/work-item-names';

import { compareLabels, formatNumberRanges, listLabelRanges } from './format-ranges';

/** A pin or a device. An absent value is an empty string. */
export interface LocationRow {
  label: string;
  color: InkColor;
  /** Also empty for a work item that is named after this location. */
  workItemName: string;
  note: string;
  /** `1–9, 12` */
  photoNumbers: string;
}

export interface DeviceTypeRow {
  deviceType: DeviceType;
  color: InkColor;
  name: string;
  count: number;
  /** `D-01 to D-07` */
  labels: string;
}

interface CableRunRow {
  color: InkColor;
  /** `RK-01 to D-03`, or an empty string for a run that touches no device. */
  route: string;
  /** Undefined without a calibration. */
  length: string | undefined;
}

export interface MarkupLegend {
  pins: LocationRow[];
  deviceTypes: DeviceTypeRow[];
  /** Only the devices that have more than a label to show. */
  devices: LocationRow[];
  cableRuns: CableRunRow[];
  totalLength: string | undefined;
}

/** The name and the photo numbers of each work item, by its id. */
export type WorkItemIndex = ReadonlyMap<string | undefined, { name: string; photoNumbers: number[] }>;

export function buildWorkItemIndex({ workItems }: JobRecord, { photos }: Timeline): WorkItemIndex {
  const index: WorkItemIndex = new Map(workItems.map(({ id, name }) => [id, { name, photoNumbers: [] }]));
  photos.forEach((photo, photoIndex) => index.get(photo.workItemId)?.photoNumbers.push(photoIndex + 1));
  return index;
}

export function buildMarkupLegend(summary: MarkupSummary, workItemIndex: WorkItemIndex): MarkupLegend {
  const { pins, devices, cableRuns, unitSystem } = summary;
  const formatMeters = (meters: number | undefined): string | undefined =>
    meters === undefined || !unitSystem ? undefined : formatLength(meters, unitSystem);
  return {
    pins: [...pins]
      .sort((first, second) => first.number - second.number)
      .map((pin) => ({
        ...buildLocationRow({ ...pin, label: formatPinName(pin.number) }, workItemIndex),
        label: String(pin.number),
      })),
    deviceTypes: deviceTypeSchema.options.flatMap((deviceType) => buildDeviceTypeRows(deviceType, devices)),
    devices: devices
      .map((device) => buildLocationRow(device, workItemIndex))
      .filter((row) => row.workItemName !== '' || row.note !== '' || row.photoNumbers !== '')
      .sort((first, second) => compareLabels(first.label, second.label)),
    cableRuns: cableRuns.map((run) => ({
      color: run.color,
      route: formatRoute(run.startLabel, run.endLabel),
      length: formatMeters(run.lengthMeters),
    })),
    totalLength: formatMeters(cableRuns.reduce((total, run) => total + (run.lengthMeters ?? 0), 0)),
  };
}

function buildLocationRow(
  { label, color, note = '', workItemId }: Omit<MarkupSummary['devices'][number], 'deviceType'>,
  workItemIndex: WorkItemIndex,
): LocationRow {
  const { name = '', photoNumbers = [] } = workItemIndex.get(workItemId) ?? {};
  const workItemName = areNamesEqual(name, label) ? '' : name;
  return { label, color, note, workItemName, photoNumbers: formatNumberRanges(photoNumbers) };
}

/** One row for each colour, because a technician uses colour to tell, say, new drops from existing ones. */
function buildDeviceTypeRows(deviceType: DeviceType, allDevices: MarkupSummary['devices']): DeviceTypeRow[] {
  const devices = allDevices.filter((device) => device.deviceType === deviceType);
  return [...new Set(devices.map((device) => device.color))].map((color) => {
    const labels = devices.filter((device) => device.color === color).map((device) => device.label);
    const { name } = DEVICE_SYMBOLS[deviceType];
    return { deviceType, color, name, count: labels.length, labels: listLabelRanges(labels).join(', ') };
  });
}

function formatRoute(startLabel: string | undefined, endLabel: string | undefined): string {
  if (startLabel && endLabel) return `${startLabel} to ${endLabel}`;
  if (startLabel) return `From ${startLabel}`;
  return endLabel ? `To ${endLabel}` : '';
}
