import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

import type { Point, Size } from '@/lib/geometry/types';

export const A0_SIZE: Size = { width: 3370, height: 2384 };
export const SMALL_TEXT_SIZE = 6;

const MEDIA_SIZE: [number, number] = [1000, 800];
const CROP_BOX = { x: 120, y: 90, width: 720, height: 540 };
const LANDMARK = { x: 330, y: 460, radius: 24 };

/** A green disc on a page with an offset crop box, once for each of `rotations`. */
export async function createLandmarkPdf(rotations: readonly number[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const rotation of rotations) {
    const page = pdf.addPage(MEDIA_SIZE);
    page.drawCircle({ x: LANDMARK.x, y: LANDMARK.y, size: LANDMARK.radius, color: rgb(0, 1, 0) });
    page.setCropBox(CROP_BOX.x, CROP_BOX.y, CROP_BOX.width, CROP_BOX.height);
    page.setRotation(degrees(rotation));
  }
  return pdf.save();
}

/** Where a viewer shows the disc's centre, from the top left of the cropped page turned clockwise by `rotation`. */
export function getLandmark(rotation: number): { pageSize: Size; point: Point } {
  let pageSize = { width: CROP_BOX.width, height: CROP_BOX.height };
  let point = { x: LANDMARK.x - CROP_BOX.x, y: CROP_BOX.y + CROP_BOX.height - LANDMARK.y };
  for (let angle = 0; angle < rotation; angle += 90) {
    point = { x: pageSize.height - point.y, y: point.x };
    pageSize = { width: pageSize.height, height: pageSize.width };
  }
  return { pageSize, point };
}

/** An A0 sheet with ten capital I's of SMALL_TEXT_SIZE at each point. They blur together unless sharp. */
export async function createLargeSheetPdf(textPoints: readonly Point[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const page = pdf.addPage([A0_SIZE.width, A0_SIZE.height]);
  for (const { x, y } of textPoints) {
    page.drawText('I'.repeat(10), {
      x,
      y: A0_SIZE.height - y - SMALL_TEXT_SIZE / 3,
      size: SMALL_TEXT_SIZE,
      font,
    });
  }
  return pdf.save();
}

/** A Letter page whose only content is the value of one borderless form field. */
export async function createFilledFormPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('customer');
  field.setText('Harbor Dental Group');
  field.addToPage(pdf.addPage([612, 792]), { x: 72, y: 600, width: 460, height: 60, borderWidth: 0 });
  return pdf.save();
}
