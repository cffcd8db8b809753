import { useEffect, useEffectEvent, useRef } from 'react';

import {
  useMarkupPersistence,
  type MarkupPersistence,
} from '@/components/markup-storage/use-markup-persistence';
import { useJobRecord } from '@/context/job-context';
import { useMarkupEditor } from '@/context/markup-editor-context';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import { useStores } from '@/context/stores-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/use-leave-guard';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { areMarkupImagesReadable } from '@/lib/markup-storage/flatten-markup';
import type { LoadedMarkup } from '@/lib/markup-storage/load-markup';
import { findMarkup } from '@/lib/markup-storage/markup-target';
import { finishTool } from '@/lib/markup/editor-actions';
import { canFinishRun, getContent, getPendingRun, type EditorState } from '@/lib/markup/editor-state';

import { useEditorAction, useEditorState } from './use-editor';

interface EditorPersistence extends Pick<MarkupPersistence, 'captureView' | 'flushDraft' | 'isSaving'> {
  leaveGuard: LeaveGuard;
  saveAndLeave: () => Promise<void>;
  discardAndLeave: () => Promise<void>;
}

/** Keeps the draft and the tool styles stored as the editor changes, and guards leaving with unsaved work. */
export function useEditorPersistence(markup: LoadedMarkup): EditorPersistence {
  const { store } = useMarkupEditor();
  const { files } = useServices();
  const { profileStore } = useStores();
  const { showSnackbar } = useSnackbar();
  const goBack = useGoBack();
  const applyAction = useEditorAction();
  const hasLeftRef = useRef(false);
  const savedMarkup = findMarkup(useJobRecord(), markup.id);
  const { captureView, isSaving, flushDraft, scheduleDraft, discardDraft, saveMarkup } =
    useMarkupPersistence(markup);

  const isChanged = (state: EditorState): boolean =>
    markup.isRestoredDraft || getContent(state) !== markup.content || canFinishRun(state);
  const leaveGuard = useLeaveGuard(useEditorState(isChanged));

  const storeChanges = useEffectEvent((state: EditorState, previousState: EditorState) => {
    if (
      getContent(state) !== getContent(previousState) ||
      getPendingRun(state) !== getPendingRun(previousState)
    ) {
      // The draft holds what Save would store, which includes a pending run.
      if (isChanged(state)) scheduleDraft(getContent(finishTool(state)));
      else void discardDraft();
    }
    if (state.toolStyles !== previousState.toolStyles) {
      void ignoreFailure(
        profileStore.editProfile((profile) => ({ ...profile, markupToolStyles: state.toolStyles })),
      );
    }
  });
  // A subscription runs at once, so a `flushDraft` right after an edit includes that edit.
  useEffect(
    () => store.state.subscribe((state, previousState) => storeChanges(state, previousState)),
    [store],
  );

  function leave(): void {
    // A double tap must not pop a second screen.
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    leaveGuard.allowLeave();
    if (leaveGuard.isAsking) leaveGuard.confirmLeave();
    else goBack();
  }

  async function saveAndLeave(): Promise<void> {
    applyAction(finishTool);
    const state = store.state.getState();
    if (!savedMarkup && getContent(state).annotations.length === 0) {
      leaveGuard.cancelLeave();
      showSnackbar('There’s nothing to save yet. Add a mark first.');
    } else if (savedMarkup && !isChanged(state) && (await areMarkupImagesReadable(files, savedMarkup))) {
      // Saving again would mark the markup as edited and the signed PDF as out of date.
      leave();
    } else if (await saveMarkup(getContent(state))) {
      showSnackbar('Markup saved to the timeline');
      leave();
    }
  }

  async function discardAndLeave(): Promise<void> {
    if (await discardDraft()) leave();
  }

  return { captureView, isSaving, flushDraft, leaveGuard, saveAndLeave, discardAndLeave };
}
