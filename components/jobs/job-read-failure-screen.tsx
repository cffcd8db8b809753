import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';

/** For a listed job whose record the storage failed to return. */
export function JobReadFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <AppBar />
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title="This job didn’t open"
        message="Nothing has been deleted. Free up some space on this phone, then try again."
      >
        <ActionButton label="Try again" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}
