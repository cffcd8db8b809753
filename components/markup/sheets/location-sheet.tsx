import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { useTakePhoto } from '@/components/photos/use-take-photo';
import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { RowCard } from '@/components/ui/card';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { RoundButton } from '@/components/ui/round-button';
import { WorkItemPickerSheet } from '@/components/work-items/work-item-picker-sheet';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { SAVE_FAILURE_MESSAGE, useEditJob } from '@/hooks/use-edit-job';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useJobServices } from '@/hooks/use-job-services';
import { useSheet, type SheetState } from '@/hooks/use-sheet';
import { isLocation, type LocationAnnotation } from '@/lib/markup/annotation';
import { deleteAnnotation, linkWorkItem } from '@/lib/markup/annotation-edits';
import { getAnnotationTitle } from '@/lib/markup/describe-annotation';
import { findAnnotation } from '@/lib/markup/editor-state';
import {
  activateLocationWorkItem,
  getLocationName,
  renameDeviceWorkItem,
} from '@/lib/markup/location-work-item';
import { findWorkItem } from '@/lib/work-items/work-item-names';

import { LabelField, NoteField } from './location-fields';
import { LocationPhotos } from './location-photos';

interface LocationSheetProps {
  sheet: SheetState<LocationAnnotation>;
  /** Resolves to whether the draft is stored. */
  flushDraft: () => Promise<boolean>;
}

/** The note, work item and photos of a pin or a device. */
export function LocationSheet({ sheet, flushDraft }: LocationSheetProps): ReactElement | null {
  return sheet.subject ? (
    <OpenedLocationSheet
      key={sheet.subject.id}
      sheet={sheet}
      openedLocation={sheet.subject}
      flushDraft={flushDraft}
    />
  ) : null;
}

function OpenedLocationSheet({
  sheet,
  openedLocation,
  flushDraft,
}: LocationSheetProps & { openedLocation: LocationAnnotation }): ReactElement {
  const record = useJobRecord();
  const services = useJobServices();
  const editJob = useEditJob();
  const applyAction = useEditorAction();
  const isShortWindow = useIsShortWindow();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = isShortWindow && width > height;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const workItemPicker = useSheet();
  const camera = useTakePhoto();
  const annotation = useEditorState((state) => findAnnotation(state, openedLocation.id));
  // A deleted location stays on the sheet while it slides out.
  const location = annotation && isLocation(annotation) ? annotation : openedLocation;
  const workItem = findWorkItem(record, location.workItemId);

  async function renameWorkItemAfterLabel(): Promise<void> {
    const previousName = getLocationName(openedLocation);
    if (location.type !== 'device' || location.label === previousName) return;
    await editJob((latestRecord) => renameDeviceWorkItem(latestRecord, location, previousName));
  }

  const photoAction = useAsyncAction(async () => {
    // The work item has the current label from here on, so a later edit of the label is compared with it.
    sheet.open(location);
    await renameWorkItemAfterLabel();
    const workItemId = await activateLocationWorkItem(services, record.job.id, location);
    applyAction((state) => linkWorkItem(state, location.id, workItemId));
    // Android can end the app while the camera is open.
    if (await flushDraft()) await camera.takePhoto(workItemId);
  }, SAVE_FAILURE_MESSAGE);

  function closeSheet(): void {
    sheet.close();
    void renameWorkItemAfterLabel();
  }

  function deleteLocation(): void {
    playHaptic('warning');
    sheet.close();
    applyAction((state) => deleteAnnotation(state, location.id));
  }

  const photos = workItem && <LocationPhotos workItemId={workItem.id} />;

  return (
    <>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={getAnnotationTitle(location)}
        isScrollable={false}
        headerAction={<ActionButton label="Done" variant="text" size="compact" onPress={closeSheet} />}
      >
        <View style={[styles.columns, hasTwoColumns && styles.twoColumns]}>
          <ScrollView
            style={hasTwoColumns && styles.column}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.fields}
          >
            {location.type === 'device' && <LabelField device={location} />}
            <NoteField location={location} />
            <RowCard>
              <MenuRow
                label="Work item"
                leading={<Icon name="map-marker" color="onPrimaryContainer" />}
                value={workItem?.name ?? 'None'}
                trailingIcon="chevron-right"
                onPress={workItemPicker.open}
              />
            </RowCard>
            {!hasTwoColumns && photos}
          </ScrollView>
          <View
            style={[
              styles.footer,
              hasTwoColumns && styles.column,
              isShortWindow && isKeyboardVisible && styles.hidden,
            ]}
          >
            {hasTwoColumns && photos}
            <View style={styles.actions}>
              <RoundButton
                icon="trash-can-outline"
                accessibilityLabel={`Delete ${location.type}`}
                color="error"
                background="surfaceVariant"
                onPress={deleteLocation}
                style={styles.deleteButton}
              />
              <ActionButton
                label="Take photo here"
                icon="camera"
                maxFontScale={MAX_FONT_SCALE.bar}
                isBusy={photoAction.isRunning}
                onPress={photoAction.run}
                style={styles.photoButton}
              />
            </View>
          </View>
        </View>
      </BottomSheet>
      <WorkItemPickerSheet
        isOpen={workItemPicker.isOpen}
        onClose={workItemPicker.close}
        title="Work item"
        selectedId={workItem?.id}
        noneLabel="None"
        suggestedName={location.type === 'device' ? location.label : undefined}
        onSelect={(workItemId) => applyAction((state) => linkWorkItem(state, location.id, workItemId))}
      />
      {camera.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexShrink: 1, gap: SPACING.md },
  twoColumns: { flexDirection: 'row' },
  column: { flex: 1 },
  fields: { gap: SPACING.md },
  footer: { justifyContent: 'flex-end', gap: SPACING.md },
  // Above the keyboard, a short window has room only for the field.
  hidden: { display: 'none' },
  actions: { flexDirection: 'row', gap: SPACING.md },
  deleteButton: { width: SIZE.row, borderRadius: RADIUS.card },
  photoButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
