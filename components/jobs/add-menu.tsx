import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ATTACH_LABELS, useAttachDocument } from '@/components/documents/use-attach-document';
import { IconTile } from '@/components/ui/icon-tile';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useJobRecord } from '@/context/job-context';

export function AddMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const router = useRouter();
  const jobId = useJobRecord().job.id;
  const { attachDocument, sheets } = useAttachDocument();

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title="Add to this job"
        items={[
          {
            label: ATTACH_LABELS.work_order,
            leading: <IconTile icon="clipboard-text-outline" />,
            onPress: () => attachDocument('work_order'),
          },
          {
            label: 'Import checklist',
            leading: <IconTile icon="format-list-checks" />,
            onPress: () => router.navigate({ pathname: '/jobs/[jobId]/import-checklist', params: { jobId } }),
          },
          {
            label: 'Add photos from library',
            leading: <IconTile icon="image-multiple-outline" />,
            onPress: () =>
              router.navigate({ pathname: '/jobs/[jobId]/photos', params: { jobId, source: 'library' } }),
          },
          {
            label: ATTACH_LABELS.other,
            leading: <IconTile icon="paperclip" />,
            onPress: () => attachDocument('other'),
          },
        ]}
      />
      {sheets}
    </>
  );
}
