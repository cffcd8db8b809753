import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeServices } from '@/dev/fake-services';
import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildPhoto,
  buildVoiceNote,
} from '@/dev/record-builders';
import { getTotalBytes, measureDataUsage } from '@/lib/settings/data-usage';
import { DATA_USAGE_KEY, getJobKey } from '@/lib/storage/keys';
import { createJobServices, seedJob } from '@/tests/support/job-services';

function writeBytes({ files }, path, byteCount) {
  return files.writeFile(files.getUri(path), new Uint8Array(byteCount));
}

function getJobsDirectorySize({ files }) {
  return files.getDirectorySize(files.getUri('jobs'));
}

test('a fresh install uses no space', async () => {
  assert.equal(getTotalBytes(await measureDataUsage(createFakeServices(), [])), 0);
});

test('PDFs, documents and audio are each counted under their kind', async () => {
  const services = createFakeServices();
  const [deliverable, document, voiceNote] = [buildDeliverable(), buildDocument(), buildVoiceNote()];
  await writeBytes(services, deliverable.pdfUri, 3000);
  await writeBytes(services, document.localUri, 2000);
  await writeBytes(services, voiceNote.localUri, 1000);
  const record = buildJobRecord({
    deliverables: [deliverable],
    documents: [document],
    captures: [voiceNote],
  });
  await seedJob(services, record);

  const { reports, documents, audio } = await measureDataUsage(services, [record.job]);

  assert.deepEqual({ reports, documents, audio }, { reports: 3000, documents: 2000, audio: 1000 });
});

test('the kinds add up to the size of the files', async () => {
  const record = buildJobRecord({ documents: [buildDocument()], captures: [buildPhoto(), buildVoiceNote()] });
  const services = await createJobServices(record);

  const usage = await measureDataUsage(services, [record.job]);

  assert.equal(getTotalBytes(usage), await getJobsDirectorySize(services));
});

test('a job without images adds nothing to photos', async () => {
  const record = buildJobRecord();

  assert.equal((await measureDataUsage(await createJobServices(record), [record.job])).photos, 0);
});

test('the logo counts as other', async () => {
  const services = createFakeServices();
  await writeBytes(services, 'profile/logo.png', 500);

  assert.equal((await measureDataUsage(services, [])).other, 500);
});

test('the files of a damaged job count as other', async () => {
  const record = buildJobRecord({ captures: [buildPhoto()] });
  const services = await createJobServices(record);
  await services.keyValueStorage.setItem(getJobKey('record', record.job.id), '{');

  const usage = await measureDataUsage(services, [{ id: record.job.id }]);

  assert.equal(usage.other, await getJobsDirectorySize(services));
});

test('an unchanged job is not read again', async (t) => {
  const record = buildJobRecord({ captures: [buildPhoto()] });
  const services = await createJobServices(record);
  await measureDataUsage(services, [record.job]);
  const getItem = t.mock.method(services.keyValueStorage, 'getItem');

  await measureDataUsage(services, [record.job]);

  assert.deepEqual(
    getItem.mock.calls.flatMap((call) => call.arguments),
    [DATA_USAGE_KEY],
  );
});

test('a job with a new updatedAt is measured again', async () => {
  const photo = buildPhoto();
  const record = buildJobRecord({ captures: [photo] });
  const services = await createJobServices(record);
  await measureDataUsage(services, [record.job]);
  await writeBytes(services, photo.localUri, 9000);

  const usage = await measureDataUsage(services, [{ ...record.job, updatedAt: '2027-02-01T09:00:00.000Z' }]);

  assert.equal(usage.photos, await getJobsDirectorySize(services));
});

test('a deleted job leaves the total', async () => {
  const record = buildJobRecord({ captures: [buildPhoto()] });
  const services = await createJobServices(record);
  await measureDataUsage(services, [record.job]);

  assert.equal(getTotalBytes(await measureDataUsage(services, [])), 0);
});

test('a damaged cache is ignored', async () => {
  const record = buildJobRecord({ captures: [buildPhoto()] });
  const services = await createJobServices(record);
  await services.keyValueStorage.setItem(DATA_USAGE_KEY, '{"jobs":');

  assert.equal((await measureDataUsage(services, [record.job])).photos, await getJobsDirectorySize(services));
});

test('a phone too full to store the cache is still measured', async () => {
  const record = buildJobRecord({ captures: [buildPhoto()] });
  const services = await createJobServices(record);
  services.settings.storageWrites = 'fail';

  assert.equal((await measureDataUsage(services, [record.job])).photos, await getJobsDirectorySize(services));
});

test('an aborted measurement sizes no further job', async (t) => {
  const record = buildJobRecord();
  const services = await createJobServices(record);
  const getDirectorySize = t.mock.method(services.files, 'getDirectorySize');

  await measureDataUsage(services, [record.job], AbortSignal.abort());

  assert.equal(getDirectorySize.mock.callCount(), 0);
});
