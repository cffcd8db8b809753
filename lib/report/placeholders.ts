import { PDFName, PDFNumber, PDFRawStream, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import UPNG from '@cantoo/pdf-lib/upng';
import { toBase64 } from '@exodus/bytes/base64.js';

import type { Size } from '@/lib/geometry/types';

const WIDTH_COUNT = 16;
const MIN_WIDTH_PX = 2;
/** Taller than any is wide, so that no placeholder has the size of a square emoji bitmap. */
const MIN_HEIGHT_PX = MIN_WIDTH_PX + WIDTH_COUNT;
const RGBA_CHANNEL_COUNT = 4;
const LOSSLESS_COLOR_COUNT = 0;

interface ImageObject extends Size {
  ref: PDFRef;
}

export function createDataUri(mimeType: 'image/jpeg' | 'image/png', bytes: Uint8Array): string {
  return `data:${mimeType};base64,${toBase64(bytes)}`;
}

/** An opaque PNG whose pixel size identifies `imageIndex` in the printed PDF. */
export function createPlaceholderUri(imageIndex: number): string {
  const { width, height } = getPlaceholderSize(imageIndex);
  const pixels = new Uint8Array(width * height * RGBA_CHANNEL_COUNT).fill(0xff);
  const png = UPNG.encode([pixels.buffer], width, height, LOSSLESS_COLOR_COUNT);
  return createDataUri('image/png', new Uint8Array(png));
}

/** The PDF object of each image's placeholder. Undefined unless every one occurs exactly once. */
export function findPlaceholders<Image>(
  pdf: PDFDocument,
  images: readonly Image[],
): Map<PDFRef, Image> | undefined {
  const refsBySize = new Map<string, PDFRef[]>();
  for (const imageObject of listImageObjects(pdf)) {
    const key = getSizeKey(imageObject);
    refsBySize.set(key, [...(refsBySize.get(key) ?? []), imageObject.ref]);
  }

  const imagesByRef = new Map<PDFRef, Image>();
  for (const [imageIndex, image] of images.entries()) {
    const [ref, duplicateRef] = refsBySize.get(getSizeKey(getPlaceholderSize(imageIndex))) ?? [];
    if (!ref || duplicateRef) return undefined;
    imagesByRef.set(ref, image);
  }
  return imagesByRef;
}

/** Without the soft masks, which are the alpha channels of other images. */
export function listImageObjects(pdf: PDFDocument): ImageObject[] {
  const images = pdf.context
    .enumerateIndirectObjects()
    .flatMap(([ref, object]) => (object instanceof PDFRawStream ? [{ ref, dict: object.dict }] : []))
    .filter(({ dict }) => dict.lookup(PDFName.of('Subtype')) === PDFName.of('Image'));
  const softMaskRefs = new Set(images.map(({ dict }) => dict.get(PDFName.of('SMask'))));
  return images
    .filter(({ ref }) => !softMaskRefs.has(ref))
    .map(({ ref, dict }) => ({
      ref,
      width: dict.lookup(PDFName.of('Width'), PDFNumber).asNumber(),
      height: dict.lookup(PDFName.of('Height'), PDFNumber).asNumber(),
    }));
}

function getPlaceholderSize(imageIndex: number): Size {
  return {
    width: MIN_WIDTH_PX + (imageIndex % WIDTH_COUNT),
    height: MIN_HEIGHT_PX + Math.floor(imageIndex / WIDTH_COUNT),
  };
}

function getSizeKey({ width, height }: Size): string {
  return `${width}x${height}`;
}
