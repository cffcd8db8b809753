import type { JobServices } from '@/lib/jobs/job-editor';
import { addTasks } from '@/lib/tasks/task-edits';

/** Appends the rows as open tasks, all in one write. */
export async function importTasks(
  { ids, jobs }: JobServices,
  jobId: string,
  rows: readonly { text: string }[],
): Promise<void> {
  const newTasks = rows.map(({ text }) => ({ id: ids.createId(), text }));
  await jobs.editJob(jobId, (record) => addTasks(record, newTasks, 'import'));
}
