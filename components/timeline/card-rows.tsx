import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteContent } from '@/components/notes/note-content';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { getWorkItemIcon } from '@/components/work-items/work-item-icon';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getCaptureTitle } from '@/lib/captures/capture-labels';
import type { Capture } from '@/lib/storage/schemas/capture';
import type { CaptureGroup } from '@/lib/timeline/build-timeline';
import type { CardRow } from '@/lib/timeline/timeline-rows';

import { MarkupPreview } from './markup-preview';
import { PhotoGridRow } from './photo-grid-row';
import { SelectionCheck, SelectionOverlay } from './selection-overlay';
import { TimeLabel, useTimeLabelScale } from './time-label';
import type { TimelineInteraction } from './timeline-interaction';

export const CARD_PADDING = SPACING.md;
/** The time and the menu icon or check under it, at a font scale of 1. */
const TIME_COLUMN_HEIGHT = 58;

interface CardHeadingProps {
  group: CaptureGroup;
  /** The work item's pin or device, such as `pin 1`. */
  locationLabel: string | undefined;
  interaction: TimelineInteraction | undefined;
}

/** The top of a work item's card. In selection mode it selects the whole card. */
export function CardHeading({ group, locationLabel, interaction }: CardHeadingProps): ReactElement {
  const colors = useColors();
  const headingStyle = [styles.heading, { backgroundColor: colors.surface }];
  const content = (
    <>
      <Icon
        name={getWorkItemIcon(group.workItemId)}
        color={group.workItemId === undefined ? 'onSurfaceVariant' : 'onPrimaryContainer'}
        size={20}
      />
      <Typography role="heading" weight="semibold" numberOfLines={2} style={styles.title}>
        {group.label}
        {locationLabel !== undefined && (
          <Typography variant="secondary" color="onSurfaceVariant">
            {` · ${locationLabel}`}
          </Typography>
        )}
      </Typography>
    </>
  );
  if (!interaction?.selectedIds) return <View style={headingStyle}>{content}</View>;
  const { selectedIds, toggleSelection } = interaction;
  const isSelected = group.captures.every((capture) => selectedIds.has(capture.id));
  return (
    <Touchable
      role="checkbox"
      aria-label={`All in ${group.label}`}
      aria-checked={isSelected}
      onPress={() => toggleSelection(group.captures)}
      style={headingStyle}
    >
      {content}
      <SelectionCheck isSelected={isSelected} />
    </Touchable>
  );
}

interface CardBodyRowProps {
  row: CardRow;
  columnCount: number;
  interaction: TimelineInteraction | undefined;
}

/** A time beside photos, a note or a markup. */
export function CardBodyRow({ row, columnCount, interaction }: CardBodyRowProps): ReactElement {
  const colors = useColors();
  const rowStyle = [styles.row, row.isLast && styles.lastRow, { backgroundColor: colors.surface }];
  if (row.type === 'photos') {
    return (
      <View style={rowStyle}>
        <TimeLabel timestamp={row.timestamp} />
        <View style={styles.content}>
          <PhotoGridRow photos={row.photos} columnCount={columnCount} interaction={interaction} />
        </View>
      </View>
    );
  }

  const { capture } = row;
  const isNote = row.type === 'note';
  return (
    <View style={rowStyle}>
      <TimeColumn capture={capture} interaction={interaction} />
      <View aria-hidden={isNote && interaction?.selectedIds !== undefined} style={styles.content}>
        {capture.type === 'markup' ? (
          <MarkupPreview markup={capture} interaction={interaction} />
        ) : (
          <NoteContent
            key={capture.id}
            capture={capture}
            isReadOnly={interaction === undefined}
            onLongPress={interaction && (() => interaction.toggleSelection([capture]))}
          />
        )}
        {capture.caption !== undefined && (
          <Typography variant="secondary" color="onSurfaceVariant">
            {capture.caption}
          </Typography>
        )}
      </View>
      {isNote && <SelectionOverlay capture={capture} interaction={interaction} />}
    </View>
  );
}

interface TimeColumnProps {
  capture: Capture;
  interaction: TimelineInteraction | undefined;
}

/** The time doubles as the menu button, which leaves the card's width to the note or markup. */
function TimeColumn({ capture, interaction }: TimeColumnProps): ReactElement {
  const time = <TimeLabel timestamp={capture.capturedAt} />;
  const columnStyle = [styles.timeColumn, { minHeight: TIME_COLUMN_HEIGHT * useTimeLabelScale() }];
  if (!interaction) return time;
  if (interaction.selectedIds) return <View style={columnStyle}>{time}</View>;
  return (
    <Touchable
      aria-label={`Options for ${getCaptureTitle(capture)}`}
      onPress={() => interaction.openCaptureMenu(capture)}
      onLongPress={() => interaction.toggleSelection([capture])}
      style={columnStyle}
    >
      {time}
      <Icon name="dots-horizontal" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  title: { flex: 1 },
  row: { flexDirection: 'row', paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.xs },
  lastRow: {
    paddingBottom: CARD_PADDING,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { flex: 1, gap: SPACING.xs },
  timeColumn: { gap: 2 },
});
