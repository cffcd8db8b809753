import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressTrack } from '@/components/ui/progress-track';
import { LoadingIndicator, StateMessage } from '@/components/ui/state-message';
import type { PhotoBatch } from '@/lib/photos/add-photos';

export function SavingProgress({ batch }: { batch: PhotoBatch }): ReactElement {
  const { totalCount, savedIds, failures } = batch;
  const finishedCount = savedIds.length + failures.length;
  if (totalCount === 1) return <LoadingIndicator label="Saving photo…" />;
  return (
    <StateMessage
      icon="image-multiple-outline"
      title={`Saving ${finishedCount + 1} of ${totalCount}`}
      message="Tap Done to keep working. Saving continues while Demarc is open."
    >
      <ProgressTrack
        progress={finishedCount / totalCount}
        accessibilityLabel="Photos saved"
        style={styles.track}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  track: { width: 240 },
});
