import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeFileStorage } from '@/dev/file-storage.fake';
import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildTask,
  buildTextNote,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { getJobFormValues } from '@/lib/jobs/job-details';
import { collectFilePaths } from '@/lib/storage/paths';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

const addTask = (task) => (record) => ({ ...record, tasks: [...record.tasks, task] });
const addCapture = (capture) => (record) => ({ ...record, captures: [...record.captures, capture] });
const formValues = { ...getJobFormValues(undefined), title: 'Dock cameras' };

function attachDocument(services) {
  return services.jobs.editJobWithFiles(DEFAULT_JOB_ID, async (allocateFile) => {
    const file = allocateFile('pdf');
    await services.files.writeFile(file.uri, '%PDF');
    return (record) => ({ ...record, documents: [buildDocument({ id: 'document', localUri: file.path })] });
  });
}

test('a created job is there after a restart', async () => {
  const services = await createJobServices();
  const { job } = await services.jobs.createJob(formValues);

  const { jobs } = await launchJobServices(services);

  assert.equal((await jobs.loadJob(job.id)).job.title, 'Dock cameras');
});

test('overlapping edits are all kept, in order', async () => {
  const { jobs } = await createJobServices(buildJobRecord());

  await Promise.all(
    ['A', 'B', 'C'].map((text) => jobs.editJob(DEFAULT_JOB_ID, addTask(buildTask({ text })))),
  );

  const { tasks } = await jobs.loadJob(DEFAULT_JOB_ID);
  assert.deepEqual(
    tasks.map((task) => task.text),
    ['A', 'B', 'C'],
  );
});

test('a failed write leaves the store as it was', async () => {
  const { jobs, settings } = await createJobServices(buildJobRecord());
  settings.storageWrites = 'fail';

  await assert.rejects(jobs.editJob(DEFAULT_JOB_ID, addTask(buildTask())));

  assert.deepEqual(jobs.state.getState().records[DEFAULT_JOB_ID].tasks, []);
});

test('the queue carries on after a failed edit', async () => {
  const { jobs } = await createJobServices(buildJobRecord());
  const failedEdit = jobs.editJob(DEFAULT_JOB_ID, () => assert.fail('the edit throws'));
  const nextEdit = jobs.editJob(DEFAULT_JOB_ID, addTask(buildTask()));

  await assert.rejects(failedEdit);

  assert.equal((await nextEdit).tasks.length, 1);
});

test('an edit that changes nothing keeps updatedAt', async () => {
  const record = buildJobRecord();
  const { jobs } = await createJobServices(record);

  const { job } = await jobs.editJob(DEFAULT_JOB_ID, (latest) => ({
    ...latest,
    job: { ...latest.job, notes: undefined },
  }));

  assert.equal(job.updatedAt, record.job.updatedAt);
});

test('an edit that breaks the schema is refused', async () => {
  const { jobs } = await createJobServices(buildJobRecord());

  await assert.rejects(jobs.editJob(DEFAULT_JOB_ID, addTask(buildTask({ text: '' }))), { name: 'ZodError' });
});

test('a path outside the document directory is refused', async () => {
  const { jobs } = await createJobServices(buildJobRecord());
  const photo = buildPhoto({ localUri: 'jobs/../../photo.jpg' });

  await assert.rejects(jobs.editJob(DEFAULT_JOB_ID, addCapture(photo)), { name: 'ZodError' });
});

test('removing a capture deletes its files', async () => {
  const photo = buildPhoto();
  const { jobs, files } = await createJobServices(buildJobRecord({ captures: [photo] }));

  await jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, captures: [] }));

  assert.deepEqual(await files.listDirectory(files.getUri(`jobs/${DEFAULT_JOB_ID}`)), ['record.json']);
});

test('the file of a removed document is kept while a markup uses it', async () => {
  const markup = buildMarkup();
  const documents = [buildDocument({ localUri: markup.source.uri })];
  const { jobs, files } = await createJobServices(buildJobRecord({ documents, captures: [markup] }));

  await jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, documents: [] }));

  assert.ok(files.contents.has(files.getUri(markup.source.uri)));
});

test('deleting a job removes every file and key', async () => {
  const { jobs, files, keyValueStorage } = await createJobServices(
    buildJobRecord({ captures: [buildPhoto()] }),
  );

  await jobs.deleteJob(DEFAULT_JOB_ID);

  assert.deepEqual([...files.contents.keys(), ...keyValueStorage.values.keys()], []);
});

test('a job can be deleted when the phone is full', async () => {
  const { jobs, files, settings } = await createJobServices(buildJobRecord({ captures: [buildPhoto()] }));
  settings.storageWrites = 'fail';

  await jobs.deleteJob(DEFAULT_JOB_ID);

  assert.equal(files.contents.size, 0);
});

test('a file that arrives after its job is deleted is deleted too', async () => {
  const services = await createJobServices(buildJobRecord());
  await services.jobs.deleteJob(DEFAULT_JOB_ID);

  await assert.rejects(attachDocument(services));

  assert.equal(services.files.contents.size, 0);
});

test('an edit past the record limit is refused with the limit named', async () => {
  const { jobs } = await createJobServices(buildJobRecord());
  const note = buildTextNote({ text: '線'.repeat(500_000) });

  await assert.rejects(jobs.editJob(DEFAULT_JOB_ID, addCapture(note)), { userMessage: /1\.5 MB/ });
});

test('signing is not refused past the record limit', async () => {
  const { jobs } = await createJobServices(
    buildJobRecord({ captures: [buildTextNote({ text: 'x'.repeat(1_500_000) })] }),
  );

  const { job } = await jobs.editJob(DEFAULT_JOB_ID, (record) => ({
    ...record,
    deliverables: [buildDeliverable()],
  }));

  assert.equal(job.status, 'delivered');
});

test('deleting is not refused past the record limit', async () => {
  const captures = [buildTextNote({ text: 'x'.repeat(1_500_000) })];
  const { jobs } = await createJobServices(buildJobRecord({ captures, tasks: [buildTask()] }));

  const { tasks } = await jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, tasks: [] }));

  assert.deepEqual(tasks, []);
});

test('field fault: every file opens after the document directory moves', async () => {
  const services = await createJobServices(buildJobRecord({ captures: [buildPhoto(), buildMarkup()] }));
  await attachDocument(services);
  const movedContents = [...services.files.contents].map(([uri, bytes]) => [
    uri.replace('/documents/', '/updated/'),
    bytes,
  ]);
  const files = createFakeFileStorage(new Map(movedContents), 'file:///updated');

  const { jobs } = await launchJobServices({ ...services, files });

  const paths = [...collectFilePaths(await jobs.loadJob(DEFAULT_JOB_ID))];
  assert.equal(paths.filter((path) => files.contents.has(files.getUri(path))).length, 8);
});

test('creating a job tolerates every storage fault', async () => {
  await assertFaultTolerance({ operation: ({ jobs }) => jobs.createJob(formValues) });
});

test('editing a job tolerates every storage fault', async () => {
  const edit = addTask(buildTask());
  await assertFaultTolerance({
    records: [buildJobRecord()],
    operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, edit),
  });
});

test('adding a file tolerates every storage fault', async () => {
  await assertFaultTolerance({ records: [buildJobRecord()], operation: attachDocument });
});

test('deleting a job tolerates every storage fault', async () => {
  await assertFaultTolerance({
    records: [buildJobRecord({ captures: [buildPhoto()] })],
    operation: ({ jobs }) => jobs.deleteJob(DEFAULT_JOB_ID),
  });
});
