import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectLocale } from '@/lib/device/select-locale';

const LOCALES = ['de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US', 'sv-SE', 'zh-CN', 'zh-TW'];

for (const [languageTag, expectedLocale] of [
  ['en-GB', 'en-GB'],
  ['zh-Hant-TW', 'zh-TW'],
  ['de-US', 'de-DE'],
  ['en-DE', 'en-US'],
  ['sv', 'sv-SE'],
  ['is-IS', undefined],
] as const) {
  test(`selectLocale gives ${expectedLocale} for ${languageTag}`, () => {
    assert.equal(selectLocale(languageTag, LOCALES), expectedLocale);
  });
}
