import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { DURATION_MS } from '@/constants/theme';
import type { Capture } from '@/lib/storage/schemas/capture';
import { findCaptureRowIndex, type TimelineRow } from '@/lib/timeline/timeline-rows';

/**
 * Returns a ref for the list, which then scrolls to each added capture. That is not always the end: a library
 * photo lands at the time it was taken.
 */
export function useRevealAddedCapture(
  captures: readonly Capture[],
  rows: readonly TimelineRow[],
): RefObject<FlashListRef<TimelineRow> | null> {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const knownCountRef = useRef(captures.length);
  const isFocused = useIsFocused();
  const captureCount = captures.length;

  const revealLastCapture = useEffectEvent(() => {
    const capture = captures.at(-1);
    const index = capture ? findCaptureRowIndex(rows, capture.id) : -1;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  useEffect(() => {
    if (!isFocused) return;
    const hasAddedCapture = captureCount > knownCountRef.current;
    knownCountRef.current = captureCount;
    if (!hasAddedCapture) return;
    // Waits for the covering screen or sheet to leave, so that the scroll can be seen.
    const timeout = setTimeout(() => revealLastCapture(), DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [captureCount, isFocused]);

  return listRef;
}
