import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StateMessage } from '@/components/ui/state-message';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExportStatus } from '@/lib/deliverables/export-status';

const TITLE = 'Generating the PDF';

interface ExportProgressScreenProps {
  status: ExportStatus;
  onCancel: () => void;
}

export function ExportProgressScreen({ status, onCancel }: ExportProgressScreenProps): ReactElement {
  useAndroidBackButton(true, onCancel);
  useAnnouncement(TITLE);
  return (
    <Screen
      footer={
        <ScreenFooter>
          <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
        </ScreenFooter>
      }
    >
      <StateMessage icon="file-pdf-box" title={TITLE} message={status.label}>
        <ProgressTrack progress={status.fraction} accessibilityLabel="PDF progress" style={styles.track} />
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { width: 240 },
});
