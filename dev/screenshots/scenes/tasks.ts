import type { Preview } from '@/dev/driver/open-preview';
import { buildJobRecord } from '@/dev/record-builders';
import { SAMPLE_JOB_DETAILS, SAMPLE_TASK_TEXTS } from '@/dev/samples/sample-details';
import { buildTasks, listDropTaskTexts } from '@/dev/samples/task-records';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence, tapControls } from '@/dev/screenshots/scene-steps';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

const TASKS_PATH = `${JOB_PATH}?tab=tasks`;
const IMPORT_PATH = `${JOB_PATH}/import-checklist`;
const LONG_TEXT =
  'Dress the bundles with hook-and-loop ties every 18 inches, and keep clear of lighting. '.repeat(3);

function buildTaskRecord(texts: string[], doneCount: number): JobRecord {
  return buildJobRecord({
    job: { ...SAMPLE_JOB_DETAILS, status: 'in_progress' },
    tasks: buildTasks(texts, doneCount),
  });
}

const taskList = { path: TASKS_PATH, records: [buildTaskRecord(SAMPLE_TASK_TEXTS, 3)] };
const emptyImport = { path: IMPORT_PATH, records: [buildJobRecord()] };

async function openTaskMenu({ getControl }: Preview): Promise<void> {
  await getControl('Mount and ground the rack').click({ delay: 700 });
}

function createFileScene(name: string, fileName: string, contents: string, expectedText: RegExp): Scene {
  return {
    ...emptyImport,
    name,
    async prepare({ chooseFiles, tapControl, waitForText }) {
      await chooseFiles(() => tapControl('Choose file'), [{ name: fileName, contents }]);
      await waitForText(expectedText);
    },
  };
}

const CSV = ['Task,Area', ...SAMPLE_TASK_TEXTS.map((text) => `${text},Level 2`)].join('\n');

/** Imports CSV, then taps each control in turn. */
function createCsvScene(name: string, ...controlNames: string[]): Scene {
  const scene = createFileScene(name, 'closeout-checklist.csv', CSV, /tasks found/);
  return {
    ...scene,
    async prepare(preview) {
      await scene.prepare?.(preview);
      await tapControls(preview, ...controlNames);
    },
  };
}

export const scenes: Scene[] = [
  { ...taskList, name: 'list' },
  { name: 'empty', path: TASKS_PATH, records: [buildTaskRecord([], 0)] },
  { name: 'one-long-done', path: TASKS_PATH, records: [buildTaskRecord([LONG_TEXT.slice(0, 200)], 1)] },
  { name: 'five-hundred', path: TASKS_PATH, records: [buildTaskRecord(listDropTaskTexts(500), 128)] },
  { ...taskList, name: 'add', prepare: createTapSequence('Add task') },
  {
    ...taskList,
    name: 'add-unsaved',
    async prepare({ getControl, page, tapControl, waitForText }) {
      await tapControl('Add task');
      await getControl('Task').fill('Patch to the customer’s switch');
      await page.touchscreen.tap(8, 8);
      await waitForText('isn’t saved yet');
    },
  },
  { ...taskList, name: 'menu', prepare: openTaskMenu },
  {
    ...taskList,
    name: 'edit',
    async prepare(preview) {
      await openTaskMenu(preview);
      await preview.tapControl('Edit');
    },
  },
  {
    ...taskList,
    name: 'undo',
    async prepare({ tapControl, waitForText }) {
      await tapControl('Mount and ground the rack');
      await waitForText('Undo');
    },
  },
  { ...emptyImport, name: 'import-start' },
  { ...emptyImport, name: 'import-paste', prepare: createTapSequence('Paste text') },
  createCsvScene('import-csv'),
  createCsvScene('import-columns', 'Change'),
  createCsvScene('import-rename', 'Rename Mount and ground the rack'),
  createCsvScene('import-restart', 'Mount and ground the rack', 'Change', 'Another file'),
  createFileScene(
    'import-markdown',
    'commissioning.md',
    `# Rack\n${LONG_TEXT}\n- [ ] Ground the caf\ufffd rack\n- [ ] Label drops`,
    /too long/,
  ),
  createFileScene('import-over-limit', 'drops.txt', listDropTaskTexts(620).join('\n'), /not checked/),
  createFileScene('import-refused', 'checklist.xlsx', 'PK\x03\x04\0', /Excel/),
];
