export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

/** With fewer words, a restart cannot be told from a revision such as "to too" becoming "22". */
const MIN_RESTARTED_WORD_COUNT = 3;

/**
 * Joins a recogniser's results, in the order of their events, into one text. An interim result replaces the
 * interim result before it. Android and iOS 18 end each utterance with a final result. Older iOS versions
 * start the interim text again after a pause, with no final result. Some repeat everything at the end.
 */
export function joinTranscript(results: readonly RecognitionResult[]): string {
  let segments: string[] = [];
  let interimText = '';

  function commitSegment(text: string): void {
    if (text === '') return;
    segments = startsWithWords(text, segments.join(' ')) ? [text] : [...segments, text];
  }

  for (const result of results) {
    const text = result.text.trim();
    // A final result can be much shorter than its interim text, when it turns spoken digits into a number.
    if (!result.isFinal && text !== '' && isRestart(interimText, text)) commitSegment(interimText);
    interimText = text || interimText;
    if (result.isFinal) {
      commitSegment(interimText);
      interimText = '';
    }
  }
  commitSegment(interimText);
  return segments.join(' ');
}

/** A revision keeps most of the length of `previousText`. A new utterance starts much shorter. */
function isRestart(previousText: string, text: string): boolean {
  const previousWordCount = splitWords(previousText).length;
  return previousWordCount >= MIN_RESTARTED_WORD_COUNT && splitWords(text).length < previousWordCount / 2;
}

function startsWithWords(text: string, prefix: string): boolean {
  const words = splitWords(text);
  return splitWords(prefix).every((word, index) => word === words[index]);
}

/** Without case and punctuation, which a recogniser changes from one result to the next. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s.,;:!?]+/)
    .filter((word) => word !== '');
}
