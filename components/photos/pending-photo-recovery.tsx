import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSnackbar } from '@/context/snackbar-context';
import { useStores } from '@/context/stores-context';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import { formatCount } from '@/lib/format/format-count';
import { takePendingSelection } from '@/lib/photos/add-photos';
import { summarizeFailures } from '@/lib/photos/describe-failures';
import { readInterruptedSelections, type PhotoSelection } from '@/lib/photos/photo-selection';
import { getWorkItemLabel } from '@/lib/work-items/work-item-names';

/** Files the photos that were unsaved when the app ended, and those that Android held for it meanwhile. */
export function PendingPhotoRecovery(): null {
  const { jobServices: services, photoImportStore } = useStores();
  const router = useRouter();
  const { showSnackbar } = useSnackbar();

  const saveAndReport = useEffectEvent(async (selection: PhotoSelection) => {
    const { target } = selection;
    const batch = await photoImportStore.saveSelection(selection);
    const failureSummary = summarizeFailures(batch);
    if (failureSummary !== undefined) return showSnackbar(failureSummary);
    const label = getWorkItemLabel(await services.jobs.loadJob(target.jobId), target.workItemId);
    showSnackbar(`${formatCount(batch.savedIds.length, 'photo')} saved to ${label}`, {
      label: 'Open job',
      onPress: () => router.navigate(`/jobs/${target.jobId}`),
    });
  });

  useEffect(() => {
    async function recoverPickerResult(): Promise<void> {
      const selection = await takePendingSelection(services);
      if (selection) await saveAndReport(selection);
    }

    async function recoverAtLaunch(): Promise<void> {
      // Read first, because saving the picker's result stores another selection.
      const selections = await readInterruptedSelections(services).catch(() => []);
      await Promise.all([recoverPickerResult(), ...selections.map((selection) => saveAndReport(selection))]);
    }

    void ignoreFailure(recoverAtLaunch());
    return services.appLifecycle.subscribe((state) => {
      if (state === 'foreground') void ignoreFailure(recoverPickerResult());
    });
  }, [services]);

  return null;
}
