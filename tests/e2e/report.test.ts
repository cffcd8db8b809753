// Prints reports in Chromium, without the app's screens, and reads them back.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';

import { readPdf } from '@/dev/driver/read-pdf';
import { isColorNear } from '@/dev/driver/read-image';
import {
  buildDocument,
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildTask,
  buildTextNote,
  buildWorkItem,
} from '@/dev/record-builders';
import { launchChromium } from '@/dev/server/launch-chromium';
import { getContentSize, PAGE_MARGINS } from '@/lib/report/page-layout';
import { EMPTY_PROFILE } from '@/lib/storage/schemas/profile';
import { exportSignedPdf } from '@/tests/support/export-signed-pdf';
import { listPhrases } from '@/tests/support/pdf-phrases';
import { createPrintingServices } from '@/tests/support/printing-services';

const PORTRAIT_SIZE = { width: 450, height: 600 };
const LANDSCAPE_SIZE = { width: 400, height: 300 };
const LONG_WORD = 'W'.repeat(200);
const POSITION_TOLERANCE_PT = 1;

let browser;
before(async () => (browser = await launchChromium()));
after(() => browser.close());

function getTime(time) {
  return `2027-01-08T${time}:00.000-08:00`;
}

/** A different colour for each of 125 indexes. */
function getColor(index) {
  const channels = [index % 5, Math.floor(index / 5) % 5, Math.floor(index / 25)];
  return `#${Buffer.from(channels.map((level) => level * 60)).toString('hex')}`;
}

/** Photos of one colour each, with the captions `Caption-1` and so on. */
function createPhotos(photoCount, size) {
  const files = {};
  const captures = Array.from({ length: photoCount }, (_, index) => {
    const context = createCanvas(size.width, size.height).getContext('2d');
    context.fillStyle = getColor(index);
    context.fillRect(0, 0, size.width, size.height);
    const uri = `jobs/job-1/report-image-${index}.jpg`;
    files[uri] = context.canvas.encodeSync('jpeg');
    return buildPhoto({
      caption: `Caption-${index + 1}`,
      reportImage: { ...size, uri, bytes: files[uri].length },
    });
  });
  return { captures, files };
}

async function printRecord(record, files = {}, request = {}) {
  const services = await createPrintingServices(browser, record, files);
  return readPdf((await exportSignedPdf(services, request)).bytes);
}

/** Makes the printer lose the placeholders, as one that resamples images would. */
function dropPlaceholders(services) {
  const { printToFile } = services.printer;
  services.printer.printToFile = (request) =>
    printToFile({ ...request, html: request.html.replace(/data:image\/png[^"]+/g, '') });
}

/** Prints with the styles that iOS applies. */
function disableRepeatedHeadings(services) {
  const { printToFile } = services.printer;
  services.printer.printToFile = (request) =>
    printToFile({ ...request, html: request.html.replace('@supports not', '@supports') });
}

/** 14 photos of the work item `Rack`, which fill three pages. */
function createLongGroup() {
  const { captures, files } = createPhotos(14, LANDSCAPE_SIZE);
  const record = buildJobRecord({
    workItems: [buildWorkItem({ id: 'rack', name: 'Rack' })],
    captures: captures.map((photo) => ({ ...photo, workItemId: 'rack' })),
  });
  return { record, files };
}

function isInsideMargins({ x, y, width, height }, page) {
  const contentSize = getContentSize(page);
  const [left, top] = [x - PAGE_MARGINS.left, y - PAGE_MARGINS.top];
  const overflow = Math.max(-left, -top, left + width - contentSize.width, top + height - contentSize.height);
  return overflow <= POSITION_TOLERANCE_PT;
}

function listBodyTextRuns(page) {
  return page.textRuns.filter(({ text }) => !/^(Report \w+|Page \d+ of \d+)$/.test(text));
}

/** The index of each image's colour, with the caption that is printed under it. */
function listCaptionedImages(pdf) {
  return pdf.pages.flatMap((page) =>
    page.images.map(({ bounds, getColor: getPixelColor }) => {
      const caption = listPhrases(page).find(
        (run) =>
          run.text.startsWith('Caption') && Math.abs(run.bounds.x - bounds.x) < 2 && run.bounds.y > bounds.y,
      );
      const color = getPixelColor({ x: 10, y: 10 });
      const colorIndex = Array.from({ length: 125 }).findIndex((_, index) =>
        isColorNear(color, getColor(index)),
      );
      return [colorIndex, caption?.text];
    }),
  );
}

test('acceptance check 10: the PDF has its entries in time order and the signature page last', async () => {
  const { captures, files } = createPhotos(2, LANDSCAPE_SIZE);
  const record = buildJobRecord({
    documents: [buildDocument({ addedAt: getTime('08:00') })],
    tasks: [buildTask({ text: 'Mount the rack', done: true, doneAt: getTime('10:00') })],
    captures: [
      { ...captures[0], capturedAt: getTime('12:00') },
      buildTextNote({ text: 'Ground bar added.', capturedAt: getTime('11:00') }),
      { ...captures[1], capturedAt: getTime('09:00') },
    ],
  });

  const pdf = await printRecord(record, files);

  assert.match(
    pdf.text,
    /WO-48213\.pdf.*Caption-2.*Task done: Mount the rack.*Ground bar added\..*Caption-1/,
  );
  assert.match(pdf.pages.at(-1).text, /^Customer sign-off.*Dana Reyes/s);
});

test('field fault: 120 distinct photos print in order, each with its own caption', async () => {
  const { captures, files } = createPhotos(120, LANDSCAPE_SIZE);

  const pdf = await printRecord(buildJobRecord({ captures }), files);

  assert.deepEqual(
    listCaptionedImages(pdf),
    captures.map((photo, index) => [index, photo.caption]),
  );
});

test('a job with 300 photos, 500 tasks, 40 notes and 10 markups prints every one of them', async () => {
  const { captures, files } = createPhotos(310, { width: 80, height: 60 });
  const markups = captures.slice(300).map(({ reportImage }) => buildMarkup({ flattenedImage: reportImage }));
  const notes = Array.from({ length: 40 }, (_, index) => buildTextNote({ text: `Note-${index}` }));
  const tasks = Array.from({ length: 500 }, (_, index) => buildTask({ text: `Task-${index}` }));

  const { text, pages } = await printRecord(
    buildJobRecord({ tasks, captures: [...captures.slice(0, 300), ...notes, ...markups] }),
    files,
  );

  const countDistinct = (pattern) => new Set(text.match(pattern)).size;
  assert.deepEqual(
    [
      pages.flatMap((page) => page.images).length,
      ...[/Caption-\d+/g, /Task-\d+/g, /Note-\d+/g].map(countDistinct),
    ],
    [310, 300, 500, 40],
  );
});

test('photos are inlined, in order and with their captions, when the printer loses the placeholders', async () => {
  const { captures, files } = createPhotos(7, LANDSCAPE_SIZE);
  const services = await createPrintingServices(browser, buildJobRecord({ captures }), files);
  dropPlaceholders(services);

  const pdf = await readPdf((await exportSignedPdf(services)).bytes);

  assert.deepEqual(
    listCaptionedImages(pdf),
    captures.map((photo, index) => [index, photo.caption]),
  );
});

test('field fault: 1 to 12 portrait photos leave no blank page and no split photo', async () => {
  for (let photoCount = 1; photoCount <= 12; photoCount += 1) {
    const { captures, files } = createPhotos(photoCount, PORTRAIT_SIZE);

    const { pages } = await printRecord(buildJobRecord({ captures }), files);

    const wholeImages = pages.flatMap((page) =>
      page.images.filter(({ bounds }) => isInsideMargins(bounds, page)),
    );
    assert.equal(wholeImages.length, photoCount);
    assert.ok(
      pages.every((page) => listBodyTextRuns(page).length > 0),
      `a page is blank with ${photoCount} photos`,
    );
    assert.match(pages.at(-1).text, /^Customer sign-off/);
  }
});

test('a work item’s heading is printed once on each page of its photos', async () => {
  const { record, files } = createLongGroup();

  const { pages } = await printRecord(record, files);

  assert.deepEqual(
    pages.map(({ text }) => text.split('Rack').length - 1),
    [1, 1, 1, 0],
  );
});

test('a repeated heading adds no link annotation to its later pages', async () => {
  const { record, files } = createLongGroup();
  const services = await createPrintingServices(browser, record, files);
  const { printToFile } = services.printer;
  let printedPdf;
  services.printer.printToFile = async (request) => {
    const uri = await printToFile(request);
    printedPdf = await PDFDocument.load(await services.files.readBytes(uri));
    return uri;
  };

  await exportSignedPdf(services);

  // The summary, the day and the work item, and on the last page the sign-off.
  assert.deepEqual(
    printedPdf.getPages().map((page) => page.node.Annots()?.size() ?? 0),
    [3, 0, 0, 1],
  );
});

test('without repeated headings, each row of photos names its work item', async () => {
  const { record, files } = createLongGroup();
  const services = await createPrintingServices(browser, record, files);
  disableRepeatedHeadings(services);

  const { text } = await readPdf((await exportSignedPdf(services)).bytes);

  assert.equal(text.split('Rack').length - 1, 7);
});

test('a table that continues on the next page repeats its heading and its column titles', async () => {
  const tasks = Array.from({ length: 40 }, () => buildTask({ text: 'Label the panel' }));

  const { pages } = await printRecord(buildJobRecord({ tasks }));

  assert.match(pages[1].text.replace(/\s/g, ''), /^TasksTASKDONELabel/);
});

test('a heading is never the last line of a page', async () => {
  const { captures, files } = createPhotos(3, LANDSCAPE_SIZE);
  for (let taskCount = 8; taskCount <= 20; taskCount += 1) {
    const tasks = Array.from({ length: taskCount }, () => buildTask());

    const { pages } = await printRecord(buildJobRecord({ tasks, captures }), files);

    const pagesWithHeading = pages.filter(({ text }) => /Timeline|General/.test(text));
    assert.ok(
      pagesWithHeading.every(({ images }) => images.length > 0),
      `with ${taskCount} tasks`,
    );
  }
});

test('a markup fills the width of the page without distortion', async () => {
  const { captures, files } = createPhotos(1, LANDSCAPE_SIZE);
  const record = buildJobRecord({ captures: [buildMarkup({ flattenedImage: captures[0].reportImage })] });

  const [{ bounds }] = (await printRecord(record, files)).pages.flatMap((page) => page.images);

  assert.ok(bounds.width > 500, `the width is ${bounds.width}`);
  assert.equal((bounds.width / bounds.height).toFixed(2), '1.33');
});

test('markup characters in user text print as typed', async () => {
  const text = '<script>alert("x")</script> & <img src=x> it\'s';

  const pdf = await printRecord(buildJobRecord({ captures: [buildTextNote({ text })] }));

  assert.ok(pdf.text.includes(text), pdf.text);
});

/** Every text at its longest, with more open tasks than the signature page lists. */
function printLongestTexts() {
  const { captures, files } = createPhotos(3, PORTRAIT_SIZE);
  const name = LONG_WORD.slice(0, 80);
  const record = buildJobRecord({
    job: { title: LONG_WORD.slice(0, 120), customerName: LONG_WORD.slice(0, 120), siteAddress: LONG_WORD },
    tasks: Array.from({ length: 14 }, () => buildTask({ text: LONG_WORD })),
    captures: [
      ...captures.map((photo) => ({ ...photo, caption: LONG_WORD })),
      buildTextNote({ text: `تم تركيب الكاميرا 機房配線完了 🔧 ${LONG_WORD}` }),
    ],
  });
  return printRecord(record, files, {
    signerName: name,
    profile: { ...EMPTY_PROFILE, techName: name, company: name },
  });
}

test('200-character words and other scripts stay inside the margins', async () => {
  const { pages } = await printLongestTexts();

  const overflowingRuns = pages.flatMap((page) =>
    listBodyTextRuns(page).filter(({ bounds }) => !isInsideMargins(bounds, page)),
  );
  assert.deepEqual(overflowingRuns, []);
});

test('the signature page stays one page with the longest texts', async () => {
  const { pages } = await printLongestTexts();

  assert.match(pages.at(-1).text, /^Customer sign-off.*and 4 more.*I confirm the work/s);
});

test('every page has its number and the same report id', async () => {
  const { pages } = await printRecord(buildJobRecord());

  const [reportId] = /Report [0-9A-F]{8}/.exec(pages[0].text);
  assert.match(pages[0].text, /Page 1 of 2$/);
  assert.match(pages[1].text, new RegExp(`${reportId}\\s+Page 2 of 2$`));
});

test('the sections are bookmarks', async () => {
  const pdf = await printRecord(buildJobRecord({ tasks: [buildTask()], captures: [buildTextNote()] }));

  assert.deepEqual(pdf.bookmarks, ['Summary', 'Tasks', 'Timeline · Friday, January 8', 'Customer sign-off']);
});

test('the PDF’s title is the job’s, in any script', async () => {
  const services = await createPrintingServices(browser, buildJobRecord({ job: { title: '機房 🔧' } }));

  const { bytes } = await exportSignedPdf(services);

  assert.equal((await PDFDocument.load(bytes)).getTitle(), '機房 🔧');
});
