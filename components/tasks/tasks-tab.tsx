import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { ProgressTrack } from '@/components/ui/progress-track';
import { StateMessage } from '@/components/ui/state-message';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { useEditJob } from '@/hooks/use-edit-job';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useSheet } from '@/hooks/use-sheet';
import type { Task } from '@/lib/storage/schemas/task';
import { renameTask } from '@/lib/tasks/task-edits';

import { AddTaskSheet } from './add-task-sheet';
import { ReorderableRows } from './reorderable-rows';
import { TaskRow } from './task-row';
import { TaskTextSheet } from './task-text-sheet';
import { useScrollToEnd } from './use-scroll-to-end';
import { useTaskList } from './use-task-list';

export function TasksTab(): ReactElement {
  const { tasks, toggleTask, reorderTask, removeTask } = useTaskList();
  const currentTimestamp = useCurrentTimestamp();
  const editJob = useEditJob();
  const { scrollToEnd, listProps } = useScrollToEnd<Task>();
  const addSheet = useSheet();
  const menuSheet = useSheet<Task>();
  const editSheet = useSheet<Task>();
  const menuTask = menuSheet.subject;
  const editedTask = editSheet.subject;

  return (
    <View style={styles.tab}>
      {tasks.length === 0 ? (
        <NoTasksMessage onAddTask={addSheet.open} />
      ) : (
        <>
          <TaskProgress tasks={tasks} onAddTask={addSheet.open} />
          <ReorderableRows
            {...listProps}
            items={tasks}
            onMove={reorderTask}
            renderRow={(task, position) => (
              <TaskRow
                task={task}
                {...position}
                currentTimestamp={currentTimestamp}
                onToggle={toggleTask}
                onMove={reorderTask}
                onOpenMenu={menuSheet.open}
              />
            )}
          />
        </>
      )}
      <AddTaskSheet isOpen={addSheet.isOpen} onClose={addSheet.close} onAdded={scrollToEnd} />
      {menuTask && (
        <MenuSheet
          isOpen={menuSheet.isOpen}
          onClose={menuSheet.close}
          title={menuTask.text}
          items={[
            { label: 'Edit', icon: 'pencil-outline', onPress: () => editSheet.open(menuTask) },
            menuTask.sortIndex > 0 && {
              label: 'Move to top',
              icon: 'arrow-collapse-up',
              onPress: () => reorderTask(menuTask, 0),
            },
            menuTask.sortIndex < tasks.length - 1 && {
              label: 'Move to bottom',
              icon: 'arrow-collapse-down',
              onPress: () => reorderTask(menuTask, tasks.length - 1),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              variant: 'danger',
              onPress: () => removeTask(menuTask),
            },
          ]}
        />
      )}
      {editedTask && (
        <TaskTextSheet
          isOpen={editSheet.isOpen}
          onClose={editSheet.close}
          title="Edit task"
          multiline
          initialText={editedTask.text}
          onSubmit={(text) => editJob((record) => renameTask(record, editedTask.id, text))}
        />
      )}
    </View>
  );
}

function TaskProgress({ tasks, onAddTask }: { tasks: readonly Task[]; onAddTask: () => void }): ReactElement {
  const doneCount = tasks.filter((task) => task.done).length;
  return (
    <View style={styles.progress}>
      <Typography variant="cardTitle" weight="bold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {`${doneCount}/${tasks.length}`}
      </Typography>
      <ProgressTrack
        progress={doneCount / tasks.length}
        isComplete={doneCount === tasks.length}
        accessibilityLabel={`${doneCount} of ${tasks.length} tasks done`}
        style={styles.track}
      />
      <ActionButton
        label="Task"
        accessibilityLabel="Add task"
        icon="plus"
        variant="outlined"
        size="compact"
        onPress={onAddTask}
      />
    </View>
  );
}

function NoTasksMessage({ onAddTask }: { onAddTask: () => void }): ReactElement {
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  const jobId = useJobRecord().job.id;
  return (
    <StateMessage
      icon={isShortWindow ? undefined : 'format-list-checks'}
      title="No tasks yet"
      message="Check off work as you go, and the PDF shows when it was done."
    >
      <ActionButton
        label="Import checklist"
        icon="tray-arrow-down"
        onPress={() => router.navigate({ pathname: '/jobs/[jobId]/import-checklist', params: { jobId } })}
      />
      <ActionButton label="Add task" icon="plus" variant="text" onPress={onAddTask} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  track: { flex: 1, height: 8 },
});
