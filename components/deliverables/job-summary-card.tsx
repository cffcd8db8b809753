import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { formatJobSubtitle } from '@/lib/jobs/job-details';
import { listJobTotals } from '@/lib/report/job-totals';

/** From this count, a total such as `480/500` does not fit a small phone's card beside the other three. */
const MIN_WIDE_TASK_COUNT = 100;
/** The largest scale at which that total fits half of the card. */
const MAX_TOTAL_FONT_SCALE = 1.2;

/** What the customer is signing for, with the way to read all of it. */
export function JobSummaryCard(): ReactElement {
  const router = useRouter();
  const record = useJobRecord();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const hasTwoColumns = isLargeText || (isShortWindow && record.tasks.length >= MIN_WIDE_TASK_COUNT);
  const { job } = record;
  const subtitle = formatJobSubtitle(job);
  return (
    <RowCard>
      <View style={styles.summary}>
        <Typography variant="cardTitle" numberOfLines={3}>
          {job.title}
        </Typography>
        {subtitle !== '' && (
          <Typography variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Typography>
        )}
        <View style={[styles.totals, !hasTwoColumns && styles.singleRowTotals]}>
          {listJobTotals(record).map(({ value, label }) => (
            <View
              key={label}
              accessible
              aria-label={`${value} ${label}`}
              style={[styles.total, hasTwoColumns && styles.halfWidthTotal]}
            >
              <Typography variant="heading" maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}>
                {value}
              </Typography>
              <Typography
                variant="secondary"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
              >
                {label}
              </Typography>
            </View>
          ))}
        </View>
      </View>
      <MenuRow
        label="Review what’s included"
        icon="file-eye-outline"
        trailingIcon="chevron-right"
        variant="primary"
        onPress={() => router.navigate({ pathname: '/jobs/[jobId]/review', params: { jobId: job.id } })}
        style={styles.reviewRow}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: SPACING.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  singleRowTotals: { columnGap: SPACING.md },
  total: { flexGrow: 1 },
  halfWidthTotal: { width: '50%' },
  reviewRow: { minHeight: 48 },
});
