import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { DeviceType, MarkupSummary } from '@/lib/storage/schemas/markup';

import type { Annotation, DeviceAnnotation } from './annotation';
import { DEVICE_SYMBOLS } from './device-symbols';
import { parsePinName } from './pin-names';

/** The pins and devices on the job's other markups, oldest first. */
export interface JobLocations extends Pick<MarkupSummary, 'pins' | 'devices'> {
  /** The numbers in work items named `Pin 3`. A new pin with such a number would take a deleted pin's photos. */
  reservedPinNumbers?: number[];
}

const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** A draft and its saved markup both count, because either one can end up in the report. */
export function getOtherLocations(
  { captures, markupDrafts, workItems }: JobRecord,
  markupId: string,
): JobLocations {
  const markups = [...captures.filter((capture) => capture.type === 'markup'), ...markupDrafts];
  const summaries = markups.filter(({ id }) => id !== markupId).map(({ summary }) => summary);
  return {
    pins: summaries.flatMap(({ pins }) => pins),
    devices: summaries.flatMap(({ devices }) => devices),
    reservedPinNumbers: workItems.flatMap(({ name }) => parsePinName(name) ?? []),
  };
}

export function getNextPinNumber(annotations: readonly Annotation[], otherLocations: JobLocations): number {
  const pins = [...otherLocations.pins, ...annotations.filter((annotation) => annotation.type === 'pin')];
  return Math.max(0, ...pins.map((pin) => pin.number), ...(otherLocations.reservedPinNumbers ?? [])) + 1;
}

/** The first unused label after the latest numbered label of `deviceType`: after 2A-07 comes 2A-08. */
export function getNextDeviceLabel(
  deviceType: DeviceType,
  annotations: readonly Annotation[],
  otherLocations: JobLocations,
): string {
  const devices = [...otherLocations.devices, ...listDevices(annotations)];
  const usedLabels = new Set(devices.map(({ label }) => normalizeLabel(label)));
  const latestDevice = devices
    .filter((device) => device.deviceType === deviceType && LAST_NUMBER_PATTERN.test(device.label))
    .at(-1);
  let label = latestDevice?.label ?? `${DEVICE_SYMBOLS[deviceType].labelPrefix}-01`;
  while (usedLabels.has(normalizeLabel(label))) label = incrementLabel(label);
  return label;
}

export function isLabelDuplicated(
  device: DeviceAnnotation,
  annotations: readonly Annotation[],
  otherLocations: JobLocations,
): boolean {
  const otherDevices = [
    ...otherLocations.devices,
    ...listDevices(annotations).filter(({ id }) => id !== device.id),
  ];
  return otherDevices.some(({ label }) => normalizeLabel(label) === normalizeLabel(device.label));
}

function listDevices(annotations: readonly Annotation[]): DeviceAnnotation[] {
  return annotations.filter((annotation) => annotation.type === 'device');
}

function normalizeLabel(label: string): string {
  return label.toUpperCase();
}

function incrementLabel(label: string): string {
  // BigInt, because a label can be a serial number that is longer than a safe integer.
  return label.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0'),
  );
}
