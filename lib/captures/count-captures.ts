import { formatCount } from '@/lib/format/format-count';
import type { Capture } from '@/lib/storage/schemas/capture';

const CAPTURE_NOUNS = { photo: 'photo', voice: 'note', text: 'note', markup: 'markup' } as const;

export interface CaptureCounts {
  photoCount: number;
  /** Voice notes and typed notes. */
  noteCount: number;
  markupCount: number;
}

export function countCaptures(captures: readonly Capture[]): CaptureCounts {
  const photoCount = captures.filter((capture) => capture.type === 'photo').length;
  const markupCount = captures.filter((capture) => capture.type === 'markup').length;
  return { photoCount, noteCount: captures.length - photoCount - markupCount, markupCount };
}

/** `['9 photos', '1 note']`, without the kinds that have no capture. */
export function formatCaptureCounts({ photoCount, noteCount, markupCount }: CaptureCounts): string[] {
  return [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    noteCount > 0 && formatCount(noteCount, 'note'),
    markupCount > 0 && formatCount(markupCount, 'markup'),
  ].filter((label) => label !== false);
}

/** The key of General is undefined. A work item without captures has no entry. */
export function groupCapturesByWorkItem(captures: readonly Capture[]): Map<string | undefined, Capture[]> {
  const groups = new Map<string | undefined, Capture[]>();
  for (const capture of captures) {
    const group = groups.get(capture.workItemId);
    if (group) group.push(capture);
    else groups.set(capture.workItemId, [capture]);
  }
  return groups;
}

/** `photo`, `note`, `3 photos`, or `5 items` for a mixture. */
export function describeCaptures(captures: readonly Capture[]): string {
  const [noun = 'item', ...otherNouns] = new Set(captures.map((capture) => CAPTURE_NOUNS[capture.type]));
  if (captures.length === 1) return noun;
  return formatCount(captures.length, otherNouns.length === 0 ? noun : 'item');
}
