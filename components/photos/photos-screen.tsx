import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaptureActions } from '@/components/captures/use-capture-actions';
import { ActionButton } from '@/components/ui/action-button';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StateMessage } from '@/components/ui/state-message';
import { ActiveWorkItemChip } from '@/components/work-items/work-item-chip';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useGoBack } from '@/hooks/use-go-back';
import type { PhotoSource } from '@/lib/photos/pending-photo-target';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

import { CaptionField } from './caption-field';
import { PhotoPreview } from './photo-preview';
import { PhotoStrip } from './photo-strip';
import { RefileBanner } from './refile-banner';
import { SavingProgress } from './saving-progress';
import { usePhotoSession } from './use-photo-session';

/** Photo after photo: each is saved on return, and shown for a caption with the camera one tap away. */
export function PhotosScreen({ initialSource }: { initialSource: PhotoSource }): ReactElement {
  const record = useJobRecord();
  const goBack = useGoBack();
  const captureActions = useCaptureActions();
  const { photos, selectedPhoto, selectPhoto, openSource, isBusy, progress, sheets } =
    usePhotoSession(initialSource);

  const footer = (
    <ScreenFooter>
      <View style={styles.buttons}>
        <ActionButton
          label="Library"
          icon="image-multiple-outline"
          variant="secondary"
          isDisabled={isBusy}
          maxFontScale={MAX_FONT_SCALE.bar}
          onPress={() => openSource('library')}
          style={styles.libraryButton}
        />
        <ActionButton
          label="Take photo"
          icon="camera"
          isDisabled={isBusy}
          maxFontScale={MAX_FONT_SCALE.bar}
          onPress={() => openSource('camera')}
          style={styles.cameraButton}
        />
      </View>
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.bar}>
        <ActiveWorkItemChip />
        <ActionButton label="Done" size="compact" variant="secondary" onPress={goBack} />
      </View>
      {progress && <SavingProgress batch={progress} />}
      {!progress && !selectedPhoto && (
        <StateMessage
          icon="camera-outline"
          title="Ready for photos"
          message={`Each one is saved right away and filed to ${getWorkItemLabel(record, record.job.activeWorkItemId)}.`}
        />
      )}
      {!progress && selectedPhoto && (
        <FormScrollView contentContainerStyle={styles.content}>
          <PhotoPreview
            photo={selectedPhoto}
            onDelete={() => captureActions.confirmDeletion([selectedPhoto])}
          />
          <RefileBanner photo={selectedPhoto} addedPhotos={photos} />
          <PhotoStrip photos={photos} selectedId={selectedPhoto.id} onSelect={selectPhoto} />
          <CaptionField key={selectedPhoto.id} photo={selectedPhoto} />
        </FormScrollView>
      )}
      {sheets}
      {captureActions.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  libraryButton: { flexGrow: 1 },
  cameraButton: { flexGrow: 3 },
});
