import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { layOutText, measureText } from '@/lib/markup/text-layout';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'Inter Bold',
);

for (const text of ['Moved 3 ft: duct in the way', 'CAM-01', 'Câble à déplacer', 'WWW mmm 84 ft 6 in']) {
  test(`measureText is within 3% of the bundled font for "${text}"`, () => {
    const context = createCanvas(1, 1).getContext('2d');
    context.font = '100px "Inter Bold"';

    const ratio = measureText(text, 100) / context.measureText(text).width;

    assert.ok(Math.abs(ratio - 1) < 0.03, `ratio is ${ratio}`);
  });
}

for (const text of ['배선', 'ケーブル']) {
  test(`measureText counts one em for each character of "${text}"`, () => {
    assert.equal(measureText(text, 10), 10 * text.length);
  });
}

test('layOutText keeps typed line breaks', () => {
  assert.deepEqual(layOutText('Rack A\n\nRack B').lines, ['Rack A', '', 'Rack B']);
});

test('layOutText wraps a long line between words', () => {
  assert.deepEqual(layOutText('Outlet moved to the east wall because of the duct').lines, [
    'Outlet moved to the east wall',
    'because of the duct',
  ]);
});

test('layOutText breaks a word that is wider than a line, and loses none of it', () => {
  const word = '配线架'.repeat(12);

  const { lines } = layOutText(word);

  assert.equal(lines.length, 3);
  assert.equal(lines.join(''), word);
});
