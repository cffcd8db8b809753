import assert from 'node:assert/strict';

import { createFakeServices } from '@/dev/fake-services';
import { DEFAULT_TIMESTAMP } from '@/dev/record-builders';
import { collectFilePaths, getRecoveryCopyPath, JOBS_DIRECTORY } from '@/lib/storage/paths';

import { launchJobServices, seedJob } from './job-services';

/**
 * Runs `operation` once without faults, then once for each storage call that it makes with that call failing,
 * and once with the process stopping after that call. After each run it restarts and asserts that the jobs are
 * as before or as after, and that no record refers to a missing file. After a failure it also asserts that the
 * operation rejected exactly when nothing changed, and that a rejection left no file behind.
 *
 * `prepare(services)` runs without faults, and its result is the second argument of `operation`.
 */
export async function assertFaultTolerance({ records = [], prepare = undefined, operation }) {
  const scenario = { records, prepare, operation };
  const { before, after, callCount } = await runScenario(scenario, { type: 'none' });
  assert.notDeepEqual(after, before, 'the operation changed nothing');

  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    const failed = await runScenario(scenario, { type: 'fail', callIndex });
    const failure = `call ${callIndex} (${failed.faultedCall}) failed`;
    assert.deepEqual(
      failed.after,
      failed.outcome === 'rejected' ? before : after,
      `${failure}: ${failed.outcome}`,
    );
    if (failed.outcome === 'rejected')
      assert.deepEqual(failed.orphanUris, [], `${failure}: files left behind`);

    const stopped = await runScenario(scenario, { type: 'stop', callIndex });
    const expectedStates = [JSON.stringify(before), JSON.stringify(after)];
    assert.ok(
      expectedStates.includes(JSON.stringify(stopped.after)),
      `stopping after call ${callIndex} (${stopped.faultedCall}) left a partial change`,
    );
  }
}

/** Runs `operation` until the storage call at `callIndex` returns. False when it makes fewer calls. */
export async function stopAfterStorageCall(services, callIndex, operation) {
  const injector = createFaultInjector({ type: 'stop', callIndex });
  const faultyServices = await launchFaultyServices(services, injector);
  injector.state.isArmed = true;
  await Promise.race([operation(faultyServices), injector.stopped]);
  return injector.state.hasStopped;
}

function launchFaultyServices(services, injector) {
  return launchJobServices({
    ...services,
    files: injector.wrapService(services.files),
    keyValueStorage: injector.wrapService(services.keyValueStorage),
  });
}

async function runScenario({ records, prepare, operation }, fault) {
  const services = createFakeServices();
  let idCount = 0;
  services.ids = { createId: () => `id-${(idCount += 1)}` };
  services.clock.fixedTimestamp = DEFAULT_TIMESTAMP;
  for (const record of records) await seedJob(services, record);

  const injector = createFaultInjector(fault);
  const faultyServices = await launchFaultyServices(services, injector);
  const prepared = await prepare?.(faultyServices);
  const before = await readStoredJobs(services);

  injector.state.isArmed = true;
  const outcome = await Promise.race([
    operation(faultyServices, prepared).then(
      () => 'resolved',
      (error) => (fault.type === 'none' ? Promise.reject(error) : 'rejected'),
    ),
    injector.stopped,
  ]);
  const after = await readStoredJobs(services);
  return { before, after, outcome, orphanUris: listOrphanUris(services, after), ...injector.state };
}

function createFaultInjector(fault) {
  const state = { isArmed: false, hasStopped: false, callCount: 0, faultedCall: undefined };
  const neverSettled = new Promise(() => {});
  let reportStop;
  const stopped = new Promise((resolve) => (reportStop = () => resolve('stopped')));

  function wrapMethod(name, method) {
    return async (...methodArguments) => {
      if (state.hasStopped) return neverSettled;
      const isFaulted = state.isArmed && state.callCount++ === fault.callIndex;
      if (isFaulted) state.faultedCall = name;
      if (isFaulted && fault.type === 'fail') throw new Error(`injected failure of ${name}`);
      const result = await method(...methodArguments);
      if (!isFaulted) return name === 'openWriter' ? wrapService(result) : result;
      state.hasStopped = true;
      reportStop();
      return neverSettled;
    };
  }

  function wrapService(service) {
    const wrappedEntries = Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function' && name !== 'getUri' ? wrapMethod(name, member) : member,
    ]);
    return Object.fromEntries(wrappedEntries);
  }

  return { state, stopped, wrapService };
}

/** Restarts, and returns each job's list entry and record after checking that its files exist. */
async function readStoredJobs(services) {
  const { jobs, files } = await launchJobServices(services);
  const { summaries, unreadableJobs } = jobs.state.getState();
  assert.deepEqual(unreadableJobs, {});
  const storedJobs = [];
  for (const jobId of Object.keys(summaries).sort()) {
    const record = await jobs.loadJob(jobId);
    for (const path of collectFilePaths(record)) {
      assert.ok(files.contents.has(files.getUri(path)), `job ${jobId} refers to the missing file ${path}`);
    }
    storedJobs.push({
      summary: Object.entries(summaries[jobId])
        .filter(([, value]) => value !== undefined)
        .sort(),
      record,
    });
  }
  return storedJobs;
}

function listOrphanUris({ files }, storedJobs) {
  const usedPaths = storedJobs.flatMap(({ record }) => [
    getRecoveryCopyPath(record.job.id),
    ...collectFilePaths(record),
  ]);
  const usedUris = new Set(usedPaths.map(files.getUri));
  return [...files.contents.keys()].filter(
    (uri) => uri.startsWith(files.getUri(JOBS_DIRECTORY)) && !usedUris.has(uri),
  );
}
