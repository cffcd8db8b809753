import type { Preview } from '@/dev/driver/open-preview';
import { buildJobRecord, buildTextNote, buildVoiceNote, buildWorkItem } from '@/dev/record-builders';
import { SAMPLE_JOB_DETAILS } from '@/dev/samples/sample-details';
import { JOB_PATH, type Scene } from '@/dev/screenshots/scene';
import { createTapSequence } from '@/dev/screenshots/scene-steps';
import { FAKE_TRANSCRIPT } from '@/dev/transcriber.fake';
import type { Capture } from '@/lib/storage/schemas/capture';

const workItem = buildWorkItem({ name: 'IDF-2 rack' });

function createScene(name: string, notes: Capture[], options: Omit<Scene, 'name'> = {}): Scene {
  const record = buildJobRecord({
    job: { ...SAMPLE_JOB_DETAILS, status: 'in_progress', activeWorkItemId: workItem.id },
    workItems: [workItem],
    captures: notes.map((note) => ({ ...note, workItemId: workItem.id })),
  });
  return { name, path: JOB_PATH, records: [record], ...options };
}

/** Opens the recorder, then taps each control in turn. */
function createRecorderScene(name: string, controlNames: string[], settings: Scene['settings'] = {}): Scene {
  async function prepare({ tapControl, waitForText }: Preview): Promise<void> {
    await tapControl('Record note');
    for (const controlName of controlNames) {
      await tapControl(controlName);
      if (controlName === 'Record' && settings.microphone !== 'denied') await waitForText(/^0:0[5-9]$/);
    }
  }
  return createScene(name, [], { settings, prepare });
}

const transcribedNote = buildVoiceNote({ transcriptStatus: 'done', transcript: FAKE_TRANSCRIPT });

export const scenes: Scene[] = [
  createRecorderScene('recorder-ready', []),
  createRecorderScene('recording', ['Record']),
  createRecorderScene('recording-discard', ['Record', 'Discard']),
  createRecorderScene('recording-unsaved', ['Record', 'Stop and save'], { storageWrites: 'fail' }),
  createRecorderScene('microphone-denied', ['Record'], { microphone: 'denied' }),
  createRecorderScene('typed', ['Type instead']),
  createScene('playing', [transcribedNote, buildTextNote()], {
    async prepare({ tapControl, waitForText }) {
      await tapControl(/^Play voice note/);
      await waitForText(/^0:0[3-9]$/);
    },
  }),
  createScene('transcribing', [buildVoiceNote(), buildVoiceNote({ transcriptStatus: 'pending' })], {
    settings: { transcriber: 'slow' },
  }),
  createScene('failed', [
    buildVoiceNote({ transcriptStatus: 'failed', transcriptFailure: 'unavailable' }),
    buildVoiceNote({ transcriptStatus: 'failed', transcriptFailure: 'language_missing' }),
  ]),
  createScene('transcript-unsaved', [buildVoiceNote({ transcriptStatus: 'pending' })], {
    settings: { storageWrites: 'fail' },
  }),
  createScene('edit', [transcribedNote], { prepare: createTapSequence(FAKE_TRANSCRIPT) }),
];
