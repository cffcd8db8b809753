import {
  buildDeliverable,
  buildJobRecord,
  buildSignature,
  buildTask,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import type { Scene } from '@/dev/screenshots/scene';
import { getJobKey } from '@/lib/storage/keys';
import type { Job } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { createTimestamp } from '@/lib/time/timestamp';

const JOB_PATH = `/jobs/${DEFAULT_JOB_ID}`;
const LONG_TITLE =
  'Replace the failed distribution switch in IDF-3, recertify every fibre pair to the MDF, and relabel all four racks today';

function buildListedJob(
  job: Partial<Job>,
  minutesAgo: number,
  doneCount: number,
  taskCount: number,
): JobRecord {
  const updatedAt = createTimestamp(new Date(Date.now() - minutesAgo * 60_000));
  const tasks = Array.from({ length: taskCount }, (_, index) => buildTask({ done: index < doneCount }));
  return buildJobRecord({ job: { ...job, updatedAt }, tasks });
}

function buildSignedJob(job: Partial<Job>): JobRecord {
  const signature = buildSignature();
  return buildJobRecord({
    job,
    signatures: [signature],
    deliverables: [buildDeliverable({ signatureId: signature.id })],
  });
}

const details = {
  customerName: 'Harbor Dental Group',
  siteAddress: '410 Pier Ave, Suite 200',
  workOrderNo: '48213',
};
const job = buildJobRecord({ job: details });
const listedJobs = [
  buildListedJob({ ...details, status: 'in_progress' }, 4, 7, 12),
  buildListedJob(
    {
      id: 'dock',
      title: 'Dock camera replacement',
      customerName: 'Northline Freight',
      siteAddress: '88 Terminal Rd',
      status: 'in_progress',
    },
    1500,
    2,
    9,
  ),
  buildListedJob(
    {
      id: 'lane',
      title: 'POS lane 3 offline',
      customerName: 'Cedar Market #114',
      siteAddress: '1900 Alder St',
      status: 'delivered',
    },
    4000,
    4,
    4,
  ),
  buildListedJob(
    { id: 'display', title: 'Boardroom display', customerName: 'Lakeview Credit Union' },
    6000,
    0,
    0,
  ),
];
const unreadableValues = {
  [getJobKey('record', 'damaged')]: '{',
  [getJobKey('record', 'newer')]: '{"schemaVersion":2}',
};

export const scenes: Scene[] = [
  { name: 'empty' },
  { name: 'list', records: listedJobs },
  {
    name: 'list-extremes',
    records: [
      buildListedJob({ id: 'long', title: LONG_TITLE, customerName: LONG_TITLE }, 0, 0, 500),
      buildListedJob({ id: 'short', title: 'AP' }, 200, 0, 1),
      buildSignedJob({ ...details, status: 'in_progress' }),
    ],
    storedValues: unreadableValues,
  },
  {
    name: 'no-matches',
    records: listedJobs,
    prepare: ({ page }) => page.getByRole('searchbox').fill('elevator'),
  },
  {
    name: 'new-job-error',
    path: '/jobs/new',
    async prepare({ tapControl, waitForText }) {
      await tapControl('Save');
      await waitForText('Give the job a title.');
    },
  },
  {
    name: 'edit-job-failed',
    path: `${JOB_PATH}/edit`,
    records: [job],
    settings: { storageWrites: 'fail' },
    async prepare({ getControl, tapControl, waitForText }) {
      await getControl('Notes').fill('Gate code 4471. Ask for Dana at reception.');
      await tapControl('Save');
      await waitForText('wasn’t saved');
    },
  },
  {
    name: 'discard-changes',
    async prepare({ getControl, tapControl }) {
      await tapControl('Create a job');
      await getControl('Title').fill('Dock camera replacement');
      await tapControl('Close');
    },
  },
  { name: 'job-new', path: JOB_PATH, records: [buildJobRecord()] },
  { name: 'job-add-menu', path: JOB_PATH, records: [job], prepare: ({ tapControl }) => tapControl('Add') },
  {
    name: 'job-options',
    path: JOB_PATH,
    records: [buildSignedJob({ ...details, status: 'delivered' })],
    prepare: ({ tapControl }) => tapControl('Job options'),
  },
  {
    name: 'job-out-of-date',
    path: `${JOB_PATH}?tab=work-items`,
    records: [buildSignedJob({ ...details, title: LONG_TITLE, status: 'in_progress' })],
  },
  {
    name: 'delete-job',
    path: `${JOB_PATH}/edit`,
    records: [job],
    prepare: ({ tapControl }) => tapControl('Delete job'),
  },
  { name: 'job-not-found', path: '/jobs/deleted' },
  { name: 'job-damaged', path: '/jobs/damaged', storedValues: unreadableValues },
];
