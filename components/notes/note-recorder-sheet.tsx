import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCaptureReadiness } from '@/components/permissions/use-capture-readiness';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { playHaptic } from '@/components/ui/haptics';
import { ActiveWorkItemChip } from '@/components/work-items/work-item-chip';
import { useJobRecord } from '@/context/job-context';
import { useNoteStores } from '@/context/notes-context';
import { useServices } from '@/context/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSheet } from '@/hooks/use-sheet';
import { ignoreFailure } from '@/lib/errors/ignore-failure';

import { RecorderPanel } from './recorder-panel';
import { TypedNoteSheet } from './typed-note-sheet';

interface NoteRecorderSheetProps {
  isOpen: boolean;
  /** Also called when recording starts. From then on the sheet stays until the note is saved or discarded. */
  onClose: () => void;
}

/** Records a voice note, or takes a typed one. Only a confirmed Discard loses a recording. */
export function NoteRecorderSheet({ isOpen, onClose }: NoteRecorderSheetProps): ReactElement {
  const jobId = useJobRecord().job.id;
  const { permissions } = useServices();
  const { playbackStore, recorderStore } = useNoteStores();
  const status = useStore(recorderStore.state, (state) => state.status);
  const typedNoteSheet = useSheet();
  const discardSheet = useSheet<{ opensTypedNote: boolean }>();
  const { checkReadiness, sheets } = useCaptureReadiness('microphone', {
    label: 'Type instead',
    onPress: openTypedNote,
  });

  useFocusEffect(useCallback(() => () => void recorderStore.save(), [recorderStore]));

  const recording = useAsyncAction(async () => {
    if (!(await checkReadiness())) return;
    // Asked now, so that no prompt interrupts the recording. A refusal only means that the note gets no text.
    await ignoreFailure(permissions.requestPermission('speech'));
    playbackStore.pause();
    discardSheet.close();
    // Before the microphone opens, because iOS suppresses haptics while it records.
    playHaptic('light');
    await recorderStore.start(jobId);
    onClose();
  }, 'The microphone couldn’t be started. End any call and try again, or type the note.');

  function openTypedNote(): void {
    onClose();
    typedNoteSheet.open();
  }

  function dismissSheet(): void {
    onClose();
    if (status === 'unsaved') discardSheet.open({ opensTypedNote: false });
    else void recorderStore.save();
  }

  async function discardRecording(): Promise<void> {
    await recorderStore.discard();
    if (discardSheet.subject?.opensTypedNote) openTypedNote();
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen || status !== 'idle'}
        title="Voice note"
        headerAction={<ActiveWorkItemChip />}
        onClose={dismissSheet}
      >
        <RecorderPanel
          isPreparing={recording.isRunning}
          onRecord={recording.run}
          onDiscard={() => discardSheet.open({ opensTypedNote: false })}
          onTypeInstead={() =>
            status === 'idle' ? openTypedNote() : discardSheet.open({ opensTypedNote: true })
          }
        />
      </BottomSheet>
      <ConfirmationSheet
        isOpen={discardSheet.isOpen && (status === 'recording' || status === 'unsaved')}
        title="Discard this recording?"
        message="What you’ve recorded will be deleted."
        confirmLabel="Discard recording"
        cancelLabel={status === 'unsaved' ? 'Keep it' : 'Keep recording'}
        onConfirm={discardRecording}
        onClose={discardSheet.close}
      />
      <TypedNoteSheet isOpen={typedNoteSheet.isOpen} onClose={typedNoteSheet.close} />
      {sheets}
    </>
  );
}
