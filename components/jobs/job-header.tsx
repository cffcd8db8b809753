import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { RoundButton } from '@/components/ui/round-button';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useSheet } from '@/hooks/use-sheet';
import { formatJobSubtitle } from '@/lib/jobs/job-details';
import type { Job } from '@/lib/storage/schemas/job';

import { JobMenu } from './job-menu';
import { STATUS_LABELS, StatusBadge } from './status-badge';
import { useIsCompactJobScreen } from './use-is-compact-job-screen';

/** The compact header has the title and the status in the app bar. */
export function JobHeader(): ReactElement {
  const router = useRouter();
  const { job } = useJobRecord();
  const menu = useSheet();
  const isCompact = useIsCompactJobScreen();
  return (
    <View>
      <AppBar {...(isCompact && { title: job.title, subtitle: STATUS_LABELS[job.status] })}>
        <ActionButton
          label={isCompact ? 'Sign' : 'Sign & export'}
          accessibilityLabel="Sign & export"
          icon={isCompact ? undefined : 'draw-pen'}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate({ pathname: '/jobs/[jobId]/sign', params: { jobId: job.id } })}
          style={isCompact && styles.compactSignButton}
        />
        <RoundButton icon="dots-horizontal" accessibilityLabel="Job options" onPress={menu.open} />
      </AppBar>
      {!isCompact && <JobTitles job={job} />}
      <JobMenu isOpen={menu.isOpen} onClose={menu.close} />
    </View>
  );
}

function JobTitles({ job }: { job: Job }): ReactElement {
  const titleLineCount = useIsShortWindow() ? 1 : 2;
  return (
    <View style={styles.texts}>
      <Typography
        role="heading"
        variant="heading"
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {job.title}
      </Typography>
      <View style={styles.statusRow}>
        <StatusBadge status={job.status} />
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.subtitle}
        >
          {formatJobSubtitle(job)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compactSignButton: { paddingHorizontal: SPACING.md },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 2, paddingBottom: SPACING.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subtitle: { flex: 1 },
});
