import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEVICES } from '@/dev/devices';
import { tapPagePoint } from '@/dev/driver/page-points';
import { buildDocument, buildJobRecord } from '@/dev/record-builders';
import { FLOOR_PLAN_PAGE_SIZE } from '@/dev/samples/documents/floor-plan';
import { openTestPreview } from '@/tests/support/open-test-preview';

/** How far the keyboard of a 390×844 iPhone raises a sheet, in points. The preview shows no keyboard. */
const KEYBOARD_OFFSET = 314;

function openEditor(context) {
  const plan = buildDocument({ kind: 'plan' });
  return openTestPreview(context, {
    path: `/jobs/job-1/markup/markup-1?documentId=${plan.id}&pageIndex=0`,
    records: [buildJobRecord({ documents: [plan] })],
  });
}

async function assertAboveSheetAndKeyboard(preview, locator) {
  const element = await locator.elementHandle();
  const sheet = await preview.page.getByRole('dialog').boundingBox();
  const maxBottom = DEVICES.phone.size.height - sheet.height - KEYBOARD_OFFSET;
  await assert.doesNotReject(
    preview.page.waitForFunction(
      ([target, maxY]) => target.getBoundingClientRect().bottom < maxY,
      [element, maxBottom],
    ),
  );
}

test('text that is typed at the bottom of the page is panned above its sheet and the keyboard', async (context) => {
  const preview = await openEditor(context);
  await preview.tapControl('Text');
  await tapPagePoint(preview, { x: 300, y: 700 }, FLOOR_PLAN_PAGE_SIZE);

  await preview.getControl('Text on the drawing').fill('Sleeve');

  await assertAboveSheetAndKeyboard(preview, preview.page.getByTestId('page-viewport').getByText('Sleeve'));
});

test('a scale line at the bottom of the page is panned above its sheet and the keyboard', async (context) => {
  const preview = await openEditor(context);
  await preview.tapControl('Cable');
  await preview.tapControl('Set scale');

  await tapPagePoint(preview, { x: 300, y: 700 }, FLOOR_PLAN_PAGE_SIZE);
  await tapPagePoint(preview, { x: 800, y: 700 }, FLOOR_PLAN_PAGE_SIZE);

  await preview.getControl('Real length').waitFor();
  await assertAboveSheetAndKeyboard(
    preview,
    preview.page.getByTestId('page-viewport').locator('path').last(),
  );
});
