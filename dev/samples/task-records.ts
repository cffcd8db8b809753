import { buildTask, DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import type { Task } from '@/lib/storage/schemas/task';
import { createTimestamp } from '@/lib/time/timestamp';

export function listDropTaskTexts(taskCount: number): string[] {
  return Array.from({ length: taskCount }, (_, index) => `Certify drop D-${index + 1}`);
}

/** The first `doneCount` tasks are done: the first at DEFAULT_TIMESTAMP, and the others at the current time. */
export function buildTasks(texts: readonly string[], doneCount: number): Task[] {
  return texts.map((text, sortIndex) => {
    const done = sortIndex < doneCount;
    const doneAt = sortIndex === 0 ? DEFAULT_TIMESTAMP : createTimestamp(new Date());
    return buildTask({ text, sortIndex, done, doneAt: done ? doneAt : undefined });
  });
}
