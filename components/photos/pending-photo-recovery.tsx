import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSnackbar } from '@/context/snackbar-context';
import { useJobServices } from '@/hooks/use-job-services';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { formatCount } from '@/lib/format/format-count';
import { recoverPendingPhotos } from '@/lib/photos/add-photos';
import { summarizeFailures } from '@/lib/photos/describe-failures';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

/** At launch and on each return to the foreground, files the photos that Android held after ending the app. */
export function PendingPhotoRecovery(): null {
  const services = useJobServices();
  const router = useRouter();
  const { showSnackbar } = useSnackbar();

  const recoverPhotos = useEffectEvent(async () => {
    const recovery = await recoverPendingPhotos(services);
    if (!recovery) return;
    const { target, batch } = recovery;
    const failureSummary = summarizeFailures(batch);
    if (failureSummary !== undefined) return showSnackbar(failureSummary);
    const label = getWorkItemLabel(await services.jobs.loadJob(target.jobId), target.workItemId);
    showSnackbar(`${formatCount(batch.totalCount, 'photo')} saved to ${label}`, {
      label: 'Open job',
      onPress: () => router.navigate(`/jobs/${target.jobId}`),
    });
  });

  useEffect(() => {
    void ignoreFailure(recoverPhotos());
    return services.appLifecycle.subscribe((state) => {
      if (state === 'foreground') void ignoreFailure(recoverPhotos());
    });
  }, [services]);

  return null;
}
