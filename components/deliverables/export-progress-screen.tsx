import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { SPACING } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExportStatus } from '@/lib/deliverables/export-status';

const TITLE = 'Generating the PDF';

interface ExportProgressScreenProps {
  status: ExportStatus;
  onCancel: () => void;
}

/** Cancel is not in the footer, where the second tap of a double tap on Generate PDF would land. */
export function ExportProgressScreen({ status, onCancel }: ExportProgressScreenProps): ReactElement {
  useAndroidBackButton(true, onCancel);
  useAnnouncement(TITLE);
  return (
    <Screen>
      <StateMessage icon="file-pdf-box" title={TITLE} message={status.label}>
        <ProgressTrack progress={status.fraction} accessibilityLabel="PDF progress" style={styles.track} />
        <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { width: 240, marginBottom: SPACING.xxl },
});
