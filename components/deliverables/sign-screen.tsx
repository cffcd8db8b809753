import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { playHaptic } from '@/components/ui/haptics';
import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useDisabledSwipeBack } from '@/hooks/use-disabled-swipe-back';
import { useEditJob } from '@/hooks/use-edit-job';
import { useLandscape } from '@/hooks/use-landscape';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSheet } from '@/hooks/use-sheet';
import { signOffSchema, type SignOff } from '@/lib/deliverables/sign-off';
import { describePendingNotes, describePendingPhotos } from '@/lib/deliverables/sign-off-labels';
import { getUserMessage } from '@/lib/errors/user-facing-error';
import type { ImageQuality } from '@/lib/report/report-size';
import { cancelTranscriptions, listPendingNotes } from '@/lib/transcription/transcript-edits';

import { ExportProgressScreen } from './export-progress-screen';
import { ImageQualityPicker } from './image-quality-picker';
import { JobSummaryCard } from './job-summary-card';
import { SignOffForm } from './sign-off-form';
import { SignOffNotices } from './sign-off-notices';
import { useExport } from './use-export';
import { usePendingPhotos } from './use-pending-photos';

const FAILURE_MESSAGE = 'Something went wrong. Nothing in the job has changed.';

export function SignScreen(): ReactElement {
  const router = useRouter();
  const record = useJobRecord();
  const editJob = useEditJob();
  const { hideSnackbar } = useSnackbar();
  const form = useForm<SignOff>({
    defaultValues: { signerName: record.signatures.at(-1)?.signerName ?? '', strokes: [] },
    resolver: zodResolver(signOffSchema),
  });
  const { control, handleSubmit } = form;
  const hasSignature = useWatch({ control, name: 'strokes', compute: (strokes) => strokes.length > 0 });
  const leaveGuard = useLeaveGuard(hasSignature);
  const [imageQuality, setImageQuality] = useState<ImageQuality>('full');
  // The subject of each is the sign-off to export next, when Generate PDF opened it.
  const pendingPhotosSheet = useSheet<SignOff | undefined>();
  const pendingNotesSheet = useSheet<SignOff | undefined>();
  const failureSheet = useSheet<string>();
  const pendingNoteCount = listPendingNotes(record).length;
  const { hasPendingPhotos, pendingPhotoCount, cancelPendingPhotos } = usePendingPhotos();
  useLandscape();
  useDisabledSwipeBack();
  // A message from the previous screen would cover the bottom of the signature pad.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  const { status, startExport, cancelExport } = useExport({
    onFailed: (error) => failureSheet.open(getUserMessage(error, FAILURE_MESSAGE)),
    onDelivered: (deliverable) => {
      playHaptic('success');
      leaveGuard.allowLeave();
      router.replace({
        pathname: '/jobs/[jobId]/delivered',
        params: { jobId: deliverable.jobId, deliverableId: deliverable.id, share: 'true' },
      });
    },
  });

  async function exportUnlessTranscribing(signOff: SignOff): Promise<void> {
    if (pendingNoteCount > 0) pendingNotesSheet.open(signOff);
    else await startExport(signOff, imageQuality);
  }

  const submit = handleSubmit(async (signOff) => {
    Keyboard.dismiss();
    if (hasPendingPhotos) pendingPhotosSheet.open(signOff);
    else await exportUnlessTranscribing(signOff);
  });

  async function skipPendingPhotos(): Promise<void> {
    const signOff = pendingPhotosSheet.subject;
    await cancelPendingPhotos();
    if (signOff) await exportUnlessTranscribing(signOff);
  }

  async function skipPendingNotes(): Promise<void> {
    const signOff = pendingNotesSheet.subject;
    if ((await editJob(cancelTranscriptions)) && signOff) await startExport(signOff, imageQuality);
  }

  if (status) return <ExportProgressScreen status={status} onCancel={cancelExport} />;

  const sheets = (
    <>
      <ConfirmationSheet
        isOpen={pendingPhotosSheet.isOpen && hasPendingPhotos}
        title={describePendingPhotos(pendingPhotoCount)}
        message="Wait to have them in the PDF. If you sign without them, the rest stay in your photo library and aren’t added to the job."
        confirmLabel="Sign without them"
        cancelLabel="Wait"
        isDestructive={false}
        onConfirm={skipPendingPhotos}
        onClose={pendingPhotosSheet.close}
      />
      <ConfirmationSheet
        isOpen={pendingNotesSheet.isOpen && pendingNoteCount > 0}
        title={describePendingNotes(Math.max(pendingNoteCount, 1))}
        message="Wait for the text to have it in the PDF. If you sign without it, the recording stays on this phone and the PDF says “No transcript”."
        confirmLabel="Sign without it"
        cancelLabel="Wait"
        isDestructive={false}
        onConfirm={skipPendingNotes}
        onClose={pendingNotesSheet.close}
      />
      <ConfirmationSheet
        isOpen={failureSheet.isOpen}
        title="The PDF wasn’t generated"
        message={`${failureSheet.subject} The signature is still on the pad.`}
        confirmLabel="Try again"
        cancelLabel="Close"
        isDestructive={false}
        onConfirm={submit}
        onClose={failureSheet.close}
      />
      <ConfirmationSheet
        isOpen={leaveGuard.isAsking}
        title="Discard the signature?"
        message="It is only kept once the PDF is generated. The customer would have to sign again."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={leaveGuard.confirmLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </>
  );

  return (
    <SignOffForm form={form} onSubmit={submit} sheets={sheets}>
      <JobSummaryCard />
      <SignOffNotices
        onPendingPhotosPress={() => pendingPhotosSheet.open(undefined)}
        onPendingNotesPress={() => pendingNotesSheet.open(undefined)}
      />
      <ImageQualityPicker value={imageQuality} onChange={setImageQuality} />
    </SignOffForm>
  );
}
