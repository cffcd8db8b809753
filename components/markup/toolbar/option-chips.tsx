import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { changeStyle } from '@/lib/markup/editor-actions';
import { getActiveStyle, getActiveType } from '@/lib/markup/editor-state';
import type { LineWidth } from '@/lib/storage/schemas/markup';

interface Option<Value> {
  value: Value;
  label: string;
  icon: IconName;
}

const WIDTH_OPTIONS: Option<LineWidth>[] = [
  { value: 'thin', label: 'Thin', icon: 'minus' },
  { value: 'medium', label: 'Medium', icon: 'minus-thick' },
  { value: 'thick', label: 'Thick', icon: 'rectangle' },
];
const SIZE_OPTIONS: Option<LineWidth>[] = [
  { value: 'thin', label: 'Small', icon: 'circle-small' },
  { value: 'medium', label: 'Medium', icon: 'circle-medium' },
  { value: 'thick', label: 'Large', icon: 'circle' },
];

interface OptionChipsProps<Value> {
  options: readonly Option<Value>[];
  value: string;
  onChange: (value: Value) => void;
}

export function OptionChips<Value extends string>({
  options,
  value,
  onChange,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

/** Whether `lineWidth` sets a size, as it does for text, pins and devices. */
export function useIsSized(): boolean {
  return useEditorState((state) => ['text', 'pin', 'device'].includes(getActiveType(state)));
}

/** Sets the line width or size of the selected annotation, or else of the tool. */
export function LineWidthChips({ onChange }: { onChange?: () => void }): ReactElement {
  const activeLineWidth = useEditorState((state) => getActiveStyle(state).lineWidth);
  const applyAction = useEditorAction();
  return (
    <OptionChips
      options={useIsSized() ? SIZE_OPTIONS : WIDTH_OPTIONS}
      value={activeLineWidth}
      onChange={(lineWidth) => {
        applyAction((state) => changeStyle(state, { lineWidth }));
        onChange?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 8, gap: 4 },
});
