import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildDocument,
  buildJobRecord,
  buildMarkup,
  buildMarkupSummary,
  buildPhoto,
  buildTask,
  buildTextNote,
  buildVoiceNote,
  buildWorkItem,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { SAMPLE_SIGNATURE_STROKES } from '@/dev/signature-strokes';
import { INK_COLORS } from '@/constants/theme';
import { getPaperSize } from '@/lib/report/page-layout';
import { buildReportHtml } from '@/lib/report/report-html';
import { buildReport } from '@/lib/report/report-model';
import { EMPTY_PROFILE } from '@/lib/storage/schemas/profile';

const MARK = { annotationId: 'mark', color: INK_COLORS.blue };

function buildTestReport(
  recordFields,
  { signedAt = DEFAULT_TIMESTAMP, signerName = 'Dana Reyes', profile = {} } = {},
) {
  return buildReport({
    record: buildJobRecord(recordFields),
    profile: { ...EMPTY_PROFILE, ...profile },
    deliverableId: 'deliverable-1',
    signOff: { signerName, strokes: SAMPLE_SIGNATURE_STROKES, signedAt },
    logoSource: undefined,
    paperSize: getPaperSize('US'),
  });
}

function renderHtml(recordFields, options) {
  return buildReportHtml(buildTestReport(recordFields, options), new Map());
}

/** The report's text, with one space between blocks. */
function renderText(recordFields, options) {
  const body = renderHtml(recordFields, options).split('<body>')[1];
  return body
    .replace(/<\/(div|h\d)>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/\s+/g, ' ');
}

function renderLegend(summary, otherFields = {}) {
  const markup = buildMarkup({ summary: buildMarkupSummary(summary) });
  return renderText({ ...otherFields, captures: [markup, ...(otherFields.captures ?? [])] });
}

/** The count of photos in each row. */
function listRowLengths(recordFields) {
  const [{ blocks }] = buildTestReport(recordFields).days;
  return blocks.flatMap(({ segments, parts }) =>
    segments ? [segments.flatMap(({ cells }) => cells).length] : parts.map(({ cells }) => cells.length),
  );
}

function buildPhotos(photoCount, size, fields = {}) {
  return Array.from({ length: photoCount }, () => buildPhoto(fields)).map((photo) => ({
    ...photo,
    reportImage: { ...photo.reportImage, ...size },
  }));
}

test('no user text reaches the HTML unescaped', () => {
  const text = '<x-user>';
  const workItem = buildWorkItem({ name: text });
  const location = { ...MARK, note: text, workItemId: workItem.id };
  const markup = buildMarkup({
    caption: text,
    summary: buildMarkupSummary({
      pins: [{ ...location, number: 1 }],
      devices: [{ ...location, deviceType: 'rack', label: text }],
      cableRuns: [{ ...MARK, startLabel: text, endLabel: text }],
    }),
  });

  const html = renderHtml(
    {
      job: { title: text, customerName: text, siteAddress: text, workOrderNo: text },
      workItems: [workItem],
      tasks: [buildTask({ text }), buildTask({ text, done: true, doneAt: DEFAULT_TIMESTAMP })],
      documents: [buildDocument({ fileName: text })],
      captures: [
        buildPhoto({ caption: text, workItemId: workItem.id }),
        buildTextNote({ text, caption: text }),
        buildVoiceNote({ transcript: text }),
        { ...markup, source: { ...markup.source, name: text } },
      ],
    },
    { signerName: text, profile: { company: text, techName: text } },
  );

  assert.doesNotMatch(html, /<x-user/);
});

test('the HTML allows only data images and inline styles', () => {
  assert.match(renderHtml({}), /content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"/);
});

test('the job’s notes are not printed', () => {
  assert.doesNotMatch(renderHtml({ job: { notes: 'Gate code 4471' } }), /Gate code/);
});

test('field fault: a capture at 09:00 UTC−6 exported at UTC−7 shows 9:00 AM, with the offset named', () => {
  const text = renderText(
    { captures: [buildPhoto({ capturedAt: '2027-01-08T09:00:00.000-06:00' })] },
    { signedAt: '2027-01-08T15:00:00.000-07:00' },
  );

  assert.match(text, /Times shown in Site time \(UTC−6\).* 9:00 AM · Photo 1/);
});

test('a time in another offset than the header’s names its own', () => {
  const times = ['2027-03-13T09:00:00.000-08:00', '2027-03-15T09:00:00.000-07:00'];

  const text = renderText({ captures: times.map((capturedAt) => buildPhoto({ capturedAt })) });

  assert.match(text, /9:00 AM UTC−7 · Photo 2/);
});

test('one older photo with another offset does not change the offset in the header', () => {
  const times = ['2026-07-02T09:00:00.000-07:00', DEFAULT_TIMESTAMP, DEFAULT_TIMESTAMP];

  const text = renderText({ captures: times.map((capturedAt) => buildPhoto({ capturedAt })) });

  assert.match(text, /Site time \(UTC−8\).* 9:00 AM UTC−7 · Photo 1/);
});

test('library photos do not decide the offset in the header', () => {
  const photo = buildPhoto({ origin: 'library', capturedAt: '2023-07-03T15:26:00.000-04:00' });

  assert.match(renderText({ captures: [photo] }), /Site time \(UTC−8\).* 3:26 PM UTC−4 · Photo 1/);
});

test('a date from another year than the signature’s names its year', () => {
  const text = renderText(
    { captures: [buildPhoto({ capturedAt: '2025-01-08T09:00:00.000-08:00' })] },
    { signedAt: '2027-01-08T15:00:00.000-08:00' },
  );

  assert.match(text, /First entry Jan 8, 2025, 9:00 AM.*Timeline · Wednesday, January 8, 2025/);
});

test('a voice note without text prints its duration and "No transcript"', () => {
  assert.match(
    renderText({ captures: [buildVoiceNote({ durationMs: 14_000 })] }),
    /Voice note, 0:14 No transcript/,
  );
});

test('a document prints its name and page count', () => {
  const text = renderText({ documents: [buildDocument({ fileName: 'WO.pdf', pageCount: 3 })] });

  assert.match(text, /Work order attached: WO\.pdf \(3 pages\)/);
});

test('an undated library photo says that its time is unknown', () => {
  assert.match(
    renderText({ captures: [buildPhoto({ origin: 'library_undated' })] }),
    /From library, time taken unknown/,
  );
});

test('an edited markup shows both of its times', () => {
  const markup = buildMarkup({ editedAt: '2027-01-09T14:00:00.000-08:00' });

  assert.match(renderText({ captures: [markup] }), /9:00 AM Markup: Level 2 plan · Edited Jan 9, 2:00 PM/);
});

test('the signature page lists ten open tasks, then how many more there are', () => {
  const tasks = Array.from({ length: 13 }, (_, index) => buildTask({ text: `Task ${index + 1}` }));

  assert.match(renderText({ tasks }), /Customer sign-off.*Task 9 Task 10 and 3 more/);
});

test('a pin’s row has its work item, note and photo numbers', () => {
  const workItem = buildWorkItem({ name: 'IDF-2 rack' });
  const workItemId = workItem.id;

  const text = renderLegend(
    { pins: [{ ...MARK, number: 4, note: 'Grounded', workItemId }] },
    {
      workItems: [workItem],
      captures: [buildPhoto(), buildPhoto({ workItemId }), buildPhoto({ workItemId })],
    },
  );

  assert.match(text, /Photo numbers 4 IDF-2 rack Grounded 2–3 /);
});

test('a pin whose work item was deleted prints as unlinked', () => {
  const text = renderLegend(
    { pins: [{ ...MARK, number: 4, workItemId: 'deleted' }] },
    { captures: [buildPhoto()] },
  );

  assert.match(text, /Pins Pin 4 9:00 AM/);
});

test('the legend has no Work item column when each work item is named after its device or pin', () => {
  const workItems = [
    buildWorkItem({ id: 'drop', name: 'D-07' }),
    buildWorkItem({ id: 'pin', name: 'Pin 4' }),
  ];

  const text = renderLegend(
    {
      pins: [{ ...MARK, number: 4, workItemId: 'pin' }],
      devices: [{ ...MARK, deviceType: 'data_drop', label: 'D-07', workItemId: 'drop' }],
    },
    { workItems, captures: workItems.map(({ id }) => buildPhoto({ workItemId: id })) },
  );

  assert.match(text, /Pin Photo numbers 4 2 .* Device Photo numbers D-07 1 /);
});

test('the legend names only the work items that differ from their device’s label', () => {
  const workItems = [
    buildWorkItem({ id: 'D-01', name: 'D-01' }),
    buildWorkItem({ id: 'D-02', name: 'Lobby' }),
  ];
  const devices = workItems.map(({ id }) => ({
    ...MARK,
    deviceType: 'data_drop',
    label: id,
    workItemId: id,
  }));

  const text = renderLegend(
    { devices },
    { workItems, captures: workItems.map(({ id }) => buildPhoto({ workItemId: id })) },
  );

  assert.match(text, /Device Work item Photo numbers D-01 – 1 D-02 Lobby 2 /);
});

test('a work item’s heading names its pin', () => {
  const workItem = buildWorkItem({ name: 'IDF-2 rack' });

  const text = renderLegend(
    { pins: [{ ...MARK, number: 1, workItemId: workItem.id }] },
    { workItems: [workItem], captures: [buildPhoto({ workItemId: workItem.id })] },
  );

  assert.match(text, /IDF-2 rack · pin 1 on Level 2 plan/);
});

test('a work item’s heading names its devices as a range, and their drawing once', () => {
  const workItem = buildWorkItem({ name: 'Open office' });
  const workItemId = workItem.id;
  const labels = ['D-04', 'D-05', 'D-06', 'D-07', 'D-08'];

  const text = renderLegend(
    { devices: labels.map((label) => ({ ...MARK, deviceType: 'data_drop', label, workItemId })) },
    { workItems: [workItem], captures: [buildPhoto({ workItemId })] },
  );

  assert.match(text, /Open office · D-04 to D-08 on Level 2 plan 9:00 AM/);
});

test('a work item’s heading does not repeat the device that it is named after', () => {
  const workItem = buildWorkItem({ name: 'D-07' });
  const workItemId = workItem.id;

  const text = renderLegend(
    { devices: [{ ...MARK, deviceType: 'data_drop', label: 'D-07', workItemId }] },
    { workItems: [workItem], captures: [buildPhoto({ workItemId })] },
  );

  assert.match(text, /D-07 · on Level 2 plan/);
});

test('a work item’s heading names the page of a drawing set', () => {
  const workItem = buildWorkItem({ name: 'IDF-2 rack' });
  const workItemId = workItem.id;
  const markup = buildMarkup({ summary: buildMarkupSummary({ pins: [{ ...MARK, number: 1, workItemId }] }) });
  const source = { ...markup.source, pageIndex: 2, pageCount: 25 };

  const text = renderText({ workItems: [workItem], captures: [{ ...markup, source, workItemId }] });

  assert.match(text, /IDF-2 rack · pin 1 on Level 2 plan, page 3/);
});

test('devices are counted by type, with their label ranges', () => {
  const devices = ['D-01', 'D-02', 'D-03'].map((label) => ({ ...MARK, deviceType: 'data_drop', label }));

  assert.match(renderLegend({ devices }), /Data drop 3 D-01 to D-03/);
});

test('cable runs have a total that is described as measured on the plan', () => {
  const cableRuns = [3.048, 6.096].map((lengthMeters) => ({ ...MARK, lengthMeters }));

  assert.match(
    renderLegend({ cableRuns, unitSystem: 'imperial' }),
    /10 ft .* 20 ft Total Measured on the plan 30 ft/,
  );
});

test('cable runs without a scale have no total', () => {
  assert.doesNotMatch(renderLegend({ cableRuns: [MARK] }), /Total/);
});

test('a row holds two landscape photos', () => {
  assert.deepEqual(listRowLengths({ captures: buildPhotos(5, { width: 1600, height: 1200 }) }), [2, 2, 1]);
});

test('work items with one portrait photo each print three to a row', () => {
  const workItems = Array.from({ length: 4 }, () => buildWorkItem());
  const captures = workItems.flatMap(({ id }) =>
    buildPhotos(1, { width: 1200, height: 1600 }, { workItemId: id }),
  );

  assert.deepEqual(listRowLengths({ workItems, captures }), [3, 1]);
});

test('a small photo is not enlarged', () => {
  assert.match(
    renderHtml({ captures: buildPhotos(1, { width: 120, height: 80 }) }),
    /width:90.00pt;height:60.00pt/,
  );
});
