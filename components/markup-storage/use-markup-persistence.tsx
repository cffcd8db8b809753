import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useJobRecord } from '@/context/job-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { useJobServices } from '@/hooks/use-job-services';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { CaptureRequest } from '@/lib/markup-storage/flatten-markup';
import type { LoadedMarkup } from '@/lib/markup-storage/load-markup';
import { createMarkupWriter } from '@/lib/markup-storage/markup-writer';
import type { MarkupContent } from '@/lib/markup/markup-content';

import { CaptureView, type PendingCapture } from './capture-view';

const DRAFT_FAILURE_MESSAGE = 'Your latest marks aren’t stored yet. Free up some space, then tap Save.';
const DISCARD_FAILURE_MESSAGE = 'The unsaved marks couldn’t be discarded. Try again.';
const SAVE_FAILURE_MESSAGE =
  'The markup wasn’t saved. Your marks are still here. Free up some space and try again.';

/** Each promise resolves to whether the write succeeded, and shows its own failure. */
export interface MarkupPersistence {
  /** Returns at once. The draft is written shortly, or when the app leaves the foreground. */
  scheduleDraft: (content: MarkupContent) => void;
  /** Call it before the camera opens, because Android may end the app meanwhile. */
  flushDraft: () => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
  saveMarkup: (content: MarkupContent) => Promise<boolean>;
  isSaving: boolean;
  /** Render it anywhere untransformed. It takes no space, and shows nothing. */
  captureView: ReactNode;
}

export function useMarkupPersistence(markup: LoadedMarkup): MarkupPersistence {
  const services = useJobServices();
  const jobId = useJobRecord().job.id;
  const { showSnackbar } = useSnackbar();
  const reportFailure = useFailureSnackbar();
  const [writer] = useState(() =>
    createMarkupWriter(services, jobId, markup, () => showSnackbar(DRAFT_FAILURE_MESSAGE)),
  );
  const [pendingCapture, setPendingCapture] = useState<PendingCapture>();
  const isMountedRef = useRef(true);

  useEffect(() => {
    const flushDraft = (): void => void ignoreFailure(writer.flushDraft());
    const unsubscribe = services.appLifecycle.subscribe(flushDraft);
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      unsubscribe();
      flushDraft();
    };
  }, [services, writer]);

  // Without this, a save that outlives the editor would wait forever and hold up the writer's queue.
  useEffect(
    () => () => pendingCapture?.reject(new Error('the capture view was unmounted')),
    [pendingCapture],
  );

  function capturePage(request: CaptureRequest): Promise<string> {
    return new Promise<string>((resolve, reject) => {
      if (isMountedRef.current) setPendingCapture({ request, resolve, reject });
      else reject(new Error('the editor was unmounted before the capture'));
    }).finally(() => setPendingCapture(undefined));
  }

  const save = useAsyncAction(
    (content: MarkupContent) => writer.save(content, capturePage),
    SAVE_FAILURE_MESSAGE,
  );

  return {
    scheduleDraft: writer.scheduleDraft,
    flushDraft: () => reportFailure(writer.flushDraft(), DRAFT_FAILURE_MESSAGE),
    discardDraft: () => reportFailure(writer.discardDraft(), DISCARD_FAILURE_MESSAGE),
    saveMarkup: save.run,
    isSaving: save.isRunning,
    captureView: pendingCapture && (
      <CaptureView key={pendingCapture.request.pageImage.uri} {...pendingCapture} />
    ),
  };
}
