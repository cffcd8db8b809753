import { SAMPLE_JOB_DETAILS, SAMPLE_TASK_TEXTS } from '@/dev/samples/sample-details';
import { PDFDocument } from '@cantoo/pdf-lib';

import type { Job } from '@/lib/storage/schemas/job';

import { createPageFactory } from './page-drawer';

const LETTER_SIZE = { width: 612, height: 792 };
const MARGIN = 54;
const CONTENT_WIDTH = LETTER_SIZE.width - 2 * MARGIN;
const ROW_HEIGHT = 26;

interface WorkOrder extends Pick<Job, 'title' | 'customerName' | 'siteAddress' | 'workOrderNo'> {
  scopeLines: readonly string[];
}

const DEFAULT_WORK_ORDER: WorkOrder = { ...SAMPLE_JOB_DETAILS, scopeLines: SAMPLE_TASK_TEXTS };

/** One page. The text must be within Windows-1252. */
export async function createWorkOrderPdf(workOrder = DEFAULT_WORK_ORDER): Promise<Uint8Array> {
  const { title, customerName = '', siteAddress = '', workOrderNo = '', scopeLines } = workOrder;
  const pdf = await PDFDocument.create();
  const page = (await createPageFactory(pdf, LETTER_SIZE))();

  page.drawRect({ x: 0, y: 0, width: LETTER_SIZE.width, height: 104 }, { fillGray: 0.15 });
  page.drawText('WORK ORDER', MARGIN, 58, { size: 26, isBold: true, gray: 1 });
  page.drawText('Tidewater Field Services · Dispatch', MARGIN, 78, { size: 10, gray: 0.8 });
  page.drawText(`No. ${workOrderNo}`, 460, 58, { size: 18, isBold: true, gray: 1 });

  Object.entries({
    JOB: title,
    CUSTOMER: customerName,
    SITE: siteAddress,
    ACCESS: 'Weekdays, 7 AM to 5 PM',
  }).forEach(([label, value], index) => {
    const x = MARGIN + (index % 2) * (CONTENT_WIDTH / 2);
    const y = 146 + Math.floor(index / 2) * 48;
    page.drawText(label, x, y, { size: 8, isBold: true, gray: 0.45 });
    page.drawText(value, x, y + 17, { size: 12 });
  });

  page.drawRect(
    { x: MARGIN, y: 248, width: CONTENT_WIDTH, height: ROW_HEIGHT },
    { fillGray: 0.92, lineGray: 0.92 },
  );
  page.drawText('SCOPE OF WORK', MARGIN + 10, 265, { size: 9, isBold: true });
  scopeLines.forEach((line, index) => {
    const top = 248 + (index + 1) * ROW_HEIGHT;
    page.drawRect({ x: MARGIN + 10, y: top + 8, width: 10, height: 10 });
    page.drawText(line, MARGIN + 30, top + 17, { size: 11 });
    page.drawPath(`M${MARGIN} ${top + ROW_HEIGHT}h${CONTENT_WIDTH}`, { lineGray: 0.8 });
  });

  page.drawText('Closeout needs photos of all work and the site contact’s signature.', MARGIN, 730, {
    size: 10,
    isBold: true,
  });
  return pdf.save();
}
