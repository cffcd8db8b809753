import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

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

  useEffect(() => {
    // A covered screen may have no layout to scroll in.
    if (!isFocused) return;
    const addedCapture = captures.length > knownCountRef.current ? captures.at(-1) : undefined;
    knownCountRef.current = captures.length;
    const index = addedCapture ? findCaptureRowIndex(rows, addedCapture.id) : -1;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [captures, rows, isFocused]);

  return listRef;
}
