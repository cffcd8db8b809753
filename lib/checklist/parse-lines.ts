import { normalizeTaskText } from '@/lib/tasks/task-text';

import type { ParsedRow } from './checklist';
import { stripPrefixes } from './strip-prefixes';

const CODE_FENCE = /^(?:```[^`]*|~~~[^~]*)$/;
export const HEADING_MARKER = /^#{1,6} /;
/** Also the line under the header of a Markdown table. */
const RULE = /^[-*_=|: ]{3,}$/;
const UNDERLINE = /^(?:={3,}|-{3,}|\|[-|: ]+)$/;
const BOLD_OR_CODE = /\*\*([^*]+)\*\*|`([^`]+)`/g;

/** Plain text or Markdown, with `\n` line breaks. Each non-empty line gives exactly one row. */
export function parseLines(text: string): ParsedRow[] {
  const lines = text.split('\n').map(normalizeTaskText);
  const rows: ParsedRow[] = [];
  let isInCodeBlock = false;
  lines.forEach((line, index) => {
    if (line === '') return;
    const isFence = CODE_FENCE.test(line);
    if (isFence) isInCodeBlock = !isInCodeBlock;
    if (isFence || isInCodeBlock) rows.push({ text: line, kind: 'code' });
    else rows.push(parseLine(line, !lines[index - 1] && UNDERLINE.test(lines[index + 1] ?? '')));
  });
  return rows;
}

/** `isUnderlined` is true for the first line of a paragraph when a rule follows it directly. */
function parseLine(line: string, isUnderlined: boolean): ParsedRow {
  if (RULE.test(line)) return { text: line, kind: 'rule' };
  const plainLine = removeInlineMarkup(line);
  if (HEADING_MARKER.test(plainLine)) return { text: plainLine.replace(HEADING_MARKER, ''), kind: 'heading' };
  const row = stripPrefixes(plainLine);
  return isUnderlined && row.text === plainLine ? { text: plainLine, kind: 'heading' } : row;
}

function removeInlineMarkup(line: string): string {
  const isTableRow = line.startsWith('|') && line.endsWith('|');
  const cells = isTableRow ? line.split('|') : [line];
  const plainCells = cells.map((cell) => normalizeTaskText(cell.replace(BOLD_OR_CODE, '$1$2')));
  return plainCells.filter(Boolean).join(', ') || line;
}
