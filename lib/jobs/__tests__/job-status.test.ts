import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildPhoto,
  buildTask,
  buildWorkItem,
} from '@/dev/record-builders';
import { getNextStatus, isDeliverableOutdated } from '@/lib/jobs/job-status';

const task = buildTask();
const workItem = buildWorkItem();

// The last item is the expected status after the change, from draft, in_progress and delivered.
const ACTIVITY = ['in_progress', 'in_progress', 'in_progress'];
const OTHER_CONTENT = ['draft', 'in_progress', 'in_progress'];
const NO_CONTENT = ['draft', 'in_progress', 'delivered'];
const CHANGES = [
  ['a capture', () => ({ captures: [buildPhoto()] }), ACTIVITY],
  ['a task toggle', () => ({ tasks: [{ ...task, done: true }] }), ACTIVITY],
  ['a document', () => ({ documents: [buildDocument()] }), ACTIVITY],
  ['a new title', (job) => ({ job: { ...job, title: 'Dock cameras' } }), OTHER_CONTENT],
  ['a new task', () => ({ tasks: [task, buildTask()] }), OTHER_CONTENT],
  ['a renamed work item', () => ({ workItems: [{ ...workItem, name: 'Rack B' }] }), OTHER_CONTENT],
  ['a removed task', () => ({ tasks: [] }), OTHER_CONTENT],
  ['a new active work item', (job) => ({ job: { ...job, activeWorkItemId: workItem.id } }), NO_CONTENT],
  ['an undefined property', () => ({ tasks: [{ ...task, doneAt: undefined }] }), NO_CONTENT],
  ['a PDF', () => ({ deliverables: [buildDeliverable()] }), ['delivered', 'delivered', 'delivered']],
];

for (const [change, getChangedFields, expectedStatuses] of CHANGES) {
  test(`${change} turns draft, in_progress and delivered into ${expectedStatuses.join(', ')}`, () => {
    const statuses = ['draft', 'in_progress', 'delivered'].map((status) => {
      const record = buildJobRecord({ job: { status }, tasks: [task], workItems: [workItem] });
      return getNextStatus(record, { ...record, ...getChangedFields(record.job) });
    });

    assert.deepEqual(statuses, expectedStatuses);
  });
}

test('a deliverable is outdated when its job is no longer delivered', () => {
  const record = buildJobRecord({ job: { status: 'in_progress' }, deliverables: [buildDeliverable()] });

  assert.equal(isDeliverableOutdated(record), true);
});

test('a job without a deliverable is not outdated', () => {
  assert.equal(isDeliverableOutdated(buildJobRecord({ job: { status: 'in_progress' } })), false);
});
