import { screen } from 'expo-router/testing-library';

import { buildDevice, buildPin } from '@/dev/annotation-builders';
import { createFakeServices } from '@/dev/fake-services';
import { createJpegBytes } from '@/dev/images.fake';
import { buildPhoto, buildWorkItem, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { openEditor, readSavedContent, relaunchEditor, saveMarkup } from '@/tests/support/markup-editor';
import { touchPage } from '@/tests/support/page-touches';
import { advanceTime, pressControl, readStoredJob, typeText } from '@/tests/support/render-app';

const CAMERA_PHOTO = { contents: createJpegBytes({ width: 4000, height: 3000 }) };
/** The screen points of a pin's head and a device's symbol at the builders' default position. */
const PIN_POINT = { x: 108, y: 88 };
const DEVICE_POINT = { x: 108, y: 108 };

async function openSheet(toolLabel: 'Pin' | 'Device') {
  await pressControl(toolLabel, 'tab');
  await touchPage(toolLabel === 'Pin' ? PIN_POINT : DEVICE_POINT);
}

function countPhotoTicks() {
  return screen.queryAllByTestId('photo-tick', { includeHiddenElements: true }).length;
}

test('field fault: ten pins and the photo survive Android ending the app while the camera is open', async () => {
  const services = await openEditor();
  await pressControl('Pin', 'tab');
  for (let index = 0; index < 10; index += 1) await touchPage({ x: 30 + 35 * index, y: 300 });
  await touchPage({ x: 100, y: 280 });
  // What is stored when the camera opens is all that the next launch gets.
  const survivingServices = createFakeServices();
  services.photoPicker.takePhoto = async () => {
    for (const [uri, bytes] of services.files.contents) await survivingServices.files.writeFile(uri, bytes);
    for (const key of await services.keyValueStorage.getAllKeys()) {
      await survivingServices.keyValueStorage.setItem(key, await services.keyValueStorage.getItem(key));
    }
    return new Promise(() => {});
  };
  await pressControl('Take photo here');

  survivingServices.photoPicker.pendingPhotos.push(CAMERA_PHOTO);
  await relaunchEditor(survivingServices);

  expect(screen.getByText('10 marks')).toBeOnTheScreen();
  const { workItems, captures, markupDrafts } = await readStoredJob(survivingServices, DEFAULT_JOB_ID);
  expect(workItems).toMatchObject([{ name: 'Pin 3' }]);
  expect(captures).toMatchObject([{ type: 'photo', workItemId: workItems[0].id }]);
  expect(markupDrafts[0].summary.pins[2]).toMatchObject({ number: 3, workItemId: workItems[0].id });
});

test('Take photo here files the photo to a new active work item named after the device', async () => {
  const services = await openEditor({ annotations: [buildDevice({ label: 'D-07' })] });
  services.photoPicker.queuedPhotos.push(CAMERA_PHOTO);
  await openSheet('Device');

  await pressControl('Take photo here');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  const { job, workItems, captures } = await readStoredJob(services, DEFAULT_JOB_ID);
  expect(workItems).toMatchObject([{ id: job.activeWorkItemId, name: 'D-07' }]);
  expect(captures.at(-1)).toMatchObject({ type: 'photo', workItemId: job.activeWorkItemId });
});

test('only a device whose work item has a photo shows a tick', async () => {
  const [photographed, unphotographed] = [buildWorkItem({ name: 'D-01' }), buildWorkItem({ name: 'D-02' })];

  await openEditor({
    annotations: [photographed.id, unphotographed.id, undefined].map((workItemId) =>
      buildDevice({ workItemId }),
    ),
    workItems: [photographed, unphotographed],
    captures: [buildPhoto({ workItemId: photographed.id }), buildPhoto()],
  });

  expect(countPhotoTicks()).toBe(1);
});

test('the flattened image has no photo tick', async () => {
  const workItem = buildWorkItem();
  await openEditor({
    annotations: [buildDevice({ workItemId: workItem.id })],
    workItems: [workItem],
    captures: [buildPhoto({ workItemId: workItem.id })],
  });
  await pressControl('Pin', 'tab');
  await touchPage({ x: 300, y: 300 });

  await pressControl('Save');

  const captureView = screen.getByTestId('capture-view', { includeHiddenElements: true });
  expect(captureView.findAllByProps({ testID: 'photo-tick' })).toEqual([]);
});

test('the sheet of a pin stores its note and the chosen work item', async () => {
  const workItem = buildWorkItem({ name: 'IDF-2 rack' });
  const services = await openEditor({ annotations: [buildPin()], workItems: [workItem] });
  await openSheet('Pin');

  await typeText('Note', 'New 12U wall rack ');
  await pressControl('Work item, None');
  await pressControl('IDF-2 rack');
  await pressControl('Done');
  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toMatchObject([
    { note: 'New 12U wall rack', workItemId: workItem.id },
  ]);
});

test('a pin whose work item was deleted is unlinked', async () => {
  await openEditor({ annotations: [buildPin({ workItemId: 'deleted' })] });

  await openSheet('Pin');

  expect(screen.getByRole('button', { name: 'Work item, None' })).toBeOnTheScreen();
});

test('deleting a pin deletes no photos', async () => {
  const workItem = buildWorkItem();
  const photo = buildPhoto({ workItemId: workItem.id });
  const services = await openEditor({
    annotations: [buildPin({ workItemId: workItem.id })],
    workItems: [workItem],
    captures: [photo],
  });
  await openSheet('Pin');

  await pressControl('Delete pin');
  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toEqual([]);
  expect((await readStoredJob(services, DEFAULT_JOB_ID)).captures).toContainEqual(photo);
});

test('a duplicate label is pointed out', async () => {
  await openEditor({
    annotations: [
      buildDevice({ label: 'D-01' }),
      buildDevice({ label: 'D-02', position: { x: 300, y: 300 } }),
    ],
  });
  await openSheet('Device');

  await typeText('Label', 'D-02');

  expect(screen.getByText('Another device is also labeled D-02')).toBeOnTheScreen();
});

test('the next label follows an edited one', async () => {
  await openEditor({ annotations: [buildDevice()] });
  await openSheet('Device');

  await typeText('Label', '2A-07');
  await pressControl('Done');

  expect(screen.getByLabelText('Next label 2A-08')).toBeOnTheScreen();
});

test('a label that is corrected after the photo renames the work item that the photo created', async () => {
  const services = await openEditor({ annotations: [buildDevice({ label: 'D-01' })] });
  services.photoPicker.queuedPhotos.push(CAMERA_PHOTO);
  await openSheet('Device');
  await typeText('Label', '2A-7');
  await pressControl('Take photo here');

  await typeText('Label', '2A-07');
  await pressControl('Done');

  expect((await readStoredJob(services, DEFAULT_JOB_ID)).workItems).toMatchObject([{ name: '2A-07' }]);
});

test('a label that is edited before the photo renames the linked work item', async () => {
  const workItem = buildWorkItem({ name: 'D-01' });
  const services = await openEditor({
    annotations: [buildDevice({ label: 'D-01', workItemId: workItem.id })],
    workItems: [workItem],
  });
  await openSheet('Device');

  await typeText('Label', '2A-07');
  await pressControl('Take photo here');
  await pressControl('Done');

  expect((await readStoredJob(services, DEFAULT_JOB_ID)).workItems).toMatchObject([{ name: '2A-07' }]);
});

test('an emptied label is refused, and the device keeps the one it had', async () => {
  await openEditor({ annotations: [buildDevice({ label: 'D-07' })] });
  await openSheet('Device');

  for (const text of ['D-0', 'D', '']) await typeText('Label', text);

  expect(screen.getByText('A device needs a label.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'D-07 · Data drop' })).toBeOnTheScreen();
});

test('Show on plan opens the markup zoomed in, with the pin selected', async () => {
  const pin = buildPin();

  await openEditor({ annotations: [pin], query: `annotationId=${pin.id}` });
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Details' })).toBeOnTheScreen();
  expect(screen.queryByText('100%')).toBeNull();
});
