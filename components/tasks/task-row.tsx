import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardRowStyle } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { SIZE, SPACING } from '@/constants/theme';
import { bindUnits } from '@/lib/format/bind-units';
import type { Task } from '@/lib/storage/schemas/task';
import { formatRecentTime } from '@/lib/time/format-time';

import { DragHandle, getRowActionProps, type RowPosition } from './reorderable-rows';
import { TaskCheck } from './task-check';

interface TaskRowProps extends RowPosition {
  task: Task;
  currentTimestamp: string;
  onToggle: (task: Task) => void;
  onMove: (task: Task, toIndex: number) => void;
  onOpenMenu: (task: Task) => void;
}

/** Memoised, because the list calls `renderItem` for every mounted row when one task changes. */
export const TaskRow = memo(function TaskRow({
  task,
  index,
  isLast,
  currentTimestamp,
  onToggle,
  onMove,
  onOpenMenu,
}: TaskRowProps): ReactElement {
  const cardStyle = useCardRowStyle(index === 0, isLast);
  const doneLabel = task.doneAt && `Done ${formatRecentTime(task.doneAt, currentTimestamp)}`;
  return (
    <View style={[styles.row, cardStyle]}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        aria-label={task.text}
        accessibilityHint={doneLabel}
        {...getRowActionProps({ index, isLast }, (toIndex) => onMove(task, toIndex), {
          'Edit or delete': () => onOpenMenu(task),
        })}
        onPress={() => onToggle(task)}
        onLongPress={() => onOpenMenu(task)}
        style={styles.toggle}
      >
        <TaskCheck isDone={task.done} />
        <View style={styles.texts}>
          <Typography color={task.done ? 'onSurfaceVariant' : 'onSurface'}>{task.text}</Typography>
          {doneLabel !== undefined && (
            <Typography variant="caption" weight="medium" color="success" isTabular>
              {bindUnits(doneLabel)}
            </Typography>
          )}
        </View>
      </Touchable>
      <DragHandle />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
});
