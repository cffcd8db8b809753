import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { Task } from '@/lib/storage/schemas/task';

import { insertItem, moveItem } from './move-item';
import { normalizeTaskText } from './task-text';

// The Tasks tab replays an unfinished edit over each newer record, so an edit of an existing task is idempotent.

export function addTasks(
  record: JobRecord,
  newTasks: readonly Pick<Task, 'id' | 'text'>[],
  source: Task['source'],
): JobRecord {
  const addedTasks = newTasks.map(({ id, text }, index) => ({
    id,
    jobId: record.job.id,
    text: normalizeTaskText(text),
    sortIndex: record.tasks.length + index,
    done: false,
    source,
  }));
  return { ...record, tasks: [...record.tasks, ...addedTasks] };
}

/** An undefined `doneAt` reopens the task. */
export function setTaskDoneAt(record: JobRecord, taskId: string, doneAt: string | undefined): JobRecord {
  return updateTask(record, taskId, { done: doneAt !== undefined, doneAt });
}

export function renameTask(record: JobRecord, taskId: string, text: string): JobRecord {
  return updateTask(record, taskId, { text: normalizeTaskText(text) });
}

export function moveTask(record: JobRecord, taskId: string, toIndex: number): JobRecord {
  return setTaskOrder(record, moveItem(record.tasks, taskId, toIndex));
}

export function deleteTask(record: JobRecord, taskId: string): JobRecord {
  const remainingTasks = record.tasks.filter((task) => task.id !== taskId);
  return setTaskOrder(record, remainingTasks);
}

/** Puts a deleted task back at its `sortIndex`. */
export function restoreTask(record: JobRecord, task: Task): JobRecord {
  if (record.tasks.some(({ id }) => id === task.id)) return record;
  return setTaskOrder(record, insertItem(record.tasks, task, task.sortIndex));
}

function updateTask(record: JobRecord, taskId: string, changes: Partial<Task>): JobRecord {
  return {
    ...record,
    tasks: record.tasks.map((task) => (task.id === taskId ? { ...task, ...changes } : task)),
  };
}

/** A task whose index is unchanged keeps its identity, so that its row does not render again. */
function setTaskOrder(record: JobRecord, tasks: readonly Task[]): JobRecord {
  return {
    ...record,
    tasks: tasks.map((task, sortIndex) => (task.sortIndex === sortIndex ? task : { ...task, sortIndex })),
  };
}
