import { INK_COLORS, PAGE_COLOR } from '@/constants/theme';
import type { InkColor } from '@/lib/storage/schemas/markup';

export const INK_COLOR_NAMES: Record<InkColor, string> = {
  [INK_COLORS.red]: 'Red',
  [INK_COLORS.amber]: 'Amber',
  [INK_COLORS.green]: 'Green',
  [INK_COLORS.blue]: 'Blue',
  [INK_COLORS.purple]: 'Purple',
  [INK_COLORS.black]: 'Black',
};

// Amber against white has a contrast of only 2.1:1, so black replaces one of the two in text.

export function getTextColorOnInk(color: InkColor): string {
  return color === INK_COLORS.amber ? INK_COLORS.black : PAGE_COLOR;
}

export function getTextColorOnPage(color: InkColor): string {
  return color === INK_COLORS.amber ? INK_COLORS.black : color;
}
