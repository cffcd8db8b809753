import { joinDetails } from '@/lib/format/join-details';
import { getRectCenter } from '@/lib/geometry/rects';

import { isLocation, type Annotation, type AnnotationType } from './annotation';
import { getAnnotationFrame } from './annotation-bounds';
import { DEVICE_SYMBOLS } from './device-symbols';
import { INK_COLOR_NAMES } from './ink-colors';
import { formatRunLength } from './lengths';
import type { MarkupContent } from './markup-content';
import { formatPinName } from './pin-names';

export const ANNOTATION_TYPE_NAMES: Record<AnnotationType, string> = {
  pen: 'Pen',
  highlighter: 'Highlighter',
  arrow: 'Arrow',
  rectangle: 'Rectangle',
  ellipse: 'Ellipse',
  cloud: 'Cloud',
  text: 'Text',
  pin: 'Pin',
  device: 'Device',
  cable_run: 'Cable run',
};

const MAX_EXCERPT_LENGTH = 48;
const REGION_NAMES = [
  ['top left', 'top', 'top right'],
  ['left', 'middle', 'right'],
  ['bottom left', 'bottom', 'bottom right'],
];

/** `Pin 1`, `D-07 · Data drop` or `Arrow` */
export function getAnnotationTitle(annotation: Annotation): string {
  if (annotation.type === 'pin') return formatPinName(annotation.number);
  if (annotation.type === 'device')
    return joinDetails([annotation.label, DEVICE_SYMBOLS[annotation.deviceType].name]);
  return ANNOTATION_TYPE_NAMES[annotation.type];
}

/** `Red, top left · New wall rack`: enough to tell marks apart without seeing the page. */
export function getAnnotationDetails(
  annotation: Annotation,
  { pageSize, calibration }: MarkupContent,
): string {
  const center = getRectCenter(getAnnotationFrame(annotation));
  const regionName =
    REGION_NAMES[getThirdIndex(center.y, pageSize.height)]?.[getThirdIndex(center.x, pageSize.width)];
  return joinDetails([
    `${INK_COLOR_NAMES[annotation.color]}, ${regionName}`,
    annotation.type === 'text' && abbreviateText(annotation.text),
    isLocation(annotation) && abbreviateText(annotation.note ?? ''),
    annotation.type === 'cable_run' && calibration && formatRunLength(annotation.points, calibration),
  ]);
}

function abbreviateText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, MAX_EXCERPT_LENGTH).join('') + (characters.length > MAX_EXCERPT_LENGTH ? '…' : '')
  );
}

function getThirdIndex(coordinate: number, length: number): number {
  return [1 / 3, 2 / 3].filter((boundary) => coordinate > boundary * length).length;
}
