import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatWorkOrderNo, getJobFormValues, jobFormSchema } from '@/lib/jobs/job-details';

const isValidTitle = (title) => jobFormSchema.safeParse({ ...getJobFormValues(undefined), title }).success;

test('a title of only spaces is refused', () => {
  assert.equal(isValidTitle('   '), false);
});

test('a title may have 120 characters and no more', () => {
  assert.deepEqual([isValidTitle('x'.repeat(120)), isValidTitle('x'.repeat(121))], [true, false]);
});

test('formatWorkOrderNo adds the prefix once', () => {
  assert.deepEqual(['48213', 'WO-48213', 'WOOD-7'].map(formatWorkOrderNo), [
    'WO 48213',
    'WO-48213',
    'WO WOOD-7',
  ]);
});
