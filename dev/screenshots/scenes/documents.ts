import type { ChosenFile } from '@/dev/driver/file-transfer';
import type { Preview } from '@/dev/driver/open-preview';
import { createPdfBytes } from '@/dev/pdf.fake';
import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildPhoto,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { createWorkOrderPdf } from '@/dev/samples/documents/work-order';
import { buildDrawingSet, buildPageMarkup } from '@/dev/samples/drawing-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createStubbedLaunch, createTapSequence, waitForPageImage } from '@/dev/screenshots/scene-steps';

const drawingSet = buildDrawingSet(12);
const workOrder = buildDocument({ id: 'order', thumbnailUri: 'jobs/job-1/order-thumbnail.jpg' });
const lockedDocument = buildDocument({
  id: 'locked',
  kind: 'other',
  fileName: 'Alarm codes.pdf',
  pageCount: undefined,
});
const missingDocument = buildDocument({
  id: 'missing',
  kind: 'other',
  fileName: 'Level 2 structured cabling specification and acceptance criteria, revision C (final).pdf',
});
const markup = buildPageMarkup(drawingSet, 1);
const { id, source, sourceDocumentId, annotationsUri, summary } = buildPageMarkup(drawingSet, 2);
const draft = { id, source, sourceDocumentId, annotationsUri, summary, updatedAt: DEFAULT_TIMESTAMP };

const collections = {
  documents: [workOrder, drawingSet, lockedDocument, missingDocument],
  captures: [markup, ...Array.from({ length: 6 }, () => buildPhoto())],
};
const fullJob = { records: [buildJobRecord(collections)], missingPaths: [missingDocument.localUri] };
const emptyJob = { records: [buildJobRecord()] };
const TAB_PATH = `${JOB_PATH}?tab=documents`;
const VIEWER_PATH = `${JOB_PATH}/viewer?documentId=${drawingSet.id}`;

function waitForThumbnails({ page }: Preview): Promise<void> {
  return page
    .getByRole('button', { name: 'Page 4', exact: true })
    .locator('img')
    .waitFor({ state: 'attached' });
}

async function attachWorkOrder(preview: Preview, file: ChosenFile): Promise<void> {
  await preview.tapControl('Attach work order');
  await preview.chooseFiles(() => preview.tapControl(/^Files/), [file]);
}

export const scenes: Scene[] = [
  { name: 'empty', ...emptyJob, path: TAB_PATH },
  { name: 'list', ...fullJob, path: TAB_PATH },
  { name: 'attach', ...emptyJob, path: TAB_PATH, prepare: createTapSequence('Attach work order') },
  {
    name: 'refused',
    ...emptyJob,
    path: TAB_PATH,
    async prepare(preview) {
      await attachWorkOrder(preview, { name: 'WO-48213.pdf', contents: '%PDF-1.7' });
      await preview.waitForText('partly downloaded');
    },
  },
  {
    name: 'attaching',
    ...emptyJob,
    path: TAB_PATH,
    async prepare(preview) {
      await preview.page.evaluate(() => {
        window.previewBridge.services.pdfRenderer.getPageInfo = () => new Promise(() => {});
      });
      await attachWorkOrder(preview, { name: 'WO-48213.pdf', contents: await createWorkOrderPdf() });
      await preview.waitForText('Attaching…');
    },
  },
  { name: 'menu', ...fullJob, path: TAB_PATH, prepare: createTapSequence('Options for WO-48213.pdf') },
  {
    name: 'remove',
    ...fullJob,
    path: TAB_PATH,
    prepare: createTapSequence(`Options for ${drawingSet.fileName}`, 'Remove'),
  },
  {
    name: 'viewer',
    ...fullJob,
    path: VIEWER_PATH,
    prepare: waitForPageImage,
    supportsLandscape: true,
  },
  {
    name: 'viewer-pages',
    ...fullJob,
    path: VIEWER_PATH,
    supportsLandscape: true,
    async prepare(preview) {
      await preview.tapControl('All pages');
      await waitForThumbnails(preview);
    },
  },
  {
    name: 'viewer-report',
    records: [buildJobRecord({ deliverables: [buildDeliverable({ id: 'report' })] })],
    path: `${JOB_PATH}/viewer?deliverableId=report`,
    prepare: waitForPageImage,
  },
  {
    name: 'password',
    ...emptyJob,
    path: TAB_PATH,
    supportsLandscape: true,
    async prepare(preview) {
      const file = {
        name: 'Alarm codes.pdf',
        contents: await createPdfBytes([{ width: 612, height: 792 }], 'secret'),
      };
      await attachWorkOrder(preview, file);
      await preview.tapControl(/^Alarm codes/);
      await preview.getControl('Password').fill('guess');
      await preview.getControl('Password').press('Enter');
      await preview.waitForText('didn’t open it');
    },
  },
  {
    name: 'missing-file',
    ...fullJob,
    path: `${JOB_PATH}/viewer?documentId=missing`,
    prepare: (preview) => preview.waitForText('This file is missing'),
  },
  { name: 'not-found', ...emptyJob, path: VIEWER_PATH },
  {
    name: 'opening',
    ...fullJob,
    path: VIEWER_PATH,
    prepare: createStubbedLaunch(() => {
      window.previewBridge.services.pdfRenderer.getPageInfo = () => new Promise(() => {});
    }, 'Opening…'),
  },
  {
    name: 'page-loading',
    ...fullJob,
    path: VIEWER_PATH,
    prepare: createStubbedLaunch(() => {
      window.previewBridge.services.pdfRenderer.renderRegion = () => new Promise(() => {});
    }, 'Loading page…'),
  },
  {
    name: 'page-failure',
    ...fullJob,
    path: VIEWER_PATH,
    supportsLandscape: true,
    prepare: createStubbedLaunch(() => {
      window.previewBridge.services.pdfRenderer.renderRegion = () => Promise.reject(new Error('stubbed'));
    }, 'This page can’t be shown'),
  },
  {
    name: 'damaged-draft',
    records: [buildJobRecord({ documents: [drawingSet], markupDrafts: [draft] })],
    files: { [draft.annotationsUri]: '{' },
    path: `${JOB_PATH}/markup/${draft.id}`,
    prepare: (preview) => preview.waitForText('These marks can’t be opened'),
  },
  { name: 'sources-empty', ...emptyJob, path: `${JOB_PATH}/markup` },
  {
    name: 'sources',
    records: [buildJobRecord({ ...collections, documents: [workOrder, drawingSet], markupDrafts: [draft] })],
    path: `${JOB_PATH}/markup`,
  },
  {
    name: 'marked-page',
    ...fullJob,
    path: `${JOB_PATH}/markup/pages?documentId=plan`,
    async prepare(preview) {
      await waitForThumbnails(preview);
      await preview.tapControl('Page 2, marked up');
    },
  },
  {
    name: 'draft-banner',
    records: [buildJobRecord({ documents: [drawingSet], markupDrafts: [draft] })],
    path: TAB_PATH,
  },
];
