import { startTransition, useOptimistic } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useEditJob } from '@/hooks/use-edit-job';
import type { JobEdit } from '@/lib/jobs/job-editor';
import type { Task } from '@/lib/storage/schemas/task';
import { deleteTask, moveTask, restoreTask, setTaskDoneAt } from '@/lib/tasks/task-edits';

interface TaskList {
  /** The stored tasks, with the edits that are still being written. */
  tasks: Task[];
  toggleTask: (task: Task) => void;
  reorderTask: (task: Task, toIndex: number) => void;
  removeTask: (task: Task) => void;
}

/** Shows each edit at once. When its write fails, the edit is taken back and the failure is shown. */
export function useTaskList(): TaskList {
  const { clock } = useServices();
  const { showSnackbar } = useSnackbar();
  const editJob = useEditJob();
  const [{ tasks }, showEdit] = useOptimistic(useJobRecord(), (record, edit: JobEdit) => edit(record));

  function applyEdit(edit: JobEdit, undo?: { message: string; edit: JobEdit }): void {
    startTransition(async () => {
      showEdit(edit);
      const isSaved = await editJob(edit);
      if (isSaved && undo)
        showSnackbar(undo.message, { label: 'Undo', onPress: () => void editJob(undo.edit) });
    });
  }

  function toggleTask({ id, done, doneAt }: Task): void {
    playHaptic('light');
    const nextDoneAt = done ? undefined : clock.getTimestamp();
    applyEdit(
      (record) => setTaskDoneAt(record, id, nextDoneAt),
      done ? { message: 'Task reopened', edit: (record) => setTaskDoneAt(record, id, doneAt) } : undefined,
    );
  }

  function reorderTask(task: Task, toIndex: number): void {
    applyEdit((record) => moveTask(record, task.id, toIndex));
  }

  function removeTask(task: Task): void {
    playHaptic('warning');
    applyEdit((record) => deleteTask(record, task.id), {
      message: 'Task deleted',
      edit: (record) => restoreTask(record, task),
    });
  }

  return { tasks, toggleTask, reorderTask, removeTask };
}
