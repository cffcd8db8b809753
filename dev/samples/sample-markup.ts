import { INK_COLORS } from '@/constants/theme';
import type { Annotation } from '@/lib/markup/annotation';
import { createMarkupContent, type MarkupContent } from '@/lib/markup/markup-content';
import type { AnnotationStyle, DeviceType, InkColor } from '@/lib/storage/schemas/markup';

import { BUILDING_FEET, getPagePoint, getPageRect } from './documents/floor-layout';
import { FLOOR_PLAN_PAGE_SIZE } from './documents/floor-plan';

const METERS_PER_FOOT = 0.3048;
/** Page units for each screen point, as at about 240% zoom on a phone. */
const ANNOTATION_SCALE = 1.3;

interface WorkItemIds {
  rackId: string;
  receptionId: string;
  openOfficeId: string;
}

function buildBaseFields(id: string, color: InkColor): AnnotationStyle & { id: string; scale: number } {
  return { id, color, lineWidth: 'medium', scale: ANNOTATION_SCALE };
}

function buildDevice(
  deviceType: DeviceType,
  label: string,
  color: InkColor,
  xFeet: number,
  yFeet: number,
  workItemId?: string,
): Annotation {
  const position = getPagePoint(xFeet, yFeet);
  return {
    ...buildBaseFields(label, color),
    type: 'device',
    deviceType,
    label,
    position,
    rotation: 0,
    workItemId,
  };
}

/** The annotations on level 2 of the sample floor plan. Positions are in feet. */
export function createSampleMarkup({ rackId, receptionId, openOfficeId }: WorkItemIds): MarkupContent {
  const { red, blue, green, purple } = INK_COLORS;
  const annotations: Annotation[] = [
    {
      ...buildBaseFields('rack-pin', red),
      type: 'pin',
      number: 1,
      position: getPagePoint(7, 8),
      note: 'New 12U wall rack, grounded',
      workItemId: rackId,
    },
    {
      ...buildBaseFields('reception-pin', red),
      type: 'pin',
      number: 2,
      position: getPagePoint(9, 52),
      note: 'Outlet moved to the east wall',
      workItemId: receptionId,
    },
    {
      ...buildBaseFields('reception-cloud', red),
      type: 'cloud',
      rect: getPageRect({ x: 2.5, y: 43.5, width: 13, height: 10 }),
    },
    {
      ...buildBaseFields('reception-arrow', red),
      type: 'arrow',
      points: [getPagePoint(22, 53), getPagePoint(14, 51)],
    },
    {
      ...buildBaseFields('reception-text', red),
      lineWidth: 'thin',
      type: 'text',
      position: getPagePoint(22, 51.5),
      text: 'Moved 3 ft: duct in the way',
    },
    buildDevice('data_drop', 'D-01', blue, 18, 9.5),
    buildDevice('data_drop', 'D-02', blue, 26, 9.5),
    buildDevice('data_drop', 'D-03', blue, 43, 9.5),
    ...[0, 1, 2, 3, 4].map((deskIndex) =>
      buildDevice('data_drop', `D-0${4 + deskIndex}`, blue, 26.25 + deskIndex * 10, 41.3, openOfficeId),
    ),
    buildDevice('access_point', 'AP-01', purple, 51, 23.3),
    buildDevice('fixed_camera', 'CAM-01', green, 4.5, 23.3),
    buildDevice('dome_camera', 'CAM-02', green, 90, 23.3),
    {
      ...buildBaseFields('access-point-run', blue),
      type: 'cable_run',
      points: [getPagePoint(7, 8), getPagePoint(12, 8), getPagePoint(12, 23.3), getPagePoint(51, 23.3)],
    },
  ];
  const calibration = {
    start: getPagePoint(0, 0),
    end: getPagePoint(BUILDING_FEET.width, 0),
    lengthMeters: BUILDING_FEET.width * METERS_PER_FOOT,
    unitSystem: 'imperial' as const,
  };
  return { ...createMarkupContent(FLOOR_PLAN_PAGE_SIZE), annotations, calibration };
}
