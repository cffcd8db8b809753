import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_DOCUMENT_BYTES } from '@/constants/limits';
import { FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { createJpegBytes } from '@/dev/images.fake';
import { createPdfBytes } from '@/dev/pdf.fake';
import { buildDocument, buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { attachDocument, removeDocument } from '@/lib/documents/attach-document';
import { getDocumentFile, getDocumentTitle } from '@/lib/documents/document-labels';
import { openSourceFile, readSourcePage } from '@/lib/documents/open-source-file';
import { createPageImageQueue, requestPageImage } from '@/lib/documents/request-page-image';
import { getPageRect, renderPageImage } from '@/lib/documents/source-page';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices } from '@/tests/support/job-services';

const LETTER_SIZE = { width: 612, height: 792 };

async function pickFile(services, contents, name = 'WO-48213.pdf') {
  const uri = `${FAKE_CACHE_DIRECTORY}/picked.tmp`;
  await services.files.writeFile(uri, contents);
  return { uri, name };
}

async function attachContents(contents, name = undefined) {
  const services = await createJobServices(buildJobRecord());
  const pickedFile = await pickFile(services, contents, name);
  return { services, jobDocument: await attachDocument(services, DEFAULT_JOB_ID, 'work_order', pickedFile) };
}

function listTemporaryUris({ files }) {
  return [...files.contents.keys()].filter((uri) => uri.startsWith(FAKE_CACHE_DIRECTORY));
}

test('attachDocument counts the pages of a PDF', async () => {
  const { jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE, LETTER_SIZE]));

  assert.equal(jobDocument.pageCount, 2);
});

test('attachDocument leaves no temporary file', async () => {
  const { services } = await attachContents(await createPdfBytes([LETTER_SIZE]));

  assert.deepEqual(listTemporaryUris(services), []);
});

test('attachDocument stores an image that is named like a PDF as an image', async () => {
  const { jobDocument } = await attachContents(createJpegBytes({ width: 800, height: 600 }), 'scan.pdf');

  assert.equal(jobDocument.mimeType, 'image/jpeg');
});

test('attachDocument keeps a file whose name holds a path inside the job directory', async () => {
  const { jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE]), '../../🏢 Level 1/2.pdf');

  assert.match(jobDocument.localUri, /^jobs\/job-1\/[\w-]+\.pdf$/);
});

test('attachDocument shows a name with slashes, dots and emoji as it is', async () => {
  const { jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE]), '../../🏢 Level 1/2.pdf');

  assert.equal(jobDocument.fileName, '../../🏢 Level 1/2.pdf');
});

test('attachDocument refuses a file over MAX_DOCUMENT_BYTES with the limit', async (t) => {
  const services = await createJobServices(buildJobRecord());
  const pickedFile = await pickFile(services, await createPdfBytes([LETTER_SIZE]));
  t.mock.method(services.files, 'getFileSize', async () => MAX_DOCUMENT_BYTES + 1);

  await assert.rejects(attachDocument(services, DEFAULT_JOB_ID, 'plan', pickedFile), {
    userMessage: /200 MB limit/,
  });
});

test('attachDocument names a file whose name is only control characters', async () => {
  const { jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE]), '\n\u202E');

  assert.equal(jobDocument.fileName, 'Untitled');
});

test('attachDocument refuses a PDF that the renderer cannot open, and keeps no file', async () => {
  const services = await createJobServices(buildJobRecord());
  const previousUris = [...services.files.contents.keys()];
  const pickedFile = await pickFile(services, '%PDF-1.7 nothing here %%EOF');

  await assert.rejects(attachDocument(services, DEFAULT_JOB_ID, 'plan', pickedFile), {
    userMessage: /damaged/,
  });

  assert.deepEqual([...services.files.contents.keys()], previousUris);
});

test('attachDocument survives a failure or a stop at any storage call', async () => {
  const bytes = await createPdfBytes([LETTER_SIZE]);
  await assertFaultTolerance({
    records: [buildJobRecord()],
    prepare: (services) => pickFile(services, bytes),
    operation: (services, pickedFile) => attachDocument(services, DEFAULT_JOB_ID, 'work_order', pickedFile),
  });
});

test('removeDocument survives a failure or a stop at any storage call', async () => {
  const jobDocument = buildDocument({ thumbnailUri: 'jobs/job-1/thumbnail.jpg' });
  await assertFaultTolerance({
    records: [buildJobRecord({ documents: [jobDocument] })],
    operation: ({ jobs }) => jobs.editJob(DEFAULT_JOB_ID, (record) => removeDocument(record, jobDocument.id)),
  });
});

test('openSourceFile remembers an accepted password', async () => {
  const { services, jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE], 'secret'));
  await openSourceFile(services, getDocumentFile(jobDocument), 'secret');

  assert.equal((await openSourceFile(services, getDocumentFile(jobDocument))).status, 'ready');
});

test('readSourcePage reads a later page of a locked PDF at its own size', async () => {
  const size = { width: 1224, height: 792 };
  const { services, jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE, size], 'secret'));
  const { source } = await openSourceFile(services, getDocumentFile(jobDocument), 'secret');

  assert.deepEqual((await readSourcePage(services, source, 1)).size, size);
});

test('getDocumentTitle drops an extension and keeps a revision number', () => {
  const titles = ['Level 2.PDF', 'Riser rev 2.10', '.pdf'].map((fileName) =>
    getDocumentTitle(buildDocument({ fileName })),
  );

  assert.deepEqual(titles, ['Level 2', 'Riser rev 2.10', '.pdf']);
});

test('renderPageImage cuts an image at whole pixels inside it', async () => {
  const { services, jobDocument } = await attachContents(createJpegBytes({ width: 800, height: 600 }));
  const { source } = await openSourceFile(services, getDocumentFile(jobDocument));

  const image = await renderPageImage(
    services,
    source.firstPage,
    { x: 700.6, y: 10.2, width: 99.4, height: 20 },
    1,
  );

  assert.deepEqual(image.rect, { x: 700, y: 10, width: 100, height: 21 });
});

test('requestPageImage deletes an image that finishes after its request was cancelled', async (t) => {
  const { services, jobDocument } = await attachContents(await createPdfBytes([LETTER_SIZE]));
  const page = (await openSourceFile(services, getDocumentFile(jobDocument))).source.firstPage;
  const queue = createPageImageQueue();
  const { renderRegion } = services.pdfRenderer;
  const request = {
    page,
    rect: getPageRect(page),
    pixelDensity: 1,
    onRender: assert.fail,
    onError: assert.fail,
  };

  const cancelRequest = requestPageImage(services, queue, request);
  const cancellingRender = t.mock.method(services.pdfRenderer, 'renderRegion', (regionRequest) =>
    renderRegion(regionRequest).finally(cancelRequest),
  );
  await queue(() => undefined);

  assert.equal(cancellingRender.mock.callCount(), 1);
  assert.deepEqual(listTemporaryUris(services), []);
});
