export const MAX_CAPTION_LENGTH = 500;

export const CAPTION_SHORTCUTS = ['Before', 'After', 'Label', 'Test result'] as const;

const SEPARATOR = ', ';

export function hasCaptionShortcut(caption: string, shortcut: string): boolean {
  return splitCaption(caption).includes(shortcut);
}

/** Appends `shortcut` to the typed text, or removes it when it is there: `Panel B` becomes `Panel B, After`. */
export function toggleCaptionShortcut(caption: string, shortcut: string): string {
  const parts = splitCaption(caption);
  const nextParts = parts.includes(shortcut)
    ? parts.filter((part) => part !== shortcut)
    : [...parts, shortcut];
  return nextParts.join(SEPARATOR);
}

function splitCaption(caption: string): string[] {
  return caption.trim().split(SEPARATOR).filter(Boolean);
}
