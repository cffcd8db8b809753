import type { ParsedRow } from './checklist';

const CHECKBOX = /\[ ?[xX✓✔]? ?\]|[☐☑☒□✅]\ufe0f?/;
/** Word pastes its bullets as U+F0A7 and U+F0B7. */
const BULLET = /[•◦▪■●○‣·✓✔\uf0a7\uf0b7]\ufe0f?/;
/** Not the sign of `-48 V`, the start of `*72` or `**bold**`, or part of `--force`. */
const DASH = /[-*–—](?![\d.*-])|\+(?= )/;
/** `1.`, `1.2.`, `1)` or `(1)`, but not the start of `2.4 GHz` or `3.x firmware`. */
const NUMBER = /\d{1,6}(?:\.\d{1,2}){0,2}(?:\.(?![\da-z])|\))|\(\d{1,6}\)/;

/** Sticky, so that a line of any number of stacked prefixes is read in one pass. */
const PREFIX = new RegExp(`(?:(${CHECKBOX.source})|${BULLET.source}|${DASH.source}|${NUMBER.source}) ?`, 'y');

/** `line` is normalised and not empty. A line that holds only prefixes is kept whole, as a rule. */
export function stripPrefixes(line: string): ParsedRow {
  let textIndex = 0;
  let hasCheckbox = false;
  PREFIX.lastIndex = 0;
  for (let match = PREFIX.exec(line); match; match = PREFIX.exec(line)) {
    textIndex = PREFIX.lastIndex;
    hasCheckbox ||= match[1] !== undefined;
  }
  if (textIndex === line.length) return { text: line, kind: 'rule' };
  return { text: line.slice(textIndex), kind: hasCheckbox ? 'checkbox' : 'task' };
}
