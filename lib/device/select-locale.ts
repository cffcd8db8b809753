/**
 * The recogniser's locale that is closest to the phone's `languageTag`, or undefined when none has its
 * language. A phone can combine any language with any region, such as `en-DE`.
 */
export function selectLocale(languageTag: string, locales: readonly string[]): string | undefined {
  const [language = '', ...subtags] = languageTag.split('-');
  // The phone's region, then the language's own (`de-DE`, `fr-FR`), then `en-US` for English.
  const regions = [subtags.at(-1), language.toUpperCase(), 'US'];
  const preferredLocale = regions
    .map((region) => `${language}-${region}`)
    .find((locale) => locales.includes(locale));
  return preferredLocale ?? locales.find((locale) => locale.startsWith(`${language}-`));
}
