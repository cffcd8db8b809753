import { act, fireEvent, screen } from 'expo-router/testing-library';
import ReorderableList from 'react-native-reorderable-list';

import { buildJobRecord, buildTask, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';

const TEXTS = ['Mount', 'Terminate', 'Label', 'Certify'];
const DONE_AT = '2027-01-08T08:02:00.000-08:00';

function renderTasks(texts = TEXTS, taskDetails = {}) {
  const tasks = texts.map((text, sortIndex) => buildTask({ text, sortIndex, ...taskDetails }));
  return renderApp({ url: `/jobs/${DEFAULT_JOB_ID}?tab=tasks`, records: [buildJobRecord({ tasks })] });
}

async function readTasks(services) {
  return (await readStoredJob(services, DEFAULT_JOB_ID)).tasks;
}

async function readTaskTexts(services) {
  return (await readTasks(services)).map((task) => task.text);
}

async function openTaskMenu(name) {
  fireEvent(await screen.findByRole('checkbox', { name }), 'longPress');
}

/** Each write waits for a timer, so that the test sees the screen before the write ends. */
function delayWrites({ keyValueStorage }, delayMs) {
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setItem(key, value);
  };
}

test('acceptance check 4: one tap marks a task done with its time, and progress reads 1/4', async () => {
  await renderTasks();

  await pressControl('Terminate', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Terminate' })).toBeChecked();
  expect(screen.getByText(/^Done \d+:\d\d [AP]M$/)).toBeOnTheScreen();
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('a tap shows before its write ends', async () => {
  const services = await renderTasks();
  delayWrites(services, 500);

  await pressControl('Mount', 'checkbox');

  expect(screen.getByText('1/4')).toBeOnTheScreen();
  expect((await readTasks(services))[0].done).toBe(false);
  await advanceTime(5000);
});

test('quick taps on several rows are all stored', async () => {
  const services = await renderTasks();
  delayWrites(services, 500);

  for (const name of ['Mount', 'Label', 'Certify']) await pressControl(name, 'checkbox');
  await advanceTime(10_000);

  expect((await readTasks(services)).map((task) => task.done)).toEqual([true, false, true, true]);
});

test('a tap whose write fails is taken back with a message', async () => {
  const services = await renderTasks();
  services.settings.storageWrites = 'fail';

  await pressControl('Mount', 'checkbox');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Mount' })).not.toBeChecked();
});

test('Undo after un-ticking restores the original time', async () => {
  const services = await renderTasks(['Mount'], { done: true, doneAt: DONE_AT });
  await pressControl('Mount', 'checkbox');

  await pressControl('Undo');

  expect((await readTasks(services))[0]).toMatchObject({ done: true, doneAt: DONE_AT });
});

test('several tasks are added without closing the sheet', async () => {
  const services = await renderTasks([]);
  await pressControl('Add task');

  for (const text of ['Mount', 'Label']) {
    await typeText('Task', text);
    await pressControl('Add');
  }

  expect(await readTaskTexts(services)).toEqual(['Mount', 'Label']);
});

test('a task of 201 characters is refused beside its field', async () => {
  await renderTasks([]);
  await pressControl('Add task');
  await typeText('Task', 'a'.repeat(201));

  await pressControl('Add');

  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

test('a long press edits a task', async () => {
  const services = await renderTasks(['Mount']);
  await openTaskMenu('Mount');
  await pressControl('Edit');

  await typeText('Task', 'Mount the rack');
  await pressControl('Save');

  expect(await readTaskTexts(services)).toEqual(['Mount the rack']);
});

test('a long press deletes a task', async () => {
  const services = await renderTasks();
  await openTaskMenu('Terminate');

  await pressControl('Delete');

  expect(await readTaskTexts(services)).toEqual(['Mount', 'Label', 'Certify']);
});

test('Undo puts a deleted task back at its index', async () => {
  const services = await renderTasks();
  await openTaskMenu('Terminate');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(await readTaskTexts(services)).toEqual(TEXTS);
});

test('a dropped row is stored at its new index', async () => {
  const services = await renderTasks();

  act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 0, to: 2 }));
  await advanceTime(0);

  expect(await readTaskTexts(services)).toEqual(['Terminate', 'Label', 'Mount', 'Certify']);
});

test('a screen reader action moves a task', async () => {
  const services = await renderTasks();

  fireEvent(screen.getByRole('checkbox', { name: 'Label' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move up' },
  });
  await advanceTime(0);

  expect(await readTaskTexts(services)).toEqual(['Mount', 'Label', 'Terminate', 'Certify']);
});

test('500 tasks mount only the rows near the screen', async () => {
  await renderTasks(Array.from({ length: 500 }, (_, index) => `Drop ${index}`));

  expect(screen.getByText('0/500')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Drop/).length).toBeLessThan(100);
});
