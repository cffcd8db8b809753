import type { Point } from '@/lib/geometry/types';
import type { MarkupSummary } from '@/lib/storage/schemas/markup';

import type { LocationAnnotation } from './annotation';
import { getLengthMeters } from './lengths';
import type { MarkupContent } from './markup-content';

type LocationSummary = Omit<MarkupSummary['pins'][number], 'number'>;

export function summarizeMarkup({ annotations, calibration }: MarkupContent): MarkupSummary {
  const pins = annotations.filter((annotation) => annotation.type === 'pin');
  const devices = annotations.filter((annotation) => annotation.type === 'device');
  const cableRuns = annotations.flatMap((annotation) => (annotation.type === 'cable_run' ? annotation : []));
  // A run that snapped to a device shares its exact position.
  const labelsByPosition = new Map(devices.map(({ position, label }) => [getPositionKey(position), label]));

  return {
    annotationCount: annotations.length,
    pins: pins
      .map((pin) => ({ ...summarizeLocation(pin), number: pin.number }))
      .sort((first, second) => first.number - second.number),
    devices: devices.map((device) => ({
      ...summarizeLocation(device),
      deviceType: device.deviceType,
      label: device.label,
    })),
    cableRuns: cableRuns.map(({ id, color, points }) => ({
      annotationId: id,
      color,
      lengthMeters: calibration && Number(getLengthMeters(points, calibration).toFixed(3)),
      startLabel: labelsByPosition.get(getPositionKey(points[0])),
      endLabel: labelsByPosition.get(getPositionKey(points.at(-1))),
    })),
    unitSystem: calibration?.unitSystem,
  };
}

function summarizeLocation({ id, color, note, workItemId }: LocationAnnotation): LocationSummary {
  return { annotationId: id, color, note, workItemId };
}

function getPositionKey(position: Point | undefined): string {
  return `${position?.x},${position?.y}`;
}
