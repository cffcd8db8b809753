import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeFileStorage, FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { createJpegBytes } from '@/dev/images.fake';
import { buildJobRecord, buildWorkItem, DEFAULT_JOB_ID, DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import { addPhotos, saveSelection, takePendingSelection } from '@/lib/photos/add-photos';
import { summarizeFailures } from '@/lib/photos/describe-failures';
import { createSelection, readInterruptedSelections } from '@/lib/photos/photo-selection';
import { savePhoto } from '@/lib/photos/save-photo';
import { formatTime } from '@/lib/time/format-time';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { assertFaultTolerance, stopAfterStorageCall } from '@/tests/support/fault-injection';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';
import { addExifSegment, buildPickedPhoto } from '@/tests/support/photo-fixtures';

const workItem = buildWorkItem();
const record = buildJobRecord({ workItems: [workItem] });
const libraryTarget = { jobId: DEFAULT_JOB_ID, workItemId: workItem.id, source: 'library' };
const cameraTarget = { ...libraryTarget, source: 'camera' };

async function pickPhotos(pickedPhotos, target = libraryTarget) {
  const services = await createJobServices(record);
  services.clock.fixedTimestamp = DEFAULT_TIMESTAMP;
  services.photoPicker.queuedPhotos.push(...pickedPhotos);
  const { batch } = await addPhotos(services, target);
  const { photos } = buildTimeline(await services.jobs.loadJob(DEFAULT_JOB_ID));
  return { services, batch, photos };
}

/** Opens the camera, and relaunches without it ever returning. */
async function endAppInCamera() {
  const services = await createJobServices(record);
  services.clock.fixedTimestamp = DEFAULT_TIMESTAMP;
  await new Promise((reportOpen) => {
    const takePhoto = () => new Promise(() => reportOpen());
    void addPhotos({ ...services, photoPicker: { ...services.photoPicker, takePhoto } }, cameraTarget);
  });
  return launchJobServices(services);
}

/** Picks three photos, and relaunches while the second is being decoded. */
async function endAppInSecondPhoto() {
  const services = await createJobServices(record);
  services.photoPicker.queuedPhotos.push(
    ...['1.jpg', '2.jpg', '3.jpg'].map((name) => buildPickedPhoto({ name })),
  );
  const imageProcessor = { ...services.imageProcessor };
  await new Promise((reportDecoding) => {
    function onProgress({ savedIds }) {
      if (savedIds.length === 1) imageProcessor.renderImage = () => new Promise(() => reportDecoding());
    }
    void addPhotos({ ...services, imageProcessor }, libraryTarget, { onProgress });
  });
  return launchJobServices(services);
}

async function resumeSelections(services) {
  const selections = await readInterruptedSelections(services);
  return Promise.all(selections.map((selection) => saveSelection(services, selection)));
}

async function countCaptures({ jobs }) {
  return (await jobs.loadJob(DEFAULT_JOB_ID)).captures.length;
}

function getReportSize({ reportImage }) {
  return [reportImage.width, reportImage.height];
}

test('the original is kept byte for byte', async () => {
  const pickedPhoto = buildPickedPhoto();

  const { services, photos } = await pickPhotos([pickedPhoto]);

  assert.deepEqual(
    await services.files.readBytes(services.files.getUri(photos[0].localUri)),
    pickedPhoto.contents,
  );
});

test('the report copy is 1600 px wide', async () => {
  const { photos } = await pickPhotos([
    buildPickedPhoto({ contents: createJpegBytes({ width: 4000, height: 3000 }) }),
  ]);

  assert.deepEqual(getReportSize(photos[0]), [1600, 1200]);
});

test('a small photo is not enlarged', async () => {
  const { photos } = await pickPhotos([
    buildPickedPhoto({ contents: createJpegBytes({ width: 640, height: 480 }) }),
  ]);

  assert.deepEqual(getReportSize(photos[0]), [640, 480]);
});

test('a photo stored sideways gets a portrait report copy', async () => {
  const contents = addExifSegment(createJpegBytes({ width: 4000, height: 3000 }), { orientation: 6 });

  const { photos } = await pickPhotos([buildPickedPhoto({ contents })]);

  assert.deepEqual(getReportSize(photos[0]), [1600, 2133]);
});

test('the stored extension comes from the bytes, not from the file name', async () => {
  const { photos } = await pickPhotos([buildPickedPhoto({ name: '../../photo.heic' })]);

  assert.match(photos[0].localUri, /^jobs\/job-1\/[\w-]+\.jpg$/);
});

test('field fault: library photos get their EXIF time, in whatever order they are picked', async () => {
  const pickedPhotos = ['15:34:02', '15:26:20', '15:31:49'].map((time) =>
    buildPickedPhoto({ exifDateTime: `2023:07:03 ${time}`, exifOffset: '-04:00' }),
  );

  const { photos } = await pickPhotos(pickedPhotos);

  assert.deepEqual(
    photos.map((photo) => formatTime(photo.capturedAt)),
    ['3:26 PM', '3:31 PM', '3:34 PM'],
  );
});

test('a library photo without an EXIF time is undated, at the import time', async () => {
  const { photos } = await pickPhotos([buildPickedPhoto()]);

  assert.deepEqual([photos[0].origin, photos[0].capturedAt], ['library_undated', DEFAULT_TIMESTAMP]);
});

test('a camera photo takes its time from the clock that orders the other entries', async () => {
  const { photos } = await pickPhotos(
    [buildPickedPhoto({ exifDateTime: '2001:01:01 00:00:00' })],
    cameraTarget,
  );

  assert.equal(photos[0].capturedAt, DEFAULT_TIMESTAMP);
});

test('one unreadable photo of 50 does not lose the rest', async () => {
  const pickedPhotos = Array.from({ length: 50 }, () => buildPickedPhoto());
  pickedPhotos[20] = { name: 'broken.jpg', contents: 'not an image' };

  const { batch, photos } = await pickPhotos(pickedPhotos);

  assert.deepEqual([photos.length, batch.failures.map((failure) => failure.fileName)], [49, ['broken.jpg']]);
});

for (const [description, contents, expectedMessage] of [
  ['an empty file', '', /is empty/],
  ['a truncated JPEG', createJpegBytes({ width: 4000, height: 3000 }).slice(0, -2), /damaged/],
  ['a 120-megapixel image', createJpegBytes({ width: 12_000, height: 10_000 }), /110 megapixel limit/],
  ['a PDF named as a photo', '%PDF-1.7\n%%EOF', /isn’t an image/],
]) {
  test(`${description} is refused with its reason`, async () => {
    const { batch } = await pickPhotos([buildPickedPhoto({ contents })]);

    assert.match(summarizeFailures(batch), expectedMessage);
  });
}

test('no temporary file outlives a pick', async () => {
  const { services } = await pickPhotos([buildPickedPhoto(), buildPickedPhoto({ contents: 'not an image' })]);

  assert.deepEqual(await services.files.listDirectory(FAKE_CACHE_DIRECTORY), []);
});

test('progress is reported before each photo', async () => {
  const services = await createJobServices(record);
  services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto(), buildPickedPhoto());
  const savedCounts = [];

  await addPhotos(services, libraryTarget, {
    onProgress: (batch) => savedCounts.push(batch.savedIds.length),
  });

  assert.deepEqual(savedCounts, [0, 1, 2]);
});

test('a selection that the library rejects is explained as a cloud-only photo', async () => {
  const services = await createJobServices(record);
  services.photoPicker.pickPhotos = () => Promise.reject(new Error('failed to read picked image'));

  await assert.rejects(addPhotos(services, libraryTarget), { userMessage: /only in the cloud/ });
});

test('field fault: a photo is filed to its work item after Android ends the app in the camera', async () => {
  const services = await endAppInCamera();
  services.photoPicker.pendingPhotos.push(buildPickedPhoto());

  await saveSelection(services, await takePendingSelection(services));

  const { captures } = await services.jobs.loadJob(DEFAULT_JOB_ID);
  assert.deepEqual(
    captures.map((photo) => [photo.workItemId, photo.origin]),
    [[workItem.id, 'camera']],
  );
});

test('a recovered camera photo has the time when the camera opened, not that of the launch', async () => {
  const services = await endAppInCamera();
  services.clock.fixedTimestamp = '2027-01-08T09:04:00.000-08:00';
  services.photoPicker.pendingPhotos.push(buildPickedPhoto());

  await saveSelection(services, await takePendingSelection(services));

  assert.equal((await services.jobs.loadJob(DEFAULT_JOB_ID)).captures[0].capturedAt, DEFAULT_TIMESTAMP);
});

test('a pending photo that Android delivers after launch is still recovered', async () => {
  const services = await endAppInCamera();
  await takePendingSelection(services);
  services.photoPicker.pendingPhotos.push(buildPickedPhoto());

  const selection = await takePendingSelection(services);

  assert.equal(selection.photos.length, 1);
});

test('a target from the day before claims no pending photo', async () => {
  const services = await endAppInCamera();
  services.clock.fixedTimestamp = '2027-01-09T09:00:00.000-08:00';
  services.photoPicker.pendingPhotos.push(buildPickedPhoto());

  assert.equal(await takePendingSelection(services), undefined);
});

test('the pending photo of another picker is not filed to the last target', async () => {
  const { services } = await pickPhotos([buildPickedPhoto()]);
  services.photoPicker.pendingPhotos.push(buildPickedPhoto({ name: 'logo.jpg' }));

  assert.equal(await takePendingSelection(services), undefined);
});

test('the photos that were unsaved when the app ended are saved at launch', async () => {
  const services = await endAppInSecondPhoto();

  await resumeSelections(services);

  const { captures } = await services.jobs.loadJob(DEFAULT_JOB_ID);
  assert.deepEqual(
    captures.map((photo) => photo.workItemId),
    [workItem.id, workItem.id, workItem.id],
  );
});

test('unsaved photos are saved after the cache directory was emptied', async () => {
  const services = await endAppInSecondPhoto();
  await services.files.deleteDirectory(FAKE_CACHE_DIRECTORY);

  await resumeSelections(services);

  assert.equal(await countCaptures(services), 3);
});

test('unsaved photos are saved after an update moved the document directory', async () => {
  const endedServices = await endAppInSecondPhoto();
  const movedContents = [...endedServices.files.contents].map(([uri, bytes]) => [
    uri.replace('file:///', 'file:///updated/'),
    bytes,
  ]);
  endedServices.files.contents.clear();
  for (const [uri, bytes] of movedContents) endedServices.files.contents.set(uri, bytes);
  const files = createFakeFileStorage(endedServices.files.contents, 'file:///updated/documents');
  const services = await launchJobServices({ ...endedServices, files });

  await resumeSelections(services);

  assert.equal(await countCaptures(services), 3);
});

test('a photo whose decoding ended the app twice is reported, not retried', async () => {
  const relaunchedServices = await endAppInSecondPhoto();
  await new Promise((reportDecoding) => {
    const imageProcessor = { renderImage: () => new Promise(() => reportDecoding()) };
    void resumeSelections({ ...relaunchedServices, imageProcessor });
  });

  const [{ failures }] = await resumeSelections(await launchJobServices(relaunchedServices));

  assert.deepEqual(failures, [
    { fileName: '2.jpg', userMessage: 'Demarc closed while saving. Add it again.' },
  ]);
});

test('each photo is saved once, after whichever storage call the app ends', async () => {
  for (let callIndex = 0, hasStopped = true; hasStopped; callIndex += 1) {
    const services = await createJobServices(record);
    services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto());
    const { photos } = await services.photoPicker.pickPhotos({ allowsMultiple: true });
    const selection = createSelection(services, libraryTarget, photos, DEFAULT_TIMESTAMP);
    hasStopped = await stopAfterStorageCall(services, callIndex, (faultyServices) =>
      saveSelection(faultyServices, selection),
    );
    const relaunchedServices = await launchJobServices(services);

    await resumeSelections(relaunchedServices);

    assert.equal(await countCaptures(relaunchedServices), 2, `callIndex ${callIndex}`);
  }
});

test('no staged file outlives a resumed selection', async () => {
  const services = await endAppInSecondPhoto();

  await resumeSelections(services);

  assert.deepEqual(
    [...services.files.contents.keys()].filter((uri) => uri.includes('/selections/')),
    [],
  );
});

test('a finished selection is not resumed, even when a photo failed', async () => {
  const { services } = await pickPhotos([buildPickedPhoto({ contents: 'not an image' })]);

  assert.deepEqual(await readInterruptedSelections(services), []);
});

test('deleting the job while its photos save reports no failure', async () => {
  const services = await createJobServices(record);
  services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto());
  const onProgress = () => void services.jobs.deleteJob(DEFAULT_JOB_ID);

  const { batch } = await addPhotos(services, libraryTarget, { onProgress });

  assert.deepEqual(batch.failures, []);
});

test('the selection of a deleted job is not resumed', async () => {
  const services = await endAppInSecondPhoto();
  await services.jobs.deleteJob(DEFAULT_JOB_ID);

  assert.deepEqual(await readInterruptedSelections(services), []);
});

test('the selection of a job that fails to load is kept for the next launch', async (t) => {
  const services = await endAppInSecondPhoto();
  t.mock.method(services.jobs, 'loadJob', () => Promise.reject(new Error('injected failure')), { times: 1 });
  await readInterruptedSelections(services);

  assert.equal((await readInterruptedSelections(services)).length, 1);
});

test('savePhoto tolerates a fault at each storage call', () =>
  assertFaultTolerance({
    records: [record],
    prepare: (services) => services.writeTemporaryFile('tmp', buildPickedPhoto().contents),
    operation: (services, uri) => savePhoto(services, cameraTarget, { uri, name: 'IMG_0001.jpg' }),
  }));

test('addPhotos tolerates a fault at each storage call, and reports every loss', () =>
  assertFaultTolerance({
    records: [record],
    prepare: ({ photoPicker }) => photoPicker.queuedPhotos.push(buildPickedPhoto()),
    operation: async (services) =>
      assert.deepEqual((await addPhotos(services, cameraTarget)).batch.failures, []),
  }));
