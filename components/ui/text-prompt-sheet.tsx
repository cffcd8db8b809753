import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { validateTextLength } from '@/lib/format/text-length';

import { ActionButton } from './action-button';
import { Banner } from './banner';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { TextField, type TextFieldProps } from './text-field';

const UNSAVED_TEXT_MESSAGE = 'What you typed isn’t saved yet.';

interface PromptProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'hint' | 'multiline' | 'autoCapitalize' | 'autoCorrect'
> {
  initialText?: string;
  submitLabel?: string;
  /** Longer text gets a message, because a native `maxLength` would cut pasted text silently. */
  maxLength: number;
  /** The message for empty text. Without it, empty text is submitted. */
  requiredMessage?: string;
  /** Returns the message for trimmed text that cannot be accepted. */
  validateText?: (text: string) => string | undefined;
  onTextChange?: (text: string) => void;
  /** Receives trimmed text, and resolves to whether it was saved. Unsaved text stays in the field. */
  onSubmit: (text: string) => Promise<boolean> | boolean;
  /** Clears the field after a save instead of closing, for adding several entries. */
  staysOpen?: boolean;
}

interface TextPromptSheetProps extends PromptProps, Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'> {
  headerAction?: ReactNode;
}

/** Asks for one piece of text. Closing it with unsaved text asks first. */
export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  headerAction,
  ...promptProps
}: TextPromptSheetProps): ReactElement {
  const hasUnsavedTextRef = useRef(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function closeSheet(): void {
    hasUnsavedTextRef.current = false;
    setIsAskingToDiscard(false);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      headerAction={headerAction}
      onClose={() => (hasUnsavedTextRef.current ? setIsAskingToDiscard(true) : closeSheet())}
    >
      <PromptForm
        // Reopening the sheet for another subject while it slides out must not keep the previous text.
        key={promptProps.initialText}
        {...promptProps}
        isAskingToDiscard={isAskingToDiscard}
        onUnsavedTextChange={(hasUnsavedText) => {
          hasUnsavedTextRef.current = hasUnsavedText;
          setIsAskingToDiscard(false);
        }}
        onFinish={closeSheet}
      />
    </BottomSheet>
  );
}

interface PromptFormProps extends PromptProps {
  isAskingToDiscard: boolean;
  onUnsavedTextChange: (hasUnsavedText: boolean) => void;
  onFinish: () => void;
}

function PromptForm({
  initialText = '',
  submitLabel = 'Save',
  maxLength,
  requiredMessage,
  validateText,
  onTextChange,
  onSubmit,
  staysOpen = false,
  isAskingToDiscard,
  onUnsavedTextChange,
  onFinish,
  ...fieldProps
}: PromptFormProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  useAnnouncement(isAskingToDiscard ? UNSAVED_TEXT_MESSAGE : undefined);

  function changeText(nextText: string): void {
    setText(nextText);
    onTextChange?.(nextText);
    setErrorMessage(undefined);
    onUnsavedTextChange(nextText.trim() !== initialText.trim());
  }

  function getErrorMessage(trimmedText: string): string | undefined {
    if (trimmedText === '') return requiredMessage;
    return validateTextLength(trimmedText, maxLength) ?? validateText?.(trimmedText);
  }

  const submission = useAsyncAction(async () => {
    const message = getErrorMessage(text.trim());
    setErrorMessage(message);
    if (message !== undefined || !(await onSubmit(text.trim()))) return;
    if (!staysOpen) return onFinish();
    changeText('');
    inputRef.current?.focus();
  }, SAVE_FAILURE_MESSAGE);

  return (
    <>
      <TextField
        ref={inputRef}
        autoFocus
        submitBehavior={fieldProps.multiline ? 'newline' : 'submit'}
        returnKeyType={fieldProps.multiline ? 'default' : 'done'}
        {...fieldProps}
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={fieldProps.multiline ? undefined : () => submission.run()}
      />
      {isAskingToDiscard && <Banner title={UNSAVED_TEXT_MESSAGE} />}
      <View style={styles.buttons}>
        {isAskingToDiscard && (
          <ActionButton label="Discard" variant="danger" onPress={onFinish} style={styles.button} />
        )}
        <ActionButton label={submitLabel} onPress={submission.run} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
