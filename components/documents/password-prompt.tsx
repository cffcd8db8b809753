import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextField } from '@/components/ui/text-field';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

interface PasswordPromptProps {
  title: string;
  /** Resolves to false for a wrong password. */
  onSubmit: (password: string) => Promise<boolean>;
}

export function PasswordPrompt({ title, onSubmit }: PasswordPromptProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submission = useAsyncAction(async () => {
    if (password === '') setErrorMessage('Enter the password.');
    else if (!(await onSubmit(password)))
      setErrorMessage('That password didn’t open it. Check it and try again.');
  }, 'That PDF couldn’t be opened. Try again.');

  return (
    <Screen
      footer={
        <ScreenFooter>
          <ActionButton label="Unlock" isBusy={submission.isRunning} onPress={submission.run} />
        </ScreenFooter>
      }
    >
      <AppBar title={title} />
      <FormScrollView>
        <View style={styles.introduction}>
          {!isShortWindow && (
            <View style={styles.icon}>
              <IconTile icon="lock-outline" size={64} />
            </View>
          )}
          <Typography role="heading" variant="heading" isCentered>
            This PDF is locked
          </Typography>
          <Typography color="onSurfaceVariant" isCentered>
            Enter the password that came with it. Demarc doesn’t store it.
          </Typography>
        </View>
        <TextField
          label="Password"
          value={password}
          errorMessage={errorMessage}
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={(text) => {
            setPassword(text);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={() => submission.run()}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  icon: { marginBottom: SPACING.sm },
});
