import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useGoBack } from '@/hooks/use-go-back';

/** Replaces a screen that threw while rendering. The stores and the other screens are unaffected. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="This screen stopped working. Everything you saved is still on this phone."
      >
        <ActionButton label="Try again" onPress={retry} />
        <ActionButton label="Go back" variant="text" onPress={goBack} />
      </StateMessage>
    </Screen>
  );
}
