import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { signAndGenerate } from '@/dev/driver/draw-signature';
import { readPdf } from '@/dev/driver/read-pdf';
import { buildJobRecord } from '@/dev/record-builders';
import { openTestPreview } from '@/tests/support/open-test-preview';

function createLogoPng(width, height) {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').fillRect(0, 0, width / 2, height);
  return canvas.toBuffer('image/png');
}

test('the name, company and logo from Settings head the report after a relaunch', async (t) => {
  const preview = await openTestPreview(t, { path: '/settings', records: [buildJobRecord()] });
  await preview.getControl('Technician name').fill('Sam Ortiz');
  await preview.getControl('Company').fill('Brightline Low Voltage');
  await preview.tapControl('Logo, Add');
  await preview.chooseFiles(
    () => preview.tapControl('Choose a file'),
    [{ name: 'logo.png', contents: createLogoPng(2000, 1000) }],
  );
  await preview.getControl('Logo, Change').waitFor();

  await preview.relaunch('/jobs/job-1/sign');
  await signAndGenerate(preview);

  const { bytes } = await preview.downloadSharedPdf();
  const [firstPage] = (await readPdf(bytes)).pages;
  assert.match(firstPage.text, /Brightline Low Voltage.*Technician: Sam Ortiz/s);
  assert.deepEqual(
    firstPage.images.map(({ width, height }) => [width, height]),
    [[480, 240]],
  );
});
