import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Controller, useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Screen, useBottomPadding } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useHiddenScrollEnd } from '@/hooks/use-hidden-scroll-end';
import { MAX_SIGNER_NAME_LENGTH, type SignOff } from '@/lib/deliverables/sign-off';

import { SignatureCard } from './signature-card';

/** A window this low has no room for the pad between the app bar and a footer. */
const MAX_SIDE_BY_SIDE_HEIGHT = 500;
/** The padding and the statement under the pad, which can be hidden without hiding any of the pad. */
const HEIGHT_BELOW_PAD = 40;

interface SignOffFormProps extends PropsWithChildren {
  form: UseFormReturn<SignOff>;
  onSubmit: () => void;
  sheets: ReactNode;
}

/** The layout of Sign & export. `children` are what the customer reads before signing. */
export function SignOffForm({ form, onSubmit, sheets, children }: SignOffFormProps): ReactElement {
  const { control } = form;
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { submitCount } = useFormState({ control });
  const isSideBySide = width > height && height <= MAX_SIDE_BY_SIDE_HEIGHT;
  const { isEndHidden, scrollViewProps } = useHiddenScrollEnd(HEIGHT_BELOW_PAD);
  const isUnsigned = useWatch({ control, name: 'strokes', compute: (strokes) => strokes.length === 0 });

  useEffect(() => {
    if (submitCount === 0) return;
    // The fields and their messages can be scrolled out of view when the button is pressed.
    if (isSideBySide) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }, [submitCount, isSideBySide]);

  function showSignaturePad(): void {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollToEnd();
  }

  const submitButton = (
    <ActionButton
      label="Generate PDF"
      icon="file-pdf-box"
      size={isSideBySide ? 'compact' : 'large'}
      onPress={onSubmit}
    />
  );

  // A drag on the pad draws instead of scrolling, so a button brings a partly hidden pad into view.
  const footer = (
    <ScreenFooter>
      {isEndHidden && isUnsigned ? (
        <ActionButton label="Go to signature" icon="arrow-down" onPress={showSignaturePad} />
      ) : (
        submitButton
      )}
    </ScreenFooter>
  );

  return (
    <Screen isFullWidth={isSideBySide} footer={!isSideBySide && footer}>
      <AppBar title="Sign & export">{isSideBySide && submitButton}</AppBar>
      <View style={styles.columns}>
        <View style={styles.formColumn}>
          <FormScrollView
            ref={scrollViewRef}
            {...scrollViewProps}
            contentContainerStyle={!isSideBySide && styles.contentAboveFooter}
          >
            {isSideBySide && <SignerNameField control={control} />}
            {children}
            {!isSideBySide && (
              <>
                <SignerNameField control={control} onDone={showSignaturePad} />
                <SignatureCard form={form} />
              </>
            )}
          </FormScrollView>
        </View>
        {isSideBySide && (
          <View style={[styles.padColumn, { paddingBottom }]}>
            <SignatureCard form={form} fillsParent />
          </View>
        )}
      </View>
      {sheets}
    </Screen>
  );
}

function SignerNameField({
  control,
  onDone,
}: {
  control: Control<SignOff>;
  onDone?: () => void;
}): ReactElement {
  return (
    <Controller
      control={control}
      name="signerName"
      render={({ field, fieldState }) => (
        <TextField
          label="Signer name"
          placeholder="Who is signing?"
          value={field.value}
          errorMessage={fieldState.error?.message}
          maxLength={MAX_SIGNER_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={field.onChange}
          onSubmitEditing={onDone}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  contentAboveFooter: { paddingBottom: SPACING.xs },
  formColumn: { flex: 2 },
  padColumn: { flex: 3, paddingTop: SPACING.xs, paddingRight: SPACING.lg },
});
