import { useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** Long enough for the list to lay out the rows that the previous step mounted. */
const STEP_INTERVAL_MS = 50;

export type ScrollToEndListProps<Item> = Pick<
  FlatListProps<Item>,
  'onScrollToIndexFailed' | 'onScrollBeginDrag'
> & { listRef?: RefObject<FlatList<Item> | null> };

interface ScrollToEnd<Item> {
  scrollToEnd: () => void;
  listProps: ScrollToEndListProps<Item>;
}

/**
 * A FlatList with rows of different heights cannot scroll past its last measured row. This scrolls in steps
 * until the last row is measured, the user drags the list, or the list unmounts.
 */
export function useScrollToEnd<Item>(): ScrollToEnd<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelStep(): void {
    clearTimeout(timeoutRef.current);
  }

  function scheduleStep(): void {
    cancelStep();
    timeoutRef.current = setTimeout(() => {
      const itemCount = listRef.current?.props.data?.length ?? 0;
      if (itemCount > 0) listRef.current?.scrollToIndex({ index: itemCount - 1 });
    }, STEP_INTERVAL_MS);
  }

  return {
    scrollToEnd: scheduleStep,
    listProps: {
      listRef,
      onScrollBeginDrag: cancelStep,
      onScrollToIndexFailed: () => {
        listRef.current?.scrollToEnd({ animated: false });
        scheduleStep();
      },
    },
  };
}
