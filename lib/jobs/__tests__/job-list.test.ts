import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildJobRecord } from '@/dev/record-builders';
import { searchJobs, sortJobs } from '@/lib/jobs/job-list';
import { summarizeJob } from '@/lib/jobs/job-summary';

const buildSummary = (job) => summarizeJob(buildJobRecord({ job }));

test('sortJobs orders by instant across UTC offsets, newest first', () => {
  const earlier = buildSummary({ updatedAt: '2027-01-08T11:00:00.000-05:00' });
  const later = buildSummary({ updatedAt: '2027-01-08T09:00:00.000-08:00' });

  assert.deepEqual(sortJobs([earlier, later]), [later, earlier]);
});

test('searchJobs needs every word, in any field', () => {
  const match = buildSummary({ title: 'Dock cameras', customerName: 'Northline Freight' });
  const other = buildSummary({ title: 'Dock cameras', customerName: 'Cedar Market' });

  assert.deepEqual(searchJobs([match, other], ' freight  dock'), [match]);
});

test('searchJobs ignores letter case, accents and apostrophes', () => {
  const match = buildSummary({ customerName: 'José’s Café' });

  assert.deepEqual(searchJobs([match], "JOSE'S cafe"), [match]);
});
