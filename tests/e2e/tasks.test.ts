import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dragRow } from '@/dev/driver/drag-row';
import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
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
