import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorAction, useEditorState, useOtherLocations } from '@/components/markup/use-editor';
import { Banner } from '@/components/ui/banner';
import { TextField } from '@/components/ui/text-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatInteger } from '@/lib/format/format-count';
import { validateTextLength } from '@/lib/format/text-length';
import type { DeviceAnnotation, LocationAnnotation } from '@/lib/markup/annotation';
import { setDeviceLabel, setNote } from '@/lib/markup/annotation-edits';
import { getContent } from '@/lib/markup/editor-state';
import { isLabelDuplicated } from '@/lib/markup/numbering';

const MAX_LABEL_LENGTH = 24;
const MAX_NOTE_LENGTH = 2000;

// Each keystroke goes to the annotation, so closing the sheet or opening the camera loses no text.

export function LabelField({ device }: { device: DeviceAnnotation }): ReactElement {
  const [initialLabel] = useState(device.label);
  const [text, setText] = useState(device.label);
  const applyAction = useEditorAction();
  const annotations = useEditorState((state) => getContent(state).annotations);
  const isDuplicated = isLabelDuplicated(device, annotations, useOtherLocations());
  const duplicateWarning = isDuplicated ? `Another device is also labeled ${device.label}` : undefined;
  useAnnouncement(duplicateWarning);

  function changeText(nextText: string): void {
    setText(nextText);
    const label = validateLabel(nextText) === undefined ? nextText.trim() : initialLabel;
    applyAction((state) => setDeviceLabel(state, device.id, label));
  }

  return (
    <>
      <TextField
        label="Label"
        value={text}
        errorMessage={validateLabel(text)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
      />
      {duplicateWarning !== undefined && <Banner title={duplicateWarning} />}
    </>
  );
}

function validateLabel(text: string): string | undefined {
  if (text.trim() === '') return 'A device needs a label.';
  return validateTextLength(text, MAX_LABEL_LENGTH);
}

export function NoteField({ location }: { location: LocationAnnotation }): ReactElement {
  const [text, setText] = useState(location.note ?? '');
  const applyAction = useEditorAction();
  const isTooLong = text.trim().length > MAX_NOTE_LENGTH;
  return (
    <TextField
      label="Note"
      placeholder="What was done here"
      value={text}
      errorMessage={
        isTooLong ? `Only the first ${formatInteger(MAX_NOTE_LENGTH)} characters are kept.` : undefined
      }
      multiline
      onChangeText={(nextText) => {
        setText(nextText);
        applyAction((state) => setNote(state, location.id, nextText.trim().slice(0, MAX_NOTE_LENGTH)));
      }}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 0, maxHeight: 132 },
});
