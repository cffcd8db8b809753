import { useStore } from 'zustand';

import { useJobRecord } from '@/context/job-context';
import { useMarkupEditor } from '@/context/markup-editor-context';
import { useSnackbar } from '@/context/snackbar-context';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import type { EditorState } from '@/lib/markup/editor-state';
import { getOtherLocations, type JobLocations } from '@/lib/markup/numbering';
import type { EditorAction } from '@/stores/markup-editor-store';

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useMarkupEditor().store.state, selector);
}

/** Returns a function that runs an operation on the editor, and shows a refusal in the snackbar. */
export function useRefusalSnackbar(): (operation: () => void) => void {
  const { showSnackbar } = useSnackbar();
  return (operation) => {
    try {
      operation();
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      showSnackbar(error.userMessage);
    }
  };
}

export function useEditorAction(): (action: EditorAction) => void {
  const { store } = useMarkupEditor();
  const reportRefusal = useRefusalSnackbar();
  return (action) => reportRefusal(() => store.applyAction(action));
}

export function useOtherLocations(): JobLocations {
  return getOtherLocations(useJobRecord(), useMarkupEditor().markupId);
}
