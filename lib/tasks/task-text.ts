const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f\u200b]+/g;

/** A task is one line: each run of whitespace or control characters becomes one space. */
export function normalizeTaskText(text: string): string {
  return text.replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}
