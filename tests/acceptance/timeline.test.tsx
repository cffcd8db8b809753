import { fireEvent, screen } from 'expo-router/testing-library';

import {
  buildJobRecord,
  buildMarkup,
  buildMarkupSummary,
  buildPhoto,
  buildTextNote,
  buildWorkItem,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { buildLargeTimelineRecord } from '@/dev/samples/timeline-records';
import { readCaptureField } from '@/tests/support/read-capture-field';
import { pressControl, renderApp, typeText } from '@/tests/support/render-app';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;
const rack = buildWorkItem({ name: 'Rack A' });
const lobby = buildWorkItem({ name: 'Lobby' });
const record = buildJobRecord({
  workItems: [rack, lobby],
  captures: [
    buildPhoto({ workItemId: rack.id, caption: 'Panel A' }),
    buildPhoto({ workItemId: rack.id, caption: 'Panel B' }),
    buildTextNote({ text: 'Dock door is open.' }),
  ],
});

describe('the Timeline tab', () => {
  const openTimeline = (jobRecord = record) => renderApp({ url: JOB_URL, records: [jobRecord] });

  test('1,000 entries open at the newest, with only a few rows mounted', async () => {
    await openTimeline(buildLargeTimelineRecord(1000, 1));

    expect(await screen.findByText('Entry 1000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Entry /).length).toBeLessThan(20);
  });

  test('a library photo without a time is labelled', async () => {
    await openTimeline(buildJobRecord({ captures: [buildPhoto({ origin: 'library_undated' })] }));

    expect(await screen.findByText('From library, time taken unknown')).toBeOnTheScreen();
  });

  test('a markup shows when it was last edited', async () => {
    await openTimeline(
      buildJobRecord({ captures: [buildMarkup({ editedAt: '2027-01-08T14:05:00.000-08:00' })] }),
    );

    expect(await screen.findByText(/Edited 2:05 PM/)).toBeOnTheScreen();
  });

  test('a filter hides the captures of other work items', async () => {
    await openTimeline();

    await pressControl('Filter by work item');
    await pressControl('Rack A, 2');

    expect(screen.getByText('Panel A')).toBeOnTheScreen();
    expect(screen.queryByText('Dock door is open.')).toBeNull();
  });

  test('the filter ends when its last capture is moved away', async () => {
    await openTimeline();
    await pressControl('Filter by work item');
    await pressControl('Rack A, 2');

    await pressControl('Select');
    await pressControl('All in Rack A', 'checkbox');
    await pressControl('Move selected');
    await pressControl('Lobby');

    expect(screen.getByText('Dock door is open.')).toBeOnTheScreen();
  });

  test('a long press starts a selection that moves together', async () => {
    const services = await openTimeline();

    fireEvent(await screen.findByRole('button', { name: /Panel B/ }), 'longPress');
    await pressControl(/^Note, /, 'checkbox');
    await pressControl('Move selected');
    await pressControl('Lobby');

    expect(await readCaptureField(services, 'workItemId')).toEqual([rack.id, lobby.id, lobby.id]);
  });

  test('a selection can move to a work item that is created on the spot', async () => {
    await openTimeline();

    await pressControl('Select');
    await pressControl('All in Rack A', 'checkbox');
    await pressControl('Move selected');
    await pressControl('New work item');
    await typeText('Name', 'Roof');
    await pressControl('Create');

    expect(screen.getByText('Moved 2 photos to Roof')).toBeOnTheScreen();
  });

  test('a selection is deleted after one confirmation', async () => {
    const services = await openTimeline();

    await pressControl('Select');
    await pressControl('All in Rack A', 'checkbox');
    await pressControl('Delete selected');
    await pressControl('Delete 2 photos');

    expect(await readCaptureField(services, 'type')).toEqual(['text']);
  });

  test('a failed move keeps the selection', async () => {
    const services = await openTimeline();
    await pressControl('Select');
    await pressControl('All in Rack A', 'checkbox');

    services.settings.storageWrites = 'fail';
    await pressControl('Move selected');
    await pressControl('Lobby');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('a note can be captioned', async () => {
    await openTimeline();

    await pressControl(/^Options for Note/);
    await pressControl('Add caption');
    await typeText('Caption', 'From the site contact');
    await pressControl('Save');

    expect(screen.getByText('From the site contact')).toBeOnTheScreen();
  });
});

describe('the Work items tab', () => {
  const openWorkItems = (jobRecord = record) =>
    renderApp({ url: `${JOB_URL}?tab=work-items`, records: [jobRecord] });

  test('a new work item becomes the active one', async () => {
    await openWorkItems();

    await pressControl('New work item');
    await typeText('Name', 'Roof');
    await pressControl('Create');

    expect(screen.getByRole('radio', { name: /^Roof/ })).toBeChecked();
  });

  test('a tap makes a work item the one in the capture bar', async () => {
    await openWorkItems();

    await pressControl('Rack A, 2 photos', 'radio');

    expect(screen.getByRole('button', { name: 'Filing to Rack A' })).toBeOnTheScreen();
  });

  test('a duplicate name is refused beside the field', async () => {
    await openWorkItems();

    await pressControl('New work item');
    await typeText('Name', 'lobby');
    await pressControl('Create');

    expect(screen.getByText('This job already has “Lobby”.')).toBeOnTheScreen();
  });

  test('a rename shows in the Timeline', async () => {
    await openWorkItems();

    await pressControl('Options for Rack A');
    await pressControl('Rename');
    await typeText('Name', 'IDF-2 rack');
    await pressControl('Save');
    await pressControl('Timeline', 'tab');

    expect(await screen.findByRole('heading', { name: 'IDF-2 rack' })).toBeOnTheScreen();
  });

  test('deleting a work item moves its captures to General', async () => {
    await openWorkItems();

    await pressControl('Options for Rack A');
    await pressControl('Delete');
    await pressControl('Delete work item');

    expect(screen.getByRole('radio', { name: 'General, 2 photos · 1 note' })).toBeOnTheScreen();
  });

  test('Show on plan opens the markup at the pin', async () => {
    const pins = [{ annotationId: 'pin-3', color: '#E11D2E', number: 3, workItemId: rack.id }];
    const markup = buildMarkup({ summary: buildMarkupSummary({ pins }) });
    await openWorkItems({ ...record, captures: [markup] });

    await pressControl('Options for Rack A');
    await pressControl('Show on plan, Level 2 plan · pin 3');

    expect(screen).toHavePathnameWithParams(`${JOB_URL}/markup/${markup.id}?annotationId=pin-3`);
  });

  test('a search finds one of 500 work items in the tab', async () => {
    await openWorkItems(buildLargeTimelineRecord(0, 500));

    await typeText('Search work items', 'drop 487');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Drop 487/);
  });

  test('a search finds one of 500 work items in the picker', async () => {
    await renderApp({ url: JOB_URL, records: [buildLargeTimelineRecord(0, 500)] });

    await pressControl('Filing to General');
    await typeText('Search work items', 'drop 487');
    await pressControl('Drop 487');

    expect(screen.getByRole('button', { name: 'Filing to Drop 487' })).toBeOnTheScreen();
  });
});
