import { countCaptures } from '@/lib/captures/count-captures';
import { formatInteger } from '@/lib/format/format-count';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

export interface JobTotal {
  count: number;
  /** `25`, or `10/12` for tasks. */
  value: string;
  /** `Photos` */
  label: string;
}

/** The four figures at the top of Sign & export and of the report. */
export function listJobTotals({ tasks, captures }: JobRecord): JobTotal[] {
  const { photoCount, noteCount, markupCount } = countCaptures(captures);
  const taskTotal = createTotal(tasks.length, 'Task');
  const doneCount = tasks.filter((task) => task.done).length;
  return [
    tasks.length === 0
      ? taskTotal
      : { ...taskTotal, value: `${formatInteger(doneCount)}/${taskTotal.value}` },
    createTotal(photoCount, 'Photo'),
    createTotal(noteCount, 'Note'),
    createTotal(markupCount, 'Markup'),
  ];
}

function createTotal(count: number, noun: string): JobTotal {
  return { count, value: formatInteger(count), label: count === 1 ? noun : `${noun}s` };
}
