import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatBytes } from '@/lib/format/format-bytes';
import { formatCount } from '@/lib/format/format-count';
import { joinFirstItems } from '@/lib/format/join-first-items';

test('formatBytes uses the largest unit that stays under 1,000', () => {
  const byteCounts = [0, 300, 999_999, 6_240_000, 412_400_000, 1_400_000_000];

  assert.deepEqual(byteCounts.map(formatBytes), ['0 KB', '1 KB', '1 MB', '6.2 MB', '412 MB', '1.4 GB']);
});

test('formatCount uses the singular only for 1', () => {
  assert.deepEqual(
    [0, 1, 1200].map((count) => formatCount(count, 'photo')),
    ['0 photos', '1 photo', '1,200 photos'],
  );
});

test('joinFirstItems counts only the items past maxItemCount', () => {
  assert.deepEqual(
    [2, 3].map((maxItemCount) => joinFirstItems(['A', 'B', 'C'], maxItemCount)),
    ['A, B and 1 more', 'A, B, C'],
  );
});
