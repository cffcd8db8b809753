import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildJobRecord, buildTask, DEFAULT_JOB_ID, DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import {
  addTasks,
  deleteTask,
  moveTask,
  renameTask,
  restoreTask,
  setTaskDoneAt,
} from '@/lib/tasks/task-edits';
import { assertFaultTolerance } from '@/tests/support/fault-injection';

const record = buildJobRecord({
  tasks: ['a', 'b', 'c'].map((id, sortIndex) => buildTask({ id, text: `Task ${id}`, sortIndex })),
});

function getOrder({ tasks }) {
  return tasks.map(({ id, sortIndex }) => `${sortIndex}:${id}`);
}

test('addTasks appends open tasks after the existing ones', () => {
  const { tasks } = addTasks(record, [{ id: 'd', text: 'Certify drops' }], 'import');

  assert.deepEqual(tasks[3], {
    id: 'd',
    jobId: DEFAULT_JOB_ID,
    text: 'Certify drops',
    sortIndex: 3,
    done: false,
    source: 'import',
  });
});

test('setTaskDoneAt marks only that task done, at that time', () => {
  const { tasks } = setTaskDoneAt(record, 'b', DEFAULT_TIMESTAMP);

  assert.deepEqual(
    tasks.map(({ done, doneAt }) => [done, doneAt]),
    [
      [false, undefined],
      [true, DEFAULT_TIMESTAMP],
      [false, undefined],
    ],
  );
});

test('setTaskDoneAt without a time reopens the task and clears its time', () => {
  const [task] = setTaskDoneAt(setTaskDoneAt(record, 'a', DEFAULT_TIMESTAMP), 'a', undefined).tasks;

  assert.deepEqual([task.done, task.doneAt], [false, undefined]);
});

test('renameTask turns line breaks into spaces', () => {
  assert.equal(renameTask(record, 'a', 'Mount\n the rack').tasks[0].text, 'Mount the rack');
});

test('moveTask renumbers sortIndex', () => {
  assert.deepEqual(getOrder(moveTask(record, 'a', 2)), ['0:b', '1:c', '2:a']);
});

test('moveTask keeps the identity of a task whose index is unchanged', () => {
  assert.equal(moveTask(record, 'a', 1).tasks[2], record.tasks[2]);
});

test('moveTask ignores a deleted task', () => {
  assert.deepEqual(moveTask(record, 'deleted', 0), record);
});

test('deleteTask closes the gap in sortIndex', () => {
  assert.deepEqual(getOrder(deleteTask(record, 'a')), ['0:b', '1:c']);
});

test('restoreTask reverses deleteTask', () => {
  assert.deepEqual(restoreTask(deleteTask(record, 'b'), record.tasks[1]), record);
});

test('restoreTask appends a task whose sortIndex is past the end', () => {
  const shortenedRecord = deleteTask(deleteTask(record, 'c'), 'b');

  assert.deepEqual(getOrder(restoreTask(shortenedRecord, record.tasks[2])), ['0:a', '1:c']);
});

const EDITS = {
  setTaskDoneAt: (latestRecord) => setTaskDoneAt(latestRecord, 'a', DEFAULT_TIMESTAMP),
  renameTask: (latestRecord) => renameTask(latestRecord, 'a', 'Ground the rack'),
  moveTask: (latestRecord) => moveTask(latestRecord, 'a', 1),
  deleteTask: (latestRecord) => deleteTask(latestRecord, 'a'),
  restoreTask: (latestRecord) => restoreTask(latestRecord, buildTask({ id: 'd', sortIndex: 1 })),
};

for (const [name, edit] of Object.entries(EDITS)) {
  test(`${name} is idempotent`, () => {
    assert.deepEqual(edit(edit(record)), edit(record));
  });

  test(`${name} tolerates a fault at each storage call`, () =>
    assertFaultTolerance({ records: [record], operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, edit) }));
}
