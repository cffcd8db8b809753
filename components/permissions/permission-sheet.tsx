import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { IconName } from '@/components/ui/icon';
import { RowIconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';

export type CaptureSource = 'camera' | 'microphone' | 'library';

const EXPLANATIONS: Record<CaptureSource, { icon: IconName; title: string; message: string }> = {
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Demarc needs the camera to photograph your work. Turn on Camera in Settings, then come back.',
  },
  microphone: {
    icon: 'microphone-off',
    title: 'Microphone access is off',
    message: 'Demarc needs the microphone to record notes. Turn on Microphone in Settings, then come back.',
  },
  library: {
    icon: 'image-off-outline',
    title: 'Photo access is off',
    message: 'Demarc reads only the photos that you choose. Turn on Photos in Settings, then come back.',
  },
};

/** Another way to do the job, such as "Type instead". */
export interface PermissionAlternative {
  label: string;
  onPress: () => void;
}

interface PermissionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  source: CaptureSource;
  alternative?: PermissionAlternative;
}

export function PermissionSheet({
  isOpen,
  onClose,
  source,
  alternative,
}: PermissionSheetProps): ReactElement {
  const { permissions } = useServices();
  const { icon, title, message } = EXPLANATIONS[source];
  const settings = useAsyncAction(
    () => permissions.openSettings(),
    'Settings didn’t open. Find Demarc in your phone’s Settings app.',
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <View style={styles.explanation}>
        <RowIconTile icon={icon} tone="warning" />
        <Typography color="onSurfaceVariant" style={styles.message}>
          {message}
        </Typography>
      </View>
      <ActionButton label="Open Settings" icon="cog-outline" onPress={settings.run} />
      <ActionButton
        label={alternative?.label ?? 'Not now'}
        variant="secondary"
        onPress={() => {
          onClose();
          alternative?.onPress();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs },
  message: { flex: 1 },
});
