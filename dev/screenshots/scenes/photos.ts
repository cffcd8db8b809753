import type { ChosenFile } from '@/dev/driver/file-transfer';
import type { Preview } from '@/dev/driver/open-preview';
import { createSitePhoto } from '@/dev/samples/site-photo';
import { buildTimelineRecord } from '@/dev/samples/timeline-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence, tapControls } from '@/dev/screenshots/scene-steps';

const job = { path: JOB_PATH, records: [buildTimelineRecord()] };
const photos = [0, 1, 2].map((variant) => ({
  name: `IMG_${variant}.jpg`,
  contents: createSitePhoto({ variant }),
}));

function openCamera(preview: Preview, files: ChosenFile[]): Promise<void> {
  return preview.chooseFiles(() => preview.tapControl('Photo'), files);
}

async function takePhotos(preview: Preview): Promise<void> {
  await openCamera(preview, []);
  for (const photo of photos) await preview.chooseFiles(() => preview.tapControl('Take photo'), [photo]);
  await preview.waitForText('3 photos');
}

async function takePhotosAndChangeWorkItem(preview: Preview): Promise<void> {
  await takePhotos(preview);
  await tapControls(preview, /^Filing to/, 'Reception');
  await preview.waitForText('Move to Reception');
}

async function pickFromLibrary(preview: Preview, files: ChosenFile[]): Promise<void> {
  await openCamera(preview, []);
  await preview.chooseFiles(() => preview.tapControl('Library'), files);
}

export const scenes: Scene[] = [
  { name: 'canceled', ...job, prepare: (preview) => openCamera(preview, []) },
  {
    name: 'saved',
    ...job,
    async prepare(preview) {
      await takePhotos(preview);
      await preview.tapControl('After');
    },
  },
  { name: 'other-work-item', ...job, prepare: takePhotosAndChangeWorkItem },
  {
    name: 'refile-menu',
    ...job,
    async prepare(preview) {
      await takePhotosAndChangeWorkItem(preview);
      await preview.tapControl(/Move to Reception/);
    },
  },
  {
    name: 'progress',
    ...job,
    async prepare(preview) {
      await pickFromLibrary(preview, Array.from({ length: 50 }, () => photos).flat());
      await preview.waitForText(/Saving \d\d of/);
    },
  },
  {
    name: 'unreadable',
    ...job,
    async prepare(preview) {
      await pickFromLibrary(preview, [...photos, { name: 'IMG_4417.jpg', contents: 'not an image' }]);
      await preview.waitForText('1 of 4 photos wasn’t saved');
    },
  },
  { name: 'camera-denied', ...job, path: `${JOB_PATH}/photos?source=camera`, settings: { camera: 'denied' } },
  {
    name: 'library-denied',
    ...job,
    path: `${JOB_PATH}/photos?source=library`,
    settings: { photoLibrary: 'denied' },
  },
  { name: 'low-space', ...job, path: `${JOB_PATH}/photos?source=camera`, settings: { freeSpace: 'low' } },
  { name: 'viewer', ...job, path: `${JOB_PATH}/photo/rack-2` },
  { name: 'viewer-caption', ...job, path: `${JOB_PATH}/photo/rack-2`, prepare: createTapSequence('Caption') },
  { name: 'viewer-not-found', ...job, path: `${JOB_PATH}/photo/deleted` },
];
