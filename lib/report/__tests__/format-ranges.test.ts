import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatNumberRanges, listLabelRanges } from '@/lib/report/format-ranges';

test('formatNumberRanges joins consecutive numbers', () => {
  assert.equal(formatNumberRanges([1, 2, 3, 5, 8, 9]), '1–3, 5, 8–9');
});

for (const [labels, expectedText] of [
  [['D-03', 'D-01', 'D-02', 'D-05'], 'D-01 to D-03, D-05'],
  [['D-100', 'D-99', 'D-98'], 'D-98 to D-100'],
  [['D-01', 'D-02'], 'D-01, D-02'],
  [['2B-09', '2A-07', '2A-08'], '2A-07, 2A-08, 2B-09'],
  [['D-01', 'D-01', 'D-02'], 'D-01, D-01, D-02'],
  [['Lobby', 'Dock'], 'Dock, Lobby'],
]) {
  test(`listLabelRanges gives "${expectedText}"`, () => {
    assert.equal(listLabelRanges(labels).join(', '), expectedText);
  });
}
