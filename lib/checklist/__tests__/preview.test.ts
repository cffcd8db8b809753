import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { importTasks } from '@/lib/checklist/import-tasks';
import { parseChecklist } from '@/lib/checklist/parse-checklist';
import { listPreviewNotices } from '@/lib/checklist/preview-notices';
import { createPreviewRows, renameRow, shortenRows, toggleRow } from '@/lib/checklist/preview-rows';
import { decodeChecklistFile } from '@/lib/checklist/read-checklist';
import { assertFaultTolerance } from '@/tests/support/fault-injection';

function createRows(text) {
  return createPreviewRows(parseChecklist({ text }).rows);
}

function getSelectedTexts(rows) {
  return rows.filter((row) => row.isSelected).map((row) => row.text);
}

function getNoticeTitles(rows) {
  return listPreviewNotices(rows, undefined).map(({ severity, title }) => `${severity}: ${title}`);
}

const LONG_LIST = Array.from({ length: 620 }, (_, index) => `Drop ${index + 1}`).join('\n');

test('a clean list has no notice', () => {
  assert.deepEqual(getNoticeTitles(createRows('- Mount the rack\n- Label drops')), []);
});

test('only the first 500 tasks are selected, and a heading does not count', () => {
  const selectedTexts = getSelectedTexts(createRows(`# Drops\n${LONG_LIST}`));

  assert.deepEqual([selectedTexts.length, selectedTexts.at(-1)], [500, 'Drop 500']);
});

test('a notice counts the tasks past the first 500', () => {
  assert.deepEqual(getNoticeTitles(createRows(LONG_LIST)), ['warning: 120 more tasks are not checked']);
});

test('selecting a 501st row blocks the import', () => {
  assert.deepEqual(getNoticeTitles(toggleRow(createRows(LONG_LIST), '500')), ['error: Uncheck 1 task']);
});

test('a row of 201 characters blocks the import', () => {
  assert.deepEqual(getNoticeTitles(createRows('a'.repeat(201))), ['error: 1 task is too long']);
});

const LONG_ROW_FIXES = {
  renaming: (rows) => renameRow(rows, '0', 'a'.repeat(200)),
  deselecting: (rows) => toggleRow(rows, '0'),
  shortening: shortenRows,
};

for (const [name, fix] of Object.entries(LONG_ROW_FIXES)) {
  test(`${name} a long row clears its notice`, () => {
    assert.deepEqual(getNoticeTitles(fix(createRows('a'.repeat(201)))), []);
  });
}

test('shortenRows does not split a surrogate pair', () => {
  const [row] = shortenRows(createRows(`${'a'.repeat(198)}📷📷`));

  assert.equal(row.text, `${'a'.repeat(198)}…`);
});

test('Windows-1252 accents give a notice that names the fix', () => {
  const { text } = decodeChecklistFile('list.txt', Buffer.from('Café rack\nLabel drops', 'latin1'));

  const [notice] = listPreviewNotices(createRows(text), undefined);

  assert.match(`${notice.title} ${notice.message}`, /couldn’t be read in 1 row.*CSV UTF-8/);
});

test('the checkbox notice deselects the prose', () => {
  const rows = createRows('Read this first.\n- [ ] Mount the rack\n- [x] Label drops');

  const [notice] = listPreviewNotices(rows, undefined);

  assert.deepEqual(getSelectedTexts(notice.fix(rows)), ['Mount the rack', 'Label drops']);
});

test('a guessed title gives a warning', () => {
  const text = 'Harbor Dental\nMount the rack,IDF\nLabel drops,Dock';
  const { rows, table } = parseChecklist({ text, fileName: 'checklist.csv' });

  const [notice] = listPreviewNotices(createPreviewRows(rows), table);

  assert.equal(notice.title, '1 row at the top looks like a title');
});

test('a list of headings says that it has no tasks', () => {
  assert.deepEqual(getNoticeTitles(createRows('# Closeout')), ['warning: No tasks found']);
});

test('importTasks tolerates a fault at each storage call', () =>
  assertFaultTolerance({
    records: [buildJobRecord()],
    operation: (services) => importTasks(services, DEFAULT_JOB_ID, createRows('Mount the rack\nLabel drops')),
  }));
