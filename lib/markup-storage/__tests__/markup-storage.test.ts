import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDevice, buildPin, buildPolyline } from '@/dev/annotation-builders';
import { FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { createJpegBytes } from '@/dev/images.fake';
import {
  buildDocument,
  buildJobRecord,
  buildPhoto,
  buildWorkItem,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { removeDocument } from '@/lib/documents/attach-document';
import { openSourceFile } from '@/lib/documents/open-source-file';
import { loadMarkup } from '@/lib/markup-storage/load-markup';
import { listMarkupEntries } from '@/lib/markup-storage/markup-entries';
import { writeMarkupDraft } from '@/lib/markup-storage/markup-drafts';
import { findMarkup, findMarkupOrigin } from '@/lib/markup-storage/markup-target';
import { createMarkupWriter, DRAFT_DELAY_MS } from '@/lib/markup-storage/markup-writer';
import { saveMarkup } from '@/lib/markup-storage/save-markup';
import { setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

const MARKUP_ID = 'markup-1';
const pin = buildPin();
const arrow = buildPolyline();

function buildPlanRecord({ job = {}, ...collections } = {}) {
  const localUri = `jobs/${job.id ?? DEFAULT_JOB_ID}/plan.jpg`;
  const plan = buildDocument({ id: 'plan', localUri, mimeType: 'image/jpeg', pageCount: undefined });
  return buildJobRecord({ job, documents: [plan], ...collections });
}

async function tryOpenMarkup(services, target = { documentId: 'plan' }, jobId = DEFAULT_JOB_ID) {
  const origin = findMarkupOrigin(await services.jobs.loadJob(jobId), { markupId: MARKUP_ID, ...target });
  const { source } = await openSourceFile(services, { type: origin.source.type, path: origin.source.uri });
  return loadMarkup(services, origin, source);
}

const openMarkup = async (...openArguments) => (await tryOpenMarkup(...openArguments)).markup;
const withAnnotations = (markup, annotations) => ({ ...markup.content, annotations });
const readRecord = (services) => services.jobs.loadJob(DEFAULT_JOB_ID);

function createCapturePage({ files }) {
  return async ({ pixelSize }) => {
    const uri = `${FAKE_CACHE_DIRECTORY}/capture.jpg`;
    await files.writeFile(uri, createJpegBytes(pixelSize));
    return uri;
  };
}

function saveAnnotations(services, markup, annotations, jobId = DEFAULT_JOB_ID) {
  return saveMarkup(
    services,
    jobId,
    markup,
    withAnnotations(markup, annotations),
    createCapturePage(services),
  );
}

async function openWriter(onDraftFailure = assert.fail) {
  const services = await createJobServices(buildPlanRecord());
  const markup = await openMarkup(services);
  return { services, markup, writer: createMarkupWriter(services, DEFAULT_JOB_ID, markup, onDraftFailure) };
}

test('a saved markup reopens with its annotations after its document is removed', async () => {
  const services = await createJobServices(buildPlanRecord());
  await saveAnnotations(services, await openMarkup(services), [pin, arrow]);

  await services.jobs.editJob(DEFAULT_JOB_ID, (record) => removeDocument(record, 'plan'));

  assert.deepEqual((await openMarkup(await launchJobServices(services), {})).content.annotations, [
    pin,
    arrow,
  ]);
});

test('saving again keeps the time of the first save and records the edit', async () => {
  const services = await createJobServices(buildPlanRecord());
  const markup = await openMarkup(services);
  services.clock.fixedTimestamp = '2027-01-08T09:00:00.000-08:00';
  await saveAnnotations(services, markup, [pin]);
  services.clock.fixedTimestamp = '2027-01-08T11:00:00.000-08:00';

  await saveAnnotations(services, markup, [pin, arrow]);

  const { capturedAt, editedAt } = findMarkup(await readRecord(services), MARKUP_ID);
  assert.deepEqual(
    [capturedAt, editedAt],
    ['2027-01-08T09:00:00.000-08:00', '2027-01-08T11:00:00.000-08:00'],
  );
});

test('a markup is filed to the work item that was active when it opened', async () => {
  const workItems = [buildWorkItem({ id: 'rack' }), buildWorkItem({ id: 'drop' })];
  const services = await createJobServices(buildPlanRecord({ workItems, job: { activeWorkItemId: 'rack' } }));
  const markup = await openMarkup(services);
  await services.jobs.editJob(DEFAULT_JOB_ID, (record) => setActiveWorkItem(record, 'drop'));

  await saveAnnotations(services, markup, [pin]);

  assert.equal(findMarkup(await readRecord(services), MARKUP_ID).workItemId, 'rack');
});

function createServicesWithActiveDrop() {
  const workItems = [buildWorkItem({ id: 'drop' })];
  return createJobServices(buildPlanRecord({ workItems, job: { activeWorkItemId: 'drop' } }));
}

test('a new markup is not filed to the work item of a device on another one', async () => {
  const services = await createServicesWithActiveDrop();
  await saveAnnotations(services, await openMarkup(services), [buildDevice({ workItemId: 'drop' })]);

  const nextMarkup = await openMarkup(services, { markupId: 'markup-2', documentId: 'plan' });

  assert.equal(nextMarkup.workItemId, undefined);
});

test('a restored draft is not filed to the work item of its own pin', async () => {
  const services = await createServicesWithActiveDrop();
  const markup = await openMarkup(services);
  const content = withAnnotations(markup, [buildPin({ workItemId: 'drop' })]);
  await writeMarkupDraft(services, DEFAULT_JOB_ID, markup, content);

  const restoredMarkup = await openMarkup(services);

  assert.equal(restoredMarkup.workItemId, undefined);
});

test('the markup of a photo is filed with that photo', async () => {
  const photo = buildPhoto({ workItemId: 'rack' });
  const services = await createJobServices(
    buildJobRecord({ workItems: [buildWorkItem({ id: 'rack' })], captures: [photo] }),
  );

  await saveAnnotations(services, await openMarkup(services, { photoId: photo.id }), [arrow]);

  assert.equal(findMarkup(await readRecord(services), MARKUP_ID).workItemId, 'rack');
});

test('a drawing is flattened with at most MAX_BITMAP_SIDE_PX on its long side', async () => {
  const services = await createJobServices(buildPlanRecord());
  const { files } = services;
  await files.writeFile(
    files.getUri('jobs/job-1/plan.jpg'),
    createJpegBytes({ width: 10_000, height: 5000 }),
  );

  await saveAnnotations(services, await openMarkup(services), [pin]);

  const { width, height } = findMarkup(await readRecord(services), MARKUP_ID).flattenedImage;
  assert.deepEqual({ width, height }, { width: 4096, height: 2048 });
});

test('saving leaves no temporary file', async () => {
  const services = await createJobServices(buildPlanRecord());

  await saveAnnotations(services, await openMarkup(services), [pin]);

  assert.deepEqual(await services.files.listDirectory(FAKE_CACHE_DIRECTORY), []);
});

test('a damaged annotations file is reported, not opened as empty', async () => {
  const services = await createJobServices(buildPlanRecord());
  await saveAnnotations(services, await openMarkup(services), [pin]);
  const { annotationsUri } = findMarkup(await readRecord(services), MARKUP_ID);

  await services.files.writeFile(services.files.getUri(annotationsUri), '{"schemaVersion":1,"annot');

  assert.deepEqual(await tryOpenMarkup(services), { status: 'damaged' });
});

test('a draft opens in place of the saved version after a restart', async () => {
  const { services, markup, writer } = await openWriter();
  await saveAnnotations(services, markup, [pin]);

  writer.scheduleDraft(withAnnotations(markup, [pin, arrow]));
  await writer.flushDraft();

  assert.deepEqual((await openMarkup(await launchJobServices(services))).content.annotations, [pin, arrow]);
});

test('a saved markup with a draft is listed once, as unsaved', async () => {
  const { services, markup } = await openWriter();
  await saveAnnotations(services, markup, [pin]);

  await writeMarkupDraft(services, DEFAULT_JOB_ID, markup, withAnnotations(markup, [pin, arrow]));

  assert.deepEqual(
    listMarkupEntries(await readRecord(services)).map(({ hasDraft }) => hasDraft),
    [true],
  );
});

test('a later change does not restart the draft delay', async (context) => {
  const { services, markup, writer } = await openWriter();
  context.mock.timers.enable({ apis: ['setTimeout'] });

  writer.scheduleDraft(withAnnotations(markup, [pin]));
  context.mock.timers.tick(DRAFT_DELAY_MS - 1);
  writer.scheduleDraft(withAnnotations(markup, [pin, arrow]));
  context.mock.timers.tick(1);
  await new Promise(setImmediate);

  assert.equal((await readRecord(services)).markupDrafts[0].summary.annotationCount, 2);
});

test('a draft that is being written does not outlive a discard', async () => {
  const { services, markup, writer } = await openWriter();
  writer.scheduleDraft(withAnnotations(markup, [pin]));
  const flush = writer.flushDraft();
  await Promise.resolve();

  await Promise.all([flush, writer.discardDraft()]);

  assert.deepEqual((await readRecord(services)).markupDrafts, []);
});

test('a save leaves no draft, even after a later flush', async () => {
  const { services, markup, writer } = await openWriter();
  const content = withAnnotations(markup, [pin]);
  writer.scheduleDraft(content);

  await writer.save(content, createCapturePage(services));
  await writer.flushDraft();

  assert.deepEqual((await readRecord(services)).markupDrafts, []);
});

test('a failed capture keeps the work as a draft', async () => {
  const { services, markup, writer } = await openWriter();
  const content = withAnnotations(markup, [pin]);
  writer.scheduleDraft(content);

  await assert.rejects(writer.save(content, () => Promise.reject(new Error('out of memory'))));

  assert.deepEqual((await openMarkup(services)).content.annotations, [pin]);
});

test('a draft that failed is written by the next flush', async () => {
  const { services, markup, writer } = await openWriter();
  writer.scheduleDraft(withAnnotations(markup, [pin]));
  services.settings.storageWrites = 'fail';
  await assert.rejects(writer.flushDraft());
  services.settings.storageWrites = 'succeed';

  await writer.flushDraft();

  assert.equal((await readRecord(services)).markupDrafts.length, 1);
});

async function prepareSavedMarkupWithDraft(services) {
  const markup = await openMarkup(services);
  await saveAnnotations(services, markup, [pin]);
  await writeMarkupDraft(services, DEFAULT_JOB_ID, markup, withAnnotations(markup, []));
  return markup;
}

const OPERATIONS = {
  'writing a draft': (services, markup) =>
    writeMarkupDraft(services, DEFAULT_JOB_ID, markup, withAnnotations(markup, [pin, arrow])),
  'discarding a draft': (services, markup) =>
    createMarkupWriter(services, DEFAULT_JOB_ID, markup, assert.fail).discardDraft(),
  'saving a markup': (services, markup) => saveAnnotations(services, markup, [pin, arrow]),
};

for (const [name, operation] of Object.entries(OPERATIONS)) {
  test(`${name} survives a failure or a stop at any storage call`, () =>
    assertFaultTolerance({ records: [buildPlanRecord()], prepare: prepareSavedMarkupWithDraft, operation }));
}

test('field fault: every job loads after 7 MB of annotations are saved across jobs', async () => {
  const jobIds = ['job-a', 'job-b', 'job-c', 'job-d'];
  const services = await createJobServices(...jobIds.map((id) => buildPlanRecord({ job: { id } })));
  const points = Array.from({ length: 60 }, (_, index) => ({ x: index * 20, y: (index % 2) * 300 }));
  const strokes = Array.from({ length: 3000 }, () => buildPolyline({ type: 'pen', points }));
  for (const jobId of jobIds) {
    await saveAnnotations(
      services,
      await openMarkup(services, { documentId: 'plan' }, jobId),
      strokes,
      jobId,
    );
  }
  assert.ok((await services.files.getDirectorySize(services.files.getUri('jobs'))) > 7_000_000);

  const relaunched = await launchJobServices(services);

  for (const jobId of jobIds) {
    assert.equal((await openMarkup(relaunched, {}, jobId)).content.annotations.length, 3000);
  }
});
