import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildJobRecord, buildPhoto, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { openEditor } from '@/tests/support/markup-editor';
import { finishFlattening, touchPage } from '@/tests/support/page-touches';
import { advanceTime, pressControl, readStoredJob, renderApp } from '@/tests/support/render-app';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;

/** Both presses arrive before the next render. */
async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  act(() => [button, button].forEach((element) => fireEvent.press(element)));
  await advanceTime(0);
}

test('a double tap on Delete job deletes its files once', async () => {
  const services = await renderApp({ url: JOB_URL, records: [buildJobRecord()] });
  const deleteDirectory = jest.spyOn(services.files, 'deleteDirectory');
  await pressControl('Job options');
  await pressControl('Delete job');

  await pressTwice('Delete job');

  expect(deleteDirectory).toHaveBeenCalledTimes(1);
});

test('a double tap on Delete photo keeps the next photo', async () => {
  const captures = [buildPhoto(), buildPhoto()];
  const services = await renderApp({
    url: `${JOB_URL}/photo/${captures[0].id}`,
    records: [buildJobRecord({ captures })],
  });
  await pressControl('Delete');

  await pressTwice('Delete photo');

  expect((await readStoredJob(services, DEFAULT_JOB_ID)).captures).toEqual([captures[1]]);
});

test('a double tap on Save in the editor flattens the markup once', async () => {
  const services = await openEditor();
  const captureView = jest.spyOn(services.viewCapture, 'captureView');
  await touchPage({ x: 20, y: 20 }, { x: 180, y: 300 }, { x: 350, y: 540 });

  await pressTwice('Save');
  await finishFlattening();

  expect(captureView).toHaveBeenCalledTimes(1);
});
