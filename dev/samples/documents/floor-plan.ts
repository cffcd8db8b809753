import { PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/types';

import { BUILDING_FEET, drawFloor, getPageRect, POINTS_PER_FOOT } from './floor-layout';
import { createPageFactory, type PageDrawer } from './page-drawer';

/** 17 by 11 inches. */
export const FLOOR_PLAN_PAGE_SIZE: Size = { width: 1224, height: 792 };

const GRID_SPACING_FEET = 24;
const TITLE_BLOCK_X = 1044;
const GENERAL_NOTES = [
  '1. All horizontal cable is Cat 6A, plenum.',
  '2. No run may exceed 295 ft.',
  '3. Support cable every 5 ft on J-hooks.',
  '4. Firestop each rated penetration.',
  '5. Label both ends of each drop.',
  '6. Bond racks to the ground bar, #6 AWG.',
  '7. Outlets 18 in above floor unless noted.',
  '8. Field verify all dimensions.',
];

function drawDimensions(page: PageDrawer): void {
  const { x, y, width, height } = getPageRect(BUILDING_FEET);
  const spacing = GRID_SPACING_FEET * POINTS_PER_FOOT;
  [...'ABCDE'].forEach((gridName, index) => {
    const gridX = x + index * spacing;
    page.drawPath(`M${gridX} 76V${y - 8}`, { lineGray: 0.5, dashLengths: [8, 2, 1, 2] });
    page.drawCircle(gridX, 64, 12);
    page.drawText(gridName, gridX, 68, { size: 11, isCentered: true });
    page.drawPath(`M${gridX - 3} 105l6 -6`, { lineWidth: 1 });
    if (index === 0) return;
    page.drawText(`${GRID_SPACING_FEET}'-0"`, gridX - spacing / 2, 98, { size: 7, isCentered: true });
  });
  page.drawPath(`M${x} 102h${width}M84 ${y}v${height}M78 ${y}h28M78 ${y + height}h28`);
  page.drawText(`${BUILDING_FEET.height}'-0"`, 58, y + height / 2, { size: 7 });
}

function drawTitleBlock(page: PageDrawer, level: number): void {
  const x = TITLE_BLOCK_X + 12;
  page.drawRect({ x: 24, y: 24, width: 1176, height: 744 }, { lineWidth: 1.5 });
  page.drawPath(`M${TITLE_BLOCK_X} 24V768`, { lineWidth: 1 });
  for (const y of [104, 540, 630, 700]) page.drawPath(`M${TITLE_BLOCK_X} ${y}H1200`);
  page.drawText('KESTREL', x, 62, { size: 20, isBold: true });
  page.drawText('DESIGN STUDIO', x, 78, { size: 9, gray: 0.4 });
  page.drawText('GENERAL NOTES', x, 126, { size: 8, isBold: true });
  GENERAL_NOTES.forEach((note, index) => page.drawText(note, x, 144 + index * 13, { size: 6.5 }));
  page.drawText('HARBOR DENTAL GROUP', x, 570, { size: 10, isBold: true });
  page.drawText('Tenant improvement', x, 587, { size: 8 });
  page.drawText('410 Pier Ave', x, 600, { size: 8 });
  page.drawText(`LEVEL ${level}`, x, 660, { size: 12, isBold: true });
  page.drawText('TELECOM FLOOR PLAN', x, 676, { size: 9 });
  page.drawText(`T-${100 + level}`, x, 746, { size: 32, isBold: true });
}

function drawViewTitle(page: PageDrawer, level: number): void {
  page.drawText(`LEVEL ${level} FLOOR PLAN`, 116, 722, { size: 14, isBold: true });
  page.drawPath('M116 728h240', { lineWidth: 1.2 });
  page.drawText(`SCALE: 1/8" = 1'-0"`, 116, 741, { size: 8 });
  page.drawCircle(960, 726, 17);
  page.drawPath('M960 709l8 28l-8 -7l-8 7Z', { fillGray: 0.15 });
  page.drawText('N', 960, 704, { size: 9, isBold: true, isCentered: true });
}

/** A vector drawing set with one level a page, starting at level 1. */
export async function createFloorPlanPdf(pageCount = 3): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const addPage = await createPageFactory(pdf, FLOOR_PLAN_PAGE_SIZE);
  for (let level = 1; level <= pageCount; level += 1) {
    const page = addPage();
    drawTitleBlock(page, level);
    drawDimensions(page);
    drawFloor(page, level);
    drawViewTitle(page, level);
  }
  return pdf.save();
}
