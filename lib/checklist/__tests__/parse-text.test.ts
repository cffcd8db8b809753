import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseChecklist } from '@/lib/checklist/parse-checklist';
import { isTaskRow } from '@/lib/checklist/preview-rows';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

function parseTasks(text) {
  return parseChecklist({ text })
    .rows.filter(isTaskRow)
    .map((row) => row.text);
}

function parseKinds(text) {
  return parseChecklist({ text }).rows.map((row) => row.kind);
}

for (const prefix of [
  '- ',
  '-',
  '* ',
  '• ',
  '[ ] ',
  '[x] ',
  '[X]',
  '☐ ',
  '1. ',
  '12) ',
  '(1) ',
  '1.2. ',
  '  - [ ] 3. ',
  '\uf0b7\t',
]) {
  test(`the prefix ${JSON.stringify(prefix)} is stripped`, () => {
    assert.deepEqual(parseTasks(`${prefix}Mount the rack`), ['Mount the rack']);
  });
}

for (const text of [
  '2.4 GHz survey',
  '48-port panel',
  '-48 V feed',
  '*72 forwards calls',
  '10.0.0.1 answers',
  '#6 ground wire',
  '3.x firmware',
  'Mount camera, north door',
  '检查机柜接地',
]) {
  test(`"${text}" keeps its text`, () => {
    assert.deepEqual(parseTasks(text), [text]);
  });
}

test('a bullet before a signed number strips only the bullet', () => {
  assert.deepEqual(parseTasks('- -48 V feed'), ['-48 V feed']);
});

test('LF, CRLF and CR all end a line, and blank lines are skipped', () => {
  assert.deepEqual(parseTasks('One\r\n\r\nTwo\r \t\rThree\nFour\n'), ['One', 'Two', 'Three', 'Four']);
});

test('Markdown headings and rules are rows, but not tasks', () => {
  assert.deepEqual(parseKinds('# Closeout\n\n---\n\nRack\n====\n- Ground it'), [
    'heading',
    'rule',
    'heading',
    'rule',
    'task',
  ]);
});

test('a list item above a rule stays a task', () => {
  assert.deepEqual(parseTasks('- Ground the rack\n---'), ['Ground the rack']);
});

test('a code block and its fences are not tasks', () => {
  assert.deepEqual(parseKinds('```sh\nping 10.0.0.1\n```\nLabel drops'), ['code', 'code', 'code', 'task']);
});

test('bold and code markers are removed', () => {
  assert.deepEqual(parseTasks('- **Ground** the rack with `#6 AWG`'), ['Ground the rack with #6 AWG']);
});

test('a Markdown table gives one task for each body row', () => {
  assert.deepEqual(parseTasks('| Task | Area |\n|---|---|\n| Mount rack | IDF |'), ['Mount rack, IDF']);
});

test('a line that holds only a checkbox is not a task', () => {
  assert.deepEqual(parseTasks('- [ ]'), []);
});

test('a checkbox line is told from prose', () => {
  assert.deepEqual(parseKinds('Read this first.\n- [x] Mount the rack'), ['task', 'checkbox']);
});

test('a line of 100,000 stacked prefixes is parsed', () => {
  assert.deepEqual(parseTasks(`${'1. '.repeat(100_000)}Mount the rack`), ['Mount the rack']);
});

test('the parser never throws, and never gives an empty row', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '\n',
      '\r',
      ',',
      ';',
      '\t',
      '"',
      '|',
      '- ',
      '[ ]',
      '# ',
      '**',
      '`',
      '```',
      '1.',
      'Task',
      'Area',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(fragment, { maxLength: 40, size: 'max' }),
      fc.constantFrom('a.txt', 'a.csv'),
      (fragments, fileName) =>
        parseChecklist({ text: fragments.join(''), fileName }).rows.every((row) => row.text.trim() !== ''),
    ),
    PROPERTY_OPTIONS,
  );
});

test('every non-empty line of a text checklist appears in the preview, in order', () => {
  const line = fc.record({
    prefix: fc.constantFrom('', '  ', '- ', '* [x] ', '3) ', '## ', '```', '| ', '"'),
    word: fc.stringMatching(/^[A-Zé机][a-z0-9,;é机]{0,12}$/),
    lineBreak: fc.constantFrom('\n', '\r\n', '\r', '\n \n'),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const text = lines.map(({ prefix, word, lineBreak }) => prefix + word + lineBreak).join('');
      const { rows } = parseChecklist({ text });
      return (
        rows.length === lines.length && lines.every(({ word }, index) => rows[index].text.endsWith(word))
      );
    }),
    PROPERTY_OPTIONS,
  );
});
