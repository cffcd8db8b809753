import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatLength } from '@/lib/markup/lengths';
import { parseLength } from '@/lib/markup/parse-length';

const READABLE_LENGTHS = [
  [`12'6"`, 3.81, 'imperial'],
  [`12’6”`, 3.81, 'imperial'],
  [`12'-6"`, 3.81, 'imperial'],
  [`12' 6`, 3.81, 'imperial'],
  [`12'6''`, 3.81, 'imperial'],
  ['12 ft 6 in', 3.81, 'imperial'],
  ['12ft6in', 3.81, 'imperial'],
  ['12 Feet, 6 Inches', 3.81, 'imperial'],
  ['12.5 ft.', 3.81, 'imperial'],
  ['150 in', 3.81, 'imperial'],
  [`12' 6 1/2"`, 3.8227, 'imperial'],
  [`3/4"`, 0.019, 'imperial'],
  ['1,200 ft', 365.76, 'imperial'],
  ['3,8 m', 3.8, 'metric'],
  [' 3.8M ', 3.8, 'metric'],
  ['3,800 m', 3.8, 'metric'],
  ['3.8 metres', 3.8, 'metric'],
  ['380 cm', 3.8, 'metric'],
  ['3800 mm', 3.8, 'metric'],
  ['3,800 mm', 3.8, 'metric'],
  ['3 800 mm', 3.8, 'metric'],
] as const;

for (const [text, expectedMeters, expectedUnitSystem] of READABLE_LENGTHS) {
  test(`parseLength reads ${text}`, () => {
    const length = parseLength(text, 'metric');

    assert.ok(
      Math.abs(length.lengthMeters - expectedMeters) < 0.0001,
      `lengthMeters is ${length.lengthMeters}`,
    );
    assert.equal(length.unitSystem, expectedUnitSystem);
  });
}

for (const text of [
  '',
  'long',
  '0',
  '0 m',
  '-3 m',
  '1.2.3',
  '12 6',
  '3 m 5 ft',
  `1/0"`,
  '"',
  '1:100',
  '1e3',
  '5 km',
]) {
  test(`parseLength refuses "${text}"`, () => {
    assert.equal(parseLength(text, 'imperial'), undefined);
  });
}

test('a number alone is in feet where imperial is the default', () => {
  assert.equal(formatLength(parseLength('12.5', 'imperial').lengthMeters, 'imperial'), '12 ft 6 in');
});

test('a number alone is in metres where metric is the default', () => {
  assert.deepEqual(parseLength('12.5', 'metric'), { lengthMeters: 12.5, unitSystem: 'metric' });
});

test('formatLength carries twelve rounded inches into a foot', () => {
  assert.equal(formatLength(3.655, 'imperial'), '12 ft');
});

test('formatLength rounds a metric length to a centimetre', () => {
  assert.equal(formatLength(25.756, 'metric'), '25.76 m');
});
