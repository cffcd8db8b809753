import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { isLocation, type LocationAnnotation } from '@/lib/markup/annotation';
import { activateTool } from '@/lib/markup/editor-actions';
import { getContent, type EditorState } from '@/lib/markup/editor-state';
import { getLocationName } from '@/lib/markup/location-work-item';
import type { ToolRequest } from '@/lib/markup/tools/tool';

import { FloatingBar, FloatingButton } from './floating-bar';
import { useEditorAction, useEditorState } from './use-editor';

/** The likely next step of the active tool, opposite the fit button. */
export function ToolShortcut({
  onRequest,
}: {
  onRequest: (request: ToolRequest) => void;
}): ReactElement | null {
  const canCalibrate = useEditorState(
    ({ toolName, toolState }) => toolName === 'cable_run' && toolState.status === 'idle',
  );
  const isCalibrated = useEditorState((state) => getContent(state).calibration !== undefined);
  const annotation = useEditorState(getLatestLocation);
  const applyAction = useEditorAction();
  if (!canCalibrate && !annotation) return null;
  return (
    <FloatingBar style={styles.shortcut}>
      {annotation ? (
        <FloatingButton
          label={`${getLocationName(annotation)} details`}
          icon="camera-plus-outline"
          onPress={() => onRequest({ type: 'edit_location', annotation })}
        />
      ) : (
        <FloatingButton
          label={isCalibrated ? 'Change scale' : 'Set scale'}
          icon="ruler"
          color={isCalibrated ? 'onSurface' : 'onPrimaryContainer'}
          onPress={() => applyAction((state) => activateTool(state, 'calibration'))}
        />
      )}
    </FloatingBar>
  );
}

function getLatestLocation(state: EditorState): LocationAnnotation | undefined {
  const annotation = getContent(state).annotations.at(-1);
  return annotation && isLocation(annotation) && annotation.type === state.toolName ? annotation : undefined;
}

const styles = StyleSheet.create({
  shortcut: { position: 'absolute', top: SPACING.md, left: SPACING.md, maxWidth: '58%' },
});
