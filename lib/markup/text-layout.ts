import type { Size } from '@/lib/geometry/types';

export const TEXT_FONT_SIZE = 14;
export const TEXT_LINE_HEIGHT = 18;
export const TEXT_PADDING = { horizontal: 8, vertical: 5 };
const MAX_LINE_WIDTH = 220;

/** The advance widths of Inter Bold in hundredths of an em, for the code points from space to tilde. */
const ASCII_WIDTHS = [
  24, 34, 55, 65, 65, 102, 67, 34, 38, 38, 56, 68, 33, 47, 33, 39, 67, 43, 63, 65, 68, 62, 65, 58, 65, 65, 33,
  34, 68, 68, 68, 56, 102, 75, 66, 74, 72, 61, 59, 75, 75, 28, 58, 72, 57, 93, 76, 77, 65, 78, 66, 65, 67, 73,
  75, 104, 74, 73, 66, 38, 39, 38, 49, 48, 37, 58, 63, 59, 63, 60, 40, 63, 62, 27, 27, 58, 27, 91, 62, 61, 63,
  63, 41, 56, 37, 62, 60, 85, 58, 60, 57, 47, 37, 47, 68,
];
const FIRST_ASCII_CODE_POINT = 0x20;

/** Combining accents, joiners and variation selectors. */
const ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u200b-\u200d]|\ufe0f/;
const QUOTE_PATTERN = /[‘’“”°]/;
/** Dashes, symbols, CJK and emoji start here. The system font that draws most of them is about 1 em wide. */
const FIRST_WIDE_CODE_POINT = 0x2010;
const FIRST_EMOJI_CODE_POINT = 0x1f000;

interface TextLayout extends Size {
  lines: string[];
}

/** React Native cannot measure text synchronously, and bounds and hit testing need the width at once. */
export function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return (width * fontSize) / 100;
}

function getCharacterWidth(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  const asciiWidth = ASCII_WIDTHS[codePoint - FIRST_ASCII_CODE_POINT];
  if (asciiWidth !== undefined) return asciiWidth;
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  if (QUOTE_PATTERN.test(character)) return 45;
  if (codePoint >= FIRST_EMOJI_CODE_POINT) return 130;
  if (codePoint >= FIRST_WIDE_CODE_POINT) return 100;
  // An accented letter is as wide as its base letter.
  return ASCII_WIDTHS[character.normalize('NFD').charCodeAt(0) - FIRST_ASCII_CODE_POINT] ?? 72;
}

/** The wrapped lines of a text annotation and the size of its box, before the annotation's scale. */
export function layOutText(text: string): TextLayout {
  const lines = text.split(/\r?\n/).flatMap(wrapParagraph);
  return {
    lines,
    width: Math.max(...lines.map(measureLine)) + 2 * TEXT_PADDING.horizontal,
    height: lines.length * TEXT_LINE_HEIGHT + 2 * TEXT_PADDING.vertical,
  };
}

function measureLine(line: string): number {
  return measureText(line, TEXT_FONT_SIZE);
}

function wrapParagraph(paragraph: string): string[] {
  const words = paragraph.trim().split(/\s+/);
  const fittingWords = words.flatMap((word) => joinIntoLines([...word], ''));
  return joinIntoLines(fittingWords, ' ');
}

function joinIntoLines(parts: readonly string[], separator: string): string[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const extendedLine = line === '' ? part : line + separator + part;
    const isOverflowing = line !== '' && measureLine(extendedLine) > MAX_LINE_WIDTH;
    if (isOverflowing) lines.push(line);
    line = isOverflowing ? part : extendedLine;
  }
  return [...lines, line];
}
