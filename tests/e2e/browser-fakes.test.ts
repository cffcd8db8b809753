import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { openPreview } from '@/dev/driver/open-preview';
import { readPdf } from '@/dev/driver/read-pdf';
import { readViewport } from '@/dev/driver/read-viewport';
import { createPdfBytes } from '@/dev/pdf.fake';
import { buildDocument, buildJobRecord } from '@/dev/record-builders';
import { FLOOR_PLAN_PAGE_SIZE } from '@/dev/samples/documents/floor-plan';
import { createSitePhoto } from '@/dev/samples/site-photo';
import { openTestPreview } from '@/tests/support/open-test-preview';

const LETTER_SIZE = { width: 612, height: 792 };

describe('the browser services', () => {
  let preview;
  let services;
  before(async () => {
    preview = await openPreview();
    services = await preview.page.evaluateHandle(() => window.previewBridge.services);
  });
  after(() => preview?.close());

  /** Resolves to the first page's info, or to the failure. */
  function openPdf(bytes, password) {
    return services.evaluate(
      async ({ pdfRenderer, writeTemporaryFile }, file) =>
        pdfRenderer
          .getPageInfo(await writeTemporaryFile('pdf', file.bytes), 0, file.password)
          .catch((error) => error.failure),
      { bytes, password },
    );
  }

  test('a PDF with a wrong password is locked', async () => {
    assert.equal(await openPdf(await createPdfBytes([LETTER_SIZE], 'secret'), 'wrong'), 'locked');
  });

  test('a PDF opens with its password', async () => {
    assert.deepEqual(await openPdf(await createPdfBytes([LETTER_SIZE], 'secret'), 'secret'), {
      size: LETTER_SIZE,
      pageCount: 1,
    });
  });

  test('a file that is not a PDF is damaged', async () => {
    assert.equal(await openPdf('not a PDF'), 'damaged');
  });

  test('the printer applies the paper size and the margins', async () => {
    const request = {
      html: '<body style="margin: 0">Hello',
      paperSize: LETTER_SIZE,
      margins: { top: 36, right: 36, bottom: 36, left: 72 },
    };

    const bytes = await services.evaluate(
      async ({ files, printer }, printRequest) => files.readBytes(await printer.printToFile(printRequest)),
      request,
    );

    const [{ width, height, textRuns }] = (await readPdf(bytes)).pages;
    assert.deepEqual(
      { width, height, textX: Math.round(textRuns[0].bounds.x) },
      { ...LETTER_SIZE, textX: 72 },
    );
  });

  test('a file chooser closed without a file is a cancelled pick', async () => {
    let pick;
    await preview.chooseFiles(async () => {
      pick = services.evaluate(({ photoPicker }) => photoPicker.takePhoto());
    }, []);

    assert.deepEqual(await pick, { status: 'cancelled' });
  });
});

test('with cameraReturn set to app_ended, the photo is saved at the next launch', async (context) => {
  const preview = await openTestPreview(context, {
    path: '/jobs/job-1',
    records: [buildJobRecord()],
    settings: { cameraReturn: 'app_ended' },
  });

  await preview.chooseFiles(
    () => preview.tapControl('Photo'),
    [{ name: 'rack.jpg', contents: createSitePhoto() }],
  );

  await preview.waitForText('1 photo saved');
  assert.equal((await preview.readRecord('job-1')).captures.length, 1);
});

test('the mouse wheel zooms a page', async (context) => {
  const drawing = buildDocument({ kind: 'plan' });
  const { page } = await openTestPreview(context, {
    path: `/jobs/job-1/viewer?documentId=${drawing.id}`,
    records: [buildJobRecord({ documents: [drawing] })],
    // Chromium divides an emulated wheel step by the pixel ratio.
    pixelRatio: 1,
  });
  const fittedWidth = (await readViewport(page, FLOOR_PLAN_PAGE_SIZE)).zoomScale * FLOOR_PLAN_PAGE_SIZE.width;

  await page.getByTestId('page-viewport').hover();
  await page.mouse.wheel(0, -300);

  await page.waitForFunction(
    (minWidth) =>
      document.querySelector('[data-testid=page-viewport] img').getBoundingClientRect().width > minWidth,
    1.9 * fittedWidth,
  );
});
