import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/menu-sheet';
import { useJobRecord } from '@/context/job-context';
import { useSheet } from '@/hooks/use-sheet';

import { DeleteJobSheet } from './delete-job-sheet';

export function JobMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const router = useRouter();
  const { job, deliverables } = useJobRecord();
  const deleteSheet = useSheet();
  const params = { jobId: job.id };
  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={job.title}
        items={[
          {
            label: 'Edit job',
            description: 'Customer, site, work order and your notes',
            icon: 'pencil-outline',
            onPress: () => router.navigate({ pathname: '/jobs/[jobId]/edit', params }),
          },
          deliverables.length > 0 && {
            label: 'Signed PDFs',
            value: String(deliverables.length),
            icon: 'file-sign',
            onPress: () => router.navigate({ pathname: '/jobs/[jobId]/deliverables', params }),
          },
          { label: 'Delete job', icon: 'trash-can-outline', variant: 'danger', onPress: deleteSheet.open },
        ]}
      />
      <DeleteJobSheet jobId={job.id} isOpen={deleteSheet.isOpen} onClose={deleteSheet.close} />
    </>
  );
}
