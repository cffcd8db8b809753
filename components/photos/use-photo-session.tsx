import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useSheet } from '@/hooks/use-sheet';
import type { PhotoBatch } from '@/lib/photos/add-photos';
import { summarizeFailures } from '@/lib/photos/describe-failures';
import type { PhotoSource } from '@/lib/photos/pending-photo-target';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

import { PhotoFailuresSheet } from './photo-failures-sheet';
import { useAddPhotos, type PhotoAdder } from './use-add-photos';

interface PhotoSession {
  /** The photos added since the screen opened, in that order. */
  photos: PhotoCapture[];
  /** The newest photo, until the technician selects another. */
  selectedPhoto: PhotoCapture | undefined;
  selectPhoto: (photoId: string) => void;
  openSource: (source: PhotoSource) => void;
  isBusy: boolean;
  progress: PhotoBatch | undefined;
  sheets: ReactElement;
}

/** The state of the Photos screen. It opens `initialSource` at once. */
export function usePhotoSession(initialSource: PhotoSource): PhotoSession {
  const { job, captures } = useJobRecord();
  const { showSnackbar } = useSnackbar();
  const [addedIds, setAddedIds] = useState<ReadonlySet<string>>(new Set());
  const [selectedId, setSelectedId] = useState<string>();
  const failuresSheet = useSheet<PhotoBatch>();
  const isMountedRef = useRef(true);

  function showBatch(batch: PhotoBatch | undefined): void {
    if (!batch) return;
    setAddedIds((previousIds) => new Set([...previousIds, ...batch.savedIds]));
    setSelectedId(undefined);
    const failureSummary = summarizeFailures(batch);
    if (failureSummary === undefined) return;
    // Saving carries on after "Done", when only the snackbar can still report a failure.
    if (batch.totalCount > 1 && isMountedRef.current) failuresSheet.open(batch);
    else showSnackbar(failureSummary);
  }

  function addPhotosWith(adder: PhotoAdder): void {
    void adder.addPhotosTo(job.activeWorkItemId).then(showBatch);
  }

  const library = useAddPhotos('library');
  const camera = useAddPhotos('camera', {
    label: 'Choose from library',
    onPress: () => addPhotosWith(library),
  });

  function openSource(source: PhotoSource): void {
    addPhotosWith(source === 'camera' ? camera : library);
  }

  const openInitialSource = useEffectEvent(() => openSource(initialSource));
  useEffect(() => {
    isMountedRef.current = true;
    openInitialSource();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const photos = captures.filter((capture) => capture.type === 'photo').filter(({ id }) => addedIds.has(id));
  return {
    photos,
    selectedPhoto: photos.find(({ id }) => id === selectedId) ?? photos.at(-1),
    selectPhoto: setSelectedId,
    openSource,
    isBusy: camera.isRunning || library.isRunning,
    progress: camera.progress ?? library.progress,
    sheets: (
      <>
        {camera.sheets}
        {library.sheets}
        {failuresSheet.subject && (
          <PhotoFailuresSheet
            isOpen={failuresSheet.isOpen}
            batch={failuresSheet.subject}
            onClose={failuresSheet.close}
          />
        )}
      </>
    ),
  };
}
