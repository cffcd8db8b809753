import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { createPhotoImportStore } from '@/stores/photo-import-store';
import { createJobServices } from '@/tests/support/job-services';
import { buildPickedPhoto } from '@/tests/support/photo-fixtures';

/** Picks three photos. Calls of `services[serviceName][methodName]` wait for `resume`. */
async function startImport(serviceName, methodName, source = 'library') {
  const services = await createJobServices(buildJobRecord());
  services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto(), buildPickedPhoto());
  let resume;
  const resumption = new Promise((resolve) => (resume = resolve));
  const method = services[serviceName][methodName];
  services[serviceName][methodName] = (...methodArguments) =>
    resumption.then(() => method(...methodArguments));

  const store = createPhotoImportStore(services);
  const completion = store.addPhotos({ jobId: DEFAULT_JOB_ID, source });
  await flushPromises();
  return { services, store, resume, completion };
}

const listUnsavedCounts = (store) => store.state.getState().imports.map(({ unsavedCount }) => unsavedCount);
const countPhotos = async ({ jobs }) => (await jobs.loadJob(DEFAULT_JOB_ID)).captures.length;

test('an import is listed while its picker has not returned', async () => {
  const { store } = await startImport('photoPicker', 'pickPhotos');

  assert.deepEqual(listUnsavedCounts(store), [0]);
});

test('an import counts its unsaved photos', async () => {
  const { store } = await startImport('imageProcessor', 'renderImage');

  assert.deepEqual(listUnsavedCounts(store), [3]);
});

test('a finished import is not listed', async () => {
  const { store, resume, completion } = await startImport('imageProcessor', 'renderImage');

  resume();
  await completion;

  assert.deepEqual(listUnsavedCounts(store), []);
});

test('cancelImports waits for the photo being written, and drops the rest', async () => {
  const { services, store, resume } = await startImport('imageProcessor', 'renderImage');

  const cancellation = store.cancelImports(DEFAULT_JOB_ID);
  resume();
  await cancellation;

  assert.deepEqual(
    [await countPhotos(services), await services.files.listDirectory(FAKE_CACHE_DIRECTORY)],
    [1, []],
  );
});

test('library photos that arrive after cancelImports are not added', async () => {
  const { services, store, resume, completion } = await startImport('photoPicker', 'pickPhotos');
  await store.cancelImports(DEFAULT_JOB_ID);

  resume();
  await completion;

  assert.equal(await countPhotos(services), 0);
});

test('cancelImports never drops a camera photo', async () => {
  const { services, store, resume, completion } = await startImport('photoPicker', 'takePhoto', 'camera');
  await store.cancelImports(DEFAULT_JOB_ID);

  resume();
  await completion;

  assert.equal(await countPhotos(services), 1);
});

test('cancelImports leaves the imports of another job', async () => {
  const { services, store, resume, completion } = await startImport('imageProcessor', 'renderImage');
  await store.cancelImports('job-2');

  resume();
  await completion;

  assert.equal(await countPhotos(services), 3);
});
