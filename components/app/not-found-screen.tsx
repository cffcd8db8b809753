import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  message = 'That link doesn’t lead to anything on this phone.',
}: NotFoundScreenProps): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <StateMessage icon="map-marker-question-outline" tone="neutral" title={title} message={message}>
        <ActionButton label="Back to Jobs" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
