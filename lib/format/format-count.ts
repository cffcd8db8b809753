/** `1 photo`, `1,200 photos` */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** `5,000`. Hermes makes a slow native call for each `toLocaleString`, which list rows cannot afford. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
