import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { ActionButton } from '@/components/ui/action-button';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { activateTool, cancelTool, finishTool, undo } from '@/lib/markup/editor-actions';
import { canFinishRun, getContent } from '@/lib/markup/editor-state';

export function SelectOptions({ onOpenList }: { onOpenList: () => void }): ReactElement {
  const hasAnnotations = useEditorState((state) => getContent(state).annotations.length > 0);
  if (!hasAnnotations) return <Prompt text="No marks yet. Pick a tool to add one." />;
  return (
    <>
      <Prompt text="Tap a mark to change it." />
      <ActionButton
        label="All marks"
        icon="format-list-bulleted"
        variant="secondary"
        size="compact"
        onPress={onOpenList}
      />
    </>
  );
}

export function CalibrationOptions(): ReactElement {
  const hasStart = useEditorState(
    ({ toolState }) => toolState.status === 'picking' && toolState.annotation.points.length > 0,
  );
  const applyAction = useEditorAction();
  return (
    <>
      <Prompt text={hasStart ? 'Now tap the other end.' : 'Tap one end of a distance you know.'} />
      <ActionButton
        label="Cancel"
        variant="secondary"
        size="compact"
        onPress={() => applyAction((state) => activateTool(state, 'cable_run'))}
      />
    </>
  );
}

export function RunOptions(): ReactElement {
  const canFinish = useEditorState(canFinishRun);
  const applyAction = useEditorAction();
  const buttonProps = { size: 'compact', style: styles.button } as const;
  return (
    <>
      <ActionButton
        {...buttonProps}
        label="Cancel"
        accessibilityLabel="Cancel run"
        variant="secondary"
        onPress={() => applyAction(cancelTool)}
      />
      <ActionButton
        {...buttonProps}
        label="Undo point"
        variant="secondary"
        onPress={() => applyAction(undo)}
      />
      <ActionButton
        {...buttonProps}
        label="Finish"
        accessibilityLabel="Finish run"
        isDisabled={!canFinish}
        onPress={() => applyAction(finishTool)}
      />
    </>
  );
}

function Prompt({ text }: { text: string }): ReactElement {
  return (
    <Typography
      aria-live="polite"
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      style={styles.prompt}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, paddingLeft: SPACING.sm, lineHeight: 18 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
