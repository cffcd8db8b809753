import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { getSignature } from '@/lib/deliverables/deliverable-labels';
import { isDeliverableOutdated } from '@/lib/jobs/job-status';
import { formatTimePhrase } from '@/lib/time/format-time';

/** The state of the job's newest signed PDF. Nothing before the first signature. */
export function DeliverableBanner(): ReactElement | null {
  const router = useRouter();
  const record = useJobRecord();
  const currentTimestamp = useCurrentTimestamp();
  const isShortWindow = useIsShortWindow();
  const jobId = record.job.id;
  const deliverable = record.deliverables.at(-1);
  if (!deliverable) return null;

  const signedTime = formatTimePhrase(getSignature(record, deliverable).signedAt, currentTimestamp);
  if (isDeliverableOutdated(record)) {
    return (
      <Banner
        icon="file-alert-outline"
        title="Deliverable out of date"
        message={isShortWindow ? undefined : `Changed since it was signed ${signedTime}`}
        maxFontScale={MAX_FONT_SCALE.bar}
        onPress={() => router.navigate({ pathname: '/jobs/[jobId]/sign', params: { jobId } })}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="file-check-outline"
      title={`Signed ${signedTime}`}
      message={isShortWindow ? undefined : 'View or share the PDF'}
      maxFontScale={MAX_FONT_SCALE.bar}
      onPress={() =>
        router.navigate({
          pathname: '/jobs/[jobId]/delivered',
          params: { jobId, deliverableId: deliverable.id },
        })
      }
    />
  );
}
