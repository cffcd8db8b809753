import { createAudioBytes, FAKE_RECORDING_DIRECTORY } from '@/dev/audio.fake';
import type { BrowserServices } from '@/dev/browser/browser-services';
import { SAMPLE_SIGNATURE_STROKES } from '@/dev/signature-strokes';
import { setCaption } from '@/lib/captures/capture-edits';
import { exportDeliverable } from '@/lib/deliverables/export-deliverable';
import { attachDocument } from '@/lib/documents/attach-document';
import type { JobEdit } from '@/lib/jobs/job-editor';
import { jobFormSchema, getJobFormValues, type JobFormValues } from '@/lib/jobs/job-details';
import { findMarkupOrigin } from '@/lib/markup-storage/markup-target';
import { saveMarkup } from '@/lib/markup-storage/save-markup';
import type { MarkupContent } from '@/lib/markup/markup-content';
import { addTextNote } from '@/lib/notes/note-edits';
import { saveVoiceNote } from '@/lib/notes/save-voice-note';
import { savePhoto } from '@/lib/photos/save-photo';
import type { DocumentKind } from '@/lib/storage/schemas/document';
import type { Profile } from '@/lib/storage/schemas/profile';
import { addTasks, setTaskDoneAt } from '@/lib/tasks/task-edits';
import { finishTranscription, listPendingNotes } from '@/lib/transcription/transcript-edits';
import { addWorkItem, setActiveWorkItem } from '@/lib/work-items/work-item-edits';
import { createJobsStore } from '@/stores/jobs-store';

import { createBrowserSitePhoto } from './browser-site-photo';
import { createPageCapture } from './page-capture';
import type { PhotoSubject } from './photos/draw-site-photo';

/** The steps of a technician's day. Each runs the app's own operation, at the time of `services.clock`. */
interface SampleJobWriter {
  addTasks(texts: readonly string[]): Promise<void>;
  completeTasks(...taskIndexes: number[]): Promise<void>;
  /** Resolves to the document's id. */
  attachPdf(kind: DocumentKind, name: string, bytes: Uint8Array): Promise<string>;
  /** Resolves to the id of the new work item, which is active. */
  startWorkItem(name: string): Promise<string>;
  activateWorkItem(workItemId: string): Promise<void>;
  takePhoto(subject: PhotoSubject, variant: number, caption?: string): Promise<void>;
  recordNote(transcript: string, durationMs: number): Promise<void>;
  typeNote(text: string): Promise<void>;
  saveMarkup(documentId: string, pageIndex: number, content: MarkupContent): Promise<void>;
  signAndExport(signerName: string, profile: Profile): Promise<void>;
}

/** Creates the job, replacing any job with the same `jobId`. */
export async function createSampleJob(
  browserServices: BrowserServices,
  jobId: string,
  details: Partial<JobFormValues>,
): Promise<SampleJobWriter> {
  const { clock, files, ids, writeTemporaryFile } = browserServices;
  // `createJob` takes the job's id from `ids`.
  const jobCreator = createJobsStore({ ...browserServices, ids: { createId: () => jobId } });
  await jobCreator.deleteJob(jobId);
  await jobCreator.createJob(jobFormSchema.parse({ ...getJobFormValues(undefined), ...details }));

  const jobs = createJobsStore(browserServices);
  await jobs.loadIndex();
  const services = { ...browserServices, jobs };

  async function editJob(edit: JobEdit): Promise<void> {
    await jobs.editJob(jobId, edit);
  }

  return {
    addTasks: (texts) =>
      editJob((record) =>
        addTasks(
          record,
          texts.map((text, index) => ({ id: `task-${index}`, text })),
          'manual',
        ),
      ),
    async completeTasks(...taskIndexes) {
      for (const index of taskIndexes)
        await editJob((record) => setTaskDoneAt(record, `task-${index}`, clock.getTimestamp()));
    },
    async attachPdf(kind, name, bytes) {
      const uri = await writeTemporaryFile('pdf', bytes);
      return (await attachDocument(services, jobId, kind, { uri, name })).id;
    },
    async startWorkItem(name) {
      const id = ids.createId();
      await editJob((record) =>
        setActiveWorkItem(addWorkItem(record, { id, name, createdAt: clock.getTimestamp() }), id),
      );
      return id;
    },
    activateWorkItem: (workItemId) => editJob((record) => setActiveWorkItem(record, workItemId)),
    async takePhoto(subject, variant, caption = '') {
      const uri = await writeTemporaryFile('jpg', await createBrowserSitePhoto({ subject, variant }));
      const workItemId = (await jobs.loadJob(jobId)).job.activeWorkItemId;
      const photoId = await savePhoto(
        services,
        { jobId, workItemId, source: 'camera' },
        { uri, name: 'photo.jpg' },
      );
      await editJob((record) => setCaption(record, photoId, caption));
    },
    async recordNote(transcript, durationMs) {
      const noteId = services.ids.createId();
      const path = `${FAKE_RECORDING_DIRECTORY}/${noteId}.m4a`;
      await services.files.writeFile(services.files.getUri(path), createAudioBytes(durationMs));
      await saveVoiceNote(services, { noteId, jobId, path, durationMs, startedAt: clock.getTimestamp() });
      for (const note of listPendingNotes(await jobs.loadJob(jobId))) {
        await editJob((record) =>
          finishTranscription(record, note.id, { transcriptStatus: 'done', transcript }),
        );
      }
    },
    typeNote: (text) =>
      editJob((record) =>
        addTextNote(record, { id: ids.createId(), capturedAt: clock.getTimestamp(), text }),
      ),
    async saveMarkup(documentId, pageIndex, content) {
      const origin = findMarkupOrigin(await jobs.loadJob(jobId), {
        markupId: ids.createId(),
        documentId,
        pageIndex,
      });
      if (!origin) throw new Error(`job ${jobId} has no document with documentId ${documentId}`);
      const page = {
        type: origin.source.type,
        uri: files.getUri(origin.source.uri),
        pageIndex,
        size: content.pageSize,
      };
      await saveMarkup(
        services,
        jobId,
        { ...origin, page, content, isRestoredDraft: false },
        content,
        createPageCapture(services),
      );
    },
    async signAndExport(signerName, profile) {
      await exportDeliverable(services, { jobId, profile, signerName, strokes: SAMPLE_SIGNATURE_STROKES });
    },
  };
}
