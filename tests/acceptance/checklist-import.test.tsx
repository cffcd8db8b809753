import { fireEvent, screen } from 'expo-router/testing-library';

import { buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';

async function openImport() {
  const services = await renderApp({ url: `/jobs/${DEFAULT_JOB_ID}?tab=tasks`, records: [buildJobRecord()] });
  await pressControl('Import checklist');
  return services;
}

async function previewFile(name, contents) {
  const services = await openImport();
  services.documentPicker.queuedFiles.push({ name, contents });
  await pressControl('Choose file');
  return services;
}

async function readTaskTexts(services) {
  return (await readStoredJob(services, DEFAULT_JOB_ID)).tasks.map((task) => task.text);
}

test('acceptance check 3: five lines, one blank and two with "- ", give four tasks without prefixes', async () => {
  await previewFile('checklist.txt', '- Mount\nTerminate\n\n- Label\nCertify');

  await pressControl('Add 4 tasks');

  expect(await screen.findByText('0/4')).toBeOnTheScreen();
  const taskNames = screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
  expect(taskNames).toEqual(['Mount', 'Terminate', 'Label', 'Certify']);
});

test('a checked line of pasted text is imported as an open task', async () => {
  const services = await openImport();
  await pressControl('Paste text', 'tab');
  await typeText('Checklist', '[x] Mount');
  await pressControl('Preview tasks');

  await pressControl('Add 1 task');

  const { tasks } = await readStoredJob(services, DEFAULT_JOB_ID);
  expect(tasks).toMatchObject([{ text: 'Mount', done: false, source: 'import' }]);
});

test('an unchecked row is not imported', async () => {
  const services = await previewFile('checklist.txt', 'Mount\nLabel');

  await pressControl('Mount', 'checkbox');
  await pressControl('Add 1 task');

  expect(await readTaskTexts(services)).toEqual(['Label']);
});

test('a renamed row is imported with its new text', async () => {
  const services = await previewFile('checklist.txt', 'Mount');

  await pressControl('Rename Mount');
  await typeText('Task', 'Mount the rack');
  await pressControl('Save');
  await pressControl('Add 1 task');

  expect(await readTaskTexts(services)).toEqual(['Mount the rack']);
});

test('another task column can be chosen', async () => {
  const services = await previewFile('checklist.csv', 'Task,Area\nMount,Dock');

  await pressControl('Change');
  await pressControl('Area, Dock');
  await pressControl('Add 1 task');

  expect(await readTaskTexts(services)).toEqual(['Dock']);
});

test('choosing another column keeps edited rows until it is confirmed', async () => {
  await previewFile('checklist.csv', 'Task,Area\nMount,Dock\nLabel,Lobby');
  await pressControl('Mount', 'checkbox');
  await pressControl('Change');

  await pressControl('Area, Dock');
  await pressControl('Keep editing');

  expect(screen.getByRole('checkbox', { name: 'Mount' })).not.toBeChecked();
});

test('a confirmed change of column replaces edited rows', async () => {
  await previewFile('checklist.csv', 'Task,Area\nMount,Dock\nLabel,Lobby');
  await pressControl('Mount', 'checkbox');
  await pressControl('Change');

  await pressControl('Area, Dock');
  await pressControl('Start again');

  expect(screen.getByRole('checkbox', { name: 'Dock' })).toBeChecked();
});

test('a row past 200 characters is not imported until it is shortened', async () => {
  const services = await previewFile('checklist.txt', 'a'.repeat(201));
  await pressControl('Add 1 task');
  expect(await readTaskTexts(services)).toEqual([]);

  await pressControl(/too long/);
  await pressControl('Add 1 task');

  expect(await readTaskTexts(services)).toEqual([`${'a'.repeat(199)}…`]);
});

test('a PDF is refused with the way to get its text', async () => {
  await previewFile('checklist.pdf', '%PDF-1.7');

  expect(screen.getByText(/That’s a PDF.*Paste text/)).toBeOnTheScreen();
});

test('a double tap on Add imports once', async () => {
  const services = await previewFile('checklist.txt', 'Mount');

  const addButton = screen.getByRole('button', { name: 'Add 1 task' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await advanceTime(0);

  expect(await readTaskTexts(services)).toEqual(['Mount']);
});

test('a failed write shows an error and keeps the preview', async () => {
  const services = await previewFile('checklist.txt', 'Mount');
  services.settings.storageWrites = 'fail';

  await pressControl('Add 1 task');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rename Mount' })).toBeOnTheScreen();
});

test('closing with pasted text asks first', async () => {
  await openImport();
  await pressControl('Paste text', 'tab');
  await typeText('Checklist', 'Mount');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
