import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INK_COLORS } from '@/constants/theme';
import { drawSignature } from '@/dev/driver/draw-signature';
import { isColorNear, readImagePixels } from '@/dev/driver/read-image';
import { readPdf, renderPdfPages } from '@/dev/driver/read-pdf';
import { createLinePoints } from '@/dev/driver/touch-input';
import { buildJobRecord } from '@/dev/record-builders';
import { getBoundingRect } from '@/lib/geometry/rects';
import { openTestPreview } from '@/tests/support/open-test-preview';
import { listPhrases } from '@/tests/support/pdf-phrases';

/** The space between the signature's line and the labels under it, with the line. */
const SIGNATURE_LINE_CLEARANCE_PT = 18;

/** In points: the ink between the confirmation and the signature's line, on the last page. */
async function measureSignatureInk(pdfBytes) {
  const phrases = listPhrases((await readPdf(pdfBytes)).pages.at(-1));
  const statement = phrases.find(({ text }) => text.startsWith('Iconfirm')).bounds;
  const label = phrases.find(({ text }) => text === 'SIGNEDBY').bounds;
  const pixels = await readImagePixels((await renderPdfPages(pdfBytes, 1)).at(-1));
  const inkPoints = [];
  for (
    let y = Math.ceil(statement.y + statement.height) + 4;
    y < label.y - SIGNATURE_LINE_CLEARANCE_PT;
    y += 1
  ) {
    for (let x = 0; x < pixels.width; x += 1) {
      if (isColorNear(pixels.getColor({ x, y }), INK_COLORS.black, 100)) inkPoints.push({ x, y });
    }
  }
  return getBoundingRect(inkPoints);
}

test('field fault: a signature drawn edge to edge in landscape is whole and undistorted after rotating', async (t) => {
  const preview = await openTestPreview(t, {
    path: '/jobs/job-1/sign',
    device: 'landscape',
    records: [buildJobRecord()],
  });
  await preview.getControl('Signer name').fill('Dana Reyes');
  await drawSignature(preview, [createLinePoints({ x: 2, y: 2 }, { x: 598, y: 298 }, 24)]);

  await preview.setDevice('phone');
  await preview.tapControl('Generate PDF');
  const { bytes } = await preview.downloadSharedPdf();

  // The pad's 600 by 300 units print at half a point each.
  const { width, height } = await measureSignatureInk(bytes);
  assert.ok(
    Math.abs(width - 300) < 5 && Math.abs(height - 150) < 5,
    `the ink is ${width} by ${height} points`,
  );
});
