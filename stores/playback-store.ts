import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playback } from '@/lib/services/audio';
import type { Services } from '@/lib/services/services';
import type { VoiceCapture } from '@/lib/storage/schemas/capture';

interface PlaybackState {
  /** The note that is playing or paused. */
  noteId: string | undefined;
  positionMs: number;
  isPlaying: boolean;
}

export interface PlaybackStore {
  state: StoreApi<PlaybackState>;
  /** Resumes `note` where it was paused, and stops any other note. */
  play(note: VoiceCapture): Promise<void>;
  pause(): void;
}

const IDLE_STATE: PlaybackState = { noteId: undefined, positionMs: 0, isPlaying: false };

/** Lives as long as the app, and plays one note at a time. */
export function createPlaybackStore(
  { appLifecycle, audioPlayer, files }: Pick<Services, 'appLifecycle' | 'audioPlayer' | 'files'>,
  onFailure: () => void,
): PlaybackStore {
  const state = createStore(() => IDLE_STATE);
  /** `playback` is absent while the player loads. A session that has been replaced no longer changes the state. */
  let activeSession: { playback?: Playback } | undefined;

  appLifecycle.subscribe((appState) => {
    if (appState === 'background') pause();
  });

  function pause(): void {
    activeSession?.playback?.stop();
    activeSession = undefined;
    state.setState({ isPlaying: false });
  }

  async function play(note: VoiceCapture): Promise<void> {
    pause();
    const session: typeof activeSession = {};
    activeSession = session;
    const { noteId, positionMs } = state.getState();
    const startPositionMs = noteId === note.id ? positionMs : 0;
    state.setState({ noteId: note.id, positionMs: startPositionMs, isPlaying: true });

    function endSession(hasFailed: boolean): void {
      if (activeSession !== session) return;
      activeSession = undefined;
      state.setState(IDLE_STATE);
      if (hasFailed) onFailure();
    }

    try {
      session.playback = await audioPlayer.startPlayback(files.getUri(note.localUri), startPositionMs, {
        onProgress: (nextPositionMs) => {
          if (activeSession === session) state.setState({ positionMs: nextPositionMs });
        },
        onEnd: () => endSession(false),
        onError: () => endSession(true),
      });
      if (activeSession !== session) session.playback.stop();
    } catch {
      endSession(true);
    }
  }

  return { state, play, pause };
}
