import { drawSignature, signAndGenerate } from '@/dev/driver/draw-signature';
import type { Preview } from '@/dev/driver/open-preview';
import {
  buildDeliverable,
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildSignature,
  buildTextNote,
  buildVoiceNote,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { SAMPLE_JOB_DETAILS, SAMPLE_PROFILE, SAMPLE_TASK_TEXTS } from '@/dev/samples/sample-details';
import { createSitePhoto } from '@/dev/samples/site-photo';
import { buildTasks, listDropTaskTexts } from '@/dev/samples/task-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence, tapControls } from '@/dev/screenshots/scene-steps';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

const SIGN_PATH = `${JOB_PATH}/sign`;

const record = buildJobRecord({
  job: { ...SAMPLE_JOB_DETAILS, status: 'in_progress' },
  tasks: buildTasks(SAMPLE_TASK_TEXTS, 10),
  captures: [buildPhoto(), buildPhoto(), buildPhoto(), buildTextNote(), buildMarkup()],
});

const largeRecord = buildJobRecord({
  job: {
    title:
      'Structured cabling, access control and camera refresh for the north and south clinic wings, levels 1 to 4, second phase',
  },
  tasks: buildTasks(listDropTaskTexts(500), 480),
  captures: Array.from({ length: 120 }, () => buildPhoto()),
});

const unfinishedRecord = buildJobRecord({
  tasks: record.tasks,
  captures: [buildVoiceNote({ transcriptStatus: 'pending' })],
  markupDrafts: [{ ...buildMarkup(), updatedAt: DEFAULT_TIMESTAMP }],
});

const signatures = [
  buildSignature(),
  buildSignature({
    signerName: 'Maximiliana Featherstonehaugh-Okonkwo',
    signedAt: '2027-01-09T14:41:00.000-08:00',
  }),
];
const twiceSignedRecord: JobRecord = {
  ...record,
  signatures,
  deliverables: signatures.map(({ id }, index) => buildDeliverable({ id: `pdf-${index}`, signatureId: id })),
};

const signScene = { path: SIGN_PATH, records: [record], profile: SAMPLE_PROFILE };
const unfinishedScene: Omit<Scene, 'name'> = {
  path: SIGN_PATH,
  records: [unfinishedRecord],
  settings: { transcriber: 'slow' },
};

function waitForCover({ page }: Preview): Promise<void> {
  return page.getByAltText('First page of the PDF').waitFor();
}

export const scenes: Scene[] = [
  {
    ...signScene,
    name: 'signed',
    supportsLandscape: true,
    async prepare(preview) {
      await preview.getControl('Signer name').fill('Dana Reyes');
      await drawSignature(preview);
    },
  },
  { ...signScene, name: 'empty-job', records: [buildJobRecord()] },
  {
    ...signScene,
    name: 'blocked',
    supportsLandscape: true,
    async prepare(preview) {
      await preview.page.getByLabel('Signature pad').evaluate((pad) => pad.scrollIntoView());
      await preview.tapControl('Generate PDF');
      await preview.waitForText('Ask the customer to sign here.');
    },
  },
  { ...signScene, name: 'large-job', records: [largeRecord] },
  { ...unfinishedScene, name: 'unfinished-work', supportsLandscape: true },
  { ...unfinishedScene, name: 'scrolled-to-pad', prepare: createTapSequence('Go to signature') },
  { ...unfinishedScene, name: 'technician-name', prepare: createTapSequence('Add your name to the report') },
  {
    ...unfinishedScene,
    name: 'pending-transcription',
    prepare: createTapSequence(/still being transcribed/),
  },
  {
    name: 'pending-photos',
    path: JOB_PATH,
    records: [buildJobRecord()],
    async prepare(preview) {
      await preview.page.evaluate(() => {
        window.previewBridge.services.imageProcessor.renderImage = () => new Promise(() => {});
      });
      const contents = createSitePhoto();
      const files = Array.from({ length: 12 }, (_, index) => ({ name: `IMG_${index}.jpg`, contents }));
      await preview.chooseFiles(() => preview.tapControl('Add from library'), files);
      await preview.waitForText('Saving 1 of 12');
      await tapControls(preview, 'Done', 'Sign & export', /12 photos are/);
    },
  },
  {
    ...signScene,
    name: 'missing-photo',
    files: { 'jobs/job-1/empty.jpg': new Uint8Array() },
    records: [
      {
        ...record,
        captures: [
          buildPhoto({ reportImage: { uri: 'jobs/job-1/empty.jpg', width: 4, height: 3, bytes: 1 } }),
        ],
      },
    ],
    prepare: (preview) => preview.waitForText('A photo or markup is missing'),
  },
  {
    ...signScene,
    name: 'leaving',
    path: JOB_PATH,
    async prepare(preview) {
      await preview.tapControl('Sign & export');
      await drawSignature(preview);
      await preview.tapControl('Back');
      await preview.waitForText('Discard the signature?');
    },
  },
  {
    ...signScene,
    name: 'generating',
    supportsLandscape: true,
    async prepare(preview) {
      await preview.page.evaluate(() => {
        window.previewBridge.services.printer.printToFile = () => new Promise(() => {});
      });
      await signAndGenerate(preview);
      await preview.waitForText('Laying out the pages');
    },
  },
  {
    ...signScene,
    name: 'no-space',
    settings: { freeSpace: 'none' },
    async prepare(preview) {
      await signAndGenerate(preview);
      await preview.waitForText('The PDF wasn’t generated');
    },
  },
  {
    ...signScene,
    name: 'delivered',
    async prepare(preview) {
      await signAndGenerate(preview);
      await preview.downloadSharedPdf();
      await waitForCover(preview);
    },
  },
  {
    name: 'out-of-date',
    path: `${JOB_PATH}/delivered?deliverableId=pdf-1`,
    records: [twiceSignedRecord],
    prepare: waitForCover,
  },
  {
    name: 'replaced',
    path: `${JOB_PATH}/delivered?deliverableId=pdf-0`,
    records: [twiceSignedRecord],
    prepare: waitForCover,
  },
  { name: 'pdf-not-found', path: `${JOB_PATH}/delivered?deliverableId=deleted`, records: [record] },
  {
    name: 'damaged-pdf',
    path: `${JOB_PATH}/delivered?deliverableId=damaged`,
    records: [
      { ...record, deliverables: [buildDeliverable({ id: 'damaged', pdfUri: 'jobs/job-1/damaged.pdf' })] },
    ],
    files: { 'jobs/job-1/damaged.pdf': new Uint8Array() },
    prepare: (preview) => preview.waitForText('This PDF can’t be opened'),
  },
  { name: 'signed-pdfs', path: `${JOB_PATH}/deliverables`, records: [twiceSignedRecord] },
  { name: 'no-signed-pdfs', path: `${JOB_PATH}/deliverables`, records: [record] },
  { name: 'review', path: `${JOB_PATH}/review`, records: [record], supportsLandscape: true },
  {
    name: 'review-tasks',
    path: `${JOB_PATH}/review`,
    records: [record],
    prepare: createTapSequence('Tasks'),
  },
];
