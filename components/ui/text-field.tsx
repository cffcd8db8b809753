import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { useCardColor } from './card';
import { Typography } from './typography';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const backgroundColor = useCardColor();
  const [isFocused, setIsFocused] = useState(false);
  // Not `primary`, whose orange is hard to tell from the red of an error.
  const restingBorderColor = isFocused ? colors.onSurfaceVariant : backgroundColor;
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage);
  return (
    <View>
      <View
        style={[
          styles.field,
          { backgroundColor, borderColor: errorMessage ? colors.error : restingBorderColor },
        ]}
      >
        <Typography
          aria-hidden
          variant="caption"
          weight="medium"
          color="onSurfaceVariant"
          style={styles.label}
        >
          {label}
        </Typography>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.onSurface },
            style,
          ]}
        />
      </View>
      {footnote !== undefined && (
        <Typography
          role={errorMessage ? 'alert' : undefined}
          variant="secondary"
          color={errorMessage ? 'error' : 'onSurfaceVariant'}
          style={styles.footnote}
        >
          {footnote}
        </Typography>
      )}
    </View>
  );
}

const HORIZONTAL_PADDING = 13;
/** The input extends up behind the label, so that a tap anywhere on the field focuses it. */
const LABEL_OVERLAP = 22;

const styles = StyleSheet.create({
  field: { borderWidth: 1.5, borderRadius: RADIUS.field },
  label: { paddingTop: SPACING.sm, paddingHorizontal: HORIZONTAL_PADDING },
  input: {
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP + 2,
    paddingBottom: 9,
    paddingHorizontal: HORIZONTAL_PADDING,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  footnote: { paddingTop: SPACING.xs, paddingHorizontal: HORIZONTAL_PADDING + 1 },
});
