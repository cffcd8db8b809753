import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { LoadingIndicator, StateMessage } from '@/components/ui/state-message';
import { useGoBack } from '@/hooks/use-go-back';

export function SourceLoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <AppBar title={title} />
      <LoadingIndicator label="Opening…" />
    </Screen>
  );
}

interface SourceFailureScreenProps extends PropsWithChildren {
  title?: string;
  heading: string;
  message: string;
}

/** `children` are buttons that go above "Go back". */
export function SourceFailureScreen({
  title,
  heading,
  message,
  children,
}: SourceFailureScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen>
      <AppBar title={title} />
      <StateMessage icon="file-alert-outline" tone="error" title={heading} message={message}>
        {children}
        <ActionButton label="Go back" variant="secondary" onPress={goBack} />
      </StateMessage>
    </Screen>
  );
}

export function RemovedDocumentScreen(): ReactElement {
  return <SourceFailureScreen heading="Document not found" message="It’s no longer part of this job." />;
}
