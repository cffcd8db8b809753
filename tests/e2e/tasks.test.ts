import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dragRow } from '@/dev/driver/drag-row';
import { buildJobRecord, buildTask, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { openTestPreview } from '@/tests/support/open-test-preview';

test('a row dragged in the import preview is added at its new index', async (t) => {
  const preview = await openTestPreview(t, {
    path: `/jobs/${DEFAULT_JOB_ID}/import-checklist`,
    records: [buildJobRecord()],
  });
  const contents = Buffer.from(
    '\ufeffTask\tArea\r\nMount\tIDF\r\nLabel\tIDF\r\nCertify\tDock\r\n',
    'utf16le',
  );
  await preview.chooseFiles(() => preview.tapControl('Choose file'), [{ name: 'checklist.txt', contents }]);

  await dragRow(preview, 1, 3);
  await preview.tapControl('Add 3 tasks');
  await preview.waitForText('0/3');

  const { tasks } = await preview.readRecord(DEFAULT_JOB_ID);
  assert.deepEqual(
    tasks.map((task) => task.text),
    ['Label', 'Certify', 'Mount'],
  );
});

test('a task added to a long list is scrolled into view', async (t) => {
  const tasks = Array.from({ length: 120 }, (_, sortIndex) =>
    buildTask({ text: `Drop ${sortIndex}`, sortIndex }),
  );
  const { getControl, tapControl } = await openTestPreview(t, {
    path: `/jobs/${DEFAULT_JOB_ID}?tab=tasks`,
    records: [buildJobRecord({ tasks })],
  });
  await tapControl('Add task');
  await getControl('Task').fill('Sweep up');

  await tapControl('Add');
  await tapControl('Close New task');

  await getControl('Sweep up').evaluate(waitUntilFullyVisible);
});

/** Runs in the page. Playwright's own visibility ignores the scroll position. */
function waitUntilFullyVisible(element: Element): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('element was not scrolled into view')), 30_000);
    new IntersectionObserver(
      (entries) => entries.some((entry) => entry.intersectionRatio > 0.99) && resolve(),
      {
        threshold: 1,
      },
    ).observe(element);
  });
}
