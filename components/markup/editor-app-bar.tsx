import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { RoundButton } from '@/components/ui/round-button';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { redo, undo } from '@/lib/markup/editor-actions';
import { canRedo, canUndo, getContent } from '@/lib/markup/editor-state';
import type { MarkupSource } from '@/lib/storage/schemas/markup';

import { useEditorAction, useEditorState } from './use-editor';

const MIN_FULL_SUBTITLE_WIDTH = 375;

interface EditorAppBarProps {
  source: MarkupSource;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorAppBar({ source, isSaving, onSave }: EditorAppBarProps): ReactElement {
  const annotationCount = useEditorState((state) => getContent(state).annotations.length);
  const isUndoable = useEditorState(canUndo);
  const isRedoable = useEditorState(canRedo);
  const applyAction = useEditorAction();
  const isWideWindow = useWindowDimensions().width >= MIN_FULL_SUBTITLE_WIDTH;
  const pageLabel = source.pageCount > 1 ? `Page ${source.pageIndex + 1}` : undefined;
  // A narrow window has room for the page number, but only for the first letters of the name.
  const title = isWideWindow ? source.name : (pageLabel ?? source.name);
  const subtitle = joinDetails([
    isWideWindow && pageLabel,
    annotationCount === 0 ? 'No marks' : formatCount(annotationCount, 'mark'),
  ]);
  return (
    <AppBar navigationType="close" title={title} subtitle={isSaving ? 'Saving…' : subtitle}>
      <RoundButton
        icon="undo"
        accessibilityLabel="Undo"
        isDisabled={!isUndoable}
        onPress={() => applyAction(undo)}
      />
      <RoundButton
        icon="redo"
        accessibilityLabel="Redo"
        isDisabled={!isRedoable}
        onPress={() => applyAction(redo)}
      />
      <ActionButton
        label={isSaving ? '' : 'Save'}
        accessibilityLabel="Save"
        size="compact"
        isBusy={isSaving}
        onPress={onSave}
        style={styles.saveButton}
      />
    </AppBar>
  );
}

const styles = StyleSheet.create({
  // The spinner replaces the label at the same width, so Undo and Redo do not move.
  saveButton: { minWidth: 68, gap: 0 },
});
