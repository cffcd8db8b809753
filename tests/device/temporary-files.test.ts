import { File, Paths } from 'expo-file-system';

import { deleteStaleTemporaryFiles } from '@/lib/device/temporary-files';

const MINUTE_MS = 60_000;

async function launchWithFile(file: File, ageMs: number): Promise<void> {
  file.create({ intermediates: true });
  jest.spyOn(Date, 'now').mockReturnValue(Number(file.lastModified) + ageMs);
  await deleteStaleTemporaryFiles();
}

test.each([
  ['a picked photo', new File(Paths.cache, 'ImagePicker/old.jpg')],
  ['a shared copy', new File(Paths.cache, 'Sharing/WO 48213.pdf')],
])('%s from two hours ago is deleted', async (_title, file) => {
  await launchWithFile(file, 120 * MINUTE_MS);

  expect(file.exists).toBe(false);
});

test('the photo of a camera that was open when Android ended the app is kept', async () => {
  const file = new File(Paths.cache, 'ImagePicker/pending.jpg');

  await launchWithFile(file, 5 * MINUTE_MS);

  expect(file.exists).toBe(true);
});

test.each([
  ['a job’s file', new File(Paths.document, 'jobs/job-1/photo.jpg')],
  ['an unsaved recording', new File(Paths.document, 'ExpoAudio/recording.m4a')],
])('%s is kept at any age', async (_title, file) => {
  await launchWithFile(file, 1e6 * MINUTE_MS);

  expect(file.exists).toBe(true);
});
