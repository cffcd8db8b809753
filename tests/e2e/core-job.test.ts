import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { drawSignature, signAndGenerate } from '@/dev/driver/draw-signature';
import { openPreview } from '@/dev/driver/open-preview';
import { isColorNear } from '@/dev/driver/read-image';
import { readPdf } from '@/dev/driver/read-pdf';
import { createWorkOrderPdf } from '@/dev/samples/documents/work-order';
import { createSitePhoto } from '@/dev/samples/site-photo';
import { openTestPreview } from '@/tests/support/open-test-preview';

const MAX_TAP_COUNT = 12;
const FACEPLATE_PHOTO = { name: 'faceplate.jpg', contents: createSitePhoto({ subject: 'faceplate' }) };
const TESTER_PHOTO = { name: 'tester.jpg', contents: createSitePhoto({ subject: 'tester' }) };

async function createJob({ getControl, tapControl }) {
  await tapControl('Create a job');
  await getControl('Title').fill('Level 2 Cat6A build-out');
  await getControl('Customer name').fill('Harbor Dental Group');
  await getControl('Work order number').fill('48213');
  await tapControl('Save');
}

async function attachWorkOrder({ chooseFiles, tapControl, waitForText }) {
  await tapControl('Documents');
  await tapControl('Attach work order');
  await chooseFiles(
    () => tapControl(/^Files/),
    [{ name: 'WO-48213.pdf', contents: await createWorkOrderPdf() }],
  );
  await waitForText('WO-48213.pdf');
}

async function addTasks({ getControl, page, tapControl }, taskTexts) {
  await tapControl('Tasks');
  await tapControl('Add task');
  for (const text of taskTexts) {
    await getControl('Task').fill(text);
    await tapControl('Add');
    await page.getByLabel(text).waitFor({ state: 'attached' });
  }
  await getControl('Close New task').tap({ position: { x: 100, y: 100 } });
}

async function addWorkItem({ getControl, tapControl }, name) {
  await tapControl('Filing to General');
  await tapControl('New work item');
  await getControl('Name').fill(name);
  await tapControl('Create');
  await getControl(`Filing to ${name}`).waitFor();
}

async function takeTwoPhotos({ chooseFiles, tapControl, waitForText }) {
  await chooseFiles(() => tapControl('Photo'), [FACEPLATE_PHOTO]);
  await waitForText(/^1 photo$/);
  await chooseFiles(() => tapControl('Take photo'), [TESTER_PHOTO]);
  await waitForText(/^2 photos$/);
  await tapControl('Test result');
  await tapControl('Done');
}

describe('a job closed out from the first launch', () => {
  let preview;
  let fileName;
  let pdf;

  before(async () => {
    preview = await openPreview();
    await createJob(preview);
    await attachWorkOrder(preview);
    await addTasks(preview, ['Mount the rack', 'Certify all 48 drops']);
    await preview.tapControl('Mount the rack');
    await addWorkItem(preview, 'IDF-2 rack');
    await takeTwoPhotos(preview);
    await preview.tapControl('Sign & export');
    await signAndGenerate(preview);
    const sharedPdf = await preview.downloadSharedPdf();
    fileName = sharedPdf.fileName;
    pdf = await readPdf(sharedPdf.bytes);
  });

  after(() => preview?.close());

  test('shares a PDF named after the work order and the customer', () => {
    assert.equal(fileName, 'WO-48213 Harbor Dental Group.pdf');
  });

  test('prints the details of the job on the first page', () => {
    assert.match(pdf.pages[0].text, /Level 2 Cat6A build-out.*Harbor Dental Group.*48213/s);
  });

  test('prints one of the two tasks as done', () => {
    assert.match(pdf.text, /1\/2 tasks.*Mount the rack.*Certify all 48 drops/);
  });

  test('prints the timeline in the order of the work', () => {
    assert.match(pdf.text, /Timeline.*WO-48213\.pdf.*Mount the rack.*IDF-2 rack.*Test result/);
  });

  test('holds both photos, in the order in which they were taken', () => {
    const photos = pdf.pages.flatMap((page) => page.images).filter((image) => image.width === 1600);
    const topColors = photos.map((photo) => photo.getColor({ x: 600, y: 250 }));

    assert.equal(photos.length, 2);
    assert.ok(isColorNear(topColors[0], '#FFFFFF'), `expected the white faceplate, found ${topColors[0]}`);
    assert.ok(isColorNear(topColors[1], '#20A060'), `expected the green PASS bar, found ${topColors[1]}`);
  });

  test('names the signer on the last page', () => {
    assert.match(pdf.pages.at(-1).text, /Dana Reyes/);
  });

  test('is listed as Delivered after a restart', async () => {
    await preview.relaunch();

    await preview.getControl('Delivered 1').waitFor();
  });

  test('makes no request to anything but the dev server', () => {
    assert.deepEqual(preview.externalRequests, []);
  });

  test('logs no warning or error', () => {
    assert.deepEqual(preview.consoleProblems, []);
  });
});

test(`a job with one photo goes from the first launch to the share sheet in at most ${MAX_TAP_COUNT} taps`, async (context) => {
  const preview = await openTestPreview(context);
  let tapCount = 0;
  async function tapControl(name) {
    tapCount += 1;
    await preview.tapControl(name);
  }
  async function typeText(fieldName, text) {
    await tapControl(fieldName);
    await preview.page.keyboard.insertText(text);
  }

  await tapControl('Create a job');
  await typeText('Title', 'POS lane 3 offline');
  await tapControl('Save');
  await preview.chooseFiles(() => tapControl('Photo'), [FACEPLATE_PHOTO]);
  await preview.waitForText(/^1 photo$/);
  await tapControl('Done');
  await tapControl('Sign & export');
  await typeText('Signer name', 'Dana Reyes');
  await drawSignature(preview);
  await tapControl('Generate PDF');
  await preview.downloadSharedPdf();

  assert.ok(tapCount <= MAX_TAP_COUNT, `tapCount is ${tapCount}`);
});
