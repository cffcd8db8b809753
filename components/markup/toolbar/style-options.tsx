import { useState, type ReactElement } from 'react';

import { ANNOTATION_ICONS } from '@/components/markup/annotation-icons';
import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { playHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { SHAPE_TYPES } from '@/lib/markup/annotation';
import { ANNOTATION_TYPE_NAMES } from '@/lib/markup/describe-annotation';
import { DEVICE_SYMBOLS } from '@/lib/markup/device-symbols';
import { activateTool, changeShapeType, rotateSelectedDevice } from '@/lib/markup/editor-actions';
import { getActiveType, getSelectedAnnotation } from '@/lib/markup/editor-state';

import { ColorSwatches } from './color-swatches';
import { LineWidthChips, OptionChips, useIsSized } from './option-chips';

const SHAPE_OPTIONS = SHAPE_TYPES.map((type) => ({
  value: type,
  label: ANNOTATION_TYPE_NAMES[type],
  icon: ANNOTATION_ICONS[type],
}));

/** The colours, and buttons that swap the row for a chooser of line widths or shapes. */
export function StyleOptions(): ReactElement {
  const [chooser, setChooser] = useState<'line_width' | 'shape'>();
  const applyAction = useEditorAction();
  const toolName = useEditorState((state) => state.toolName);
  const activeType = useEditorState(getActiveType);
  const isRotatable = useEditorState((state) => {
    const annotation = getSelectedAnnotation(state);
    return annotation?.type === 'device' && DEVICE_SYMBOLS[annotation.deviceType].isDirectional;
  });
  const isSized = useIsSized();

  if (chooser === 'line_width') return <LineWidthChips onChange={() => setChooser(undefined)} />;
  if (chooser === 'shape') {
    return (
      <OptionChips
        options={SHAPE_OPTIONS}
        value={activeType}
        onChange={(type) => {
          applyAction((state) => changeShapeType(state, type));
          setChooser(undefined);
        }}
      />
    );
  }

  const shapeOption = SHAPE_OPTIONS.find(({ value }) => value === activeType);
  const otherFreehandType = toolName === 'pen' ? 'highlighter' : 'pen';
  return (
    <>
      <ColorSwatches />
      <OptionButton
        label={isSized ? 'Size' : 'Line width'}
        icon={isSized ? 'resize' : 'format-line-weight'}
        onPress={() => setChooser('line_width')}
      />
      {shapeOption && (
        <OptionButton label="Change shape" icon={shapeOption.icon} onPress={() => setChooser('shape')} />
      )}
      {(toolName === 'pen' || toolName === 'highlighter') && (
        <OptionButton
          label={`Switch to ${otherFreehandType}`}
          icon={ANNOTATION_ICONS[otherFreehandType]}
          onPress={() => applyAction((state) => activateTool(state, otherFreehandType))}
        />
      )}
      {isRotatable && (
        <OptionButton label="Rotate" icon="rotate-right" onPress={() => applyAction(rotateSelectedDevice)} />
      )}
    </>
  );
}

export function OptionButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <RoundButton
      accessibilityLabel={label}
      icon={icon}
      background="surfaceVariant"
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}
