import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fake-services';
import { buildJobRecord, buildPhoto, buildTask, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { getJobKey, listJobIds } from '@/lib/storage/keys';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;
const twoJobs = [
  buildJobRecord({ job: { id: 'dock', title: 'Dock cameras', customerName: 'Northline Freight' } }),
  buildJobRecord({
    job: { id: 'lane', title: 'POS lane 3', customerName: 'Cedar Market', status: 'delivered' },
  }),
];

async function countStoredJobs(services) {
  return listJobIds('record', await services.keyValueStorage.getAllKeys()).length;
}

describe('Jobs list', () => {
  test('acceptance check 1: a fresh install opens on the empty Jobs list with no sign-in', async () => {
    await renderApp();

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
    expect(screen.queryByText(/sign in|log in/i)).toBeNull();
  });

  test('a card names the status and the open task count', async () => {
    const tasks = [buildTask({ done: true }), buildTask(), buildTask()];
    await renderApp({
      records: [buildJobRecord({ job: { title: 'Dock cameras', status: 'in_progress' }, tasks })],
    });

    expect(await screen.findByLabelText('Dock cameras, In progress, 2 tasks open')).toBeOnTheScreen();
  });

  test('search keeps the jobs of the matching customer', async () => {
    await renderApp({ records: twoJobs });

    await typeText('Search jobs or customers', 'cedar');

    expect(screen.getByText('POS lane 3')).toBeOnTheScreen();
    expect(screen.queryByText('Dock cameras')).toBeNull();
  });

  test('the status filter keeps the jobs with that status', async () => {
    await renderApp({ records: twoJobs });

    await pressControl('Draft 1');

    expect(screen.getByText('Dock cameras')).toBeOnTheScreen();
    expect(screen.queryByText('POS lane 3')).toBeNull();
  });

  test('a search without matches offers every job back', async () => {
    await renderApp({ records: twoJobs });
    await typeText('Search jobs or customers', 'elevator');

    await pressControl('Show all jobs');

    expect(screen.getByText('Dock cameras')).toBeOnTheScreen();
  });
});

describe('Job form', () => {
  test('saving opens the new job', async () => {
    await renderApp();

    await pressControl('Create a job');
    await typeText('Title', 'Dock cameras');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Dock cameras' })).toBeOnTheScreen();
  });

  test('a missing title is named beside its field', async () => {
    await renderApp({ url: '/jobs/new' });

    await pressControl('Save');

    expect(await screen.findByText('Give the job a title.')).toBeOnTheScreen();
  });

  test('a double tap on Save creates one job', async () => {
    const services = await renderApp({ url: '/jobs/new' });
    await typeText('Title', 'Dock cameras');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await countStoredJobs(services)).toBe(1);
  });

  test('a failed write shows an error and keeps the typed text', async () => {
    await renderApp({ url: '/jobs/new', settings: { storageWrites: 'fail' } });
    await typeText('Title', 'Dock cameras');

    await pressControl('Save');

    expect(await screen.findByText(/That job wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dock cameras');
  });

  test('closing with typed text asks first', async () => {
    await renderApp();
    await pressControl('Create a job');
    await typeText('Title', 'Dock cameras');

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('an edit is stored', async () => {
    const services = await renderApp({ url: `${JOB_URL}/edit`, records: [buildJobRecord()] });

    await typeText('Customer name', '  Cedar Market ');
    await pressControl('Save');

    expect((await readStoredJob(services, DEFAULT_JOB_ID)).job.customerName).toBe('Cedar Market');
  });

  test('a confirmed deletion removes the job and every file', async () => {
    const services = await renderApp({
      url: JOB_URL,
      records: [buildJobRecord({ captures: [buildPhoto()] })],
    });

    await pressControl('Job options');
    await pressControl('Delete job');
    await pressControl('Delete job');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
    expect(services.files.contents.size).toBe(0);
  });
});

describe('Failures', () => {
  test('a missing job leads back to Jobs', async () => {
    await renderApp({ url: '/jobs/deleted' });
    await screen.findByText('Job not found');

    await pressControl('Back to Jobs');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });

  test('a record from a newer version is shown as such beside the other jobs', async () => {
    const services = createFakeServices();
    services.keyValueStorage.values.set(getJobKey('record', 'newer'), '{"schemaVersion":2}');

    await renderApp({ services, records: twoJobs });

    expect(await screen.findByText('A job needs a newer Demarc')).toBeOnTheScreen();
    expect(screen.getByText('Dock cameras')).toBeOnTheScreen();
  });

  test('a failed launch can be tried again', async () => {
    const services = createFakeServices();
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ services, records: twoJobs });

    await pressControl('Try again');

    expect(await screen.findByText('Dock cameras')).toBeOnTheScreen();
  });

  test('a screen that throws offers a way back', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp({ records: [buildJobRecord({ captures: [buildPhoto()] })] });
    jest.spyOn(services.files, 'getUri').mockImplementation(() => {
      throw new Error('no document directory');
    });
    await pressControl(/Level 2 Cat6A build-out/);

    await pressControl('Go back');

    expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
