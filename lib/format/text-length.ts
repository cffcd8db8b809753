import { formatInteger } from './format-count';

export function formatMaxLengthMessage(maxLength: number): string {
  return `Use ${formatInteger(maxLength)} characters or fewer.`;
}

/** The message for text that is too long once trimmed, or undefined. */
export function validateTextLength(text: string, maxLength: number): string | undefined {
  return text.trim().length > maxLength ? formatMaxLengthMessage(maxLength) : undefined;
}
