import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { RoundButton } from '@/components/ui/round-button';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { formatCount } from '@/lib/format/format-count';
import { joinDetails } from '@/lib/format/join-details';
import { redo, undo } from '@/lib/markup/editor-actions';
import { canRedo, canUndo, getContent } from '@/lib/markup/editor-state';
import type { MarkupSource } from '@/lib/storage/schemas/markup';

import { useEditorAction, useEditorState } from './use-editor';

const MIN_FULL_SUBTITLE_WIDTH = 375;
/** Under this window width, large text does not fit between the buttons, and gets a row under them. */
const MIN_LARGE_TEXT_TITLE_WIDTH = 500;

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
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const hasTitleRow = isLargeText && width < MIN_LARGE_TEXT_TITLE_WIDTH;
  const hasRoomForName = width >= MIN_FULL_SUBTITLE_WIDTH;
  const pageLabel = source.pageCount > 1 ? `Page ${source.pageIndex + 1}` : undefined;
  // A narrow window has room for the page number, but only for the first letters of the name.
  const title = hasRoomForName ? source.name : (pageLabel ?? source.name);
  const details = joinDetails([
    hasRoomForName && pageLabel,
    annotationCount === 0 ? 'No marks' : formatCount(annotationCount, 'mark'),
  ]);
  const subtitle = isSaving ? 'Saving…' : details;
  return (
    <>
      <AppBar navigationType="close" {...(!hasTitleRow && { title, subtitle })}>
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
      {hasTitleRow && <TitleRow title={title} subtitle={subtitle} />}
    </>
  );
}

function TitleRow({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.titleRow}>
      <Typography
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {subtitle}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  // The spinner replaces the label at the same width, so Undo and Redo do not move.
  saveButton: { minWidth: 68, gap: 0 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
