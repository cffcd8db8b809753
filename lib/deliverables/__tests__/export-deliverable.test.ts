import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';

import { createJpegBytes } from '@/dev/images.fake';
import { createPdfBytes } from '@/dev/pdf.fake';
import {
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildTask,
  buildWorkItem,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { exportDeliverable } from '@/lib/deliverables/export-deliverable';
import { ExportCancelledError } from '@/lib/report/export-task';
import { listImageObjects } from '@/lib/report/placeholders';
import { EMPTY_PROFILE } from '@/lib/storage/schemas/profile';
import { buildExportRequest, exportSignedPdf } from '@/tests/support/export-signed-pdf';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices } from '@/tests/support/job-services';

function listFileUris(services) {
  return [...services.files.contents.keys()].sort();
}

function createPhotoJob() {
  return buildJobRecord({ job: { status: 'in_progress' }, captures: [buildPhoto(), buildPhoto()] });
}

/** Runs `action` each time the printer starts. */
function interceptPrinting(services, action) {
  const { printToFile } = services.printer;
  services.printer.printToFile = async (request) => {
    await action(request);
    return printToFile(request);
  };
}

test('an export marks the job Delivered', async () => {
  const services = await createJobServices(createPhotoJob());

  await exportSignedPdf(services);

  assert.equal((await services.jobs.loadJob(DEFAULT_JOB_ID)).job.status, 'delivered');
});

test('an export stores the signature with the trimmed signer name', async () => {
  const services = await createJobServices(createPhotoJob());

  const { deliverable } = await exportSignedPdf(services, { signerName: '  Dana Reyes ' });

  const [signature] = (await services.jobs.loadJob(DEFAULT_JOB_ID)).signatures;
  assert.equal(signature.id, deliverable.signatureId);
  assert.equal(signature.signerName, 'Dana Reyes');
  assert.match(await services.files.readText(services.files.getUri(signature.imageUri)), /^<svg/);
});

test('an export replaces each placeholder with its stored JPEG', async () => {
  const services = await createJobServices(createPhotoJob());

  const { bytes } = await exportSignedPdf(services);

  const widths = listImageObjects(await PDFDocument.load(bytes)).map((image) => image.width);
  assert.deepEqual(widths, [1600, 1600]);
});

test('an export leaves only the PDF and the signature as new files', async () => {
  const services = await createJobServices(createPhotoJob());
  const previousUris = listFileUris(services);

  await exportSignedPdf(services);

  const newUris = listFileUris(services).filter((uri) => !previousUris.includes(uri));
  assert.deepEqual(newUris.map((uri) => uri.split('.').at(-1)).sort(), ['pdf', 'svg']);
});

test('a second export keeps the first PDF', async () => {
  const services = await createJobServices(createPhotoJob());
  const first = await exportSignedPdf(services);

  await exportSignedPdf(services);

  assert.deepEqual(
    await services.files.readBytes(services.files.getUri(first.deliverable.pdfUri)),
    first.bytes,
  );
});

test('a failed export leaves the previous PDF untouched', async () => {
  const services = await createJobServices(createPhotoJob());
  await exportSignedPdf(services);
  const previousContents = new Map(services.files.contents);
  services.pdfRenderer.getPageInfo = () => Promise.reject(new Error('injected failure'));

  await assert.rejects(exportSignedPdf(services), /injected failure/);

  assert.deepEqual(services.files.contents, previousContents);
});

test('an export lets timers run between images that take long to write', async (t) => {
  const services = await createJobServices(createPhotoJob());
  t.mock.timers.enable({ apis: ['Date'] });
  const events = [];
  function onProgress({ stage }) {
    if (stage !== 'writing') return;
    events.push('image');
    setTimeout(() => events.push('timer'));
    t.mock.timers.tick(100);
  }

  await exportSignedPdf(services, { onProgress });

  assert.deepEqual(events, ['image', 'timer', 'image', 'timer']);
});

test('cancelling while photos shrink to Email size leaves no file behind', async () => {
  const captures = [buildPhoto(), buildPhoto()].map((photo) => ({
    ...photo,
    reportImage: { ...photo.reportImage, bytes: 25e6 },
  }));
  const services = await createJobServices(buildJobRecord({ captures }));
  const previousUris = listFileUris(services);
  const controller = new AbortController();
  const onProgress = ({ stage, completedCount }) =>
    stage === 'reducing' && completedCount === 1 && controller.abort();

  await assert.rejects(
    exportSignedPdf(services, { imageQuality: 'email', signal: controller.signal, onProgress }),
    ExportCancelledError,
  );

  assert.deepEqual(listFileUris(services), previousUris);
});

test('an export survives a fault at each storage call', () =>
  assertFaultTolerance({
    records: [createPhotoJob()],
    operation: (services) => exportDeliverable(services, buildExportRequest()),
  }));

test('an export without a signer name is refused', async () => {
  const services = await createJobServices(createPhotoJob());

  await assert.rejects(exportSignedPdf(services, { signerName: ' ' }), /Enter the name/);
});

test('an export is refused when the content changes while it prints', async () => {
  const services = await createJobServices(createPhotoJob());
  interceptPrinting(services, () =>
    services.jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, tasks: [buildTask()] })),
  );

  await assert.rejects(exportSignedPdf(services), { userMessage: /The job changed/ });

  assert.deepEqual((await services.jobs.loadJob(DEFAULT_JOB_ID)).deliverables, []);
});

test('choosing the active work item while an export prints does not refuse it', async () => {
  const workItem = buildWorkItem();
  const services = await createJobServices(buildJobRecord({ workItems: [workItem] }));
  interceptPrinting(services, () =>
    services.jobs.editJob(DEFAULT_JOB_ID, (record) => ({
      ...record,
      job: { ...record.job, activeWorkItemId: workItem.id },
    })),
  );

  await assert.doesNotReject(exportSignedPdf(services));
});

for (const stage of ['checking', 'printing', 'writing', 'verifying']) {
  test(`cancelling at the ${stage} stage leaves no file behind`, async () => {
    const services = await createJobServices(createPhotoJob());
    const previousUris = listFileUris(services);
    const controller = new AbortController();
    const onProgress = (progress) => progress.stage === stage && controller.abort();

    await assert.rejects(
      exportSignedPdf(services, { signal: controller.signal, onProgress }),
      ExportCancelledError,
    );

    assert.deepEqual(listFileUris(services), previousUris);
  });
}

test('cancelling does not wait for a printer that never answers', async () => {
  const services = await createJobServices(createPhotoJob());
  const controller = new AbortController();
  interceptPrinting(services, () => new Promise(() => setImmediate(() => controller.abort())));

  await assert.rejects(exportSignedPdf(services, { signal: controller.signal }), ExportCancelledError);
});

test('progress counts the images as they are written', async () => {
  const services = await createJobServices(createPhotoJob());
  const events = [];

  await exportSignedPdf(services, {
    onProgress: (progress) => events.push(Object.values(progress).join(' ')),
  });

  assert.deepEqual(events, ['checking 0 0', 'printing 0 0', 'writing 0 2', 'writing 1 2', 'verifying 0 0']);
});

test('the screen stays awake only while an export runs', async () => {
  const services = await createJobServices(createPhotoJob());
  const holdCounts = [];
  interceptPrinting(services, () => holdCounts.push(services.display.holdCounts.keepAwake));

  await exportSignedPdf(services);

  assert.deepEqual([...holdCounts, services.display.holdCounts.keepAwake], [1, 0]);
});

test('an export without enough free space is refused before printing', async () => {
  const services = await createJobServices(createPhotoJob());
  Object.assign(services.settings, { freeSpace: 'none', printer: 'fail' });

  await assert.rejects(exportSignedPdf(services), { userMessage: /Free up 2 MB/ });
});

test('a missing photo file is named with its number and time', async () => {
  const record = createPhotoJob();
  const services = await createJobServices(record);
  await services.files.deleteFile(services.files.getUri(record.captures[1].reportImage.uri));

  await assert.rejects(exportSignedPdf(services), {
    userMessage: /^Photo 2 \(Jan 8, 9:00 AM\) can’t be read .* delete the photo/,
  });
});

test('a truncated markup image is named with the way to rebuild it', async () => {
  const markup = buildMarkup();
  const services = await createJobServices(buildJobRecord({ captures: [markup] }));
  const truncatedBytes = createJpegBytes(markup.flattenedImage).slice(0, -4);
  await services.files.writeFile(services.files.getUri(markup.flattenedImage.uri), truncatedBytes);

  await assert.rejects(exportSignedPdf(services), {
    userMessage: /^Markup “Level 2 plan” .* save it again/,
  });
});

test('a missing logo file points to Settings', async () => {
  const services = await createJobServices(createPhotoJob());
  const profile = { ...EMPTY_PROFILE, logoUri: 'profile/logo.png' };

  await assert.rejects(exportSignedPdf(services, { profile }), { userMessage: /logo .* In Settings/ });
});

test('a PDF that the printer left without its images is not delivered', async () => {
  const services = await createJobServices(createPhotoJob());
  services.printer.printToFile = async ({ paperSize }) =>
    services.writeTemporaryFile('pdf', await createPdfBytes([paperSize]));

  await assert.rejects(exportSignedPdf(services), /has 0 images/);
});

test('photos that were reduced to Email size are not reduced again to be inlined', async (t) => {
  const photo = buildPhoto();
  const captures = [{ ...photo, reportImage: { ...photo.reportImage, bytes: 25e6 } }];
  const services = await createJobServices(buildJobRecord({ captures }));
  const renderImage = t.mock.method(services.imageProcessor, 'renderImage');
  const { printToFile } = services.printer;
  services.printer = {
    maxHtmlBytes: Infinity,
    printToFile: (request) =>
      printToFile({ ...request, html: request.html.replace(/data:image\/png[^"]+/g, '') }),
  };

  await exportSignedPdf(services, { imageQuality: 'email' });

  assert.equal(renderImage.mock.callCount(), 1);
});

test('a PDF that the renderer counts differently is not delivered', async () => {
  const services = await createJobServices(createPhotoJob());
  services.pdfRenderer.getPageInfo = async () => ({ size: { width: 612, height: 792 }, pageCount: 99 });

  await assert.rejects(exportSignedPdf(services), /pageCount 99/);
});

for (const [regionCode, width] of [
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  [undefined, 595],
]) {
  test(`the paper is ${width} points wide for region ${regionCode}`, async () => {
    const services = await createJobServices(createPhotoJob());
    services.appInfo.regionCode = regionCode;

    const { bytes } = await exportSignedPdf(services);

    assert.equal((await PDFDocument.load(bytes)).getPage(0).getWidth(), width);
  });
}
