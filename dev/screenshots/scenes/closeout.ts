import { drawSignature, signAndGenerate } from '@/dev/driver/draw-signature';
import {
  buildDeliverable,
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildSignature,
  buildTask,
  buildTextNote,
  buildVoiceNote,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import type { Scene } from '@/dev/screenshots/scene';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

const SIGN_PATH = '/jobs/job-1/sign';
const TASK_TEXTS = [
  'Check in with site contact',
  'Mount and ground the rack',
  'Label both ends of each drop',
  'Terminate patch panel A',
  'Certify all 48 drops',
  'Firestop the corridor sleeve',
  'Patch to the customer’s switch',
];
const DONE_TASK_COUNT = 5;

const profile = { techName: 'Sam Ortiz', company: 'Brightline Low Voltage' };

const record = buildJobRecord({
  job: {
    status: 'in_progress',
    customerName: 'Harbor Dental Group',
    siteAddress: '410 Pier Ave, Suite 200',
    workOrderNo: '48213',
  },
  tasks: TASK_TEXTS.map((text, sortIndex) => {
    const done = sortIndex < DONE_TASK_COUNT;
    return buildTask({ text, sortIndex, done, doneAt: done ? DEFAULT_TIMESTAMP : undefined });
  }),
  captures: [buildPhoto(), buildPhoto(), buildPhoto(), buildTextNote(), buildMarkup()],
});

const largeRecord = buildJobRecord({
  job: {
    title:
      'Structured cabling, access control and camera refresh for the north and south clinic wings, levels 1 to 4, second phase',
  },
  tasks: Array.from({ length: 500 }, (_, sortIndex) =>
    buildTask({
      text: `Terminate drop ${sortIndex + 1}`,
      sortIndex,
      done: sortIndex < 480,
      doneAt: sortIndex < 480 ? DEFAULT_TIMESTAMP : undefined,
    }),
  ),
  captures: Array.from({ length: 120 }, () => buildPhoto()),
});

const unfinishedRecord = buildJobRecord({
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

const signScene = { path: SIGN_PATH, records: [record], profile };
const unfinishedScene: Omit<Scene, 'name'> = {
  path: SIGN_PATH,
  records: [unfinishedRecord],
  settings: { transcriber: 'slow' },
};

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
  { name: 'empty-job', path: SIGN_PATH, records: [buildJobRecord()], profile },
  {
    ...signScene,
    name: 'blocked',
    supportsLandscape: true,
    async prepare(preview) {
      await preview.tapControl('Generate PDF');
      await preview.waitForText('Ask the customer to sign here.');
    },
  },
  { ...signScene, name: 'large-job', records: [largeRecord] },
  { ...unfinishedScene, name: 'unfinished-work' },
  {
    ...unfinishedScene,
    name: 'pending-transcription',
    prepare: (preview) => preview.tapControl(/still being transcribed/),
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
    path: '/jobs/job-1',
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
      await preview.page.getByAltText('First page of the PDF').waitFor();
    },
  },
  {
    name: 'out-of-date',
    path: '/jobs/job-1/delivered?deliverableId=pdf-1',
    records: [twiceSignedRecord],
    prepare: (preview) => preview.page.getByAltText('First page of the PDF').waitFor(),
  },
  {
    name: 'damaged-pdf',
    path: '/jobs/job-1/delivered?deliverableId=damaged',
    records: [
      { ...record, deliverables: [buildDeliverable({ id: 'damaged', pdfUri: 'jobs/job-1/damaged.pdf' })] },
    ],
    files: { 'jobs/job-1/damaged.pdf': new Uint8Array() },
    prepare: (preview) => preview.waitForText('This PDF can’t be opened'),
  },
  { name: 'signed-pdfs', path: '/jobs/job-1/deliverables', records: [twiceSignedRecord] },
  { name: 'no-signed-pdfs', path: '/jobs/job-1/deliverables', records: [record] },
  { name: 'review', path: '/jobs/job-1/review', records: [record], supportsLandscape: true },
  {
    name: 'review-tasks',
    path: '/jobs/job-1/review',
    records: [record],
    prepare: (preview) => preview.tapControl('Tasks'),
  },
];
