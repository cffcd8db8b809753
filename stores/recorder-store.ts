import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_DURATION_MS } from '@/constants/limits';
import type { JobServices } from '@/lib/jobs/job-editor';
import {
  deletePendingRecording,
  recoverPendingRecording,
  writePendingRecording,
  type PendingRecording,
  type RecordedAudio,
} from '@/lib/notes/pending-recording';
import { saveVoiceNote } from '@/lib/notes/save-voice-note';
import type { Recording, RecordingProgress } from '@/lib/services/audio';
import { isJobDeleted } from '@/lib/storage/job-storage';

export const LEVEL_HISTORY_LENGTH = 48;

export type StopReason = 'user' | 'time_limit' | 'interruption' | 'background' | 'process_exit';

interface RecorderState {
  /** `unsaved` holds a finished recording whose save failed, until it is saved or discarded. */
  status: 'idle' | 'starting' | 'recording' | 'saving' | 'unsaved';
  durationMs: number;
  /** The latest LEVEL_HISTORY_LENGTH levels, oldest first. */
  levels: readonly number[];
}

interface RecorderListener {
  onSaved(stopReason: StopReason, jobId: string): void;
  onSaveFailed(error: unknown): void;
  /** The recorder produced no playable file. */
  onRecordingLost(stopReason: StopReason): void;
}

export interface RecorderStore {
  state: StoreApi<RecorderState>;
  /** Rejects when the microphone cannot be opened. Does nothing unless the recorder is idle. */
  start(jobId: string): Promise<void>;
  /** Stops the recording and saves it, or saves an `unsaved` recording again. Never rejects. */
  save(): Promise<void>;
  /** Never rejects. */
  discard(): Promise<void>;
  /** Call at launch. Saves the recording that was unsaved when the process ended. */
  recoverRecording(): Promise<void>;
}

interface Session {
  opening: Promise<{ recording: Recording; pendingRecording: PendingRecording }>;
  allowSleep(): void;
}

const IDLE_STATE: RecorderState = { status: 'idle', durationMs: 0, levels: [] };

/** Lives as long as the app, so that no screen's unmounting can lose a recording. */
export function createRecorderStore(services: JobServices, listener: RecorderListener): RecorderStore {
  const { appLifecycle, audioRecorder, clock, display, ids } = services;
  const state = createStore(() => IDLE_STATE);
  let activeSession: Session | undefined;
  let unsavedAudio: RecordedAudio | undefined;

  // Android also reports the permission prompts before a recording as the background, so `starting` is exempt.
  appLifecycle.subscribe((appState) => {
    if (appState === 'background' && state.getState().status === 'recording') void stopAndSave('background');
  });

  async function start(jobId: string): Promise<void> {
    if (state.getState().status !== 'idle') return;
    state.setState({ status: 'starting' });

    const session: Session = { opening: openRecording(jobId), allowSleep: display.keepAwake() };
    activeSession = session;
    try {
      await session.opening;
      if (activeSession === session) state.setState({ status: 'recording' });
    } catch (error) {
      if (activeSession !== session) return;
      activeSession = undefined;
      session.allowSleep();
      state.setState(IDLE_STATE);
      throw error;
    }
  }

  async function openRecording(jobId: string): Session['opening'] {
    const startedAt = clock.getTimestamp();
    const recording = await audioRecorder.startRecording({
      onProgress: handleProgress,
      onInterruption: () => void stopAndSave('interruption'),
    });
    const pendingRecording = { noteId: ids.createId(), jobId, path: recording.path, startedAt };
    await writePendingRecording(services, pendingRecording);
    return { recording, pendingRecording };
  }

  function handleProgress({ durationMs, level }: RecordingProgress): void {
    if (!activeSession) return;
    state.setState(({ levels }) => ({ durationMs, levels: [...levels, level].slice(-LEVEL_HISTORY_LENGTH) }));
    if (durationMs >= MAX_RECORDING_DURATION_MS) void stopAndSave('time_limit');
  }

  /** Resolves to undefined when the recorder produced no file. */
  async function stopSession(session: Session): Promise<RecordedAudio | undefined> {
    activeSession = undefined;
    const opened = await session.opening.catch(() => undefined);
    const result = await opened?.recording.stop().catch(() => undefined);
    session.allowSleep();
    if (opened && result) return { ...opened.pendingRecording, durationMs: result.durationMs };
    if (opened) await deletePendingRecording(services, opened.pendingRecording);
    return undefined;
  }

  async function stopAndSave(stopReason: StopReason): Promise<void> {
    if (!activeSession) return;
    state.setState({ status: 'saving' });
    const audio = await stopSession(activeSession);
    if (audio) return saveAudio(audio, stopReason);
    state.setState(IDLE_STATE);
    listener.onRecordingLost(stopReason);
  }

  async function saveAudio(audio: RecordedAudio, stopReason: StopReason): Promise<void> {
    unsavedAudio = undefined;
    state.setState({ status: 'saving', durationMs: audio.durationMs });
    try {
      await saveVoiceNote(services, audio);
    } catch (error) {
      unsavedAudio = audio;
      if (await isJobDeleted(services, audio.jobId)) return discard();
      state.setState({ status: 'unsaved' });
      listener.onSaveFailed(error);
      return;
    }
    state.setState(IDLE_STATE);
    listener.onSaved(stopReason, audio.jobId);
  }

  async function discard(): Promise<void> {
    if (!activeSession && !unsavedAudio) return;
    const audio = activeSession ? await stopSession(activeSession) : unsavedAudio;
    unsavedAudio = undefined;
    if (audio) await deletePendingRecording(services, audio);
    state.setState(IDLE_STATE);
  }

  async function recoverRecording(): Promise<void> {
    const result = await recoverPendingRecording(services);
    if (result.status === 'ready') await saveAudio(result.audio, 'process_exit');
    if (result.status === 'unplayable') listener.onRecordingLost('process_exit');
  }

  return {
    state,
    start,
    save: () => (unsavedAudio ? saveAudio(unsavedAudio, 'user') : stopAndSave('user')),
    discard,
    recoverRecording,
  };
}
