import type { Size } from '@/lib/geometry/types';
import type { RenderedImage } from '@/lib/services/images';

import { writeTemporaryFile } from './private-file-system';

/** Each side is rounded, and is at least 1 px. */
export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  // Every canvas here is drawn once and read back, which is faster without the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2D context for a canvas of ${width} x ${height}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function encodeCanvas(
  canvas: HTMLCanvasElement,
  format: 'jpeg' | 'png',
  quality: number,
): Promise<Blob> {
  // `toBlob` waits for idle time, which can take a second while a spinner animates.
  const response = await fetch(canvas.toDataURL(`image/${format}`, quality));
  return response.blob();
}

export async function writeCanvasToFile(
  canvas: HTMLCanvasElement,
  format: 'jpeg' | 'png',
  quality: number,
): Promise<RenderedImage> {
  const blob = await encodeCanvas(canvas, format, quality);
  const uri = await writeTemporaryFile(blob, format === 'jpeg' ? 'jpg' : 'png');
  return { uri, width: canvas.width, height: canvas.height };
}
