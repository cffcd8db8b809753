/** Two consecutive labels are shorter as a list than as a range. */
const MIN_LABEL_RANGE_LENGTH = 3;

interface ParsedLabel {
  label: string;
  prefix: string;
  /** NaN for a label that does not end in digits. */
  number: number;
}

/** `1–9, 12`, from ascending numbers. */
export function formatNumberRanges(numbers: readonly number[]): string {
  return splitIntoRuns(numbers, (previous, next) => next === previous + 1)
    .map((run) => (run.length === 1 ? String(run[0]) : `${run[0]}–${run.at(-1)}`))
    .join(', ');
}

/** `['D-01 to D-07', 'D-09']`, from labels in any order. */
export function listLabelRanges(labels: readonly string[]): string[] {
  const parsedLabels = labels.map(parseLabel).sort(compareParsedLabels);
  return splitIntoRuns(
    parsedLabels,
    (previous, next) => next.prefix === previous.prefix && next.number === previous.number + 1,
  )
    .map((run) => run.map(({ label }) => label))
    .flatMap((run) => (run.length < MIN_LABEL_RANGE_LENGTH ? run : [`${run[0]} to ${run.at(-1)}`]));
}

/** Orders `D-9` before `D-10`. */
export function compareLabels(first: string, second: string): number {
  return compareParsedLabels(parseLabel(first), parseLabel(second));
}

function parseLabel(label: string): ParsedLabel {
  const prefix = label.replace(/\d+$/, '');
  return { label, prefix, number: Number.parseInt(label.slice(prefix.length), 10) };
}

function compareParsedLabels(first: ParsedLabel, second: ParsedLabel): number {
  if (first.prefix !== second.prefix) return first.prefix < second.prefix ? -1 : 1;
  return (first.number || 0) - (second.number || 0);
}

function splitIntoRuns<Item>(
  items: readonly Item[],
  isConsecutive: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    if (previous !== undefined && isConsecutive(previous, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
