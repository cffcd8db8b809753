import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { createJpegBytes } from '@/dev/images.fake';
import { buildJobRecord, buildTask, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { deleteCaptures } from '@/lib/captures/capture-edits';
import { savePhoto } from '@/lib/photos/save-photo';
import { collectFilePaths } from '@/lib/storage/paths';
import { exportSignedPdf } from '@/tests/support/export-signed-pdf';
import { createJobServices, launchJobServices } from '@/tests/support/job-services';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };

/** Each starts an operation, and resolves to the id that the operation acknowledges. */
const OPERATIONS = {
  async addTask(services, _model, stepIndex) {
    const task = buildTask({ text: `step-${stepIndex}-task` });
    await services.jobs.editJob(DEFAULT_JOB_ID, (record) => ({ ...record, tasks: [...record.tasks, task] }));
    return task.id;
  },
  async addPhoto(services, model) {
    const uri = await services.writeTemporaryFile('jpg', createJpegBytes({ width: 800, height: 600 }));
    const photoId = await savePhoto(
      services,
      { jobId: DEFAULT_JOB_ID, source: 'camera' },
      { uri, name: 'photo.jpg' },
    );
    model.deletablePhotoIds.push(photoId);
    return photoId;
  },
  async deletePhoto(services, model) {
    const photoId = model.deletablePhotoIds.pop();
    model.acknowledgedIds.delete(photoId);
    await services.jobs.editJob(DEFAULT_JOB_ID, (record) => deleteCaptures(record, [photoId]));
  },
  async exportPdf(services, _model, stepIndex) {
    return (await exportSignedPdf(services, { signerName: `step-${stepIndex}-signer` })).deliverable.id;
  },
};

/** After each step, the running operations get `tickCount` turns, and each storage call takes one. */
const stepsArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...Object.keys(OPERATIONS), 'restart'), tickCount: fc.nat(40) }),
  { minLength: 6, maxLength: 16 },
);

/** A process whose storage calls interleave, and never return once it is ended. */
async function launchProcess(phone, model) {
  let hasEnded = false;
  function delayCalls(service) {
    const delayCall =
      (method) =>
      async (...methodArguments) => {
        await setImmediate();
        return hasEnded ? new Promise(() => {}) : method(...methodArguments);
      };
    const entries = Object.entries(service).filter(
      ([name, member]) => typeof member === 'function' && name !== 'getUri',
    );
    return { ...service, ...Object.fromEntries(entries.map(([name, method]) => [name, delayCall(method)])) };
  }
  const printer = {
    ...phone.printer,
    printToFile(request) {
      model.printedHtmls.push(request.html);
      return phone.printer.printToFile(request);
    },
  };
  const services = await launchJobServices({
    ...phone,
    printer,
    files: delayCalls(phone.files),
    keyValueStorage: delayCalls(phone.keyValueStorage),
  });
  return { services, end: () => (hasEnded = true) };
}

/** Runs the steps, and calls `checkRestart` with the stored record at every restart and at the end. */
async function runSteps(steps, checkRestart) {
  const phone = await createJobServices(buildJobRecord());
  const model = { acknowledgedIds: new Set(), deletablePhotoIds: [], printedHtmls: [] };
  let process = await launchProcess(phone, model);

  for (const [stepIndex, { type, tickCount }] of [...steps, { type: 'restart', tickCount: 0 }].entries()) {
    if (type === 'restart') {
      process.end();
      process = await launchProcess(phone, model);
      checkRestart({
        record: await process.services.jobs.loadJob(DEFAULT_JOB_ID),
        model,
        files: phone.files,
      });
    } else {
      OPERATIONS[type](process.services, model, stepIndex).then(
        (id) => id && model.acknowledgedIds.add(id),
        // An export that an edit overtakes is refused, and so is not acknowledged.
        (error) => assert.equal(type, 'exportPdf', error),
      );
    }
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) await setImmediate();
  }
  process.end();
}

function assertAtEveryRestart(checkRestart) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkRestart)),
    PROPERTY_OPTIONS,
  );
}

test('whatever was acknowledged is there after overlapping edits, exports and restarts', async () => {
  await assertAtEveryRestart(({ record, model }) => {
    const storedIds = [...record.tasks, ...record.captures, ...record.deliverables].map(({ id }) => id);
    assert.deepEqual(
      [...model.acknowledgedIds].filter((id) => !storedIds.includes(id)),
      [],
    );
  });
});

test('no record refers to a missing file after overlapping edits, exports and restarts', async () => {
  await assertAtEveryRestart(({ record, files }) => {
    assert.deepEqual(
      [...collectFilePaths(record)].filter((path) => !files.contents.has(files.getUri(path))),
      [],
    );
  });
});

test('a job is Delivered only when its PDF holds exactly its tasks and photos', async () => {
  let deliveredCount = 0;

  await assertAtEveryRestart(({ record, model }) => {
    if (record.job.status !== 'delivered') return;
    deliveredCount += 1;
    const html = model.printedHtmls.findLast((printedHtml) =>
      printedHtml.includes(record.signatures.at(-1).signerName),
    );
    assert.deepEqual(
      [[...new Set(html.match(/step-\d+-task/g))], new Set(html.match(/Photo \d+/g)).size],
      [record.tasks.map((task) => task.text), record.captures.length],
    );
  });

  assert.ok(deliveredCount > 5, `only ${deliveredCount} restarts saw a delivered job`);
});
