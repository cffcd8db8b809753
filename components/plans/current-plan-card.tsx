import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Typography } from '@/components/ui/typography';
import { MAX_FREE_OPEN_JOB_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useFreeLimit } from '@/hooks/use-free-limit';
import { getPlanName } from '@/lib/billing/plan-catalog';
import { formatCount } from '@/lib/format/format-count';

export function FreePlanCard(): ReactElement {
  const { openJobCount, isLimitReached } = useFreeLimit();
  // A plan that ended, or a change to a delivered job, can leave more open than the limit.
  const usageLabel =
    openJobCount > MAX_FREE_OPEN_JOB_COUNT
      ? formatCount(openJobCount, 'open job')
      : `${openJobCount} of ${MAX_FREE_OPEN_JOB_COUNT} open jobs`;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography weight="semibold">Free plan</Typography>
        <Typography variant="secondary" color="onSurfaceVariant" isTabular>
          {usageLabel}
        </Typography>
      </View>
      <ProgressTrack progress={openJobCount / MAX_FREE_OPEN_JOB_COUNT} accessibilityLabel={usageLabel} />
      <Typography variant="secondary" color="onSurfaceVariant">
        {isLimitReached
          ? `The free plan holds ${MAX_FREE_OPEN_JOB_COUNT} open jobs. To start another, deliver ${formatCount(openJobCount - MAX_FREE_OPEN_JOB_COUNT + 1, 'job')} or go Pro. `
          : 'Delivered jobs don’t count. '}
        Every tool is included on every plan.
      </Typography>
    </Card>
  );
}

export function PaidPlanCard({ planId }: { planId: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography weight="semibold">{getPlanName(planId)}</Typography>
        <Badge label="Active" tone="success" />
      </View>
      <Typography variant="secondary" color="onSurfaceVariant">
        Keep as many jobs open as you need, with or without signal.
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
