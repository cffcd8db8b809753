import { buildDeliverable, buildJobRecord, buildSignature } from '@/dev/record-builders';
import { SAMPLE_JOB_DETAILS } from '@/dev/samples/sample-details';
import { buildTasks, listDropTaskTexts } from '@/dev/samples/task-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createStubbedLaunch, createTapSequence } from '@/dev/screenshots/scene-steps';
import { getJobKey } from '@/lib/storage/keys';
import type { Job } from '@/lib/storage/schemas/job';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { createTimestamp } from '@/lib/time/timestamp';

const LONG_TITLE =
  'Replace the failed distribution switch in IDF-3, recertify every fiber pair to the MDF, and relabel all four racks today';

function buildListedRecord(
  job: Partial<Job>,
  minutesAgo: number,
  doneCount: number,
  taskCount: number,
): JobRecord {
  const updatedAt = createTimestamp(new Date(Date.now() - minutesAgo * 60_000));
  const tasks = buildTasks(listDropTaskTexts(taskCount), doneCount);
  return buildJobRecord({ job: { ...job, updatedAt }, tasks });
}

function buildSignedRecord(job: Partial<Job>): JobRecord {
  const signature = buildSignature();
  return buildJobRecord({
    job,
    signatures: [signature],
    deliverables: [buildDeliverable({ signatureId: signature.id })],
  });
}

const record = buildJobRecord({ job: SAMPLE_JOB_DETAILS });
const listedRecords = [
  buildListedRecord({ ...SAMPLE_JOB_DETAILS, status: 'in_progress' }, 4, 7, 12),
  buildListedRecord(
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
  buildListedRecord(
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
  buildListedRecord(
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
  { name: 'list', records: listedRecords },
  {
    name: 'list-extremes',
    records: [
      buildListedRecord({ id: 'long', title: LONG_TITLE, customerName: LONG_TITLE }, 0, 0, 500),
      buildListedRecord({ id: 'short', title: 'AP' }, 200, 0, 1),
      buildSignedRecord({ ...SAMPLE_JOB_DETAILS, status: 'in_progress' }),
    ],
    storedValues: unreadableValues,
  },
  {
    name: 'no-matches',
    records: listedRecords,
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
    records: [record],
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
  { name: 'job-add-menu', path: JOB_PATH, records: [record], prepare: createTapSequence('Add') },
  {
    name: 'job-delivered',
    path: JOB_PATH,
    records: [buildSignedRecord({ ...SAMPLE_JOB_DETAILS, status: 'delivered' })],
  },
  {
    name: 'job-options',
    path: JOB_PATH,
    records: [buildSignedRecord({ ...SAMPLE_JOB_DETAILS, status: 'delivered' })],
    prepare: createTapSequence('Job options'),
  },
  {
    name: 'job-out-of-date',
    path: `${JOB_PATH}?tab=work-items`,
    records: [buildSignedRecord({ ...SAMPLE_JOB_DETAILS, title: LONG_TITLE, status: 'in_progress' })],
  },
  {
    name: 'delete-job',
    path: `${JOB_PATH}/edit`,
    records: [record],
    prepare: createTapSequence('Delete job'),
  },
  { name: 'job-not-found', path: '/jobs/deleted' },
  { name: 'job-damaged', path: '/jobs/damaged', storedValues: unreadableValues },
  { name: 'job-newer-version', path: '/jobs/newer', storedValues: unreadableValues },
  {
    name: 'job-read-failure',
    path: JOB_PATH,
    records: [record],
    prepare: createStubbedLaunch(() => {
      const { keyValueStorage } = window.previewBridge.services;
      const { getItem } = keyValueStorage;
      keyValueStorage.getItem = (key) =>
        key.startsWith('record:') ? Promise.reject(new Error('stubbed')) : getItem(key);
    }, 'This job didn’t open'),
  },
];
