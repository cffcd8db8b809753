import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentRow } from '@/components/documents/document-row';
import { ATTACH_LABELS, useAttachDocument } from '@/components/documents/use-attach-document';
import { useTakePhoto } from '@/components/photos/use-take-photo';
import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StateMessage } from '@/components/ui/state-message';
import { StoredImage } from '@/components/ui/stored-image';
import { Touchable } from '@/components/ui/touchable';
import { SectionLabel } from '@/components/ui/typography';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useOpenMarkup } from '@/hooks/use-open-markup';
import { joinDetails } from '@/lib/format/join-details';
import { buildSourceRows, PHOTOS_PER_ROW, type SourceRow } from '@/lib/markup-storage/source-rows';

import { MarkupEntryRow } from './markup-entry-row';
import { useStartMarkup } from './use-start-markup';

export function MarkupSourcesScreen(): ReactElement {
  const record = useJobRecord();
  const rows = buildSourceRows(record);
  const openMarkup = useOpenMarkup();
  const { markUpDocument, markUpPhoto, sheet: markupSheet } = useStartMarkup();
  const attacher = useAttachDocument(markUpDocument);
  const camera = useTakePhoto();

  async function markUpNewPhoto(): Promise<void> {
    const photo = await camera.takePhoto(record.job.activeWorkItemId);
    if (photo) openMarkup({ photoId: photo.id });
  }

  function renderRow(row: SourceRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionLabel style={styles.heading}>{row.title}</SectionLabel>;
      case 'markup':
        return (
          <MarkupEntryRow
            entry={row.entry}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onPress={() => openMarkup({ markupId: row.entry.id })}
          />
        );
      case 'document':
        return (
          <DocumentRow
            jobDocument={row.jobDocument}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onPress={() => markUpDocument(row.jobDocument)}
          />
        );
      case 'photos':
        return (
          <View style={styles.photoRow}>
            {row.photos.map(({ photo, number }, columnIndex) => (
              <Touchable
                key={columnIndex}
                aria-label={joinDetails([`Photo ${number}`, photo.caption])}
                onPress={() => markUpPhoto(photo)}
                style={styles.photoCell}
              >
                <StoredImage path={photo.thumbnailUri} style={styles.photo} />
              </Touchable>
            ))}
          </View>
        );
    }
  }

  const footer = (
    <ScreenFooter>
      <View style={styles.buttons}>
        <ActionButton
          label="Camera"
          icon="camera-outline"
          variant="secondary"
          isBusy={camera.isSaving}
          onPress={markUpNewPhoto}
          maxFontScale={MAX_FONT_SCALE.bar}
          style={styles.button}
        />
        <ActionButton
          label={ATTACH_LABELS.plan}
          isBusy={attacher.isAttaching}
          onPress={() => attacher.attachDocument('plan')}
          maxFontScale={MAX_FONT_SCALE.bar}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <AppBar title="Markup" />
      {rows.length === 0 ? (
        <StateMessage
          icon="floor-plan"
          title="Add a drawing to mark up"
          message="Attach a floor plan or riser, or photograph the paper one. Then place devices, pins and cable runs on it."
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          // A markup that was just saved moves to the top, where it has to be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
      {attacher.sheets}
      {camera.sheets}
      {markupSheet}
    </Screen>
  );
}

const PHOTO_PADDING = 3;

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  photoRow: { flexDirection: 'row', marginHorizontal: -PHOTO_PADDING },
  photoCell: { width: `${100 / PHOTOS_PER_ROW}%`, padding: PHOTO_PADDING },
  photo: { aspectRatio: 1, borderRadius: RADIUS.thumbnail },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
