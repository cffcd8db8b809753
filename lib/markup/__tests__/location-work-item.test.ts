import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDevice, buildPin } from '@/dev/annotation-builders';
import { buildJobRecord, buildMarkup, buildWorkItem, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { activateLocationWorkItem, renameDeviceWorkItem } from '@/lib/markup/location-work-item';
import { createMarkupContent } from '@/lib/markup/markup-content';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';
import { getWorkItemLocations } from '@/lib/markup/work-item-locations';
import { assertFaultTolerance } from '@/tests/support/fault-injection';
import { createJobServices } from '@/tests/support/job-services';

import { PAGE_SIZE } from './editor-driver';

test('an unlinked device gets an active work item named after its label', async () => {
  const services = await createJobServices(buildJobRecord());

  await activateLocationWorkItem(services, DEFAULT_JOB_ID, buildDevice({ label: 'D-07' }));

  const { job, workItems } = await services.jobs.loadJob(DEFAULT_JOB_ID);
  assert.deepEqual(
    workItems.map(({ id, name }) => [id, name]),
    [[job.activeWorkItemId, 'D-07']],
  );
});

test('a linked pin makes its own work item active', async () => {
  const workItem = buildWorkItem();
  const services = await createJobServices(buildJobRecord({ workItems: [workItem] }));

  const activeId = await activateLocationWorkItem(
    services,
    DEFAULT_JOB_ID,
    buildPin({ workItemId: workItem.id }),
  );

  assert.equal(activeId, workItem.id);
});

test('a pin whose work item was deleted gets a new one', async () => {
  const services = await createJobServices(buildJobRecord());

  await activateLocationWorkItem(services, DEFAULT_JOB_ID, buildPin({ number: 3, workItemId: 'deleted' }));

  assert.equal((await services.jobs.loadJob(DEFAULT_JOB_ID)).workItems[0].name, 'Pin 3');
});

test('an unlinked device takes the work item that already has its label', async () => {
  const workItem = buildWorkItem({ name: 'd-07' });
  const services = await createJobServices(buildJobRecord({ workItems: [workItem] }));

  assert.equal(
    await activateLocationWorkItem(services, DEFAULT_JOB_ID, buildDevice({ label: 'D-07' })),
    workItem.id,
  );
});

test('a device labelled General gets a work item that is distinct from General', async () => {
  const services = await createJobServices(buildJobRecord());

  await activateLocationWorkItem(services, DEFAULT_JOB_ID, buildDevice({ label: 'General' }));

  assert.equal((await services.jobs.loadJob(DEFAULT_JOB_ID)).workItems[0].name, 'General device');
});

test('activateLocationWorkItem tolerates a fault in each storage call', () =>
  assertFaultTolerance({
    records: [buildJobRecord()],
    operation: (services) => activateLocationWorkItem(services, DEFAULT_JOB_ID, buildPin()),
  }));

test('a new label renames the work item that was named after the previous one', () => {
  const workItem = buildWorkItem({ name: 'D-01' });
  const device = buildDevice({ label: '2A-07', workItemId: workItem.id });

  const record = renameDeviceWorkItem(buildJobRecord({ workItems: [workItem] }), device, 'D-01');

  assert.equal(record.workItems[0].name, '2A-07');
});

test('a new label renames a work item that had the previous one in another letter case', () => {
  const workItem = buildWorkItem({ name: 'd-01' });
  const device = buildDevice({ label: '2A-07', workItemId: workItem.id });

  const record = renameDeviceWorkItem(buildJobRecord({ workItems: [workItem] }), device, 'D-01');

  assert.equal(record.workItems[0].name, '2A-07');
});

test('a new label that another work item has renames nothing', () => {
  const workItems = [buildWorkItem({ name: 'D-01' }), buildWorkItem({ name: 'D-02' })];
  const record = buildJobRecord({ workItems });

  assert.equal(
    renameDeviceWorkItem(record, buildDevice({ label: 'D-02', workItemId: workItems[0].id }), 'D-01'),
    record,
  );
});

test('a new label leaves a work item with a name of its own', () => {
  const workItem = buildWorkItem({ name: 'Reception' });
  const record = buildJobRecord({ workItems: [workItem] });

  assert.equal(
    renameDeviceWorkItem(record, buildDevice({ label: '2A-07', workItemId: workItem.id }), 'D-01'),
    record,
  );
});

test('getWorkItemLocations lists the pins and devices of each work item', () => {
  const annotations = [
    buildDevice({ label: 'D-07', workItemId: 'rack' }),
    buildPin({ number: 2, workItemId: 'rack' }),
    buildPin(),
  ];
  const summary = summarizeMarkup({ ...createMarkupContent(PAGE_SIZE), annotations });

  const locations = getWorkItemLocations({ captures: [buildMarkup({ summary })] });

  assert.deepEqual([...locations.keys()], ['rack']);
  assert.deepEqual(
    locations.get('rack').map(({ label }) => label),
    ['pin 2', 'D-07'],
  );
});
