import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/not-found-screen';
import { useCaptureActions } from '@/components/captures/use-capture-actions';
import { useStartMarkup } from '@/components/markup-sources/use-start-markup';
import { AppBar } from '@/components/ui/app-bar';
import { DarkThemeScope } from '@/components/ui/paper-theme';
import { Screen } from '@/components/ui/screen';
import { useJobRecord } from '@/context/job-context';
import { useDisabledSwipeBack } from '@/hooks/use-disabled-swipe-back';
import { useGoBack } from '@/hooks/use-go-back';
import { formatInteger } from '@/lib/format/format-count';
import { clamp } from '@/lib/geometry/points';
import { buildTimeline } from '@/lib/timeline/build-timeline';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

import { PhotoPager } from './photo-pager';
import { PhotoViewerBar } from './photo-viewer-bar';

/** The job's photos in the report's order and with its numbers, on black in both themes. */
export function PhotoViewerScreen({ initialPhotoId }: { initialPhotoId: string }): ReactElement {
  const record = useJobRecord();
  useDisabledSwipeBack();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { markUpPhoto, sheet: markupSheet } = useStartMarkup();
  const { photos } = buildTimeline(record);
  // An index, not an id, so that the next photo takes the place of a deleted one.
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const lastIndex = photos.length - 1;
  const actions = useCaptureActions({ onDelete: photos.length === 1 ? goBack : undefined });

  if (requestedIndex < 0)
    return <NotFoundScreen title="Photo not found" message="It may have been deleted." />;

  const index = Math.min(requestedIndex, lastIndex);
  const photo = photos[index];
  const showPhoto = (nextIndex: number): void => setRequestedIndex(clamp(nextIndex, 0, lastIndex));
  const bar = photo && (
    <PhotoViewerBar
      photo={photo}
      onPrevious={index > 0 ? () => showPhoto(index - 1) : undefined}
      onNext={index < lastIndex ? () => showPhoto(index + 1) : undefined}
      onCaption={() => actions.editCaption(photo)}
      onMarkUp={() => markUpPhoto(photo)}
      onMove={() => actions.chooseDestination([photo])}
      onDelete={() => actions.confirmDeletion([photo])}
    />
  );

  return (
    <DarkThemeScope>
      {isFocused && <StatusBar style="light" />}
      <Screen isFullWidth footer={bar}>
        {photo && (
          <>
            <AppBar
              title={getWorkItemLabel(record, photo.workItemId)}
              subtitle={`Photo ${formatInteger(index + 1)} of ${formatInteger(photos.length)}`}
            />
            <PhotoPager photos={photos} index={index} onIndexChange={showPhoto} />
          </>
        )}
        {actions.sheets}
        {markupSheet}
      </Screen>
    </DarkThemeScope>
  );
}
