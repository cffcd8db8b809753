import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatAge, formatDuration, formatTime, formatUtcOffset } from '@/lib/time/format-time';

test('formatTime shows the time at the offset of the capture', () => {
  assert.equal(formatTime('2027-01-08T09:00:00.000-06:00'), '9:00 AM');
});

test('formatUtcOffset names whole, fractional and zero offsets', () => {
  const timestamps = ['-08:00', '+05:30', '+00:00', 'Z'].map((offset) => `2027-01-08T09:00:00.000${offset}`);

  assert.deepEqual(timestamps.map(formatUtcOffset), ['UTC−8', 'UTC+5:30', 'UTC', 'UTC']);
});

for (const [dateTime, expectedLabel] of [
  ['2027-01-08T14:00:20', 'Just now'],
  ['2027-01-08T13:56:00', '4 min ago'],
  ['2027-01-08T08:02:00', '8:02 AM'],
  ['2027-01-07T23:00:00', 'Yesterday'],
  ['2027-01-05T10:00:00', 'Jan 5'],
  ['2026-12-30T10:00:00', 'Dec 30, 2026'],
]) {
  test(`formatAge shows ${dateTime} as "${expectedLabel}" at 2 PM on January 8`, () => {
    assert.equal(formatAge(`${dateTime}.000-08:00`, '2027-01-08T14:00:00.000-08:00'), expectedLabel);
  });
}

test('formatDuration rounds down to whole seconds', () => {
  assert.deepEqual([14_900, 600_000].map(formatDuration), ['0:14', '10:00']);
});
