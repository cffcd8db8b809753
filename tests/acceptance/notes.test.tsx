import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createAudioBytes } from '@/dev/audio.fake';
import { buildJobRecord, buildVoiceNote, buildWorkItem, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { FAKE_TRANSCRIPT, FAKE_TRANSCRIPTION_DELAY_MS } from '@/dev/transcriber.fake';
import { advanceTime, pressControl, readStoredJob, renderApp, typeText } from '@/tests/support/render-app';

const SHEET_CLOSE_MS = 300;

function renderJob(settings = {}, captures = []) {
  return renderApp({ url: `/jobs/${DEFAULT_JOB_ID}`, records: [buildJobRecord({ captures })], settings });
}

async function recordAudio(durationMs) {
  await pressControl('Record note');
  await pressControl('Record');
  await advanceTime(durationMs);
}

async function readNotes(services) {
  return (await readStoredJob(services, DEFAULT_JOB_ID)).captures;
}

describe('Recording', () => {
  test('acceptance check 6: a 10-second note shows "Transcribing…", then editable text', async () => {
    const services = await renderJob();
    await recordAudio(10_000);
    await pressControl('Stop and save');
    expect(await screen.findByText('Transcribing…')).toBeOnTheScreen();

    await advanceTime(FAKE_TRANSCRIPTION_DELAY_MS);
    await pressControl(FAKE_TRANSCRIPT);
    await typeText('Note', 'Panel C terminated.');
    await pressControl('Save');

    expect(await readNotes(services)).toMatchObject([
      { durationMs: 10_000, transcript: 'Panel C terminated.' },
    ]);
  });

  test('acceptance check 7: with speech denied, the audio is saved with no transcript', async () => {
    const services = await renderJob({ speech: 'denied' });
    await recordAudio(2000);

    await pressControl('Stop and save');

    const [note] = await readNotes(services);
    expect(await screen.findByText('No transcript')).toBeOnTheScreen();
    expect(note.transcriptStatus).toBe('none');
    expect(await services.files.getFileSize(services.files.getUri(note.localUri))).toBeGreaterThan(0);
  });

  test('the elapsed time is shown', async () => {
    await renderJob();

    await recordAudio(3000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  test('dismissing the sheet saves the recording', async () => {
    const services = await renderJob();
    await recordAudio(2000);

    await pressControl('Close Voice note');

    expect(await readNotes(services)).toHaveLength(1);
  });

  test('a note that was unsaved when the app ended is filed to its work item at launch', async () => {
    const record = buildJobRecord({
      job: { activeWorkItemId: 'rack' },
      workItems: [buildWorkItem({ id: 'rack' })],
    });
    const services = await renderApp({ url: `/jobs/${DEFAULT_JOB_ID}`, records: [record] });
    await recordAudio(2000);
    jest.spyOn(services.files, 'writeFile').mockReturnValueOnce(new Promise(() => {}));
    await pressControl('Stop and save');
    screen.unmount();

    await renderApp({ services });
    await pressControl('Open job');

    expect(screen).toHavePathname(`/jobs/${DEFAULT_JOB_ID}`);
    expect(await readNotes(services)).toMatchObject([{ workItemId: 'rack', durationMs: 2000 }]);
  });

  test('leaving the screen saves the recording', async () => {
    const services = await renderJob();
    await recordAudio(2000);

    act(() => router.replace('/'));
    await advanceTime(0);

    expect(await readNotes(services)).toHaveLength(1);
  });

  test('an interruption closes the sheet and says why', async () => {
    await renderJob({ recorder: 'interrupted' });

    await recordAudio(3000);

    expect(screen.getByText(/A call or another app stopped the recording/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop and save' })).toBeNull();
  });

  test('a failed save survives a dismissal, and is saved by Try again', async () => {
    const services = await renderJob({ storageWrites: 'fail' });
    await recordAudio(2000);
    await pressControl('Stop and save');
    await pressControl('Close Voice note');
    await pressControl('Keep it');

    services.settings.storageWrites = 'succeed';
    await pressControl('Try again');

    expect(await readNotes(services)).toMatchObject([{ durationMs: 2000 }]);
  });

  test('a confirmed Discard stores nothing', async () => {
    const services = await renderJob();
    await recordAudio(2000);

    await pressControl('Discard');
    await pressControl('Discard recording');
    await advanceTime(SHEET_CLOSE_MS);

    expect(screen.queryByText('Voice note')).toBeNull();
    expect(await readNotes(services)).toEqual([]);
  });

  test('a microphone that does not open is explained', async () => {
    await renderJob({ recorder: 'fail' });

    await recordAudio(0);

    expect(screen.getByText(/The microphone couldn’t be started/)).toBeOnTheScreen();
  });

  test('a denied microphone offers Settings', async () => {
    await renderJob({ microphone: 'denied' });

    await recordAudio(0);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('"Type instead" saves a typed note without the microphone', async () => {
    const services = await renderJob({ microphone: 'denied' });
    await pressControl('Record note');

    await pressControl('Type instead');
    await typeText('Note', 'Ground bar added.');
    await pressControl('Save');

    expect(await readNotes(services)).toMatchObject([{ type: 'text', text: 'Ground bar added.' }]);
  });
});

describe('Notes in the timeline', () => {
  test('a failed transcription says why, and Retry gives the text', async () => {
    await renderJob({}, [buildVoiceNote({ transcriptStatus: 'failed', transcriptFailure: 'unavailable' })]);
    await screen.findByText(/can’t turn speech into text offline/);

    await pressControl('Retry');
    await advanceTime(FAKE_TRANSCRIPTION_DELAY_MS);

    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('a transcript whose write fails says so instead of "Transcribing…"', async () => {
    const { settings } = await renderJob({}, [buildVoiceNote({ transcriptStatus: 'pending' })]);
    settings.storageWrites = 'fail';

    await advanceTime(FAKE_TRANSCRIPTION_DELAY_MS);

    expect(screen.getByText(/The text couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Transcribing…')).toBeNull();
  });

  test('Retry after a failed write gives the text', async () => {
    const { settings } = await renderJob({ storageWrites: 'fail' }, [
      buildVoiceNote({ transcriptStatus: 'pending' }),
    ]);
    settings.storageWrites = 'succeed';

    await pressControl('Retry');
    await advanceTime(FAKE_TRANSCRIPTION_DELAY_MS);

    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('a missing language offers its download', async () => {
    const services = await renderJob({}, [
      buildVoiceNote({ transcriptStatus: 'failed', transcriptFailure: 'language_missing' }),
    ]);
    const requestLanguageDownload = jest.spyOn(services.transcriber, 'requestLanguageDownload');

    await pressControl('Download language');

    expect(requestLanguageDownload).toHaveBeenCalledTimes(1);
  });

  test('Transcribe with speech denied offers Settings', async () => {
    await renderJob({ speech: 'denied' }, [buildVoiceNote()]);

    await pressControl('Transcribe');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('a transcript that arrives during typing does not replace the typed text', async () => {
    const services = await renderJob({}, [buildVoiceNote({ transcriptStatus: 'pending' })]);
    await pressControl('Type text');
    await typeText('Note', 'Typed first');

    await advanceTime(FAKE_TRANSCRIPTION_DELAY_MS);
    await pressControl('Save');

    expect(await readNotes(services)).toMatchObject([{ transcript: 'Typed first' }]);
  });

  test('playback shows its position', async () => {
    const note = buildVoiceNote({ durationMs: 14_000 });
    const { files } = await renderJob({}, [note]);
    await files.writeFile(files.getUri(note.localUri), createAudioBytes(note.durationMs));

    await pressControl('Play voice note, 0:14');
    await advanceTime(3000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });
});
