/** Keeps each number on the line of the word after it, as in `1.9 MB` and `9:00 AM`. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (?=\w)/g, '$1\u00A0');
}
