import { grayscale, StandardFonts, type PDFDocument } from '@cantoo/pdf-lib';

import type { Rect, Size } from '@/lib/geometry/types';

/** Gray levels go from 0 (black) to 1 (white). */
interface PathStyle {
  lineWidth?: number;
  lineGray?: number;
  fillGray?: number;
  dashLengths?: number[];
}

interface TextStyle {
  size: number;
  isBold?: boolean;
  isCentered?: boolean;
  gray?: number;
}

/** Draws in points from the top-left corner of the page. */
export interface PageDrawer {
  drawPath(svgPath: string, style?: PathStyle): void;
  drawRect(rect: Rect, style?: PathStyle): void;
  drawCircle(x: number, y: number, radius: number, style?: PathStyle): void;
  /** `y` is the baseline. */
  drawText(text: string, x: number, y: number, style: TextStyle): void;
}

/** Resolves to a function that adds one page to `pdf`. */
export async function createPageFactory(pdf: PDFDocument, pageSize: Size): Promise<() => PageDrawer> {
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  return () => {
    const page = pdf.addPage([pageSize.width, pageSize.height]);

    function drawPath(svgPath: string, style: PathStyle = {}): void {
      const { lineWidth = 0.5, lineGray = 0.15, fillGray, dashLengths } = style;
      page.drawSvgPath(svgPath, {
        x: 0,
        y: pageSize.height,
        borderWidth: lineWidth,
        borderColor: grayscale(lineGray),
        borderDashArray: dashLengths,
        color: fillGray === undefined ? undefined : grayscale(fillGray),
      });
    }

    return {
      drawPath,
      drawRect: ({ x, y, width, height }, style) =>
        drawPath(`M${x} ${y}h${width}v${height}h${-width}Z`, style),
      drawCircle(x, y, radius, style) {
        const arc = `A${radius} ${radius} 0 0 1`;
        drawPath(`M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`, style);
      },
      drawText(text, x, y, { size, isBold, isCentered, gray = 0.1 }) {
        const font = isBold ? boldFont : regularFont;
        const left = isCentered ? x - font.widthOfTextAtSize(text, size) / 2 : x;
        page.drawText(text, { x: left, y: pageSize.height - y, size, font, color: grayscale(gray) });
      },
    };
  };
}
