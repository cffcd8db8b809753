import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TONES } from '@/components/ui/tones';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const SURFACE_TEXTS = ['onSurface', 'onSurfaceVariant', 'onPrimaryContainer', 'success', 'warning', 'error'];
const TEXT_PAIRS = [
  { foreground: 'onPrimary', background: 'primary' },
  ...Object.values(TONES).filter(({ background }) => !SURFACES.includes(background)),
  ...SURFACES.flatMap((background) => SURFACE_TEXTS.map((foreground) => ({ foreground, background }))),
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [themeName, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  test(`every text pair of the ${themeName} theme has a contrast of ${MIN_TEXT_CONTRAST}`, () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    assert.deepEqual(failingPairs, []);
  });
}
