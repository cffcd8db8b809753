import type { Preview } from '@/dev/driver/open-preview';
import { createPdfBytes } from '@/dev/pdf.fake';
import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildPhoto,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { buildDrawingSet, buildPageMarkup } from '@/dev/samples/drawing-records';
import type { Scene } from '@/dev/screenshots/scene';
import { createTapSequence } from '@/dev/screenshots/tap-controls';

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

const contents = {
  documents: [workOrder, drawingSet, lockedDocument, missingDocument],
  captures: [markup, ...Array.from({ length: 6 }, () => buildPhoto())],
};
const job = { records: [buildJobRecord(contents)], missingPaths: [missingDocument.localUri] };
const emptyJob = { records: [buildJobRecord()] };
const TAB_PATH = '/jobs/job-1?tab=documents';

function waitForPage({ page }: Preview): Promise<void> {
  return page.getByTestId('page-viewport').locator('img').first().waitFor({ state: 'attached' });
}

function waitForThumbnails({ page }: Preview): Promise<void> {
  return page
    .getByRole('button', { name: 'Page 4', exact: true })
    .locator('img')
    .waitFor({ state: 'attached' });
}

export const scenes: Scene[] = [
  { name: 'empty', ...emptyJob, path: TAB_PATH },
  { name: 'list', ...job, path: TAB_PATH },
  { name: 'attach', ...emptyJob, path: TAB_PATH, prepare: createTapSequence('Attach work order') },
  {
    name: 'refused',
    ...emptyJob,
    path: TAB_PATH,
    async prepare(preview) {
      await preview.tapControl('Attach work order');
      await preview.chooseFiles(
        () => preview.tapControl(/^Files/),
        [{ name: 'WO-48213.pdf', contents: '%PDF-1.7' }],
      );
      await preview.waitForText('partly downloaded');
    },
  },
  { name: 'menu', ...job, path: TAB_PATH, prepare: createTapSequence('Options for WO-48213.pdf') },
  {
    name: 'remove',
    ...job,
    path: TAB_PATH,
    prepare: createTapSequence(`Options for ${drawingSet.fileName}`, 'Remove'),
  },
  {
    name: 'viewer',
    ...job,
    path: '/jobs/job-1/viewer?documentId=plan',
    prepare: waitForPage,
    supportsLandscape: true,
  },
  {
    name: 'viewer-pages',
    ...job,
    path: '/jobs/job-1/viewer?documentId=plan',
    supportsLandscape: true,
    async prepare(preview) {
      await preview.tapControl('All pages');
      await waitForThumbnails(preview);
    },
  },
  {
    name: 'viewer-report',
    records: [buildJobRecord({ deliverables: [buildDeliverable({ id: 'report' })] })],
    path: '/jobs/job-1/viewer?deliverableId=report',
    prepare: waitForPage,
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
      await preview.tapControl('Attach work order');
      await preview.chooseFiles(() => preview.tapControl(/^Files/), [file]);
      await preview.tapControl(/^Alarm codes/);
      await preview.getControl('Password').fill('guess');
      await preview.getControl('Password').press('Enter');
      await preview.waitForText('didn’t open it');
    },
  },
  {
    name: 'missing-file',
    ...job,
    path: '/jobs/job-1/viewer?documentId=missing',
    prepare: (preview) => preview.waitForText('This file is missing'),
  },
  { name: 'sources-empty', ...emptyJob, path: '/jobs/job-1/markup' },
  {
    name: 'sources',
    records: [buildJobRecord({ ...contents, documents: [workOrder, drawingSet], markupDrafts: [draft] })],
    path: '/jobs/job-1/markup',
  },
  {
    name: 'marked-page',
    ...job,
    path: '/jobs/job-1/markup/pages?documentId=plan',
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
