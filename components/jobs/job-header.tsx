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

import { JobMenu } from './job-menu';
import { StatusBadge } from './status-badge';

export function JobHeader(): ReactElement {
  const router = useRouter();
  const { job } = useJobRecord();
  const menu = useSheet();
  const titleLineCount = useIsShortWindow() ? 1 : 2;
  return (
    <View>
      <AppBar>
        <ActionButton
          label="Sign & export"
          icon="draw-pen"
          variant="tonal"
          size="compact"
          onPress={() => router.navigate({ pathname: '/jobs/[jobId]/sign', params: { jobId: job.id } })}
        />
        <RoundButton icon="dots-horizontal" accessibilityLabel="Job options" onPress={menu.open} />
      </AppBar>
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
      <JobMenu isOpen={menu.isOpen} onClose={menu.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 2 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subtitle: { flex: 1 },
});
