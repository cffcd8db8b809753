import type { Preview } from '@/dev/driver/open-preview';
import { buildJobRecord, buildTask, DEFAULT_JOB_ID, DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import type { Scene } from '@/dev/screenshots/scene';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import { createTimestamp } from '@/lib/time/timestamp';

const TASKS_PATH = `/jobs/${DEFAULT_JOB_ID}?tab=tasks`;
const IMPORT_PATH = `/jobs/${DEFAULT_JOB_ID}/import-checklist`;
const TASK_TEXTS = [
  'Check in with site contact',
  'Mount and ground the rack',
  'Label both ends of each drop',
  'Certify all 48 drops',
  'Firestop the sleeve above the corridor door',
  'Photograph each faceplate',
  'Remove packaging',
  'Walk through with customer',
];
const LONG_TEXT =
  'Dress the bundles with hook-and-loop ties every 18 inches, and keep clear of lighting. '.repeat(3);
const MANY_TEXTS = Array.from({ length: 620 }, (_, index) => `Certify drop D-${index + 1}`);

function buildJobWithTasks(texts: string[], doneCount: number): JobRecord {
  const tasks = texts.map((text, sortIndex) => {
    const done = sortIndex < doneCount;
    const doneAt = sortIndex === 0 ? DEFAULT_TIMESTAMP : createTimestamp(new Date());
    return buildTask({ text, sortIndex, done, doneAt: done ? doneAt : undefined });
  });
  const job = { status: 'in_progress', customerName: 'Harbor Dental Group', workOrderNo: '48213' } as const;
  return buildJobRecord({ job, tasks });
}

const taskList = { path: TASKS_PATH, records: [buildJobWithTasks(TASK_TEXTS, 3)] };
const emptyImport = { path: IMPORT_PATH, records: [buildJobRecord()] };

async function openTaskMenu({ getControl }: Preview): Promise<void> {
  await getControl('Mount and ground the rack').click({ delay: 700 });
}

function createFileScene(sceneName: string, name: string, contents: string, expectedText: RegExp): Scene {
  return {
    ...emptyImport,
    name: sceneName,
    async prepare({ chooseFiles, tapControl, waitForText }) {
      await chooseFiles(() => tapControl('Choose file'), [{ name, contents }]);
      await waitForText(expectedText);
    },
  };
}

const CSV = ['Task,Area', ...TASK_TEXTS.map((text) => `${text},Level 2`)].join('\n');
const csvScene = createFileScene('import-csv', 'closeout-checklist.csv', CSV, /tasks found/);

export const scenes: Scene[] = [
  { ...taskList, name: 'list' },
  { name: 'empty', path: TASKS_PATH, records: [buildJobWithTasks([], 0)] },
  { name: 'one-long-done', path: TASKS_PATH, records: [buildJobWithTasks([LONG_TEXT.slice(0, 200)], 1)] },
  { name: 'five-hundred', path: TASKS_PATH, records: [buildJobWithTasks(MANY_TEXTS.slice(0, 500), 128)] },
  { ...taskList, name: 'add', prepare: ({ tapControl }) => tapControl('Add task') },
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
  { ...emptyImport, name: 'import-paste', prepare: ({ tapControl }) => tapControl('Paste text') },
  csvScene,
  {
    ...csvScene,
    name: 'import-columns',
    async prepare(preview) {
      await csvScene.prepare?.(preview);
      await preview.tapControl('Change');
    },
  },
  createFileScene(
    'import-markdown',
    'commissioning.md',
    `# Rack\n${LONG_TEXT}\n- [ ] Ground the caf\ufffd rack\n- [ ] Label drops`,
    /too long/,
  ),
  createFileScene('import-over-limit', 'drops.txt', MANY_TEXTS.join('\n'), /not checked/),
  createFileScene('import-refused', 'checklist.xlsx', 'PK\x03\x04\0', /Excel/),
];
