import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressTrack } from '@/components/ui/progress-track';
import { LoadingIndicator } from '@/components/ui/state-message';
import { SPACING } from '@/constants/theme';
import type { PhotoBatch } from '@/lib/photos/add-photos';

export function SavingProgress({ batch }: { batch: PhotoBatch }): ReactElement {
  const { totalCount, savedIds, failures } = batch;
  const finishedCount = savedIds.length + failures.length;
  if (totalCount === 1) return <LoadingIndicator label="Saving photo…" />;
  return (
    <View style={styles.container}>
      <View>
        <LoadingIndicator label={`Saving photo ${finishedCount + 1} of ${totalCount}…`} />
      </View>
      <ProgressTrack
        progress={finishedCount / totalCount}
        accessibilityLabel="Photos saved"
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  track: { width: 220 },
});
