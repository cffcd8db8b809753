import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { Spinner } from '@/components/ui/spinner';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useNoteStores } from '@/context/notes-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { useJobServices } from '@/hooks/use-job-services';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { getUserMessage } from '@/lib/errors/user-facing-error';
import type { TranscriptionFailure } from '@/lib/services/transcriber';
import type { VoiceCapture } from '@/lib/storage/schemas/capture';
import { requestTranscription } from '@/lib/transcription/transcript-edits';

const FAILURE_MESSAGES: Record<TranscriptionFailure, string> = {
  unavailable: 'This phone can’t turn speech into text offline. The audio is saved.',
  language_missing: 'Your language isn’t downloaded for offline speech. The audio is saved.',
  no_speech: 'No speech was heard in this recording.',
  permission_denied: 'Transcribing needs the microphone and speech recognition allowed.',
  error: 'This note couldn’t be transcribed. The audio is saved.',
};

const WRITE_FAILURE_MESSAGE = 'The text couldn’t be saved. Free up some space and tap Retry.';

/** Undefined unless the note's transcription has failed, or has stopped at a failed write. */
function useFailureMessage(note: VoiceCapture): string | undefined {
  const { failures } = useNoteStores().transcriptionQueue;
  const writeFailure = useStore(failures, (failuresByJobId) => failuresByJobId[note.jobId]);
  if (note.transcriptStatus === 'failed') return FAILURE_MESSAGES[note.transcriptFailure ?? 'error'];
  if (note.transcriptStatus !== 'pending' || !writeFailure) return undefined;
  return getUserMessage(writeFailure.error, WRITE_FAILURE_MESSAGE);
}

/** Why a voice note has no text. */
export function TranscriptStatus({ note }: { note: VoiceCapture }): ReactElement {
  const failureMessage = useFailureMessage(note);
  const hasFailed = failureMessage !== undefined;
  const isTranscribing = note.transcriptStatus === 'pending' && !hasFailed;
  return (
    <View style={styles.status}>
      {isTranscribing && <Spinner />}
      <Typography
        variant="secondary"
        color={hasFailed ? 'warning' : 'onSurfaceVariant'}
        style={styles.message}
      >
        {isTranscribing ? 'Transcribing…' : (failureMessage ?? 'No transcript')}
      </Typography>
    </View>
  );
}

interface TranscriptActionsProps {
  note: VoiceCapture;
  onTypeText: () => void;
}

/** The ways to give a voice note its text. */
export function TranscriptActions({ note, onTypeText }: TranscriptActionsProps): ReactElement {
  const { jobs, permissions, transcriber } = useJobServices();
  const { showSnackbar } = useSnackbar();
  const { transcriptionQueue } = useNoteStores();
  const hasFailed = useFailureMessage(note) !== undefined;

  const retry = useAsyncAction(async () => {
    // The recogniser needs the microphone permission even to read a file.
    if (
      (await permissions.requestPermission('microphone')) &&
      (await permissions.requestPermission('speech'))
    ) {
      await jobs.editJob(note.jobId, (record) => requestTranscription(record, note.id));
      // After a failed write the note is still pending, so the edit may have changed nothing.
      transcriptionQueue.enqueuePendingJobs();
    } else {
      showSnackbar('To transcribe notes, allow the microphone and speech recognition.', {
        label: 'Settings',
        onPress: () => void ignoreFailure(permissions.openSettings()),
      });
    }
  }, SAVE_FAILURE_MESSAGE);

  const download = useAsyncAction(async () => {
    await transcriber.requestLanguageDownload?.();
    showSnackbar('The download needs a connection. Tap Retry when it has finished.');
  }, 'The language couldn’t be downloaded. Check your connection and try again.');

  const canDownload =
    note.transcriptFailure === 'language_missing' && transcriber.requestLanguageDownload !== undefined;
  return (
    <View style={styles.actions}>
      {canDownload && (
        <ActionButton
          label="Download"
          accessibilityLabel="Download language"
          variant="text"
          size="compact"
          onPress={download.run}
        />
      )}
      {(hasFailed || note.transcriptStatus === 'none') && (
        <ActionButton
          label={hasFailed ? 'Retry' : 'Transcribe'}
          variant="text"
          size="compact"
          onPress={retry.run}
        />
      )}
      <ActionButton label="Type text" variant="text" size="compact" onPress={onTypeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
