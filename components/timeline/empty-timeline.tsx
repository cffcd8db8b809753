import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { StateMessage } from '@/components/ui/state-message';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

export function EmptyTimeline({ jobId }: { jobId: string }): ReactElement {
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  return (
    <StateMessage
      icon={isShortWindow ? undefined : 'timeline-clock-outline'}
      title="Nothing captured yet"
      message="Tap Photo, Note or Markup below. Everything lines up here in time order, as it will in the PDF."
    >
      <ActionButton
        label="Add from library"
        icon="image-multiple-outline"
        variant="tonal"
        size="compact"
        onPress={() => router.navigate(`/jobs/${jobId}/photos?source=library`)}
      />
    </StateMessage>
  );
}
