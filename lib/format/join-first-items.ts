import { formatInteger } from './format-count';

/** `D-01, D-02 and 3 more`, naming at most `maxItemCount` items. */
export function joinFirstItems(items: readonly string[], maxItemCount: number): string {
  const joinedItems = items.slice(0, maxItemCount).join(', ');
  const omittedCount = items.length - maxItemCount;
  return omittedCount > 0 ? `${joinedItems} and ${formatInteger(omittedCount)} more` : joinedItems;
}
