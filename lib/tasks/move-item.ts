/** Returns `items` itself when no item has `id`. `toIndex` is clamped to the list. */
export function moveItem<Item extends { id: string }>(items: Item[], id: string, toIndex: number): Item[] {
  const movedItem = items.find((item) => item.id === id);
  if (!movedItem) return items;
  const otherItems = items.filter((item) => item !== movedItem);
  return insertItem(otherItems, movedItem, toIndex);
}

export function insertItem<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  const clampedIndex = Math.max(index, 0);
  return [...items.slice(0, clampedIndex), item, ...items.slice(clampedIndex)];
}
