import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseChecklist } from '@/lib/checklist/parse-checklist';
import { isTaskRow } from '@/lib/checklist/preview-rows';
import { decodeChecklistFile } from '@/lib/checklist/read-checklist';

function parseCsv(text, taskColumn = undefined) {
  return parseChecklist({ text, fileName: 'checklist.csv' }, taskColumn);
}

function getTasks({ rows }) {
  return rows.filter(isTaskRow).map((row) => row.text);
}

test('field fault: a semicolon CSV with a byte order mark and a line break in a cell gives one task', () => {
  const bytes = Buffer.from('\ufeffTask;Area\r\n"Mount the rack\r\nand ground it";IDF\r\n');

  const checklist = parseChecklist(decodeChecklistFile('checklist.csv', bytes));

  assert.deepEqual(getTasks(checklist), ['Mount the rack and ground it']);
});

const EQUIVALENT_TABLES = {
  commas: 'Task,Area\n"Mount camera, north door",Dock\nTest,IDF',
  semicolons: 'Task;Area\nMount camera, north door;Dock\nTest;IDF',
  tabs: 'Task\tArea\nMount camera, north door\tDock\nTest\tIDF',
  'blank rows': '\n,\nTask,Area\n\n"Mount camera, north door",Dock\n,\nTest,IDF\n\n',
  'a title': 'Task list\nSite;Harbor Dental\n\nTask;Area\nMount camera, north door;Dock\nTest;IDF',
  'an upper-case header': 'AREA,TASK NAME\nDock,"Mount camera, north door"\nIDF,Test',
  'a German header': 'Aufgabe;Bereich\nMount camera, north door;Dock\nTest;IDF',
  'a numbered Item column': 'Item,Check\n1,"Mount camera, north door"\n2,Test',
  'a snake-case header': 'item_id,check_item_en,area\nW-01,"Mount camera, north door",Dock\nW-02,Test,IDF',
  'a longer Notes column':
    'Task notes,Task\nBring the tall ladder from the van,"Mount camera, north door"\nAsk for the key,Test',
  'values that read like column names': 'Task,Crew\n"Mount camera, north door",Blue\nTest,Done',
  'a repeated header': 'Task,Area\n"Mount camera, north door",Dock\nTask,Area\nTest,IDF',
  'a total row': 'Task,Hours\n"Mount camera, north door",2\nTest,1\nTotal,3',
  'a code fence': '```csv\nTask,Area\n"Mount camera, north door",Dock\nTest,IDF\n```',
  'prefixes in cells': 'Task,Area\n"1. Mount camera, north door",Dock\n2. Test,IDF',
  'one column and an unquoted comma': 'Task\nMount camera, north door\nTest',
  'no header': 'Mount camera, north door\nTest',
  'no header and a title above an empty line': 'Harbor Dental closeout\n\nMount camera, north door\nTest\n',
  'no header and a title above an empty spreadsheet row':
    'Harbor Dental closeout,\n,\nMount camera, north door\nTest',
  'no header and comment lines': '# Exported: 2027-01-08\n# Site: Harbor\nMount camera, north door\nTest',
  'no header and a sep= line': 'sep=;\nMount camera;north door\nTest;',
  'a header in unknown words': 'Nr;Arbete\n1;Mount camera, north door\n2;Test',
};

for (const [name, text] of Object.entries(EQUIVALENT_TABLES)) {
  test(`a CSV with ${name} gives the same tasks`, () => {
    assert.deepEqual(getTasks(parseCsv(text)), ['Mount camera, north door', 'Test']);
  });
}

test('a first task that holds the word "check" is not a header', () => {
  assert.deepEqual(getTasks(parseCsv('Check cable labels\nMount the rack')), [
    'Check cable labels',
    'Mount the rack',
  ]);
});

test('the title and the header stay in the preview', () => {
  const { rows } = parseCsv('Harbor Dental\nTask,Area\nMount the rack,IDF');

  assert.deepEqual(
    rows.map((row) => row.kind),
    ['title', 'header', 'task'],
  );
});

test('a title above a table without a header is not a task', () => {
  const checklist = parseCsv('Harbor Dental closeout,\n\nMount the rack,IDF\nLabel drops,Dock');

  assert.deepEqual(getTasks(checklist), ['Mount the rack, IDF', 'Label drops, Dock']);
});

const TABLES_WITHOUT_TITLE = {
  'commas in the text of the later tasks': 'Check in\nMount camera, north door\nMount camera, south door',
  'another row of one cell': 'Check in\nMount the rack,IDF\nLabel drops,Dock\nSweep up',
  'an empty line after every row': 'Check in\n\nMount the rack\n\nSweep up',
  'an empty line and one more row': 'Check in\n\nMount the rack',
  'only one row of several cells': 'Check in\nMount the rack,IDF',
};

for (const [name, text] of Object.entries(TABLES_WITHOUT_TITLE)) {
  test(`a first row of one cell is a task in a table with ${name}`, () => {
    assert.equal(getTasks(parseCsv(text))[0], 'Check in');
  });
}

test('without a column named like a task, the longest text is used and reported as a guess', () => {
  const { table } = parseCsv('Area,Scope,Status\nIDF,Mount and ground the rack,Open');

  assert.deepEqual([table.taskColumn, table.columnGuess], [1, 'longest_text']);
});

test('a chosen column replaces the detected one', () => {
  assert.deepEqual(getTasks(parseCsv('Task,Area\nMount the rack,IDF', 1)), ['IDF']);
});

test('a row with an empty task cell stays in the preview', () => {
  assert.deepEqual(parseCsv('Task,Area\nMount the rack,IDF\n,Dock').rows[2], {
    text: 'Dock',
    kind: 'no_task',
  });
});

test('a row with more cells than the header is kept whole and counted', () => {
  const checklist = parseCsv('Task,Area\nMount camera, north door,Dock');

  assert.deepEqual(getTasks(checklist), ['Mount camera, north door, Dock']);
  assert.equal(checklist.table.overflowRowCount, 1);
});

test('an unclosed quotation mark does not swallow the later rows', () => {
  const checklist = parseCsv('Task,Area\n"Main door reader,Lobby\nMount the rack,IDF');

  assert.deepEqual(getTasks(checklist), ['"Main door reader', 'Mount the rack']);
  assert.equal(checklist.table.hasUnbalancedQuotes, true);
});

test('an inch mark inside a cell is text', () => {
  assert.deepEqual(getTasks(parseCsv('Task,Area\nMount the 19" rack,IDF')), ['Mount the 19" rack']);
});

test('cells pasted from a spreadsheet with their header are read as a table', () => {
  assert.deepEqual(getTasks(parseChecklist({ text: 'Area\tTask\nIDF\tMount the rack' })), ['Mount the rack']);
});

test('a numbered list pasted from Word is not read as a table', () => {
  assert.deepEqual(getTasks(parseChecklist({ text: '1.\tTest\n2.\tLabel' })), ['Test', 'Label']);
});
