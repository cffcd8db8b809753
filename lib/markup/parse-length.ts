import type { UnitSystem } from '@/lib/storage/schemas/markup';

import { INCHES_PER_FOOT, METERS_PER_INCH } from './lengths';

interface ParsedLength {
  lengthMeters: number;
  unitSystem: UnitSystem;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)*|[.,]\d+`;
const METRIC_PATTERN = new RegExp(String.raw`^(${NUMBER}) ?(mm|cm|m)$`);
const UNITLESS_PATTERN = new RegExp(`^(?:${NUMBER})$`);
/** Feet, inches, and a fraction of an inch, each optional. */
const IMPERIAL_PATTERN = new RegExp(
  String.raw`^(?:(${NUMBER}) ?'[ ,-]*)?(?:(${NUMBER})(?![\d/])[ -]*)?(?:(\d+)/(\d+) ?)?("?)$`,
);
const SPACED_THOUSANDS_PATTERN = /^(\d{1,3}) (\d{3})(?!\d)/;
const METERS_PER_METRIC_UNIT: Record<string, number> = { mm: 0.001, cm: 0.01, m: 1 };

/** iOS types curly quotes for ' and ". */
const UNIT_SPELLINGS: [RegExp, string][] = [
  [/(feet|foot|ft)\b\.?|ft(?=\d)|[’‘′´`]/g, "'"],
  [/(inches|inch|in)\b\.?|''|[”“″]/g, '"'],
  [/millimet(er|re)s?/, 'mm'],
  [/centimet(er|re)s?/, 'cm'],
  [/met(er|re)s?/, 'm'],
];

/**
 * Reads a positive length such as `12'6"`, `12 ft 6 in`, `3,8 m` or `3800 mm`. A number without a unit is in
 * feet or metres, by `defaultUnitSystem`. Returns undefined for anything else.
 */
export function parseLength(text: string, defaultUnitSystem: UnitSystem): ParsedLength | undefined {
  const normalizedText = UNIT_SPELLINGS.reduce(
    (result, [pattern, unit]) => result.replace(pattern, unit),
    text.trim().toLowerCase().replace(/\s+/g, ' ').replace(SPACED_THOUSANDS_PATTERN, '$1$2'),
  );
  const defaultUnit = defaultUnitSystem === 'imperial' ? "'" : 'm';
  const textWithUnit = UNITLESS_PATTERN.test(normalizedText) ? normalizedText + defaultUnit : normalizedText;
  const length = parseMetricLength(textWithUnit) ?? parseImperialLength(textWithUnit);
  return length && length.lengthMeters > 0 && Number.isFinite(length.lengthMeters) ? length : undefined;
}

function parseMetricLength(text: string): ParsedLength | undefined {
  const [, digits, unit = ''] = METRIC_PATTERN.exec(text) ?? [];
  const metersPerUnit = METERS_PER_METRIC_UNIT[unit];
  if (digits === undefined || metersPerUnit === undefined) return undefined;
  // Nobody measures a plan in thousandths of a millimetre, so 3,800 mm and 3.800 mm are both 3800.
  const value = parseNumber(digits, unit === 'mm' ? /^\d{1,3}([.,]\d{3})+$/ : undefined);
  return { lengthMeters: value * metersPerUnit, unitSystem: 'metric' };
}

function parseImperialLength(text: string): ParsedLength | undefined {
  const match = IMPERIAL_PATTERN.exec(text);
  if (!match) return undefined;
  const [, feet, inches = '0', numerator = '0', denominator = '1', inchMark] = match;
  if (feet === undefined && inchMark === '') return undefined;
  const totalInches =
    parseNumber(feet ?? '0', /^\d{1,3}(,\d{3})+$/) * INCHES_PER_FOOT +
    parseNumber(inches) +
    Number(numerator) / Number(denominator);
  return { lengthMeters: totalInches * METERS_PER_INCH, unitSystem: 'imperial' };
}

/** A comma is a decimal separator, unless `digits` match `thousandsPattern`. NaN when unreadable. */
function parseNumber(digits: string, thousandsPattern?: RegExp): number {
  return Number(thousandsPattern?.test(digits) ? digits.replace(/[.,]/g, '') : digits.replace(',', '.'));
}
