import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildJobRecord } from '@/dev/record-builders';
import { getDeliverableFileName } from '@/lib/deliverables/deliverable-file-name';

function getFileName(job) {
  return getDeliverableFileName(buildJobRecord({ job }).job);
}

for (const [job, expectedName] of [
  [{ workOrderNo: '48213', customerName: 'Harbor Dental' }, 'WO-48213 Harbor Dental.pdf'],
  [{ workOrderNo: 'WO-48213' }, 'WO-48213.pdf'],
  [{ customerName: 'O’Neil & Sons, Inc.', title: 'Dock' }, 'ONeil & Sons Inc - Dock.pdf'],
  [{ customerName: 'Harbor Dental', title: '🔧' }, 'Harbor Dental.pdf'],
  [{ title: 'Lobby camera' }, 'Lobby camera.pdf'],
  [{ title: '../../IDF 2/3: rack 🔧' }, 'IDF 2 3 rack.pdf'],
  [{ title: '機房 Café' }, '機房 Café.pdf'],
  [{ title: '🔧' }, 'Closeout report.pdf'],
]) {
  test(`the file name of ${JSON.stringify(job)} is ${expectedName}`, () => {
    assert.equal(getFileName(job), expectedName);
  });
}

test('any customer name gives one path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), (customerName) => {
      const fileName = getFileName({ customerName });
      assert.match(fileName, /^[^./\\:*?"<>|#%]+\.pdf$/);
      assert.ok(Buffer.byteLength(fileName) <= 255);
    }),
    { seed: 1 },
  );
});
