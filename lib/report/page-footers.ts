import { grayscale, StandardFonts, type PDFDocument } from '@cantoo/pdf-lib';

import type { ExportTask } from './export-task';
import { PAGE_MARGINS } from './page-layout';

const FONT_SIZE_PT = 7.5;
const BASELINE_Y_PT = 28;
const RULE_Y_PT = 41;

/** The standard fonts throw on text outside Windows-1252, so a footer never holds the user's text. */
export async function stampPageFooters(pdf: PDFDocument, reportId: string, task: ExportTask): Promise<void> {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const textOptions = { y: BASELINE_Y_PT, size: FONT_SIZE_PT, color: grayscale(0.38) };
  const pages = pdf.getPages();
  for (const [pageIndex, page] of pages.entries()) {
    const { left } = PAGE_MARGINS;
    const right = page.getWidth() - PAGE_MARGINS.right;
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    page.setFont(font);
    page.drawLine({
      start: { x: left, y: RULE_Y_PT },
      end: { x: right, y: RULE_Y_PT },
      thickness: 0.5,
      color: grayscale(0.85),
    });
    page.drawText(`Report ${reportId}`, { ...textOptions, x: left });
    page.drawText(pageLabel, { ...textOptions, x: right - font.widthOfTextAtSize(pageLabel, FONT_SIZE_PT) });
    await task.yieldToUi();
  }
}
