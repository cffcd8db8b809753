import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildJobRecord, buildPhoto, buildTask, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { getJobKey } from '@/lib/storage/keys';
import { getRecoveryCopyPath } from '@/lib/storage/paths';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

const RECORD_KEY = getJobKey('record', DEFAULT_JOB_ID);
const SUMMARY_KEY = getJobKey('summary', DEFAULT_JOB_ID);

/** Two jobs, where the stored value of the first is replaced by `json`. */
async function launchWithStoredValue(json) {
  const services = await createJobServices(buildJobRecord(), buildJobRecord({ job: { id: 'job-2' } }));
  services.keyValueStorage.values.set(RECORD_KEY, json);
  services.keyValueStorage.values.delete(SUMMARY_KEY);
  return launchJobServices(services);
}

test('launch reads no record', async () => {
  const services = await createJobServices(buildJobRecord());
  services.keyValueStorage.getItem = (key) => assert.fail(`read ${key}`);

  const { jobs } = await launchJobServices(services);

  assert.deepEqual(Object.keys(jobs.state.getState().summaries), [DEFAULT_JOB_ID]);
});

test('an unreadable summary is rebuilt from the record', async () => {
  const services = await createJobServices(buildJobRecord({ tasks: [buildTask()] }));
  services.keyValueStorage.values.set(SUMMARY_KEY, '{');

  const { jobs } = await launchJobServices(services);

  assert.equal(jobs.state.getState().summaries[DEFAULT_JOB_ID].openTaskCount, 1);
});

test('a deleted database is restored from the recovery copies, with the latest edit', async () => {
  const services = await createJobServices(buildJobRecord());
  await services.jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, tasks: [buildTask()] }));
  services.keyValueStorage.values.clear();

  const { jobs } = await launchJobServices(services);

  assert.equal((await jobs.loadJob(DEFAULT_JOB_ID)).tasks.length, 1);
});

test('a job is restored even when the new database refuses writes', async () => {
  const services = await createJobServices(buildJobRecord());
  services.keyValueStorage.values.clear();
  services.settings.storageWrites = 'fail';

  const { jobs } = await launchJobServices(services);

  assert.equal((await jobs.loadJob(DEFAULT_JOB_ID)).job.id, DEFAULT_JOB_ID);
});

test('an empty load removes no files', async () => {
  const services = await createJobServices(buildJobRecord({ captures: [buildPhoto()] }));
  services.keyValueStorage.values.clear();
  await services.files.deleteFile(services.files.getUri(getRecoveryCopyPath(DEFAULT_JOB_ID)));

  const { files } = await launchJobServices(services);

  assert.equal(files.contents.size, 3);
});

test('a deletion that stopped after its commit is finished at launch', async () => {
  const services = await createJobServices(buildJobRecord({ captures: [buildPhoto()] }));
  const files = { ...services.files, deleteDirectory: () => Promise.reject(new Error('EIO')) };
  await (await launchJobServices({ ...services, files })).jobs.deleteJob(DEFAULT_JOB_ID);

  await launchJobServices(services);

  assert.deepEqual([...services.files.contents.keys(), ...services.keyValueStorage.values.keys()], []);
});

test('a damaged record affects only itself', async () => {
  const { jobs } = await launchWithStoredValue('{"schemaVersion":1,"job":');

  const { summaries, unreadableJobs } = jobs.state.getState();
  assert.deepEqual([Object.keys(summaries), unreadableJobs], [['job-2'], { [DEFAULT_JOB_ID]: 'damaged' }]);
});

test('a record from a newer version is reported as such', async () => {
  const { jobs } = await launchWithStoredValue('{"schemaVersion":2}');

  assert.deepEqual(jobs.state.getState().unreadableJobs, { [DEFAULT_JOB_ID]: 'newer_version' });
});

test('an unreadable record is never overwritten', async () => {
  const { jobs, keyValueStorage } = await launchWithStoredValue('{"schemaVersion":2}');

  await assert.rejects(jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, tasks: [buildTask()] })));

  assert.equal(keyValueStorage.values.get(RECORD_KEY), '{"schemaVersion":2}');
});

test('a record that is found damaged on opening leaves the list of readable jobs', async () => {
  const { jobs, keyValueStorage } = await createJobServices(buildJobRecord());
  keyValueStorage.values.set(RECORD_KEY, 'null');

  await assert.rejects(jobs.loadJob(DEFAULT_JOB_ID));

  const { summaries, unreadableJobs } = jobs.state.getState();
  assert.deepEqual([summaries, unreadableJobs], [{}, { [DEFAULT_JOB_ID]: 'damaged' }]);
});
