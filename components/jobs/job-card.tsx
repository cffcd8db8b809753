import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { formatCount } from '@/lib/format/format-count';
import type { JobSummary } from '@/lib/storage/schemas/job-summary';
import { formatAge } from '@/lib/time/format-time';

import { STATUS_LABELS, StatusBadge } from './status-badge';

interface JobCardProps {
  summary: JobSummary;
  currentTimestamp: string;
  onPress: () => void;
}

function formatTaskState({ taskCount, openTaskCount }: JobSummary): string {
  if (taskCount === 0) return 'No tasks yet';
  return openTaskCount === 0 ? 'All tasks done' : `${formatCount(openTaskCount, 'task')} open`;
}

export function JobCard({ summary, currentTimestamp, onPress }: JobCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { id, title, customerName, siteAddress, status, taskCount, openTaskCount } = summary;
  const details = [customerName, siteAddress].filter((detail) => detail !== undefined);
  const outdatedLabel = summary.isDeliverableOutdated && 'Deliverable out of date';
  const taskState = formatTaskState(summary);
  return (
    <Touchable
      aria-label={[title, ...details, STATUS_LABELS[status], outdatedLabel, taskState]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card>
        <View style={[styles.titleRow, isLargeText && styles.stackedTitleRow]}>
          <Typography
            variant="cardTitle"
            numberOfLines={isLargeText ? 3 : 2}
            style={!isLargeText && styles.title}
          >
            {title}
          </Typography>
          <StatusBadge status={status} />
        </View>
        {details.map((detail, index) => (
          <Typography
            key={index}
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={isLargeText ? 2 : 1}
          >
            {detail}
          </Typography>
        ))}
        {outdatedLabel && (
          <View style={styles.outdatedRow}>
            <Icon name="file-alert-outline" color="warning" size={16} />
            <Typography variant="secondary" weight="medium" color="warning" style={styles.title}>
              {outdatedLabel}
            </Typography>
          </View>
        )}
        <View style={styles.footer}>
          {taskCount > 0 && (
            <ProgressTrack
              // A recycled card must not animate from another job's progress.
              key={id}
              progress={1 - openTaskCount / taskCount}
              isComplete={openTaskCount === 0}
              accessibilityLabel="Tasks done"
              style={styles.progress}
            />
          )}
          <Typography variant="secondary" weight="medium" style={styles.taskState}>
            {taskState}
          </Typography>
          <Typography variant="secondary" color="onSurfaceVariant">
            {formatAge(summary.updatedAt, currentTimestamp)}
          </Typography>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginBottom: 2 },
  stackedTitleRow: { flexDirection: 'column-reverse', gap: SPACING.xs },
  title: { flex: 1 },
  outdatedRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: 10,
  },
  progress: { width: '24%', maxWidth: 84 },
  taskState: { flexGrow: 1 },
});
