import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Spinner } from '@/components/ui/spinner';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useSnackbar } from '@/context/snackbar-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { useJobServices } from '@/hooks/use-job-services';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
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

/** Why a voice note has no text. */
export function TranscriptStatus({ note }: { note: VoiceCapture }): ReactElement {
  const isPending = note.transcriptStatus === 'pending';
  const hasFailed = note.transcriptStatus === 'failed';
  const restingMessage = hasFailed ? FAILURE_MESSAGES[note.transcriptFailure ?? 'error'] : 'No transcript';
  return (
    <View style={styles.status}>
      {isPending && <Spinner />}
      <Typography
        variant="secondary"
        color={hasFailed ? 'warning' : 'onSurfaceVariant'}
        style={styles.message}
      >
        {isPending ? 'Transcribing…' : restingMessage}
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

  const retry = useAsyncAction(async () => {
    // The recogniser needs the microphone permission even to read a file.
    if (
      (await permissions.requestPermission('microphone')) &&
      (await permissions.requestPermission('speech'))
    ) {
      await jobs.editJob(note.jobId, (record) => requestTranscription(record, note.id));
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
    note.transcriptFailure === 'language_missing' && 'requestLanguageDownload' in transcriber;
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
      {note.transcriptStatus !== 'pending' && (
        <ActionButton
          label={note.transcriptStatus === 'failed' ? 'Retry' : 'Transcribe'}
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
