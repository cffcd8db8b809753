import { bindUnits } from '@/lib/format/bind-units';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskCheck } from '@/components/tasks/task-check';
import { useCardRowStyle } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';
import { SIZE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import type { Task } from '@/lib/storage/schemas/task';
import { formatDateTime } from '@/lib/time/format-time';

/** The job's tasks as the PDF lists them. */
export function ReviewTaskList(): ReactElement {
  const { tasks } = useJobRecord();
  return (
    <FlashList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => (
        <ReviewTaskRow task={item} isFirst={index === 0} isLast={index === tasks.length - 1} />
      )}
      contentContainerStyle={styles.list}
    />
  );
}

function ReviewTaskRow({
  task,
  isFirst,
  isLast,
}: {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const rowStyle = useCardRowStyle(isFirst, isLast);
  return (
    <View accessible style={[styles.row, rowStyle]}>
      {/* The key keeps a recycled row from animating between two tasks. */}
      <TaskCheck key={task.id} isDone={task.done} />
      <View style={styles.texts}>
        <Typography>{task.text}</Typography>
        {task.doneAt === undefined ? (
          <Typography variant="secondary" weight="semibold" color="warning">
            Not done
          </Typography>
        ) : (
          <Typography variant="secondary" color="onSurfaceVariant" isTabular>
            Done {bindUnits(formatDateTime(task.doneAt))}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
