import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';

import { streamPdf } from '@/lib/report/stream-pdf';

// pdf-lib and pdf.js both repair a wrong cross-reference table without saying so.
test('each cross-reference entry is the offset of its object', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Small object');
  for (const byteCount of [40_000, 40_000, 200_000])
    pdf.context.register(pdf.context.stream(new Uint8Array(byteCount)));
  const chunks = [];

  await streamPdf(pdf, { write: async (bytes) => void chunks.push(bytes) }, async (_ref, object) => object);

  const file = Buffer.concat(chunks).toString('latin1');
  const table = file.slice(Number(/startxref\n(\d+)/.exec(file)[1]));
  const objectNumbers = [...table.matchAll(/^(\d{10}) 00000 n/gm)].map(([, offset]) =>
    Number(/^(\d+) 0 obj/.exec(file.slice(Number(offset)))?.[1]),
  );
  assert.match(table, /^xref/);
  assert.deepEqual(
    objectNumbers,
    pdf.context.enumerateIndirectObjects().map(([ref]) => ref.objectNumber),
  );
});
