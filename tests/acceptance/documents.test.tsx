import { act, screen } from 'expo-router/testing-library';

import { FAKE_CACHE_DIRECTORY } from '@/dev/file-storage.fake';
import { createJpegBytes } from '@/dev/images.fake';
import { createPdfBytes } from '@/dev/pdf.fake';
import { createFakeServices } from '@/dev/fake-services';
import { buildDeliverable, buildDocument, buildJobRecord, buildMarkup } from '@/dev/record-builders';
import { layOutViewport, pinchPage, touchPage } from '@/tests/support/page-touches';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';

const LETTER_SIZE = { width: 612, height: 792 };
const DOCUMENTS_URL = '/jobs/job-1?tab=documents';
const VIEWER_URL = '/jobs/job-1/viewer?documentId=plan';

async function attachWorkOrder(contents, settings = {}) {
  const services = await renderApp({ url: DOCUMENTS_URL, records: [buildJobRecord()], settings });
  services.documentPicker.queuedFiles.push({ name: 'WO-48213.pdf', contents });
  await pressControl('Attach work order');
  await pressControl(/^Files/);
  await advanceTime(500);
  return services;
}

async function renderWithPlan(url, pageCount, collections = {}) {
  const services = createFakeServices();
  const plan = buildDocument({ id: 'plan', kind: 'plan', fileName: 'Level 2.pdf', pageCount });
  await services.files.writeFile(
    services.files.getUri(plan.localUri),
    await createPdfBytes(Array(pageCount).fill(LETTER_SIZE)),
  );
  await renderApp({ url, services, records: [buildJobRecord({ documents: [plan], ...collections })] });
  return { services, plan };
}

describe('the Documents tab', () => {
  test('acceptance check 2: a work order attached offline opens after a restart', async () => {
    const services = await attachWorkOrder(await createPdfBytes([LETTER_SIZE, LETTER_SIZE]), {
      network: 'offline',
    });
    screen.unmount();

    await renderApp({ url: DOCUMENTS_URL, services });
    await pressControl(/^WO-48213.pdf, Work order · 2 pages/);
    await layOutViewport();

    expect(screen.getByRole('img', { name: 'WO-48213, Page 1 of 2' })).toBeOnTheScreen();
    expect(screen.queryByText('Loading page…')).toBeNull();
  });

  test('a drawing can come from the photo library', async () => {
    const services = await renderApp({ url: DOCUMENTS_URL, records: [buildJobRecord()] });
    services.photoPicker.queuedPhotos.push({ name: 'IMG_1.jpg', contents: createJpegBytes(LETTER_SIZE) });

    await pressControl('Attach drawing');
    await pressControl(/^Photo library/);

    expect(await screen.findByText(/^Drawing · Image/)).toBeOnTheScreen();
  });

  test('an empty file is refused with its reason', async () => {
    const services = await attachWorkOrder('');

    expect(screen.getByText(/That file is empty/)).toBeOnTheScreen();
    expect((await readStoredJob(services, 'job-1')).documents).toEqual([]);
  });

  test('removing a document asks first, then deletes its file', async () => {
    const { services, plan } = await renderWithPlan(DOCUMENTS_URL, 1);

    await pressControl('Options for Level 2.pdf');
    await pressControl('Remove');
    await pressControl('Remove document');

    expect(await services.files.getFileSize(services.files.getUri(plan.localUri))).toBeUndefined();
  });

  test('a document whose file is gone is shown as missing', async () => {
    const { services, plan } = await renderWithPlan('/', 1);
    await services.files.deleteFile(services.files.getUri(plan.localUri));
    screen.unmount();

    await renderApp({ url: DOCUMENTS_URL, services });
    await pressControl(/File missing$/);

    expect(await screen.findByText('This file is missing')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('field fault: a locked PDF asks for its password, then opens', async () => {
    await attachWorkOrder(await createPdfBytes([LETTER_SIZE], 'openpassword'));
    await pressControl(/^WO-48213.pdf, Work order · Locked/);

    await typeText('Password', 'openpassword');
    await pressControl('Unlock');

    expect(await screen.findByRole('button', { name: 'Mark up this page' })).toBeOnTheScreen();
  });

  test('a wrong password is pointed out', async () => {
    await attachWorkOrder(await createPdfBytes([LETTER_SIZE], 'openpassword'));
    await pressControl(/^WO-48213.pdf/);

    await typeText('Password', 'guess');
    await pressControl('Unlock');

    expect(await screen.findByText(/That password didn’t open it/)).toBeOnTheScreen();
  });

  test('a swipe turns the page', async () => {
    await renderWithPlan(VIEWER_URL, 3);
    await layOutViewport();

    await touchPage({ x: 300, y: 300 }, { x: 100, y: 300 });

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('opening reads only the first page', async () => {
    const { services } = await renderWithPlan(DOCUMENTS_URL, 250);
    const getPageInfo = jest.spyOn(services.pdfRenderer, 'getPageInfo');

    await pressControl(/^Level 2.pdf/);
    await layOutViewport();

    expect(getPageInfo.mock.calls.map(([, pageIndex]) => pageIndex)).toEqual([0]);
  });

  test('a page whose size cannot be read can be tried again', async () => {
    const { services } = await renderWithPlan(VIEWER_URL, 3);
    jest.spyOn(services.pdfRenderer, 'getPageInfo').mockRejectedValueOnce(new Error('out of memory'));
    await pressControl('Next page');

    await pressControl('Try again');
    await layOutViewport();

    expect(screen.getByRole('img', { name: 'Level 2, Page 2 of 3' })).toBeOnTheScreen();
  });

  test('Mark up this page opens the editor on the page in view', async () => {
    await renderWithPlan(VIEWER_URL, 3);
    await pressControl('Next page');

    await pressControl('Mark up this page');

    expect(await screen.findByText('Page 2 · No marks')).toBeOnTheScreen();
  });

  test('the phone can rotate while the viewer is open', async () => {
    const { services } = await renderWithPlan(VIEWER_URL, 1);

    expect(services.display.holdCounts.allowLandscape).toBe(1);
  });

  test('the fit button returns a zoomed page to 100%', async () => {
    await renderWithPlan(VIEWER_URL, 1);
    await layOutViewport();
    await pinchPage({ x: 195, y: 300 }, 3);

    await pressControl('Fit to screen, zoom 300%');
    await advanceTime(400);

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('leaving deletes every rendered image', async () => {
    const { services } = await renderWithPlan(VIEWER_URL, 1);
    await layOutViewport();
    for (const factor of [4, 1.2, 1.2]) await pinchPage({ x: 195, y: 300 }, factor);
    expect(await services.files.listDirectory(FAKE_CACHE_DIRECTORY)).toHaveLength(3);

    await pressControl('Back');

    expect(await services.files.listDirectory(FAKE_CACHE_DIRECTORY)).toEqual([]);
  });

  test('a page that fails to render can be tried again', async () => {
    const { services } = await renderWithPlan(VIEWER_URL, 1);
    jest.spyOn(services.pdfRenderer, 'renderRegion').mockRejectedValueOnce(new Error('out of memory'));
    await layOutViewport();

    await pressControl('Try again');

    expect(screen.queryByText(/can’t be shown|Loading page/)).toBeNull();
  });

  test('a signed report is shared under its name', async () => {
    const services = createFakeServices();
    const deliverable = buildDeliverable({ fileName: 'WO-48213.pdf' });
    const uri = services.files.getUri(deliverable.pdfUri);
    await services.files.writeFile(uri, await createPdfBytes([LETTER_SIZE]));
    await renderApp({
      url: `/jobs/job-1/viewer?deliverableId=${deliverable.id}`,
      services,
      records: [buildJobRecord({ deliverables: [deliverable] })],
    });

    await pressControl('Share PDF');

    expect(services.shareSheet.sharedFiles).toEqual([{ uri, fileName: 'WO-48213.pdf' }]);
  });
});

describe('Markup', () => {
  test('the page grid renders only the pages near the screen', async () => {
    const { services } = await renderWithPlan('/jobs/job-1/markup', 250);
    const renderRegion = jest.spyOn(services.pdfRenderer, 'renderRegion');

    await pressControl(/^Level 2.pdf/);
    await screen.findByRole('button', { name: 'Page 1' });
    await advanceTime(1000);

    const pageIndexes = renderRegion.mock.calls.map(([request]) => request.pageIndex);
    expect(pageIndexes).toContain(0);
    expect(pageIndexes).not.toContain(200);
  });

  test('closing the editor returns to the job, not to the page grid', async () => {
    await renderWithPlan('/jobs/job-1', 3);
    await pressControl('Markup');
    await pressControl(/^Level 2.pdf/);
    await pressControl('Page 2');

    await pressControl('Close');

    expect(screen).toHavePathname('/jobs/job-1');
  });

  test('a page that has a markup offers to continue it', async () => {
    const source = { type: 'pdf', uri: 'jobs/job-1/plan.pdf', name: 'Level 2', pageIndex: 1, pageCount: 3 };
    await renderWithPlan('/jobs/job-1/markup/pages?documentId=plan', 3, {
      captures: [buildMarkup({ source, sourceDocumentId: 'plan' })],
    });

    await pressControl('Page 2, marked up');

    expect(await screen.findByRole('button', { name: /^Level 2, page 2/ })).toBeOnTheScreen();
  });

  test('Attach drawing opens the editor on the new drawing', async () => {
    const services = await renderApp({ url: '/jobs/job-1/markup', records: [buildJobRecord()] });
    services.documentPicker.queuedFiles.push({ name: 'Riser.jpg', contents: createJpegBytes(LETTER_SIZE) });

    await pressControl('Attach drawing');
    await pressControl(/^Files/);

    expect(await screen.findByRole('heading', { name: 'Riser' })).toBeOnTheScreen();
  });

  test('the camera opens the editor on the new photo', async () => {
    const services = await renderApp({ url: '/jobs/job-1/markup', records: [buildJobRecord()] });
    services.photoPicker.queuedPhotos.push({ name: 'IMG_1.jpg', contents: createJpegBytes(LETTER_SIZE) });

    await pressControl('Camera');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('the job offers unsaved marks back after the app was ended', async () => {
    const { services } = await renderWithPlan('/jobs/job-1/markup/markup-1?documentId=plan&pageIndex=0', 1);
    await layOutViewport();
    await touchPage({ x: 100, y: 200 }, { x: 150, y: 260 }, { x: 200, y: 200 });
    await act(async () => services.appLifecycle.emitState('background'));
    expect((await readStoredJob(services, 'job-1')).markupDrafts).toHaveLength(1);
    screen.unmount();

    await renderApp({ url: '/jobs/job-1', services });
    await pressControl(/Unsaved markup/);

    expect(await screen.findByText(/1 mark$/)).toBeOnTheScreen();
  });
});
