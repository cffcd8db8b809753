import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from '@/lib/device/share-sheet';
import { SHARING_DIRECTORY_NAME } from '@/lib/device/temporary-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const report = new File(Paths.document, 'report.pdf');
report.write('%PDF');

async function shareAs(fileName: string): Promise<File> {
  await createDeviceShareSheet().sharePdf(report.uri, fileName);
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('a copy is shared under the readable name, and outlives the sheet', async () => {
  const copy = await shareAs('WO 48213 Harbor Dental.pdf');

  expect([copy.name, await copy.text()]).toEqual(['WO 48213 Harbor Dental.pdf', '%PDF']);
});

test('a name with reserved characters gives a URI that java.net.URI accepts', async () => {
  const fileName = 'Suite #2 [A|B] 100% 📡.pdf';

  const copy = await shareAs(fileName);

  expect(copy.name).toBe(fileName);
  expect(copy.uri).toMatch(/^file:[\w/%.]+$/);
});

test('only the latest copy is kept', async () => {
  await shareAs('First.pdf');
  await shareAs('Second.pdf');

  expect(new Directory(Paths.cache, SHARING_DIRECTORY_NAME).list().map((entry) => entry.name)).toEqual([
    'Second.pdf',
  ]);
});
