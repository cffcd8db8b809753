import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionLabel } from '@/components/ui/typography';
import { SIZE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { getWorkItemLocations } from '@/lib/markup/work-item-locations';
import { formatDay } from '@/lib/time/format-time';
import type { TimelineRow } from '@/lib/timeline/timeline-rows';
import { formatLocationLabel } from '@/lib/work-items/work-item-summaries';

import { CardBodyRow, CardHeading } from './card-rows';
import { DocumentEventRow, TaskEventRow } from './job-event-rows';
import type { TimelineInteraction } from './timeline-interaction';

/** How many photos share a row: three on a phone, five on a tablet. */
export function usePhotoColumnCount(): number {
  return useWindowDimensions().width >= SIZE.maxContentWidth ? 5 : 3;
}

type ListProps = Pick<
  FlashListProps<TimelineRow>,
  'ListHeaderComponent' | 'initialScrollIndex' | 'onViewableItemsChanged' | 'viewabilityConfig'
>;

interface TimelineListProps extends ListProps {
  rows: readonly TimelineRow[];
  interaction?: TimelineInteraction;
  ref?: Ref<FlashListRef<TimelineRow>>;
}

export function TimelineList({ rows, interaction, ...listProps }: TimelineListProps): ReactElement {
  const record = useJobRecord();
  const columnCount = usePhotoColumnCount();
  const currentTimestamp = useCurrentTimestamp();
  const locations = getWorkItemLocations(record);

  function renderRow(row: TimelineRow): ReactElement {
    switch (row.type) {
      case 'day':
        return <SectionLabel style={styles.day}>{formatDay(row.timestamp, currentTimestamp)}</SectionLabel>;
      case 'heading': {
        const { workItemId, label } = row.group;
        const locationLabel = formatLocationLabel(
          label,
          workItemId === undefined ? [] : locations.get(workItemId),
        );
        return <CardHeading group={row.group} locationLabel={locationLabel} interaction={interaction} />;
      }
      case 'task':
        return <TaskEventRow entry={row} />;
      case 'document':
        return <DocumentEventRow entry={row} interaction={interaction} />;
      default:
        return <CardBodyRow row={row} columnCount={columnCount} interaction={interaction} />;
    }
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <View
          style={[
            row.type === 'heading' && styles.cardStart,
            'isLast' in row && row.isLast && styles.cardEnd,
          ]}
        >
          {renderRow(row)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  cardStart: { paddingTop: SPACING.xs },
  cardEnd: { paddingBottom: SPACING.xs },
});
