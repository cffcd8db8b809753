import type { LineWidth } from '@/lib/storage/schemas/markup';

import type { Annotation, PinAnnotation } from './annotation';

// Sizes are in screen points at the zoom where the annotation was made. `scale` converts them to page units.

export const LINE_WIDTHS: Record<LineWidth, number> = { thin: 1.5, medium: 2.75, thick: 5 };
const HIGHLIGHTER_WIDTH_FACTOR = 6;

/** Text, pins and devices have no line to widen, so `lineWidth` sets their size. */
const SYMBOL_SIZE_FACTORS: Record<LineWidth, number> = { thin: 0.7, medium: 1, thick: 1.35 };

export const PIN_RADIUS = 13;
/** From the tip to the centre of the head. */
export const PIN_HEAD_OFFSET = 21;
export const DEVICE_LABEL_FONT_SIZE = 11;
/** From the centre of the symbol. */
export const DEVICE_LABEL_BASELINE = 24;
export const RUN_LABEL_FONT_SIZE = 12;
export const RUN_LABEL_HEIGHT = 22;

type Sized = Pick<Annotation, 'type' | 'lineWidth' | 'scale'>;

export function getStrokeWidth({ type, lineWidth, scale }: Sized): number {
  return LINE_WIDTHS[lineWidth] * scale * (type === 'highlighter' ? HIGHLIGHTER_WIDTH_FACTOR : 1);
}

/** Page units for each unit of a text box, pin, device symbol or length label. */
export function getSymbolScale({ lineWidth, scale }: Sized): number {
  return SYMBOL_SIZE_FACTORS[lineWidth] * scale;
}

export function getArrowheadLength(annotation: Sized): number {
  return 9 * annotation.scale + 2.5 * getStrokeWidth(annotation);
}

/** The greatest distance between the ends of one arc of a cloud. */
export function getCloudArcWidth(annotation: Sized): number {
  return 12 * annotation.scale + 3 * getStrokeWidth(annotation);
}

/** A pin hangs below its tip where the top of the page would cut its head off. */
export function isPinInverted(pin: PinAnnotation): boolean {
  return pin.position.y < (PIN_HEAD_OFFSET + PIN_RADIUS) * getSymbolScale(pin);
}
