import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { TechnicianNameSheet } from '@/components/settings/technician-name-sheet';
import { Banner } from '@/components/ui/banner';
import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { useOpenMarkup } from '@/hooks/use-open-markup';
import { useProfile } from '@/hooks/use-profile';
import { useSheet } from '@/hooks/use-sheet';
import { getMarkupTitle } from '@/lib/captures/capture-labels';
import {
  describeOpenTasks,
  describePendingNotes,
  describePendingPhotos,
} from '@/lib/deliverables/sign-off-labels';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { findImageFiles, listReportImages } from '@/lib/report/report-images';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { listPendingNotes } from '@/lib/transcription/transcript-edits';

import { usePendingPhotos } from './use-pending-photos';

interface SignOffNoticesProps {
  onPendingPhotosPress: () => void;
  onPendingNotesPress: () => void;
}

/** What to put right, or to know, before the customer signs. */
export function SignOffNotices({
  onPendingPhotosPress,
  onPendingNotesPress,
}: SignOffNoticesProps): ReactElement {
  const record = useJobRecord();
  const { techName } = useProfile();
  const openMarkup = useOpenMarkup();
  const nameSheet = useSheet();
  const missingImagesMessage = useMissingImagesMessage();
  const { hasPendingPhotos, pendingPhotoCount } = usePendingPhotos();
  const openTasks = record.tasks.filter((task) => !task.done);
  const pendingNoteCount = listPendingNotes(record).length;
  return (
    <>
      {missingImagesMessage !== undefined && (
        <Banner
          tone="error"
          icon="image-off-outline"
          title="A photo or markup is missing"
          message={missingImagesMessage}
        />
      )}
      {hasPendingPhotos && (
        <Banner
          tone="primary"
          icon="image-multiple-outline"
          title={describePendingPhotos(pendingPhotoCount)}
          message="Wait, or sign without them."
          onPress={onPendingPhotosPress}
        />
      )}
      {openTasks.length > 0 && <Banner {...describeOpenTasks(openTasks)} maxMessageLineCount={2} />}
      {record.markupDrafts.map((draft) => (
        <Banner
          key={draft.id}
          icon="draw"
          title={`Unsaved markup: ${getMarkupTitle(draft)}`}
          message="Open it and save to include it in the PDF."
          onPress={() => openMarkup({ markupId: draft.id })}
        />
      ))}
      {pendingNoteCount > 0 && (
        <Banner
          tone="primary"
          icon="microphone-message"
          title={describePendingNotes(pendingNoteCount)}
          message="Wait, or sign without the text."
          onPress={onPendingNotesPress}
        />
      )}
      {techName === undefined && (
        <Banner
          tone="primary"
          icon="account-edit-outline"
          title="Add your name to the report"
          onPress={nameSheet.open}
        />
      )}
      <TechnicianNameSheet isOpen={nameSheet.isOpen} onClose={nameSheet.close} />
    </>
  );
}

/** The export makes the same check, but by then the customer has signed. */
function useMissingImagesMessage(): string | undefined {
  const record = useJobRecord();
  const { files } = useServices();
  const [message, setMessage] = useState<string>();

  const checkImages = useEffectEvent(() => findImageFiles(files, listReportImages(buildTimeline(record))));

  // The editor can be open above this screen, and it changes the record's drafts after every gesture.
  useEffect(() => {
    checkImages().then(
      () => setMessage(undefined),
      (error: unknown) => setMessage(error instanceof UserFacingError ? error.userMessage : undefined),
    );
  }, [record.captures]);

  return message;
}
