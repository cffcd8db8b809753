import { useRouter } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { MAX_RECORDING_DURATION_MS } from '@/constants/limits';
import { NoteStoresContext, type NoteStores } from '@/context/notes-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useStores } from '@/context/stores-context';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { getUserMessage } from '@/lib/errors/user-facing-error';
import { formatDuration } from '@/lib/time/format-time';
import { createPlaybackStore } from '@/stores/playback-store';
import { createRecorderStore, type StopReason } from '@/stores/recorder-store';
import { createTranscriptionQueue } from '@/stores/transcription-queue';

const SAVED_MESSAGES: Record<StopReason, string> = {
  user: 'Voice note saved',
  time_limit: `Voice note saved. Recording stops at ${formatDuration(MAX_RECORDING_DURATION_MS)}.`,
  interruption: 'A call or another app stopped the recording. Your note is saved up to there.',
  background: 'Recording stopped when you left the app. Your note is saved up to there.',
  process_exit: 'Demarc closed before your voice note was saved. It’s saved now.',
};

/** Holds the app's one recorder and one player, and runs the transcription queue. */
export function NotesProvider({ children }: PropsWithChildren): ReactElement {
  const router = useRouter();
  const { jobServices, jobsStore } = useStores();
  const { showSnackbar } = useSnackbar();
  const [stores] = useState((): NoteStores => ({
    playbackStore: createPlaybackStore(jobServices, () =>
      showSnackbar('That recording can’t be played. Its file may be missing or damaged.'),
    ),
    recorderStore: createRecorderStore(jobServices, {
      onSaved: (stopReason, jobId) =>
        showSnackbar(
          SAVED_MESSAGES[stopReason],
          stopReason === 'process_exit'
            ? { label: 'Open job', onPress: () => router.navigate(`/jobs/${jobId}`) }
            : undefined,
        ),
      onSaveFailed: (error) =>
        showSnackbar(
          getUserMessage(error, 'That voice note wasn’t saved. Free up some space and try again.'),
        ),
      onRecordingLost: (stopReason) =>
        showSnackbar(
          stopReason === 'process_exit'
            ? 'Demarc closed while recording, and that voice note was lost. Please record it again.'
            : 'The phone couldn’t finish that recording. Please record it again.',
        ),
    }),
    transcriptionQueue: createTranscriptionQueue(jobServices, jobsStore.state),
  }));

  useEffect(() => stores.transcriptionQueue.start(), [stores]);
  useEffect(() => void ignoreFailure(stores.recorderStore.recoverRecording()), [stores]);

  return <NoteStoresContext value={stores}>{children}</NoteStoresContext>;
}
