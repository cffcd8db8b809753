import {
  getBoundingRect,
  getCenteredRect,
  getRectCenter,
  inflateRect,
  uniteRects,
} from '@/lib/geometry/rects';
import type { Rect } from '@/lib/geometry/types';

import type { Annotation, DeviceAnnotation, PinAnnotation, TextAnnotation } from './annotation';
import {
  DEVICE_LABEL_BASELINE,
  DEVICE_LABEL_FONT_SIZE,
  getArrowheadLength,
  getCloudArcWidth,
  getStrokeWidth,
  getSymbolScale,
  isPinInverted,
  PIN_HEAD_OFFSET,
  PIN_RADIUS,
  RUN_LABEL_HEIGHT,
} from './annotation-metrics';
import { SYMBOL_SIZE } from './device-symbols';
import { memoizeByReference } from './memoize';
import { layOutText, measureText } from './text-layout';

/** Holds a length of up to `9,999 ft 11 in`. */
const MAX_RUN_LABEL_WIDTH = 104;
const LABEL_DESCENT = 3;
/** In screen points at the zoom where the annotation was made. */
const MIN_FOCUS_SIDE = 120;

/** The page rectangle that holds everything drawn for the annotation. */
export const getAnnotationBounds = memoizeByReference((annotation: Annotation): Rect => {
  const frame = getAnnotationFrame(annotation);
  const halfStrokeWidth = getStrokeWidth(annotation) / 2;
  switch (annotation.type) {
    case 'arrow':
      return inflateRect(frame, halfStrokeWidth + getArrowheadLength(annotation) / 2);
    case 'cloud':
      return inflateRect(frame, halfStrokeWidth + getCloudArcWidth(annotation) / 3);
    case 'cable_run': {
      // Its label can be centred on any point of it.
      const scale = getSymbolScale(annotation);
      const width = frame.width + MAX_RUN_LABEL_WIDTH * scale;
      return getCenteredRect(getRectCenter(frame), width, frame.height + RUN_LABEL_HEIGHT * scale);
    }
    default:
      return inflateRect(frame, halfStrokeWidth);
  }
});

/** What to zoom to for the annotation. A small one shows at about the size that it was made at. */
export function getFocusRect(annotation: Annotation): Rect {
  const bounds = getAnnotationBounds(annotation);
  return uniteRects([bounds, getCenteredRect(getRectCenter(bounds), MIN_FOCUS_SIDE * annotation.scale)]);
}

/** The page rectangle of the annotation's geometry, without the width of its line. */
export const getAnnotationFrame = memoizeByReference((annotation: Annotation): Rect => {
  if ('points' in annotation) return getBoundingRect(annotation.points);
  if ('rect' in annotation) return annotation.rect;
  const { x, y, width, height } = getLocalFrame(annotation);
  const scale = getSymbolScale(annotation);
  const { position } = annotation;
  return {
    x: position.x + x * scale,
    y: position.y + y * scale,
    width: width * scale,
    height: height * scale,
  };
});

/** Relative to `position`, before the annotation's scale. */
function getLocalFrame(annotation: TextAnnotation | PinAnnotation | DeviceAnnotation): Rect {
  switch (annotation.type) {
    case 'text': {
      const { width, height } = layOutText(annotation.text);
      return { x: 0, y: 0, width, height };
    }
    case 'pin': {
      const height = PIN_HEAD_OFFSET + PIN_RADIUS;
      return { x: -PIN_RADIUS, y: isPinInverted(annotation) ? 0 : -height, width: 2 * PIN_RADIUS, height };
    }
    case 'device': {
      const width = Math.max(SYMBOL_SIZE, measureText(annotation.label, DEVICE_LABEL_FONT_SIZE));
      const height = SYMBOL_SIZE / 2 + DEVICE_LABEL_BASELINE + LABEL_DESCENT;
      return { x: -width / 2, y: -SYMBOL_SIZE / 2, width, height };
    }
  }
}
