import type { Size } from '@/lib/geometry/types';

/** The part of a 2D context that both the browser's canvas and @napi-rs/canvas have. */
export type DrawingContext = Omit<CanvasFillStrokeStyles, 'createPattern'> &
  CanvasPath &
  CanvasPathDrawingStyles &
  CanvasRect &
  CanvasShadowStyles &
  CanvasText &
  Pick<
    CanvasRenderingContext2D,
    'beginPath' | 'font' | 'restore' | 'rotate' | 'save' | 'scale' | 'textAlign' | 'translate'
  > & {
    fill(): void;
    stroke(): void;
  };

/** `variant` changes labels and colors, so that no two photos of a subject are the same. */
export type SubjectDrawer = (context: DrawingContext, variant: number) => void;

type Box = [x: number, y: number, width: number, height: number];
export type Circle = [x: number, y: number, radius: number];
/** The x and y of the start, the two control points and the end. */
type Curve = [number, number, number, number, number, number, number, number];

/** Every photo is drawn in these units, and scaled to its pixel size. */
export const PHOTO_SIZE: Size = { width: 1600, height: 1200 };

/** Extends beyond the photo, which is drawn slightly rotated. */
export const BACKGROUND_BOX: Box = [-200, -200, 2000, 1600];

export function selectVariant<Item>(items: readonly [Item, ...Item[]], variant: number): Item {
  return items[variant % items.length] ?? items[0];
}

export function forEachIndex(count: number, draw: (index: number) => void): void {
  for (let index = 0; index < count; index += 1) draw(index);
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function addColorStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  const stops = colors.length > 1 ? colors : [...colors, ...colors];
  stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
  return gradient;
}

/** Several colors make a gradient from top to bottom. */
export function fillBox(
  context: DrawingContext,
  [x, y, width, height]: Box,
  radius: number,
  ...colors: string[]
): void {
  context.fillStyle = addColorStops(context.createLinearGradient(x, y, x, y + height), colors);
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Several colors make a gradient from a highlight at the upper left to the rim. */
export function fillCircle(context: DrawingContext, [x, y, radius]: Circle, ...colors: string[]): void {
  const gradient = context.createRadialGradient(x - radius / 3, y - radius / 3, 0, x, y, radius);
  context.fillStyle = addColorStops(gradient, colors);
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Centered on `x`, with its baseline at `y`. */
export function fillLabel(
  context: DrawingContext,
  text: string,
  [x, y]: [number, number],
  fontSize: number,
  color: string,
): void {
  context.font = `bold ${fontSize}px Arial, "Liberation Sans", "DejaVu Sans", sans-serif`;
  context.textAlign = 'center';
  context.fillStyle = color;
  context.fillText(text, x, y);
}

export function drawWithShadow(context: DrawingContext, blur: number, draw: () => void): void {
  context.save();
  context.shadowColor = '#00000070';
  context.shadowBlur = blur;
  context.shadowOffsetX = blur / 4;
  context.shadowOffsetY = blur / 2;
  draw();
  context.restore();
}

/** A cubic Bézier curve, shaded to look round. */
export function strokeCable(context: DrawingContext, curve: Curve, width: number, color: string): void {
  const [startX, startY, ...controlPoints] = curve;
  const layers = [
    { offset: width * 0.45, lineWidth: width * 1.1, style: '#00000055' },
    { offset: 0, lineWidth: width, style: color },
    { offset: width * 0.28, lineWidth: width * 0.4, style: '#00000030' },
    { offset: -width * 0.18, lineWidth: width * 0.24, style: '#FFFFFF55' },
  ];
  for (const { offset, lineWidth, style } of layers) {
    context.save();
    context.translate(offset, offset);
    context.lineCap = 'round';
    context.lineWidth = lineWidth;
    context.strokeStyle = style;
    context.beginPath();
    context.moveTo(startX, startY);
    context.bezierCurveTo(...controlPoints);
    context.stroke();
    context.restore();
  }
}

export function drawScrew(context: DrawingContext, [x, y, radius]: Circle): void {
  fillCircle(context, [x, y, radius], '#F4F5F6', '#8B9096');
  fillBox(context, [x - radius * 0.7, y - radius * 0.12, radius * 1.4, radius * 0.24], 1, '#4A4E53');
}

export function drawIndicatorLight(context: DrawingContext, circle: Circle, color: string): void {
  const [x, y, radius] = circle;
  fillCircle(context, [x, y, radius * 3], `${color}70`, `${color}00`);
  fillCircle(context, circle, '#FFFFFF', color, color);
}

/** An empty 8P8C jack, centered on `x` and `y`. */
export function drawJack(context: DrawingContext, x: number, y: number, size: number, color: string): void {
  fillBox(context, [x - size / 2, y - size / 2, size, size], size / 14, color);
  fillBox(context, [x - size * 0.36, y - size * 0.32, size * 0.72, size * 0.5], 2, '#050607', '#1A1D21');
  fillBox(context, [x - size * 0.16, y + size * 0.16, size * 0.32, size * 0.2], 2, '#1A1D21');
  forEachIndex(8, (pinIndex) => {
    fillBox(
      context,
      [x - size * 0.29 + pinIndex * size * 0.077, y - size * 0.3, size * 0.035, size * 0.2],
      0,
      '#D8B45A',
    );
  });
}
