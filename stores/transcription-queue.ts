import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobServices } from '@/lib/jobs/job-editor';
import type { VoiceCapture } from '@/lib/storage/schemas/capture';
import { transcribeNote } from '@/lib/transcription/transcribe-note';
import { listPendingNotes } from '@/lib/transcription/transcript-edits';

import type { JobsState } from './jobs-store';

export interface TranscriptionQueue {
  /** By job id, the failed write that stopped the job's transcriptions. It cannot be stored on the notes. */
  failures: StoreApi<Record<string, { error: unknown } | undefined>>;
  /** Returns the function that stops the queue. */
  start(): () => void;
  /** Also runs after each edit and each return to the foreground. */
  enqueuePendingJobs(): void;
}

/**
 * Transcribes every pending voice note, one at a time. The stored status is the queue's only input: an edit
 * that makes a note pending queues it, and an edit that deletes it or gives it another status aborts it.
 */
export function createTranscriptionQueue(
  services: JobServices,
  jobsState: StoreApi<JobsState>,
): TranscriptionQueue {
  const failures: TranscriptionQueue['failures'] = createStore(() => ({}));
  const enqueue = pLimit(1);
  const queuedJobIds = new Set<string>();
  let activeAttempt: { note: VoiceCapture; controller: AbortController } | undefined;
  // A suspended app's recogniser times out, so no attempt starts in the background.
  let isPaused = true;

  function getPendingNotes(jobId: string): VoiceCapture[] {
    const record = jobsState.getState().records[jobId];
    return record ? listPendingNotes(record) : [];
  }

  async function transcribeJob(jobId: string): Promise<void> {
    try {
      await services.jobs.loadJob(jobId);
      for (let [note] = getPendingNotes(jobId); note && !isPaused; [note] = getPendingNotes(jobId)) {
        activeAttempt = { note, controller: new AbortController() };
        await transcribeNote(services, note, activeAttempt.controller.signal);
      }
    } catch (error) {
      failures.setState({ [jobId]: { error } });
    } finally {
      activeAttempt = undefined;
      queuedJobIds.delete(jobId);
    }
  }

  function abortObsoleteAttempt(): void {
    if (!activeAttempt) return;
    const { note, controller } = activeAttempt;
    if (!getPendingNotes(note.jobId).some(({ id }) => id === note.id)) controller.abort();
  }

  function enqueuePendingJobs(): void {
    if (isPaused) return;
    const { summaries, unreadableJobs } = jobsState.getState();
    for (const { id, hasPendingTranscription } of Object.values(summaries)) {
      if (!hasPendingTranscription || queuedJobIds.has(id) || id in unreadableJobs) continue;
      queuedJobIds.add(id);
      failures.setState({ [id]: undefined });
      void enqueue(transcribeJob, id);
    }
  }

  function start(): () => void {
    const unsubscribeFromJobs = jobsState.subscribe(() => {
      abortObsoleteAttempt();
      enqueuePendingJobs();
    });
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe((appState) => {
      isPaused = appState === 'background';
      enqueuePendingJobs();
    });
    isPaused = false;
    enqueuePendingJobs();

    return () => {
      isPaused = true;
      unsubscribeFromJobs();
      unsubscribeFromLifecycle();
      activeAttempt?.controller.abort();
    };
  }

  return { failures, start, enqueuePendingJobs };
}
