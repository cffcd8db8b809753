import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEditorState } from '@/components/markup/use-editor';
import { BottomBar } from '@/components/ui/screen-footer';
import { SIZE, SPACING } from '@/constants/theme';
import { getSelectedAnnotation } from '@/lib/markup/editor-state';

import { DeviceOptions } from './device-options';
import { CalibrationOptions, RunOptions, SelectOptions } from './prompt-options';
import { StyleOptions } from './style-options';
import { ToolTabs } from './tool-tabs';

/** From this window width, the tools and their options share one row. */
const MIN_SINGLE_ROW_WIDTH = 780;
/** Under this window height, the tools have no captions. */
const MIN_CAPTIONED_HEIGHT = 500;
const SINGLE_ROW_OPTIONS_WIDTH = 372;

interface EditorToolbarProps {
  onOpenAnnotationList: () => void;
  onOpenDevicePicker: () => void;
}

export function EditorToolbar(props: EditorToolbarProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_CAPTIONED_HEIGHT;
  const isSingleRow = isShort || width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <BottomBar style={[styles.bar, isSingleRow && styles.singleRowBar]}>
      <View style={[styles.options, isSingleRow && styles.singleRowOptions]}>
        <ToolOptions {...props} />
      </View>
      <ToolTabs hasCaptions={!isShort} style={isSingleRow && styles.singleRowTabs} />
    </BottomBar>
  );
}

function ToolOptions({ onOpenAnnotationList, onOpenDevicePicker }: EditorToolbarProps): ReactElement {
  const toolName = useEditorState((state) => state.toolName);
  const selectedId = useEditorState((state) => getSelectedAnnotation(state)?.id);
  const isPicking = useEditorState(({ toolState }) => toolState.status === 'picking');
  if (toolName === 'select' && selectedId === undefined)
    return <SelectOptions onOpenList={onOpenAnnotationList} />;
  if (toolName === 'device') return <DeviceOptions onOpenPicker={onOpenDevicePicker} />;
  if (toolName === 'calibration') return <CalibrationOptions />;
  if (toolName === 'cable_run' && isPicking) return <RunOptions />;
  // The key closes an open chooser when the tool or the selection changes.
  return <StyleOptions key={selectedId ?? toolName} />;
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm, gap: 2 },
  singleRowBar: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  options: {
    height: SIZE.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  singleRowOptions: { width: SINGLE_ROW_OPTIONS_WIDTH, maxWidth: '55%', paddingHorizontal: SPACING.xs },
  singleRowTabs: { flex: 1, maxWidth: 520 },
});
