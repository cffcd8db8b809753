import assert from 'node:assert/strict';
import { test } from 'node:test';

import { canCreateJob, countOpenJobs } from '@/lib/billing/free-limit';

test('drafts and jobs in progress are open, and delivered jobs are not', () => {
  const summaries = { a: { status: 'draft' }, b: { status: 'in_progress' }, c: { status: 'delivered' } };

  assert.equal(countOpenJobs(summaries), 2);
});

test('the free plan allows a third open job', () => {
  assert.equal(canCreateJob(undefined, 2), true);
});

test('the free plan refuses a fourth open job', () => {
  assert.equal(canCreateJob(undefined, 3), false);
});

test('a paid plan has no limit', () => {
  assert.equal(canCreateJob('pro_month', 500), true);
});
