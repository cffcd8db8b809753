import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useJobRecord } from '@/context/job-context';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet } from '@/hooks/use-sheet';
import { moveCaptures } from '@/lib/captures/capture-edits';
import type { PhotoCapture } from '@/lib/storage/schemas/capture';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

interface RefileBannerProps {
  photo: PhotoCapture;
  addedPhotos: readonly PhotoCapture[];
}

/**
 * Offers to move a photo that is not in the active work item. Choosing another work item moves nothing by
 * itself, because the technician may simply have walked to the next room.
 */
export function RefileBanner({ photo, addedPhotos }: RefileBannerProps): ReactElement {
  const record = useJobRecord();
  const editJob = useEditJob();
  const menu = useSheet<string[]>();
  const { activeWorkItemId } = record.job;
  const moveLabel = `Move to ${getWorkItemLabel(record, activeWorkItemId)}`;
  const siblingIds = addedPhotos
    .filter(({ workItemId }) => workItemId === photo.workItemId)
    .map(({ id }) => id);
  const menuIds = menu.subject ?? [];

  function movePhotos(photoIds: readonly string[]): void {
    void editJob((latestRecord) => moveCaptures(latestRecord, photoIds, activeWorkItemId));
  }

  return (
    <>
      {photo.workItemId !== activeWorkItemId && (
        <Banner
          tone="primary"
          icon="map-marker-right-outline"
          title={moveLabel}
          message={`This photo is in ${getWorkItemLabel(record, photo.workItemId)}.`}
          onPress={() => (siblingIds.length > 1 ? menu.open(siblingIds) : movePhotos([photo.id]))}
        />
      )}
      <MenuSheet
        isOpen={menu.isOpen}
        title={moveLabel}
        onClose={menu.close}
        items={[
          { label: 'Only this photo', icon: 'image-outline', onPress: () => movePhotos([photo.id]) },
          {
            label: `All ${menuIds.length} photos just added`,
            icon: 'image-multiple-outline',
            onPress: () => movePhotos(menuIds),
          },
        ]}
      />
    </>
  );
}
