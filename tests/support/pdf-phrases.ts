import { uniteRects } from '@/lib/geometry/rects';

const MAX_WORD_GAP_PT = 6;

/** The page's text as phrases without spaces. Some fonts print each word as several runs. */
export function listPhrases({ textRuns }) {
  const phrases = [];
  for (const { text, bounds } of textRuns) {
    const previous = phrases.at(-1);
    const isContinuation =
      previous !== undefined &&
      Math.abs(bounds.y - previous.bounds.y) < 1 &&
      bounds.x - previous.bounds.x - previous.bounds.width < MAX_WORD_GAP_PT;
    if (isContinuation) {
      previous.text += text.replaceAll(' ', '');
      previous.bounds = uniteRects([previous.bounds, bounds]);
    } else {
      phrases.push({ text: text.replaceAll(' ', ''), bounds });
    }
  }
  return phrases;
}
