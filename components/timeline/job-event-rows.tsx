import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { INK_COLORS, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { formatTime } from '@/lib/time/format-time';
import type { DocumentEntry, TaskEntry } from '@/lib/timeline/build-timeline';

import { CARD_PADDING } from './card-rows';
import { TimeLabel } from './time-label';
import type { TimelineInteraction } from './timeline-interaction';

const MARKER_SIZE = 22;

export function TaskEventRow({ entry: { task, timestamp } }: { entry: TaskEntry }): ReactElement {
  return (
    <View accessible aria-label={`Task done, ${formatTime(timestamp)}, ${task.text}`} style={styles.row}>
      <TimeLabel timestamp={timestamp} />
      <View style={[styles.marker, { backgroundColor: INK_COLORS.green }]}>
        <Icon name="check-bold" color="onPrimary" size={14} />
      </View>
      <Typography style={[styles.texts, styles.text]}>{task.text}</Typography>
    </View>
  );
}

interface DocumentEventRowProps {
  entry: DocumentEntry;
  interaction: TimelineInteraction | undefined;
}

export function DocumentEventRow({ entry, interaction }: DocumentEventRowProps): ReactElement {
  const colors = useColors();
  const { kind, fileName, pageCount } = entry.document;
  const details = joinDetails([
    `${DOCUMENT_KIND_LABELS[kind]} attached`,
    pageCount !== undefined && formatCount(pageCount, 'page'),
  ]);
  const accessibilityLabel = `${details}, ${formatTime(entry.timestamp)}, ${fileName}`;
  const content = (
    <>
      <TimeLabel timestamp={entry.timestamp} />
      <View style={[styles.marker, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="paperclip" color="onSurfaceVariant" size={14} />
      </View>
      <View style={styles.texts}>
        <Typography numberOfLines={2} style={styles.text}>
          {fileName}
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {details}
        </Typography>
      </View>
    </>
  );
  return interaction && !interaction.selectedIds ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => interaction.openDocument(entry.document)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  texts: { flex: 1, paddingLeft: SPACING.sm },
  text: { fontSize: 15, lineHeight: 20 },
});
