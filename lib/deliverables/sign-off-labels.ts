import { formatCount, formatInteger } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import type { Task } from '@/lib/storage/schemas/task';

const MAX_NAMED_TASK_COUNT = 3;

export function describeOpenTasks(openTasks: readonly Task[]): { title: string; message: string } {
  const unnamedCount = openTasks.length - MAX_NAMED_TASK_COUNT;
  return {
    title: `${formatCount(openTasks.length, 'task is', 'tasks are')} still open. The PDF will say so.`,
    message: joinDetails([
      ...openTasks.slice(0, MAX_NAMED_TASK_COUNT).map((task) => task.text),
      unnamedCount > 0 && `and ${formatInteger(unnamedCount)} more`,
    ]),
  };
}

export function describePendingNotes(noteCount: number): string {
  return `${formatCount(noteCount, 'note is', 'notes are')} still being transcribed`;
}

/** A `photoCount` of 0 means that the count is not known. */
export function describePendingPhotos(photoCount: number): string {
  return `${photoCount === 0 ? 'Photos are' : formatCount(photoCount, 'photo is', 'photos are')} still being saved`;
}
