import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Chip } from '@/components/ui/chip';
import { RoundButton } from '@/components/ui/round-button';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { formatInteger } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { formatDay } from '@/lib/time/format-time';

interface DayToolbarProps {
  /** A time on the day that is at the top of the list. */
  timestamp: string;
  /** The work item of the card at the top, once the card's own heading has scrolled away. */
  groupLabel: string | undefined;
  hasCaptures: boolean;
  /** The name of the work item that the list is filtered to. */
  filterLabel: string | undefined;
  onFilter: () => void;
  onClearFilter: () => void;
  onSelect: () => void;
}

/** The heading of the day in view, which stays in place while the list scrolls, with Filter and Select. */
export function DayToolbar({
  timestamp,
  groupLabel,
  hasCaptures,
  filterLabel,
  onFilter,
  onClearFilter,
  onSelect,
}: DayToolbarProps): ReactElement {
  const currentTimestamp = useCurrentTimestamp();
  return (
    <View style={styles.toolbar}>
      <Typography
        variant="sectionLabel"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        numberOfLines={filterLabel === undefined ? 2 : 1}
        style={styles.day}
      >
        {joinDetails([formatDay(timestamp, currentTimestamp), groupLabel])}
      </Typography>
      {filterLabel !== undefined && (
        <Chip
          isSelected
          label={filterLabel}
          accessibilityLabel={`Clear filter ${filterLabel}`}
          trailingIcon="close"
          onPress={onClearFilter}
          style={styles.filterChip}
        />
      )}
      {hasCaptures && filterLabel === undefined && (
        <ActionButton
          label="Filter"
          accessibilityLabel="Filter by work item"
          icon="filter-variant"
          variant="text"
          size="compact"
          onPress={onFilter}
        />
      )}
      {hasCaptures && <ActionButton label="Select" variant="text" size="compact" onPress={onSelect} />}
    </View>
  );
}

interface SelectionToolbarProps {
  selectedCount: number;
  onMove: () => void;
  onDelete: () => void;
  onCancel: () => void;
}

export function SelectionToolbar({
  selectedCount,
  onMove,
  onDelete,
  onCancel,
}: SelectionToolbarProps): ReactElement {
  const isEmpty = selectedCount === 0;
  return (
    <View style={[styles.toolbar, styles.selectionToolbar]}>
      <RoundButton icon="close" accessibilityLabel="Cancel selection" onPress={onCancel} />
      <Typography
        aria-live="polite"
        weight="semibold"
        isTabular
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.count}
      >
        {formatInteger(selectedCount)} selected
      </Typography>
      <ActionButton
        label="Move"
        accessibilityLabel="Move selected"
        variant="tonal"
        size="compact"
        isDisabled={isEmpty}
        onPress={onMove}
      />
      <RoundButton
        icon="trash-can-outline"
        accessibilityLabel="Delete selected"
        color="error"
        background="errorContainer"
        isDisabled={isEmpty}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  selectionToolbar: { gap: SPACING.sm },
  day: { flex: 1, minWidth: 80 },
  filterChip: { flexShrink: 1 },
  count: { flex: 1 },
});
