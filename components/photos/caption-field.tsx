import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useEditJob } from '@/hooks/use-edit-job';
import {
  CAPTION_SHORTCUTS,
  hasCaptionShortcut,
  MAX_CAPTION_LENGTH,
  toggleCaptionShortcut,
} from '@/lib/captures/captions';
import { setCaption } from '@/lib/captures/capture-edits';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';

/** Each save rewrites the job's record, so typing waits for a pause. */
const SAVE_DELAY_MS = 500;

/** A caption that saves itself, with one-tap shortcuts. Give it `key={photo.id}`. */
export function CaptionField({ photo }: { photo: PhotoCapture }): ReactElement {
  const { appLifecycle } = useServices();
  const editJob = useEditJob();
  const [text, setText] = useState(photo.caption ?? '');

  const saveCaption = useEffectEvent(() => {
    if (text.trim() === (photo.caption ?? '')) return;
    void editJob((record) => setCaption(record, photo.id, text));
  });

  useEffect(() => {
    const timeout = setTimeout(() => saveCaption(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  useEffect(() => {
    // Android stops timers while the camera is open, and may end the app there.
    const unsubscribe = appLifecycle.subscribe(() => saveCaption());
    return () => {
      unsubscribe();
      saveCaption();
    };
  }, [appLifecycle]);

  return (
    <>
      <TextField
        label="Caption (optional)"
        placeholder="What it shows"
        returnKeyType="done"
        maxLength={MAX_CAPTION_LENGTH}
        hint={
          text.length >= MAX_CAPTION_LENGTH
            ? `A caption holds up to ${MAX_CAPTION_LENGTH} characters.`
            : undefined
        }
        value={text}
        onChangeText={setText}
      />
      <View style={styles.shortcuts}>
        <ChipRow>
          {CAPTION_SHORTCUTS.map((shortcut) => (
            <Chip
              key={shortcut}
              label={shortcut}
              isSelected={hasCaptionShortcut(text, shortcut)}
              onPress={() => setText(toggleCaptionShortcut(text, shortcut))}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginHorizontal: -SPACING.lg },
});
