import { formatInteger } from '@/lib/format/format-count';
import { getDistance, getPolylineLength } from '@/lib/geometry/points';
import type { Point } from '@/lib/geometry/types';
import type { UnitSystem } from '@/lib/storage/schemas/markup';

import type { Calibration } from './markup-content';

export const METERS_PER_INCH = 0.0254;
export const INCHES_PER_FOOT = 12;

export function getDefaultUnitSystem(regionCode: string | undefined): UnitSystem {
  // Canadian construction drawings are mostly in feet and inches too.
  return regionCode === 'US' || regionCode === 'CA' ? 'imperial' : 'metric';
}

/** `84 ft 6 in`, `12 ft`, `9 in`, `3.85 m` or `25.8 m` */
export function formatLength(meters: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${Number(meters.toFixed(2))} m`;
  const totalInches = Math.round(meters / METERS_PER_INCH);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  if (feet === 0) return `${inches} in`;
  return inches === 0 ? `${formatInteger(feet)} ft` : `${formatInteger(feet)} ft ${inches} in`;
}

export function getLengthMeters(points: readonly Point[], calibration: Calibration): number {
  const metersPerPageUnit = calibration.lengthMeters / getDistance(calibration.start, calibration.end);
  return getPolylineLength(points) * metersPerPageUnit;
}

export function formatRunLength(points: readonly Point[], calibration: Calibration): string {
  return formatLength(getLengthMeters(points, calibration), calibration.unitSystem);
}
