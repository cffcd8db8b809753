import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  type AccessibilityActionEvent,
  type AccessibilityProps,
  type FlatListProps,
} from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

import type { ScrollToEndListProps } from './use-scroll-to-end';

/**
 * `onPressIn` can run after a quick tap has ended. The list would then stay in a drag, and the next swipe would
 * move the row instead of scrolling. A long press is cancelled by the release, and this is its shortest delay.
 */
const DRAG_DELAY_MS = 10;

export interface RowPosition {
  index: number;
  isLast: boolean;
}

interface ReorderableRowsProps<Item>
  extends Pick<FlatListProps<Item>, 'ListHeaderComponent'>, ScrollToEndListProps<Item> {
  items: Item[];
  renderRow: (item: Item, position: RowPosition) => ReactElement;
  /** Must update `items` in the same render, or the dropped row jumps back. */
  onMove: (item: Item, toIndex: number) => void;
}

/** A virtualised list whose rows are dragged by their DragHandle. It includes the screen gutter. */
export function ReorderableRows<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
  listRef,
  ...listProps
}: ReorderableRowsProps<Item>): ReactElement {
  // The list's own pan also takes sideways swipes, which blocks swiping back on iOS.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-SPACING.sm, SPACING.sm]));
  return (
    <ReorderableList
      panGesture={panGesture}
      {...listProps}
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, { index, isLast: index === items.length - 1 })}
      onReorder={({ from, to }) => {
        const item = items[from];
        if (item) onMove(item, to);
      }}
      initialNumToRender={14}
      // Each mounted row holds several UI-thread reactions, and the default window mounts 21 screens of rows.
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

/** Hidden from screen readers, which reorder with the row's actions from `getRowActionProps`. */
export function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-hidden
      aria-label="Drag to reorder"
      tabIndex={-1}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        playHaptic('selection');
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />
    </Touchable>
  );
}

/** The screen reader's actions for a row: moving it by one, then `otherActions`, keyed by their labels. */
export function getRowActionProps(
  { index, isLast }: RowPosition,
  moveRow: (toIndex: number) => void,
  otherActions: Record<string, () => void> = {},
): AccessibilityProps {
  const actions: Record<string, () => void> = {
    ...(index > 0 && { 'Move up': () => moveRow(index - 1) }),
    ...(!isLast && { 'Move down': () => moveRow(index + 1) }),
    ...otherActions,
  };
  return {
    accessibilityActions: Object.keys(actions).map((label) => ({ name: label, label })),
    onAccessibilityAction: (event: AccessibilityActionEvent) => actions[event.nativeEvent.actionName]?.(),
  };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  handle: { width: 50, alignItems: 'center', justifyContent: 'center' },
});
