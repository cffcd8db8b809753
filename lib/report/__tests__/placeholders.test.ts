import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';

import { createPlaceholderUri, findPlaceholders } from '@/lib/report/placeholders';

async function embedPlaceholders(imageIndexes) {
  const pdf = await PDFDocument.create();
  for (const index of imageIndexes) await pdf.embedPng(createPlaceholderUri(index));
  await pdf.flush();
  return pdf;
}

test('1,000 placeholders are all different', () => {
  const uris = Array.from({ length: 1000 }, (_, index) => createPlaceholderUri(index));

  assert.equal(new Set(uris).size, 1000);
});

test('findPlaceholders matches by size, whatever the order of the objects', async () => {
  const imagesByRef = findPlaceholders(await embedPlaceholders([1, 0]), ['first', 'second']);

  const entries = [...imagesByRef].sort(([first], [second]) => first.objectNumber - second.objectNumber);
  assert.deepEqual(
    entries.map(([, image]) => image),
    ['second', 'first'],
  );
});

test('findPlaceholders is undefined when a placeholder is missing', async () => {
  assert.equal(findPlaceholders(await embedPlaceholders([0]), ['first', 'second']), undefined);
});

test('findPlaceholders is undefined when a placeholder occurs twice', async () => {
  assert.equal(findPlaceholders(await embedPlaceholders([0, 0]), ['first']), undefined);
});
