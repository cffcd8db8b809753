import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteRecorderSheet } from '@/components/notes/note-recorder-sheet';
import { ActionButton } from '@/components/ui/action-button';
import { BarButton } from '@/components/ui/bar-button';
import { BottomBar } from '@/components/ui/screen-footer';
import { Typography } from '@/components/ui/typography';
import { ActiveWorkItemChip } from '@/components/work-items/work-item-chip';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useSheet } from '@/hooks/use-sheet';

import { AddMenu } from './add-menu';
import { useIsCompactJobScreen } from './use-is-compact-job-screen';

export function CaptureBar(): ReactElement {
  const router = useRouter();
  const jobId = useJobRecord().job.id;
  const isCompact = useIsCompactJobScreen();
  const isLargeText = useIsLargeText();
  const addMenu = useSheet();
  const recorder = useSheet();
  return (
    <BottomBar style={isCompact && styles.compactBar}>
      <View style={styles.filingRow}>
        <Typography
          aria-hidden
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          Filing to
        </Typography>
        <ActiveWorkItemChip />
      </View>
      <View style={styles.buttons}>
        <BarButton label="Add" icon="paperclip" onPress={addMenu.open} />
        <BarButton
          label="Markup"
          icon="floor-plan"
          onPress={() => router.navigate({ pathname: '/jobs/[jobId]/markup', params: { jobId } })}
        />
        <BarButton label="Note" accessibilityLabel="Record note" icon="microphone" onPress={recorder.open} />
        <ActionButton
          label="Photo"
          icon="camera"
          maxFontScale={MAX_FONT_SCALE.bar}
          onPress={() =>
            router.navigate({ pathname: '/jobs/[jobId]/photos', params: { jobId, source: 'camera' } })
          }
          style={[styles.photoButton, isLargeText && styles.iconlessPhotoButton]}
        />
      </View>
      <AddMenu isOpen={addMenu.isOpen} onClose={addMenu.close} />
      <NoteRecorderSheet isOpen={recorder.isOpen} onClose={recorder.close} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  compactBar: { gap: 6, paddingTop: SPACING.sm },
  filingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 18 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  photoButton: { flex: 1.75, paddingHorizontal: 0, gap: 6 },
  iconlessPhotoButton: { flex: 1.3 },
});
