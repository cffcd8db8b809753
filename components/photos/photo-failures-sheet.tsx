import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { RowCard } from '@/components/ui/card';
import { SheetMessage } from '@/components/ui/sheet-message';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import type { PhotoBatch } from '@/lib/photos/add-photos';
import { getFailureTitle } from '@/lib/photos/describe-failures';

interface PhotoFailuresSheetProps {
  isOpen: boolean;
  onClose: () => void;
  batch: PhotoBatch;
}

/** Names each photo of a library pick that was not saved, with the reason. */
export function PhotoFailuresSheet({ isOpen, onClose, batch }: PhotoFailuresSheetProps): ReactElement {
  const savedCount = batch.savedIds.length;
  return (
    <BottomSheet isOpen={isOpen} title={getFailureTitle(batch)} onClose={onClose}>
      {savedCount > 0 && (
        <SheetMessage>
          {savedCount === 1 ? 'The other one is' : `The other ${savedCount} are`} saved.
        </SheetMessage>
      )}
      <RowCard>
        {batch.failures.map(({ fileName, userMessage }, index) => (
          <View key={index} accessible style={styles.failure}>
            <Typography weight="medium" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Typography>
            <Typography variant="secondary" color="error">
              {userMessage}
            </Typography>
          </View>
        ))}
      </RowCard>
      <ActionButton label="OK" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
