import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@/dev/fake-services';
import { createPdfBytes } from '@/dev/pdf.fake';
import {
  buildDeliverable,
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildSignature,
  buildTask,
  buildTextNote,
  buildVoiceNote,
  DEFAULT_JOB_ID,
  DEFAULT_TIMESTAMP,
} from '@/dev/record-builders';
import { SAMPLE_SIGNATURE_STROKES } from '@/dev/signature-strokes';
import { waitForDelay } from '@/dev/wait';
import { buildPickedPhoto } from '@/tests/support/photo-fixtures';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';
import { readStoredProfile } from '@/tests/support/stored-profile';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;
/** Long enough for an export with the in-memory printer and for the delay before the share sheet. */
const EXPORT_DURATION_MS = 1000;
const RENDER_DURATION_MS = 10_000;
const photoRecord = buildJobRecord({ job: { status: 'in_progress' }, captures: [buildPhoto()] });
const pendingNoteRecord = buildJobRecord({ captures: [buildVoiceNote({ transcriptStatus: 'pending' })] });

function openSignScreen(record = photoRecord, options = {}) {
  return renderApp({ url: `${JOB_URL}/sign`, records: [record], ...options });
}

/** Opens Sign & export on a note whose transcription never ends. */
function openWithPendingNote() {
  const services = createFakeServices();
  services.transcriber.transcribe = () => new Promise(() => {});
  return openSignScreen(pendingNoteRecord, { services });
}

/** Picks three library photos that save slowly, and goes on to Sign & export. */
async function openWithSavingPhotos() {
  const services = createFakeServices();
  services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto(), buildPickedPhoto());
  const { renderImage } = services.imageProcessor;
  services.imageProcessor.renderImage = (...renderArguments) =>
    waitForDelay(RENDER_DURATION_MS).then(() => renderImage(...renderArguments));
  await renderApp({ url: JOB_URL, records: [buildJobRecord()], services });
  act(() => router.navigate(`${JOB_URL}/photos?source=library`));
  await pressControl('Done');
  await pressControl('Sign & export');
  return services;
}

function sendStrokeEvents([firstPoint, ...otherPoints]) {
  const { handlers } = getByGestureTestId('signature-pad');
  handlers.onBegin(firstPoint);
  otherPoints.forEach((point) => handlers.onUpdate(point));
  handlers.onFinalize();
}

async function drawStrokes(strokes) {
  for (const stroke of strokes) {
    act(() => sendStrokeEvents(stroke));
    await advanceTime(0);
  }
}

function createStroke(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({ x: 20 + index * 5, y: 100 }));
}

async function signOff(strokes = SAMPLE_SIGNATURE_STROKES) {
  await typeText('Signer name', 'Dana Reyes');
  await drawStrokes(strokes);
}

async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(EXPORT_DURATION_MS);
  await advanceTime(EXPORT_DURATION_MS);
}

async function countDeliverables(services) {
  return (await readStoredJob(services, DEFAULT_JOB_ID)).deliverables.length;
}

/** A job that was signed twice, with both PDFs stored. */
async function openSignedJob(path) {
  const services = createFakeServices();
  const signatures = [buildSignature(), buildSignature({ signedAt: '2027-01-09T14:41:00.000-08:00' })];
  const deliverables = signatures.map(({ id }, index) =>
    buildDeliverable({ id: `pdf-${index}`, signatureId: id }),
  );
  const pdfBytes = await createPdfBytes([{ width: 612, height: 792 }]);
  for (const { pdfUri } of deliverables)
    await services.files.writeFile(services.files.getUri(pdfUri), pdfBytes);
  const record = buildJobRecord({ job: { status: 'delivered' }, signatures, deliverables });
  await renderApp({ url: JOB_URL + path, records: [record], services });
  return { services, deliverables };
}

describe('a blocked export', () => {
  test('acceptance check 9: an empty signature pad blocks the export with a message', async () => {
    const services = await openSignScreen();
    await signOff([]);

    await pressAndWait('Generate PDF');

    expect(screen.getByText('Ask the customer to sign here.')).toBeOnTheScreen();
    expect(await countDeliverables(services)).toBe(0);
  });

  test('a missing signer name has its own message', async () => {
    await openSignScreen();
    await drawStrokes(SAMPLE_SIGNATURE_STROKES);

    await pressAndWait('Generate PDF');

    expect(screen.getByText('Enter the name of the person signing.')).toBeOnTheScreen();
  });

  test('a signature of 19 points is too short', async () => {
    await openSignScreen();
    await signOff([createStroke(19)]);

    await pressAndWait('Generate PDF');

    expect(screen.getByText('That’s too short. Please sign in full.')).toBeOnTheScreen();
  });

  test('a straight line of 20 points is enough', async () => {
    const services = await openSignScreen();
    await signOff([createStroke(20)]);

    await pressAndWait('Generate PDF');

    expect(await countDeliverables(services)).toBe(1);
  });

  test('two strokes that end before the next render are both kept', async () => {
    const services = await openSignScreen();
    await typeText('Signer name', 'Dana Reyes');
    act(() => [createStroke(10), createStroke(10)].forEach(sendStrokeEvents));

    await pressAndWait('Generate PDF');

    expect(await countDeliverables(services)).toBe(1);
  });

  test('Clear empties the pad', async () => {
    await openSignScreen();
    await signOff();

    await pressControl('Clear');
    await pressAndWait('Generate PDF');

    expect(screen.getByText('Ask the customer to sign here.')).toBeOnTheScreen();
  });
});

describe('generating the PDF', () => {
  test('acceptance check 10: the job is Delivered and the share sheet opens', async () => {
    const job = { customerName: 'Harbor Dental', workOrderNo: '48213' };
    const services = await openSignScreen(
      buildJobRecord({ job, tasks: [buildTask()], captures: [buildPhoto(), buildTextNote()] }),
    );
    await signOff();

    await pressAndWait('Generate PDF');

    expect(screen.getByText('Job delivered')).toBeOnTheScreen();
    expect((await readStoredJob(services, DEFAULT_JOB_ID)).job.status).toBe('delivered');
    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'WO-48213 Harbor Dental.pdf' }]);
  });

  test('a double tap exports once', async () => {
    const services = await openSignScreen();
    await signOff();
    const button = screen.getByRole('button', { name: 'Generate PDF' });

    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await advanceTime(EXPORT_DURATION_MS);

    expect(await countDeliverables(services)).toBe(1);
  });

  test('a failure keeps the signature for another try', async () => {
    const services = await openSignScreen(photoRecord, { settings: { printer: 'fail' } });
    await signOff();
    await pressAndWait('Generate PDF');
    services.settings.printer = 'succeed';

    await pressAndWait('Try again');

    expect(screen.getByText('Job delivered')).toBeOnTheScreen();
  });

  test('a full phone is told how much space to free', async () => {
    await openSignScreen(photoRecord, { settings: { freeSpace: 'none' } });
    await signOff();

    await pressAndWait('Generate PDF');

    expect(screen.getByText(/Free up 1.3 MB and try again/)).toBeOnTheScreen();
  });

  test('Cancel returns to the signed form and delivers nothing', async () => {
    const services = await openSignScreen(photoRecord, { settings: { printer: 'slow' } });
    await signOff();
    await pressAndWait('Generate PDF');

    await pressControl('Cancel');
    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Clear' })).toBeEnabled();
    expect(screen.queryByText('The PDF wasn’t generated')).toBeNull();
    expect(await countDeliverables(services)).toBe(0);
  });

  test('an export is counted in the profile', async () => {
    const services = await openSignScreen();
    await signOff();

    await pressAndWait('Generate PDF');

    expect((await readStoredProfile(services)).exportCount).toBe(1);
  });

  test('a job over 18 MB offers Email size, which shrinks its photos', async () => {
    const photo = buildPhoto();
    const captures = [{ ...photo, reportImage: { ...photo.reportImage, bytes: 25e6 } }];
    const services = await openSignScreen(buildJobRecord({ captures }));
    const renderImage = jest.spyOn(services.imageProcessor, 'renderImage');
    await signOff();

    await pressControl('Email size, About 18 MB', 'radio');
    await pressAndWait('Generate PDF');

    expect(renderImage).toHaveBeenCalledTimes(1);
  });

  test('a job under 18 MB offers no choice of size', async () => {
    await openSignScreen();

    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('before signing', () => {
  test('the summary names the open tasks', async () => {
    await openSignScreen(buildJobRecord({ tasks: [buildTask({ text: 'Firestop the sleeve' })] }));

    expect(screen.getByText('1 task is still open. The PDF will say so.')).toBeOnTheScreen();
    expect(screen.getByText('Firestop the sleeve')).toBeOnTheScreen();
  });

  test('the review shows the timeline without the job’s private notes', async () => {
    await openSignScreen(
      buildJobRecord({
        job: { notes: 'Gate 4471' },
        captures: [buildTextNote({ text: 'Ground bar added.' })],
      }),
    );

    await pressControl('Review what’s included');

    expect(screen.getByText('Ground bar added.')).toBeOnTheScreen();
    expect(screen.queryByText(/Gate 4471/)).toBeNull();
  });

  test('an unsaved markup is named, and opens in the editor', async () => {
    const draft = { ...buildMarkup(), updatedAt: DEFAULT_TIMESTAMP };
    await openSignScreen(buildJobRecord({ markupDrafts: [draft] }));

    await pressControl(/Unsaved markup: Level 2 plan/);

    expect(screen).toHavePathname(`${JOB_URL}/markup/${draft.id}`);
  });

  test('a missing photo is named before the customer signs', async () => {
    const services = await renderApp({ url: JOB_URL, records: [photoRecord] });
    await services.files.deleteFile(services.files.getUri(photoRecord.captures[0].reportImage.uri));

    await pressControl('Sign & export');

    expect(await screen.findByText(/^Photo 1 .* can’t be read/)).toBeOnTheScreen();
  });

  test('photos that are still being saved are counted', async () => {
    await openWithSavingPhotos();

    expect(screen.getByText('3 photos are still being saved')).toBeOnTheScreen();
  });

  test('Wait holds the export while photos are being saved', async () => {
    const services = await openWithSavingPhotos();
    await signOff();
    await pressControl('Generate PDF');

    await pressAndWait('Wait');

    expect(await countDeliverables(services)).toBe(0);
  });

  test('once the photos are saved, Generate PDF asks nothing', async () => {
    const services = await openWithSavingPhotos();
    await signOff();
    await advanceTime(10 * RENDER_DURATION_MS);

    await pressAndWait('Generate PDF');

    expect(await countDeliverables(services)).toBe(1);
  });

  test('Sign without them exports, and no late photo outdates the PDF', async () => {
    const services = await openWithSavingPhotos();
    await signOff();
    await pressControl('Generate PDF');

    await pressControl('Sign without them');
    await advanceTime(10 * RENDER_DURATION_MS);

    expect(await readStoredJob(services, DEFAULT_JOB_ID)).toMatchObject({
      job: { status: 'delivered' },
      captures: [{ type: 'photo' }],
    });
  });

  test('Wait holds the export while a note is being transcribed', async () => {
    const services = await openWithPendingNote();
    await signOff();
    await pressControl('Generate PDF');

    await pressAndWait('Wait');

    expect(await countDeliverables(services)).toBe(0);
  });

  test('Sign without it cancels the transcription and exports', async () => {
    const services = await openWithPendingNote();
    await signOff();
    await pressControl('Generate PDF');

    await pressAndWait('Sign without it');

    expect(await readStoredJob(services, DEFAULT_JOB_ID)).toMatchObject({
      job: { status: 'delivered' },
      captures: [{ transcriptStatus: 'none' }],
    });
  });

  test('leaving with a signature asks first', async () => {
    await renderApp({ url: JOB_URL, records: [photoRecord] });
    await pressControl('Sign & export');
    await signOff();

    await pressControl('Back');

    expect(screen.getByText('Discard the signature?')).toBeOnTheScreen();
    expect(screen).toHavePathname(`${JOB_URL}/sign`);
  });
});

describe('a signed job', () => {
  test('acceptance check 11: adding a photo returns it to in progress, with the out-of-date banner', async () => {
    const { services } = await openSignedJob('');
    services.photoPicker.queuedPhotos.push(buildPickedPhoto());

    await pressControl('Photo');
    await pressControl('Done');

    expect(screen.getByText('Deliverable out of date')).toBeOnTheScreen();
    expect((await readStoredJob(services, DEFAULT_JOB_ID)).job.status).toBe('in_progress');
  });

  test('Share PDF shares it again and changes nothing', async () => {
    const { services } = await openSignedJob('/delivered?deliverableId=pdf-1');
    const record = await readStoredJob(services, DEFAULT_JOB_ID);

    await pressAndWait('Share PDF');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
    expect(await readStoredJob(services, DEFAULT_JOB_ID)).toEqual(record);
  });

  test('View PDF opens it in the viewer', async () => {
    await openSignedJob('/delivered?deliverableId=pdf-1');

    await pressControl('View PDF');

    expect(screen).toHavePathnameWithParams(`${JOB_URL}/viewer?deliverableId=pdf-1`);
  });

  test('an earlier PDF is shared from the list', async () => {
    const { services, deliverables } = await openSignedJob('/deliverables');

    await pressControl('Share the PDF signed Jan 8, 9:00 AM');

    expect(services.shareSheet.sharedFiles[0].uri).toBe(services.files.getUri(deliverables[0].pdfUri));
  });

  test('an earlier PDF opens, and is not called delivered', async () => {
    await openSignedJob('/deliverables');

    await pressControl('PDF signed Jan 8, 9:00 AM, Replaced');

    expect(screen.getByText('Earlier signed PDF')).toBeOnTheScreen();
  });

  test('a PDF can be shared when only the picture of its first page fails', async () => {
    const { services } = await openSignedJob('/deliverables');
    services.pdfRenderer.renderRegion = () => Promise.reject(new Error('ENOSPC'));
    await pressAndWait(/^PDF signed .* Current/);

    await pressAndWait('Share PDF');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('a damaged PDF says so and offers a new signature', async () => {
    const record = buildJobRecord({ deliverables: [buildDeliverable({ id: 'pdf-0' })] });
    await renderApp({ url: `${JOB_URL}/delivered?deliverableId=pdf-0`, records: [record] });

    expect(await screen.findByText('This PDF can’t be opened')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign & export' })).toBeOnTheScreen();
  });
});

test('a message from the previous screen does not cover the signature pad', async () => {
  const task = buildTask({ text: 'Label patch panel', done: true, doneAt: DEFAULT_TIMESTAMP });
  await renderApp({ url: `${JOB_URL}?tab=tasks`, records: [buildJobRecord({ tasks: [task] })] });
  await pressControl(/^Label patch panel/, 'checkbox');
  await screen.findByText('Undo');

  await pressControl('Sign & export');

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});
