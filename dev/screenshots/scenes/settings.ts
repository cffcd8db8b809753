import { SAMPLE_PROFILE } from '@/dev/samples/sample-details';
import { createStubbedLaunch, createTapSequence } from '@/dev/screenshots/scene-steps';
import { createCanvas } from '@napi-rs/canvas';

import { INK_COLORS } from '@/constants/theme';
import {
  buildDeliverable,
  buildDocument,
  buildJobRecord,
  buildPhoto,
  buildVoiceNote,
} from '@/dev/record-builders';
import type { Scene } from '@/dev/screenshots/scene';

const LOGO_PATH = 'profile/logo.png';
const LOGO_HEIGHT_PX = 240;

/** Signal bars on a rounded plate. */
function createLogoPng(widthPx: number): Uint8Array {
  const canvas = createCanvas(widthPx, LOGO_HEIGHT_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = INK_COLORS.black;
  context.roundRect(0, 0, widthPx, LOGO_HEIGHT_PX, 56);
  context.fill();
  context.fillStyle = INK_COLORS.amber;
  [50, 90, 130].forEach((height, index) => context.fillRect(56 + 48 * index, 185 - height, 32, height));
  return new Uint8Array(canvas.toBuffer('image/png'));
}

const photo = buildPhoto();
const voiceNote = buildVoiceNote();
const jobDocument = buildDocument();
const deliverable = buildDeliverable();

const FILLED_SETTINGS = {
  path: '/settings',
  profile: { ...SAMPLE_PROFILE, logoUri: LOGO_PATH },
  records: [
    buildJobRecord({ captures: [photo, voiceNote], documents: [jobDocument], deliverables: [deliverable] }),
  ],
  files: {
    [LOGO_PATH]: createLogoPng(LOGO_HEIGHT_PX),
    [photo.localUri]: new Uint8Array(900_000),
    [deliverable.pdfUri]: new Uint8Array(480_000),
    [jobDocument.localUri]: new Uint8Array(240_000),
    [voiceNote.localUri]: new Uint8Array(120_000),
  },
};

export const scenes: Scene[] = [
  { name: 'empty', path: '/settings' },
  { ...FILLED_SETTINGS, name: 'filled' },
  {
    ...FILLED_SETTINGS,
    name: 'app-data',
    prepare: (preview) =>
      preview.page.getByText(/^Demarc \d/).evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'long-text',
    path: '/settings',
    profile: {
      techName: 'Maximiliana Featherstonehaugh-Okonkwo',
      company: 'Brightline Low Voltage, Security and Audio-Visual Integration Services, LLC',
      logoUri: LOGO_PATH,
      planId: 'pro_month',
    },
    files: { [LOGO_PATH]: createLogoPng(3 * LOGO_HEIGHT_PX) },
  },
  { ...FILLED_SETTINGS, name: 'logo-menu', prepare: createTapSequence('Logo, Change') },
  { ...FILLED_SETTINGS, name: 'remove-logo', prepare: createTapSequence('Logo, Change', 'Remove logo') },
  {
    name: 'unreadable-files',
    path: '/settings',
    profile: FILLED_SETTINGS.profile,
    files: { [LOGO_PATH]: 'not an image' },
    prepare: createStubbedLaunch(() => {
      window.previewBridge.services.files.getDirectorySize = () => Promise.reject(new Error('stubbed'));
    }, 'Couldn’t measure'),
  },
  {
    name: 'failed-write',
    path: '/settings',
    async prepare(preview) {
      await preview.updateSettings({ storageWrites: 'fail' });
      await preview.getControl('Technician name').fill('Sam Ortiz');
      await preview.waitForText('What you typed isn’t saved');
    },
  },
  { name: 'privacy', path: '/privacy' },
  { name: 'terms', path: '/terms' },
];
